import { randomUUID } from 'node:crypto';

import { businessDayOf, type LocalDate, type Payout, type PayoutRequest } from '@tiptrack/core';

import { later } from '../../platform/clock.ts';
import { inTransaction } from '../../platform/context.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { Refusal } from '../../platform/errors.ts';
import { enqueue } from '../../platform/jobs/jobs.ts';
import { type Employment, employmentOf } from '../../workplaces/employments.ts';
import { standingFrom } from '../balance.ts';
import { arrivalOf } from '../destinations.ts';
import { openPeriodOf } from '../position.ts';
import { recordProcessor, type Services } from '../services.ts';
import { type Facts, lockAndReadFacts, type Order } from './facts.ts';
import { type NamedPayout, payoutByKey, payoutView } from './payouts.ts';
import { blockedRefusal, checkAmount, checkDestination, checkRecipient } from './refusals.ts';
import { firstCheckAfterMs } from './status.ts';

type Outcome = { payout: Payout; isNew: boolean };

const contentsOf = (request: PayoutRequest) => ({
  type: request.type,
  amount: request.amount,
  destinationId: request.type === 'early' ? request.destinationId : null,
  recipientId: request.type === 'peer' ? request.recipientId : null,
  note: (request.type === 'peer' && request.note) || null,
});

const insertWithEntry = prepared((db, payout: NamedPayout & { cause: 'early' | 'sent' }) => {
  const { id, employmentId, idempotencyKey, type, amount, destinationId, recipientId, note, status, test } = payout;
  const { businessDate, periodStart, arrivesOn, checkAt, createdAt, cause } = payout;
  const contents = { type, amount, destinationId, recipientId, note };
  const dates = { businessDate, periodStart, arrivesOn, checkAt, createdAt };
  return db
    .with('payout', (cte) =>
      cte.insertInto('payouts').values({ id, employmentId, idempotencyKey, status, test, ...contents, ...dates }),
    )
    .insertInto('entries')
    .values({ employmentId, cause, amount, periodStart, payoutId: id, at: createdAt });
});

async function repeatOf({ db }: Services, employment: Employment, { key, request }: Order): Promise<Outcome> {
  const made = await payoutByKey(db, employment.id, key).executeTakeFirstOrThrow();
  const differs = Object.entries(contentsOf(request)).some(
    ([field, value]) => made[field as keyof NamedPayout] !== value,
  );
  if (differs) throw new Refusal('key_reused', 'This Idempotency-Key was already used for a different payout.');
  return { payout: payoutView(made, employment.userId), isNew: false };
}

/** The check, the reservation, the key and the job commit together, under the employment's lock. */
async function reserve(
  services: Services,
  facts: Facts,
  order: Order,
  at: { now: Date; today: LocalDate; fundsShort: boolean },
): Promise<Outcome> {
  const { db, processor } = services;
  const contents = contentsOf(order.request);
  const employment: Employment = facts;
  if (facts.isRepeat) return repeatOf(services, employment, order);

  const { position, balance } = standingFrom(services, employment, facts, at);
  const { destination, recipient } = facts;
  if (!processor || balance.blocked) throw blockedRefusal(balance.blocked ?? 'payouts_off');
  if (contents.type === 'early') checkDestination(destination, at.now);
  else checkRecipient(recipient, employment.settings, balance);
  checkAmount(contents.amount, balance);
  if (at.fundsShort)
    throw new Refusal('employer_funds_short', "Your employer's payout account is short. Your tips are safe.");

  const payout: NamedPayout = {
    ...contents,
    id: randomUUID(),
    employmentId: employment.id,
    idempotencyKey: order.key,
    status: 'requested',
    failureReason: null,
    test: processor.test,
    businessDate: at.today,
    periodStart: openPeriodOf(position).start,
    arrivesOn: destination && arrivalOf(destination, at.now),
    checkAt: later(at.now, firstCheckAfterMs),
    createdAt: at.now,
    processingAt: null,
    paidAt: null,
    failedAt: null,
    reversedAt: null,
    senderUserId: employment.userId,
    senderName: employment.displayName,
    recipientName: recipient?.name ?? null,
    destinationType: destination?.type ?? null,
    label: destination?.label ?? null,
    last4: destination?.last4 ?? null,
  };
  await recordProcessor(services, processor);
  await insertWithEntry(db, { ...payout, cause: contents.type === 'early' ? 'early' : 'sent' });
  await enqueue(services, 'submit-payout', [{ payoutId: payout.id }]);
  return { payout: payoutView(payout, employment.userId), isNew: true };
}

/** Asked before the lock is taken. If the bank does not answer, the transfer itself will tell. */
async function areFundsShort(services: Services, { asker, request }: Order): Promise<boolean> {
  if (request.type !== 'early' || !services.processor?.fundingBalance) return false;
  const { fundingAccountId } = (await employmentOf(services, asker)).settings;
  if (!fundingAccountId) return true;
  return services.processor.fundingBalance(fundingAccountId).then(
    (funds) => funds < request.amount,
    () => false,
  );
}

export async function requestPayout(outer: Services, order: Order): Promise<Outcome> {
  const fundsShort = await areFundsShort(outer, order);
  const outcome = await inTransaction(outer, async (services) => {
    const facts = await lockAndReadFacts(services, order);
    // Read under the lock, so that a payout which waited for a cut-off is on the far side of it.
    const now = services.clock.now();
    const today = businessDayOf(now, facts.settings);
    return today > facts.periodsThrough ? null : reserve(services, facts, order, { now, today, fundsShort });
  });
  if (outcome) return outcome;

  // A new period has begun. Storing it takes the workplace's lock, which must come before a balance's.
  await employmentOf(outer, order.asker);
  return requestPayout(outer, order);
}
