import { ZERO } from '@tiptrack/core';

import { announce } from '../notifications/announce.ts';
import { notify } from '../notifications/notify.ts';
import { inTransaction } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import { isFinalized, unsettledPeriodsOf } from '../workplaces/periods.ts';
import { lockWorkplace, todayAt, type Workplace } from '../workplaces/workplaces.ts';
import type { Services } from './services.ts';

/** One notification for all of a person's shifts in the period. */
async function announceFinalized(services: Services, workplaceId: string): Promise<void> {
  const { db, clock } = services;
  const periods = await db
    .updateTable('periods')
    .set({ announced: true })
    .where('workplaceId', '=', workplaceId)
    .where('announced', '=', false)
    .where('cutoffAt', '<=', clock.now())
    .returning(['start', 'end', 'payday'])
    .execute();

  for (const { start, end, payday } of periods) {
    const worked = await db
      .selectFrom('shifts')
      .select('employmentId')
      .distinct()
      .where((eb) => eb.and({ workplaceId, state: 'closed' }).and(eb.between('date', start, end)))
      .execute();
    await notify(
      services,
      worked.map(({ employmentId }) => ({ employmentId, kind: 'shiftFinalized', periodStart: start, date: payday })),
    );
    await announce(services, { workplaceId }, ['shifts', 'money']);
  }
}

/** One notification for all of a person's shifts that have just become eligible. */
async function announceAvailable(services: Services, workplace: Workplace): Promise<void> {
  const { db, clock, processor } = services;
  const shifts = await db
    .updateTable('shifts')
    .set({ announced: true })
    .where('workplaceId', '=', workplace.id)
    .where('announced', '=', false)
    .where('advanceable', '>', ZERO)
    .where('date', '<', todayAt(services, workplace))
    .returning(['employmentId', 'periodStart'])
    .execute();
  if (shifts.length === 0 || !processor || workplace.paused || workplace.settings.earlyAccessLimitPercent === 0) return;

  const open = (await unsettledPeriodsOf(services, workplace.id).execute()).filter(
    (period) => !isFinalized(period, clock.now()),
  );
  const earners = shifts
    .filter((shift) => open.some(({ start }) => start === shift.periodStart))
    .map((shift) => shift.employmentId);
  const active = await db
    .selectFrom('employments')
    .select('id')
    .where('id', '=', anyOf([...new Set(earners)]))
    .where('active', '=', true)
    .execute();
  await notify(
    services,
    active.map(({ id }) => ({ employmentId: id, kind: 'tipsAvailable' })),
  );
  await announce(services, { employmentIds: active.map(({ id }) => id) }, ['money']);
}

/** What the passing of time has changed. Each piece of news goes out once. */
export function announceNews(outer: Services, workplaceId: string): Promise<void> {
  return inTransaction(outer, async (services) => {
    const workplace = await lockWorkplace(services, workplaceId);
    await announceFinalized(services, workplaceId);
    await announceAvailable(services, workplace);
  });
}
