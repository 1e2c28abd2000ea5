import { createHmac, randomUUID } from 'node:crypto';

import { Refused, serve } from './serve.ts';

const stamp = '2027-01-06T18:00:00Z';
const nulls = (...fields) => Object.fromEntries(fields.map((field) => [field, null]));
const problem = (status, type, more = {}) => ({ status, type, title: type, detail: null, ...more });
const refuse = (status, type, more) => new Refused(status, problem(status, type, more));
const listOf = (data) => ({ data, next_cursor: null });

export const banks = { achOnly: '121042882', realTime: '231380104', wiresOnly: '091400606', unknown: '101050001' };
export const fundingAccountId = 'account_harbor';

const achTransfer = (body) => ({
  ...nulls('addenda', 'company_descriptive_date', 'company_discretionary_data', 'inbound_funds_hold'),
  ...nulls('individual_id', 'return', 'settlement'),
  type: 'ach_transfer',
  network: 'ach',
  company_id: '1234567890',
  destination_account_holder: 'individual',
  funding: 'checking',
  notifications_of_change: [],
  preferred_effective_date: { date: null, settlement_schedule: 'same_day' },
  ...body,
});

const realTimeTransfer = (body) => ({
  ...nulls('rejection', 'ultimate_creditor_name', 'ultimate_debtor_name'),
  type: 'real_time_payments_transfer',
  ...body,
});

function transferRoutes(state, path, type, make) {
  const matches = (query) => (transfer) =>
    transfer.type === type &&
    Object.entries(query).every(([name, value]) => transfer[name.replace('.in', '')] === value);

  return {
    [`GET ${path}`]: ({ query }) => listOf(state.listsLag ? [] : state.transfers.filter(matches(query))),
    [`GET ${path}/:id`]: ({ params }) => state.transfers.find(({ id }) => id === params.id),
    [`POST ${path}`]({ headers, body }) {
      const idempotency_key = headers['idempotency-key'];
      const earlier = state.transfers.find((each) => each.idempotency_key === idempotency_key);
      if (earlier && matches(body)(earlier)) return earlier;
      if (earlier) throw refuse(409, 'idempotency_key_already_used_error', { resource_id: earlier.id });
      if (state.closedRails.includes(type)) throw refuse(403, 'private_feature_error');
      if (body.amount > state.balance) throw refuse(409, 'invalid_operation_error');

      const { account_number, routing_number } = state.accounts.find(({ id }) => id === body.external_account_id);
      const transfer = make({
        ...nulls('acknowledgement', 'approval', 'cancellation', 'created_by', 'submission'),
        ...nulls('pending_transaction_id', 'transaction_id'),
        id: `${type}_${state.transfers.length}`,
        status: 'pending_submission',
        created_at: stamp,
        currency: 'USD',
        account_id: fundingAccountId,
        account_number,
        routing_number,
        idempotency_key,
        ...body,
      });
      state.balance -= body.amount;
      state.transfers.push(transfer);
      return transfer;
    },
  };
}

const routesOver = (state) => ({
  ...transferRoutes(state, '/ach_transfers', 'ach_transfer', achTransfer),
  ...transferRoutes(state, '/real_time_payments_transfers', 'real_time_payments_transfer', realTimeTransfer),

  'GET /routing_numbers'({ query: { routing_number } }) {
    if (routing_number === banks.unknown) return listOf([]);
    const support = (has) => (has ? 'supported' : 'not_supported');
    const rails = {
      ach_transfers: support(routing_number !== banks.wiresOnly),
      real_time_payments_transfers: support(routing_number === banks.realTime),
      fednow_transfers: support(false),
      wire_transfers: support(true),
    };
    return listOf([{ type: 'routing_number', name: 'Pier Bank', routing_number, ...rails }]);
  },
  'POST /external_accounts'({ headers, body }) {
    const idempotency_key = headers['idempotency-key'];
    const earlier = state.accounts.find((each) => each.idempotency_key === idempotency_key);
    if (earlier) return earlier;
    const id = `external_account_${state.accounts.length}`;
    state.accounts.push({
      ...body,
      id,
      idempotency_key,
      type: 'external_account',
      status: 'active',
      created_at: stamp,
    });
    return state.accounts.at(-1);
  },
  'GET /account_numbers': () => listOf(state.accountNumbers),
  'GET /accounts/:id/balance'({ params }) {
    if (params.id !== fundingAccountId) throw refuse(404, 'object_not_found_error');
    const balances = { available_balance: state.balance, current_balance: state.balance + 999 };
    return { type: 'balance_lookup', account_id: params.id, loan: null, ...balances };
  },
});

const submission = {
  administrative_returns_expected_by: '2027-01-12T11:00:00Z',
  effective_date: '2027-01-07',
  // The evening of the 7th in New York.
  expected_funds_settlement_at: '2027-01-08T00:30:00Z',
  expected_settlement_schedule: 'future_dated',
  submitted_at: stamp,
  trace_number: '1',
};

/** What can become of a transfer: pass one to `advance`. */
export const steps = {
  submitted: { status: 'submitted', submission },
  settled: { status: 'submitted', submission, settlement: { settled_at: stamp } },
  complete: { status: 'complete' },
  returned: (raw_return_reason_code, return_reason_code) => ({
    status: 'returned',
    return: {
      raw_return_reason_code,
      return_reason_code,
      created_at: stamp,
      trace_number: '1',
      transaction_id: 'transaction_1',
      transfer_id: 'ach_transfer_0',
    },
  }),
  rejected: (reject_reason_code) => ({
    status: 'rejected',
    rejection: { reject_reason_code, reject_reason_additional_information: null, rejected_at: stamp },
  }),
};

const webhookSecret = 'an-increase-shared-secret';

export function signedEvent({ type, id }, at = new Date()) {
  const event = { type: 'event', category: `${type}.updated`, associated_object_type: type, associated_object_id: id };
  const [rawBody, messageId, seconds] = [JSON.stringify(event), randomUUID(), Math.floor(at.getTime() / 1000)];
  const signature = createHmac('sha256', webhookSecret).update(`${messageId}.${seconds}.${rawBody}`).digest('base64');
  const headers = {
    'webhook-id': messageId,
    'webhook-timestamp': `${seconds}`,
    'webhook-signature': `v1,${signature}`,
  };
  return { headers, rawBody };
}

export async function fakeIncrease() {
  const state = {
    balance: 100_000,
    accountNumbers: [
      { id: 'account_number_old', status: 'canceled' },
      { id: 'account_number_1', status: 'active' },
    ],
    accounts: [],
    transfers: [],
    /** Kinds of transfer that this customer may not make. */
    closedRails: [],
    /** Lists do not show new transfers yet. */
    listsLag: false,
  };
  const server = await serve({
    vendor: 'increase',
    routes: routesOver(state),
    refusals: {
      401: problem(401, 'invalid_api_key_error', { reason: 'no_credential' }),
      429: problem(429, 'rate_limited_error'),
    },
    // The saved spec is cut down, and lacks this route. Its shape is from Increase's reference.
    beyondSpec: ['GET /account_numbers'],
  });

  return Object.assign(state, server, {
    env: { INCREASE_URL: server.url, INCREASE_API_KEY: server.token, INCREASE_WEBHOOK_SECRET: webhookSecret },
    /** Moves the newest transfer on, and gives the webhook that tells of it. */
    advance: (step) => signedEvent(Object.assign(state.transfers.at(-1), step)),
  });
}
