import * as v from 'valibot';

import { LocalDate } from '../calendar/dates.ts';
import { Id, Instant, requiredText, text } from '../fields.ts';
import { limits } from '../limits.ts';
import { Cents } from '../money/cents.ts';
import { Calculation, LineKind } from '../money/lines.ts';

export const PeriodStatus = v.picklist(['open', 'finalized', 'settled', 'history']);
export type PeriodStatus = v.InferOutput<typeof PeriodStatus>;

export const PayPeriod = v.object({
  id: v.string(),
  workplaceId: v.string(),
  start: LocalDate,
  end: LocalDate,
  payday: LocalDate,
  cutoffAt: Instant,
  isCurrent: v.boolean(),
  status: PeriodStatus,
  takeHome: Cents,
  /** The net of open shifts, shown beside take-home. */
  inProgress: Cents,
  teammateIn: Cents,
  teammateOut: Cents,
});
export type PayPeriod = v.InferOutput<typeof PayPeriod>;

const Role = text(limits.maxNameLength);

export const ruleFields = {
  id: Id,
  type: v.picklist(['pool', 'share']),
  name: requiredText(limits.maxNameLength),
  basis: v.picklist(['hours', 'points', 'percentOfSales', 'percentOfTips']),
  percent: v.nullish(v.pipe(v.number(), v.finite()), null),
  sourceRoles: v.array(Role),
  targetRoles: v.array(Role),
  /** A role's points where the basis is points, otherwise its percent. */
  targetShares: v.nullish(v.record(Role, v.pipe(v.number(), v.finite())), null),
  priority: v.pipe(v.number(), v.safeInteger()),
  active: v.boolean(),
};

export const TipRule = v.object({ ...ruleFields, workplaceId: v.string() });
export type TipRule = v.InferOutput<typeof TipRule>;

export const ProvisionalReason = v.picklist(['beforePooling', 'poolRunning', 'awaitingApproval', 'inDoubt']);
export type ProvisionalReason = v.InferOutput<typeof ProvisionalReason>;

export const Shift = v.object({
  id: v.string(),
  userId: v.string(),
  workplaceId: v.string(),
  periodId: v.string(),
  date: LocalDate,
  role: v.string(),
  hours: v.number(),
  cardTips: Cents,
  cashTips: Cents,
  gross: Cents,
  net: Cents,
  status: v.picklist(['open', 'closed', 'pendingRecalc', 'finalized', 'voided']),
  /** Still being worked, also while a cash edit makes the status `pendingRecalc`. */
  inProgress: v.boolean(),
  /** Why these figures move no money yet. */
  provisional: v.nullable(ProvisionalReason),
  updatedAt: Instant,
});
export type Shift = v.InferOutput<typeof Shift>;

const namedLine = { kind: LineKind, ruleId: v.nullable(v.string()), ruleName: v.nullable(v.string()) };

export const TipLine = v.object({
  ...namedLine,
  amount: Cents,
  ruleBasis: v.nullable(ruleFields.basis),
  /** Left out where it would reveal a coworker's amount or a pool's total. */
  calculation: v.nullable(Calculation),
});
export type TipLine = v.InferOutput<typeof TipLine>;

export const CashEdit = v.object({
  id: v.string(),
  shiftId: v.string(),
  oldCents: Cents,
  newCents: Cents,
  status: v.picklist(['sent', 'applied', 'rejected']),
  sentTo: v.picklist(['tipSystem', 'manager']),
  /** The tip system's own words. Null when a later edit replaced this one, or none were given. */
  rejectReason: v.nullable(v.string()),
  createdAt: Instant,
  resolvedAt: v.nullable(Instant),
});
export type CashEdit = v.InferOutput<typeof CashEdit>;

export const ShiftChange = v.object({
  id: v.string(),
  at: Instant,
  cause: v.picklist(['correction', 'cashEdit', 'voided', 'reassigned']),
  /** The tip system's own words. */
  reason: v.nullable(v.string()),
  oldNet: Cents,
  newNet: Cents,
  oldHours: v.number(),
  newHours: v.number(),
  oldDate: LocalDate,
  newDate: LocalDate,
  lines: v.array(v.object({ ...namedLine, oldAmount: Cents, newAmount: Cents })),
});
export type ShiftChange = v.InferOutput<typeof ShiftChange>;

export const Question = v.object({
  ...namedLine,
  id: v.string(),
  /** The line's amount when the question was asked. */
  amount: Cents,
  message: v.string(),
  createdAt: Instant,
  /** The line's amount now, if it has changed since. */
  correctedAmount: v.nullable(Cents),
});
export type Question = v.InferOutput<typeof Question>;

export const SingleTip = v.object({ id: v.string(), at: Instant, amount: Cents });
export type SingleTip = v.InferOutput<typeof SingleTip>;

export const ShiftDetail = v.object({
  ...Shift.entries,
  sales: v.nullable(Cents),
  /** The tip system has reopened the shift; these are its last closed figures. */
  reopened: v.boolean(),
  lines: v.array(TipLine),
  /** Newest first, as are the three lists below. */
  tips: v.array(SingleTip),
  changes: v.array(ShiftChange),
  questions: v.array(Question),
  cashEdits: v.array(CashEdit),
  /** The latest of `cashEdits`. */
  cashEdit: v.nullable(CashEdit),
  /** Where a cash edit would go. Null once the shift is finalized or voided. */
  cashEditsGoTo: v.nullable(CashEdit.entries.sentTo),
});
export type ShiftDetail = v.InferOutput<typeof ShiftDetail>;

export const isCashTipsInRange = (amount: Cents) => amount >= 0 && amount <= limits.maxCashTipsCents;

export const CashEditRequest = v.object({ cashTips: Cents });

export const QuestionRequest = v.object({
  kind: LineKind,
  ruleId: v.nullish(Id, null),
  message: requiredText(limits.maxMessageLength),
});
export type QuestionRequest = v.InferOutput<typeof QuestionRequest>;
