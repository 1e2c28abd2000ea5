import { isBankingDay, isFixedHoliday } from '../calendar/banking-days.ts';
import { addDays, type LocalDate, weekdayOf } from '../calendar/dates.ts';
import { monthAround } from '../calendar/months.ts';
import { cents } from '../money/cents.ts';

const friday = 5;

/** 26 CFR 31.6053-1: a month's tips at one employer, after tip-outs, must be reported once they reach this. */
export const reportThreshold = cents(2000);

export const mustReport = (tips: number) => tips >= reportThreshold;

/** Unlike the banks, the law keeps a Saturday holiday on the Friday before. */
function legalWorkdayFrom(date: LocalDate): LocalDate {
  const next = addDays(date, 1);
  const keepsSaturdaysHoliday = weekdayOf(date) === friday && isFixedHoliday(next);
  return isBankingDay(date) && !keepsSaturdaysHoliday ? date : legalWorkdayFrom(next);
}

/** The report on the month that holds this day is due on the 10th of the next, or the first workday after. */
export const reportDueOn = (date: LocalDate) => legalWorkdayFrom(addDays(monthAround(date, 1).start, 9));
