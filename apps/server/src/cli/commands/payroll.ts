import { formatMoney, LocalDate } from '@tiptrack/core';

import {
  figureColumns,
  figureHeadings,
  type Payroll,
  payrollCsv,
  payrollOf,
  payrollRemarks,
  testWarning,
} from '../../money/payroll/payroll.ts';
import { settlePeriods } from '../../money/payroll/settle.ts';
import { inSnapshot } from '../../platform/context.ts';
import { OperatorError } from '../../platform/errors.ts';
import { ensurePeriodsThrough, type Period, periodHolding } from '../../workplaces/periods.ts';
import { todayAt, type Workplace, workplaceById } from '../../workplaces/workplaces.ts';
import { type CommandContext, defineCommand, Flag } from '../command.ts';
import { table } from '../terminal.ts';
import { syncAndReport } from './sync.ts';

export function statementsTable({ items, test }: Pick<Payroll, 'items' | 'test'>): string {
  const rows = items.map((item) => [
    item.payrollId ?? item.employeeRef,
    item.displayName,
    ...figureColumns.map((column) => formatMoney(item[column])),
  ]);
  const headings = Object.values(figureHeadings).map((heading) => heading.replace(' ', '\n'));
  return table(['Payroll id', 'Name', ...headings], rows) + (test ? `\n${testWarning}` : '');
}

async function payablePeriod(context: CommandContext, workplace: Workplace, date: LocalDate): Promise<Period> {
  const period = await periodHolding(context, workplace.id, date);
  if (period && !period.history) return period;
  throw new OperatorError(
    date < workplace.settings.startsOn
      ? `${date} is before this workplace started on ${workplace.settings.startsOn}, so it has no statements.`
      : `The pay period that holds ${date} has not begun.`,
  );
}

async function settleNow(context: CommandContext, workplace: Workplace, { start, end }: Period): Promise<void> {
  if (end >= todayAt(context, workplace))
    throw new OperatorError(`This period runs until ${end}, and cannot be settled before it has ended.`);
  const { error } = await syncAndReport(context, workplace.id, workplace.settings.name);
  if (error !== null)
    context.warn('Settling with the shifts known so far. What arrives later goes on the next statement.');

  const settled = await settlePeriods(context, workplace.id, (period) => period.start <= start);
  for (const earlier of settled.filter((each) => each !== start)) {
    context.warn(`The earlier period from ${earlier} was settled first, and has a payroll file of its own.`);
  }
}

export const payrollCommand = defineCommand({
  usage: 'payroll',
  summary: "A pay period's statements: a preview until it is settled",
  options: {
    '--period <date>': 'any day of the period',
    '--settle': 'settle an ended period now',
    '--csv': 'print the file for payroll',
  },
  input: { period: LocalDate, settle: Flag, csv: Flag },
  async run(context, input) {
    const workplace = await workplaceById(context, input.workplace);
    await ensurePeriodsThrough(context, workplace, todayAt(context, workplace));
    const period = await payablePeriod(context, workplace, input.period);
    if (input.settle && !period.settledAt) await settleNow(context, workplace, period);

    const payroll = await inSnapshot(context, async (snapshot) =>
      payrollOf(snapshot, await payablePeriod(snapshot, workplace, input.period)),
    );
    if (input.csv && !payroll.settled) {
      throw new OperatorError(
        'This period is not settled, so more could still be drawn from it. Wait for its cut-off, or add --settle.',
      );
    }
    for (const remark of payrollRemarks(payroll)) context.warn(remark);
    return payroll;
  },
  print(payroll, { csv }) {
    if (csv) return payrollCsv(payroll);
    const state = payroll.settled ? 'Settled.' : 'A preview: do not pay from it.';
    return `${payroll.start} to ${payroll.end}, payday ${payroll.payday}. ${state}\n${statementsTable(payroll)}`;
  },
});
