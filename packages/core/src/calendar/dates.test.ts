import { afterEach, expect, test, vi } from 'vitest';

import { addDays, daysBetween, eachDay, localDate, utcMidnight, weekdayOf } from './dates.ts';

afterEach(() => vi.unstubAllEnvs());

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-5', '01/05/2027', '2027-01-05T00:00:00Z', ''])(
  '%j is no date',
  (text) => expect(() => localDate(text)).toThrow('Invalid date'),
);

test('a leap day is a day like any other', () => {
  expect(eachDay(localDate('2028-02-28'), localDate('2028-03-01'))).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(addDays(localDate('2028-02-29'), -60)).toBe('2027-12-31');
});

test.each(['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Kiritimati'])('a date is the same day in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  const date = localDate('2025-01-15');
  expect(utcMidnight(date).toLocaleDateString('en-US', { timeZone: 'UTC' })).toBe('1/15/2025');
  expect(weekdayOf(date)).toBe(3);
  expect(daysBetween(date, localDate('2025-04-15'))).toBe(90);
});
