import {
  addDays,
  businessDayOf,
  type DateRange,
  earlierOf,
  hoursBetween,
  laterOf,
  limits,
  type LocalDate,
  periodAround,
} from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';

import { hourMs, later, minuteMs } from '../../platform/clock.ts';
import type { ShiftPage, TipSystemContext } from '../tip-system.ts';

/** A vendor whose figures are put together from several lists, and so are read by whole business days. */
export interface DaySource {
  historyDays: number;
  /** The business days that the vendor's own timestamps show to have changed. */
  daysChangedSince(since: Date): Promise<LocalDate[]>;
  /** The first day whose figures can change along with this one's. */
  firstDayAffectedBy(day: LocalDate): Promise<LocalDate>;
  recordsOf(days: DateRange): Promise<ShiftRecordInput[]>;
}

/** For a vendor's clock that differs from ours, and lists that trail their changes. */
const overlapMs = 10 * minuteMs;
/** Long enough to see a monthly pool finish, and be corrected. */
const dailyReachDays = 62;
const maxReachDays = 366;

/** Deletions and recalculations leave no timestamp, so days are read again: the older, the less often. */
function firstDayDue(lastPull: Date, now: Date, settings: TipSystemContext['settings']): LocalDate {
  const [lastDay, today] = [businessDayOf(lastPull, settings), businessDayOf(now, settings)];
  if (lastDay !== today) return addDays(earlierOf(lastDay, today), -dailyReachDays);

  const sameHour = Math.floor(lastPull.getTime() / hourMs) === Math.floor(now.getTime() / hourMs);
  return sameHour ? today : periodAround(addDays(today, -settings.paydayOffsetDays - 1), settings).start;
}

/**
 * The cursor is when the last pull began. All days go in one page, so that a tip which moves from one shift to
 * another is never in both, and a shift that moves to another day is not taken for deleted.
 */
export async function* pullDays(
  source: DaySource,
  context: TipSystemContext,
  cursor: string | null,
): AsyncIterable<ShiftPage> {
  const { settings } = context;
  const now = context.now();
  const today = businessDayOf(now, settings);
  let start = earlierOf(addDays(settings.startsOn, -source.historyDays), today);

  const lastPull = new Date(cursor ?? Number.NaN);
  if (!Number.isNaN(lastPull.getTime())) {
    const changed = await source.daysChangedSince(later(lastPull, -overlapMs));
    const oldest = laterOf(start, addDays(today, -maxReachDays));
    const due = changed.filter((day) => day >= oldest).reduce(earlierOf, firstDayDue(lastPull, now, settings));
    // A day back, since a shift may run into the next day, and last night's figures are still settling.
    start = laterOf(start, await source.firstDayAffectedBy(addDays(due, -1)));
  }

  const covers = { start, end: today };
  const records = await source.recordsOf(covers);
  yield { records: records.filter(({ date }) => date >= start && date <= today), covers, cursor: now.toISOString() };
}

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

/** Tips of someone who never clocked in make a shift of their own, with no punch to write cash to. */
export const unclockedShift = (date: LocalDate, employeeRef: string) => ({
  shiftId: `day:${date}:${employeeRef}`,
  employeeRef,
  date,
  cashLocked: true,
});
