import {
  atLeastZero,
  type Balance,
  balanceOf,
  type Cents,
  cents,
  type LocalDate,
  type PayoutBlock,
} from '@tiptrack/core';
import { type InferResult, sql } from 'kysely';

import { hourMs, later } from '../platform/clock.ts';
import type { Db } from '../platform/database/engine.ts';
import { prepared } from '../platform/database/prepared.ts';
import type { Employment } from '../workplaces/employments.ts';
import { todayAt } from '../workplaces/workplaces.ts';
import { type DatedPosition, openPeriodOf, positionAt, positionColumns } from './position.ts';
import type { Services } from './services.ts';

/** What the daily limit counts, for each business day from this one on. */
export const paidOutSince = (day: LocalDate) =>
  sql<Record<LocalDate, Cents> | null>`(
    select json_object_agg(business_date, amount) from (
      select business_date, sum(amount) as amount from payouts
      where employment_id = employments.id and business_date >= ${day} and status not in ('failed', 'reversed')
      group by 1
    ) as days)`.as('paidOut');

const selectBalance = (db: Db, { employmentId, today }: { employmentId: string; today: LocalDate }) =>
  db.selectFrom('employments').select(positionColumns).select(paidOutSince(today)).where('id', '=', employmentId);

type BalanceRow = InferResult<ReturnType<typeof selectBalance>>[number];

function payoutBlock({ processor }: Services, employment: Employment): PayoutBlock | null {
  if (!processor) return 'payouts_off';
  if (!employment.active) return 'employment_inactive';
  if (employment.relinkNeeded) return 'relink_needed';
  return employment.paused ? 'payouts_paused' : null;
}

/** Whoever has just gained control of an account must wait before they can steer its money anywhere new. */
export function takeoverHoldOf({ passwordResetAt, relinkedAt, settings }: Employment, now: Date): Date | null {
  const changedAt = Math.max(passwordResetAt?.getTime() ?? 0, relinkedAt?.getTime() ?? 0);
  const until = later(new Date(changedAt), settings.bankHoldHours * hourMs);
  return until > now ? until : null;
}

export interface Standing {
  position: DatedPosition;
  balance: Balance;
}

export function standingFrom(
  services: Services,
  employment: Employment,
  row: BalanceRow,
  at: { now: Date; today: LocalDate },
): Standing {
  const { earlyAccessLimitPercent, dailyLimitCents } = employment.settings;
  const position = positionAt(row, at.now);
  const { cutoffAt, end, payday } = openPeriodOf(position);
  const balance = {
    ...balanceOf(position, { today: at.today, limitPercent: earlyAccessLimitPercent }),
    dailyLimit: cents(dailyLimitCents),
    dailyRemaining: atLeastZero(dailyLimitCents - (row.paidOut?.[at.today] ?? 0)),
    until: { cutoffAt: cutoffAt.toISOString(), periodEnd: end, payday },
    blocked: payoutBlock(services, employment),
    sendsHeldUntil: takeoverHoldOf(employment, at.now)?.toISOString() ?? null,
    test: services.processor?.test ?? false,
  };
  return { position, balance };
}

const readBalance = prepared(selectBalance);

export async function standingOf(services: Services, employment: Employment): Promise<Standing> {
  const today = todayAt(services, employment);
  const [row] = await readBalance(services.db, { employmentId: employment.id, today });
  if (!row) throw new Error('An employment is never deleted.');
  return standingFrom(services, employment, row, { now: services.clock.now(), today });
}
