import { type DateRange, eachDay, limits } from '@tiptrack/core';
import type { ShiftRecord } from '@tiptrack/core/feed';

import type { Context } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import { isConfirmed } from '../shifts/figures.ts';
import { type DayProblem, dayProblemKey, type Stored } from '../tip-systems/tip-system.ts';
import { periodsOf } from '../workplaces/periods.ts';
import type { Workplace } from '../workplaces/workplaces.ts';
import { setAside } from './set-aside.ts';

export function storedAt(context: Context, { id, settings }: Workplace): Stored {
  const shifts = context.db
    .selectFrom('shifts')
    .innerJoin('employments', 'employments.id', 'shifts.employmentId')
    .where('shifts.workplaceId', '=', id)
    .where('state', '!=', 'voided');
  return {
    async datesOf(shiftIds) {
      const found = await shifts.select('date').distinct().where('externalId', '=', anyOf(shiftIds)).execute();
      return found.map(({ date }) => date);
    },
    async on({ start, end }) {
      const found = await shifts
        .select(['externalId as shiftId', 'employeeRef', 'date', 'state', 'provisional'])
        .where((eb) => eb.between('date', start, end))
        .execute();
      const periods = await periodsOf(context, id).where('end', '>=', start).orderBy('start').execute();
      return {
        shifts: found.map((shift) => ({ ...shift, confirmed: isConfirmed(shift) })),
        paidOnShift: (date) => (periods.find((period) => date <= period.end) ?? settings).paidOnShift,
      };
    },
  };
}

/**
 * Replaces what was set aside for these days. A waiting record that the tip system no longer has goes too,
 * since its tips may be on another shift by now.
 */
export async function setAsideForDays(
  context: Context,
  workplaceId: string,
  { start, end }: DateRange,
  { problems, present }: { problems: readonly DayProblem[]; present: ReadonlySet<string> },
): Promise<void> {
  const waiting = await context.db
    .selectFrom('setAside')
    .select(['key', 'record'])
    .where('workplaceId', '=', workplaceId)
    .where('awaitedEmployeeRef', 'is not', null)
    .execute();
  const gone = waiting.filter(({ record }) => {
    const { shiftId, date } = JSON.parse(record) as ShiftRecord;
    return start <= date && date <= end && !present.has(shiftId);
  });

  const entries = [...Map.groupBy(problems, ({ date }) => dayProblemKey(date))].map(([key, ofDay]) => {
    const text = ofDay.map(({ problem }) => problem).join('; ');
    return { key, problem: text.slice(0, limits.maxMessageLength).replaceAll('\0', '').toWellFormed(), record: '' };
  });
  const keys = [...eachDay(start, end).map(dayProblemKey), ...gone.map(({ key }) => key)];
  await setAside(context, workplaceId, entries, { keys });
}
