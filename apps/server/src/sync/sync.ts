import { setTimeout as sleep } from 'node:timers/promises';

import type { LocalDate } from '@tiptrack/core';

import { announceNews } from '../money/news.ts';
import { settlePeriods } from '../money/payroll/settle.ts';
import type { Services } from '../money/services.ts';
import { minuteMs } from '../platform/clock.ts';
import { messageOf, OperatorError } from '../platform/errors.ts';
import { enqueue } from '../platform/jobs/jobs.ts';
import { workplaceById } from '../workplaces/workplaces.ts';
import { importFolder } from './import-folder.ts';
import { leaseMs, withLease } from './lease.ts';
import { type Pull, pullRules, pullShifts, pullStaff, type Tally } from './pull.ts';
import { tipSystemOf } from './tip-system-of.ts';

export interface Synced extends Tally {
  /** The first days of the periods that this sync settled. */
  settled: LocalDate[];
}

async function pulling<Result>(services: Services, workplaceId: string, work: (pull: Pull) => Promise<Result>) {
  return withLease(services, workplaceId, async (lease) => {
    const workplace = await workplaceById(services, workplaceId);
    try {
      return await work({
        workplace,
        lease,
        tipSystem: tipSystemOf(services, workplace),
        tally: { added: 0, changed: 0, waiting: 0 },
      });
    } catch (error) {
      await services.db
        .updateTable('syncs')
        .set({ error: messageOf(error) })
        .where('workplaceId', '=', workplaceId)
        .execute();
      throw error;
    }
  });
}

/** Staff, rules and shifts. Only a sync that began after a cut-off, and got through all of it, settles that period. */
async function syncEverything(services: Services, pull: Pull): Promise<Synced> {
  const { workplace, tipSystem } = pull;
  const startedAt = services.clock.now();
  const failures: unknown[] = [];
  const attempt = <Result>(step: Promise<Result>) => step.catch((error: unknown) => void failures.push(error));

  // Asked first, so that the shifts pulled afterwards include all that it vouches for.
  const [finalizedThrough] = await Promise.all([
    attempt(tipSystem.finalizedThrough()),
    attempt(pullStaff(services, pull)),
    attempt(pullRules(services, pull)),
  ]);
  await attempt(pullShifts(services, pull));
  await attempt(importFolder(services, pull));
  if (failures.length > 0) throw failures[0];

  await services.db
    .updateTable('syncs')
    .set({ syncedAt: startedAt, error: null })
    .where('workplaceId', '=', workplace.id)
    .execute();
  const settled = tipSystem.live
    ? await settlePeriods(
        services,
        workplace.id,
        ({ cutoffAt, end }) => cutoffAt <= startedAt || end <= (finalizedThrough ?? ''),
      )
    : [];
  await announceNews(services, workplace.id);
  return { ...pull.tally, settled };
}

/** The holder may have crashed, so someone looks again once its lease would have run out. */
async function retryIfBusy(services: Services, workplaceId: string, outcome: unknown): Promise<void> {
  if (outcome === 'busy') await enqueue(services, 'sync', [{ workplaceId }], { delayMs: leaseMs });
}

export async function syncJob(services: Services, { workplaceId }: { workplaceId: string }): Promise<void> {
  await retryIfBusy(
    services,
    workplaceId,
    await pulling(services, workplaceId, (pull) => syncEverything(services, pull)),
  );
}

/** After a webhook: the shortest way from the tip system to the screen. */
export async function pullShiftsJob(services: Services, { workplaceId }: { workplaceId: string }): Promise<void> {
  const outcome = await pulling(services, workplaceId, async (pull) => {
    await pullShifts(services, pull);
    if (pull.tally.waiting > 0) await pullStaff(services, pull);
  });
  await retryIfBusy(services, workplaceId, outcome);
}

export async function syncAll(services: Services): Promise<void> {
  await enqueue(services, 'sync', await services.db.selectFrom('workplaces').select('id as workplaceId').execute());
}

const waitStepMs = 250;

/** For commands: waits its turn, and returns when done. */
export async function syncNow(
  services: Services,
  workplaceId: string,
  onProgress?: Pull['onProgress'],
): Promise<Synced> {
  for (let waitedMs = 0; waitedMs < 30 * minuteMs; waitedMs += waitStepMs) {
    const outcome = await pulling(services, workplaceId, (pull) => syncEverything(services, { ...pull, onProgress }));
    if (outcome !== 'busy') return outcome;
    await sleep(waitStepMs, undefined, { signal: services.stopping });
  }
  throw new OperatorError('Another sync of this workplace has been running for half an hour.');
}
