/** The screen, and what the status bar and the home bar take of it. */
export const frame = { x: 0, y: 0, width: 390, height: 844 };
export const insets = { top: 59, bottom: 34, left: 0, right: 0 };

const newPhone = () => ({
  disk: new Map<string, string>(),
  keychain: new Map<string, string>(),
  isKeychainLocked: false,
  isOnline: true,
  appState: 'active',
  clockAheadMs: 0,
  /** 0 is no screen lock, 1 a passcode, 3 biometrics. */
  securityLevel: 3,
  /** The system's prompts so far, as `{ options, answer }`. */
  prompts: [],
  isHiddenInSwitcher: false,
  allowsNotifications: true,
  tray: [],
  lastTap: null,
  /** What Expo's push service calls this phone. With null it cannot be reached. */
  pushToken: 'ExponentPushToken[first]',
  vibrations: [],
  canVibrate: true,
  /** What was handed to the share sheet, as `{ uri, mimeType, content }`. */
  shared: [],
  /** The running app's listeners. A restart replaces this object, and the dead app's writes are then lost. */
  app: { appState: new Set<any>(), network: new Set<any>(), tap: new Set<any>() },
});

/** What the faked device modules hold. It is global, since it must outlive the app's modules. */
export const phone: ReturnType<typeof newPhone> = (globalThis.testPhone ??= newPhone());

export const takeNewPhone = () => void Object.assign(phone, newPhone());
export const killApp = () => void (phone.app = newPhone().app);

export function listen(event, listener) {
  const listeners = phone.app[event].add(listener);
  return { remove: () => listeners.delete(listener) };
}
