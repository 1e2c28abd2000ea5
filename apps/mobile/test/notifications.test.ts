import { answerPrompt, eventually, launch, screen, see, signIn, tapNotification } from './support/app';
import { phone } from './support/phone';
import { hire, network, withServer } from './support/server';

withServer();

const inTray = (kind) => phone.tray.find(({ request }) => request.content.data.kind === kind);

test('a tap delivered twice on a cold start opens one Payout Detail, after unlocking, and clears it', async () => {
  const [person, teammate] = [await hire(), await hire()];
  await signIn(person, { lock: true });
  await teammate.does('sendTo', person.name, 2000, 'For the ice run');
  await eventually(() => expect(inTray('teammateReceived')).toBeDefined());
  const notification = inTray('teammateReceived');
  expect(notification.request.content.body).not.toContain('20');

  phone.lastTap = { notification };
  await launch();
  await see('Tiptrack is locked');
  await tapNotification(notification);
  expect(network.requests).not.toContain('POST /notifications/read');
  await answerPrompt(2);
  await tapNotification(notification);

  await see(/For the ice run/);
  expect(screen.getAllByText(/For the ice run/, { includeHiddenElements: true })).toHaveLength(1);
  await eventually(async () => expect(await person.does('news')).not.toContain('teammateReceived'));
  expect(inTray('teammateReceived')).toBeUndefined();
});

test('with the tray refused, a tip still shows live and news comes in a banner', async () => {
  const [person, teammate] = [await hire(), await hire()];
  phone.allowsNotifications = false;
  await signIn(person);
  await person.earns(1111);
  await see('$91.11');

  await teammate.does('sendTo', person.name, 2000);
  await eventually(async () => {
    const { items } = await person.does('read', '/notifications');
    expect(screen.getByText(items.find(({ kind }) => kind === 'teammateReceived').title)).toBeTruthy();
  });
  expect(phone.tray).toEqual([]);
});
