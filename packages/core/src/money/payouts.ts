import { limits } from '../limits.ts';
import type { Cents } from './cents.ts';

export const payoutStatuses = ['requested', 'processing', 'paid', 'failed', 'reversed'] as const;
export type PayoutStatus = (typeof payoutStatuses)[number];

/** What a processor can say of a transfer. */
export type TransferState = 'processing' | 'paid' | 'failed' | 'returned';

export const failureReasons = [
  'declined',
  'accountClosed',
  'accountUnknown',
  'accountFrozen',
  'accountRefused',
  'employerFundsShort',
  'returned',
] as const;
export type FailureReason = (typeof failureReasons)[number];

/** The statuses a payout passes through on a report. None for one that is repeated, late or out of order. */
export function stepsAfter(status: PayoutStatus, report: TransferState): PayoutStatus[] {
  if (status === 'requested') return ['processing', ...stepsAfter('processing', report)];
  if (status === 'processing' && report !== 'processing') return [report === 'paid' ? 'paid' : 'failed'];
  if (status === 'paid' && report === 'returned') return ['reversed'];
  return [];
}

/** Why an amount cannot be paid out, for the form and the server alike. */
export function amountRefusal(amount: Cents, room: { available: Cents; dailyRemaining: Cents }) {
  if (amount < limits.minPayoutCents) return 'below_minimum';
  if (amount > room.available) return 'exceeds_available';
  if (amount > room.dailyRemaining) return 'exceeds_daily_limit';
  return null;
}

export function isRoutingNumber(digits: string): boolean {
  if (!/^\d{9}$/.test(digits) || digits === '000000000') return false;
  const weights = [3, 7, 1, 3, 7, 1, 3, 7, 1];
  return weights.reduce((sum, weight, place) => sum + weight * Number(digits[place]), 0) % 10 === 0;
}
