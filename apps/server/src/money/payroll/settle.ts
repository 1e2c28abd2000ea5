import type { LocalDate } from '@tiptrack/core';

import { announce } from '../../notifications/announce.ts';
import { inTransaction } from '../../platform/context.ts';
import { enqueue } from '../../platform/jobs/jobs.ts';
import { sendMail } from '../../platform/mail.ts';
import { ensurePeriodsThrough, type Period, unsettledPeriodsOf } from '../../workplaces/periods.ts';
import { lockWorkplace, todayAt, type Workplace } from '../../workplaces/workplaces.ts';
import { lockBalances } from '../locks.ts';
import type { Services } from '../services.ts';
import { statementsMail } from './manager-mail.ts';
import { payrollOf } from './payroll.ts';
import { draftStatements, writeStatements } from './statements.ts';

async function settle(services: Services, workplace: Workplace, period: Period): Promise<void> {
  const { workplaceId, start: periodStart } = period;
  await lockBalances(services, { workplaceId });
  await writeStatements(services, { workplaceId, periodStart, final: false }, await draftStatements(services, period));

  const now = services.clock.now();
  const settled = await services.db
    .updateTable('periods')
    .set({ settledAt: now, cutoffAt: period.cutoffAt < now ? period.cutoffAt : now })
    .where('workplaceId', '=', workplaceId)
    .where('start', '=', periodStart)
    .returningAll()
    .executeTakeFirstOrThrow();

  await sendMail(services, statementsMail(workplace, await payrollOf(services, settled)));
  await enqueue(services, 'report-statements', [{ workplaceId, periodStart }]);
  await announce(services, { workplaceId }, ['money', 'shifts']);
}

/** Settles ended periods, oldest first, for as long as they are due. Returns their first days. */
export async function settlePeriods(
  outer: Services,
  workplaceId: string,
  isDue: (period: Period) => boolean,
): Promise<LocalDate[]> {
  const settled = await inTransaction(outer, async (services) => {
    const workplace = await lockWorkplace(services, workplaceId);
    const today = todayAt(services, workplace);
    await ensurePeriodsThrough(services, workplace, today);
    const oldest = await unsettledPeriodsOf(services, workplaceId).limit(1).executeTakeFirst();
    if (!oldest || oldest.end >= today || !isDue(oldest)) return null;
    await settle(services, workplace, oldest);
    return oldest.start;
  });
  return settled ? [settled, ...(await settlePeriods(outer, workplaceId, isDue))] : [];
}
