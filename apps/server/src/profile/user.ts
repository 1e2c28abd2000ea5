import { completeOrder, type Layout, type User, type UserPatch } from '@tiptrack/core';

import { signInRefusal } from '../accounts/authentication.ts';
import { accountMail } from '../accounts/mails.ts';
import { confirmPassword } from '../accounts/passwords.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { prepared } from '../platform/database/prepared.ts';
import type { Bearer, SignedIn } from '../platform/http/api.ts';
import { sendMail } from '../platform/mail.ts';
import { type Employment, employmentsOf, workplaceView } from '../workplaces/employments.ts';

const findUser = prepared((db, { userId, sessionId }: Bearer) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'locale', 'address', 'widgetOrder'])
    .select(['biometricEnabled', 'notificationsEnabled', 'taxReminderEnabled'])
    .select(db.selectFrom('sessions').select('pushToken').where('id', '=', sessionId).as('pushToken'))
    .where('id', '=', userId),
);

export async function profileOf(
  context: Context,
  signedIn: Bearer,
): Promise<{ user: User; layout: Layout; employments: Employment[] }> {
  const [[found], employments] = await Promise.all([
    findUser(context.db, signedIn),
    employmentsOf(context, signedIn.userId),
  ]);
  if (!found) throw signInRefusal();
  const { widgetOrder, ...user } = found;
  const workplaces = employments.map(workplaceView);
  return {
    user: { ...user, remotePush: context.config.expoPush, workplaces, workplaceIds: workplaces.map(({ id }) => id) },
    layout: { order: completeOrder(widgetOrder) },
    employments,
  };
}

export function updateUser(
  outer: Context,
  { userId, sessionId }: SignedIn,
  { pushToken, ...fields }: UserPatch,
): Promise<void> {
  return inTransaction(outer, async ({ db }) => {
    if (Object.keys(fields).length > 0) await db.updateTable('users').set(fields).where('id', '=', userId).execute();
    if (pushToken === undefined) return;
    // A phone that changes hands must stop getting its last user's news.
    await db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
    await db.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
  });
}

/** Shifts, payouts and statements stay with the employment, since they are payroll records. */
export async function deleteAccount(outer: Context, userId: string, password: string): Promise<void> {
  await confirmPassword(outer, userId, password);
  await inTransaction(outer, async (context) => {
    const { db } = context;
    const employments = await db
      .updateTable('employments')
      .set({ userId: null })
      .where('userId', '=', userId)
      .returning('id')
      .execute();
    for (const { id } of employments) {
      await db
        .updateTable('destinations')
        .set({ removed: true })
        .where('employmentId', '=', id)
        .where('type', '=', 'bank')
        .execute();
    }
    const user = await db
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning(['email', 'locale'])
      .executeTakeFirst();
    if (user) await sendMail(context, accountMail(user, 'deleted'));
  });
}
