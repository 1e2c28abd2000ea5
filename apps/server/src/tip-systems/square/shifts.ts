import {
  addDays,
  businessDayOf,
  daysBetween,
  formatMoney,
  limits,
  type LocalDate,
  type PaidOnShift,
  sumOf,
} from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';

import { hourMs, minuteMs } from '../../platform/clock.ts';
import { type DaysRead, daysSpanned } from '../time-clock/days.ts';
import { hoursWorked, keepsCash, unclockedShift } from '../time-clock/shifts.ts';
import type { DayProblem, StoredDays, TipSystemContext } from '../tip-system.ts';
import type { Timecard } from './shapes.ts';
import type { Taking } from './takings.ts';

function msOutside({ start_at, end_at }: Timecard, at: Date): number {
  // Timecards are cut to the minute.
  const endMs = end_at ? end_at.getTime() + minuteMs - 1 : start_at.getTime() + limits.maxShiftHours * hourMs;
  return Math.max(0, start_at.getTime() - at.getTime(), at.getTime() - endMs);
}

type DatedTimecard = Timecard & { date: LocalDate };

/** The one that was running, or else that day's nearest, since checks are also closed after clocking out. */
function timecardAt(at: Date, date: LocalDate, own: DatedTimecard[]): DatedTimecard | undefined {
  const earliest = addDays(date, -daysSpanned);
  return own
    .filter((timecard) => timecard.date === date || (timecard.date >= earliest && msOutside(timecard, at) === 0))
    .toSorted((a, b) => msOutside(a, at) - msOutside(b, at) || b.start_at.getTime() - a.start_at.getTime())[0];
}

type Worked = Omit<ShiftRecordInput, 'cardTips'> & { date: LocalDate };

function workedOn(timecard: DatedTimecard, now: Date): Worked {
  const stretchOf = (each: Pick<Timecard, 'start_at' | 'end_at'>) => ({ start: each.start_at, end: each.end_at });
  const unpaidBreaks = timecard.breaks.filter((each) => !each.is_paid).map(stretchOf);
  return {
    shiftId: timecard.id,
    employeeRef: timecard.team_member_id,
    date: timecard.date,
    role: timecard.wage.title,
    hours: hoursWorked(stretchOf(timecard), unpaidBreaks, now),
    cashTips: timecard.declared_cash_tip_money,
    status: timecard.end_at ? 'closed' : 'open',
  };
}

function withTakings(shift: Worked, takings: Taking[], paidOnShift: PaidOnShift): ShiftRecordInput {
  const [inCash, others] = [takings.filter((each) => each.inCash), takings.filter((each) => !each.inCash)];
  const registerCash = sumOf(inCash, (each) => each.tip - each.refundedTip);
  const lines = [
    { kind: 'serviceCharge' as const, amount: sumOf(takings, (each) => each.gratuity) },
    { kind: 'adjustment' as const, amount: -sumOf(others, (each) => each.refundedTip) },
  ];
  return {
    ...shift,
    cardTips: sumOf(others, (each) => each.tip),
    tips: others.filter(({ tip }) => tip !== 0).map(({ id, at, tip }) => ({ id, at: at.toISOString(), amount: tip })),
    // What is declared includes what the register recorded, and no edit of the timecard can go below that.
    cashTips: Math.max(shift.cashTips, registerCash),
    cashLocked: shift.cashLocked || registerCash > 0,
    lines: lines.filter(({ amount }) => amount !== 0),
    // A gratuity paid in cash went home with the rest of the cash.
    paidFromDrawer: (keepsCash(paidOnShift) && sumOf(inCash, (each) => each.gratuity)) || null,
  };
}

/** A reopened shift keeps its last figures, so no tip may pass from it to a neighbour until it closes again. */
function holdingNeighbours(shifts: Worked[], unfinished: Worked[], stored: StoredDays): Worked[] {
  const confirmedOn = new Map(stored.shifts.filter((each) => each.confirmed).map((each) => [each.shiftId, each.date]));
  const isHeld = (shift: Worked) =>
    unfinished.some(({ shiftId, employeeRef }) => {
      const date = confirmedOn.get(shiftId);
      return date && employeeRef === shift.employeeRef && Math.abs(daysBetween(date, shift.date)) <= daysSpanned;
    });
  return shifts.map((shift) => (isHeld(shift) ? { ...shift, status: 'open' } : shift));
}

function ownerless(takings: Taking[], dayOf: (taking: Taking) => LocalDate): DayProblem[] {
  const amountOf = (taking: Taking) => taking.tip - taking.refundedTip + taking.gratuity;
  const unpaid = takings.filter((taking) => !taking.memberId && amountOf(taking) !== 0);
  return [...Map.groupBy(unpaid, dayOf)].map(([date, ofDay]) => ({
    date,
    problem:
      `${formatMoney(sumOf(ofDay, amountOf))} of tips and gratuities is on no statement, since Square names no ` +
      `team member for these payments: ${ofDay.map(({ id }) => id).join(', ')}`,
  }));
}

/** Nothing in Square links a payment to a timecard, so each goes to one shift by its team member and time. */
export function shiftsFrom(
  { timecards, takings, stored }: { timecards: Timecard[]; takings: Taking[]; stored: StoredDays },
  context: TipSystemContext,
): DaysRead {
  const { settings } = context;
  const now = context.now();
  const dayOf = (taking: Taking) => businessDayOf(taking.at, settings);
  const dated = timecards.map((timecard) => ({ ...timecard, date: businessDayOf(timecard.start_at, settings) }));
  const byMember = Map.groupBy(dated, (timecard) => timecard.team_member_id);
  const shifts = new Map(dated.map((timecard) => [timecard.id, workedOn(timecard, now)]));

  const owned = takings.filter((taking) => taking.memberId);
  const byShift = Map.groupBy(owned, (taking) => {
    const timecard = timecardAt(taking.at, dayOf(taking), byMember.get(taking.memberId) ?? []);
    if (timecard) return timecard.id;

    const shift = unclockedShift(dayOf(taking), taking.memberId);
    const status = shift.date < businessDayOf(now, settings) ? 'closed' : 'open';
    shifts.set(shift.shiftId, { ...shift, role: '', hours: 0, cashTips: 0, status });
    return shift.shiftId;
  });

  const all = [...shifts.values()];
  const missingOrderOf = ({ shiftId }: Worked) => byShift.get(shiftId)?.find((each) => each.missingOrder)?.missingOrder;
  const unfinished = all.filter(
    (shift) => shift.status === 'open' || shift.hours > limits.maxShiftHours || missingOrderOf(shift),
  );
  const doubts = all.filter(missingOrderOf).map((shift) => ({
    date: shift.date,
    problem: `Shift ${shift.shiftId} is held back, since Square does not show order ${missingOrderOf(shift)} as paid`,
  }));
  return {
    records: holdingNeighbours(all, unfinished, stored).map((shift) => ({
      ...withTakings(shift, byShift.get(shift.shiftId) ?? [], stored.paidOnShift(shift.date)),
      provisional: !settings.noPools ? 'beforePooling' : missingOrderOf(shift) ? 'inDoubt' : null,
    })),
    problems: [...doubts, ...ownerless(takings, dayOf)],
  };
}
