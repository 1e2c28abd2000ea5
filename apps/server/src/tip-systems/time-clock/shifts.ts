import { hoursBetween, limits, type LocalDate, type PaidOnShift } from '@tiptrack/core';

import { later } from '../../platform/clock.ts';

export interface Stretch {
  start: Date;
  /** Null while it lasts. */
  end: Date | null;
}

/** So far, if the shift is open. One that was left open stops at the limit, and so stays visible. */
export function hoursWorked(shift: Stretch, unpaidBreaks: Stretch[], now: Date): number {
  const end = shift.end ?? now;
  const breaksMs = unpaidBreaks.reduce((ms, each) => ms + (each.end ?? end).getTime() - each.start.getTime(), 0);
  const hours = Math.max(0, hoursBetween(later(shift.start, breaksMs), end));
  return shift.end ? hours : Math.min(hours, limits.maxShiftHours);
}

const unclockedPrefix = 'day:';

/** Tips of someone who never clocked in make a shift of their own, with no punch to write cash to. */
export const unclockedShift = (date: LocalDate, employeeRef: string) => ({
  shiftId: `${unclockedPrefix}${date}:${employeeRef}`,
  employeeRef,
  date,
  cashLocked: true,
});

export const isClocked = (shiftId: string) => !shiftId.startsWith(unclockedPrefix);

/** Whether cash goes home on the night while payroll pays the rest. */
export const keepsCash = (paidOnShift: PaidOnShift) => paidOnShift === 'cash' || paidOnShift === 'cashAndTipOuts';
