import { Webhook } from 'standardwebhooks';
import * as v from 'valibot';

import { OperatorError } from '../../platform/errors.ts';
import { BaseUrl, type OutboundOptions, Secret } from '../../platform/outbound.ts';
import type { PayoutProcessor } from '../processor.ts';
import { createIncreaseApi } from './api.ts';
import { bankText, payOnce } from './payouts.ts';
import { rails } from './transfers.ts';

export const IncreaseVariables = v.object({
  INCREASE_API_KEY: Secret,
  INCREASE_WEBHOOK_SECRET: Secret,
  INCREASE_URL: v.optional(BaseUrl, 'https://api.increase.com'),
});

const Event = v.object({ associated_object_type: v.string(), associated_object_id: v.string() });

export function createIncrease(
  variables: v.InferOutput<typeof IncreaseVariables>,
  options: Pick<OutboundOptions, 'signal' | 'timeoutMs'> = {},
): PayoutProcessor {
  const api = createIncreaseApi(variables.INCREASE_API_KEY, { ...options, baseUrl: variables.INCREASE_URL });
  // Increase signs with the secret as it is written, where the standard would first decode it.
  const webhook = new Webhook(variables.INCREASE_WEBHOOK_SECRET, { format: 'raw' });

  return {
    name: 'increase',
    test: new URL(variables.INCREASE_URL).hostname === 'sandbox.increase.com',

    async addBankAccount(account) {
      const bank = await api.bank(account.routingNumber);
      if (bank?.ach_transfers !== 'supported') return null;
      const token = await api.addExternalAccount(account, bankText(account.holderName, 200, 'Employee'));
      return token === null ? null : { token, instant: bank.real_time_payments_transfers === 'supported' };
    },

    createPayout: (key, destination, amount) => payOnce(api, key, destination, amount),
    getStatus: (key) => api.find(key),

    async readCallback({ headers, rawBody }) {
      let event: unknown;
      try {
        event = webhook.verify(rawBody, headers as Record<string, string>);
      } catch {
        return 'forged';
      }
      if (!v.is(Event, event)) return null;
      const rail = rails.find(({ objectType }) => objectType === event.associated_object_type);
      const key = rail && (await api.keyOf(rail, event.associated_object_id));
      return key ? { key } : null;
    },

    async fundingBalance(fundingAccountId) {
      const balance = await api.balance(fundingAccountId);
      if (balance === null) throw new OperatorError('Increase has no account with this fundingAccountId');
      return balance;
    },
  };
}
