import * as v from 'valibot';

const dayMs = 86_400_000;
const isoDay = (ms: number) => new Date(ms).toISOString().slice(0, 10);
const msOf = (date: string) => Date.parse(`${date}T00:00:00Z`);

function isRealDate(date: string): boolean {
  if (!/^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(date)) return false;
  return date.slice(8) <= '28' || isoDay(msOf(date)) === date;
}

/** A day on the calendar, `YYYY-MM-DD`. It has no time zone, and compares as text. */
export const LocalDate = v.pipe(
  v.string(),
  v.check(isRealDate, 'Invalid date: expected a real day as YYYY-MM-DD'),
  v.brand('LocalDate'),
);
export type LocalDate = v.InferOutput<typeof LocalDate>;

export const localDate = (date: string): LocalDate => v.parse(LocalDate, date);

/** Months and days count from 1 and roll over, so day 0 is the last of the month before. */
export const dateOf = (year: number, month: number, day: number) => isoDay(Date.UTC(year, month - 1, day)) as LocalDate;

export function partsOf(date: LocalDate) {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8)) };
}

/** Midnight UTC of the day: format it with `timeZone: 'UTC'` and it shows the same on every phone. */
export const utcMidnight = (date: LocalDate) => new Date(msOf(date));

export const addDays = (date: LocalDate, days: number) => isoDay(msOf(date) + days * dayMs) as LocalDate;

export const daysBetween = (from: LocalDate, to: LocalDate) => (msOf(to) - msOf(from)) / dayMs;

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate) => utcMidnight(date).getUTCDay();

/** Both ends included. */
export function eachDay(from: LocalDate, to: LocalDate): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));
}

export const earlierOf = (a: LocalDate, b: LocalDate) => (a < b ? a : b);
export const laterOf = (a: LocalDate, b: LocalDate) => (a > b ? a : b);
