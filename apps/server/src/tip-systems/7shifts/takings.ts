import { businessDayOf, sumOf } from '@tiptrack/core';

import { isTypedIn } from './pools.ts';
import { daysOf, holds, nonCashIn, periodOf, poolOf, type Reading } from './reading.ts';
import type { Punch, ReportRow, Wages } from './shapes.ts';
import { nonCashOf, registerCashOf } from './wages.ts';

/** What guests left on one shift, before pooling. */
export interface Takings {
  card: number;
  fee: number;
  gratuity: number;
  cash: number;
  /** Gratuity that went into a typed-in pot instead. */
  gratuityInPot?: number;
  /** Why the figures cannot be trusted, if so. */
  doubt?: string;
}

/** One person's punches and pool rows. */
export interface Person {
  punches: Punch[];
  rows: ReportRow[];
}

/** A shift's takings repeat in each pool that it is in, so the pools are never added up. */
export function onceAcrossPools(rows: ReportRow[], amountOf: (row: ReportRow) => number): number {
  const sums = [...Map.groupBy(rows, (row) => row.poolId).values()].map((ofPool) => sumOf(ofPool, amountOf));
  return sums.some(Boolean) ? Math.max(...sums.filter(Boolean)) : 0;
}

const fromRegister = (rows: ReportRow[], reading: Reading) => rows.filter((row) => !isTypedIn(poolOf(row, reading)));

const shownBy = (rows: ReportRow[]): Takings => ({
  card: onceAcrossPools(rows, (row) => row.cc_tips),
  fee: onceAcrossPools(rows, (row) => Math.abs(row.cc_tips_withheld)),
  gratuity: onceAcrossPools(rows, (row) => row.auto_grat_tips),
  // The two may be the same money.
  cash: onceAcrossPools(rows, (row) => Math.max(row.declared_tips, row.cash_tips)),
});

/**
 * A pot that a manager types in may be made of the very tips that the register shows. The earnings that 7shifts
 * works out by the employer's formula tell whether it is.
 */
function besidePot(own: Takings, wages: Wages, isMember: boolean, employerHoldsCash: boolean): Takings {
  const cashIsOwed = employerHoldsCash && own.cash !== 0;
  if (nonCashOf(wages) === 0 && !cashIsOwed) return own;

  const earned = wages.earned_tips + wages.tip_in - wages.tip_out;
  const cashOptions = cashIsOwed ? [own.cash] : [0, own.cash, wages.cash_tips, wages.declared_tips];
  const explains = (amount: number) => cashOptions.includes(earned - amount);
  const onTop = explains(nonCashOf(wages)) || explains(nonCashOf(wages) - own.fee);
  const inPot = nonCashOf(wages) !== 0 && isMember && wages.tip_out > 0 && explains(0);

  if (onTop === inPot)
    return { ...own, doubt: "7shifts's tip calculation does not show whether its tips are part of a manual pool" };
  return onTop ? own : { card: 0, fee: 0, gratuity: 0, cash: own.cash, gratuityInPot: own.gratuity };
}

function doubtAbout(punch: Punch, wages: Wages, person: Person, reading: Reading): string | undefined {
  const days = daysOf(punch, reading);
  const rows = person.rows.filter((row) => row.time_punch_id === punch.id);
  const isListed = () =>
    rows.length > 0 ||
    person.rows.some((row) => !row.time_punch_id && days.some((day) => holds(periodOf(row, reading), day)));

  if (reading.wages.strays.some(({ userId, date }) => userId === punch.user_id && date === days[0]))
    return 'the hours and wages report has other tips of this person and day';
  if (wages.total_payment_tips > nonCashOf(wages) + wages.cash_tips)
    return '7shifts does not say whether some of its tips are card or cash';
  if (rows.some((row) => nonCashIn(row) > nonCashOf(wages)) || ((wages.tip_in || wages.tip_out) && !isListed()))
    return 'the tip pool report and the hours and wages report disagree';
  return undefined;
}

/** From the wage report, since a pool shows only its own members, and perhaps only a part of their day. */
export function takingsOfPunch(punch: Punch, person: Person, reading: Reading): Takings {
  const rows = person.rows.filter((row) => row.time_punch_id === punch.id);
  const registerRows = fromRegister(rows, reading);
  const shown = shownBy(registerRows);
  const declared = punch.editable_punch ? punch.tips : punch.tips || shown.cash;
  const wages = reading.wages.byPunch.get(punch.id);
  if (!wages) return { ...shown, cash: declared, doubt: 'the hours and wages report leaves it out' };

  const own: Takings = {
    card: wages.credit_card_tips,
    fee: Math.abs(wages.withheld_cc_amount),
    gratuity: wages.auto_gratuity,
    cash: registerCashOf(wages) > 0 ? Math.max(declared, registerCashOf(wages)) : declared,
  };
  const doubt = doubtAbout(punch, wages, person, reading);
  if (doubt) return { ...own, doubt };

  const isMember = registerRows.length < rows.length;
  const hasPot = isMember || reading.pools.some((pool) => pool.enabled && isTypedIn(pool));
  if (!hasPot || registerRows.some((row) => row.tip_in > 0)) return own;
  const paidOnShift = reading.stored.paidOnShift(businessDayOf(punch.clocked_in, reading.settings));
  return besidePot(own, wages, isMember, paidOnShift === 'nothing');
}

/** Whether the wage report has put the takings of a row without a punch on the person's punches. */
function countedByPunch(row: ReportRow, person: Person, reading: Reading): boolean | 'unclear' {
  const period = periodOf(row, reading);
  const inPool = person.rows.filter(({ poolId, date }) => poolId === row.poolId && holds(period, date));
  const wages = person.punches
    .filter(
      (punch) =>
        inPool.some((each) => each.time_punch_id === punch.id) ||
        daysOf(punch, reading).some((day) => holds(period, day)),
    )
    .map((punch) => reading.wages.byPunch.get(punch.id));
  if (wages.length === 0) return false;
  if (nonCashIn(row) === 0) return true;
  if (!wages.every((each) => each !== undefined)) return 'unclear';

  const beyond = sumOf(inPool, nonCashIn) - sumOf(wages, nonCashOf);
  if (beyond <= 0) return true;
  return beyond === sumOf(inPool, (each) => (each.time_punch_id ? 0 : nonCashIn(each))) ? false : 'unclear';
}

/** Of one person's rows of one day that name no punch. */
export function takingsWithoutPunch(rows: ReportRow[], person: Person, reading: Reading): Takings {
  const registerRows = fromRegister(rows, reading);
  const counted = registerRows.map((row) => countedByPunch(row, person, reading));
  const takings = shownBy(registerRows.filter((_, place) => counted[place] === false));

  if (counted.includes('unclear')) return { ...takings, doubt: 'some of its tips may be on a punch as well' };
  const onlyInPot =
    registerRows.length === 0 &&
    rows.some((row) => countedByPunch(row, person, reading) !== true && nonCashIn(row) !== 0);
  return onlyInPot
    ? { ...takings, doubt: 'it has no punch to show whether its tips are part of a manual pool' }
    : takings;
}
