import type { Context } from '../../platform/context.ts';
import { isUuid } from '../../platform/database/sql.ts';
import { enqueue } from '../../platform/jobs/jobs.ts';
import { teammateToken } from '../../processors/local.ts';
import type { PayoutDestination, Transfer } from '../../processors/processor.ts';
import type { Services } from '../services.ts';
import { selectPayouts } from './payouts.ts';
import { applyTransfer, firstCheckAfterMs, nextCheckAt } from './status.ts';

const keyPrefix = 'payout-';
const maxChecksPerSweep = 5000;

/** The payout with the processor that carries it. Undefined in a process that moves no money. */
async function loadTransfer({ db, processor, ledger }: Services, payoutId: string) {
  const payout = await selectPayouts(db)
    .innerJoin('workplaces', 'workplaces.id', 'sender.workplaceId')
    .select(['token', 'instant', 'settings'])
    .where('payouts.id', '=', payoutId)
    .executeTakeFirst();
  if (!payout || !processor) return undefined;

  const carrier = payout.type === 'peer' ? ledger : processor;
  const key = keyPrefix + payoutId;
  const destination: PayoutDestination = {
    token: payout.token ?? teammateToken,
    instant: payout.instant ?? true,
    holderName: payout.senderName,
    employerName: payout.settings.employerName ?? payout.settings.name,
    fundingAccountId: payout.settings.fundingAccountId ?? null,
  };
  return {
    payout,
    isInFlight: payout.status === 'requested' || payout.status === 'processing',
    create: () => carrier.createPayout(key, destination, payout.amount),
    lookUp: () => carrier.getStatus(key),
  };
}

/** An unknown outcome is never a failure: the payout stays as it is until the processor answers. */
async function ask(
  services: Services,
  payoutId: string,
  question: () => Promise<Transfer | null>,
): Promise<'answered' | 'unknown'> {
  const transfer = await question().catch((err: unknown) => services.log.warn({ err, payoutId }, 'processor failed'));
  if (transfer) await applyTransfer(services, payoutId, transfer);
  return transfer === undefined ? 'unknown' : 'answered';
}

export async function submitPayout(services: Services, { payoutId }: { payoutId: string }): Promise<void> {
  const transfer = await loadTransfer(services, payoutId);
  if (!transfer?.isInFlight) return;
  await applyTransfer(services, payoutId, { state: 'processing' });
  if ((await ask(services, payoutId, transfer.create)) === 'unknown') {
    await enqueue(services, 'check-payout', [{ payoutId }], { delayMs: firstCheckAfterMs });
  }
}

/** For callbacks and polls alike: both only prompt us to ask. A transfer that never arrived is made again under its key. */
export async function checkPayout(services: Services, { payoutId }: { payoutId: string }): Promise<void> {
  const transfer = await loadTransfer(services, payoutId);
  if (!transfer) return;
  const { payout, isInFlight, lookUp, create } = transfer;
  await services.db
    .updateTable('payouts')
    .set({ checkAt: nextCheckAt(payout, services.clock.now()) })
    .where('id', '=', payoutId)
    .where('status', '=', payout.status)
    .execute();
  await ask(services, payoutId, async () => (await lookUp()) ?? (isInFlight ? create() : null));
}

/** A processor's status callback. */
export async function onTransferNews(context: Context, key: string, delayMs = 0): Promise<void> {
  const payoutId = key.slice(keyPrefix.length);
  if (key.startsWith(keyPrefix) && isUuid(payoutId))
    await enqueue(context, 'check-payout', [{ payoutId }], { delayMs });
}

/** The poll. It rests on the payouts themselves, so no lost job or callback can strand one. */
export async function checkOverduePayouts(services: Services): Promise<void> {
  if (!services.processor) return;
  const overdue = await services.db
    .selectFrom('payouts')
    .select('id as payoutId')
    .where('checkAt', '<=', services.clock.now())
    .orderBy('checkAt')
    .orderBy('serial')
    .limit(maxChecksPerSweep)
    .execute();
  await enqueue(services, 'check-payout', overdue);
}
