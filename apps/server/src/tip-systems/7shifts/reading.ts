import { businessDayOf, type DateRange, type LocalDate } from '@tiptrack/core';

import type { StoredDays, TipSystemContext } from '../tip-system.ts';
import { poolPeriodAround } from './pools.ts';
import type { PoolResults } from './report.ts';
import type { Named, Pool, Punch, ReportRow } from './shapes.ts';
import type { MatchedWages } from './wages.ts';

/** All that was read about some days. */
export interface Reading extends PoolResults, Pick<TipSystemContext, 'settings'> {
  punches: Punch[];
  wages: MatchedWages;
  pools: Pool[];
  roles: Named[];
  stored: StoredDays;
  approvesPunches: boolean;
  now: Date;
}

export const calendarDayOf = (instant: Date, { timezone }: { timezone: string }) =>
  businessDayOf(instant, { timezone, dayStartsAt: '00:00' });

/** The reports may date a punch by the calendar instead of the business day. */
export const daysOf = ({ clocked_in }: Punch, { settings }: Reading) => [
  businessDayOf(clocked_in, settings),
  calendarDayOf(clocked_in, settings),
];

export const holds = ({ start, end }: DateRange, date: LocalDate) => start <= date && date <= end;
export const poolOf = (row: ReportRow, { pools }: Reading) => pools.find((pool) => pool.uuid === row.poolId);
export const periodOf = (row: ReportRow, reading: Reading) => poolPeriodAround(row.date, poolOf(row, reading));
export const nonCashIn = (row: ReportRow) => row.cc_tips + row.auto_grat_tips;
