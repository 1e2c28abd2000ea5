import { type SelectQueryBuilder, sql } from 'kysely';

import type { Context } from '../platform/context.ts';
import type { Db } from '../platform/database/engine.ts';
import { prepared } from '../platform/database/prepared.ts';
import { anyOf } from '../platform/database/sql.ts';
import type { Tables } from '../platform/database/tables.ts';

/** Whatever changes a balance holds its employment's row. Always in one order, so that nothing deadlocks. */
export async function lockBalances({ db }: Context, which: { ids: readonly string[] } | { workplaceId: string }) {
  if ('ids' in which && which.ids.length === 0) return;
  await db
    .selectFrom('employments')
    .select('id')
    .where((eb) => ('ids' in which ? eb('id', '=', anyOf(which.ids)) : eb('workplaceId', '=', which.workplaceId)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export type WhenHeld = 'wait' | 'skip';

/** The same lock for a hot path. It travels with the statement that follows, which asks `isLocked` what it got. */
export function lockAndNote<Params extends object>(
  whenHeld: WhenHeld,
  find: (db: Db, params: Params) => SelectQueryBuilder<Tables, 'employments', object>,
) {
  return prepared((db, params: Params) => {
    const ids = find(db, params).select('employments.id').orderBy('employments.id').forNoKeyUpdate('employments');
    const locked = whenHeld === 'skip' ? ids.skipLocked() : ids;
    return db.selectNoFrom(sql`set_config('tiptrack.locked', array(${locked})::text, true)`.as('locked'));
  }, 'write');
}

export const isLocked = sql<boolean>`employments.id = any(current_setting('tiptrack.locked')::uuid[])`;
