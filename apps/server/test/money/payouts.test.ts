import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { day, hour, minute, openWorld, password, second } from '../support/index.ts';
import { codeMailedBy } from '../support/people.ts';

async function anaWith(cardTips, options = {}) {
  const world = await openWorld(options);
  const ana = await world.signUp('ana');
  await world.shifts({ cardTips });
  const addBank = (accountNumber, more = {}) =>
    ana.post('/destinations', { label: 'Bank', routingNumber: '231380104', accountNumber, password, ...more });
  const stepsOf = async ({ body }) => (await ana.read(`/payouts/${body.id}`)).timeline.map(({ status }) => status);
  return { world, ana, addBank, stepsOf };
}

const codeOf = async (answer) => (await answer).body.code;

test.each([
  ['1234', ['requested', 'processing', 'paid'], 3000, 'payoutPaid', false],
  ['0002', ['requested', 'processing', 'failed'], 8000, 'payoutFailed', false],
  ['0003', ['requested', 'processing', 'paid', 'reversed'], 8000, 'payoutReversed', true],
])('a payout to an account ending in %s goes %j', async (last4, steps, available, news, disabled) => {
  const { world, ana, addBank, stepsOf } = await anaWith(8000);
  const payout = await ana.takeEarly(5000, (await addBank(`9876${last4}`)).body.id);
  expect(payout.body).toMatchObject({ feeCents: 0, arrivesOn: '2027-01-08', test: true });
  await world.advance(10 * second);
  await world.jobs.run('check-payout', { payoutId: payout.body.id });
  await world.jobs.run('submit-payout', { payoutId: payout.body.id });

  expect([await stepsOf(payout), await ana.available()]).toEqual([steps, available]);
  expect(await ana.news()).toHaveLength(steps.length);
  expect((await ana.news()).at(-1)).toBe(news);
  expect(world.feed.payouts.map(({ status }) => status)).toEqual(steps.slice(1));
  expect((await ana.read('/destinations')).items[1]).toMatchObject({ last4, disabled });
  expect((await world.run('audit')).differences).toEqual([]);
});

test('a time-out stays processing until the poll two minutes later', async () => {
  const { world, ana, addBank, stepsOf } = await anaWith(8000);
  const payout = await ana.takeEarly(5000, (await addBank('98760004')).body.id);
  await world.advance(2 * minute - second);
  expect([await stepsOf(payout), await ana.available()]).toEqual([['requested', 'processing'], 3000]);
  await world.advance(second);
  expect(await stepsOf(payout)).toEqual(['requested', 'processing', 'paid']);
});

test('a payout whose job is lost is found by the sweep, and reported once the tip system is back', async () => {
  const { world, ana, stepsOf } = await anaWith(8000);
  const payout = await ana.takeEarly(5000);
  await sql`delete from test_jobs`.execute(world.db);
  world.feed.intercept = ({ method }) => (method === 'PUT' ? 403 : undefined);
  await world.advance(2 * minute);
  await world.tick();
  await world.advance(2 * second);
  expect([(await stepsOf(payout)).at(-1), world.feed.payouts]).toEqual(['paid', []]);
  world.feed.intercept = () => undefined;
  await world.advance(minute);
  expect(world.feed.payouts.at(-1)).toMatchObject({ status: 'paid' });
});

test('a key gives its payout again, and is refused with other contents', async () => {
  const { world, ana } = await anaWith(8000);
  const request = { type: 'early', amount: 8000, destinationId: (await ana.card()).id };
  const first = await ana.pay(request, 'key');
  await world.run('workplace pause');
  expect(await ana.pay(request, 'key')).toMatchObject({ status: 200, body: { id: first.body.id } });
  expect(await ana.pay({ ...request, amount: 100 }, 'key')).toMatchObject({
    status: 409,
    body: { code: 'key_reused' },
  });
  expect((await ana.read('/payouts?key=key')).items).toMatchObject([{ id: first.body.id }]);
  expect((await ana.post('/payouts', request)).status).toBe(400);
});

test('a refused request says why and changes nothing', async () => {
  const { world, ana } = await anaWith(8000, { settings: { dailyLimitCents: 5000, managerRoles: ['cook'] } });
  const staff = await world.db.selectFrom('employments').select(['id', 'employeeRef']).execute();
  const sendTo = (ref) =>
    codeOf(ana.pay({ type: 'peer', amount: 100, recipientId: staff.find((each) => each.employeeRef === ref).id }));

  expect(await codeOf(ana.takeEarly(99))).toBe('below_minimum');
  expect(await codeOf(ana.takeEarly(100.5))).toBe('invalid_request');
  expect(await codeOf(ana.takeEarly(8001))).toBe('exceeds_available');
  expect(await codeOf(ana.takeEarly(5001))).toBe('exceeds_daily_limit');
  expect(await codeOf(ana.takeEarly(100, 'nowhere'))).toBe('not_found');
  for (const ref of ['ana', 'meg', 'cam']) expect(await sendTo(ref)).toBe('recipient_not_allowed');
  expect((await ana.read('/coworkers')).items).toEqual([
    { id: expect.any(String), displayName: 'Ben Okafor', role: 'Busser' },
  ]);
  await world.run('workplace pause');
  expect(await codeOf(ana.takeEarly(100))).toBe('payouts_paused');
  await world.run('workplace resume');
  await world.run('employee deactivate', { employee: 'ana' });
  expect(await codeOf(ana.takeEarly(100))).toBe('employment_inactive');
  expect([await ana.available(), (await ana.read('/payouts')).items]).toEqual([8000, []]);
});

