import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { later, secondMs } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { enqueue } from '../platform/jobs/jobs.ts';

export const leaseMs = 30 * secondMs;

export interface Lease {
  cursor: string | null;
  /** Throws if the lease has passed to another process, which undoes the transaction that it is called in. */
  saveCursor(context: Context, cursor: string | null): Promise<void>;
}

/**
 * One pull at a time for a workplace, across processes, with no connection held meanwhile. A crashed holder's lease
 * runs out. Someone who finds it taken gets `busy`, and the holder pulls once more on their behalf.
 */
export async function withLease<Result>(
  context: Context,
  workplaceId: string,
  work: (lease: Lease) => Promise<Result>,
): Promise<Result | 'busy'> {
  const { clock, log } = context;
  const leaseId = randomUUID();
  const syncs = ({ db }: Context) => db.updateTable('syncs').where('workplaceId', '=', workplaceId);
  const held = (within: Context) => syncs(within).where('leaseId', '=', leaseId);

  const isTaken = sql<boolean>`coalesce(leased_until > ${clock.now()}, false)`;
  const claim = await syncs(context)
    .set({
      pullWanted: isTaken,
      leaseId: sql`case when ${isTaken} then lease_id else ${leaseId} end`,
      leasedUntil: sql`case when ${isTaken} then leased_until else ${later(clock.now(), leaseMs)} end`,
    })
    .returning(['leaseId', 'cursor'])
    .executeTakeFirstOrThrow();
  if (claim.leaseId !== leaseId) return 'busy';

  const renew = () =>
    held(context)
      .set({ leasedUntil: later(clock.now(), leaseMs) })
      .execute();
  const renewal = setInterval(
    () => void renew().catch((err: unknown) => log.warn({ err }, 'lease not renewed')),
    leaseMs / 3,
  );
  try {
    return await work({
      cursor: claim.cursor,
      async saveCursor(within, cursor) {
        const { numUpdatedRows } = await held(within).set({ cursor }).executeTakeFirstOrThrow();
        if (numUpdatedRows === 0n) throw new Error('Another process has taken over this sync.');
      },
    });
  } finally {
    clearInterval(renewal);
    const released = await held(context)
      .set({ leaseId: null, leasedUntil: null })
      .returning('pullWanted')
      .executeTakeFirst();
    if (released?.pullWanted) await enqueue(context, 'pull-shifts', [{ workplaceId }]);
  }
}
