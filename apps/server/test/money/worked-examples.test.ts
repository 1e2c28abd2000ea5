import { expect, test } from 'vitest';

import { day, openWorld, password, second } from '../support/index.ts';

// Today is Thursday 2027-01-07. The week of the 4th is cut off on the 13th at 04:00 in Chicago.
const beforeCutoff = '2027-01-12T18:00Z';
const afterCutoff = '2027-01-13T18:00Z';
const specRecord = {
  shiftId: 'a',
  cardTips: 18_450,
  cashTips: 4000,
  lines: [{ kind: 'poolOut', amount: -2250, ruleId: 'r_1' }],
};

async function anaAt(settings = {}) {
  const world = await openWorld({ settings });
  const ana = await world.signUp('ana');
  const statementOf = async (ref, period = '2027-01-04') =>
    (await world.run('payroll', { period })).items.find((item) => item.employeeRef === ref);
  const onlyShift = async (person = ana) => (await person.read('/shifts')).items[0];
  return { world, ana, statementOf, onlyShift };
}

async function expectCleanAudit(world) {
  expect((await world.run('audit')).differences).toEqual([]);
}

test.each([
  [100, 16_200],
  [50, 8100],
])(
  '1: a shift is available the next day, less its cash, at a limit of %i%%',
  async (earlyAccessLimitPercent, available) => {
    const { world, ana, onlyShift } = await anaAt({ earlyAccessLimitPercent });
    await world.shifts({ ...specRecord, date: world.date() });
    expect(await onlyShift()).toMatchObject({ gross: 22_450, net: 20_200 });
    expect(await ana.read('/balance')).toMatchObject({
      available: 0,
      upcoming: { amount: available, date: '2027-01-08' },
    });
    await world.advance(day);
    expect(await ana.available()).toBe(available);
  },
);

test("2: typed cash becomes nobody's available money", async () => {
  const { world, ana, onlyShift, statementOf } = await anaAt();
  const ben = await world.signUp('ben');
  const bens = (amount) => ({ shiftId: 'b', employeeRef: 'ben', lines: [{ kind: 'shareIn', amount }] });
  await world.shifts(specRecord, bens(400));
  await ana.post(`/shifts/${(await onlyShift()).id}/cash`, { cashTips: 1_000_000 });
  await world.shifts({ shiftId: 'a', cashTips: 1_000_000 }, bens(100_000));

  expect((await onlyShift()).net).toBe(1_016_200);
  expect([await ana.available(), await ben.available()]).toEqual([16_200, 400]);
  expect((await statementOf('ben')).owed).toBe(100_000);
  await expectCleanAudit(world);
});

test('3: the limit applies to what was earned, not to what is left', async () => {
  const { world, ana } = await anaAt({ earlyAccessLimitPercent: 50 });
  await world.shifts({ shiftId: 'a', cardTips: 20_000 });
  expect((await ana.takeEarly(10_000)).status).toBe(201);
  expect(await ana.available()).toBe(0);
  await world.shifts({ shiftId: 'a', cardTips: 19_000 });
  expect(await ana.read('/balance')).toMatchObject({ available: 0, shortfall: 0 });
});

test('4: a shortfall is made up from later tips', async () => {
  const { world, ana } = await anaAt();
  await world.shifts({ shiftId: 'a', cardTips: 10_000 });
  await ana.takeEarly(10_000);
  await world.shifts({ shiftId: 'a', cardTips: 8000 });
  expect(await ana.read('/balance')).toMatchObject({ available: 0, shortfall: 2000, shortfallCause: 'tipsFell' });
  await world.shifts({ cardTips: 5000 });
  expect(await ana.read('/balance')).toMatchObject({ available: 3000, shortfall: 0 });
});

async function twoPeriods() {
  const given = await anaAt();
  await given.world.advance(beforeCutoff);
  await given.world.shifts({ date: '2027-01-08', cardTips: 40_000 }, { date: '2027-01-11', cardTips: 10_000 });
  return given;
}

test('5: settling recovers what was taken, and changes no balance', async () => {
  const { world, ana, statementOf } = await twoPeriods();
  await ana.takeEarly(45_000);
  expect(await ana.available()).toBe(5000);
  await world.run('payroll', { period: '2027-01-04', settle: true });
  expect(await statementOf('ana')).toMatchObject({ recovered: 40_000, paycheck: 0, carriedForward: 5000 });
  expect(await ana.available()).toBe(5000);
  await expectCleanAudit(world);
});

