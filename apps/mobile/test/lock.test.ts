import {
  answerPrompt,
  eventually,
  isSaved,
  launch,
  press,
  screen,
  see,
  setAppState,
  signIn,
  type,
} from './support/app';
import { phone } from './support/phone';
import { hire, withServer } from './support/server';

withServer();

const locked = 'Tiptrack is locked';

async function leaveFor(ms) {
  await setAppState('inactive');
  await setAppState('background');
  phone.clockAheadMs += ms;
  await setAppState('active');
}

test('three failures leave the passcode and Sign out, which empties the phone (acceptance check 4)', async () => {
  await signIn(await hire(), { lock: true });
  expect(phone.isHiddenInSwitcher).toBe(true);
  await eventually(() => expect(isSaved('8000')).toBe(true));
  await launch();

  await answerPrompt(2, 'authentication_failed');
  expect(screen.queryByText('$80.00', { includeHiddenElements: true })).toBeNull();
  await press('Unlock');
  await answerPrompt(3, 'user_cancel');
  for (const number of [4, 5]) {
    await press('Unlock');
    await answerPrompt(number, 'authentication_failed');
  }
  expect(phone.prompts.slice(1).every(({ options }) => options.disableDeviceFallback)).toBe(true);
  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Use passcode' })).toBeTruthy();

  await press('Sign out');
  await see('Sign in');
  expect([...phone.disk, ...phone.keychain]).toEqual([]);
});

test('it locks after 5:00 in the background, and not after 4:59 or for its own prompt', async () => {
  await signIn(await hire(), { lock: true });
  await leaveFor(299_000);
  await setAppState('inactive');
  phone.clockAheadMs += 600_000;
  await setAppState('active');
  expect(screen.queryByText(locked)).toBeNull();

  await leaveFor(300_000);
  await see(locked);
  expect(screen.queryByText('$80.00')).toBeNull();
  await setAppState('inactive');
  await answerPrompt(2);
  await setAppState('active');
  await see('$80.00');
  expect(phone.prompts).toHaveLength(2);

  await leaveFor(-3_600_000);
  await see(locked);
});

test('a prompt that never answers blocks neither a new attempt nor Sign out', async () => {
  await signIn(await hire(), { lock: true });
  await leaveFor(300_000);
  await eventually(() => expect(phone.prompts).toHaveLength(2));
  await press('Use passcode');
  await answerPrompt(3);
  expect(phone.prompts[2].options.disableDeviceFallback).toBe(false);

  await leaveFor(300_000);
  await eventually(() => expect(phone.prompts).toHaveLength(4));
  await press('Sign out');
  await see('Sign in');
});

test('without biometrics it takes the passcode, and without that the password', async () => {
  const person = await hire();
  phone.securityLevel = 1;
  await signIn(person, { lock: true });
  await leaveFor(300_000);
  await answerPrompt(2);
  expect(phone.prompts[1].options.disableDeviceFallback).toBe(false);

  phone.securityLevel = 0;
  await leaveFor(300_000);
  await type('Password', person.password);
  await press('Unlock');
  await see('$80.00');
});

test('money moves only once the prompt has passed', async () => {
  const person = await hire();
  await signIn(person);
  await press('Money', 'tab');
  await press('Get paid early');
  await type('Amount', '50');
  await press('Confirm');
  await answerPrompt(1, 'user_cancel');
  expect(await person.does('available')).toBe(8000);

  await press('Confirm');
  await answerPrompt(2);
  await see('Early payout');
  expect(await person.does('available')).toBe(3000);
});
