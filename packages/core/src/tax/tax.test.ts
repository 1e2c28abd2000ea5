import { expect, test } from 'vitest';

import { monthsOf } from '../calendar/months.ts';
import { deductibleTips, taxYears } from './deduction.ts';
import { mustReport, reportDueOn } from './monthly-report.ts';

test('in 2027 four due dates move off the 10th', () => {
  const dueDates = [...monthsOf(2026), ...monthsOf(2027)].map(({ end }) => reportDueOn(end));
  const moved = dueDates.filter((date) => date.startsWith('2027') && !date.endsWith('-10'));
  expect(moved).toEqual(['2027-01-11', '2027-04-12', '2027-07-12', '2027-10-12']);
});

test.each([
  ['on a Saturday is kept on the Friday', '2028-10-01', '2028-11-13'],
  ['on a Sunday is kept on the Monday', '2029-10-01', '2029-11-13'],
])('Veterans Day %s', (_, month, due) => {
  expect(reportDueOn(month)).toBe(due);
});

test('a report is required from exactly $20', () => {
  expect([-2500, 1999, 2000].map(mustReport)).toEqual([false, false, true]);
});

test.each([
  [25_000, 185_000, 'single', 21_500],
  [5000, 153_500, 'single', 4700],
  [5000, 150_999, 'single', 5000],
  [31_000, 60_000, 'single', 25_000],
  [25_000, 185_000, 'joint', 25_000],
  [31_000, 301_000, 'joint', 24_900],
  [5000, 400_000, 'single', 0],
])('of $%d in tips at an income of $%d, %s, $%d is deductible', (tips, income, filing, deductible) => {
  expect(deductibleTips(taxYears[2026], { tips: tips * 100, income: income * 100, filing })).toBe(deductible * 100);
});

test('the deduction runs from 2025 to 2028, and code TP from 2026', () => {
  expect([2024, 2025, 2026, 2028, 2029].map((year) => taxYears[year]?.codeTP)).toEqual([
    undefined,
    false,
    true,
    true,
    undefined,
  ]);
});
