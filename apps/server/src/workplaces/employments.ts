import type { Workplace as WorkplaceView } from '@tiptrack/core';
import { type Expression, type ExpressionBuilder, type InferResult, sql, type SqlBool } from 'kysely';

import type { Context } from '../platform/context.ts';
import type { Db } from '../platform/database/engine.ts';
import { prepared } from '../platform/database/prepared.ts';
import type { Tables } from '../platform/database/tables.ts';
import { Refusal } from '../platform/errors.ts';
import { ensurePeriodsThrough } from './periods.ts';
import { todayAt } from './workplaces.ts';

/** Who is asking, and about which of their workplaces. */
export interface Asker {
  userId: string;
  workplaceId: string | null;
}

export const askerOf = (request: {
  signedIn: { userId: string };
  query: { workplace?: string | undefined };
}): Asker => ({
  userId: request.signedIn.userId,
  workplaceId: request.query.workplace ?? null,
});

type AskerInSql = { [Field in keyof Asker]: Asker[Field] | Expression<Asker[Field]> };

/** Compared as text, so that an id which is no UUID is simply not found. */
export function belongsTo(
  eb: ExpressionBuilder<Tables, 'employments'>,
  { userId, workplaceId }: AskerInSql,
): Expression<SqlBool> {
  const workplace = sql<string>`${eb.ref('employments.workplaceId')}::text`;
  return eb('employments.userId', '=', userId).and(workplace, '=', sql<string>`coalesce(${workplaceId}, ${workplace})`);
}

export const selectEmployments = (db: Db, asker: AskerInSql) =>
  db
    .selectFrom('employments')
    .where((eb) => belongsTo(eb, asker))
    .innerJoin('workplaces', 'workplaces.id', 'employments.workplaceId')
    .innerJoin('users', 'users.id', 'employments.userId')
    .select([
      'employments.id',
      'workplaceId',
      'employments.displayName',
      'role',
      'active',
      'relinkNeeded',
      'relinkedAt',
    ])
    .select(['users.id as userId', 'users.email', 'locale', 'passwordResetAt'])
    .select(['settings', 'paused', 'live', 'cashEditsGoTo', 'periodsThrough', 'tipsThrough']);

/** One person at one workplace, with what a request needs to know of both. Money belongs to this. */
export type Employment = InferResult<ReturnType<typeof selectEmployments>>[number];

const findEmployments = prepared((db, asker: Asker) =>
  selectEmployments(db, asker).orderBy('active', 'desc').orderBy('workplaces.createdAt').orderBy('workplaceId'),
);

export function ensureCurrentPeriod(context: Context, employment: Employment): Promise<void> {
  const workplace = { id: employment.workplaceId, periodsThrough: employment.periodsThrough };
  return ensurePeriodsThrough(context, workplace, todayAt(context, employment));
}

/** Those the person still works at come first. */
export function employmentsOf(context: Context, userId: string): Promise<Employment[]> {
  return findEmployments(context.db, { userId, workplaceId: null });
}

/** Refuses unless the rows are all of one workplace, and there is at least one. */
export function ofOneWorkplace<Found extends { workplaceId: string }>(found: readonly Found[], asker: Asker): Found {
  const [first] = found;
  if (!first && asker.workplaceId !== null) throw new Refusal('not_found', 'You have no such workplace.');
  if (!first) throw new Refusal('not_linked', 'Your account is not linked to a workplace yet.');
  if (found.some((row) => row.workplaceId !== first.workplaceId)) {
    throw new Refusal('workplace_required', 'You have several workplaces. Name one with ?workplace=ID.');
  }
  return first;
}

/** The workplace's current period is stored by the time this returns. */
export async function employmentOf(context: Context, asker: Asker): Promise<Employment> {
  const employment = ofOneWorkplace(await findEmployments(context.db, asker), asker);
  await ensureCurrentPeriod(context, employment);
  return employment;
}

export function workplaceView({ workplaceId, settings, role, active }: Employment): WorkplaceView {
  const { name, timezone, dayStartsAt, payPeriodType } = settings;
  return { id: workplaceId, name, timezone, dayStartsAt, payPeriodType, role, active };
}