test('the daily limit counts sends, starts anew each business day, and ignores failures', async () => {
  const { world, ana, addBank } = await anaWith(20_000, { settings: { dailyLimitCents: 5000 } });
  await ana.takeEarly(5000, (await addBank('10002')).body.id);
  await world.advance(5 * second);
  expect([(await ana.sendTo('Ben', 4000)).status, await codeOf(ana.takeEarly(1001))]).toEqual([
    201,
    'exceeds_daily_limit',
  ]);
  await world.advance('2027-01-08T09:59Z');
  expect(await codeOf(ana.takeEarly(1001))).toBe('exceeds_daily_limit');
  await world.advance(minute);
  expect((await ana.takeEarly(5000)).status).toBe(201);
  expect((await world.mails(ana.email)).at(-1).text).toContain('$40.00 of your tips at Harbor Grill to Ben Okafor');
});

test('a bank account needs the password and a real routing number, and a second one waits', async () => {
  const { world, ana, addBank } = await anaWith(8000);
  expect(await codeOf(addBank('123456789', { password: 'guess' }))).toBe('wrong_password');
  expect((await addBank('123456789', { routingNumber: '231380105' })).body.detail).toContain('routingNumber');
  const { body: first } = await addBank('123456789');
  expect(first).toMatchObject({ last4: '6789', verified: true });
  expect((await ana.send('PATCH', `/destinations/${first.id}`, { label: 'Rent' })).body.label).toBe('Rent');
  await ana.send('DELETE', `/destinations/${first.id}`);
  expect(await codeOf(ana.takeEarly(100, first.id))).toBe('not_found');

  const { body: next } = await addBank('555512345');
  await world.advance(48 * hour - second);
  expect(await codeOf(ana.takeEarly(100, next.id))).toBe('destination_on_hold');
  await world.advance(second);
  expect((await ana.takeEarly(100, next.id)).status).toBe(201);
  expect((await world.mails(ana.email)).filter(({ subject }) => subject.includes('bank account'))).toHaveLength(2);
  expect(JSON.stringify(await world.db.selectFrom('destinations').selectAll().execute())).not.toMatch(
    /123456789|555512345|231380104/,
  );
});

test('after a password reset, sends and new accounts wait, and the card does not', async () => {
  const { world, ana } = await anaWith(8000);
  const { email } = ana;
  const code = await codeMailedBy(world, email, () => world.nobody.post('/auth/reset', { email }));
  await world.nobody.post('/auth/reset/confirm', { email, code, password });
  const { accessToken } = (await world.nobody.post('/auth/login', { email, password })).body;
  const pay = (request) =>
    world.nobody.post(
      '/payouts',
      { amount: 100, ...request },
      { authorization: `Bearer ${accessToken}`, 'idempotency-key': request.type },
    );

  expect((await ana.takeEarly(100)).status).toBe(401);
  expect(await codeOf(pay({ type: 'peer', recipientId: (await ana.read('/coworkers')).items[0].id }))).toBe(
    'sends_on_hold',
  );
  expect((await pay({ type: 'early', destinationId: (await ana.card()).id })).status).toBe(201);
  expect((await ana.read('/destinations')).newBankHeldUntil).toBe('2027-01-09T18:00:00.000Z');
});

test('without a processor no money moves, and a database keeps to its first', async () => {
  const { world, ana } = await anaWith(8000);
  const card = await ana.card();
  const showsOnly = ana.via((await world.startAnother({ env: { PAYOUT_PROCESSOR: '' } })).url);
  expect(await codeOf(showsOnly.takeEarly(100, card.id))).toBe('payouts_off');

  await ana.takeEarly(100);
  await world.db
    .updateTable('installation')
    .set({ processor: 'increase' })
    .where('processor', '=', 'local (test)')
    .execute();
  await expect(world.startAnother()).rejects.toThrow('has made payouts through "increase"');
});

test('"tips available" and "shifts finalized" come once each', async () => {
  const { world, ana } = await anaWith(8000);
  await world.tick();
  await world.advance(6 * day);
  await world.tick();
  await world.tick();
  expect(await ana.news()).toEqual(['tipsAvailable', 'shiftFinalized']);
  await ana.post('/notifications/read', { ids: (await ana.read('/notifications')).items.map(({ id }) => id) });
  await world.tick();
  expect(await ana.news()).toEqual([]);
});
