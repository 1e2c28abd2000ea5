import {
  addDays,
  type DateRange,
  daysBetween,
  earlierOf,
  type Earned,
  type EarningsCalendar,
  type Insights,
  isWithin,
  type LocalDate,
  type PeriodComparison,
  ratesOf,
  sumOf,
  weekdayOf,
} from '@tiptrack/core';

import type { Context } from '../platform/context.ts';
import type { Employment } from '../workplaces/employments.ts';
import { periodsOf } from '../workplaces/periods.ts';
import { todayAt } from '../workplaces/workplaces.ts';
import { basisOf, firstShiftOn, type WorkedShift, workedShifts } from './worked-shifts.ts';

/** Whole weeks, so that every weekday has the same chance. */
const daysLookedBack = 12 * 7;

const netOf = (shifts: readonly WorkedShift[]) => sumOf(shifts, (shift) => shift.net);

function earnedIn({ start, end }: DateRange, shifts: readonly WorkedShift[]): Earned {
  const within = shifts.filter((shift) => isWithin(shift.date, { start, end }));
  return { start, end, net: netOf(within), ...basisOf(within) };
}

/** Today counts once a shift has closed, and a day that no import has reached yet does not count at all. */
function lastKnownDay({ live, tipsThrough }: Employment, today: LocalDate, shifts: readonly WorkedShift[]): LocalDate {
  const day = shifts.at(-1)?.date === today ? today : addDays(today, -1);
  return !live && tipsThrough ? earlierOf(tipsThrough, day) : day;
}

/** A period that is still running is set against as many days of the one before. */
async function comparePeriods(
  context: Context,
  employment: Employment,
  through: LocalDate,
): Promise<PeriodComparison | null> {
  const [latest, previous] = await periodsOf(context, employment.workplaceId)
    .where('start', '<=', through)
    .orderBy('start', 'desc')
    .limit(2)
    .execute();
  if (!latest || !previous) return null;

  const running = through < latest.end;
  const sameDay = addDays(previous.start, daysBetween(latest.start, through));
  const shifts = await workedShifts(context, employment.id, { start: previous.start, end: through });
  if (shifts.length === 0) return null;
  return {
    running,
    latest: earnedIn({ start: latest.start, end: through }, shifts),
    previous: earnedIn(running ? { ...previous, end: earlierOf(sameDay, previous.end) } : previous, shifts),
  };
}

export async function insightsOf(context: Context, employment: Employment): Promise<Insights> {
  const today = todayAt(context, employment);
  const range = { start: addDays(today, 1 - daysLookedBack), end: today };
  const shifts = await workedShifts(context, employment.id, range);
  return {
    ...range,
    ...basisOf(shifts),
    overall: ratesOf(shifts),
    weekdays: Array.from({ length: 7 }, (_, day) => ratesOf(shifts.filter((shift) => weekdayOf(shift.date) === day))),
    roles: [...new Set(shifts.map((shift) => shift.role))]
      .map((role) => ({ role, ...ratesOf(shifts.filter((shift) => shift.role === role)) }))
      .sort((a, b) => (b.hourly?.amount ?? 0) - (a.hourly?.amount ?? 0)),
    comparison: await comparePeriods(context, employment, lastKnownDay(employment, today, shifts)),
  };
}

export async function calendarOf(context: Context, { id }: Employment, month: DateRange): Promise<EarningsCalendar> {
  const shifts = await workedShifts(context, id, month);
  const periodsByDay = new Map(shifts.map((shift) => [shift.date, shift.periodStart]));
  return {
    ...earnedIn(month, shifts),
    firstShiftOn: await firstShiftOn(context, id),
    days: [...periodsByDay].map(([date, periodId]) => ({
      date,
      periodId,
      net: netOf(shifts.filter((shift) => shift.date === date)),
    })),
  };
}
