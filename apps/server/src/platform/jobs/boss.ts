import { sql } from 'kysely';
import { fromKysely, PgBoss } from 'pg-boss';

import type { Engine } from '../database/engine.ts';
import { markHot } from '../database/prepared.ts';
import type { Log } from '../log.ts';
import { type JobHandlers, type JobName, jobNames, type Jobs, queues } from './jobs.ts';
import { type Pump, startPump } from './pump.ts';

const wakeChannel = 'jobs';

function queueOptions(name: JobName) {
  return {
    retryLimit: queues[name].retries ?? 0,
    retryDelay: 5,
    retryBackoff: true,
    retryDelayMax: 3600,
    heartbeatSeconds: 30,
    expireInSeconds: 3600,
    deleteAfterSeconds: 86_400,
  };
}

/** Jobs in the product's own database, through pg-boss. Only a worker supervises and schedules. */
export async function startJobs(engine: Engine, log: Log, { worker }: { worker: boolean }): Promise<Jobs> {
  const boss = new PgBoss({
    ...engine.forJobs,
    supervise: worker,
    schedule: worker,
    superviseIntervalSeconds: 15,
    monitorIntervalSeconds: 15,
  });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  await boss.start();

  const existing = new Set((await boss.getQueues()).map((queue) => queue.name));
  for (const name of jobNames.filter((each) => !existing.has(each))) {
    const { collapses, cron } = queues[name];
    await boss.createQueue(name, { ...queueOptions(name), policy: collapses || cron ? 'short' : 'standard' });
  }
  // Loads each queue now: looked up inside a transaction, it would wait for the embedded database for ever.
  await Promise.all(jobNames.map((name) => boss.fetch(name, { maxPriority: -1 })));

  const pumps = new Map<string, Pump>();
  return {
    async add(db, name, jobs, delayMs) {
      const { collapses, urgent } = queues[name];
      const rows = jobs.map((data) => ({
        data,
        ...(collapses && { singletonKey: JSON.stringify(data) }),
        ...(delayMs > 0 && { startAfter: delayMs / 1000 }),
      }));
      const executeSql = (text: string, values?: unknown[]) =>
        fromKysely(db).executeSql(markHot(text, 'write'), values);
      await boss.insert(name, rows, { db: { executeSql } });
      if (urgent) await sql`select pg_notify(${wakeChannel}, ${name})`.execute(db);
    },

    async work(handlers: JobHandlers) {
      for (const name of jobNames) {
        const { cron } = queues[name];
        if (cron) await boss.schedule(name, cron);
        pumps.set(name, startPump(boss, name, handlers[name] as (data: unknown) => Promise<unknown>, log));
      }
      await engine.listen(wakeChannel, (name) => pumps.get(name)?.wake());
    },

    // pg-boss's own counts stand still when no worker runs, which is when they matter most.
    async count() {
      const { rows } = await sql<{ name: string; waiting: number; failed: number }>`
        select queues.name,
          count(*) filter (where state < 'active' and start_after <= pgboss.job_now()) as waiting,
          count(*) filter (where state in ('retry', 'failed')) as failed
        from unnest(${jobNames}::text[]) as queues (name) left join pgboss.job using (name)
        group by 1`.execute(engine.db);
      return rows;
    },

    async stop() {
      await Promise.all([...pumps.values()].map((pump) => pump.stop()));
      await boss.stop({ close: false });
    },
  };
}
