import { createHmac, randomUUID } from 'node:crypto';

import { pageOf, Refused, serve } from './serve.ts';

const errors = (category, code, detail) => ({ errors: [{ category, code, detail }] });
export const usd = (amount) => ({ amount, currency: 'USD' });
const ordersRoute = 'POST /v2/orders/batch-retrieve';
const isFrom = (instant, from) => !from || new Date(instant) >= new Date(from);

/** Square leaves out an empty list, and the cursor of the last page. */
function listAs(key, all, cursor) {
  const { items, next } = pageOf(all, cursor);
  return { ...(items.length > 0 && { [key]: items }), ...(next && { cursor: next }) };
}

function routesOver(state, now) {
  function timecardAt(id) {
    const timecard = state.timecards.find((each) => each.id === id);
    if (!timecard) throw new Refused(404, errors('INVALID_REQUEST_ERROR', 'NOT_FOUND', 'No such timecard.'));
    return timecard;
  }

  return {
    'GET /v2/locations': () => ({ locations: state.locations }),
    'POST /v2/team-members/search': ({ body }) => listAs('team_members', state.team, body.cursor),

    'POST /v2/labor/timecards/search'({ body: { query, cursor } }) {
      const field = query.sort.field.toLowerCase();
      const found = state.timecards
        .filter((each) => query.filter.location_ids.includes(each.location_id))
        .filter((each) => isFrom(each.start_at, query.filter.start?.start_at))
        .toSorted((a, b) => a[field].localeCompare(b[field]) * (query.sort.order === 'DESC' ? -1 : 1));
      return listAs('timecards', found, cursor);
    },
    'GET /v2/labor/timecards/:id': ({ params }) => ({ timecard: timecardAt(params.id) }),
    'PUT /v2/labor/timecards/:id'({ params, body: { timecard } }) {
      const stored = timecardAt(params.id);
      const refusal = timecard.version === stored.version ? state.refusal : 'The version is stale.';
      if (refusal) throw new Refused(400, errors('INVALID_REQUEST_ERROR', 'BAD_REQUEST', refusal));
      const replaced = { ...timecard, version: stored.version + 1, updated_at: now().toISOString() };
      state.timecards[state.timecards.indexOf(stored)] = replaced;
      return { timecard: replaced };
    },

    'GET /v2/payments'({ query }) {
      const found = state.payments
        .filter((each) => each.location_id === (query.location_id ?? 'MAIN'))
        .filter((each) => isFrom(each.created_at, query.begin_time))
        .filter((each) => isFrom(each.updated_at, query.updated_at_begin_time));
      return listAs('payments', found, query.cursor);
    },
    'GET /v2/refunds'({ query }) {
      const found = state.refunds
        .filter((each) => each.location_id === query.location_id)
        .filter((each) => isFrom(each.created_at, query.begin_time));
      return listAs('refunds', found, query.cursor);
    },

    [ordersRoute]({ body: { order_ids } }) {
      if (order_ids.length === 0 || order_ids.length > 100)
        throw new Refused(400, errors('INVALID_REQUEST_ERROR', 'BAD_REQUEST', 'Give 1 to 100 ids.'));
      if (!state.mayReadOrders)
        throw new Refused(403, errors('AUTHENTICATION_ERROR', 'INSUFFICIENT_SCOPES', 'ORDERS_READ is needed.'));
      const orders = state.orders.filter(({ id }) => order_ids.includes(id));
      return orders.length > 0 ? { orders } : {};
    },
  };
}

export const serviceCharge = (amount, { tax = 0, type = 'AUTO_GRATUITY' } = {}) => ({
  type,
  applied_money: usd(amount),
  total_tax_money: usd(tax),
  total_money: usd(amount + tax),
});

/** Unlike a payment's, a tender's amount includes the tip. */
const tenderOf = ({ id, source_type, status, amount_money, tip_money }) => ({
  id,
  type: source_type,
  amount_money: usd(amount_money.amount + tip_money.amount),
  tip_money,
  ...(source_type === 'CARD' && { card_details: { status: status === 'CANCELED' ? 'VOIDED' : 'CAPTURED' } }),
});

