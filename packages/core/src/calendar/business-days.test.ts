import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  businessDayOf,
  earliestBusinessDay,
  hoursBetween,
  instantOf,
  isTimeZone,
  startOfBusinessDay,
} from './business-days.ts';
import { addDays, localDate } from './dates.ts';

const newYork = 'America/New_York';

test.each([
  ['America/Los_Angeles', '04:00', '2027-10-30T17:30-07:00', '2027-10-30'],
  ['America/Chicago', '04:00', '2027-01-11T02:00-06:00', '2027-01-10'],
  ['America/Chicago', '04:00', '2027-01-11T03:59:59.999-06:00', '2027-01-10'],
  ['America/Chicago', '04:00', '2027-01-11T04:00-06:00', '2027-01-11'],
  ['Pacific/Guam', '00:00', '2027-01-01T00:00+10:00', '2027-01-01'],
  // The clocks skip 02:30, so the day starts at 03:30.
  [newYork, '02:30', '2027-03-14T03:29-04:00', '2027-03-13'],
  [newYork, '02:30', '2027-03-14T03:30-04:00', '2027-03-14'],
  // The clocks show 01:30 twice. The day starts at the first, and does not go back with them.
  [newYork, '01:30', '2027-11-07T01:29-04:00', '2027-11-06'],
  [newYork, '01:30', '2027-11-07T01:30-04:00', '2027-11-07'],
  [newYork, '01:30', '2027-11-07T01:10-05:00', '2027-11-07'],
])('in %s, with days from %s, %s belongs to %s', (timezone, dayStartsAt, instant, day) => {
  expect(businessDayOf(new Date(instant), { timezone, dayStartsAt })).toBe(day);
});

test.each([
  ['2027-01-15', '18:00', '03:00', 9],
  ['2027-03-13', '20:00', '03:30', 6.5],
  ['2027-11-06', '20:00', '03:30', 8.5],
  ['2027-01-15', '18:00', '00:20', 6.33],
])('a New York night on %s from %s to %s lasts %d hours', (date, from, to, hours) => {
  const day = localDate(date);
  expect(hoursBetween(instantOf(day, from, newYork), instantOf(addDays(day, 1), to, newYork))).toBe(hours);
});

test.each([
  [newYork, '2027-03-14T07:00Z'],
  [newYork, '2027-11-07T06:00Z'],
  ['America/Havana', '2027-03-14T05:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
])('as the clocks change in %s at %s, each instant lies within its business day', async (timezone, change) => {
  const starts = fc.constantFrom('00:00', '00:30', '01:00', '01:45', '02:00', '02:30', '03:00', '04:00', '23:30');
  const liesWithin = fc.property(starts, fc.integer({ min: -36, max: 36 }), (dayStartsAt, steps) => {
    const clock = { timezone, dayStartsAt };
    const instantMs = Date.parse(change) + steps * 5 * 60_000;
    const day = businessDayOf(new Date(instantMs), clock);
    expect(instantMs).toBeGreaterThanOrEqual(startOfBusinessDay(day, clock).getTime());
    expect(instantMs).toBeLessThan(startOfBusinessDay(addDays(day, 1), clock).getTime());
  });
  await fc.assert(liesWithin, { seed: 1, numRuns: 1000 });
});

test('the earliest business day is that of the last time zone with the latest start', () => {
  const last = { timezone: 'Etc/GMT+12', dayStartsAt: '23:59' };
  for (const instant of ['2027-01-06T00:00Z', '2027-01-06T11:58Z'].map((text) => new Date(text)))
    expect([earliestBusinessDay(instant), businessDayOf(instant, last)]).toEqual(['2027-01-04', '2027-01-04']);
});

test('a time zone must be one that exists', () => {
  expect([newYork, 'America/Gotham', ''].map(isTimeZone)).toEqual([true, false, false]);
});
