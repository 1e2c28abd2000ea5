import { addDays, earlierOf, type LocalDate } from '@tiptrack/core';

import { dayMs, hourMs, later } from '../../platform/clock.ts';
import { inTransaction } from '../../platform/context.ts';
import { type Mail, sendMail } from '../../platform/mail.ts';
import { ensurePeriodsThrough, type Period, unsettledPeriodsOf } from '../../workplaces/periods.ts';
import { forEachWorkplace, todayAt, type Workplace } from '../../workplaces/workplaces.ts';
import { payoutsForManagers } from '../payouts/payouts.ts';
import type { Services } from '../services.ts';
import { cutoffWarningMail, dailyPayoutsMail } from './manager-mail.ts';
import { unconfirmedShiftsIn } from './payroll.ts';

async function dailyMail(
  services: Services,
  workplace: Workplace,
  from: LocalDate,
  through: LocalDate,
): Promise<Mail[]> {
  const { fundingAccountId } = workplace.settings;
  const payouts = await payoutsForManagers(services, workplace.id, { from, to: through });
  const asked = fundingAccountId ? services.processor?.fundingBalance?.(fundingAccountId) : undefined;
  const funds = (await asked?.catch(() => 'unknown' as const)) ?? null;
  return payouts.length > 0 || funds !== null ? [dailyPayoutsMail(workplace, { through, payouts, funds })] : [];
}

/** Once a business day, for the days since the last mail. */
async function mailPayouts(outer: Services, workplace: Workplace, today: LocalDate): Promise<void> {
  const { id, managerMailedOn } = workplace;
  if (managerMailedOn >= today) return;
  const mails = await dailyMail(outer, workplace, managerMailedOn, addDays(today, -1));
  await inTransaction(outer, async (services) => {
    const claim = services.db.updateTable('workplaces').set({ managerMailedOn: today }).where('id', '=', id);
    const { numUpdatedRows } = await claim.where('managerMailedOn', '=', managerMailedOn).executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) await sendMail(services, ...mails);
  });
}

async function gapsIn(services: Services, workplace: Workplace, period: Period, today: LocalDate): Promise<string[]> {
  const { db, clock } = services;
  const lastEndedDay = earlierOf(period.end, addDays(today, -1));
  const sync = await db
    .selectFrom('syncs')
    .selectAll()
    .where('workplaceId', '=', workplace.id)
    .executeTakeFirstOrThrow();
  const setAside = await db
    .selectFrom('setAside')
    .select('key')
    .where('workplaceId', '=', workplace.id)
    .limit(1)
    .execute();
  const unconfirmed = await unconfirmedShiftsIn(services, { ...period, end: lastEndedDay });

  const isStale = !sync.syncedAt || later(sync.syncedAt, hourMs) < clock.now();
  return [
    workplace.live && isStale && `The tip system has not been read for over an hour. ${sync.error ?? ''}`.trim(),
    !workplace.live &&
      (workplace.tipsThrough ?? '') < lastEndedDay &&
      `Tips are imported through ${workplace.tipsThrough ?? 'no day yet'}.`,
    setAside.length > 0 && 'Some records could not be applied. `tiptrack workplace list` names them.',
    unconfirmed > 0 && `${unconfirmed} shift(s) are still open, await approval or have figures from before pooling.`,
  ].filter((gap) => gap !== false);
}

/** Once a period, from a day before its cut-off. */
async function warnOfCutoff(outer: Services, workplace: Workplace, today: LocalDate): Promise<void> {
  const near = await unsettledPeriodsOf(outer, workplace.id)
    .where('managerWarned', '=', false)
    .where('cutoffAt', '<=', later(outer.clock.now(), dayMs))
    .execute();
  for (const period of near) {
    const gaps = await gapsIn(outer, workplace, period, today);
    if (gaps.length === 0) continue;
    await inTransaction(outer, async (services) => {
      const { numUpdatedRows } = await services.db
        .updateTable('periods')
        .set({ managerWarned: true })
        .where((eb) => eb.and({ workplaceId: workplace.id, start: period.start, managerWarned: false }))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0n) await sendMail(services, cutoffWarningMail(workplace, period, gaps));
    });
  }
}

export function mailManagers(services: Services): Promise<void> {
  return forEachWorkplace(services, async (workplace) => {
    const today = todayAt(services, workplace);
    await ensurePeriodsThrough(services, workplace, today);
    await mailPayouts(services, workplace, today);
    await warnOfCutoff(services, workplace, today);
  });
}
