import * as v from 'valibot';

import { LocalDate } from '../calendar/dates.ts';
import { Id, Instant, requiredText, text } from '../fields.ts';
import { limits } from '../limits.ts';
import { BalanceFigures } from '../money/balance.ts';
import { Cents } from '../money/cents.ts';
import { failureReasons, isRoutingNumber, payoutStatuses } from '../money/payouts.ts';
import { StatementFigures } from '../money/statements.ts';
import { Password } from './accounts.ts';
import { PeriodStatus } from './shifts.ts';

export const PayoutBlock = v.picklist(['payouts_off', 'payouts_paused', 'employment_inactive', 'relink_needed']);
export type PayoutBlock = v.InferOutput<typeof PayoutBlock>;

export const Balance = v.object({
  ...BalanceFigures.entries,
  dailyLimit: Cents,
  dailyRemaining: Cents,
  /** The next cut-off. What is left of that period's tips then goes on its paycheck. */
  until: v.object({ cutoffAt: Instant, periodEnd: LocalDate, payday: LocalDate }),
  /** Why no payout can start. */
  blocked: v.nullable(PayoutBlock),
  /** After a password reset or a relink, teammate sends wait until then. */
  sendsHeldUntil: v.nullable(Instant),
  /** The processor moves no real money. */
  test: v.boolean(),
});
export type Balance = v.InferOutput<typeof Balance>;

export const Payday = v.object({
  periodId: v.string(),
  start: LocalDate,
  end: LocalDate,
  payday: LocalDate,
  cutoffAt: Instant,
  status: PeriodStatus,
  /** Null for history. It can still change until the period is settled. */
  statement: v.nullable(StatementFigures),
  /** The statement is a leaver's, and covers everything up to the day it was written. */
  final: v.boolean(),
  /** Shifts whose figures are provisional, and so are not in the statement. */
  provisionalShifts: v.number(),
  test: v.boolean(),
});
export type Payday = v.InferOutput<typeof Payday>;

const DestinationType = v.picklist(['card', 'bank']);

export const Destination = v.object({
  id: v.string(),
  userId: v.string(),
  type: DestinationType,
  label: v.string(),
  last4: v.string(),
  /** Usable now: neither on hold nor disabled. */
  verified: v.boolean(),
  heldUntil: v.nullable(Instant),
  /** The bank has said that the account is closed or unknown. */
  disabled: v.boolean(),
  /** When a payout made now should arrive. Null means within minutes. */
  arrivesOn: v.nullable(LocalDate),
});
export type Destination = v.InferOutput<typeof Destination>;

export const Destinations = v.object({
  items: v.array(Destination),
  /** A bank account added now would be usable from then. Null means at once. */
  newBankHeldUntil: v.nullable(Instant),
});
export type Destinations = v.InferOutput<typeof Destinations>;

const Digits = v.pipe(
  v.string(),
  v.maxLength(40),
  v.transform((typed) => typed.replace(/[\s-]/g, '')),
);

export const DestinationLabel = requiredText(limits.maxLabelLength);
export const RoutingNumber = v.pipe(Digits, v.check(isRoutingNumber, 'Invalid routing number'));
export const AccountNumber = v.pipe(Digits, v.regex(/^\d{4,17}$/, 'Invalid account number: expected 4 to 17 digits'));

export const BankAccountRequest = v.object({
  label: DestinationLabel,
  routingNumber: RoutingNumber,
  accountNumber: AccountNumber,
  accountType: v.optional(v.picklist(['checking', 'savings']), 'checking'),
  password: Password,
});
export type BankAccountRequest = v.InferOutput<typeof BankAccountRequest>;

export const RenameDestinationRequest = v.object({ label: DestinationLabel });

export const PayoutRequest = v.variant('type', [
  v.object({ type: v.literal('early'), amount: Cents, destinationId: Id }),
  v.object({ type: v.literal('peer'), amount: Cents, recipientId: Id, note: v.nullish(text(limits.maxNoteLength)) }),
]);
export type PayoutRequest = v.InferOutput<typeof PayoutRequest>;

export const Payout = v.object({
  id: v.string(),
  type: v.picklist(['early', 'peer']),
  /** `in` for what a teammate sent to the reader. */
  direction: v.picklist(['out', 'in']),
  /** Of these two, only the reader's own id is given. */
  userId: v.nullable(v.string()),
  recipientUserId: v.nullable(v.string()),
  amount: Cents,
  feeCents: Cents,
  destinationId: v.nullable(v.string()),
  destination: v.nullable(v.object({ type: DestinationType, label: v.string(), last4: v.string() })),
  recipientId: v.nullable(v.string()),
  /** The other person in a teammate send. */
  teammateName: v.nullable(v.string()),
  note: v.nullable(v.string()),
  status: v.picklist(payoutStatuses),
  failureReason: v.nullable(v.picklist(failureReasons)),
  timeline: v.array(v.object({ status: v.picklist(payoutStatuses), at: Instant })),
  reference: v.string(),
  /** Null means within minutes. */
  arrivesOn: v.nullable(LocalDate),
  createdAt: Instant,
  settledAt: v.nullable(Instant),
  test: v.boolean(),
});
export type Payout = v.InferOutput<typeof Payout>;

export const Coworker = v.object({ id: v.string(), displayName: v.string(), role: v.string() });
export type Coworker = v.InferOutput<typeof Coworker>;
