import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { day, openWorld, second } from '../support/index.ts';

const period = '2027-01-04';

async function workedWeek(options = {}) {
  const world = await openWorld(options);
  const ana = await world.signUp('ana');
  await world.shifts({
    shiftId: 'a',
    cardTips: 20_000,
    cashTips: 4000,
    lines: [{ kind: 'serviceCharge', amount: 3500 }],
  });
  await ana.takeEarly(5000);
  await ana.sendTo('Ben', 2000, '=1+1');
  await world.advance(5 * second);
  const managersMail = async (words) =>
    (await world.mails('office@example.com')).filter(({ subject }) => subject.includes(words));
  return { world, ana, managersMail };
}

test('payroll is a preview until settled, and then a file whose names stay text', async () => {
  const { world, ana, managersMail } = await workedWeek();
  Object.assign(world.feed.employees[0], { displayName: '=HYPERLINK("x")', payrollId: 'P-7' });
  await expect(world.run('payroll', { period, csv: true })).rejects.toThrow('not settled');
  await expect(world.run('payroll', { period, settle: true })).rejects.toThrow('before it has ended');
  await world.advance(6 * day);
  await world.tick();

  const csv = await world.run('payroll', { period, csv: true, json: false });
  expect(parse(csv, { columns: true })).toMatchObject([
    {
      'Payroll id': 'P-7',
      Name: `'=HYPERLINK("x")`,
      Tips: '240.00',
      'Service charges': '35.00',
      'Paid on shift': '40.00',
      'Paid early': '50.00',
      'Teammate out': '20.00',
      Paycheck: '165.00',
      Test: expect.stringContaining('TEST'),
    },
    { Name: 'Ben Okafor', 'Teammate in': '20.00', Paycheck: '20.00' },
  ]);
  expect(await world.run('payroll', { period, json: false })).toMatch(/Settled[^]*\$165\.00[^]*TEST/);
  expect(await managersMail('statements')).toMatchObject([
    { subject: expect.stringContaining('[TEST]'), attachments: [{ filename: 'TEST-payroll-2027-01-04.csv' }] },
  ]);
  expect(world.feed.statements.get(period)).toEqual(await world.run('payroll', { period }));
  expect(await ana.read(`/payday?period=${period}`)).toMatchObject({
    status: 'settled',
    payday: '2027-01-15',
    statement: { paycheck: 16_500 },
  });
});

test('the database refuses to edit the ledger, and the audit finds a figure changed behind its back', async () => {
  const { world } = await workedWeek();
  await world.advance(6 * day);
  await world.sync();
  for (const statement of [
    'update entries set amount = 1',
    'delete from entries',
    'update statements set paycheck = 0',
    'delete from statements',
    'truncate entries',
  ]) {
    await expect(sql.raw(statement).execute(world.db)).rejects.toThrow('append-only');
  }
  await sql`update shifts set owed = owed + 1`.execute(world.db);
  await sql`update employments set drawn = 5 where employee_ref = 'cam'`.execute(world.db);
  const { differences } = await world.run('audit');
  expect(new Set(differences.map(({ employeeRef }) => employeeRef))).toEqual(new Set(['ana', 'cam']));
});

test('the tip system can bring the cut-off forward, which ends cash edits and early access', async () => {
  const { world, ana } = await workedWeek();
  const [{ id }] = (await ana.read('/shifts')).items;
  world.feed.finalizedThrough = '2027-01-10';
  expect((await world.sync()).settled).toEqual([]);
  await world.advance(4 * day);
  expect((await world.shifts({ date: '2027-01-10', cardTips: 100 })).settled).toEqual([period]);
  expect((await world.run('payroll', { period })).items[0].paycheck).toBe(16_600);
  expect([(await ana.post(`/shifts/${id}/cash`, { cashTips: 0 })).body.code, await ana.available()]).toEqual([
    'period_finalized',
    0,
  ]);

  await world.shifts({ date: '2027-01-09', cardTips: 700 });
  expect(await ana.read('/balance')).toMatchObject({ available: 0, late: 700 });
  expect((await world.run('payroll', { period: '2027-01-11' })).items).toMatchObject([
    { corrections: 700, paycheck: 700 },
  ]);
});

test('the manager hears of payouts daily, and once of a cut-off with stale tips', async () => {
  const { world, managersMail } = await workedWeek();
  await world.advance(day);
  await world.tick();
  await world.tick();
  const daily = await managersMail('payouts');
  expect(daily).toMatchObject([{ text: expect.stringContaining('Ana Reyes  $50.00') }]);
  expect(daily[0].attachments[0].content).toContain("'=1+1");
  expect((await world.run('payouts')).items).toMatchObject([
    { type: 'early', status: 'paid' },
    { type: 'peer', recipientRef: 'ben' },
  ]);

  world.feed.intercept = () => 401;
  await world.advance(4 * day);
  await world.tick();
  await world.tick();
  expect(await managersMail('cut-off')).toMatchObject([{ text: expect.stringContaining('has not been read') }]);
});

test("a leaver's final statement is paid once, and a later correction follows it", async () => {
  const { world, ana } = await workedWeek();
  const { final } = await world.run('employee deactivate', { employee: 'ana@example.com', final: true });
  expect(final.items).toMatchObject([{ paycheck: 16_500 }]);
  await world.shifts({ shiftId: 'a', cardTips: 20_300 });
  await world.advance(6 * day);
  await world.sync();
  expect((await world.run('payroll', { period })).items).toMatchObject([
    { employeeRef: 'ana', paycheck: 300 },
    { employeeRef: 'ben' },
  ]);
  expect((await ana.read(`/shifts?period=${period}`)).items).toHaveLength(1);
  expect((await world.run('audit')).differences).toEqual([]);
});

test('the operator sees a shortfall and can write it off', async () => {
  const { world, ana } = await workedWeek();
  await world.shifts({ shiftId: 'a', status: 'voided' });
  expect((await world.run('employee list')).items[0]).toMatchObject({ employeeRef: 'ana', shortfall: 7000 });
  expect(await world.run('employee write-off', { employee: 'ana' })).toMatchObject({ amount: 7000 });
  await world.shifts({ cardTips: 1000 });
  expect(await ana.read('/balance')).toMatchObject({ shortfall: 0, available: 1000 });
  expect((await world.run('audit')).differences).toEqual([]);
});

test('new period settings apply from the day after the current period', async () => {
  const { world, ana } = await workedWeek();
  await world.shifts({ date: '2027-01-17', cardTips: 100 });
  await world.update({ payPeriodType: 'semimonthly' });
  await world.advance(10 * day);
  const { items } = await ana.read('/periods');
  expect(items.map(({ start, end }) => `${start} ${end}`)).toEqual([
    '2027-01-16 2027-01-31',
    '2027-01-11 2027-01-15',
    '2027-01-04 2027-01-10',
  ]);
  expect(items[0].takeHome).toBe(100);
});
