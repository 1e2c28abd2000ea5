import { type Cents, cents, formatMoney } from '@tiptrack/core';
import { type RawBuilder, sql } from 'kysely';

import { type Context, inSnapshot } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import { figuresOf } from '../shifts/figures.ts';

export interface Difference {
  workplaceId: string;
  employeeRef: string;
  problem: string;
}

const own = sql`employment_id = employments.id`;
const total = (column: string, from: RawBuilder<unknown>) =>
  sql<Cents>`(select coalesce(sum(${sql.ref(column)}), 0) from ${from})`;

const totals = [
  total('amount', sql`entries where ${own}`).as('entries'),
  total('amount', sql`entries where ${own} and cause = 'writtenOff'`).as('writtenOff'),
  total('amount', sql`payouts where ${own} and status in ('requested', 'processing', 'paid')`).as('paidOut'),
  total('amount', sql`payouts where recipient_id = employments.id and status = 'paid'`).as('received'),
  total('amount', sql`corrections where ${own} and statement_id is null`).as('late'),
  total('recovered', sql`statements where ${own}`).as('recovered'),
  total('paycheck', sql`statements where ${own}`).as('paychecks'),
  total(
    'owed',
    sql`shifts join periods on periods.workplace_id = shifts.workplace_id and start = period_start
      where ${own} and not history and (settled_at is not null or start <= employments.settled_through)`,
  ).as('settledOwed'),
] as const;

const employeesPerBatch = 200;

async function auditShifts({ db }: Context, employments: readonly { id: string }[]) {
  const shifts = await db
    .selectFrom('shifts')
    .innerJoin('periods', (join) =>
      join.onRef('periods.workplaceId', '=', 'shifts.workplaceId').onRef('start', '=', 'periodStart'),
    )
    .select([
      'employmentId',
      'externalId',
      'state',
      'provisional',
      'cardTips',
      'cashTips',
      'lines',
      'paidFromDrawer',
      'withheld',
    ])
    .select(['net', 'serviceCharge', 'owed', 'advanceable', 'paidOnShift'])
    .where('employmentId', '=', anyOf(employments.map(({ id }) => id)))
    .execute();
  return shifts.filter((shift) =>
    Object.entries(figuresOf(shift, shift.paidOnShift)).some(
      ([figure, amount]) => shift[figure as keyof typeof shift] !== amount,
    ),
  );
}

/** Checks each running total against the shifts, payouts and statements themselves, all at one moment. */
export function audit(outer: Context, workplaceId?: string): Promise<{ checked: number; differences: Difference[] }> {
  return inSnapshot(outer, async (context) => {
    const everyone = context.db
      .selectFrom('employments')
      .select(['id', 'workplaceId', 'employeeRef', 'drawn', ...totals]);
    const employments = await (workplaceId ? everyone.where('workplaceId', '=', workplaceId) : everyone).execute();

    const differences: Difference[] = [];
    for (let from = 0; from < employments.length; from += employeesPerBatch) {
      const batch = employments.slice(from, from + employeesPerBatch);
      const wrongShifts = await auditShifts(context, batch);
      for (const each of batch) {
        const drawnEver = each.paidOut - each.received + each.writtenOff;
        const checks = [
          ['drawn', each.drawn, 'its ledger entries', each.entries],
          ['drawn', each.drawn, 'payouts, receipts and statements', drawnEver - each.recovered],
          [
            'owed for settled shifts',
            each.settledOwed - each.late,
            'paychecks and payouts',
            each.paychecks + drawnEver - each.drawn,
          ],
        ] as const;
        const problems = [
          ...checks
            .filter(([, found, , expected]) => found !== expected)
            .map(
              ([name, found, source, expected]) =>
                `${name} is ${formatMoney(cents(found))}, but ${source} come to ${formatMoney(cents(expected))}`,
            ),
          ...wrongShifts
            .filter((shift) => shift.employmentId === each.id)
            .map((shift) => `the figures of shift ${shift.externalId} do not follow from its lines`),
        ];
        differences.push(
          ...problems.map((problem) => ({ workplaceId: each.workplaceId, employeeRef: each.employeeRef, problem })),
        );
      }
    }
    return { checked: employments.length, differences };
  });
}
