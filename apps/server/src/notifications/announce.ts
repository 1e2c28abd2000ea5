import type { Topic } from '@tiptrack/core';
import { sql } from 'kysely';

import type { Context } from '../platform/context.ts';

export const liveChannel = 'live';

export interface Announcement {
  userIds: string[];
  topics: Topic[];
}

type Audience = { employmentIds: readonly string[] } | { userIds: readonly string[] } | { workplaceId: string };

// A notification's payload must stay under 8,000 bytes.
const usersPerMessage = 150;

function usersIn(audience: Audience) {
  if ('userIds' in audience) return sql`select unnest(${audience.userIds}::uuid[]) as id`;
  const which =
    'workplaceId' in audience ? sql`workplace_id = ${audience.workplaceId}` : sql`id = any(${audience.employmentIds})`;
  return sql`select user_id as id from employments where user_id is not null and ${which}`;
}

/** Tells these people's open apps what to refetch, through any process, once the transaction commits. */
export async function announce({ db }: Context, audience: Audience, topics: Topic[]): Promise<void> {
  if (Object.values<{ length: number }>(audience).some((ids) => ids.length === 0)) return;
  await sql`
    select pg_notify(${liveChannel}, json_build_object('userIds', json_agg(id), 'topics', ${topics}::text[])::text)
    from (select id, row_number() over () / ${sql.lit(usersPerMessage)} as message from (${usersIn(audience)}) as users) as numbered
    group by message`.execute(db);
}
