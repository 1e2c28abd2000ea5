import * as v from 'valibot';

import { Timestamp } from '../time-clock/vendor.ts';

// Square leaves out whatever is empty, lists and amounts included.
const list = <Item extends v.GenericSchema>(item: Item) => v.nullish(v.array(item), []);
const Text = v.nullish(v.string(), '');
const Money = v.pipe(
  v.nullish(v.object({ amount: v.nullish(v.pipe(v.number(), v.safeInteger()), 0) }), {}),
  v.transform((money) => money.amount),
);

const Timecard = v.object({
  id: v.string(),
  team_member_id: v.string(),
  start_at: Timestamp,
  end_at: v.nullish(Timestamp, null),
  updated_at: Timestamp,
  wage: v.nullish(v.object({ title: Text }), {}),
  breaks: list(v.object({ start_at: Timestamp, end_at: v.nullish(Timestamp, null), is_paid: v.boolean() })),
  declared_cash_tip_money: Money,
});
export type Timecard = v.InferOutput<typeof Timecard>;

/** Keeps every field, since an update replaces the whole timecard. */
export const WholeTimecard = v.looseObject({ version: v.number(), declared_cash_tip_money: Money });

const Payment = v.object({
  id: v.string(),
  created_at: Timestamp,
  offline_payment_details: v.nullish(v.object({ client_created_at: v.nullish(Timestamp) })),
  status: Text,
  source_type: Text,
  order_id: Text,
  team_member_id: Text,
  amount_money: Money,
  tip_money: Money,
  refunded_money: Money,
});
export type Payment = v.InferOutput<typeof Payment>;

const Refund = v.object({ id: v.string(), payment_id: Text, order_id: Text, status: Text, amount_money: Money });
export type Refund = v.InferOutput<typeof Refund>;

const ServiceCharges = list(v.object({ type: Text, total_money: Money, total_tax_money: Money }));

/** A sale, or the return that a refund made. */
const Order = v.object({
  id: v.string(),
  service_charges: ServiceCharges,
  /** A tender has its payment's id. Its amount includes the tip. */
  tenders: list(
    v.object({
      id: Text,
      amount_money: Money,
      tip_money: Money,
      card_details: v.nullish(v.object({ status: Text }), {}),
    }),
  ),
  net_amount_due_money: Money,
  returns: list(
    v.object({ return_line_items: list(v.object({ item_type: Text })), return_service_charges: ServiceCharges }),
  ),
  return_amounts: v.nullish(v.object({ total_money: Money, tip_money: Money }), {}),
});
export type Order = v.InferOutput<typeof Order>;

const TeamMember = v.object({
  id: v.string(),
  reference_id: Text,
  is_owner: v.nullish(v.boolean(), false),
  status: Text,
  given_name: Text,
  family_name: Text,
  email_address: Text,
  wage_setting: v.nullish(v.object({ job_assignments: list(v.object({ job_title: Text })) }), {}),
});

export const Timecards = v.object({ timecards: list(Timecard), cursor: Text });
export const Payments = v.object({ payments: list(Payment), cursor: Text });
export const Refunds = v.object({ refunds: list(Refund), cursor: Text });
export const Orders = v.object({ orders: list(Order) });
export const Team = v.object({ team_members: list(TeamMember), cursor: Text });
export const Locations = v.object({ locations: list(v.object({ id: v.string(), name: Text, currency: Text })) });
export const Errors = v.fallback(v.object({ errors: list(v.object({ detail: Text })) }), { errors: [] });
