import * as v from 'valibot';

import { addDays, LocalDate } from '../calendar/dates.ts';
import { atLeastZero, Cents, cents, sumOf, ZERO } from './cents.ts';
import { type Position, type PositionShift, totalsOfDraws } from './position.ts';
import { projectStatements } from './statements.ts';

/**
 * The available balance and how it comes about:
 * `earned − paidOnShift − paycheckOnly = base`, the workplace's limit makes that `allowed`,
 * `paidEarly + teammateOut − teammateIn + carriedOver = drawn`, and
 * `available = max(0, allowed − drawn + min(0, late))`.
 */
export const BalanceFigures = v.object({
  available: Cents,
  earned: Cents,
  paidOnShift: Cents,
  /** Cash the employer holds, and receipts that rose after someone typed cash. */
  paycheckOnly: Cents,
  base: Cents,
  limitPercent: v.number(),
  allowed: Cents,
  paidEarly: Cents,
  teammateIn: Cents,
  teammateOut: Cents,
  carriedOver: Cents,
  drawn: Cents,
  late: Cents,
  shortfall: Cents,
  shortfallCause: v.nullable(v.picklist(['lateCorrection', 'carriedOver', 'tipsFell', 'tipOuts'])),
  /** How much more becomes available at the start of a later business day. */
  upcoming: v.nullable(v.object({ amount: Cents, date: LocalDate })),
});
export type BalanceFigures = v.InferOutput<typeof BalanceFigures>;

interface Terms {
  today: LocalDate;
  limitPercent: number;
}

/** A finalized period counts as its statement would, so settling it changes no balance. */
function afterFinalizedPeriods(position: Position): Position {
  const finalized = position.periods.filter((period) => period.finalized);
  if (finalized.length === 0) return position;

  const statements = [...projectStatements({ ...position, periods: finalized }).values()];
  const isOpen = (item: { periodStart: LocalDate }) => !finalized.some(({ start }) => start === item.periodStart);
  return {
    periods: position.periods.filter((period) => !period.finalized),
    shifts: position.shifts.filter(isOpen),
    draws: position.draws.filter(isOpen),
    drawn: cents(position.drawn - sumOf(statements, (statement) => statement.recovered)),
    late: ZERO,
  };
}

const isEligible = (shift: PositionShift, today: LocalDate) => shift.date < today || shift.advanceable < 0;

function availableOn(open: Position, { today, limitPercent }: Terms) {
  const eligible = open.shifts.filter((shift) => isEligible(shift, today));
  const base = sumOf(eligible, (shift) => shift.advanceable);
  const allowed = base > 0 ? cents(Math.floor((base * limitPercent) / 100)) : base;
  return { eligible, base, allowed, available: atLeastZero(allowed - open.drawn + Math.min(0, open.late)) };
}

function shortfallCause({ late, carriedOver, drawn }: Record<'late' | 'carriedOver' | 'drawn', Cents>) {
  if (late < 0) return 'lateCorrection';
  if (carriedOver > 0) return 'carriedOver';
  return drawn > 0 ? 'tipsFell' : 'tipOuts';
}

export function balanceOf(position: Position, terms: Terms): BalanceFigures {
  const open = afterFinalizedPeriods(position);
  const { drawn, late } = open;
  const { eligible, base, allowed, available } = availableOn(open, terms);
  const carriedOver = cents(drawn - sumOf(open.draws, (draw) => draw.amount));
  const shortfall = atLeastZero(drawn - late - sumOf(open.shifts, (shift) => shift.owed));

  const tomorrow = addDays(terms.today, 1);
  const moreTomorrow = cents(availableOn(open, { ...terms, today: tomorrow }).available - available);

  return {
    available,
    earned: sumOf(eligible, (shift) => shift.net),
    paidOnShift: sumOf(eligible, (shift) => shift.net - shift.owed),
    paycheckOnly: sumOf(eligible, (shift) => shift.owed - shift.advanceable),
    base,
    limitPercent: terms.limitPercent,
    allowed,
    ...totalsOfDraws(open.draws),
    carriedOver,
    drawn,
    late,
    shortfall,
    shortfallCause: shortfall > 0 ? shortfallCause({ late, carriedOver, drawn }) : null,
    upcoming: moreTomorrow > 0 ? { amount: moreTomorrow, date: tomorrow } : null,
  };
}
