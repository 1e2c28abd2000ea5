import { randomUUID } from 'node:crypto';

import { Cents } from '@tiptrack/core';
import * as v from 'valibot';

import { OperatorError } from '../../platform/errors.ts';
import { accepting, answerReader, createOutbound, type OutboundOptions } from '../../platform/outbound.ts';
import type { BankAccount, Transfer } from '../processor.ts';
import { type Rail, rails, realTime, RealTimeTransfer } from './transfers.ts';

const name = 'Increase';
const read = answerReader(name, OperatorError);

const listOf = <Item extends v.GenericSchema>(item: Item) => v.object({ data: v.array(item) });
const Bank = v.object({ ach_transfers: v.string(), real_time_payments_transfers: v.string() });
const AccountNumber = v.object({ id: v.string(), status: v.string() });
const Problem = v.object({ type: v.string() });

export type IncreaseApi = ReturnType<typeof createIncreaseApi>;

export function createIncreaseApi(apiKey: string, options: Pick<OutboundOptions, 'baseUrl' | 'signal' | 'timeoutMs'>) {
  const http = createOutbound({ ...options, name, headers: { authorization: `Bearer ${apiKey}` } }, OperatorError);

  return {
    async bank(routing_number: string) {
      const answer = await http.get('/routing_numbers', { params: { routing_number }, ...accepting(400) });
      return answer.status === 200 ? read(listOf(Bank), answer).data[0] : undefined;
    },

    /** The account's id, or null if Increase refuses the numbers. */
    async addExternalAccount(account: BankAccount, description: string) {
      const body = {
        routing_number: account.routingNumber,
        account_number: account.accountNumber,
        funding: account.accountType,
        account_holder: 'individual',
        description,
      };
      const headers = { 'idempotency-key': randomUUID() };
      const answer = await http.post('/external_accounts', body, { headers, ...accepting(400) });
      return answer.status === 200 ? read(v.object({ id: v.string() }), answer).id : null;
    },

    /** Null if there is no such account. */
    async balance(accountId: string): Promise<Cents | null> {
      const answer = await http.get(`/accounts/${encodeURIComponent(accountId)}/balance`, accepting(404));
      return answer.status === 200 ? read(v.object({ available_balance: Cents }), answer).available_balance : null;
    },

    /** Real-time transfers are sent from one of the account's numbers, not from the account. */
    async accountNumberId(account_id: string) {
      const answer = await http.get('/account_numbers', { params: { account_id } });
      return read(listOf(AccountNumber), answer).data.find(({ status }) => status === 'active')?.id;
    },

    async rejectedRealTimeTransfers(external_account_id: string) {
      const params = { external_account_id, 'status.in': 'rejected' };
      return read(listOf(RealTimeTransfer), await http.get(realTime.path, { params })).data;
    },

    async find(key: string): Promise<Transfer | null> {
      for (const rail of rails) {
        const answer = await http.get(rail.path, { params: { idempotency_key: key } });
        const found = read(listOf(rail.Answer), answer).data.find((each) => each.key === key);
        if (found) return found.transfer;
      }
      return null;
    },

    async keyOf(rail: Rail, transferId: string): Promise<string | null> {
      return read(rail.Answer, await http.get(`${rail.path}/${encodeURIComponent(transferId)}`)).key;
    },

    /** `refused` is Increase's own word that this request made no transfer. Any other failure throws. */
    async send(rail: Rail, key: string, body: object): Promise<Transfer | 'refused' | 'keyUsed'> {
      const headers = { 'idempotency-key': key };
      const answer = await http.post(rail.path, body, { headers, ...accepting(400, 403, 404, 409) });
      if (answer.status === 200) return read(rail.Answer, answer).transfer;
      return read(Problem, answer).type === 'idempotency_key_already_used_error' ? 'keyUsed' : 'refused';
    },
  };
}
