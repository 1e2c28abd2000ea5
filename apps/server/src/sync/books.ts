import { addDays, earlierOf, laterOf, type LocalDate } from '@tiptrack/core';
import type { ShiftRecord } from '@tiptrack/core/feed';

import type { Context } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import type { StoredShift } from '../shifts/figures.ts';
import { ensurePeriods, type Period, periodsOf } from '../workplaces/periods.ts';

export type Books = Awaited<ReturnType<typeof openBooks>>;

/** The staff and periods that these records and stored shifts touch. The caller holds the workplace's lock. */
export async function openBooks(
  context: Context,
  workplaceId: string,
  records: readonly ShiftRecord[],
  stored: readonly StoredShift[],
) {
  const dates = [...records, ...stored].map(({ date }) => date);
  const range = { start: dates.reduce(earlierOf), end: dates.reduce(laterOf) };
  await ensurePeriods(context, workplaceId, range);

  const periods = await periodsOf(context, workplaceId)
    .where((eb) =>
      eb
        .between('start', addDays(range.start, -31), range.end)
        .or('start', '=', anyOf([...new Set(stored.map((shift) => shift.periodStart))])),
    )
    .execute();
  const staff = await context.db
    .selectFrom('employments')
    .select(['id', 'employeeRef', 'settledThrough'])
    .where('workplaceId', '=', workplaceId)
    .where((eb) =>
      eb('employeeRef', '=', anyOf(records.map((record) => record.employeeRef))).or(
        'id',
        '=',
        anyOf(stored.map((shift) => shift.employmentId)),
      ),
    )
    .execute();
  const idsByRef = new Map(staff.map((member) => [member.employeeRef, member.id]));
  const settledThrough = new Map(staff.map((member) => [member.id, member.settledThrough]));

  function periodOn(date: LocalDate): Period {
    const period = periods.find(({ start, end }) => start <= date && date <= end);
    if (!period) throw new Error(`No pay period holds ${date}.`);
    return period;
  }

  /** On a statement already: its period's, or a leaver's final one. */
  function isSettled(shift: StoredShift): boolean {
    const { history, settledAt, start } = periodOn(shift.periodStart);
    return !history && (settledAt !== null || start <= (settledThrough.get(shift.employmentId) ?? ''));
  }

  return {
    employmentIdOf: (employeeRef: string) => idsByRef.get(employeeRef),
    isSettled,
    /** A shift follows its date until its period is settled or history, and then stays. */
    periodFor(date: LocalDate, before: StoredShift | undefined): Period {
      const stays = before && (isSettled(before) || periodOn(before.periodStart).history);
      return periodOn(stays ? before.periodStart : date);
    },
  };
}
