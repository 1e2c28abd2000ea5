import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Db, Engine } from './database/engine.ts';
import type { Jobs } from './jobs/jobs.ts';
import type { Keys } from './keys.ts';
import type { Log } from './log.ts';

/** What every subject works with. Inside `inTransaction`, `db` is that transaction. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Log;
  keys: Keys;
  db: Db;
  jobs: Jobs;
  listen: Engine['listen'];
  /** Aborts when the process begins to stop. */
  stopping: AbortSignal;
}

/** Joins the transaction that is already open, if there is one. */
export function inTransaction<Outer extends Context, Result>(
  context: Outer,
  work: (context: Outer) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return context.db.transaction().execute((db) => work({ ...context, db }));
}

/** For reads that span several statements and must see one moment. */
export function inSnapshot<Outer extends Context, Result>(
  context: Outer,
  read: (context: Outer) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return read(context);
  const snapshot = context.db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute((db) => read({ ...context, db }));
}
