import { addDays, dateOf } from '@tiptrack/core';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { openWorld } from './support/index.ts';

const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);
const line = (kind, amount, ruleId = null) => ({ kind, amount, ruleId });
const rowsOf = async (person, query) =>
  parse(await person.read(`/reports/export?format=csv&${query}`), { columns: true, bom: true });

const anyShift = fc.record({
  job: fc.nat(1),
  day: fc.oneof(fc.constantFrom(-1, 0, 364, 365), fc.nat(364)),
  status: fc.constantFrom('closed', 'closed', 'open', 'voided'),
  cardTips: fc.nat(90_000),
  cashTips: fc.nat(20_000),
  lines: fc.array(
    fc.record({
      kind: fc.constantFrom('serviceCharge', 'cardFee', 'poolOut', 'poolIn', 'shareOut', 'shareIn', 'adjustment'),
      amount: fc.integer({ min: -9000, max: 9000 }),
    }),
  ),
});

test("the year's total is the sum of its shifts, months, jobs and exported rows", async () => {
  const world = await openWorld();
  const jobs = [world, await world.addWorkplace({ name: 'Night Owl' })];
  const ana = await world.signUp('ana');
  let earlier = [];

  const property = fc.property(fc.array(anyShift, { minLength: 15, maxLength: 40 }), async (shifts) => {
    const records = shifts.map(({ day, ...shift }, index) => ({
      ...shift,
      shiftId: `s${index}`,
      date: addDays(dateOf(2026, 1, 1), day),
    }));
    const voided = earlier.map((record) => ({ ...record, status: 'voided' }));
    earlier = records.map((record) => ({ ...record, shiftId: crypto.randomUUID() }));
    for (const [index, place] of jobs.entries())
      await place.shifts(...[...voided, ...earlier].filter(({ job }) => job === index));

    const counted = records.filter(({ status, date }) => status === 'closed' && date.startsWith('2026'));
    const tips = sum(
      counted,
      (shift) =>
        shift.cardTips +
        shift.cashTips +
        sum(shift.lines, ({ kind, amount }) => (kind === 'serviceCharge' ? 0 : amount)),
    );
    const report = await ana.read('/reports/tips?year=2026');
    expect(report).toMatchObject({ tips, shifts: counted.length });
    for (const parts of [report.months, report.workplaces]) expect(sum(parts, (part) => part.tips)).toBe(tips);
    for (const record of ['daily', 'yearly']) {
      const rows = await rowsOf(ana, `record=${record}&year=2026`);
      expect(sum(rows, (row) => Math.round(row['Net tips'] * 100))).toBe(tips);
      expect(sum(rows, (row) => Math.round(row['Service charges'] * 100))).toBe(report.serviceCharges);
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 9, endOnFailure: true });
});

test('the daily record names rules, keeps sends apart and marks provisional figures', async () => {
  const world = await openWorld();
  const [ana, ben] = [await world.signUp('ana'), await world.signUp('ben')];
  world.feed.rules.push({
    id: 'r',
    type: 'share',
    name: '=Bar',
    basis: 'hours',
    sourceRoles: [],
    targetRoles: ['Busser'],
    priority: 1,
    active: true,
  });
  await world.shifts(
    { cardTips: 10_000, lines: [line('shareOut', -1500, 'r')] },
    { cardTips: 700, provisional: 'beforePooling' },
  );
  await ana.sendTo('Ben', 2000);
  await world.advance(10_000);

  expect(await rowsOf(ana, 'record=daily&year=2027')).toMatchObject([
    { 'Net tips': '85.00', 'Paid to': "'=Bar (Busser): $15.00", Provisional: '' },
    { 'Net tips': '7.00', Provisional: 'yes' },
    { 'Net tips': '0.00', 'Sent to teammates': '-20.00', Teammate: 'Ben Okafor' },
  ]);
  expect(await ben.read('/reports/tips')).toMatchObject({ tips: 0, teammateIn: 2000 });
  expect((await ben.get(`/reports/tips?workplace=${crypto.randomUUID()}`)).status).toBe(404);
  expect((await ben.get('/reports/tips?year=soon')).status).toBe(400);

  const statuses = [];
  for (let tries = 0; tries < 21; tries++)
    statuses.push((await ben.get('/reports/export?record=daily&format=csv&year=2027')).status);
  expect(statuses.slice(-2)).toEqual([200, 429]);
});

test('the reminder goes once, to those who asked and reached $20', async () => {
  const world = await openWorld();
  const people = [await world.signUp('ana'), await world.signUp('ben'), await world.signUp('cam')];
  for (const person of people.slice(0, 2)) await person.send('PATCH', '/me', { taxReminderEnabled: true });
  await world.shifts(
    { date: '2026-12-31', cardTips: 2000 },
    { date: '2026-12-31', employeeRef: 'ben', cardTips: 1999, lines: [line('serviceCharge', 5000)] },
    { date: '2026-12-31', employeeRef: 'cam', cardTips: 9000 },
  );
  await world.tick();
  await world.tick();
  const reminders = async (person) =>
    (await person.read('/notifications')).items.filter(({ kind }) => kind === 'taxReportDue').map(({ body }) => body);
  expect(await Promise.all(people.map(reminders))).toEqual([[expect.stringContaining('Jan 11')], [], []]);
});

test('insights divide totals, and compare the same days of each period', async () => {
  const world = await openWorld();
  const ana = await world.signUp('ana');
  await world.shifts(
    {
      date: '2027-01-06',
      hours: 8,
      cardTips: 20_000,
      sales: 100_000,
      lines: [line('serviceCharge', 3000), line('poolOut', -4000)],
    },
    { date: '2026-12-30', hours: 2, cardTips: 9000, role: 'Bartender' },
    { date: '2026-12-31', hours: 0, cardTips: 50_000 },
    { date: '2027-01-07', cardTips: 7000, status: 'open' },
  );
  expect(await ana.read('/insights')).toMatchObject({
    overall: { hourly: { amount: 2500, hours: 10, shifts: 2 }, ofSales: { percent: 20, shifts: 1 } },
    roles: [
      { role: 'Bartender', hourly: { amount: 4500 } },
      { role: 'Server', hourly: { amount: 2000 } },
    ],
    comparison: {
      running: true,
      latest: { end: '2027-01-06', net: 19_000 },
      previous: { end: '2026-12-30', net: 9000 },
    },
  });
});
