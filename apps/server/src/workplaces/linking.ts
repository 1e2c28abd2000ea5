import { sql } from 'kysely';

import { announce } from '../notifications/announce.ts';
import type { Context } from '../platform/context.ts';
import type { Row } from '../platform/database/tables.ts';
import { OperatorError } from '../platform/errors.ts';

const linkingEmail = sql<string>`coalesce(employments.linked_email, employments.email)`;

/**
 * Links unlinked employments to the accounts with their address, whichever of the two came first.
 * Linking again after an account was deleted counts as a relink, with its holds.
 */
export async function linkAccounts(
  context: Context,
  scope: { email: string } | { workplaceId: string },
): Promise<void> {
  const linked = await context.db
    .updateTable('employments')
    .from('users')
    .set((eb) => ({
      userId: eb.ref('users.id'),
      linkedEmail: eb.ref('users.email'),
      relinkedAt: eb
        .case()
        .when('linkedEmail', 'is not', null)
        .then(sql<Date>`${context.clock.now()}::timestamptz`)
        .end(),
    }))
    .where('users.email', '=', linkingEmail)
    .where('employments.userId', 'is', null)
    .where('relinkNeeded', '=', false)
    .where((eb) => ('email' in scope ? eb(linkingEmail, '=', scope.email) : eb('workplaceId', '=', scope.workplaceId)))
    .returning('users.id')
    .execute();
  await announce(context, { userIds: linked.map((user) => user.id) }, ['profile']);
}

/** The operator vouches that this address is the employee's. It lifts the stop on payouts, and starts the holds. */
export async function relink(context: Context, employment: Row<'employments'>, email: string) {
  const { db, clock } = context;
  if (email === '') throw new OperatorError('The tip system has no e-mail for this employee. Give one with --email.');

  // A person has one employment at a workplace, so another with this address lets go of it.
  const displaced = await db
    .updateTable('employments')
    .set({ userId: null, relinkNeeded: true })
    .where('workplaceId', '=', employment.workplaceId)
    .where('id', '!=', employment.id)
    .where(linkingEmail, '=', email)
    .returning('employeeRef')
    .execute();

  const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  await db
    .updateTable('employments')
    .set({ userId: user?.id ?? null, linkedEmail: email, relinkNeeded: false, relinkedAt: clock.now() })
    .where('id', '=', employment.id)
    .execute();

  const userIds = [employment.userId, user?.id].filter((id) => typeof id === 'string');
  await announce(context, { userIds }, ['profile', 'money', 'shifts']);
  return { linked: user !== undefined, displaced: displaced.map((other) => other.employeeRef) };
}
