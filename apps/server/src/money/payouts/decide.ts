import { randomUUID } from 'node:crypto';

import type { LocalDate, PayoutRequest } from '@tiptrack/core';

import { later } from '../../platform/clock.ts';
import { Refusal } from '../../platform/errors.ts';
import { standingFrom } from '../balance.ts';
import { arrivalOf } from '../destinations.ts';
import { openPeriodOf } from '../position.ts';
import type { Services } from '../services.ts';
import type { Facts, Order } from './facts.ts';
import type { NamedPayout } from './payouts.ts';
import { blockedRefusal, checkAmount, checkDestination, checkRecipient } from './refusals.ts';
import { firstCheckAfterMs } from './status.ts';

export const contentsOf = (request: PayoutRequest) => ({
  type: request.type,
  amount: request.amount,
  destinationId: request.type === 'early' ? request.destinationId : null,
  recipientId: request.type === 'peer' ? request.recipientId : null,
  note: (request.type === 'peer' && request.note) || null,
});

/** The payout that these facts allow, or else a refusal. It stores nothing. */
export function decide(
  services: Services,
  facts: Facts,
  order: Order,
  at: { now: Date; today: LocalDate },
): NamedPayout {
  const { processor } = services;
  const contents = contentsOf(order.request);
  const { position, balance } = standingFrom(services, facts, facts, at);
  const { destination, recipient } = facts;
  if (!processor || balance.blocked) throw blockedRefusal(balance.blocked ?? 'payouts_off');
  if (contents.type === 'early') checkDestination(destination, at.now);
  else checkRecipient(recipient, facts.settings, balance);
  checkAmount(contents.amount, balance);
  if (order.fundsShort)
    throw new Refusal('employer_funds_short', "Your employer's payout account is short. Your tips are safe.");

  return {
    ...contents,
    id: randomUUID(),
    employmentId: facts.id,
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
    senderUserId: facts.userId,
    senderName: facts.displayName,
    recipientName: recipient?.name ?? null,
    destinationType: destination?.type ?? null,
    label: destination?.label ?? null,
    last4: destination?.last4 ?? null,
  };
}
