import { bankingDayOnOrBefore } from './banking-days.ts';
import { startOfBusinessDay, type WorkplaceClock } from './business-days.ts';
import { addDays, dateOf, daysBetween, laterOf, type LocalDate, partsOf } from './dates.ts';

export type PeriodGrid =
  | { payPeriodType: 'weekly' | 'biweekly'; periodAnchorDate: LocalDate }
  | { payPeriodType: 'semimonthly' };

export interface PaydayTerms extends WorkplaceClock {
  paydayOffsetDays: number;
  payrollCutoffDays: number;
}

export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export function periodAround(date: LocalDate, grid: PeriodGrid): DateRange {
  if (grid.payPeriodType === 'semimonthly') {
    const { year, month, day } = partsOf(date);
    return day <= 15
      ? { start: dateOf(year, month, 1), end: dateOf(year, month, 15) }
      : { start: dateOf(year, month, 16), end: dateOf(year, month + 1, 0) };
  }
  const lengthDays = grid.payPeriodType === 'weekly' ? 7 : 14;
  const periodsSinceAnchor = Math.floor(daysBetween(grid.periodAnchorDate, date) / lengthDays);
  const start = addDays(grid.periodAnchorDate, periodsSinceAnchor * lengthDays);
  return { start, end: addDays(start, lengthDays - 1) };
}

/** The periods from exactly `from` until the one that holds `to`. The first is short if `from` is off the grid. */
export function periodsFrom(from: LocalDate, to: LocalDate, grid: PeriodGrid): DateRange[] {
  const periods: DateRange[] = [];
  for (let start = from; start <= to;) {
    const { end } = periodAround(start, grid);
    periods.push({ start, end });
    start = addDays(end, 1);
  }
  return periods;
}

export function paydayTermsOf(periodEnd: LocalDate, terms: PaydayTerms): { payday: LocalDate; cutoffAt: Date } {
  const dayAfter = addDays(periodEnd, 1);
  const payday = laterOf(bankingDayOnOrBefore(addDays(periodEnd, terms.paydayOffsetDays)), dayAfter);
  const cutoffDay = laterOf(addDays(payday, -terms.payrollCutoffDays), dayAfter);
  return { payday, cutoffAt: startOfBusinessDay(cutoffDay, terms) };
}
