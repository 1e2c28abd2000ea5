import { eventually, isSaved, launch, moduleOf, press, screen, see, setAppState, signIn } from './support/app';
import { phone } from './support/phone';
import { advanceServer, hire, network, withServer } from './support/server';

withServer();

const minute = 60_000;
const refreshes = () => network.requests.filter((request) => request === 'POST /auth/refresh');
const askForMe = () => moduleOf('platform/api').api.get('/me', moduleOf('platform/api').NoContent);
const status = () => moduleOf('platform/session/session').useSession.getState().status;

test('five requests refused together share one refresh, and one that gets no answer keeps the sign-in', async () => {
  await signIn(await hire());
  await setAppState('background');
  await advanceServer(16 * minute);
  const answers = await Promise.all(Array.from({ length: 5 }, askForMe));
  expect(answers.map(({ email }) => email)).toEqual(Array(5).fill(expect.stringContaining('@')));
  expect(refreshes()).toHaveLength(1);

  await advanceServer(16 * minute);
  network.intercept = (path) => path === '/auth/refresh' && 'cut';
  await expect(askForMe()).rejects.toMatchObject({ code: 'offline' });
  expect(status()).toBe('signedIn');
});

test('sign-out drops a late refresh and a late write of the cache', async () => {
  await signIn(await hire());
  const { promise: held, resolve: release } = Promise.withResolvers();
  network.intercept = (path) => (path === '/auth/refresh' ? held : path === '/auth/logout' && 'cut');
  phone.clockAheadMs += 15 * minute;
  const late = askForMe();
  await eventually(() => expect(refreshes()).toHaveLength(1));

  for (const tips of [1, 2]) moduleOf('platform/query-client').queryClient.setQueryData(['tips'], tips);
  await moduleOf('platform/session/session').signOut();
  release(undefined);
  await expect(late).rejects.toMatchObject({ code: 'unauthorized' });
  // Longer than the persister's throttle.
  await new Promise((resolve) => setTimeout(resolve, 2000));
  expect([...phone.disk, ...phone.keychain]).toEqual([]);
  await see('Sign in');
});

test('a token left in the keychain by an earlier install is deleted', async () => {
  await signIn(await hire());
  expect(isSaved(JSON.parse([...phone.keychain.values()][0]).refreshToken)).toBe(false);
  phone.disk = new Map();
  await launch();
  await see('Sign in');
  await eventually(() => expect(phone.keychain.size).toBe(0));
});

test('a launch with the keychain locked deletes nothing, and resumes in the foreground', async () => {
  await signIn(await hire());
  Object.assign(phone, { isKeychainLocked: true, appState: 'background' });
  await launch();
  expect(status()).toBe('restoring');
  expect(phone.keychain.size).toBe(1);

  phone.isKeychainLocked = false;
  await setAppState('active');
  await see('$80.00');
});

test('figures outlive a 503 and an offline restart 25 hours later', async () => {
  const person = await hire();
  await signIn(person);
  await person.does('takeEarly', 1234);
  await press('Money', 'tab');
  await see('$67.66');
  await eventually(() => expect(isSaved('"payouts"')).toBe(true));
  network.intercept = () => 503;
  await moduleOf('platform/query-client').queryClient.refetchQueries();
  await see(/^Can’t reach Tiptrack/);
  await eventually(() => expect(isSaved('"errorUpdateCount":1')).toBe(true));

  network.intercept = () => 'cut';
  Object.assign(phone, { isOnline: false, clockAheadMs: 25 * 60 * minute });
  await launch();
  await press('Money', 'tab');
  await see(/^Offline · Updated/);
  await see('$67.66');
  expect(screen.getByRole('button', { name: 'Get paid early', disabled: true })).toBeTruthy();
  expect(
    JSON.stringify(
      moduleOf('platform/query-client').queryClient.getQueriesData({
        predicate: ({ queryKey }) => queryKey[1] === 'payouts',
      }),
    ),
  ).toContain('"amount":1234');
});

test('both languages have the same keys, with the same placeholders', async () => {
  await launch();
  const placeholders = (words) =>
    typeof words === 'string'
      ? [...new Set(words.match(/{{\w+/g))].toSorted()
      : Object.fromEntries(Object.entries(words).map(([key, value]) => [key, placeholders(value)]));
  for (const file of require('node:fs').globSync(`${__dirname}/../src/**/strings.ts`)) require(file);
  const { en, es } = moduleOf('platform/i18n').i18n.store.data;
  expect(Object.keys(en)).toEqual(expect.arrayContaining(['auth', 'payouts', 'problems']));
  expect(placeholders(es)).toEqual(placeholders(en));
});
