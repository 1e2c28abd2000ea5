import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Blanks the app's card in the switcher, until the returned function is called. On Android that also stops screenshots. */
export function hideFromAppSwitcher(): () => void {
  const isIos = Platform.OS === 'ios';
  (isIos ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync()).catch(console.warn);
  return () => void (isIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync()).catch(console.warn);
}
