import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, localDate } from '../calendar/dates.ts';
import { balanceOf } from './balance.ts';
import { cents, sumOf } from './cents.ts';
import type { Position } from './position.ts';
import { projectStatements } from './statements.ts';

const starts = ['2027-01-04', '2027-01-11', '2027-01-18'].map(localDate);
const seeded = { seed: 1, numRuns: 1000 };
const between = (min: number, max: number) => fc.integer({ min, max }).map(cents);
const periodStart = fc.constantFrom(...starts);

const anyShift = fc
  .tuple(periodStart, fc.nat(6), between(-5000, 30_000), fc.nat(5000), fc.nat(9000), between(0, 4000))
  .map(([start, day, advanceable, paycheckOnly, cash, serviceCharge]) => ({
    periodStart: start,
    date: addDays(start, day),
    advanceable,
    owed: cents(advanceable + paycheckOnly),
    net: cents(advanceable + paycheckOnly + cash),
    serviceCharge,
  }));

const anyDraw = fc.oneof(
  fc.record({ periodStart, kind: fc.constantFrom('early', 'sent'), amount: between(100, 30_000) }),
  fc.record({ periodStart, kind: fc.constant('received' as const), amount: between(-10_000, -100) }),
);

/** Three unsettled weeks, of which the first or the first two are finalized. */
const anyPosition = fc
  .tuple(fc.array(anyShift), fc.array(anyDraw), fc.nat(1), between(-20_000, 20_000), between(-9000, 9000))
  .map(([shifts, draws, lastFinalized, carried, late]): Position => {
    const periods = starts.map((start, index) => ({ start, finalized: index <= lastFinalized }));
    return { periods, shifts, draws, late, drawn: cents(carried + sumOf(draws, (draw) => draw.amount)) };
  });

const anyTerms = fc.record({
  today: fc.nat(6).map((day) => addDays(localDate('2027-01-18'), day)),
  limitPercent: fc.oneof(fc.constant(100), fc.nat(100)),
});

function settleOldest(position: Position): Position {
  const [start, { recovered }] = [...projectStatements(position)][0]!;
  return {
    periods: position.periods.slice(1),
    shifts: position.shifts.filter((shift) => shift.periodStart !== start),
    draws: position.draws.filter((draw) => draw.periodStart !== start),
    drawn: cents(position.drawn - recovered),
    late: cents(0),
  };
}

test("a statement's columns add up", async () => {
  const addUp = fc.property(anyPosition, (position) => {
    for (const row of projectStatements(position).values()) {
      const drawn = row.paidEarly - row.teammateIn + row.teammateOut + row.carriedOver;
      expect(row.tips + row.serviceCharges - row.paidOnShift + row.corrections).toBe(row.owed);
      expect(row.owed - drawn + row.carriedForward).toBe(row.paycheck);
      expect(row.recovered + row.paycheck).toBe(row.owed);
      expect(Math.min(row.paycheck, row.carriedForward)).toBe(0);
    }
  });
  await fc.assert(addUp, seeded);
});

test("a balance's figures add up", async () => {
  const addUp = fc.property(anyPosition, anyTerms, (position, terms) => {
    const row = balanceOf(position, terms);
    expect(row.earned - row.paidOnShift - row.paycheckOnly).toBe(row.base);
    expect(row.paidEarly + row.teammateOut - row.teammateIn + row.carriedOver).toBe(row.drawn);
    expect(row.allowed).toBeLessThanOrEqual(row.base);
    expect(Math.min(row.available, row.shortfall)).toBe(0);
  });
  await fc.assert(addUp, seeded);
});

test('no cent is made or lost across paydays', async () => {
  const conserved = fc.property(anyPosition, (position) => {
    const statements = [...projectStatements(position).values()];
    const paid = position.drawn + sumOf(statements, (row) => row.paycheck) - statements.at(-1)!.carriedForward;
    expect(paid).toBe(sumOf(position.shifts, (shift) => shift.owed) + position.late);
  });
  await fc.assert(conserved, seeded);
});

test('settling a finalized period changes no balance and no later statement', async () => {
  const unchanged = fc.property(anyPosition, anyTerms, (position, terms) => {
    const settled = settleOldest(position);
    expect(balanceOf(settled, terms)).toEqual(balanceOf(position, terms));
    expect([...projectStatements(settled)]).toEqual([...projectStatements(position)].slice(1));
  });
  await fc.assert(unchanged, seeded);
});

test('taking all that is available causes no shortfall and touches no finalized paycheck', async () => {
  const safe = fc.property(anyPosition, anyTerms, (position, terms) => {
    const { available, shortfall } = balanceOf(position, terms);
    const after: Position = {
      ...position,
      draws: [...position.draws, { periodStart: starts[2]!, kind: 'early', amount: available }],
      drawn: cents(position.drawn + available),
    };
    expect(balanceOf(after, terms)).toMatchObject({ available: 0, shortfall });
    expect([...projectStatements(after)][0]).toEqual([...projectStatements(position)][0]);
  });
  await fc.assert(safe, seeded);
});
