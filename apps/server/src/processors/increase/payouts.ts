import type { Cents, FailureReason } from '@tiptrack/core';

import type { PayoutDestination, Transfer } from '../processor.ts';
import type { IncreaseApi } from './api.ts';
import { ach, realTime, showsAchOnly } from './transfers.ts';

type Order = PayoutDestination & { fundingAccountId: string; amount: Cents };

/** Banks take short names in plain ASCII. */
export function bankText(text: string, maxLength: number, fallback: string): string {
  const ascii = text.normalize('NFKD').replace(/[^ -~]/g, '');
  return ascii.trim().slice(0, maxLength).trim() || fallback;
}

const achRequest = (order: Order) => ({
  account_id: order.fundingAccountId,
  external_account_id: order.token,
  amount: order.amount,
  statement_descriptor: 'Tips paid early',
  standard_entry_class_code: 'prearranged_payments_and_deposit',
  company_entry_description: 'PAYROLL',
  company_name: bankText(order.employerName, 16, 'Employer'),
  individual_name: bankText(order.holderName, 22, 'Employee'),
});

async function realTimeRequest(api: IncreaseApi, order: Order) {
  if (!order.instant || (await api.rejectedRealTimeTransfers(order.token)).some(showsAchOnly)) return null;
  const source = await api.accountNumberId(order.fundingAccountId);
  if (!source) return null;
  return {
    source_account_number_id: source,
    external_account_id: order.token,
    amount: order.amount,
    unstructured_remittance_information: 'Tips paid early',
    debtor_name: bankText(order.employerName, 140, 'Employer'),
    creditor_name: bankText(order.holderName, 140, 'Employee'),
  };
}

async function fundingProblem(api: IncreaseApi, order: Order): Promise<FailureReason | null> {
  const balance = await api.balance(order.fundingAccountId);
  if (balance === null) return 'declined';
  return balance < order.amount ? 'employerFundsShort' : null;
}

/** Both rails are given the same key, and Increase allows one object to a key, of whatever kind. */
async function send(api: IncreaseApi, key: string, order: Order): Promise<Transfer | FailureReason | 'keyUsed'> {
  const problem = await fundingProblem(api, order);
  if (problem) return problem;

  const request = await realTimeRequest(api, order);
  const atOnce = request ? await api.send(realTime, key, request) : 'refused';
  const outcome = atOnce === 'refused' ? await api.send(ach, key, achRequest(order)) : atOnce;
  // Another payout may have emptied the account since its balance was read.
  return outcome === 'refused' ? ((await fundingProblem(api, order)) ?? 'declined') : outcome;
}

export async function payOnce(
  api: IncreaseApi,
  key: string,
  destination: PayoutDestination,
  amount: Cents,
): Promise<Transfer> {
  // To Increase, a negative amount is an order to debit the employee.
  if (!(amount > 0)) throw new RangeError('A payout must be above zero');

  const earlier = await api.find(key);
  if (earlier) return earlier;

  const { fundingAccountId } = destination;
  const outcome = fundingAccountId ? await send(api, key, { ...destination, fundingAccountId, amount }) : 'declined';
  if (typeof outcome === 'object') return outcome;

  // An earlier attempt may have landed meanwhile, and be the very reason for the refusal.
  const landed = await api.find(key);
  if (landed) return landed;
  if (outcome === 'keyUsed') throw new Error('Increase knows the key of this payout, but lists no transfer for it yet');
  return { state: 'failed', reason: outcome };
}
