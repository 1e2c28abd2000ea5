import { expect, test } from 'vitest';

import { openWorld, second } from './support/index.ts';

test.each([
  ['PostgreSQL', {}],
  ['the embedded database', { embedded: true }],
])('a tip travels from the feed to the card on %s', async (_, options) => {
  const world = await openWorld({ ...options, live: true });
  const ana = await world.signUp('ana');
  world.feed.put(
    world.record({ cardTips: 18_450, cashTips: 4000, lines: [{ kind: 'poolOut', amount: -2250, ruleId: 'r_1' }] }),
  );
  expect(await world.webhook()).toBe(204);
  const eventually = (read) => expect.poll(read, { timeout: 20 * second });

  await eventually(async () => (await ana.read('/home')).overview.period.takeHome).toBe(20_200);
  const [{ id }] = (await ana.read('/shifts')).items;

  expect((await ana.post(`/shifts/${id}/cash`, { cashTips: 5500 })).status).toBe(202);
  expect(await ana.read(`/shifts/${id}`)).toMatchObject({ status: 'pendingRecalc', cashTips: 4000, net: 20_200 });
  await eventually(() => world.feed.cashEdits).toMatchObject([{ shiftId: 's1', cashTips: 5500 }]);
  await world.shifts({ shiftId: 's1', cashTips: 5500 });
  expect(await ana.read(`/shifts/${id}`)).toMatchObject({
    status: 'closed',
    net: 21_700,
    cashEdit: { status: 'applied' },
  });

  const { status, body: payout } = await ana.takeEarly(5000);
  expect([status, await ana.available()]).toEqual([201, 11_200]);
  await eventually(async () => (await ana.read(`/payouts/${payout.id}`)).status).toBe('paid');
  await eventually(() => world.feed.payouts.at(-1)).toMatchObject({
    employeeRef: 'ana',
    type: 'early',
    amount: 5000,
    status: 'paid',
  });
  expect(await world.run('audit')).toEqual({ checked: 4, differences: [] });
});
