import { sql } from 'kysely';

import { dayMs, hourMs, later, minuteMs } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/errors.ts';
import { digestOf } from './tokens.ts';

/** A whole restaurant shares one network address, so the tight limits are by e-mail and those by address are wide. */
const throttles = {
  passwordsByEmailAndAddress: { max: 10, windowMs: 15 * minuteMs },
  passwordsByEmail: { max: 50, windowMs: hourMs },
  passwordsByAddress: { max: 500, windowMs: 15 * minuteMs },
  passwordsWhileSignedIn: { max: 10, windowMs: 15 * minuteMs },
  codeTriesByEmail: { max: 10, windowMs: dayMs },
  codeTriesByAddress: { max: 1000, windowMs: hourMs },
  mailsByEmail: { max: 6, windowMs: hourMs },
  mailsByAddress: { max: 1000, windowMs: hourMs },
  helpByUser: { max: 5, windowMs: hourMs },
};

export type Attempt = Partial<Record<keyof typeof throttles, string>>;

function countersOf({ keys }: Context, attempt: Attempt) {
  return Object.entries(attempt).map(([name, who]) => ({
    ...throttles[name as keyof typeof throttles],
    key: digestOf(keys, 'throttle', `${name} ${who}`),
  }));
}

/**
 * Counts an attempt before it is judged, in the database, so that neither parallel requests nor other processes get
 * extra tries. It stops at the first limit reached: one person hammering uses up nobody else's allowance.
 */
export async function countAttempt(context: Context, attempt: Attempt): Promise<void> {
  const now = context.clock.now();
  for (const { key, max, windowMs } of countersOf(context, attempt)) {
    const hasLapsed = sql`throttles.resets_at <= ${now}`;
    const { count } = await context.db
      .insertInto('throttles')
      .values({ key, count: 1, resetsAt: later(now, windowMs) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${hasLapsed} then 1 else least(throttles.count + 1, ${max + 1}) end`,
          resetsAt: sql`case when ${hasLapsed} then excluded.resets_at else throttles.resets_at end`,
        }),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count > max) throw new Refusal('too_many_requests', 'Too many tries. Wait a while and try again.');
  }
}

/** Only wrong tries count, so a right one is taken back. */
export async function forgiveAttempt(context: Context, attempt: Attempt): Promise<void> {
  for (const { key } of countersOf(context, attempt)) {
    await context.db
      .updateTable('throttles')
      .set({ count: sql`greatest(count - 1, 0)` })
      .where('key', '=', key)
      .execute();
  }
}
