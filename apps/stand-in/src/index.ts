import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';

import { addDays, periodAround, type PeriodGrid } from '@tiptrack/core';
import { Webhook } from 'standardwebhooks';

import { createFeed } from './feed.ts';
import { openRestaurant } from './restaurant.ts';
import { venues } from './venues.ts';

export { people } from './venues.ts';

interface Options {
  venue: keyof typeof venues;
  /** Where it remembers live tips and cash edits between runs. */
  dataDir?: string;
  now?: () => Date;
  reviewMs?: number;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** A rush at first, and then a pace that keeps the night's total believable. */
const delayBeforeTipMs = (count: number) => (count < 60 ? 5000 : 45_000);

/** A tip system on loopback that speaks the open feed and works out its own pools. */
export async function startStandIn({ venue: name, dataDir, now = () => new Date(), reviewMs = 3000 }: Options) {
  const venue = venues[name];
  const restaurant = openRestaurant(venue, now, dataDir && path.join(dataDir, `${name}.json`));
  const [token, webhookSecret] = [randomUUID(), `whsec_${randomBytes(24).toString('base64')}`];
  const reviews = new Map<NodeJS.Timeout, () => void>();
  let nextTip: NodeJS.Timeout | undefined;
  let subscriber: string | undefined;

  /** A webhook that is lost costs only time, since the subscriber also pulls. */
  function tell(shiftId: string): void {
    if (!subscriber) return;
    const [id, at, body] = [randomUUID(), new Date(), JSON.stringify({ type: 'shift.updated', shiftId })];
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
      'webhook-signature': new Webhook(webhookSecret).sign(id, at, body),
    };
    fetch(subscriber, { method: 'POST', headers, body, signal: AbortSignal.timeout(5000) }).catch(() => {});
  }

  function review(shiftId: string, decide: () => void): void {
    const timer = setTimeout(() => {
      reviews.delete(timer);
      decide();
      tell(shiftId);
    }, reviewMs);
    reviews.set(timer, decide);
  }

  function keepTipping(count: number): void {
    nextTip = setTimeout(() => {
      tell(restaurant.addTip());
      keepTipping(count + 1);
    }, delayBeforeTipMs(count));
  }

  const feed = createFeed(venue, restaurant, { token, review });
  const url = await feed.listen({ host: '127.0.0.1', port: 0 });
  // Far enough back for a settled payday, and for money on a period's first day.
  const startsOn = periodAround(addDays(restaurant.today(), -28), venue.settings as PeriodGrid).start;

  return {
    workplaceFile: {
      ...venue.settings,
      startsOn,
      paidOnShift: 'cash',
      managerEmail: 'office@example.com',
      tipSystem: { kind: 'feed', url, token, webhookSecret },
    },

    /** Starts the webhooks, and tonight's tips. */
    goLive(webhookUrl: string): void {
      subscriber = webhookUrl;
      restaurant.makeSlips();
      if (venue.alwaysOnShift) keepTipping(0);
    },

    async close(): Promise<void> {
      clearTimeout(nextTip);
      await feed.close();
      for (const [timer, decide] of reviews) {
        clearTimeout(timer);
        decide();
      }
    },
  };
}
