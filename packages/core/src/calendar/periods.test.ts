import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { isBankingDay } from './banking-days.ts';
import { businessDayOf } from './business-days.ts';
import { addDays, eachDay, localDate } from './dates.ts';
import { paydayTermsOf, periodAround, periodsFrom } from './periods.ts';

const periodAnchorDate = localDate('2027-01-04');
const clock = { timezone: 'America/Chicago', dayStartsAt: '04:00' };
const anyDate = fc.integer({ min: -1500, max: 1500 }).map((days) => addDays(periodAnchorDate, days));

test.each([
  ['weekly', '2027-01-10', '2027-01-04', '2027-01-10'],
  ['weekly', '2027-01-11', '2027-01-11', '2027-01-17'],
  ['weekly', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['biweekly', '2027-01-17', '2027-01-04', '2027-01-17'],
  ['biweekly', '2026-12-21', '2026-12-21', '2027-01-03'],
  ['semimonthly', '2027-02-15', '2027-02-01', '2027-02-15'],
  ['semimonthly', '2027-02-16', '2027-02-16', '2027-02-28'],
  ['semimonthly', '2028-02-16', '2028-02-16', '2028-02-29'],
  ['semimonthly', '2027-12-31', '2027-12-16', '2027-12-31'],
] as const)('the %s period around %s runs from %s to %s', (payPeriodType, date, start, end) => {
  expect(periodAround(localDate(date), { payPeriodType, periodAnchorDate })).toEqual({ start, end });
});

test('the first period after a change of settings may be short', () => {
  expect(periodsFrom(localDate('2027-01-11'), localDate('2027-01-16'), { payPeriodType: 'semimonthly' })).toEqual([
    { start: '2027-01-11', end: '2027-01-15' },
    { start: '2027-01-16', end: '2027-01-31' },
  ]);
});

test('periods hold every day once', async () => {
  const types = fc.constantFrom('weekly', 'biweekly', 'semimonthly');
  const holdEveryDay = fc.property(types, anyDate, fc.nat(100), (payPeriodType, from, days) => {
    const [to, grid] = [addDays(from, days), { payPeriodType, periodAnchorDate }];
    const held = periodsFrom(from, to, grid).flatMap(({ start, end }) => eachDay(start, end));
    expect(held.slice(0, days + 1)).toEqual(eachDay(from, to));
    expect(held.at(-1)).toBe(periodAround(to, grid).end);
  });
  await fc.assert(holdEveryDay, { seed: 1 });
});

test.each([
  ['an ordinary week', '2027-01-10', 5, 2, '2027-01-15', '2027-01-13T04:00-06:00'],
  ['a holiday after a weekend', '2027-01-13', 5, 2, '2027-01-15', '2027-01-14T04:00-06:00'],
  ['the day before a Saturday holiday', '2027-06-13', 5, 2, '2027-06-18', '2027-06-16T04:00-05:00'],
  ['no banking day since the period', '2027-01-15', 2, 2, '2027-01-16', '2027-01-16T04:00-06:00'],
  ['a cut-off on payday', '2027-01-10', 5, 0, '2027-01-15', '2027-01-15T04:00-06:00'],
  ['a cut-off as the clocks change', '2027-03-11', 5, 2, '2027-03-16', '2027-03-14T04:00-05:00'],
])('payday and cut-off for %s', (_, end, paydayOffsetDays, payrollCutoffDays, payday, cutoff) => {
  const terms = { ...clock, paydayOffsetDays, payrollCutoffDays };
  expect(paydayTermsOf(localDate(end), terms)).toEqual({ payday, cutoffAt: new Date(cutoff) });
});

test('a period ends, is cut off and is paid, in that order', async () => {
  const inOrder = fc.property(anyDate, fc.nat(31), fc.nat(31), (end, paydayOffsetDays, payrollCutoffDays) => {
    const { payday, cutoffAt } = paydayTermsOf(end, { ...clock, paydayOffsetDays, payrollCutoffDays });
    expect(eachDay(addDays(end, 1), payday)).toContain(businessDayOf(cutoffAt, clock));
    expect(isBankingDay(payday) || payday === addDays(end, 1)).toBe(true);
  });
  await fc.assert(inOrder, { seed: 1, numRuns: 500 });
});
