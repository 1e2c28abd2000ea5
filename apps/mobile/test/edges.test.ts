// Nothing is laid out under Jest, so a distance from the screen's edge is the padding of the views around a control.
import { launch, library, press, screen, see, signIn, type } from './support/app';
import { frame, insets, phone } from './support/phone';
import { hire, withServer } from './support/server';

withServer();

const keyboardHeight = 336;

const around = (view) => (view.parent ? [view.parent, ...around(view.parent)] : []);
const styleOf = ({ props }) => require('react-native').StyleSheet.flatten([props.style, props.contentContainerStyle]);
const room = (side, view) => around(view).reduce((sum, outer) => sum + (styleOf(outer)[`padding${side}`] ?? 0), 0);
const find = async (role, name) => (await screen.findAllByRole(role, { name }, { timeout: 15_000 })).at(-1);

/** Each system has its own events: iOS tells before the keyboard moves, and Android after. */
function moveKeyboard(move, height) {
  const event = `keyboard${process.env.EXPO_OS === 'ios' ? 'Will' : 'Did'}${move}`;
  const endCoordinates = { screenX: 0, screenY: frame.height - height, width: frame.width, height };
  return library.act(async () => require('react-native').DeviceEventEmitter.emit(event, { endCoordinates }));
}

async function expectAboveKeyboard(name) {
  const button = await find('button', name);
  const resting = room('Bottom', button);
  expect(resting).toBeGreaterThan(insets.bottom);

  const layout = { nativeEvent: { layout: frame }, persist() {} };
  await library.fireEvent(
    around(button).find(({ props }) => props.onLayout),
    'layout',
    layout,
  );
  await moveKeyboard('Show', keyboardHeight);
  expect(room('Bottom', button)).toBeGreaterThan(keyboardHeight);
  // The keyboard covers the home bar, so no room is left for that as well.
  expect(room('Bottom', button)).toBeLessThan(keyboardHeight + insets.bottom);

  await moveKeyboard('Hide', 0);
  expect(room('Bottom', button)).toBe(resting);
}

test('the main button rises above the keyboard on Sign In, a form, a payout, a sheet and the lock', async () => {
  await launch();
  await expectAboveKeyboard('Sign in');

  phone.securityLevel = 0;
  await signIn(await hire(), { lock: true });
  await press('Settings');
  await press('Help');
  await expectAboveKeyboard('Send');
  await press('Back');
  await press('Back');

  await press('Money', 'tab');
  await press('Get paid early');
  await type('Amount', '50');
  await expectAboveKeyboard('Confirm');
  await press('Confirm');
  await expectAboveKeyboard('Continue');

  await launch();
  await expectAboveKeyboard('Unlock');
});

test('titles stay below the status bar, and controls above the home bar', async () => {
  const [person, teammate] = [await hire(), await hire()];
  phone.allowsNotifications = false;
  await signIn(person, { lock: true });
  expect(room('Top', await find('button', 'Settings'))).toBe(insets.top);
  expect(room('Bottom', await find('tab', 'Home'))).toBe(insets.bottom);
  // The tab bar has left the room already.
  expect(room('Bottom', await find('button', /^Move Today/))).toBeLessThan(insets.bottom + 32);

  await press('Settings');
  expect(room('Top', await find('heading', 'Settings'))).toBe(insets.top);
  expect(room('Bottom', await find('button', 'Sign out'))).toBeGreaterThan(insets.bottom);

  await teammate.does('sendTo', person.name, 2000);
  const banner = around(await find('button', 'Dismiss')).find((view) => styleOf(view).position === 'absolute');
  expect(styleOf(banner).top).toBeGreaterThan(insets.top);

  await launch();
  expect(room('Top', await see('Tiptrack is locked'))).toBeGreaterThanOrEqual(insets.top);
  expect(room('Bottom', await find('button', 'Sign out'))).toBeGreaterThan(insets.bottom);
});
