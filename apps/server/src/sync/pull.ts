import type { ShiftRecord } from '@tiptrack/core/feed';

import { type Context, inTransaction } from '../platform/context.ts';
import type { ShiftPage, TipSystem } from '../tip-systems/tip-system.ts';
import { applyRules } from '../workplaces/rules.ts';
import { applyStaff } from '../workplaces/staff.ts';
import { todayAt, type Workplace } from '../workplaces/workplaces.ts';
import { applyRecords, batchesOf, recordsPerBatch, voidMissing } from './apply-records.ts';
import { setAsideForDays, storedAt } from './covered-days.ts';
import type { Lease } from './lease.ts';
import {
  asWaiting,
  setAside,
  siftEmployees,
  siftRules,
  siftShifts,
  waitingKeyOf,
  waitingRecords,
} from './set-aside.ts';

export interface Tally {
  added: number;
  changed: number;
  waiting: number;
}

/** One pull in progress. */
export interface Pull {
  workplace: Workplace;
  tipSystem: TipSystem;
  lease: Lease;
  tally: Tally;
  onProgress?: ((tally: Tally) => void) | undefined;
}

async function applyBatch(
  context: Context,
  { workplace, tally, onProgress }: Pull,
  records: readonly ShiftRecord[],
): Promise<void> {
  const keys = records.map(waitingKeyOf);
  // A version that has been waiting competes with the new one, since either may be the newer.
  const earlier = await waitingRecords(context, workplace.id, { keys });
  const { added, changed, waiting } = await applyRecords(context, workplace.id, [...earlier, ...records]);
  if (earlier.length + waiting.length > 0) await setAside(context, workplace.id, waiting.map(asWaiting), { keys });

  tally.added += added;
  tally.changed += changed;
  tally.waiting += waiting.length;
  onProgress?.(tally);
}

/** A page and its cursor commit together, so a pull that breaks off loses nothing and repeats nothing. */
function applyPage(outer: Context, pull: Pull, page: ShiftPage): Promise<void> {
  const { workplace, lease, tally } = pull;
  const { sound, bad, ids } = siftShifts(page.records, todayAt(outer, workplace));
  for (const problem of bad.slice(0, 10))
    outer.log.warn({ workplaceId: workplace.id, key: problem.key }, 'record set aside');

  return inTransaction(outer, async (context) => {
    for (const batch of batchesOf(sound)) await applyBatch(context, pull, batch);
    if (page.covers) {
      tally.changed += await voidMissing(context, workplace.id, page.covers, ids);
      await setAsideForDays(context, workplace.id, page.covers, { problems: page.problems ?? [], present: ids });
    }
    if (ids.size + bad.length > 0)
      await setAside(context, workplace.id, bad, { keys: [...ids].map((id) => `shift ${id}`) });
    await lease.saveCursor(context, page.cursor);
  });
}

export async function pullShifts(context: Context, pull: Pull): Promise<void> {
  const pages = pull.tipSystem.shifts(pull.lease.cursor, storedAt(context, pull.workplace));
  for await (const page of pages) await applyPage(context, pull, page);
}

/** Also applies the shifts that were waiting for these people. */
export async function pullStaff(context: Context, pull: Pull): Promise<void> {
  const workplaceId = pull.workplace.id;
  const listed = await pull.tipSystem.employees();
  if (listed) {
    const { sound, bad, ids } = siftEmployees(listed);
    await applyStaff(context, workplaceId, sound, { stillListed: ids });
    await setAside(context, workplaceId, bad, { noun: 'employee' });
  }
  for (;;) {
    const ready = await waitingRecords(context, workplaceId, { ready: recordsPerBatch });
    if (ready.length === 0) return;
    await inTransaction(context, (within) => applyBatch(within, pull, ready));
  }
}

export async function pullRules(context: Context, { workplace, tipSystem }: Pull): Promise<void> {
  const { sound, bad } = siftRules(await tipSystem.rules());
  await applyRules(context, workplace.id, sound);
  await setAside(context, workplace.id, bad, { noun: 'rule' });
}
