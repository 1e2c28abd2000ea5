import { type Cents, formatDecimal, formatMoney, type LocalDate, sumOf } from '@tiptrack/core';

import { toCsv } from '../../platform/csv.ts';
import type { Mail } from '../../platform/mail.ts';
import type { Period } from '../../workplaces/periods.ts';
import type { Workplace } from '../../workplaces/workplaces.ts';
import type { ManagersPayout } from '../payouts/payouts.ts';
import { type Payroll, payrollCsv, type PayrollItem, payrollRemarks, testWarning } from './payroll.ts';

interface Letter {
  subject: string;
  paragraphs: string[];
  test?: boolean;
  attach?: { name: string; csv: string };
}

function toManager({ settings }: Workplace, { subject, paragraphs, test = false, attach }: Letter): Mail {
  return {
    to: settings.managerEmail,
    subject: `${test ? '[TEST] ' : ''}${settings.name}: ${subject}`,
    text: [...(test ? [testWarning] : []), ...paragraphs].join('\n\n'),
    attachments: attach ? [{ filename: `${test ? 'TEST-' : ''}${attach.name}.csv`, content: attach.csv }] : [],
  };
}

const howToPay = "Pay the Paycheck column in place of the tip system's figure, and pay no correction by hand.";

export function statementsMail(workplace: Workplace, payroll: Payroll): Mail {
  const { start, end, payday, items, test } = payroll;
  const total = formatMoney(sumOf(items, (item) => item.paycheck));
  return toManager(workplace, {
    subject: `tip statements for ${start} to ${end}`,
    paragraphs: [
      `The period is settled. Due on ${payday}: ${total} to ${items.length} employee(s).`,
      howToPay,
      ...payrollRemarks(payroll),
    ],
    test,
    attach: { name: `payroll-${start}`, csv: payrollCsv(payroll) },
  });
}

export function finalStatementMail(workplace: Workplace, item: PayrollItem, test: boolean): Mail {
  return toManager(workplace, {
    subject: `final tip statement for ${item.displayName}`,
    paragraphs: [`Due now: ${formatMoney(item.paycheck)}. It will not be in the period's file.`, howToPay],
    test,
    attach: { name: 'final-statement', csv: payrollCsv({ items: [item], test }) },
  });
}

export const payeeOf = (payout: ManagersPayout) => payout.recipientName ?? payout.destination ?? '';

export function payoutsCsv(payouts: readonly ManagersPayout[]): string {
  return toCsv(
    ['Date', 'Reference', 'Employee ref', 'Name', 'Type', 'Amount', 'To', 'Status', 'Note', 'Test'],
    payouts.map((payout) => [
      payout.date,
      payout.reference,
      payout.employeeRef,
      payout.displayName,
      payout.type,
      { decimal: formatDecimal(payout.amount) },
      payeeOf(payout),
      payout.status,
      payout.note,
      payout.test ? 'TEST' : null,
    ]),
  );
}

const maxListedPayouts = 100;

export function dailyPayoutsMail(
  workplace: Workplace,
  {
    through,
    payouts,
    funds,
  }: { through: LocalDate; payouts: readonly ManagersPayout[]; funds: Cents | 'unknown' | null },
): Mail {
  const lines = payouts
    .slice(0, maxListedPayouts)
    .map(
      (each) => `${each.date}  ${each.displayName}  ${formatMoney(each.amount)} to ${payeeOf(each)}, ${each.status}`,
    );
  return toManager(workplace, {
    subject: `tip payouts through ${through}`,
    paragraphs: [
      payouts.length > 0
        ? `${payouts.length} payout(s). The attachment lists them all.\n\n${lines.join('\n')}`
        : 'There were no payouts.',
      ...(funds === null
        ? []
        : [`Balance of the funding account: ${funds === 'unknown' ? 'the bank did not answer' : formatMoney(funds)}.`]),
    ],
    test: payouts.some((payout) => payout.test),
    ...(payouts.length > 0 && { attach: { name: `payouts-${through}`, csv: payoutsCsv(payouts) } }),
  });
}

export function cutoffWarningMail(workplace: Workplace, period: Period, gaps: readonly string[]): Mail {
  const cutoff = period.cutoffAt.toLocaleString('en-US', {
    timeZone: workplace.settings.timezone,
    dateStyle: 'full',
    timeStyle: 'short',
  });
  return toManager(workplace, {
    subject: 'tips are not up to date before the payroll cut-off',
    paragraphs: [
      `The cut-off for ${period.start} to ${period.end} is on ${cutoff}.`,
      gaps.map((gap) => `- ${gap}`).join('\n'),
      'Whatever arrives after the period is settled goes on the next statement.',
    ],
  });
}
