import { addDays, type Cents, cents, dateOf, formatMoney } from '@tiptrack/core';

/** Where there is no room for cents. */
export const wholeDollars = (amount: Cents) => formatMoney(cents(Math.round(amount / 100) * 100)).slice(0, -3);

const aSunday = dateOf(2023, 1, 1);

/** Any day that falls on this weekday, to name it by. */
export const dayOnWeekday = (weekday: number) => addDays(aSunday, weekday);
