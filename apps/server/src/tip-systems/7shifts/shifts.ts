import { businessDayOf, type LocalDate } from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';

import type { DaysRead } from '../time-clock/days.ts';
import { hoursWorked, isClocked, unclockedShift } from '../time-clock/shifts.ts';
import { amountsOf } from './amounts.ts';
import { gratuityPartsOf } from './gratuities.ts';
import { ownerless } from './ownerless.ts';
import { isTypedIn, poolPeriodAround, takesPartIn } from './pools.ts';
import { daysOf, holds, poolOf, type Reading } from './reading.ts';
import type { Pool, Punch, ReportRow } from './shapes.ts';
import { type Person, type Takings, takingsOfPunch, takingsWithoutPunch } from './takings.ts';

/** A shift before its amounts, which depend on the whole pool. */
interface Draft {
  record: Omit<ShiftRecordInput, 'cardTips' | 'cashTips'> & { date: LocalDate };
  rows: ReportRow[];
  takings: Takings;
}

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
function isUnreported(days: LocalDate[], pools: Pool[], { refused }: Reading): boolean {
  return refused.some(
    (span) => days.some((day) => holds(span, day)) && (!span.poolId || pools.some(({ uuid }) => uuid === span.poolId)),
  );
}

function punchDraft(punch: Punch, person: Person, reading: Reading): Draft {
  const date = businessDayOf(punch.clocked_in, reading.settings);
  const rows = person.rows.filter((row) => row.time_punch_id === punch.id);
  const pools = reading.pools.filter((pool) => takesPartIn(pool, punch));
  const unreported = isUnreported(daysOf(punch, reading), pools, reading);
  const running = anyRunning(rows, reading) || pools.some((pool) => isRunning(pool, date, reading));
  const unapproved = reading.approvesPunches && !punch.approved;
  const unpaidBreaks = punch.breaks.filter((each) => !each.paid).map((each) => ({ start: each.in, end: each.out }));

  const record: Draft['record'] = {
    shiftId: String(punch.id),
    employeeRef: String(punch.user_id),
    date,
    role: reading.roles.find((role) => role.id === punch.role_id)?.name ?? rows[0]?.role_name ?? '',
    hours: hoursWorked({ start: punch.clocked_in, end: punch.clocked_out }, unpaidBreaks, reading.now),
    cashLocked: !punch.editable_punch,
    status: punch.clocked_out && !unreported ? 'closed' : 'open',
    provisional: running ? 'poolRunning' : unapproved || unreported ? 'awaitingApproval' : null,
  };
  return { record, rows, takings: takingsOfPunch(punch, person, reading) };
}

/** One person's rows of one day that name no punch. */
function unclockedDraft(rows: ReportRow[], person: Person, reading: Reading): Draft {
  const { date, user_id, role_name, hours_worked } = rows[0]!;
  const punches = person.punches.filter((punch) => daysOf(punch, reading).includes(date));
  const unapproved = reading.approvesPunches && punches.some((punch) => !punch.approved);
  const record: Draft['record'] = {
    ...unclockedShift(date, String(user_id)),
    role: role_name,
    hours: punches.length > 0 ? 0 : hours_worked,
    status: isUnreported([date], reading.pools, reading) ? 'open' : 'closed',
    provisional: anyRunning(rows, reading) ? 'poolRunning' : unapproved ? 'awaitingApproval' : null,
  };
  return { record, rows, takings: takingsWithoutPunch(rows, person, reading) };
}

function draftsOf(person: Person, reading: Reading): Draft[] {
  const unpunched = person.rows.filter((row) => !row.time_punch_id);
  return [
    ...person.punches.map((punch) => punchDraft(punch, person, reading)),
    ...[...Map.groupBy(unpunched, (row) => row.date).values()].map((rows) => unclockedDraft(rows, person, reading)),
  ];
}

/** A shift without a punch is known only from the pool report. While that is refused, it has not been deleted. */
function unreportedShifts(drafts: Draft[], reading: Reading): ShiftRecordInput[] {
  const told = new Set(drafts.map(({ record }) => record.shiftId));
  return reading.stored.shifts
    .filter(
      ({ shiftId, date }) => !isClocked(shiftId) && !told.has(shiftId) && isUnreported([date], reading.pools, reading),
    )
    .map(({ date, employeeRef }) => ({
      ...unclockedShift(date, employeeRef),
      role: '',
      hours: 0,
      cardTips: 0,
      cashTips: 0,
      status: 'open',
    }));
}

export function shiftsFrom(reading: Reading): DaysRead {
  const userOfPunch = new Map(reading.punches.map((punch) => [punch.id, punch.user_id]));
  const ownerOf = (row: ReportRow) => (row.time_punch_id ? userOfPunch.get(row.time_punch_id) : row.user_id) || null;
  const rowsByUser = Map.groupBy(reading.rows, ownerOf);
  const punchesByUser = Map.groupBy(reading.punches, (punch): number | null => punch.user_id);
  const drafts = [...new Set([...punchesByUser.keys(), ...rowsByUser.keys()])].flatMap((id) =>
    id ? draftsOf({ punches: punchesByUser.get(id) ?? [], rows: rowsByUser.get(id) ?? [] }, reading) : [],
  );

  const typedIn = drafts.flatMap(({ rows, takings: { gratuityInPot } }) =>
    gratuityInPot ? [[rows.find((row) => isTypedIn(poolOf(row, reading)))!, gratuityInPot] as const] : [],
  );
  const parts = gratuityPartsOf(reading, new Map(typedIn));
  // Until a shift would move money, its reports may simply be behind.
  const isHeld = ({ record, takings }: Draft) => takings.doubt && record.status === 'closed' && !record.provisional;

  const records = drafts.map((draft) => ({
    ...draft.record,
    ...amountsOf(draft.takings, draft.rows, parts, reading.stored.paidOnShift(draft.record.date)),
    ...(isHeld(draft) && { provisional: 'inDoubt' as const }),
  }));
  return {
    records: [...records, ...unreportedShifts(drafts, reading)],
    problems: [
      ...drafts.filter(isHeld).map(({ record, takings }) => ({
        date: record.date,
        problem: `Shift ${record.shiftId} of user ${record.employeeRef} is held back, since ${takings.doubt}`,
      })),
      ...ownerless(rowsByUser.get(null) ?? [], reading),
    ],
  };
}
