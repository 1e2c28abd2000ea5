import { fastify } from 'fastify';

import type { Restaurant } from './restaurant.ts';
import type { Venue } from './venues.ts';

interface Options {
  token: string;
  /** Runs the manager's review after a moment, and then tells the subscriber. */
  review(shiftId: string, decide: () => void): void;
}

const maxCashCents = 1000_00;

/** The open feed, over HTTP. */
export function createFeed(venue: Venue, restaurant: Restaurant, options: Options) {
  const feed = fastify({ forceCloseConnections: true });
  const seenEdits = new Set<string>();
  feed.addHook('onRequest', (request, reply, done) => {
    if (request.headers.authorization === `Bearer ${options.token}`) done();
    else void reply.status(401).send({});
  });

  feed.get('/employees', () => ({
    items: venue.staff.map(({ employeeRef, displayName, email, role }, index) => ({
      employeeRef,
      displayName,
      email,
      role,
      active: true,
      manager: role === 'Manager',
      payrollId: String(1001 + index),
    })),
  }));
  feed.get('/rules', () => ({ items: venue.rules }));
  feed.get<{ Querystring: { cursor?: string } }>('/shifts', ({ query }) => restaurant.page(query.cursor));
  feed.get('/payroll', () => ({ finalizedThrough: null }));

  feed.post<{ Params: { shiftId: string }; Body: { editId: string; cashTips: number } }>(
    '/shifts/:shiftId/cash',
    ({ params, body }, reply) => {
      const { editId, cashTips } = body;
      const shift = restaurant.shift(params.shiftId);
      if (!shift) return reply.status(422).send({ reason: 'There is no such shift.' });
      if (cashTips > maxCashCents)
        return reply.status(422).send({ reason: 'Cash tips over $1,000 must be entered by a manager.' });

      const isPlausible = cashTips <= Math.max(100_00, (shift.sales ?? 0) / 4);
      const outcome = isPlausible
        ? { cashTips }
        : { reason: "That is over a quarter of the shift's sales. Please talk to your manager." };
      if (!seenEdits.has(editId))
        options.review(shift.shiftId, () => restaurant.answerCashEdit(shift, editId, outcome));
      seenEdits.add(editId);
      return reply.status(202).send({});
    },
  );

  // It has no screens for managers, so it has no use for these.
  for (const url of ['/payouts/:id', '/statements/:periodStart']) feed.put(url, (_, reply) => reply.status(204).send());
  return feed;
}
