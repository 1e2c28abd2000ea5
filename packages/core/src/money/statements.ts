import * as v from 'valibot';

import type { LocalDate } from '../calendar/dates.ts';
import { atLeastZero, Cents, cents, sumOf, ZERO } from './cents.ts';
import { type Draw, type Position, type PositionShift, totalsOfDraws } from './position.ts';

/**
 * One employee's payday. The columns add up:
 * `tips + serviceCharges − paidOnShift + corrections = owed`, and
 * `owed − paidEarly + teammateIn − teammateOut − carriedOver + carriedForward = paycheck`.
 */
export const StatementFigures = v.object({
  tips: Cents,
  serviceCharges: Cents,
  paidOnShift: Cents,
  corrections: Cents,
  owed: Cents,
  paidEarly: Cents,
  teammateIn: Cents,
  teammateOut: Cents,
  /** Left over from earlier paydays. Negative when it is in the worker's favour, as after a returned payout. */
  carriedOver: Cents,
  /** What this payday cannot cover, and the next one will. */
  carriedForward: Cents,
  recovered: Cents,
  paycheck: Cents,
});
export type StatementFigures = v.InferOutput<typeof StatementFigures>;

function statementOf(
  shifts: readonly PositionShift[],
  draws: readonly Draw[],
  { carriedOver, corrections }: { carriedOver: Cents; corrections: Cents },
): StatementFigures {
  const owed = cents(sumOf(shifts, (shift) => shift.owed) + corrections);
  const drawn = carriedOver + sumOf(draws, (draw) => draw.amount);
  const paycheck = atLeastZero(owed - drawn);
  return {
    tips: sumOf(shifts, (shift) => shift.net - shift.serviceCharge),
    serviceCharges: sumOf(shifts, (shift) => shift.serviceCharge),
    paidOnShift: sumOf(shifts, (shift) => shift.net - shift.owed),
    corrections,
    owed,
    ...totalsOfDraws(draws),
    carriedOver,
    carriedForward: atLeastZero(drawn - owed),
    recovered: cents(owed - paycheck),
    paycheck,
  };
}

export const emptyStatement = statementOf([], [], { carriedOver: ZERO, corrections: ZERO });

const broughtIn = (position: Position) => ({
  carriedOver: cents(position.drawn - sumOf(position.draws, (draw) => draw.amount)),
  corrections: position.late,
});

/** Each unsettled period's statement as it would be written now, by the period's first day. */
export function projectStatements(position: Position): Map<LocalDate, StatementFigures> {
  const statements = new Map<LocalDate, StatementFigures>();
  let brought = broughtIn(position);
  for (const { start } of position.periods) {
    const statement = statementOf(
      position.shifts.filter((shift) => shift.periodStart === start),
      position.draws.filter((draw) => draw.periodStart === start),
      brought,
    );
    statements.set(start, statement);
    brought = { carriedOver: statement.carriedForward, corrections: ZERO };
  }
  return statements;
}

/** A leaver's one statement for every unsettled period up to the one that starts on `through`. */
export function finalStatement(position: Position, through: LocalDate): StatementFigures {
  const shifts = position.shifts.filter((shift) => shift.periodStart <= through);
  return statementOf(shifts, position.draws, broughtIn(position));
}
