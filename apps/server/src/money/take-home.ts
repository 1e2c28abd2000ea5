import { type Cents, type LocalDate, type PayPeriod, takeHome } from '@tiptrack/core';
import { sql } from 'kysely';

import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/database/prepared.ts';
import type { Employment } from '../workplaces/employments.ts';
import { statusOf } from '../workplaces/periods.ts';
import { todayAt } from '../workplaces/workplaces.ts';

interface Page {
  /** The newest period wanted is the one that holds this day. */
  from: LocalDate;
  count: number;
}

const findPeriods = prepared((db, params: Page & { employmentId: string; workplaceId: string }) => {
  const netOf = (state: string) => sql<Cents>`(
    select coalesce(sum(net), 0) from shifts
    where employment_id = ${params.employmentId} and period_start = periods.start and state = ${sql.lit(state)})`;
  const sendsWhere = (condition: ReturnType<typeof sql>) => sql<Cents>`(
    select coalesce(sum(amount), 0) from payouts
    where type = 'peer' and business_date between periods.start and periods."end" and ${condition})`;

  return db
    .selectFrom('periods')
    .selectAll()
    .select([
      netOf('closed').as('closedNet'),
      netOf('open').as('inProgress'),
      sendsWhere(sql`recipient_id = ${params.employmentId} and status = 'paid'`).as('received'),
      sendsWhere(sql`employment_id = ${params.employmentId} and status not in ('failed', 'reversed')`).as('sent'),
    ])
    .where('workplaceId', '=', params.workplaceId)
    .where('start', '<=', params.from)
    .orderBy('start', 'desc')
    .limit(params.count);
});

/** Pay periods with one employee's take-home, newest first. */
export async function payPeriodsOf(context: Context, employment: Employment, page: Page): Promise<PayPeriod[]> {
  const { id: employmentId, workplaceId } = employment;
  const today = todayAt(context, employment);
  const rows = await findPeriods(context.db, { ...page, employmentId, workplaceId });
  return rows.map((row) => ({
    id: row.start,
    workplaceId,
    start: row.start,
    end: row.end,
    payday: row.payday,
    cutoffAt: row.cutoffAt.toISOString(),
    isCurrent: row.start <= today && today <= row.end,
    status: statusOf(row, context.clock.now()),
    takeHome: takeHome(row),
    inProgress: row.inProgress,
    teammateIn: row.received,
    teammateOut: row.sent,
  }));
}
