import { businessDayOf, limits, type LocalDate, sumOf } from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';

import { hourMs, minuteMs } from '../../platform/clock.ts';
import { hoursWorked, unclockedShift } from '../time-clock/days.ts';
import type { TipSystemContext } from '../tip-system.ts';
import type { Payment, Timecard } from './api.ts';
import type { SquareConfig } from './config.ts';

export const takenAt = (payment: Payment) => payment.offline_payment_details?.client_created_at ?? payment.created_at;

/** Cash is declared on the timecard, and money recorded as external never passed through Square. */
const hasCardTip = (payment: Payment) =>
  payment.status === 'COMPLETED' &&
  !['CASH', 'EXTERNAL'].includes(payment.source_type) &&
  payment.team_member_id !== '' &&
  payment.tip_money !== 0;

function refundedTip(payment: Payment, { refundsComeFrom }: SquareConfig): number {
  const refunded = payment.refunded_money - (refundsComeFrom === 'bill' ? payment.amount_money : 0);
  return Math.max(0, Math.min(refunded, payment.tip_money));
}

function msOutside({ start_at, end_at }: Timecard, at: Date): number {
  // Timecards are cut to the minute.
  const endMs = end_at ? end_at.getTime() + minuteMs - 1 : start_at.getTime() + limits.maxShiftHours * hourMs;
  return Math.max(0, start_at.getTime() - at.getTime(), at.getTime() - endMs);
}

type DatedTimecard = Timecard & { date: LocalDate };

/** The one that was running, or else that day's nearest, since checks are also closed after clocking out. */
function timecardAt(at: Date, date: LocalDate, own: DatedTimecard[]): DatedTimecard | undefined {
  return own
    .filter((timecard) => timecard.date === date || msOutside(timecard, at) === 0)
    .toSorted((a, b) => msOutside(a, at) - msOutside(b, at) || b.start_at.getTime() - a.start_at.getTime())[0];
}

type Worked = Omit<ShiftRecordInput, 'cardTips'>;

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

function tipsOf(payments: Payment[], config: SquareConfig) {
  const refunded = sumOf(payments, (payment) => refundedTip(payment, config));
  return {
    cardTips: sumOf(payments, (payment) => payment.tip_money),
    tips: payments.map((payment) => ({
      id: payment.id,
      at: takenAt(payment).toISOString(),
      amount: payment.tip_money,
    })),
    lines: refunded === 0 ? [] : [{ kind: 'adjustment' as const, amount: -refunded }],
  };
}

/** Nothing in Square links a payment to a timecard, so each tip goes to one shift by its team member and time. */
export function recordsFrom(
  { timecards, payments }: { timecards: Timecard[]; payments: Payment[] },
  config: SquareConfig,
  context: TipSystemContext,
): ShiftRecordInput[] {
  const { settings } = context;
  const now = context.now();
  const dated = timecards.map((timecard) => ({ ...timecard, date: businessDayOf(timecard.start_at, settings) }));
  const byMember = Map.groupBy(dated, (timecard) => timecard.team_member_id);
  const shifts = new Map(dated.map((timecard) => [timecard.id, workedOn(timecard, now)]));

  const paymentsByShift = Map.groupBy(payments.filter(hasCardTip), (payment) => {
    const date = businessDayOf(takenAt(payment), settings);
    const timecard = timecardAt(takenAt(payment), date, byMember.get(payment.team_member_id) ?? []);
    if (timecard) return timecard.id;

    const shift = unclockedShift(date, payment.team_member_id);
    const status = date < businessDayOf(now, settings) ? 'closed' : 'open';
    shifts.set(shift.shiftId, { ...shift, role: '', hours: 0, cashTips: 0, status });
    return shift.shiftId;
  });

  return [...shifts.values()].map((shift) => ({
    ...shift,
    ...tipsOf(paymentsByShift.get(shift.shiftId) ?? [], config),
    provisional: settings.noPools ? null : 'beforePooling',
  }));
}
