import { cents, type LocalDate, type Shift } from '@tiptrack/core';
import type { ExpressionBuilder, InferResult } from 'kysely';

import type { Context } from '../platform/context.ts';
import type { Db } from '../platform/database/engine.ts';
import { prepared } from '../platform/database/prepared.ts';
import type { Tables } from '../platform/database/tables.ts';
import { type Asker, belongsTo, ofOneWorkplace } from '../workplaces/employments.ts';
import { isFinalized } from '../workplaces/periods.ts';

const hasPendingEdit = (eb: ExpressionBuilder<Tables, 'shifts'>) =>
  eb
    .exists(eb.selectFrom('cashEdits').whereRef('shiftId', '=', 'shifts.id').where('status', '=', eb.val('sent')))
    .as('editPending');

/** The only way to a shift from a request, so that nobody reaches another person's. */
export const selectOwnShifts = (db: Db, asker: Asker) =>
  db
    .selectFrom('employments')
    .where((eb) => belongsTo(eb, asker))
    .innerJoin('shifts', 'shifts.employmentId', 'employments.id')
    .innerJoin('periods', (join) =>
      join.onRef('periods.workplaceId', '=', 'shifts.workplaceId').onRef('periods.start', '=', 'shifts.periodStart'),
    )
    .select(['shifts.id', 'shifts.workplaceId', 'periodStart', 'date', 'shifts.role', 'hours', 'state', 'provisional'])
    .select(['cardTips', 'cashTips', 'net', 'updatedAt', 'history', 'settledAt', 'cutoffAt'])
    .select(hasPendingEdit);

type ShiftRow = InferResult<ReturnType<typeof selectOwnShifts>>[number];

function statusOf(row: ShiftRow, now: Date): Shift['status'] {
  if (row.state === 'voided') return 'voided';
  if (row.state === 'closed' && isFinalized(row, now)) return 'finalized';
  return row.editPending ? 'pendingRecalc' : row.state;
}

export function shiftView(row: ShiftRow, userId: string, now: Date): Shift {
  return {
    id: row.id,
    userId,
    workplaceId: row.workplaceId,
    periodId: row.periodStart,
    date: row.date,
    role: row.role,
    hours: row.hours,
    cardTips: row.cardTips,
    cashTips: row.cashTips,
    gross: cents(row.cardTips + row.cashTips),
    net: row.net,
    status: statusOf(row, now),
    inProgress: row.state === 'open',
    provisional: row.provisional,
    updatedAt: row.updatedAt.toISOString(),
  };
}

const findShifts = prepared((db, params: Asker & { periodStart: LocalDate }) =>
  selectOwnShifts(db, params)
    .where('periodStart', '=', params.periodStart)
    .orderBy('date', 'desc')
    .orderBy('externalId', 'desc'),
);

/** Newest first. */
export async function shiftsInPeriod(context: Context, asker: Asker, periodStart: LocalDate): Promise<Shift[]> {
  const rows = await findShifts(context.db, { ...asker, periodStart });
  if (rows.length > 0) ofOneWorkplace(rows, asker);
  const now = context.clock.now();
  return rows.map((row) => shiftView(row, asker.userId, now));
}
