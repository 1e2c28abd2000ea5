import type { LocalDate } from '@tiptrack/core';
import { sql } from 'kysely';

import { lockBalances } from '../money/locks.ts';
import type { Context } from '../platform/context.ts';
import { figuresOf } from '../shifts/figures.ts';
import { ensurePeriods, periodsOf } from '../workplaces/periods.ts';
import type { Workplace } from '../workplaces/workplaces.ts';
import { batchesOf } from './apply-records.ts';
import { openBooks } from './books.ts';
import { saveShifts } from './save-shifts.ts';

/**
 * Periods and paydays follow new settings from the day after the current period, and `paidOnShift` from its start.
 * Earlier periods keep the terms that they were worked under.
 */
export async function applyNewSettings(context: Context, workplace: Workplace, today: LocalDate): Promise<void> {
  const { db } = context;
  const { id: workplaceId, settings, periodsThrough } = workplace;
  await lockBalances(context, { workplaceId });
  const current = await periodsOf(context, workplaceId)
    .where('end', '>=', today)
    .orderBy('start')
    .limit(1)
    .executeTakeFirstOrThrow();

  // Shifts dated ahead are without a period until they are saved again below.
  await sql`set constraints all deferred`.execute(db);
  await db.deleteFrom('periods').where('workplaceId', '=', workplaceId).where('start', '>', current.end).execute();
  await db.updateTable('workplaces').set({ periodsThrough: current.end }).where('id', '=', workplaceId).execute();
  await ensurePeriods(context, workplaceId, { start: today, end: periodsThrough });
  await db
    .updateTable('periods')
    .set({ paidOnShift: settings.paidOnShift })
    .where((eb) => eb.and({ workplaceId, start: current.start }))
    .execute();

  const shifts = await db
    .selectFrom('shifts')
    .selectAll()
    .where('workplaceId', '=', workplaceId)
    .where('periodStart', '>=', current.start)
    .execute();
  for (const batch of batchesOf(shifts)) {
    const books = await openBooks(context, workplaceId, [], batch);
    const updates = batch.map((before) => {
      const { start, paidOnShift } = books.periodFor(before.date, before);
      return {
        before,
        after: { ...before, periodStart: start, ...figuresOf(before, paidOnShift) },
        cause: 'correction' as const,
        reason: null,
      };
    });
    await saveShifts(context, books, updates);
  }
}
