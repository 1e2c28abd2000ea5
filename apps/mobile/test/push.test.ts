import { eventually, launch, moduleOf, see, signIn, tapNotification } from './support/app';
import { phone } from './support/phone';
import { advanceServer, hire, takePushes, withServer } from './support/server';

withServer({ env: { EXPO_PUSH: 'true' } });

/** The server keeps a token for each sign-in, so only the app can ask for its own. */
async function tokenOnServer() {
  const { api, NoContent } = moduleOf('platform/api');
  return (await api.get('/me', NoContent)).pushToken;
}

async function receiveFromTeammate(person) {
  await (await hire()).does('sendTo', person.name, 2000, 'For the ice run');
  await advanceServer(1000);
  await see('$100.00');
  return takePushes();
}

test('the push token is registered, replaced when it changes, and given up at sign-out', async () => {
  const person = await hire();
  await signIn(person);
  await eventually(async () => expect(await tokenOnServer()).toBe('ExponentPushToken[first]'));

  phone.pushToken = 'ExponentPushToken[second]';
  await launch();
  await eventually(async () => expect(await tokenOnServer()).toBe('ExponentPushToken[second]'));

  const push = (await receiveFromTeammate(person)).find(({ data }) => data.kind === 'teammateReceived');
  expect(push.to).toBe('ExponentPushToken[second]');
  await tapNotification({ request: { identifier: 'from the system', content: push } });
  await see(/For the ice run/);
  // The push is shown by the system, so the app adds no copy.
  expect(phone.tray).toEqual([]);

  await moduleOf('platform/session/session').signOut();
  expect(phone.pushToken).toBeNull();
});

test('a phone that gets no push token puts the news in the tray itself', async () => {
  const person = await hire();
  phone.pushToken = null;
  await signIn(person);
  expect(await receiveFromTeammate(person)).toEqual([]);
  await eventually(() =>
    expect(phone.tray.map(({ request }) => request.content.data.kind)).toContain('teammateReceived'),
  );
  expect(await tokenOnServer()).toBeNull();
});
