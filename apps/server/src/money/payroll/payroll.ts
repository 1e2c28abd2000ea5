import { eachDay, formatDecimal, StatementFigures } from '@tiptrack/core';
import * as v from 'valibot';

import { toCsv } from '../../platform/csv.ts';
import { anyOf } from '../../platform/database/sql.ts';
import { dayProblemKey } from '../../tip-systems/tip-system.ts';
import type { Period } from '../../workplaces/periods.ts';
import { type StaffMember, staffOf } from '../../workplaces/staff.ts';
import { isTestMoney, type Services } from '../services.ts';
import { draftStatements } from './statements.ts';

export function payrollItem({ employeeRef, payrollId, displayName }: StaffMember, figures: StatementFigures) {
  return { employeeRef, payrollId, displayName, ...v.parse(StatementFigures, figures) };
}

export type PayrollItem = ReturnType<typeof payrollItem>;
export type Payroll = Awaited<ReturnType<typeof payrollOf>>;

/** A period's statements: a preview until it is settled. */
export async function payrollOf(services: Services, period: Period) {
  const { db } = services;
  const { workplaceId, start, end, payday } = period;
  const written = await db
    .selectFrom('statements')
    .selectAll()
    .where('workplaceId', '=', workplaceId)
    .where('periodStart', '=', start)
    .execute();
  const statements = period.settledAt ? written.filter(({ final }) => !final) : await draftStatements(services, period);

  const staff = new Map((await staffOf(services, workplaceId).execute()).map((member) => [member.id, member]));
  const itemsOf = (some: readonly (StatementFigures & { employmentId: string })[]) =>
    some
      .flatMap((statement) => {
        const member = staff.get(statement.employmentId);
        return member ? [payrollItem(member, statement)] : [];
      })
      .toSorted(
        (a, b) => a.displayName.localeCompare(b.displayName, 'en') || a.employeeRef.localeCompare(b.employeeRef, 'en'),
      );

  return {
    start,
    end,
    payday,
    settled: period.settledAt !== null,
    test: period.settledAt && written.length > 0 ? written.some(({ test }) => test) : await isTestMoney(services),
    items: itemsOf(statements),
    /** Leavers' statements, which went to payroll when they were written. */
    finalStatements: itemsOf(written.filter(({ final }) => final)),
    shiftsLeftOut: await unconfirmedShiftsIn(services, period),
    problems: await problemsIn(services, period),
  };
}

/** What the tip system left unclear on these days, such as tips that are on nobody's shift. */
async function problemsIn({ db }: Services, { workplaceId, start, end }: Period): Promise<string[]> {
  const found = await db
    .selectFrom('setAside')
    .select(['key', 'problem'])
    .where('workplaceId', '=', workplaceId)
    .where('key', '=', anyOf(eachDay(start, end).map(dayProblemKey)))
    .orderBy('key')
    .execute();
  return found.map(({ key, problem }) => `${key}: ${problem}`);
}

/** Shifts that are still open, or whose figures are provisional. They owe nothing until that changes. */
export async function unconfirmedShiftsIn(
  { db }: Services,
  { workplaceId, start, end }: Pick<Period, 'workplaceId' | 'start' | 'end'>,
) {
  const { count } = await db
    .selectFrom('shifts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('workplaceId', '=', workplaceId)
    .where((eb) => eb.between('date', start, end))
    .where((eb) => eb('state', '=', 'open').or(eb('state', '=', 'closed').and('provisional', 'is not', null)))
    .executeTakeFirstOrThrow();
  return count;
}

export const figureHeadings = {
  tips: 'Tips',
  serviceCharges: 'Service charges',
  paidOnShift: 'Paid on shift',
  corrections: 'Corrections',
  paidEarly: 'Paid early',
  teammateIn: 'Teammate in',
  teammateOut: 'Teammate out',
  carriedOver: 'Carried over',
  carriedForward: 'Carried forward',
  paycheck: 'Paycheck',
} as const;

export const figureColumns = Object.keys(figureHeadings) as (keyof typeof figureHeadings)[];

export const testWarning = 'TEST: no real money moved. Do not pay from this.';

export function payrollCsv({ items, test }: Pick<Payroll, 'items' | 'test'>): string {
  return toCsv(
    ['Payroll id', 'Employee ref', 'Name', ...Object.values(figureHeadings), ...(test ? ['Test'] : [])],
    items.map((item) => [
      item.payrollId,
      item.employeeRef,
      item.displayName,
      ...figureColumns.map((column) => ({ decimal: formatDecimal(item[column]) })),
      ...(test ? [testWarning] : []),
    ]),
  );
}

export function payrollRemarks({ shiftsLeftOut, problems, finalStatements }: Payroll): string[] {
  const leavers = finalStatements.map((item) => item.displayName).join(', ');
  return [
    ...(shiftsLeftOut > 0
      ? [
          `Not included: ${shiftsLeftOut} shift(s) that are open, await approval, are in doubt or have figures from before pooling. Once final, they come on a later statement.`,
        ]
      : []),
    ...problems.map((problem) => `Check the ${problem}`),
    ...(leavers ? [`Not included, since a final statement was written on leaving: ${leavers}.`] : []),
  ];
}
