import { expect, test } from 'vitest';

import { isBankingDay, nextBankingDay } from './banking-days.ts';
import { dateOf, eachDay, localDate, weekdayOf } from './dates.ts';

test.each([
  [2026, '01-01 01-19 02-16 05-25 06-19 09-07 10-12 11-11 11-26 12-25'],
  [2027, '01-01 01-18 02-15 05-31 07-05 09-06 10-11 11-11 11-25'],
])('banks close on weekends and, in %i, on %s', (year, holidays) => {
  const days = eachDay(dateOf(year, 1, 1), dateOf(year, 12, 31));
  const closed = days.filter((day) => [0, 6].includes(weekdayOf(day)) || holidays.includes(day.slice(5)));
  expect(days.filter((day) => !isBankingDay(day))).toEqual(closed);
});

test.each([
  ['2027-01-15', '2027-01-19', 'a Monday holiday is passed over'],
  ['2027-06-17', '2027-06-18', 'the Friday before a Saturday holiday is open'],
  ['2027-07-02', '2027-07-06', 'a Sunday holiday closes the Monday'],
  ['2027-12-23', '2027-12-24', 'the Friday before a Saturday Christmas is open'],
])('after %s comes %s: %s', (day, next) => {
  expect(nextBankingDay(localDate(day))).toBe(next);
});
