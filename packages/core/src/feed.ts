import * as v from 'valibot';

import { ProvisionalReason, ruleFields } from './api/shifts.ts';
import { LocalDate } from './calendar/dates.ts';
import { Id, text } from './fields.ts';
import { limits } from './limits.ts';
import { Cents } from './money/cents.ts';
import { Calculation, LineKind } from './money/lines.ts';

const Amount = v.pipe(
  Cents,
  v.check((amount) => Math.abs(amount) <= limits.maxAmountCents, 'Invalid amount: more than $1,000,000'),
);
const Name = text(limits.maxNameLength);
const Reason = text(limits.maxMessageLength);

export const FeedEmployee = v.object({
  employeeRef: Id,
  email: v.nullish(v.pipe(text(254), v.toLowerCase()), ''),
  displayName: Name,
  role: Name,
  active: v.boolean(),
  manager: v.nullish(v.boolean(), false),
  payrollId: v.nullish(Name, null),
});
export type FeedEmployee = v.InferOutput<typeof FeedEmployee>;
export type FeedEmployeeInput = v.InferInput<typeof FeedEmployee>;

export const FeedRule = v.object(ruleFields);
export type FeedRule = v.InferOutput<typeof FeedRule>;
export type FeedRuleInput = v.InferInput<typeof FeedRule>;

/** One shift as a tip system tells it. Every adapter translates to this. */
export const ShiftRecord = v.object({
  shiftId: Id,
  employeeRef: Id,
  date: LocalDate,
  role: Name,
  hours: v.pipe(v.number(), v.minValue(0), v.maxValue(limits.maxShiftHours)),
  cardTips: Amount,
  cashTips: Amount,
  lines: v.nullish(
    v.pipe(
      v.array(
        v.object({
          kind: LineKind,
          amount: Amount,
          ruleId: v.nullish(Id, null),
          calculation: v.nullish(Calculation, null),
        }),
      ),
      v.maxLength(limits.maxLinesPerShift),
    ),
    [],
  ),
  status: v.nullish(v.picklist(['open', 'closed', 'voided']), 'closed'),
  version: v.nullish(v.pipe(v.number(), v.safeInteger()), null),
  sales: v.nullish(Amount, null),
  paidFromDrawer: v.nullish(Amount, null),
  changeReason: v.nullish(Reason, null),
  tips: v.nullish(
    v.pipe(
      v.array(
        v.object({
          id: Id,
          at: v.pipe(
            text(40),
            v.check((at) => !Number.isNaN(Date.parse(at)), 'Invalid instant: expected ISO 8601'),
          ),
          amount: Amount,
        }),
      ),
      v.maxLength(limits.maxTipsPerShift),
    ),
    [],
  ),
  cashEdit: v.nullish(
    v.object({ editId: Id, status: v.picklist(['applied', 'rejected']), reason: v.nullish(Reason, null) }),
    null,
  ),
  /** Figures that are shown but move no money yet. */
  provisional: v.nullish(ProvisionalReason, null),
  /** The tip system takes no cash edit for this shift, so one goes to the manager. */
  cashLocked: v.nullish(v.boolean(), false),
});
export type ShiftRecord = v.InferOutput<typeof ShiftRecord>;
export type ShiftRecordInput = v.InferInput<typeof ShiftRecord>;