test('6 and 7: the cut-off binds while the feed is down, and a later return gives the money back', async () => {
  const { world, ana, statementOf } = await twoPeriods();
  const bank = await ana.post('/destinations', {
    label: 'Bank',
    routingNumber: '231380104',
    accountNumber: '55550003',
    password,
  });
  await world.advance('2027-01-13T09:59:57Z');
  const { body: payout } = await ana.takeEarly(15_000, bank.body.id);

  world.feed.intercept = ({ method }) => (method === 'GET' ? 401 : undefined);
  await world.advance(3 * second);
  expect((await world.sync()).error).toContain('refused the token');
  expect(await ana.available()).toBe(10_000);
  await ana.takeEarly(4000);
  expect(await ana.available()).toBe(6000);

  world.feed.intercept = () => undefined;
  expect((await world.sync()).settled).toEqual(['2027-01-04']);
  expect(await statementOf('ana')).toMatchObject({ recovered: 15_000, paycheck: 25_000 });
  expect(await ana.available()).toBe(6000);

  await world.advance(5 * second);
  expect((await ana.read(`/payouts/${payout.id}`)).status).toBe('reversed');
  expect(await ana.available()).toBe(21_000);
  await expectCleanAudit(world);
});

test('8: a send moves take-home, balance and paycheck', async () => {
  const { world, ana, statementOf } = await anaAt();
  await world.shifts({ cardTips: 8000 });
  await ana.sendTo('Ben', 2000, 'Thanks!');
  await world.settle();
  const ben = await world.signUp('ben');

  const takeHomeOf = async (person) => (await person.read('/periods?current=1')).items[0].takeHome;
  expect([await takeHomeOf(ana), await takeHomeOf(ben)]).toEqual([6000, 2000]);
  expect([await ana.available(), await ben.available()]).toEqual([6000, 2000]);
  expect((await ben.read('/payouts')).items).toMatchObject([
    { direction: 'in', teammateName: 'Ana Reyes', note: 'Thanks!' },
  ]);
  await world.advance(afterCutoff);
  await world.sync();
  expect([(await statementOf('ana')).paycheck, (await statementOf('ben')).paycheck]).toEqual([6000, 2000]);
  await expectCleanAudit(world);
});

test('9: history moves no money', async () => {
  const { world, ana } = await anaAt();
  await world.shifts(...Array.from({ length: 730 }, (_, back) => ({ date: world.date(-1 - back), cardTips: 1000 })));
  expect(await ana.available()).toBe(3000);
  expect((await ana.read('/shifts?period=2026-12-28')).items.map(({ status }) => status)).toEqual(
    Array(7).fill('finalized'),
  );
  await world.shifts({ shiftId: 's100', cardTips: 0 });
  expect(await ana.read('/balance')).toMatchObject({ available: 3000, late: 0 });
});

test('10: a tip-out without tips is a negative shift', async () => {
  const { world, ana, onlyShift } = await anaAt();
  await world.shifts({ date: world.date(), lines: [{ kind: 'shareOut', amount: -1500 }] });
  expect((await onlyShift()).net).toBe(-1500);
  expect(await ana.read('/balance')).toMatchObject({ available: 0, shortfall: 1500, shortfallCause: 'tipOuts' });
});

test('11: a correction after payday comes off the next paycheck', async () => {
  const { world, ana, statementOf } = await anaAt();
  await world.shifts({ shiftId: 'a', cardTips: 10_000 });
  await world.advance(afterCutoff);
  await world.sync();
  await world.shifts({ shiftId: 'a', cardTips: 8000 }, { cardTips: 5000 });
  expect(await ana.read('/balance')).toMatchObject({ available: 3000, late: -2000 });
  await world.advance(7 * day);
  await world.sync();
  expect((await statementOf('ana')).paycheck).toBe(10_000);
  expect(await statementOf('ana', '2027-01-11')).toMatchObject({ corrections: -2000, paycheck: 3000 });
  await expectCleanAudit(world);
});

test('12: tip-outs paid in cash leave nothing owed', async () => {
  const { world, ana, onlyShift, statementOf } = await anaAt({ paidOnShift: 'cashAndTipOuts' });
  await world.shifts({ cashTips: 20_000, lines: [{ kind: 'shareOut', amount: -3000 }] });
  expect((await onlyShift()).net).toBe(17_000);
  expect((await statementOf('ana')).owed).toBe(0);
  expect(await ana.read('/balance')).toMatchObject({ available: 0, shortfall: 0 });
});
