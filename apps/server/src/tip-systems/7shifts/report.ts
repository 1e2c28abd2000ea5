import { addDays, type DateRange, eachDay, earlierOf, type LocalDate } from '@tiptrack/core';

import { TipSystemError } from '../tip-system.ts';
import type { SevenShiftsApi } from './api.ts';
import { poolPeriodAround } from './pools.ts';
import type { ReportRow, WageRow } from './shapes.ts';

export interface PoolResults {
  rows: ReportRow[];
  /** Days that 7shifts would not report on, for one pool or for all. */
  refused: (DateRange & { poolId?: string })[];
}

function spansOver({ start, end }: DateRange, spanAround: (day: LocalDate) => DateRange): DateRange[] {
  const spans: DateRange[] = [];
  for (let day = start; day <= end; day = addDays(spanAround(day).end, 1)) {
    spans.push({ start: spanAround(day).start, end: earlierOf(spanAround(day).end, end) });
  }
  return spans;
}

const weeksOver = (days: DateRange) => spansOver(days, (day) => ({ start: day, end: addDays(day, 6) }));

/** Someone with no tips and no sales can only receive. If such people give instead, we read the columns backwards. */
function checkDirection(rows: ReportRow[]): void {
  const hoursOnly = rows.filter(
    (row) => row.user_id && !(row.cc_tips || row.cash_tips || row.declared_tips || row.auto_grat_tips || row.net_sales),
  );
  const giving = hoursOnly.filter((row) => row.tip_in > row.tip_out);
  const receiving = hoursOnly.filter((row) => row.tip_out > row.tip_in);
  if (giving.length <= receiving.length) return;
  throw new TipSystemError(
    '7shifts reports tip_in for staff with no tips or sales to give, so tip_in and tip_out may be the other way ' +
      'round. No figures were taken',
  );
}

/**
 * Daily pools are asked for by the week, since wide reports time out, and by the day where a week is refused.
 * A longer pool is asked for by its own periods, so that no share is worked out from a part of one.
 */
export async function readResults(api: SevenShiftsApi, days: DateRange): Promise<PoolResults> {
  const results: PoolResults = { rows: [], refused: [] };
  const longPools = (await api.pools()).filter(
    (pool) => pool.enabled && pool.tip_pool_cadence_settings.cadence_type !== 'DAILY',
  );
  const longIds = longPools.map((pool) => pool.uuid);

  async function readSpan(span: DateRange, poolId?: string): Promise<void> {
    const rows = await api.report(span, poolId);
    const wasAskedFor = (row: ReportRow) =>
      row.date >= span.start &&
      row.date <= span.end &&
      (poolId ? row.poolId === poolId : !longIds.includes(row.poolId));

    if (rows) results.rows.push(...rows.filter(wasAskedFor));
    else if (poolId || span.start === span.end) results.refused.push({ ...span, poolId });
    else for (const day of eachDay(span.start, span.end)) await readSpan({ start: day, end: day });
  }

  for (const week of weeksOver(days)) await readSpan(week);
  for (const pool of longPools) {
    for (const period of spansOver(days, (day) => poolPeriodAround(day, pool))) await readSpan(period, pool.uuid);
  }
  checkDirection(results.rows);
  return results;
}

/** Also by the week. A punch near the edge of one may be in two answers, and is kept once. */
export async function readWages(api: SevenShiftsApi, days: DateRange): Promise<WageRow[]> {
  const byStart = new Map<string, WageRow[]>();
  const startOf = ({ user_id, date }: WageRow) => `${user_id} ${date.day} ${date.time}`;
  for (const week of weeksOver(days)) {
    for (const [start, rows] of Map.groupBy(await api.wages(week), startOf)) byStart.set(start, rows);
  }
  return [...byStart.values()].flat();
}
