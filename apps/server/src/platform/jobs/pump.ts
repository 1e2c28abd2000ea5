import type { Job, PgBoss } from 'pg-boss';

import { messageOf } from '../errors.ts';
import type { Log } from '../log.ts';
import { type JobName, queues } from './jobs.ts';

export interface Pump {
  wake(): void;
  stop(): Promise<void>;
}

const heartbeatMs = 10_000;

/**
 * Keeps a queue's slots full, each job finishing by itself. pg-boss's own workers wait for a whole batch,
 * which would let one slow tip system hold up the others.
 */
export function startPump(boss: PgBoss, name: JobName, handle: (data: unknown) => Promise<unknown>, log: Log): Pump {
  const { concurrency = 1, urgent, cron } = queues[name];
  const pollMs = cron ? 10_000 : urgent ? 2000 : 500;
  const running = new Set<Promise<void>>();
  let alarm = Promise.withResolvers<void>();
  let stopped = false;

  const report = (err: unknown) => log.error({ err, job: name }, 'job queue failed');

  async function run(job: Job): Promise<void> {
    const heartbeat = setInterval(() => void boss.touch(name, job.id).catch(report), heartbeatMs);
    try {
      await handle(job.data);
      await boss.complete(name, job.id);
    } catch (err) {
      log.warn({ err, job: name, jobId: job.id }, 'job failed');
      await boss.fail(name, job.id, { message: messageOf(err) }).catch(report);
    } finally {
      clearInterval(heartbeat);
    }
  }

  async function fillSlots(): Promise<void> {
    const free = concurrency - running.size;
    for (const job of free > 0 ? await boss.fetch<object>(name, { batchSize: free }) : []) {
      const task = run(job).finally(() => {
        running.delete(task);
        alarm.resolve();
      });
      running.add(task);
    }
  }

  async function pump(): Promise<void> {
    alarm = Promise.withResolvers();
    await fillSlots().catch(report);
    const poll = setTimeout(alarm.resolve, pollMs);
    await alarm.promise;
    clearTimeout(poll);
  }

  const pumping = (async () => {
    for (;;) {
      await pump();
      if (stopped) return;
    }
  })();

  return {
    wake: () => alarm.resolve(),
    async stop() {
      stopped = true;
      alarm.resolve();
      await pumping;
      await Promise.all(running);
    },
  };
}
