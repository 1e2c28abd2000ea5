import {
  addDays,
  type DateRange,
  earlierOf,
  laterOf,
  type LocalDate,
  paydayTermsOf,
  periodAround,
  periodsFrom,
  type PeriodStatus,
} from '@tiptrack/core';

import { type Context, inTransaction } from '../platform/context.ts';
import { insertRows } from '../platform/database/sql.ts';
import type { Row } from '../platform/database/tables.ts';
import { lockWorkplace, type Workplace } from './workplaces.ts';

export type Period = Row<'periods'>;

/** The cut-off binds by the clock, whether or not a job has run. */
export function isFinalized(period: Pick<Period, 'history' | 'settledAt' | 'cutoffAt'>, now: Date): boolean {
  return period.history || period.settledAt !== null || period.cutoffAt <= now;
}

export function statusOf(period: Period, now: Date): PeriodStatus {
  if (period.history) return 'history';
  if (period.settledAt) return 'settled';
  return isFinalized(period, now) ? 'finalized' : 'open';
}

export const periodsOf = ({ db }: Pick<Context, 'db'>, workplaceId: string) =>
  db.selectFrom('periods').selectAll().where('workplaceId', '=', workplaceId);

export const unsettledPeriodsOf = (context: Context, workplaceId: string) =>
  periodsOf(context, workplaceId).where('settledAt', 'is', null).where('history', '=', false).orderBy('start');

export async function periodHolding(context: Context, workplaceId: string, date: LocalDate) {
  const latest = periodsOf(context, workplaceId).where('start', '<=', date).orderBy('start', 'desc').limit(1);
  const period = await latest.executeTakeFirst();
  return period && period.end >= date ? period : undefined;
}

function periodRow({ id, settings }: Workplace, range: DateRange, previous?: Period) {
  const { payday, cutoffAt } = paydayTermsOf(range.end, settings);
  const history = range.end < settings.startsOn;
  // After a change of settings, a period is still never paid or cut off before the one it follows.
  return {
    ...range,
    workplaceId: id,
    payday: previous ? laterOf(payday, previous.payday) : payday,
    cutoffAt: previous && previous.cutoffAt > cutoffAt ? previous.cutoffAt : cutoffAt,
    history,
    announced: history,
    paidOnShift: settings.paidOnShift,
  };
}

/** Stores the periods that are missing between these days and the ones already there. */
export function ensurePeriods(outer: Context, workplaceId: string, { start, end }: DateRange): Promise<void> {
  return inTransaction(outer, async (context) => {
    const workplace = await lockWorkplace(context, workplaceId);
    const { settings, periodsFrom: from, periodsThrough: through } = workplace;
    if (start >= from && end <= through) return;

    const dayBefore = addDays(from, -1);
    const before = (start < from ? periodsFrom(periodAround(start, settings).start, dayBefore, settings) : []).map(
      (range) => periodRow(workplace, { ...range, end: earlierOf(range.end, dayBefore) }),
    );
    const last = await periodHolding(context, workplaceId, through);
    const after = periodsFrom(addDays(through, 1), end, settings).map((range) => periodRow(workplace, range, last));

    await insertRows(context.db, 'periods', [...before, ...after]);
    await context.db
      .updateTable('workplaces')
      .set({ periodsFrom: before[0]?.start ?? from, periodsThrough: after.at(-1)?.end ?? through })
      .where('id', '=', workplaceId)
      .execute();
  });
}

export async function ensurePeriodsThrough(
  context: Context,
  { id, periodsThrough }: Pick<Workplace, 'id' | 'periodsThrough'>,
  date: LocalDate,
): Promise<void> {
  if (date > periodsThrough) await ensurePeriods(context, id, { start: date, end: date });
}
