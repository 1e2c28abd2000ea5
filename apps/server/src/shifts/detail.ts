import {
  allLines,
  amountOfLine,
  type Calculation,
  type CashEdit,
  type Line,
  type Question,
  type ShiftDetail,
  type SingleTip,
} from '@tiptrack/core';

import type { Context } from '../platform/context.ts';
import { isUuid } from '../platform/database/sql.ts';
import type { Row } from '../platform/database/tables.ts';
import { Refusal } from '../platform/errors.ts';
import { isFinalized } from '../workplaces/periods.ts';
import { rulesOf } from '../workplaces/rules.ts';
import { selectOwnShifts, shiftView } from './shifts.ts';

export async function findOwnShift({ db }: Context, userId: string, shiftId: string) {
  const shift =
    isUuid(shiftId) &&
    (await selectOwnShifts(db, { userId, workplaceId: null })
      .innerJoin('workplaces', 'workplaces.id', 'shifts.workplaceId')
      .select(['externalId', 'sales', 'reopened', 'cashLocked', 'lines', 'tips'])
      .select(['displayName', 'linkedEmail', 'settings', 'cashEditsGoTo', 'periods.paidOnShift'])
      .where('shifts.id', '=', shiftId)
      .executeTakeFirst());
  if (!shift) throw new Refusal('not_found', 'You have no such shift.');
  return shift;
}

export type OwnShift = Awaited<ReturnType<typeof findOwnShift>>;

export const cashEditsGoTo = (shift: OwnShift): CashEdit['sentTo'] =>
  shift.cashLocked ? 'manager' : shift.cashEditsGoTo;

/** The base of a percentage that someone receives is a coworker's figure or a pool's total, unless it is their own sales. */
function calculationToShow({ kind, amount, calculation }: Line, { sales }: OwnShift): Calculation | null {
  if (!calculation || !('base' in calculation)) return calculation;
  if (kind === 'poolIn' || kind === 'shareIn') return null;
  return amount <= 0 || (sales !== null && calculation.base <= sales) ? calculation : null;
}

export const newestFirst = (tips: readonly SingleTip[]) => tips.toSorted((a, b) => b.at.localeCompare(a.at));

export function cashEditView(edit: Row<'cashEdits'>): CashEdit {
  return { ...edit, createdAt: edit.createdAt.toISOString(), resolvedAt: edit.resolvedAt?.toISOString() ?? null };
}

export function questionView(question: Row<'questions'>, lines: readonly Line[], ruleName: string | null): Question {
  const amountNow = amountOfLine(lines, question);
  return {
    ...question,
    ruleName,
    createdAt: question.createdAt.toISOString(),
    correctedAmount: amountNow === question.amount ? null : amountNow,
  };
}

export async function shiftDetail(context: Context, userId: string, shiftId: string): Promise<ShiftDetail> {
  const { db, clock } = context;
  const shift = await findOwnShift(context, userId, shiftId);
  const [rules, changes, edits, questions] = await Promise.all([
    rulesOf(context, shift.workplaceId),
    db.selectFrom('shiftChanges').selectAll().where('shiftId', '=', shiftId).orderBy('id', 'desc').execute(),
    db.selectFrom('cashEdits').selectAll().where('shiftId', '=', shiftId).orderBy('serial', 'desc').execute(),
    db.selectFrom('questions').selectAll().where('shiftId', '=', shiftId).orderBy('serial', 'desc').execute(),
  ]);

  const ruleOf = ({ ruleId }: { ruleId: string | null }) => rules.find((rule) => rule.id === ruleId);
  const lines = allLines(shift);
  const cashEdits = edits.map(cashEditView);
  const now = clock.now();
  return {
    ...shiftView(shift, shift, userId, now),
    sales: shift.sales,
    reopened: shift.reopened,
    lines: lines.map((line) => ({
      ...line,
      ruleName: ruleOf(line)?.name ?? null,
      ruleBasis: ruleOf(line)?.basis ?? null,
      calculation: calculationToShow(line, shift),
    })),
    tips: newestFirst(shift.tips),
    changes: changes.map((change) => ({
      ...change,
      id: String(change.id),
      at: change.at.toISOString(),
      lines: change.lines.map((line) => ({ ...line, ruleName: ruleOf(line)?.name ?? null })),
    })),
    questions: questions.map((question) => questionView(question, lines, ruleOf(question)?.name ?? null)),
    cashEdits,
    cashEdit: cashEdits[0] ?? null,
    cashEditsGoTo: shift.state === 'voided' || isFinalized(shift, now) ? null : cashEditsGoTo(shift),
  };
}
