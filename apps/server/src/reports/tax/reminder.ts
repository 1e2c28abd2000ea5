import { businessDayOf, monthAround, reportDueOn, reportThreshold } from '@tiptrack/core';
import { sql } from 'kysely';

import { notify } from '../../notifications/notify.ts';
import { hourMs, later } from '../../platform/clock.ts';
import { type Context, inTransaction } from '../../platform/context.ts';
import { forEachWorkplace, todayAt, type Workplace } from '../../workplaces/workplaces.ts';

/** A month's first business day begins in the night. This much later, people are awake and its eve's shifts are closed. */
const waitMs = 8 * hourMs;

async function remindAt(context: Context, workplace: Workplace): Promise<void> {
  const month = monthAround(businessDayOf(later(context.clock.now(), -waitMs), workplace.settings), -1);
  const dueOn = reportDueOn(month.start);
  if (todayAt(context, workplace) > dueOn) return;

  const tips = context.db
    .selectFrom('shifts')
    .select(sql<number>`sum(net - service_charge)`.as('tips'))
    .where('employmentId', '=', sql<string>`employments.id`)
    .where('state', '=', 'closed')
    .where('date', '>=', month.start)
    .where('date', '<=', month.end);
  // Marking the person claims the reminder, so neither a second job nor a second run repeats it.
  const claimed = await context.db
    .updateTable('users')
    .from('employments')
    .set({ taxRemindedMonth: month.start })
    .whereRef('employments.userId', '=', 'users.id')
    .where('employments.workplaceId', '=', workplace.id)
    .where('taxReminderEnabled', '=', true)
    .where((eb) => eb('taxRemindedMonth', 'is', null).or('taxRemindedMonth', '<', month.start))
    .where(tips, '>=', reportThreshold)
    .returning('employments.id as employmentId')
    .execute();
  await notify(
    context,
    claimed.map(({ employmentId }) => ({ employmentId, kind: 'taxReportDue', date: dueOn })),
  );
}

/** Tells those who asked for it, once, that last month's tips must be reported. */
export const remindOfTaxReports = (outer: Context) =>
  forEachWorkplace(outer, (workplace) => inTransaction(outer, (context) => remindAt(context, workplace)));
