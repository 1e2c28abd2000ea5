import { cents, type NotificationKind, type PayoutStatus, stepsAfter } from '@tiptrack/core';

import { announce } from '../../notifications/announce.ts';
import { notify } from '../../notifications/notify.ts';
import { dayMs, hourMs, later, minuteMs } from '../../platform/clock.ts';
import { type Context, inTransaction } from '../../platform/context.ts';
import type { Row } from '../../platform/database/tables.ts';
import { enqueue } from '../../platform/jobs/jobs.ts';
import { sendMail } from '../../platform/mail.ts';
import type { Transfer } from '../../processors/processor.ts';
import { sentToTeammateMail } from '../employee-mail.ts';
import { lockBalances } from '../locks.ts';
import { type NamedPayout, referenceOf, selectPayouts, timeColumnOf } from './payouts.ts';

export const firstCheckAfterMs = 2 * minuteMs;
const returnWindowMs = 14 * dayMs;

/** Each wait is as long as the payout is old. A bank transfer is watched after it is paid, in case its return's callback is lost. */
export function nextCheckAt(
  payout: Pick<NamedPayout, 'status' | 'createdAt' | 'destinationType'>,
  now: Date,
): Date | null {
  const ageMs = now.getTime() - payout.createdAt.getTime();
  const waitUpTo = (longestMs: number) => later(now, Math.min(longestMs, Math.max(firstCheckAfterMs, ageMs)));
  if (payout.status === 'requested' || payout.status === 'processing') return waitUpTo(hourMs);
  return payout.status === 'paid' && payout.destinationType === 'bank' && ageMs < returnWindowMs
    ? waitUpTo(dayMs)
    : null;
}

async function credit(context: Context, payout: NamedPayout, employmentId: string, cause: Row<'entries'>['cause']) {
  await lockBalances(context, { ids: [employmentId] });
  await context.db
    .insertInto('entries')
    .values({
      employmentId,
      cause,
      amount: cents(-payout.amount),
      periodStart: payout.periodStart,
      payoutId: payout.id,
      at: context.clock.now(),
    })
    .execute();
}

async function deliverToTeammate(context: Context, payout: NamedPayout, recipientId: string): Promise<void> {
  await credit(context, payout, recipientId, 'received');
  await notify(context, [
    { employmentId: recipientId, kind: 'teammateReceived', payoutId: payout.id, teammateName: payout.senderName },
  ]);

  const sender = await context.db
    .selectFrom('employments')
    .innerJoin('users', 'users.id', 'employments.userId')
    .innerJoin('workplaces', 'workplaces.id', 'employments.workplaceId')
    .select(['users.email', 'locale', 'settings'])
    .where('employments.id', '=', payout.employmentId)
    .executeTakeFirst();
  const send = { ...payout, teammateName: payout.recipientName ?? '', reference: referenceOf(payout) };
  if (sender) await sendMail(context, sentToTeammateMail(sender, send));
}

function newsOf(step: PayoutStatus, { type }: NamedPayout): NotificationKind {
  if (step === 'paid') return type === 'peer' ? 'teammateSent' : 'payoutPaid';
  if (step === 'failed') return 'payoutFailed';
  return step === 'reversed' ? 'payoutReversed' : 'payoutProcessing';
}

async function takeStep(
  context: Context,
  payout: NamedPayout,
  step: PayoutStatus,
  { reason }: Transfer,
): Promise<void> {
  const { db, clock } = context;
  const { id, employmentId, recipientId, destinationId, recipientName } = payout;
  const now = clock.now();
  const isUndone = step === 'failed' || step === 'reversed';
  await db
    .updateTable('payouts')
    .set({ status: step, [timeColumnOf[step]]: now, checkAt: nextCheckAt({ ...payout, status: step }, now) })
    .$if(isUndone, (update) => update.set({ failureReason: reason ?? (step === 'failed' ? 'declined' : 'returned') }))
    .where('id', '=', id)
    .execute();

  if (isUndone) await credit(context, payout, employmentId, recipientId ? 'sentUndone' : 'earlyUndone');
  if (isUndone && (reason === 'accountClosed' || reason === 'accountUnknown')) {
    await db.updateTable('destinations').set({ disabled: true }).where('id', '=', destinationId).execute();
  }
  if (step === 'paid' && recipientId) await deliverToTeammate(context, payout, recipientId);
  await notify(context, [
    { employmentId, kind: newsOf(step, payout), payoutId: id, ...(recipientName && { teammateName: recipientName }) },
  ]);
}

/** Takes what a processor says of a payout. Each step happens once and none goes backwards, in whatever order news comes. */
export function applyTransfer(outer: Context, payoutId: string, transfer: Transfer): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { db } = context;
    const payout = await selectPayouts(db)
      .where('payouts.id', '=', payoutId)
      .forNoKeyUpdate('payouts')
      .executeTakeFirstOrThrow();
    const steps = stepsAfter(payout.status, transfer.state);
    const { arrivesOn = payout.arrivesOn } = transfer;
    if (steps.length === 0 && arrivesOn === payout.arrivesOn) return;

    if (arrivesOn !== payout.arrivesOn)
      await db.updateTable('payouts').set({ arrivesOn }).where('id', '=', payoutId).execute();
    for (const step of steps) await takeStep(context, payout, step, transfer);
    if (steps.length > 0) await enqueue(context, 'report-payout', [{ payoutId }]);
    const employmentIds = [payout.employmentId, ...(payout.recipientId ? [payout.recipientId] : [])];
    await announce(context, { employmentIds }, ['money']);
  });
}
