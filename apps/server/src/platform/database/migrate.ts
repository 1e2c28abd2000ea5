import { sql } from 'kysely';
import { Migrator } from 'kysely/migration';

import { messageOf, OperatorError } from '../errors.ts';
import type { Keys } from '../keys.ts';
import type { Db } from './engine.ts';
import { firstSchema } from './migrations/0001-first-schema.ts';

/** Once released, a migration is never edited: a change is a new one. Each is a list of single statements. */
const migrations: Record<string, readonly string[]> = { '0001-first-schema': firstSchema };

const asMigration = (statements: readonly string[]) => ({
  async up(db: Db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

export async function migrate(db: Db): Promise<void> {
  const known = Object.entries(migrations).map(([name, statements]) => [name, asMigration(statements)] as const);
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(known)) },
  }).migrateToLatest();

  if (error === undefined) return;
  if (messageOf(error).includes('corrupted migrations')) {
    throw new OperatorError('This database was written by a newer version of tiptrack. Upgrade tiptrack to open it.');
  }
  throw new OperatorError(`The database could not be opened: ${messageOf(error)}`, { cause: error });
}

/** With another secret, every stored vendor token would be unreadable and every sign-in refused. */
export async function checkSecret(db: Db, keys: Keys): Promise<void> {
  const fingerprint = keys.derive('fingerprint').toString('hex');
  await db
    .insertInto('installation')
    .values({ secretFingerprint: fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom('installation').select('secretFingerprint').executeTakeFirstOrThrow();
  if (stored.secretFingerprint !== fingerprint) {
    throw new OperatorError(
      "This process's secret is not the database's. Set TIPTRACK_SECRET to the one it was made with, " +
        'which is in the file `secret` of the first data folder if it was generated.',
    );
  }
}
