import { addDays, type LocalDate, partsOf, weekdayOf } from './dates.ts';

const [sunday, monday, thursday, saturday] = [0, 1, 4, 6];
const fixedHolidays = ['01-01', '06-19', '07-04', '11-11', '12-25'];

export const isFixedHoliday = (date: LocalDate) => fixedHolidays.includes(date.slice(5));

/** The federal holidays that fall on a month's nth Monday or Thursday. */
function isFloatingHoliday(date: LocalDate): boolean {
  const { month, day } = partsOf(date);
  const nth = Math.ceil(day / 7);
  if (weekdayOf(date) === thursday) return month === 11 && nth === 4;
  if (weekdayOf(date) !== monday) return false;
  return (
    (month <= 2 && nth === 3) || (month === 5 && day > 24) || (month === 9 && nth === 1) || (month === 10 && nth === 2)
  );
}

/** The Federal Reserve's calendar: a Sunday holiday closes the Monday, and a Saturday one closes nothing. */
export function isBankingDay(date: LocalDate): boolean {
  const weekday = weekdayOf(date);
  if (weekday === saturday || weekday === sunday) return false;
  if (weekday === monday && isFixedHoliday(addDays(date, -1))) return false;
  return !isFixedHoliday(date) && !isFloatingHoliday(date);
}

export function nextBankingDay(date: LocalDate): LocalDate {
  const next = addDays(date, 1);
  return isBankingDay(next) ? next : nextBankingDay(next);
}

export function bankingDayOnOrBefore(date: LocalDate): LocalDate {
  return isBankingDay(date) ? date : bankingDayOnOrBefore(addDays(date, -1));
}
