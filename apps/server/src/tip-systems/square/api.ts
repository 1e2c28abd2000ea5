import * as v from 'valibot';

import { accepting, createHttp, createReader } from '../http.ts';
import { allPages, Timestamp } from '../time-clock/vendor.ts';
import type { SquareConfig } from './config.ts';

const name = 'Square';
const read = createReader(name);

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
const WholeTimecard = v.looseObject({ version: v.number(), declared_cash_tip_money: Money });

const Payment = v.object({
  id: v.string(),
  created_at: Timestamp,
  offline_payment_details: v.nullish(v.object({ client_created_at: v.nullish(Timestamp) })),
  status: Text,
  source_type: Text,
  team_member_id: Text,
  amount_money: Money,
  tip_money: Money,
  refunded_money: Money,
});
export type Payment = v.InferOutput<typeof Payment>;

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

const Timecards = v.object({ timecards: list(Timecard), cursor: Text });
const Payments = v.object({ payments: list(Payment), cursor: Text });
const Team = v.object({ team_members: list(TeamMember), cursor: Text });
const Locations = v.object({ locations: list(v.object({ id: v.string(), name: Text, currency: Text })) });
const Errors = v.fallback(v.object({ errors: list(v.object({ detail: Text })) }), { errors: [] });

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
