import { businessDayOf, type DateRange, type LocalDate } from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';

import { hoursWorked, unclockedShift } from '../time-clock/days.ts';
import type { TipSystemContext } from '../tip-system.ts';
import { amountsOf } from './amounts.ts';
import { poolPeriodAround, takesPartIn } from './pools.ts';
import type { PoolResults } from './report.ts';
import type { Named, Pool, Punch, ReportRow } from './shapes.ts';

/** All that was read about some days. */
export interface Reading extends PoolResults, Pick<TipSystemContext, 'settings'> {
  punches: Punch[];
  pools: Pool[];
  roles: Named[];
  approvesPunches: boolean;
  now: Date;
}

/** The report may date a punch by the calendar instead of the business day. */
export const calendarDayOf = (instant: Date, { timezone }: { timezone: string }) =>
  businessDayOf(instant, { timezone, dayStartsAt: '00:00' });

const holds = ({ start, end }: DateRange, date: LocalDate) => start <= date && date <= end;
const poolOf = (row: ReportRow, { pools }: Reading) => pools.find((pool) => pool.uuid === row.poolId);
const personDayOf = (row: ReportRow) => `${row.date} ${row.user_id}`;

/** A pot that a manager types in may be made of the very tips that its rows show. */
const takingsIn = (rows: ReportRow[], reading: Reading) =>
  rows.filter((row) => poolOf(row, reading)?.contribution_type !== 'MANUAL_ENTRY');

/** A pool runs until its last day is over and everyone who takes part has clocked out. */
function isRunning(pool: Pool | undefined, date: LocalDate, { punches, settings, now }: Reading): boolean {
  const period = poolPeriodAround(date, pool);
  const keepsItRunning = (punch: Punch) =>
    !punch.clocked_out &&
    (!pool || takesPartIn(pool, punch)) &&
    holds(period, businessDayOf(punch.clocked_in, settings));
  return period.end >= businessDayOf(now, settings) || punches.some(keepsItRunning);
}

const anyRunning = (rows: ReportRow[], reading: Reading) =>
  rows.some((row) => isRunning(poolOf(row, reading), row.date, reading));

/** Without its report a shift is told as open, so that it keeps whatever figures it last closed with. */
function isUnreported(days: LocalDate[], poolIds: string[], { refused }: Reading): boolean {
  return refused.some(
    (span) => days.some((day) => holds(span, day)) && (!span.poolId || poolIds.includes(span.poolId)),
  );
}

function punchRecord(punch: Punch, rows: ReportRow[], reading: Reading): ShiftRecordInput {
  const { settings, now } = reading;
  const date = businessDayOf(punch.clocked_in, settings);
  const pools = reading.pools.filter((pool) => takesPartIn(pool, punch));
  const poolIds = pools.map((pool) => pool.uuid);
  const unreported = isUnreported([date, calendarDayOf(punch.clocked_in, settings)], poolIds, reading);
  const running = anyRunning(rows, reading) || pools.some((pool) => isRunning(pool, date, reading));
  const unapproved = reading.approvesPunches && !punch.approved;
  const unpaidBreaks = punch.breaks.filter((each) => !each.paid).map((each) => ({ start: each.in, end: each.out }));
  const amounts = amountsOf(rows, takingsIn(rows, reading));

  return {
    ...amounts,
    shiftId: String(punch.id),
    employeeRef: String(punch.user_id),
    date,
    role: reading.roles.find((role) => role.id === punch.role_id)?.name ?? rows[0]?.role_name ?? '',
    hours: hoursWorked({ start: punch.clocked_in, end: punch.clocked_out }, unpaidBreaks, now),
    cashTips: punch.editable_punch ? punch.tips : punch.tips || amounts.cashTips,
    cashLocked: !punch.editable_punch,
    status: punch.clocked_out && !unreported ? 'closed' : 'open',
    provisional: running ? 'poolRunning' : unapproved || unreported ? 'awaitingApproval' : null,
  };
}

/** One person's rows of one day that name no punch. `punched` are their rows of that day that do. */
function unclockedRecord(rows: ReportRow[], punched: ReportRow[], reading: Reading): ShiftRecordInput {
  const { date, user_id, role_name, hours_worked } = rows[0]!;
  // Takings that another pool shows by punch are counted there.
  const own = rows.filter((row) => punched.length === 0 || punched.some(({ poolId }) => poolId === row.poolId));
  const allPoolIds = reading.pools.map((pool) => pool.uuid);
  return {
    ...unclockedShift(date, String(user_id)),
    ...amountsOf(rows, takingsIn(own, reading)),
    role: role_name,
    hours: punched.length === 0 ? hours_worked : 0,
    status: isUnreported([date], allPoolIds, reading) ? 'open' : 'closed',
    provisional: anyRunning(rows, reading) ? 'poolRunning' : null,
  };
}

export function recordsFrom(reading: Reading): ShiftRecordInput[] {
  const byPunch = Map.groupBy(reading.rows, (row) => row.time_punch_id || null);
  const unpunched = (byPunch.get(null) ?? []).filter((row) => row.user_id);
  const punched = Map.groupBy(
    reading.rows.filter((row) => row.time_punch_id),
    personDayOf,
  );
  return [
    ...reading.punches.map((punch) => punchRecord(punch, byPunch.get(punch.id) ?? [], reading)),
    ...[...Map.groupBy(unpunched, personDayOf)].map(([key, rows]) =>
      unclockedRecord(rows, punched.get(key) ?? [], reading),
    ),
  ];
}
