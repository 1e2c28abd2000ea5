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

const lockEmployments = prepared((db, asker: Asker) =>
  selectEmployments(db, asker).orderBy('employments.id').forNoKeyUpdate('employments'),
);

/** The same lock, taken by the statement that finds the asker's employment. */
export async function lockOwnBalance({ db }: Context, asker: Asker): Promise<Employment> {
  return ofOneWorkplace(await lockEmployments(db, asker), asker);
}
