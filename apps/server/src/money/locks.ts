import { checkSignIn } from '../accounts/authentication.ts';
import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/database/prepared.ts';
import { anyOf } from '../platform/database/sql.ts';
import { type Asker, type Employment, ofOneWorkplace, selectEmployments } from '../workplaces/employments.ts';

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

const lockEmployments = prepared((db, asker: SignedInAsker) =>
  selectEmployments(db, asker)
    .where((eb) => eb.exists(db.selectFrom('sessions').where('id', '=', asker.sessionId)))
    .orderBy('employments.id')
    .forNoKeyUpdate('employments'),
);

/** The same lock, taken by the statement that finds the asker's employment and checks that their sign-in is alive. */
export async function lockOwnBalance(context: Context, asker: SignedInAsker): Promise<Employment> {
  const locked = await lockEmployments(context.db, asker);
  if (locked.length === 0) await checkSignIn(context, asker.sessionId);
  return ofOneWorkplace(locked, asker);
}
