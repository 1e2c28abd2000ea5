import * as v from 'valibot';

import { isTimeZone } from './calendar/business-days.ts';
import { LocalDate } from './calendar/dates.ts';
import { Email, Id, requiredText } from './fields.ts';
import { limits } from './limits.ts';
import { paidOnShiftModes } from './money/earnings.ts';

const wholeNumber = (max: number, fallback: number) =>
  v.optional(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(max)), fallback);

const common = {
  name: requiredText(limits.maxNameLength),
  timezone: v.pipe(v.string(), v.check(isTimeZone, 'Invalid time zone: expected a name such as America/Chicago')),
  paidOnShift: v.picklist(paidOnShiftModes),
  managerEmail: Email,
  dayStartsAt: v.optional(v.pipe(v.string(), v.isoTime('Invalid time: expected HH:MM')), '04:00'),
  paydayOffsetDays: wholeNumber(31, 5),
  payrollCutoffDays: wholeNumber(31, 2),
  startsOn: v.optional(LocalDate),
  earlyAccessLimitPercent: wholeNumber(100, 100),
  dailyLimitCents: wholeNumber(limits.maxAmountCents, 200_000),
  bankHoldHours: wholeNumber(720, 48),
  managerRoles: v.optional(v.array(requiredText(limits.maxNameLength)), []),
  /** The workplace pools nothing, so figures from before pooling are the final ones. */
  noPools: v.optional(v.boolean(), false),
  /** The processor's account that this workplace's payouts are drawn from. */
  fundingAccountId: v.optional(Id),
  /** The employer's legal name and address, for tax records. */
  employerName: v.optional(requiredText(limits.maxNameLength)),
  address: v.optional(requiredText(limits.maxNameLength)),
};

/** The workplace file without its `tipSystem`. Strict, since a misspelt limit must not fall back to its default. */
export const WorkplaceSettings = v.variant('payPeriodType', [
  v.strictObject({ ...common, payPeriodType: v.picklist(['weekly', 'biweekly']), periodAnchorDate: LocalDate }),
  v.strictObject({ ...common, payPeriodType: v.literal('semimonthly'), periodAnchorDate: v.optional(LocalDate) }),
]);
export type WorkplaceSettings = v.InferOutput<typeof WorkplaceSettings>;
