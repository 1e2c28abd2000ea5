import type { Cents, Draw, LocalDate, Position, PositionShift } from '@tiptrack/core';
import { type InferResult, sql } from 'kysely';

import type { Context } from '../platform/context.ts';
import type { Db } from '../platform/database/engine.ts';
import { prepared } from '../platform/database/prepared.ts';
import { isFinalized } from '../workplaces/periods.ts';

interface UnsettledPeriod {
  start: LocalDate;
  end: LocalDate;
  payday: LocalDate;
  cutoffAt: string;
}

const unsettled = sql`periods where workplace_id = employments.workplace_id and settled_at is null and not history`;

/** What no statement has covered, a leaver's final one included. */
const uncovered = sql`
  employment_id = employments.id
  and period_start >= greatest((select min(start) from ${unsettled}), employments.settled_through + 1)`;

const periods = sql<UnsettledPeriod[]>`(
  select coalesce(json_agg(json_build_object(
    'start', start, 'end', "end", 'payday', payday, 'cutoffAt', cutoff_at) order by start), '[]')
  from ${unsettled})`;

const shifts = sql<PositionShift[]>`(
  select coalesce(json_agg(json_build_object(
    'periodStart', period_start, 'date', date, 'net', net, 'serviceCharge', service_charge,
    'owed', owed, 'advanceable', advanceable)), '[]')
  from shifts where ${uncovered} and state = 'closed' and provisional is null)`;

const draws = sql<Draw[]>`(
  select coalesce(json_agg(json_build_object('periodStart', period_start, 'kind', kind, 'amount', amount)), '[]')
  from (
    select period_start, replace(cause, 'Undone', '') as kind, sum(amount) as amount
    from entries where ${uncovered} and payout_id is not null group by 1, 2
  ) as sums)`;

const late = sql<Cents>`(
  select coalesce(sum(amount), 0) from corrections where employment_id = employments.id and statement_id is null)`;

/** For one statement, so that they are of one moment. Their cost does not grow with settled history. */
export const positionColumns = [
  'drawn' as const,
  periods.as('periods'),
  shifts.as('shifts'),
  draws.as('draws'),
  late.as('late'),
];

const selectPositions = (db: Db) => db.selectFrom('employments').select('id').select(positionColumns);

type PositionRow = Omit<InferResult<ReturnType<typeof selectPositions>>[number], 'id'>;

export function positionAt(row: PositionRow, now: Date) {
  const dated = row.periods.map((period) => {
    const cutoffAt = new Date(period.cutoffAt);
    return { ...period, cutoffAt, finalized: isFinalized({ history: false, settledAt: null, cutoffAt }, now) };
  });
  return { periods: dated, shifts: row.shifts, draws: row.draws, drawn: row.drawn, late: row.late } satisfies Position;
}

export type DatedPosition = ReturnType<typeof positionAt>;

const findPosition = prepared((db, { id }: { id: string }) => selectPositions(db).where('id', '=', id));

export async function positionOf({ db, clock }: Context, id: string): Promise<DatedPosition> {
  const [row] = await findPosition(db, { id });
  if (!row) throw new Error('An employment is never deleted.');
  return positionAt(row, clock.now());
}

export async function positionsAt({ db, clock }: Context, workplaceId: string): Promise<Map<string, DatedPosition>> {
  const rows = await selectPositions(db).where('workplaceId', '=', workplaceId).execute();
  return new Map(rows.map((row) => [row.id, positionAt(row, clock.now())]));
}

/** The oldest period that has not been cut off. What is drawn now is recovered on its payday. */
export function openPeriodOf(position: DatedPosition) {
  const open = position.periods.find((period) => !period.finalized);
  if (!open) throw new Error('The current pay period is not stored.');
  return open;
}
