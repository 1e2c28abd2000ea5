import { type LocalDate, type Payout, payoutStatuses, ZERO } from '@tiptrack/core';
import { type InferResult, sql } from 'kysely';

import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/database/engine.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { isUuid } from '../../platform/database/sql.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Employment } from '../../workplaces/employments.ts';

export const selectPayouts = (db: Db) =>
  db
    .selectFrom('payouts')
    .innerJoin('employments as sender', 'sender.id', 'payouts.employmentId')
    .leftJoin('employments as recipient', 'recipient.id', 'payouts.recipientId')
    .leftJoin('destinations', 'destinations.id', 'payouts.destinationId')
    .selectAll('payouts')
    .select([
      'sender.userId as senderUserId',
      'sender.displayName as senderName',
      'recipient.displayName as recipientName',
    ])
    .select(['destinations.type as destinationType', 'destinations.label', 'destinations.last4']);

export type NamedPayout = Omit<InferResult<ReturnType<typeof selectPayouts>>[number], 'serial'>;

export const referenceOf = ({ id }: { id: string }) => `TT-${id.slice(-12).toUpperCase()}`;

export const timeColumnOf = {
  requested: 'createdAt',
  processing: 'processingAt',
  paid: 'paidAt',
  failed: 'failedAt',
  reversed: 'reversedAt',
} as const;

export function payoutView(payout: NamedPayout, userId: string): Payout {
  const { id, type, amount, destinationId, recipientId, note, status, failureReason, arrivesOn, test } = payout;
  const { destinationType, label, last4 } = payout;
  const isOwn = payout.senderUserId === userId;
  return {
    id,
    type,
    direction: isOwn ? 'out' : 'in',
    userId: isOwn ? userId : null,
    recipientUserId: isOwn ? null : userId,
    amount,
    feeCents: ZERO,
    destinationId,
    destination: destinationType && label !== null && last4 !== null ? { type: destinationType, label, last4 } : null,
    recipientId,
    teammateName: isOwn ? payout.recipientName : payout.senderName,
    note,
    status,
    failureReason,
    timeline: payoutStatuses.flatMap((step) => {
      const at = payout[timeColumnOf[step]];
      return at ? [{ status: step, at: at.toISOString() }] : [];
    }),
    reference: referenceOf(payout),
    arrivesOn,
    createdAt: payout.createdAt.toISOString(),
    settledAt: (payout.paidAt ?? payout.failedAt)?.toISOString() ?? null,
    test,
  };
}

export const payoutByKey = (db: Db, employmentId: string, key: string) =>
  selectPayouts(db).where('payouts.employmentId', '=', employmentId).where('idempotencyKey', '=', key);

const pageSize = 50;

const findPage = prepared((db, { id, before }: { id: string; before: number }) => {
  const newest = db
    .selectFrom('payouts')
    .select('id')
    .where('serial', '<', before)
    .orderBy('serial', 'desc')
    .limit(pageSize + 1);
  const sent = newest.where('employmentId', '=', id);
  const received = newest.where('recipientId', '=', id).where('status', '=', 'paid');
  const both = db
    .selectFrom(sent.as('sent'))
    .select('id')
    .unionAll(db.selectFrom(received.as('received')).select('id'));
  return selectPayouts(db)
    .where('payouts.id', '=', sql<string>`any(array(${both}))`)
    .orderBy('payouts.serial', 'desc')
    .limit(pageSize + 1);
});

/** The employee's own payouts and what teammates have paid them, newest first. */
export async function payoutsOf({ db }: Context, { id, userId }: Employment, cursor: string | undefined) {
  const rows = await findPage(db, { id, before: Number(cursor ?? Number.MAX_SAFE_INTEGER) });
  const page = rows.slice(0, pageSize);
  return {
    items: page.map((row) => payoutView(row, userId)),
    ...(rows.length > pageSize && { cursor: String(page.at(-1)?.serial) }),
  };
}

export async function findOwnPayout({ db }: Context, userId: string, id: string): Promise<Payout> {
  const payout =
    isUuid(id) &&
    (await selectPayouts(db)
      .where('payouts.id', '=', id)
      .where((eb) =>
        eb('sender.userId', '=', userId).or(eb('recipient.userId', '=', userId).and('status', '=', 'paid')),
      )
      .executeTakeFirst());
  if (!payout) throw new Refusal('not_found', 'You have no such payout.');
  return payoutView(payout, userId);
}

const selectForManagers = (db: Db) =>
  selectPayouts(db).select(['sender.workplaceId', 'sender.employeeRef', 'recipient.employeeRef as recipientRef']);

/** As managers see it: in the tip system, the daily mail and `tiptrack payouts`. */
function managersView(payout: InferResult<ReturnType<typeof selectForManagers>>[number]) {
  const { id, employeeRef, type, amount, status, failureReason, recipientRef, recipientName, note, test } = payout;
  return {
    id,
    reference: referenceOf(payout),
    date: payout.businessDate,
    createdAt: payout.createdAt.toISOString(),
    employeeRef,
    displayName: payout.senderName,
    type,
    amount,
    status,
    failureReason,
    destination: payout.destinationType && `${payout.destinationType} ${payout.last4}`,
    recipientRef,
    recipientName,
    note,
    test,
  };
}

export type ManagersPayout = ReturnType<typeof managersView>;

export async function payoutForManagers({ db }: Context, id: string) {
  const payout = await selectForManagers(db).where('payouts.id', '=', id).executeTakeFirstOrThrow();
  return { workplaceId: payout.workplaceId, payout: managersView(payout) };
}

/** By business day, both ends included, oldest first. */
export async function payoutsForManagers(
  { db }: Context,
  workplaceId: string,
  days: { from?: LocalDate | undefined; to?: LocalDate | undefined },
) {
  let query = selectForManagers(db).where('sender.workplaceId', '=', workplaceId).orderBy('payouts.serial');
  if (days.from) query = query.where('businessDate', '>=', days.from);
  if (days.to) query = query.where('businessDate', '<=', days.to);
  return (await query.execute()).map(managersView);
}
