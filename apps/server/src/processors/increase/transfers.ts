import { businessDayOf, type FailureReason } from '@tiptrack/core';
import * as v from 'valibot';

import type { Transfer } from '../processor.ts';

// Increase's answers repeat the account number. These shapes drop it, and nothing else reads an answer.
const common = { idempotency_key: v.nullable(v.string()), status: v.string() };
const federalReserveClock = { timezone: 'America/New_York', dayStartsAt: '00:00' };

/** ACH's return codes, and the real-time network's words for the same. */
const codesByReason: [FailureReason, string[]][] = [
  ['accountClosed', ['R02', 'R12', 'R14', 'R15', 'account_closed', 'end_customer_deceased']],
  [
    'accountUnknown',
    [
      'R03',
      'R04',
      'R13',
      'R28',
      'invalid_creditor_account_number',
      'invalid_creditor_financial_institution_identifier',
    ],
  ],
  ['accountFrozen', ['R16', 'account_blocked']],
  ['accountRefused', ['R20', 'R23', 'amount_exceeds_bank_limits']],
];
const reasonFor = (code = '') => codesByReason.find(([, codes]) => codes.includes(code))?.[0];

const AchTransfer = v.object({
  ...common,
  submission: v.nullable(v.object({ expected_funds_settlement_at: v.pipe(v.string(), v.toDate()) })),
  settlement: v.nullable(v.object({})),
  return: v.nullable(v.object({ raw_return_reason_code: v.string() })),
});

/** No status means paid: a transfer stays `submitted`, and gains a `settlement`. */
function achOutcome({ status, submission, settlement, ...rest }: v.InferOutput<typeof AchTransfer>): Transfer {
  if (status === 'returned') {
    return { state: 'returned', reason: reasonFor(rest.return?.raw_return_reason_code) ?? 'returned' };
  }
  if (status === 'rejected' || status === 'canceled') return { state: 'failed', reason: 'declined' };
  return {
    state: status === 'submitted' && settlement ? 'paid' : 'processing',
    ...(submission && { arrivesOn: businessDayOf(submission.expected_funds_settlement_at, federalReserveClock) }),
  };
}

export const RealTimeTransfer = v.object({
  ...common,
  rejection: v.nullable(v.object({ reject_reason_code: v.string() })),
});
type RealTimeTransfer = v.InferOutput<typeof RealTimeTransfer>;

function realTimeOutcome({ status, rejection }: RealTimeTransfer): Transfer {
  if (status !== 'rejected' && status !== 'canceled') return { state: status === 'complete' ? 'paid' : 'processing' };
  return { state: 'failed', reason: reasonFor(rejection?.reject_reason_code) ?? 'declined' };
}

/** The bank is on the real-time network, but this account is not. */
export const showsAchOnly = ({ rejection }: RealTimeTransfer) =>
  [
    'invalid_creditor_account_type',
    'transaction_forbidden',
    'transaction_type_not_supported',
    'unsupported_message_for_recipient',
  ].includes(rejection?.reject_reason_code ?? '');

/** One way of sending money. */
export interface Rail {
  /** As events name its transfers. */
  objectType: string;
  path: string;
  Answer: v.GenericSchema<unknown, { key: string | null; transfer: Transfer }>;
}

export const ach: Rail = {
  objectType: 'ach_transfer',
  path: '/ach_transfers',
  Answer: v.pipe(
    AchTransfer,
    v.transform((answer) => ({ key: answer.idempotency_key, transfer: achOutcome(answer) })),
  ),
};

export const realTime: Rail = {
  objectType: 'real_time_payments_transfer',
  path: '/real_time_payments_transfers',
  Answer: v.pipe(
    RealTimeTransfer,
    v.transform((answer) => ({ key: answer.idempotency_key, transfer: realTimeOutcome(answer) })),
  ),
};

export const rails = [ach, realTime];
