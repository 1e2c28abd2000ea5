import type { LocalDate } from '@tiptrack/core';

import { payoutForManagers } from '../money/payouts/payouts.ts';
import { payrollOf } from '../money/payroll/payroll.ts';
import type { Services } from '../money/services.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { enqueue } from '../platform/jobs/jobs.ts';
import { resolveEdits, selectPendingEdits } from '../shifts/cash-edits.ts';
import { periodsOf } from '../workplaces/periods.ts';
import { lockWorkplace, workplaceById } from '../workplaces/workplaces.ts';
import { tipSystemOf } from './tip-system-of.ts';

const findPendingEdit = (context: Context, editId: string) =>
  selectPendingEdits(context).where('cashEdits.id', '=', editId).executeTakeFirst();

export async function sendCashEdit(outer: Context, { editId }: { editId: string }): Promise<void> {
  const sent = await findPendingEdit(outer, editId);
  if (!sent) return;
  const { workplaceId } = sent;
  const { cashEdits } = tipSystemOf(outer, await workplaceById(outer, workplaceId));
  const answer = await cashEdits?.send({ editId, shiftId: sent.externalId, cashTips: sent.newCents });

  await inTransaction(outer, async (context) => {
    await lockWorkplace(context, workplaceId);
    const edit = await findPendingEdit(context, editId);
    if (!edit) return;
    if (answer?.status !== 'accepted') {
      await resolveEdits(context, workplaceId, [{ edit, status: 'rejected', reason: answer?.reason || null }]);
    } else if (edit.cashTips === edit.newCents) {
      // The figure is already there, so no new record need ever come.
      await resolveEdits(context, workplaceId, [{ edit, status: 'applied', reason: null }]);
    } else {
      await enqueue(context, 'pull-shifts', [{ workplaceId }]);
    }
  });
}

/** Puts the payout as it is now, and again if it moved on meanwhile, so that the last word is never a stale one. */
export async function reportPayout(context: Context, { payoutId }: { payoutId: string }): Promise<void> {
  const { workplaceId, payout } = await payoutForManagers(context, payoutId);
  const tipSystem = tipSystemOf(context, await workplaceById(context, workplaceId));
  if (!tipSystem.putPayout) return;
  await tipSystem.putPayout(payoutId, payout);
  const now = await payoutForManagers(context, payoutId);
  if (now.payout.status !== payout.status) await reportPayout(context, { payoutId });
}

export async function reportStatements(
  services: Services,
  { workplaceId, periodStart }: { workplaceId: string; periodStart: LocalDate },
): Promise<void> {
  const period = await periodsOf(services, workplaceId).where('start', '=', periodStart).executeTakeFirstOrThrow();
  const tipSystem = tipSystemOf(services, await workplaceById(services, workplaceId));
  await tipSystem.putStatement?.(periodStart, await payrollOf(services, period));
}
