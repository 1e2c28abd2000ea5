import { sql } from 'kysely';

import { jobNames, queues } from '../../src/platform/jobs/jobs.ts';

/**
 * Jobs that run only when a test says so, by the test's clock, which pg-boss would ignore.
 * They wait in a table, so they commit and roll back with their transaction as the real ones do.
 */
export function manualJobs(clock) {
  let db, handlers;
  const failures = [];

  async function runNext(until: Date) {
    const { rows } = await sql`
      delete from test_jobs where id = (select id from test_jobs where due <= ${until} order by due, id limit 1)
      returning name, data, due, tries`.execute(db);
    if (!rows[0]) return false;

    const { name, data, due, tries } = rows[0];
    if (due > clock.now()) clock.set(due);
    try {
      await handlers[name](data);
    } catch (error) {
      failures.push({ name, error });
      const retryAt = new Date(clock.now().getTime() + Math.min(3600, 5 * 2 ** tries) * 1000);
      if (tries < (queues[name].retries ?? 0)) {
        await sql`insert into test_jobs (name, data, due, tries)
          values (${name}, ${JSON.stringify(data)}, ${retryAt}, ${tries + 1})`.execute(db);
      }
    }
    return true;
  }

  return {
    /** Every job that threw, for a test to look at. */
    failures,

    async startJobs(engine) {
      db ??= engine.db;
      await sql`create table if not exists test_jobs (
        id serial, name text, data jsonb, due timestamptz, tries integer default 0)`.execute(engine.db);
      return {
        async add(within, name, jobs, delayMs) {
          await sql`insert into test_jobs (name, data, due)
            select ${name}, value, ${new Date(clock.now().getTime() + delayMs)}
            from jsonb_array_elements(${JSON.stringify(jobs)})`.execute(within);
        },
        work(given) {
          [db, handlers] = [engine.db, given];
          return Promise.resolve();
        },
        count: () => Promise.resolve([]),
        stop: () => Promise.resolve(),
      };
    },

    /** Runs what is due by then in order, moving the clock to each job's time. */
    async runUntil(until: Date) {
      while (await runNext(until));
    },

    run: (name, data = {}) => handlers[name](data),

    /** Each scheduled job once, as its cron would. */
    async runScheduled() {
      for (const name of jobNames.filter((each) => queues[each].cron)) await handlers[name]({});
    },
  };
}
