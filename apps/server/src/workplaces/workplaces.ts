import { businessDayOf, type LocalDate } from '@tiptrack/core';

import type { Context } from '../platform/context.ts';
import { isUuid } from '../platform/database/sql.ts';
import type { Row } from '../platform/database/tables.ts';
import { OperatorError } from '../platform/errors.ts';

export type Workplace = Row<'workplaces'>;
export type Settings = Workplace['settings'];

export const todayAt = ({ clock }: Context, { settings }: { settings: Settings }): LocalDate =>
  businessDayOf(clock.now(), settings);

export function allWorkplaces({ db }: Context): Promise<Workplace[]> {
  return db.selectFrom('workplaces').selectAll().orderBy('createdAt').orderBy('id').execute();
}

export async function findWorkplace({ db }: Context, id: string): Promise<Workplace | undefined> {
  return isUuid(id) ? db.selectFrom('workplaces').selectAll().where('id', '=', id).executeTakeFirst() : undefined;
}

/** The id may be left out while there is one workplace. */
export async function workplaceById(context: Context, id: string | undefined): Promise<Workplace> {
  if (id !== undefined) {
    const workplace = await findWorkplace(context, id);
    if (!workplace) throw new OperatorError(`There is no workplace ${id}. \`tiptrack workplace list\` shows the ids.`);
    return workplace;
  }
  const [only, another] = await context.db.selectFrom('workplaces').selectAll().limit(2).execute();
  if (!only) throw new OperatorError('No workplace is connected yet. Add one with `tiptrack workplace add FILE`.');
  if (another) throw new OperatorError('There are several workplaces. Name one with --workplace ID.');
  return only;
}

/** Puts in order whatever changes a workplace's shifts, staff or periods. Taken before any balance's lock. */
export function lockWorkplace({ db }: Context, id: string): Promise<Workplace> {
  return db.selectFrom('workplaces').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** One workplace's failure is logged and keeps no other waiting. */
export async function forEachWorkplace(context: Context, work: (workplace: Workplace) => Promise<unknown>) {
  for (const workplace of await allWorkplaces(context)) {
    if (context.stopping.aborted) return;
    await work(workplace).catch((err: unknown) => context.log.error({ err, workplaceId: workplace.id }, 'job failed'));
  }
}
