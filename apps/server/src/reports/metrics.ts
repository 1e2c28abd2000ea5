import { hash, timingSafeEqual } from 'node:crypto';

import { businessDayOf } from '@tiptrack/core';
import { Gauge, Registry } from 'prom-client';

import { later, minuteMs, secondMs } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/errors.ts';
import type { Api } from '../platform/http/api.ts';

const stuckAfterMs = 15 * minuteMs;

/** All come from the database, so every API process gives the same. None is an amount or names a person. */
async function readMetrics({ db, clock, jobs }: Context): Promise<Registry> {
  const registry = new Registry();
  const gauge = (name: string, help: string, label?: string) =>
    new Gauge({ name: `tiptrack_${name}`, help, labelNames: label ? [label] : [], registers: [registry] });
  const now = clock.now();

  const syncAge = gauge('sync_age_seconds', 'Since the last complete sync, or since connecting', 'workplace');
  const setAside = gauge('records_set_aside', 'Records that could not be applied', 'workplace');
  const workplaces = await db
    .selectFrom('workplaces')
    .innerJoin('syncs', 'syncs.workplaceId', 'id')
    .select(['id', 'syncedAt', 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('setAside')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('setAside.workplaceId', '=', 'id')
        .as('problems'),
    )
    .execute();
  for (const { id, syncedAt, createdAt, problems } of workplaces) {
    syncAge.labels(id).set((now.getTime() - (syncedAt ?? createdAt).getTime()) / secondMs);
    setAside.labels(id).set(problems ?? 0);
  }

  const today = businessDayOf(now, { timezone: 'America/New_York', dayStartsAt: '00:00' });
  const stuck = await db
    .selectFrom('payouts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('checkAt', 'is not', null)
    .where('status', 'in', ['requested', 'processing'])
    .where('createdAt', '<', later(now, -stuckAfterMs))
    .where((eb) => eb('status', '=', 'requested').or('arrivesOn', 'is', null).or('arrivesOn', '<', today))
    .executeTakeFirstOrThrow();
  gauge('payouts_stuck', 'Payouts in flight for longer than they should be').set(stuck.count);

  const waiting = gauge('jobs_waiting', 'Jobs that are due and have not started', 'job');
  const failed = gauge('jobs_failed', 'Jobs that await another try, or gave up in the last day', 'job');
  for (const count of await jobs.count()) {
    waiting.labels(count.name).set(count.waiting);
    failed.labels(count.name).set(count.failed);
  }
  return registry;
}

const digest = (text: string) => hash('sha256', text, 'buffer');

export function addMetricsRoute(api: Api, context: Context): void {
  const { metricsToken } = context.config;
  if (!metricsToken) return;
  api.get(
    '/metrics',
    { config: { public: true }, schema: { summary: 'Prometheus metrics, for the bearer of METRICS_TOKEN' } },
    async ({ headers }, reply) => {
      if (!timingSafeEqual(digest(headers.authorization ?? ''), digest(`Bearer ${metricsToken}`)))
        throw new Refusal('unauthorized', 'Send METRICS_TOKEN as a bearer token.');
      const registry = await readMetrics(context);
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
}
