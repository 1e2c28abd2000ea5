import { limits, LocalDate, text } from '@tiptrack/core';
import { Webhook as StandardWebhook } from 'standardwebhooks';
import * as v from 'valibot';

import { accepting, BaseUrl, createHttp, createReader, Secret } from './http.ts';
import { type TipSystem, type TipSystemContext, TipSystemError } from './tip-system.ts';

export const FeedConfig = v.strictObject({
  kind: v.literal('feed'),
  url: BaseUrl,
  token: Secret,
  /** Without one, every webhook is refused and the five-minute pull does it all. */
  webhookSecret: v.optional(
    v.pipe(Secret, v.regex(/^(whsec_)?[A-Za-z\d+/]+={0,2}$/, 'Expected whsec_ and then base64')),
  ),
});

const name = 'The tip system';
const maxPagesPerPull = 100_000;
const Items = v.object({ items: v.array(v.unknown()) });
const Page = v.object({
  ...Items.entries,
  cursor: v.nullish(v.union([v.string(), v.pipe(v.number(), v.toString())]), null),
  hasMore: v.nullish(v.boolean(), false),
});
const Payroll = v.object({ finalizedThrough: v.nullish(LocalDate, null) });
const Rejection = v.fallback(v.object({ reason: text(limits.maxMessageLength) }), { reason: '' });

/** A feed may leave out any route but those for staff and shifts. */
const absent = [404, 405, 501];
const done = [201, 202, 204];

/** A tip system that speaks the open feed. */
export function createFeed(config: v.InferOutput<typeof FeedConfig>, { signal }: TipSystemContext): TipSystem {
  const http = createHttp({ name, baseUrl: config.url, headers: { authorization: `Bearer ${config.token}` }, signal });
  const read = createReader(name);

  async function put(path: string, body: object): Promise<void> {
    await http.put(path, body, accepting(...done, ...absent));
  }

  return {
    live: true,
    employees: async () => read(Items, await http.get('/employees')).items,

    async rules() {
      const answer = await http.get('/rules', accepting(...absent));
      return answer.status === 200 ? read(Items, answer).items : [];
    },

    async *shifts(from) {
      let cursor = from;
      for (let count = 0; count < maxPagesPerPull; count++) {
        const page = read(Page, await http.get('/shifts', { params: { cursor: cursor ?? undefined } }));
        const next = page.cursor ?? cursor;
        yield { records: page.items, cursor: next };
        if (!page.hasMore) return;
        if (next === cursor)
          throw new TipSystemError(`${name} says that it has more shifts, but its cursor does not move.`);
        cursor = next;
      }
      throw new TipSystemError(`${name} sent more than ${maxPagesPerPull} pages of shifts in one pull.`);
    },

    async finalizedThrough() {
      const answer = await http.get('/payroll', accepting(...absent));
      return answer.status === 200 ? read(Payroll, answer).finalizedThrough : null;
    },

    cashEdits: {
      reviewed: true,
      async send({ shiftId, editId, cashTips }) {
        const path = `/shifts/${encodeURIComponent(shiftId)}/cash`;
        const answer = await http.post(path, { editId, cashTips }, accepting(...done, ...absent, 422));
        return answer.status < 300
          ? { status: 'accepted' }
          : { status: 'rejected', ...v.parse(Rejection, answer.data) };
      },
    },

    putPayout: (id, payout) => put(`/payouts/${id}`, payout),
    putStatement: (periodStart, payroll) => put(`/statements/${periodStart}`, payroll),

    isGenuine({ headers, rawBody }) {
      if (!config.webhookSecret) return false;
      try {
        new StandardWebhook(config.webhookSecret).verify(rawBody, headers as Record<string, string>);
        return true;
      } catch {
        return false;
      }
    },
  };
}
