import path from 'node:path';

import { killApp, listen, phone, takeNewPhone } from './phone';

/** Testing Library, as loaded with the running app. */
export let library;
export let screen;

const patience = { timeout: 15_000 };
export const eventually = (check) => library.waitFor(check, patience);
export const see = async (text) => (await screen.findAllByText(text, {}, patience))[0];
export const press = async (name, role = 'button') =>
  library.userEvent.press(await screen.findByRole(role, { name, disabled: false }, patience));
export const type = async (label, text) =>
  library.fireEvent.changeText(await screen.findByLabelText(label, {}, patience), text);

/** The app's own module, as the running app has it. */
export const moduleOf = (name) => require(`../../src/${name}`);

async function quit() {
  killApp();
  await library?.cleanup();
  library = undefined;
}

/** A cold start: every module is loaded anew, and only the phone remembers. */
export async function launch() {
  await quit();
  jest.resetModules();
  const { AppState } = require('react-native');
  Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
  AppState.addEventListener = (_, listener) => listen('appState', listener);

  // The cache's writer waits for a time of day, which is far off once a test's clock is put back. On a phone that timer
  // dies with the app, and here it must not keep Jest running.
  require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
    setTimeout: (callback, ms) => setTimeout(() => callback(), ms).unref(),
    clearTimeout,
    setInterval,
    clearInterval,
  });

  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  library = require('@testing-library/react-native/pure');
  require('react-native-gesture-handler/jestSetup');
  const context = require('expo-router/build/testing-library/mock-config').getMockContext(
    path.join(__dirname, '../../src/app'),
  );
  screen = await library.render(
    require('react').createElement(require('expo-router').ExpoRoot, { context, location: '/' }),
  );
}

const emit = (event, value) => library.act(async () => [...phone.app[event]].map((listener) => listener(value)));

export const setAppState = (state) => emit('appState', (phone.appState = state));
export const setOnline = (isConnected) => emit('network', { isConnected: (phone.isOnline = isConnected) });
export const tapNotification = (notification) => emit('tap', (phone.lastTap = { notification }));

/** Waits for the system's prompt with this number, counted from 1, and answers it. With no `error` it passes. */
export async function answerPrompt(number, error?) {
  await eventually(() => expect(phone.prompts).toHaveLength(number));
  await library.act(async () => phone.prompts[number - 1].answer({ success: !error, error }));
}

/** From a clean install to Home. With `lock`, the first prompt is used up. */
export async function signIn({ email, password }, { lock = false } = {}) {
  await launch();
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
  await press(lock ? /^Lock with/ : 'Not now');
  if (lock && phone.securityLevel > 0) await answerPrompt(1);
  await see('$80.00');
}

export const isSaved = (text) => [...phone.disk.values()].some((value) => value.includes(text));

// The first launch compiles the whole app, which takes minutes on a busy machine with a cold cache.
beforeAll(async () => {
  await launch();
  await quit();
}, 600_000);

afterEach(async () => {
  await quit();
  takeNewPhone();
});
