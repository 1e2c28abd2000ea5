import * as v from 'valibot';

import { accepting, createHttp, createReader } from '../http.ts';
import { allPages } from '../time-clock/vendor.ts';
import { TipSystemError } from '../tip-system.ts';
import type { SquareConfig } from './config.ts';
import { Errors, Locations, type Order, Orders, Payments, Refunds, Team, Timecards, WholeTimecard } from './shapes.ts';

const name = 'Square';
const read = createReader(name);

const ordersPerRequest = 100;
const timecardPath = (id: string) => `/v2/labor/timecards/${encodeURIComponent(id)}`;

export type SquareApi = ReturnType<typeof createSquareApi>;

export function createSquareApi({ url, token, timeoutMs, locationId }: SquareConfig, signal?: AbortSignal) {
  const headers = { authorization: `Bearer ${token}`, 'square-version': '2025-08-20' };
  const http = createHttp({ name, baseUrl: url, headers, signal, timeoutMs });
  const here = { location_ids: [locationId] };

  const searchTimecards = async (query: object, cursor?: string) =>
    read(Timecards, await http.post('/v2/labor/timecards/search', { query, limit: 200, cursor }));

  return {
    locations: async () => read(Locations, await http.get('/v2/locations')).locations,

    team: () =>
      allPages(name, async (cursor) => {
        const search = { query: { filter: here }, limit: 200, cursor };
        const page = read(Team, await http.post('/v2/team-members/search', search));
        return { items: page.team_members, next: page.cursor };
      }),

    timecardsStartedSince: (since: Date) =>
      allPages(name, async (cursor) => {
        const filter = { ...here, start: { start_at: since.toISOString() } };
        const page = await searchTimecards({ filter, sort: { field: 'CREATED_AT', order: 'ASC' } }, cursor);
        return { items: page.timecards, next: page.cursor };
      }),

    /** There is no filter for this, so the newest are read until an older one turns up. */
    timecardsUpdatedSince: (since: Date) =>
      allPages(name, async (cursor) => {
        const page = await searchTimecards({ filter: here, sort: { field: 'UPDATED_AT', order: 'DESC' } }, cursor);
        const items = page.timecards.filter((timecard) => timecard.updated_at >= since);
        return { items, next: items.length === page.timecards.length ? page.cursor : null };
      }),

    payments: (filter: { begin_time: Date } | { updated_at_begin_time: Date }) =>
      allPages(name, async (cursor) => {
        // Without `location_id`, Square answers for the main location.
        const params = { ...filter, location_id: locationId, sort_order: 'ASC', limit: 100, cursor };
        const page = read(Payments, await http.get('/v2/payments', { params }));
        return { items: page.payments, next: page.cursor };
      }),

    refundsSince: (begin_time: Date) =>
      allPages(name, async (cursor) => {
        const params = { begin_time, location_id: locationId, sort_order: 'ASC', limit: 100, cursor };
        const page = read(Refunds, await http.get('/v2/refunds', { params }));
        return { items: page.refunds, next: page.cursor };
      }),

    /** Square leaves out those that it does not know. */
    async orders(ids: string[]): Promise<Map<string, Order>> {
      const [distinct, orders] = [[...new Set(ids)].filter(Boolean), new Map<string, Order>()];
      for (let from = 0; from < distinct.length; from += ordersPerRequest) {
        const order_ids = distinct.slice(from, from + ordersPerRequest);
        const answer = await http.post('/v2/orders/batch-retrieve', { order_ids }, accepting(403));
        if (answer.status === 403)
          throw new TipSystemError('The Square token needs ORDERS_READ, since gratuities are read from orders');
        for (const order of read(Orders, answer).orders) orders.set(order.id, order);
      }
      return orders;
    },

    async timecard(id: string) {
      const answer = await http.get(timecardPath(id), accepting(404));
      return answer.status === 404 ? null : read(v.object({ timecard: WholeTimecard }), answer).timecard;
    },

    /** Square's words if it refuses, otherwise null. */
    async replaceTimecard(id: string, timecard: object): Promise<string | null> {
      const answer = await http.put(timecardPath(id), { timecard }, accepting(400, 404, 409));
      return answer.status === 200 ? null : read(Errors, answer).errors[0]?.detail || 'Square refused the change.';
    },
  };
}
