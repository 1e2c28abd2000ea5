import { allLines, type DateRange, type LocalDate, tipFiguresOf } from '@tiptrack/core';

import type { Context } from '../platform/context.ts';

const closedShifts = ({ db }: Context, employmentId: string) =>
  db.selectFrom('shifts').where('employmentId', '=', employmentId).where('state', '=', 'closed');

/** What every report rests on: closed shifts, history included, oldest first. Open and voided ones count for nothing. */
export async function workedShifts(context: Context, employmentId: string, { start, end }: DateRange) {
  const rows = await closedShifts(context, employmentId)
    .select(['date', 'periodStart', 'role', 'hours', 'sales', 'provisional', 'updatedAt'])
    .select(['cardTips', 'cashTips', 'lines', 'net'])
    .where('date', '>=', start)
    .where('date', '<=', end)
    .orderBy('date')
    .orderBy('externalId')
    .execute();
  return rows.map((row) => ({ ...row, figures: tipFiguresOf(allLines(row)) }));
}

export type WorkedShift = Awaited<ReturnType<typeof workedShifts>>[number];

export async function firstShiftOn(context: Context, employmentId: string): Promise<LocalDate | null> {
  const first = await closedShifts(context, employmentId).select('date').orderBy('date').limit(1).executeTakeFirst();
  return first?.date ?? null;
}

export const basisOf = (shifts: readonly WorkedShift[]) => ({
  shifts: shifts.length,
  provisionalShifts: shifts.filter((shift) => shift.provisional !== null).length,
});
