import { dateOf, type LocalDate, partsOf } from './dates.ts';
import type { DateRange } from './periods.ts';

/** Months count from 1 and roll over, so month 0 is the December before. */
export const monthRange = (year: number, month: number): DateRange => ({
  start: dateOf(year, month, 1),
  end: dateOf(year, month + 1, 0),
});

/** The month that holds this day, or the one so many months after it. */
export function monthAround(date: LocalDate, offset = 0): DateRange {
  const { year, month } = partsOf(date);
  return monthRange(year, month + offset);
}

export const yearRange = (year: number): DateRange => ({ start: dateOf(year, 1, 1), end: dateOf(year, 12, 31) });

export const monthsOf = (year: number) => Array.from({ length: 12 }, (_, index) => monthRange(year, index + 1));

export const isWithin = (date: LocalDate, { start, end }: DateRange) => start <= date && date <= end;
