import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { fastify } from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';

import { minute, openWorld, second } from './support/index.ts';

test('with SMTP_URL, mail goes to the mail server and not to the outbox', async () => {
  const heard = [];
  const smtp = createServer((socket) => {
    let isInMessage = false;
    socket.write('220 ready\r\n');
    createInterface(socket).on('line', (line) => {
      heard.push(line);
      if (isInMessage && line !== '.') return;
      isInMessage = line === 'DATA';
      socket.write(isInMessage ? '354 go on\r\n' : '250 ok\r\n');
    });
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());

  const world = await openWorld({ env: { SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}` } });
  await world.nobody.post('/auth/register', { email: 'ana@example.com', displayName: 'Ana' });
  await world.settle();
  expect(heard).toEqual(expect.arrayContaining(['RCPT TO:<ana@example.com>', expect.stringMatching(/^\d{6}$/)]));
  expect(await world.mails()).toEqual([]);
});

test('remote push holds no amount, and dead tokens are dropped', async () => {
  const pushed = [];
  const dead = { status: 'error', message: 'Gone', details: { error: 'DeviceNotRegistered' } };
  const expo = fastify({ forceCloseConnections: true });
  expo.removeAllContentTypeParsers();
  expo.addContentTypeParser('*', ({ headers }, body) =>
    json(headers['content-encoding'] ? body.pipe(createGunzip()) : body),
  );
  expo.post('/--/api/v2/push/send', ({ body: [message] }) => {
    pushed.push(message);
    return { data: [message.to.includes('ben') ? dead : { status: 'ok', id: 'ticket' }] };
  });
  expo.post('/--/api/v2/push/getReceipts', () => ({ data: { ticket: dead } }));
  vi.stubEnv('EXPO_BASE_URL', await expo.listen({ host: '127.0.0.1', port: 0 }));
  onTestFinished(() => expo.close());

  const world = await openWorld({ env: { EXPO_PUSH: 'true' } });
  const [ana, ben] = [await world.signUp('ana'), await world.signUp('ben')];
  await world.shifts({ cardTips: 8000 });
  await ana.send('PATCH', '/me', { pushToken: 'ExponentPushToken[ana]' });
  await ben.send('PATCH', '/me', { pushToken: 'ExponentPushToken[ben]' });
  const tokens = async () => [(await ana.read('/me')).pushToken, (await ben.read('/me')).pushToken];

  const { body: payout } = await ana.sendTo('Ben', 2000);
  await world.advance(second);
  expect(pushed).toContainEqual(
    expect.objectContaining({
      to: 'ExponentPushToken[ben]',
      body: 'Ana Reyes sent you tips.',
      data: expect.objectContaining({ payoutId: payout.id }),
    }),
  );
  expect(pushed.map(({ title, body }) => title + body).join(' ')).not.toMatch(/\d/);
  expect(await tokens()).toEqual(['ExponentPushToken[ana]', null]);
  await world.advance(15 * minute);
  expect(await tokens()).toEqual([null, null]);
});

test("mail and notifications are in their reader's language", async () => {
  const world = await openWorld();
  const [ana, ben] = [await world.signUp('ana', { locale: 'es' }), await world.signUp('ben')];
  await world.shifts({ cardTips: 5000 });
  await ana.sendTo('Ben', 1000);
  await world.advance(1000);
  const bodies = async (person) => (await person.read('/notifications')).items.map(({ body }) => body);
  expect(await bodies(ana)).toContain('Ben Okafor recibió tus propinas.');
  expect(await bodies(ben)).toContain('Ana Reyes sent you tips.');
  const subjects = (await world.mails(ana.email)).map(({ subject }) => subject);
  expect(subjects.toSorted()).toEqual(['Enviaste propinas a alguien de tu equipo', 'Tu código de Tiptrack']);
});
