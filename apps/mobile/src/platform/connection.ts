import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

onlineManager.setEventListener((setOnline) => {
  // Not `isInternetReachable`: the server may be on the local network.
  const report = ({ isConnected }: NetworkState) => setOnline(isConnected !== false);
  getNetworkStateAsync().then(report, () => setOnline(true));
  const listener = addNetworkStateListener(report);
  return () => listener.remove();
});

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
  return () => listener.remove();
});

const watchOnline = (changed: () => void) => onlineManager.subscribe(changed);
const watchFocus = (changed: () => void) => focusManager.subscribe(changed);

export const useOnline = () => useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
export const useForeground = () => useSyncExternalStore(watchFocus, () => focusManager.isFocused());
