import { businessDayOf, type Payout } from '@tiptrack/core';
import DataLoader from 'dataloader';

import { checkSignIn } from '../../accounts/authentication.ts';
import { inTransaction } from '../../platform/context.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { Refusal } from '../../platform/errors.ts';
import { enqueue } from '../../platform/jobs/jobs.ts';
import { type Employment, employmentOf } from '../../workplaces/employments.ts';
import type { WhenHeld } from '../locks.ts';
import { recordProcessor, type Services } from '../services.ts';
import { contentsOf, decide } from './decide.ts';
import { lockAndReadFacts, maxOrdersAtOnce, type Order } from './facts.ts';
import { type NamedPayout, payoutByKey, payoutView } from './payouts.ts';

type Outcome = { payout: Payout; isNew: boolean };

type Verdict =
  | { kind: 'made'; payout: NamedPayout; userId: string }
  | { kind: 'repeat'; employment: Employment }
  | { kind: 'refused'; error: unknown }
  | { kind: 'undecided' };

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

async function store(services: Services, payouts: readonly NamedPayout[]): Promise<void> {
  if (payouts.length === 0 || !services.processor) return;
  await recordProcessor(services, services.processor);
  for (const payout of payouts)
    await insertWithEntry(services.db, { ...payout, cause: payout.type === 'early' ? 'early' : 'sent' });
  await enqueue(
    services,
    'submit-payout',
    payouts.map(({ id }) => ({ payoutId: id })),
  );
}

/** Each order's check, reservation, key and job commit together, under its employment's lock. */
function reserve(outer: Services, orders: readonly Order[], whenHeld: WhenHeld): Promise<Verdict[]> {
  return inTransaction(outer, async (services) => {
    const found = await lockAndReadFacts(services, orders, whenHeld);
    // Read under the lock, so that a payout which waited for a cut-off is on the far side of it.
    const now = services.clock.now();

    const verdicts = orders.map((order, place): Verdict => {
      const facts = found[place];
      // The facts hold for an employment's first order only.
      if (!facts || found.findIndex((other) => other?.id === facts.id) < place) return { kind: 'undecided' };
      if (facts.isRepeat) return { kind: 'repeat', employment: facts };
      const today = businessDayOf(now, facts.settings);
      if (today > facts.periodsThrough) return { kind: 'undecided' };
      try {
        return { kind: 'made', payout: decide(services, facts, order, { now, today }), userId: facts.userId };
      } catch (error) {
        return { kind: 'refused', error };
      }
    });
    await store(
      services,
      verdicts.flatMap((verdict) => (verdict.kind === 'made' ? [verdict.payout] : [])),
    );
    return verdicts;
  });
}

async function repeatOf({ db }: Services, employment: Employment, { key, request }: Order): Promise<Outcome> {
  const made = await payoutByKey(db, employment.id, key).executeTakeFirstOrThrow();
  const differs = Object.entries(contentsOf(request)).some(
    ([field, value]) => made[field as keyof NamedPayout] !== value,
  );
  if (differs) throw new Refusal('key_reused', 'This Idempotency-Key was already used for a different payout.');
  return { payout: payoutView(made, employment.userId), isNew: false };
}

async function outcomeOf(services: Services, order: Order, verdict: Verdict | undefined): Promise<Outcome> {
  if (verdict?.kind === 'made') return { payout: payoutView(verdict.payout, verdict.userId), isNew: true };
  if (verdict?.kind === 'repeat') return repeatOf(services, verdict.employment, order);
  if (verdict?.kind === 'refused') throw verdict.error;

  // These refuse whoever may not ask, and store a new period, whose lock must come before a balance's.
  await checkSignIn(services, order.sessionId);
  await employmentOf(services, order.asker);
  const [alone] = await reserve(services, [order], 'wait');
  return outcomeOf(services, order, alone);
}

type Asked = Omit<Order, 'fundsShort'>;

/** Asked before the lock is taken. If the bank does not answer, the transfer itself will tell. */
async function areFundsShort(services: Services, { asker, request }: Asked): Promise<boolean> {
  if (request.type !== 'early' || !services.processor?.fundingBalance) return false;
  const { fundingAccountId } = (await employmentOf(services, asker)).settings;
  if (!fundingAccountId) return true;
  return services.processor.fundingBalance(fundingAccountId).then(
    (funds) => funds < request.amount,
    () => false,
  );
}

/** Orders that arrive together share a transaction, which waits for no lock. One that has to wait goes on alone. */
export function payoutTaker(services: Services): (asked: Asked) => Promise<Outcome> {
  const together = new DataLoader((orders: readonly Order[]) => reserve(services, orders, 'skip'), {
    cache: false,
    maxBatchSize: maxOrdersAtOnce,
    batchScheduleFn: (send) => void setImmediate(send),
  });
  return async (asked) => {
    const order = { ...asked, fundsShort: await areFundsShort(services, asked) };
    return outcomeOf(services, order, await together.load(order));
  };
}
