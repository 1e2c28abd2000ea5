import { randomUUID } from 'node:crypto';

import { cents, type LocalDate, projectStatements, type StatementFigures } from '@tiptrack/core';
import { sql } from 'kysely';

import type { Context } from '../../platform/context.ts';
import { anyOf, insertRows } from '../../platform/database/sql.ts';
import type { Period } from '../../workplaces/periods.ts';
import { positionsAt } from '../position.ts';
import { isTestMoney, type Services } from '../services.ts';

export interface Draft extends StatementFigures {
  employmentId: string;
}

/** A period's statements as they would be written now: for everyone with a shift in it, or anything to settle. */
export async function draftStatements(context: Context, { workplaceId, start }: Period): Promise<Draft[]> {
  const withShifts = await context.db
    .selectFrom('employments')
    .select('id')
    .where('workplaceId', '=', workplaceId)
    .where((eb) => eb('settledThrough', 'is', null).or('settledThrough', '<', start))
    .where((eb) =>
      eb.exists(
        eb.selectFrom('shifts').whereRef('employmentId', '=', 'employments.id').where('periodStart', '=', start),
      ),
    )
    .execute();
  const worked = new Set(withShifts.map(({ id }) => id));

  return [...(await positionsAt(context, workplaceId))].flatMap(([employmentId, position]) => {
    const figures = projectStatements(position).get(start);
    const isDue = figures && (worked.has(employmentId) || Object.values(figures).some((amount) => amount !== 0));
    return isDue ? [{ ...figures, employmentId }] : [];
  });
}

/** The caller holds the workplace's lock and these balances'. */
export async function writeStatements(
  services: Services,
  heading: { workplaceId: string; periodStart: LocalDate; final: boolean },
  drafts: readonly Draft[],
): Promise<void> {
  const { db, clock } = services;
  const { periodStart } = heading;
  const [at, test] = [clock.now(), await isTestMoney(services)];
  const statements = drafts.map((draft) => ({ ...draft, ...heading, id: randomUUID(), test, createdAt: at }));
  await insertRows(db, 'statements', statements);

  const recoveries = statements
    .filter(({ recovered }) => recovered !== 0)
    .map(({ id, employmentId, recovered }) => ({
      employmentId,
      cause: 'recovered' as const,
      amount: cents(-recovered),
      periodStart,
      statementId: id,
      at,
    }));
  await insertRows(db, 'entries', recoveries);

  await db
    .updateTable('corrections')
    .from('statements')
    .set({ statementId: sql.ref('statements.id') })
    .where('statements.id', '=', anyOf(statements.map(({ id }) => id)))
    .whereRef('statements.employmentId', '=', 'corrections.employmentId')
    .where('statementId', 'is', null)
    .execute();
}
