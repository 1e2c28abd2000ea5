import { randomUUID } from 'node:crypto';

import type { LocalDate, NotificationKind } from '@tiptrack/core';

import { dayMs, later } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { anyOf, insertRows } from '../platform/database/sql.ts';
import { enqueue } from '../platform/jobs/jobs.ts';
import { announce } from './announce.ts';

export interface News {
  employmentId: string;
  kind: NotificationKind;
  payoutId?: string;
  shiftId?: string;
  periodStart?: LocalDate;
  date?: LocalDate;
  teammateName?: string;
}

const noDetails = { payoutId: null, shiftId: null, periodStart: null, date: null, teammateName: null };

/** Within the caller's transaction. Someone without an account is skipped. */
export async function notify(context: Context, news: readonly News[]): Promise<void> {
  if (news.length === 0) return;
  const { db, clock, config } = context;
  const found = await db
    .selectFrom('employments')
    .innerJoin('users', 'users.id', 'employments.userId')
    .select(['employments.id', 'users.id as userId', 'workplaceId'])
    .where('employments.id', '=', anyOf(news.map(({ employmentId }) => employmentId)))
    .forKeyShare('users')
    .execute();
  const readers = new Map(found.map(({ id, ...reader }) => [id, reader]));

  const rows = news.flatMap(({ employmentId, ...details }) => {
    const reader = readers.get(employmentId);
    return reader ? [{ ...noDetails, ...details, ...reader, id: randomUUID(), createdAt: clock.now() }] : [];
  });
  await insertRows(db, 'notifications', rows);
  await announce(context, { userIds: found.map(({ userId }) => userId) }, ['notifications']);
  if (config.expoPush)
    await enqueue(
      context,
      'send-push',
      rows.map(({ id }) => ({ notificationId: id })),
    );
}

const keptUnreadMs = 60 * dayMs;

export async function forgetOldNews({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('notifications').where('createdAt', '<', later(clock.now(), -keptUnreadMs)).execute();
}