const member = (id, given_name, email_address, job_title) => ({
  id,
  given_name,
  family_name: 'Reyes',
  email_address,
  status: 'ACTIVE',
  wage_setting: { job_assignments: [{ job_title, pay_type: 'HOURLY' }] },
});

export async function fakeSquare(now) {
  const state = {
    locations: [
      { id: 'MAIN', name: 'Head office', currency: 'USD' },
      { id: 'HARBOR', name: 'Harbor Grill', currency: 'USD' },
    ],
    team: [
      { ...member('ana', 'Ana', 'ana@example.com', 'Server'), reference_id: '1001' },
      member('ben', 'Ben', 'ben@example.com', 'Bartender'),
      { id: 'owner', given_name: 'Olga', is_owner: true, status: 'INACTIVE' },
    ],
    timecards: [],
    payments: [],
    refunds: [],
    orders: [],
    mayReadOrders: true,
    /** Why every update is refused, if it is. */
    refusal: null,
  };
  const server = await serve({
    vendor: 'square',
    routes: routesOver(state, now),
    // These follow the types of Square's SDK.
    beyondSpec: [ordersRoute],
    refusals: {
      401: errors('AUTHENTICATION_ERROR', 'UNAUTHORIZED', 'This request could not be authorized.'),
      429: errors('RATE_LIMIT_ERROR', 'RATE_LIMITED', 'Too many requests.'),
    },
  });
  const webhookSecret = 'square-signature-key';
  const here = () => ({ location_id: 'HARBOR', team_member_id: 'ana', updated_at: now().toISOString() });

  return Object.assign(state, server, {
    config: { kind: 'square', url: server.url, token: server.token, locationId: 'HARBOR', webhookSecret },

    addTimecard(id, start_at, end_at, fields = {}) {
      const times = { start_at, created_at: start_at, ...(end_at && { end_at }), status: end_at ? 'CLOSED' : 'OPEN' };
      state.timecards.push({ id, ...here(), ...times, version: 1, wage: { title: 'Server' }, ...fields });
    },
    addPayment(id, created_at, tip, fields = {}) {
      const paid = { status: 'COMPLETED', source_type: 'CARD', amount_money: usd(5000), tip_money: usd(tip) };
      state.payments.push({ id, ...here(), created_at, ...paid, ...fields });
    },
    /** The bill that these payments paid. */
    addOrder(id, paymentIds, service_charges, fields = {}) {
      const payments = state.payments.filter((payment) => paymentIds.includes(payment.id));
      for (const payment of payments) payment.order_id = id;
      state.orders.push({ id, location_id: 'HARBOR', service_charges, tenders: payments.map(tenderOf), ...fields });
    },
    /** Of a plain amount, unless `itemized` says what was returned. */
    addRefund(payment_id, amount, itemized?) {
      const id = `r${state.refunds.length}`;
      const payment = state.payments.find((each) => each.id === payment_id);
      const made = { ...here(), created_at: now().toISOString(), status: 'COMPLETED', amount_money: usd(amount) };
      state.refunds.push({ id, payment_id, order_id: `order of ${id}`, ...made });
      const returned = {
        return_line_items: [{ quantity: '1', item_type: itemized ? 'ITEM' : 'CUSTOM_AMOUNT' }],
        ...(itemized?.gratuity && { return_service_charges: [serviceCharge(itemized.gratuity)] }),
      };
      const return_amounts = { total_money: usd(amount), tip_money: usd(itemized?.tip ?? 0) };
      state.orders.push({ id: `order of ${id}`, location_id: 'HARBOR', returns: [returned], return_amounts });
      this.change(payment_id, { refunded_money: usd((payment.refunded_money?.amount ?? 0) + amount) });
    },
    deleteTimecard(id) {
      state.timecards = state.timecards.filter((each) => each.id !== id);
    },
    change(id, fields) {
      const item = [...state.timecards, ...state.payments].find((each) => each.id === id);
      Object.assign(item, fields, { updated_at: now().toISOString() }, item.version && { version: item.version + 1 });
    },
    webhook(url) {
      const rawBody = JSON.stringify({ type: 'payment.updated', event_id: randomUUID() });
      const signature = createHmac('sha256', webhookSecret).update(url).update(rawBody).digest('base64');
      return { url, rawBody, headers: { 'x-square-hmacsha256-signature': signature } };
    },
  });
}
