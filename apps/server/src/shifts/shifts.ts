import { cents, type LocalDate, type Shift } from '@tiptrack/core';
import { type InferResult, sql } from 'kysely';

import type { Context } from '../platform/context.ts';
import type { Db } from '../platform/database/engine.ts';
import { prepared } from '../platform/database/prepared.ts';
import { type Asker, belongsTo, ofOneWorkplace } from '../workplaces/employments.ts';
import { isFinalized } from '../workplaces/periods.ts';

const stored = ['id', 'date', 'role', 'hours', 'state', 'provisional', 'cardTips', 'cashTips', 'net'] as const;
const hasPendingEdit = sql<boolean>`exists (select from cash_edits where shift_id = shifts.id and status = 'sent')`;
const updatedAt = sql<string>`to_char(shifts.updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The only way to shifts from a request, so that nobody reaches another person's. */
const selectOwnPeriods = (db: Db, asker: Asker) =>
  db
    .selectFrom('employments')
    .where((eb) => belongsTo(eb, asker))
    .innerJoin('periods', 'periods.workplaceId', 'employments.workplaceId')
    .select(['periods.workplaceId', 'periods.start as periodStart', 'history', 'settledAt', 'cutoffAt']);

export const selectOwnShifts = (db: Db, asker: Asker) =>
  selectOwnPeriods(db, asker)
    .innerJoin('shifts', (join) =>
      join.onRef('shifts.employmentId', '=', 'employments.id').onRef('shifts.periodStart', '=', 'periods.start'),
    )
    .select(stored.map((column) => `shifts.${column}` as const))
    .select([hasPendingEdit.as('editPending'), updatedAt.as('updatedAt')]);

type PeriodRow = InferResult<ReturnType<typeof selectOwnPeriods>>[number];
type ShiftRow = Omit<InferResult<ReturnType<typeof selectOwnShifts>>[number], keyof PeriodRow>;

function statusOf(row: ShiftRow, period: PeriodRow, now: Date): Shift['status'] {
  if (row.state === 'voided') return 'voided';
  if (row.state === 'closed' && isFinalized(period, now)) return 'finalized';
  return row.editPending ? 'pendingRecalc' : row.state;
}

export function shiftView(row: ShiftRow, period: PeriodRow, userId: string, now: Date): Shift {
  return {
    id: row.id,
    userId,
    workplaceId: period.workplaceId,
    periodId: period.periodStart,
    date: row.date,
    role: row.role,
    hours: row.hours,
    cardTips: row.cardTips,
    cashTips: row.cashTips,
    gross: cents(row.cardTips + row.cashTips),
    net: row.net,
    status: statusOf(row, period, now),
    inProgress: row.state === 'open',
    provisional: row.provisional,
    updatedAt: row.updatedAt,
  };
}

/** One JSON value, which Node reads several times faster than the same cells one by one. */
const shiftsAsJson = sql<ShiftRow[]>`(
  select coalesce(json_agg(json_build_object(
    ${sql.join(stored.map((column) => sql`${sql.lit(column)}, ${sql.ref(`shifts.${column}`)}`))},
    'editPending', ${hasPendingEdit}, 'updatedAt', ${updatedAt}) order by date desc, external_id desc), '[]')
  from shifts where employment_id = employments.id and period_start = periods.start)`;

const findShifts = prepared((db, params: Asker & { periodStart: LocalDate }) =>
  selectOwnPeriods(db, params).select(shiftsAsJson.as('shifts')).where('periods.start', '=', params.periodStart),
);

/** Newest first. */
export async function shiftsInPeriod(context: Context, asker: Asker, periodStart: LocalDate): Promise<Shift[]> {
  const periods = await findShifts(context.db, { ...asker, periodStart });
  if (periods.length === 0) return [];
  const period = ofOneWorkplace(periods, asker);
  const now = context.clock.now();
  return period.shifts.map((row) => shiftView(row, period, asker.userId, now));
}
