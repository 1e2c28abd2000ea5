import { describe, expect, test } from 'vitest';

import { localDate } from '../calendar/dates.ts';
import { balanceOf } from './balance.ts';
import { cents, sumOf } from './cents.ts';
import type { Draw, Position, PositionShift } from './position.ts';
import { finalStatement, projectStatements } from './statements.ts';

const [lastWeek, thisWeek, today] = [localDate('2027-01-04'), localDate('2027-01-11'), localDate('2027-01-13')];

function shift(amount: number, { periodStart = thisWeek, date = periodStart, cash = 0 } = {}): PositionShift {
  const owed = cents(amount);
  return { periodStart, date, net: cents(amount + cash), serviceCharge: cents(0), owed, advanceable: owed };
}

function draw(amount: number, periodStart = thisWeek, kind: Draw['kind'] = 'early'): Draw {
  return { periodStart, kind, amount: cents(amount) };
}

function position(shifts: PositionShift[], draws: Draw[] = [], { carried = 0, late = 0 } = {}): Position {
  const periods = [{ start: thisWeek, finalized: false }];
  if (shifts.some(({ periodStart }) => periodStart === lastWeek)) periods.unshift({ start: lastWeek, finalized: true });
  return { periods, shifts, draws, drawn: cents(carried + sumOf(draws, ({ amount }) => amount)), late: cents(late) };
}

const balance = (of: Position, limitPercent = 100) => balanceOf(of, { today, limitPercent });
const statement = (of: Position, start = thisWeek) => projectStatements(of).get(start);

describe('the available balance', () => {
  test('leaves out cash, however much is typed', () => {
    const usual = position([shift(16_200, { cash: 4000 })]);
    expect(balance(usual)).toMatchObject({ earned: 20_200, paidOnShift: 4000, available: 16_200 });
    expect(balance(position([shift(16_200, { cash: 1_000_000 })])).available).toBe(16_200);
  });

  test('leaves out what must wait for the paycheck', () => {
    const withheld = position([{ ...shift(100_000), advanceable: cents(400) }]);
    expect(balance(withheld)).toMatchObject({ available: 400, paycheckOnly: 99_600 });
    expect(statement(withheld)?.paycheck).toBe(100_000);
  });

  test("takes in today's shift tomorrow", () => {
    const upcoming = { amount: 5000, date: '2027-01-14' };
    expect(balance(position([shift(5000, { date: today })]))).toMatchObject({ available: 0, upcoming });
  });

  test('counts a negative shift at once and in full', () => {
    const figures = balance(position([shift(-1500, { date: today })]), 50);
    expect(figures).toMatchObject({ allowed: -1500, available: 0, shortfall: 1500, shortfallCause: 'tipOuts' });
  });

  test('applies the limit to what was earned, rounding down', () => {
    expect(balance(position([shift(16_201)]), 50).available).toBe(8100);
    expect(balance(position([shift(20_000)], [draw(10_000)]), 50).available).toBe(0);
    expect(balance(position([shift(19_000)], [draw(10_000)]), 50)).toMatchObject({ available: 0, shortfall: 0 });
  });

  test('makes up a shortfall from later tips', () => {
    const short = balance(position([shift(8000)], [draw(10_000)]));
    expect(short).toMatchObject({ available: 0, shortfall: 2000, shortfallCause: 'tipsFell' });
    const madeUp = balance(position([shift(8000), shift(5000)], [draw(10_000)]));
    expect(madeUp).toMatchObject({ available: 3000, shortfall: 0, shortfallCause: null });
  });
});

describe('payday', () => {
  const twoWeeks = [shift(40_000, { periodStart: lastWeek }), shift(10_000)];

  test('carries forward what its period cannot cover', () => {
    const unsettled = position(twoWeeks, [draw(45_000, lastWeek)]);
    expect(statement(unsettled, lastWeek)).toMatchObject({ recovered: 40_000, paycheck: 0, carriedForward: 5000 });
    expect(statement(unsettled)).toMatchObject({ carriedOver: 5000, paycheck: 5000 });
    expect(balance(unsettled).available).toBe(5000);
    expect(balance(position([shift(10_000)], [], { carried: 5000 })).available).toBe(5000);
    expect(balance(position([], [], { carried: 5000 })).shortfallCause).toBe('carriedOver');
  });

  test('recovers only what was taken before the cut-off', () => {
    expect(balance(position(twoWeeks, [draw(15_000, lastWeek)])).available).toBe(10_000);
    const takenAgain = position(twoWeeks, [draw(15_000, lastWeek), draw(4000)]);
    expect(balance(takenAgain).available).toBe(6000);
    expect(statement(takenAgain, lastWeek)).toMatchObject({ recovered: 15_000, paycheck: 25_000 });
  });

  test('gives back a payout that the bank returns after it was recovered', () => {
    const returned = position([shift(10_000)], [draw(4000)], { carried: -15_000 });
    expect(balance(returned).available).toBe(21_000);
    expect(statement(returned)?.paycheck).toBe(21_000);
  });

  test('moves a teammate send from one paycheck to the other', () => {
    const sender = position([shift(8000)], [draw(2000, thisWeek, 'sent')]);
    const recipient = position([], [draw(-2000, thisWeek, 'received')]);
    expect([balance(sender).available, balance(recipient).available]).toEqual([6000, 2000]);
    expect(statement(sender)).toMatchObject({ teammateOut: 2000, paycheck: 6000 });
    expect(statement(recipient)).toMatchObject({ teammateIn: 2000, paycheck: 2000 });
  });

  test('pays a late correction, of which only a decrease touches the balance first', () => {
    const [down, up] = [position([shift(5000)], [], { late: -2000 }), position([shift(5000)], [], { late: 2000 })];
    expect([balance(down).available, statement(down)?.paycheck]).toEqual([3000, 3000]);
    expect([balance(up).available, statement(up)?.paycheck]).toEqual([5000, 7000]);
    expect(balance(position([], [], { late: -2000 })).shortfallCause).toBe('lateCorrection');
  });

  test('gives a leaver one statement for all that is unsettled', () => {
    const leaver = position(twoWeeks, [draw(15_000, lastWeek), draw(4000)], { late: -1000 });
    expect(finalStatement(leaver, thisWeek)).toMatchObject({ owed: 49_000, recovered: 19_000, paycheck: 30_000 });
  });
});
