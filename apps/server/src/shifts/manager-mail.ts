import { allLines, type Cents, formatMoney, type Line, type LineKind } from '@tiptrack/core';
import type { FeedRule } from '@tiptrack/core/feed';

import type { Mail } from '../platform/mail.ts';
import type { OwnShift } from './detail.ts';

const lineNames: Record<LineKind, string> = {
  card: 'Card tips',
  cash: 'Cash tips',
  serviceCharge: 'Service charge',
  cardFee: 'Card fee',
  poolOut: 'Paid into pool',
  poolIn: 'Received from pool',
  shareOut: 'Tipped out',
  shareIn: 'Tip-out received',
  adjustment: 'Adjustment',
};

type LineRef = Pick<Line, 'kind' | 'ruleId'>;

function nameOf({ kind, ruleId }: LineRef, rules: readonly FeedRule[]): string {
  const rule = rules.find((each) => each.id === ruleId);
  return rule ? `${lineNames[kind]} (${rule.name})` : lineNames[kind];
}

function aboutShift(shift: OwnShift, rules: readonly FeedRule[], topic: string, paragraphs: string[]): Mail {
  const figures = [
    `${shift.date}, ${shift.role}, ${shift.hours} hours (shift ${shift.externalId})`,
    ...allLines(shift).map((line) => `  ${nameOf(line, rules)}: ${formatMoney(line.amount)}`),
    `  Net: ${formatMoney(shift.net)}`,
  ];
  return {
    to: shift.settings.managerEmail,
    ...(shift.linkedEmail && { replyTo: shift.linkedEmail }),
    subject: `${topic} from ${shift.displayName} for ${shift.date}`,
    text: [
      ...paragraphs,
      figures.join('\n'),
      'Correct it in your tip system if need be. A reply goes to the employee.',
    ].join('\n\n'),
  };
}

export function cashCorrectionMail(shift: OwnShift, rules: readonly FeedRule[], cashTips: Cents): Mail {
  return aboutShift(shift, rules, 'Cash tip correction', [
    `${shift.displayName} says that the cash tips of this shift were ${formatMoney(cashTips)}, not ${formatMoney(shift.cashTips)}.`,
  ]);
}

export function questionMail(
  shift: OwnShift,
  rules: readonly FeedRule[],
  question: LineRef & { message: string },
): Mail {
  return aboutShift(shift, rules, 'A question about tips', [
    `${shift.displayName} asks about the line "${nameOf(question, rules)}":`,
    question.message.replace(/^/gm, '> '),
  ]);
}
