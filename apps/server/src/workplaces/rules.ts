import { isDeepStrictEqual } from 'node:util';

import type { FeedRule } from '@tiptrack/core/feed';

import { announce } from '../notifications/announce.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { insertRows } from '../platform/database/sql.ts';

/** By priority, then by name. */
export async function rulesOf({ db }: Context, workplaceId: string): Promise<FeedRule[]> {
  const rows = await db.selectFrom('rules').select('rule').where('workplaceId', '=', workplaceId).execute();
  return rows.map((row) => row.rule).toSorted((a, b) => a.priority - b.priority || a.name.localeCompare(b.name, 'en'));
}

/** A rule that is no longer listed stays, inactive, since old shifts still name it. */
export function applyRules(outer: Context, workplaceId: string, listed: readonly FeedRule[]): Promise<void> {
  return inTransaction(outer, async (context) => {
    const stored = new Map((await rulesOf(context, workplaceId)).map((rule) => [rule.id, rule]));
    const retired = [...stored.values()].map((rule) => ({ ...rule, active: false }));
    const changed = [...new Map([...retired, ...listed].map((rule) => [rule.id, rule])).values()]
      .filter((rule) => !isDeepStrictEqual(rule, stored.get(rule.id)))
      .map((rule) => ({ workplaceId, id: rule.id, rule }));

    await insertRows(context.db, 'rules', changed, { replaceOn: ['workplaceId', 'id'] });
    if (changed.length > 0) await announce(context, { workplaceId }, ['rules', 'shifts']);
  });
}
