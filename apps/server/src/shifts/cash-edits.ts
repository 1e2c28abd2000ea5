import {
  type CashEdit,
  type Cents,
  cents,
  formatMoney,
  isCashTipsInRange,
  limits,
  type LocalDate,
  ZERO,
} from '@tiptrack/core';

import { announce } from '../notifications/announce.ts';
import { notify } from '../notifications/notify.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import { Refusal } from '../platform/errors.ts';
import { enqueue } from '../platform/jobs/jobs.ts';
import { sendMail } from '../platform/mail.ts';
import { isFinalized } from '../workplaces/periods.ts';
import { rulesOf } from '../workplaces/rules.ts';
import { lockWorkplace } from '../workplaces/workplaces.ts';
import { cashEditsGoTo, cashEditView, findOwnShift } from './detail.ts';
import { cashCorrectionMail } from './manager-mail.ts';

/** Nothing answers an edit that went to the manager except a new figure, so a newer edit may take its place. */
async function makeRoomForEdit({ db, clock }: Context, shiftId: string): Promise<void> {
  const earlier = await db.selectFrom('cashEdits').selectAll().where('shiftId', '=', shiftId).execute();
  if (earlier.length >= limits.maxCashEditsPerShift) {
    throw new Refusal('too_many_requests', `A shift takes at most ${limits.maxCashEditsPerShift} cash edits.`);
  }
  const pending = earlier.find((edit) => edit.status === 'sent');
  if (!pending) return;
  if (pending.sentTo === 'tipSystem') throw new Refusal('edit_pending', 'An edit of this shift is still pending.');
  await db
    .updateTable('cashEdits')
    .set({ status: 'rejected', resolvedAt: clock.now() })
    .where('id', '=', pending.id)
    .execute();
}

export async function editCash(outer: Context, userId: string, shiftId: string, cashTips: Cents): Promise<CashEdit> {
  const { workplaceId } = await findOwnShift(outer, userId, shiftId);
  if (!isCashTipsInRange(cashTips)) {
    throw new Refusal(
      'cash_out_of_range',
      `Cash tips must be from $0 to ${formatMoney(cents(limits.maxCashTipsCents))}.`,
    );
  }

  return inTransaction(outer, async (context) => {
    await lockWorkplace(context, workplaceId);
    const shift = await findOwnShift(context, userId, shiftId);
    const createdAt = context.clock.now();
    if (shift.state === 'voided') throw new Refusal('shift_voided', 'This shift was voided.');
    if (isFinalized(shift, createdAt)) throw new Refusal('period_finalized', 'This pay period is finalized.');
    await makeRoomForEdit(context, shiftId);

    const sentTo = cashEditsGoTo(shift);
    const edit = await context.db
      .insertInto('cashEdits')
      .values({ shiftId, workplaceId, oldCents: shift.cashTips, newCents: cashTips, status: 'sent', sentTo, createdAt })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (sentTo === 'tipSystem') await enqueue(context, 'send-cash-edit', [{ editId: edit.id }]);
    else await sendMail(context, cashCorrectionMail(shift, await rulesOf(context, workplaceId), cashTips));
    await announce(context, { userIds: [userId] }, ['shifts']);
    return cashEditView(edit);
  });
}

export const selectPendingEdits = ({ db }: Context) =>
  db
    .selectFrom('cashEdits')
    .innerJoin('shifts', 'shifts.id', 'cashEdits.shiftId')
    .select(['cashEdits.id', 'cashEdits.workplaceId', 'shiftId', 'newCents'])
    .select(['employmentId', 'externalId', 'date', 'cashTips'])
    .where('status', '=', 'sent');

export interface EditOutcome {
  edit: { id: string; shiftId: string; employmentId: string; date: LocalDate };
  status: 'applied' | 'rejected';
  reason: string | null;
}

/** Which of these dates have a pending or applied cash edit. */
export async function datesWithTypedCash({ db }: Context, workplaceId: string, dates: readonly LocalDate[]) {
  const rows = await db
    .selectFrom('cashEdits')
    .innerJoin('shifts', 'shifts.id', 'cashEdits.shiftId')
    .select('date')
    .distinct()
    .where('cashEdits.workplaceId', '=', workplaceId)
    .where('shifts.workplaceId', '=', workplaceId)
    .where('date', '=', anyOf(dates))
    .where('status', '!=', 'rejected')
    .execute();
  return new Set(rows.map((row) => row.date));
}

/** With no typed cash left on a date, what was withheld on its account can be taken early again. */
async function releaseWithheld(context: Context, workplaceId: string, dates: readonly LocalDate[]): Promise<void> {
  const typed = await datesWithTypedCash(context, workplaceId, dates);
  const released = await context.db
    .updateTable('shifts')
    .set((eb) => ({
      withheld: ZERO,
      advanceable: eb
        .case()
        .when(eb('state', '=', 'closed').and('provisional', 'is', null))
        .then(eb('advanceable', '+', eb.ref('withheld')))
        .else(eb.ref('advanceable'))
        .end(),
    }))
    .where('workplaceId', '=', workplaceId)
    .where('date', '=', anyOf(dates.filter((date) => !typed.has(date))))
    .where('withheld', '>', ZERO)
    .returning('employmentId')
    .execute();
  await announce(context, { employmentIds: released.map((shift) => shift.employmentId) }, ['money']);
}

/** The caller holds the workplace's lock, and has read these edits as pending under it. */
export async function resolveEdits(context: Context, workplaceId: string, outcomes: readonly EditOutcome[]) {
  if (outcomes.length === 0) return;
  for (const { edit, status, reason } of outcomes) {
    await context.db
      .updateTable('cashEdits')
      .set({ status, rejectReason: status === 'rejected' ? reason : null, resolvedAt: context.clock.now() })
      .where('id', '=', edit.id)
      .execute();
  }
  const rejectedDates = outcomes.filter(({ status }) => status === 'rejected').map(({ edit }) => edit.date);
  if (rejectedDates.length > 0) await releaseWithheld(context, workplaceId, rejectedDates);

  await notify(
    context,
    outcomes.map(({ edit: { employmentId, shiftId, date }, status }) => ({
      employmentId,
      kind: status === 'applied' ? 'cashEditApplied' : 'cashEditRejected',
      shiftId,
      date,
    })),
  );
  await announce(context, { employmentIds: outcomes.map(({ edit }) => edit.employmentId) }, ['shifts']);
}
