import { sql } from 'kysely';

import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/database/prepared.ts';
import { anyOf } from '../platform/database/sql.ts';
import { type Asker, belongsTo } from '../workplaces/employments.ts';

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

export type SignedInAsker = Asker & { sessionId: string };

const lockAndNote = prepared((db, asker: SignedInAsker) => {
  const own = db
    .selectFrom('employments')
    .select('id')
    .where((eb) => belongsTo(eb, asker))
    .where((eb) => eb.exists(db.selectFrom('sessions').where('id', '=', asker.sessionId)))
    .orderBy('id')
    .forNoKeyUpdate();
  return db.selectNoFrom(sql`set_config('tiptrack.locked', array(${own})::text, true)`.as('locked'));
}, 'lock');

/** The same lock on the asker's employments, if their sign-in is alive. It travels with the statement that follows. */
export async function lockOwnBalance({ db }: Context, asker: SignedInAsker): Promise<void> {
  await lockAndNote(db, asker);
}

/** For that following statement, which must not see an employment that was linked after the lock was taken. */
export const isLocked = sql<boolean>`employments.id = any(current_setting('tiptrack.locked')::uuid[])`;
