// The device modules, and nothing else, are faked. Their state is in phone.ts.
import { frame as mockFrame, insets as mockInsets, listen as mockListen, phone as mockPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { app } = mockPhone;
  const disk = () => (app === mockPhone.app ? mockPhone.disk : new Map());
  return {
    getAllKeys: async () => [...disk().keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk().get(key) ?? null]),
    setItem: async (key, text) => void disk().set(key, text),
    removeItem: async (key) => void disk().delete(key),
    multiRemove: async (keys) => keys.forEach((key) => disk().delete(key)),
  };
});

jest.mock('expo-secure-store', () => ({
  async getItemAsync(key) {
    if (mockPhone.isKeychainLocked) throw new Error('User interaction is not allowed.');
    return mockPhone.keychain.get(key) ?? null;
  },
  setItemAsync: async (key, text) => void mockPhone.keychain.set(key, text),
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => mockPhone.securityLevel,
  authenticateAsync: (options) => new Promise((answer) => mockPhone.prompts.push({ options, answer })),
  async cancelAuthenticate() {
    if (process.env.EXPO_OS !== 'android') throw new Error('Only Android can cancel a prompt.');
  },
}));

jest.mock('expo-screen-capture', () => {
  const hide = (platform, hidden) => async () => {
    if (process.env.EXPO_OS === platform) mockPhone.isHiddenInSwitcher = hidden;
  };
  return {
    enableAppSwitcherProtectionAsync: hide('ios', true),
    disableAppSwitcherProtectionAsync: hide('ios', false),
    preventScreenCaptureAsync: hide('android', true),
    allowScreenCaptureAsync: hide('android', false),
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.isOnline }),
  addNetworkStateListener: (listener) => mockListen('network', listener),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  unregisterForNotificationsAsync: async () => void (mockPhone.pushToken = null),
  getPermissionsAsync: async () => ({ granted: false, status: 'undetermined' }),
  requestPermissionsAsync: async () => ({ granted: mockPhone.allowsNotifications }),
  async getExpoPushTokenAsync() {
    if (!mockPhone.pushToken) throw new Error('The push service did not answer.');
    return { data: mockPhone.pushToken };
  },
  scheduleNotificationAsync: async (request) => mockPhone.tray.push({ request }),
  getPresentedNotificationsAsync: async () => mockPhone.tray,
  dismissNotificationAsync: async (id) =>
    (mockPhone.tray = mockPhone.tray.filter(({ request }) => request.identifier !== id)),
  dismissAllNotificationsAsync: async () => (mockPhone.tray = []),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener: (listener) => mockListen('tap', listener),
}));

jest.mock('expo-haptics', () => {
  async function vibrate(kind = 'tap') {
    if (!mockPhone.canVibrate) throw new Error('This phone has no motor.');
    mockPhone.vibrations.push(kind);
  }
  return { ...jest.requireActual('expo-haptics'), selectionAsync: vibrate, notificationAsync: vibrate };
});

// The files are in the memory that jest-expo puts behind expo-file-system.
jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    const { File } = require('expo-file-system');
    mockPhone.shared.push({ uri, mimeType, content: Buffer.from(await new File(uri).bytes()).toString() });
  },
}));

jest.mock('expo-crypto', () => ({ getRandomBytes: (count) => require('node:crypto').randomBytes(count) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// The phone's streaming fetch, over Node's sockets.
jest.mock('expo/fetch', () => ({
  fetch: (url, { headers, signal }) =>
    new Promise((resolve, reject) => {
      const request = require('node:http').get(url, { headers }, (answer) => {
        const chunks = answer[Symbol.asyncIterator]();
        resolve({
          ok: answer.statusCode === 200,
          status: answer.statusCode,
          body: { getReader: () => ({ read: () => chunks.next() }) },
        });
      });
      signal.addEventListener('abort', () => request.destroy());
      request.on('error', reject);
    }),
}));

// For a file, Node's sockets give axios a Buffer, where the phone's XMLHttpRequest gives it an ArrayBuffer.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.transformResponse.push((data) => (Buffer.isBuffer(data) ? Uint8Array.from(data).buffer : data));
  return axios;
});

const realNow = Date.now;
Date.now = () => realNow() + mockPhone.clockAheadMs;

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `tiptrack://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('react-native-safe-area-context', () => {
  const { SafeAreaProvider, ...rest } = require('react-native-safe-area-context/jest/mock').default;
  const initialMetrics = { frame: mockFrame, insets: mockInsets };
  return {
    ...rest,
    SafeAreaProvider: (props) => require('react').createElement(SafeAreaProvider, { ...props, initialMetrics }),
  };
});
// There is no UI thread to bind gestures to.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  __esModule: true,
  getUIRuntimeHolder: () => ({}),
}));
