import {
  type BankAccountRequest,
  businessDayOf,
  type Destination,
  type Destinations,
  limits,
  type LocalDate,
  nextBankingDay,
} from '@tiptrack/core';

import { confirmPassword } from '../accounts/passwords.ts';
import { announce } from '../notifications/announce.ts';
import { hourMs, later } from '../platform/clock.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { isUuid } from '../platform/database/sql.ts';
import type { Row } from '../platform/database/tables.ts';
import { Refusal } from '../platform/errors.ts';
import { sendMail } from '../platform/mail.ts';
import type { PayoutProcessor } from '../processors/processor.ts';
import type { Employment } from '../workplaces/employments.ts';
import { takeoverHoldOf } from './balance.ts';
import { bankAddedMail } from './employee-mail.ts';
import { lockBalances } from './locks.ts';
import type { Services } from './services.ts';

type Stored = Row<'destinations'>;

/** Null means within minutes. Banks keep Eastern time, whatever the workplace does. */
export function arrivalOf({ instant }: Pick<Stored, 'instant'>, now: Date): LocalDate | null {
  return instant ? null : nextBankingDay(businessDayOf(now, { timezone: 'America/New_York', dayStartsAt: '00:00' }));
}

function destinationView(stored: Stored, userId: string, now: Date): Destination {
  const { id, type, label, last4, disabled } = stored;
  const heldUntil = stored.heldUntil && stored.heldUntil > now ? stored.heldUntil.toISOString() : null;
  return {
    id,
    userId,
    type,
    label,
    last4,
    disabled,
    heldUntil,
    verified: !disabled && !heldUntil,
    arrivesOn: arrivalOf(stored, now),
  };
}

/** Removed ones too: having had a bank account is what puts the next on hold. */
function everHeldBy({ db }: Context, employment: Employment, processor: PayoutProcessor): Promise<Stored[]> {
  return db
    .selectFrom('destinations')
    .selectAll()
    .where('employmentId', '=', employment.id)
    .where('processor', '=', processor.name)
    .orderBy('type', 'desc')
    .orderBy('serial')
    .execute();
}

function newBankHold(employment: Employment, everHeld: readonly Stored[], now: Date): Date | null {
  const { bankHoldHours } = employment.settings;
  const hasHadOne = everHeld.some((each) => each.type === 'bank');
  return hasHadOne && bankHoldHours > 0 ? later(now, bankHoldHours * hourMs) : takeoverHoldOf(employment, now);
}

export async function destinationsOf(services: Services, employment: Employment): Promise<Destinations> {
  const { db, clock, processor } = services;
  if (!processor) return { items: [], newBankHeldUntil: null };

  let stored = await everHeldBy(services, employment, processor);
  if (processor.issueCard && !stored.some((each) => each.type === 'card')) {
    const card = await processor.issueCard(employment.id);
    await db
      .insertInto('destinations')
      .values({
        ...card,
        employmentId: employment.id,
        type: 'card',
        processor: processor.name,
        label: 'Company card',
        instant: true,
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    stored = await everHeldBy(services, employment, processor);
  }
  const now = clock.now();
  return {
    items: stored.filter((each) => !each.removed).map((each) => destinationView(each, employment.userId, now)),
    newBankHeldUntil: newBankHold(employment, stored, now)?.toISOString() ?? null,
  };
}

/** The account's numbers go to the processor and nowhere else. */
export async function addBankAccount(
  services: Services,
  employment: Employment,
  request: BankAccountRequest,
): Promise<Destination> {
  const { processor } = services;
  const { label, password, ...numbers } = request;
  await confirmPassword(services, employment.userId, password);
  if (!processor) throw new Refusal('payouts_off', 'This server moves no money.');
  if (!employment.active) throw new Refusal('employment_inactive', 'You no longer work at this workplace.');

  const account = await processor
    .addBankAccount({ ...numbers, holderName: employment.displayName })
    .catch((err: unknown) => {
      services.log.error({ err }, 'processor failed');
      throw new Refusal('unavailable', 'The bank could not be reached. Try again shortly.');
    });
  if (!account) throw new Refusal('bank_account_refused', 'That bank is unknown, or takes no transfers.');

  return inTransaction(services, async (context) => {
    await lockBalances(context, { ids: [employment.id] });
    const everHeld = await everHeldBy(context, employment, processor);
    if (everHeld.filter((each) => each.type === 'bank' && !each.removed).length >= limits.maxBankAccounts) {
      throw new Refusal('too_many_accounts', `You can keep ${limits.maxBankAccounts} bank accounts. Remove one first.`);
    }
    const now = context.clock.now();
    const added = await context.db
      .insertInto('destinations')
      .values({
        ...account,
        employmentId: employment.id,
        type: 'bank',
        processor: processor.name,
        label,
        last4: numbers.accountNumber.slice(-4),
        heldUntil: newBankHold(employment, everHeld, now),
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await sendMail(context, bankAddedMail(employment, added));
    await announce(context, { employmentIds: [employment.id] }, ['money']);
    return destinationView(added, employment.userId, now);
  });
}

/** Payouts already on their way to a removed account still arrive. */
export async function changeBankAccount(
  context: Context,
  userId: string,
  id: string,
  change: { label: string } | { removed: true },
): Promise<Destination> {
  const { db, clock } = context;
  const changed =
    isUuid(id) &&
    (await db
      .updateTable('destinations')
      .set(change)
      .where('id', '=', id)
      .where('type', '=', 'bank')
      .where('removed', '=', false)
      .where('employmentId', 'in', db.selectFrom('employments').select('id').where('userId', '=', userId))
      .returningAll()
      .executeTakeFirst());
  if (!changed) throw new Refusal('not_found', 'You have no such bank account.');
  await announce(context, { userIds: [userId] }, ['money']);
  return destinationView(changed, userId, clock.now());
}
