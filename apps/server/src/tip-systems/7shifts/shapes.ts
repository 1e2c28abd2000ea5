import { LocalDate } from '@tiptrack/core';
import * as v from 'valibot';

import { Timestamp } from '../time-clock/vendor.ts';

// Only what is named here is kept. Birth dates, addresses and wages are dropped as they are read.
const list = <Item extends v.GenericSchema>(item: Item) => v.nullish(v.array(item), []);
const Text = v.nullish(v.string(), '');
const Amount = v.nullish(v.pipe(v.number(), v.safeInteger()), 0);
const OptionalId = v.nullish(v.number(), null);

export const Identity = v.object({ users: v.array(v.object({ company_id: v.number() })) });

/** A location, a department or a role. */
export const Named = v.object({ id: v.number(), name: Text });
export type Named = v.InferOutput<typeof Named>;

export const User = v.object({
  id: v.number(),
  first_name: Text,
  preferred_first_name: Text,
  last_name: Text,
  email: Text,
  employee_id: Text,
  active: v.boolean(),
  type: v.string(),
});

export const Punch = v.object({
  id: v.number(),
  user_id: v.number(),
  role_id: OptionalId,
  department_id: OptionalId,
  clocked_in: Timestamp,
  clocked_out: v.nullish(Timestamp, null),
  breaks: list(
    v.object({ in: Timestamp, out: v.nullish(Timestamp, null), paid: v.boolean(), custom_break_id: OptionalId }),
  ),
  /** Declared cash. */
  tips: Amount,
  approved: v.boolean(),
  editable_punch: v.boolean(),
  deleted: v.nullish(v.boolean(), false),
});
export type Punch = v.InferOutput<typeof Punch>;

const Stakeholder = v.object({
  stakeholder_type: v.string(),
  role_id: OptionalId,
  department_id: OptionalId,
  stake_amount: v.nullish(v.number(), null),
  contribution_method: Text,
});
export type Stakeholder = v.InferOutput<typeof Stakeholder>;

const Cadence = v.variant('cadence_type', [
  v.object({ cadence_type: v.picklist(['DAILY', 'SEMI_MONTHLY', 'MONTHLY']) }),
  v.object({ cadence_type: v.picklist(['WEEKLY', 'BIWEEKLY']), period_start_date: LocalDate }),
]);

export const Pool = v.object({
  uuid: v.string(),
  location_id: v.number(),
  name: v.string(),
  enabled: v.boolean(),
  contribution_type: v.string(),
  distribution_type: v.string(),
  tip_pool_stakeholders: v.array(Stakeholder),
  tip_pool_contributions: v.array(v.object({ source: v.string() })),
  tip_pool_cadence_settings: v.nullish(Cadence, { cadence_type: 'DAILY' }),
});
export type Pool = v.InferOutput<typeof Pool>;

/** Unassigned tips have the same fields, but for the person's. */
const PoolTips = v.object({
  user_id: OptionalId,
  time_punch_id: OptionalId,
  role_name: Text,
  hours_worked: v.nullish(v.number(), 0),
  cc_tips: Amount,
  cc_tips_withheld: Amount,
  auto_grat_tips: Amount,
  cash_tips: Amount,
  declared_tips: Amount,
  net_sales: Amount,
  filtered_tips: Amount,
  tips_contribution_percent: list(v.number()),
  filtered_sales: Amount,
  sales_contribution_percent: list(v.number()),
  /** What the employee put INTO the pool. */
  tip_in: Amount,
  /** What the employee got OUT of it. */
  tip_out: Amount,
});

export const Report = v.pipe(
  v.object({
    report_rows: v.array(
      v.object({
        date: LocalDate,
        tip_pools: v.array(
          v.object({ tip_pool_uuid: v.string(), assigned_tips: v.array(PoolTips), unassigned_tips: list(PoolTips) }),
        ),
      }),
    ),
  }),
  v.transform(({ report_rows }) =>
    report_rows.flatMap(({ date, tip_pools }) =>
      tip_pools.flatMap((pool) =>
        [...pool.assigned_tips, ...pool.unassigned_tips].map((row) => ({ ...row, date, poolId: pool.tip_pool_uuid })),
      ),
    ),
  ),
);
/** One person's part in one pool on one day. */
export type ReportRow = v.InferOutput<typeof Report>[number];

/** Alone among 7shifts's answers, the wage report is in dollars. */
const Dollars = v.pipe(
  v.nullish(v.number(), 0),
  v.transform((dollars) => Math.round(dollars * 100)),
  v.safeInteger(),
);

const WageRow = v.object({
  user_id: v.number(),
  /** When the punch began, on the location's clock. */
  date: v.pipe(
    v.string(),
    v.transform((text) => ({ day: text.slice(0, 10), time: text.slice(11, 16) })),
    v.object({ day: LocalDate, time: v.pipe(v.string(), v.isoTime()) }),
  ),
  total: v.object({
    credit_card_tips: Dollars,
    withheld_cc_amount: Dollars,
    auto_gratuity: Dollars,
    cash_tips: Dollars,
    declared_tips: Dollars,
    pos_declared_tips: Dollars,
    /** From a register that does not tell cards from cash. */
    total_payment_tips: Dollars,
    tip_in: Dollars,
    tip_out: Dollars,
    /** By the formula that the employer has set. */
    earned_tips: Dollars,
  }),
});
export type WageRow = v.InferOutput<typeof WageRow>;
export type Wages = WageRow['total'];

export const WageReport = v.object({
  show_tips: v.boolean(),
  tip_tracking_enabled: v.boolean(),
  users: v.array(v.object({ weeks: list(v.object({ shifts: list(WageRow) })) })),
});
