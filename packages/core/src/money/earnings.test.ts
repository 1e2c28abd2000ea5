import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { cents } from './cents.ts';
import { paidOnShiftModes, shiftFigures, takeHome, withheldReceipts } from './earnings.ts';
import { allLines, changedLines, checkCalculation, type LineKind, lineKinds } from './lines.ts';

function shift({ card = 0, cash = 0, drawer, ...others }: Partial<Record<LineKind | 'drawer', number>>) {
  const amounts: Partial<Record<LineKind, number>> = others;
  return {
    cardTips: cents(card),
    cashTips: cents(cash),
    paidFromDrawer: drawer === undefined ? null : cents(drawer),
    lines: lineKinds
      .filter((kind) => kind in amounts)
      .map((kind) => ({ kind, amount: cents(amounts[kind] ?? 0), ruleId: null, calculation: null })),
  };
}

describe("a shift's figures", () => {
  const night = { card: 18_450, cash: 4000, poolOut: -2250, shareIn: 1000, serviceCharge: 3500, cardFee: -500 };

  test.each([
    ['nothing', 20_200, 24_200, 19_200],
    ['cash', 20_200, 20_200, 15_200],
    ['cashAndTipOuts', 21_450, 21_450, 15_200],
    ['everything', 0, 0, 15_200],
  ] as const)('when staff take home %s', (mode, advanceable, owed, owedAfterDrawer) => {
    const figures = { gross: 22_450, net: 24_200, serviceCharge: 3500, advanceable, owed };
    expect(shiftFigures(shift(night), mode)).toEqual(figures);
    expect(shiftFigures(shift({ ...night, drawer: 5000 }), mode)).toEqual({
      ...figures,
      advanceable: 15_200,
      owed: owedAfterDrawer,
    });
  });

  test('a stated zero from the drawer overrides the default', () => {
    expect(shiftFigures(shift({ card: 9000, drawer: 0 }), 'everything').owed).toBe(9000);
  });

  test('a tip-out on sales can make the net negative', () => {
    expect(shiftFigures(shift({ shareOut: -1500 }), 'cash')).toMatchObject({ net: -1500, owed: -1500 });
  });

  test('a tip-out handed over in cash leaves nothing owed either way', () => {
    const figures = shiftFigures(shift({ cash: 20_000, shareOut: -3000 }), 'cashAndTipOuts');
    expect(figures).toMatchObject({ net: 17_000, owed: 0, advanceable: 0 });
  });

  test('typed cash raises the net and never what can be taken early', async () => {
    const staysPut = fc.property(fc.constantFrom(...paidOnShiftModes), fc.nat(1_000_000), (mode, cash) => {
      const without = shiftFigures(shift({ ...night, cash: 0 }), mode);
      expect(shiftFigures(shift({ ...night, cash }), mode)).toMatchObject({
        net: without.net + cash,
        advanceable: without.advanceable,
      });
    });
    await fc.assert(staysPut, { seed: 1 });
  });
});

test.each([
  ['a rise waits', 'cash', { shareIn: 400 }, 0, { shareIn: 100_000 }, 99_600],
  ['rises add up', 'cash', { poolIn: 900 }, 500, { poolIn: 1000 }, 600],
  ['a fall comes out of what waits', 'cash', { poolIn: 900 }, 500, { poolIn: 700 }, 300],
  ['a fall below the first figure ends the wait', 'cash', { poolIn: 900 }, 500, { poolIn: 100 }, 0],
  ['a late card tip does not wait', 'cash', { shareIn: 400 }, 0, { card: 500, shareIn: 400 }, 0],
  ['a rise paid in cash does not wait', 'cashAndTipOuts', { shareIn: 400 }, 0, { shareIn: 900 }, 0],
  [
    'only the part not paid in cash waits',
    'cash',
    { shareIn: 400, drawer: 400 },
    0,
    { shareIn: 900, drawer: 600 },
    300,
  ],
  ['stating the usual tip-out pays no rise', 'cashAndTipOuts', { shareIn: 400 }, 0, { shareIn: 900, drawer: 400 }, 500],
  [
    'stating the usual drawer pays no rise',
    'everything',
    { card: 9000 },
    0,
    { card: 9000, poolIn: 900, drawer: 9000 },
    900,
  ],
] as const)("after a coworker's cash edit, %s", (_, mode, before, withheld, after, expected) => {
  expect(withheldReceipts({ ...shift(before), withheld: cents(withheld) }, shift(after), mode)).toBe(expected);
});

test("a shift first seen after a coworker's cash edit has all its receipts wait", () => {
  expect(withheldReceipts(undefined, shift({ card: 5000, poolIn: 700, shareIn: 300 }), 'cash')).toBe(1000);
  const partlyFromDrawer = (paidFromDrawer) => ({ ...shift({ card: 5000, poolIn: 700 }), paidFromDrawer });
  expect([5000, 5700].map((paid) => withheldReceipts(undefined, partlyFromDrawer(paid), 'cash'))).toEqual([700, 0]);
});

test("a teammate send moves take-home from the sender's to the recipient's", () => {
  expect(takeHome({ closedNet: cents(8000), sent: cents(2000), received: cents(0) })).toBe(6000);
  expect(takeHome({ closedNet: cents(0), sent: cents(0), received: cents(2000) })).toBe(2000);
});

test('a correction lists the lines that changed, went or came', () => {
  const before = allLines(shift({ card: 10_000, cash: 4000, poolOut: -300 }));
  const after = allLines(shift({ card: 10_500, cash: 4000, shareIn: 200 }));
  expect(changedLines(before, after)).toEqual([
    { kind: 'card', ruleId: null, oldAmount: 10_000, newAmount: 10_500 },
    { kind: 'poolOut', ruleId: null, oldAmount: -300, newAmount: 0 },
    { kind: 'shareIn', ruleId: null, oldAmount: 0, newAmount: 200 },
  ]);
});

test.each([
  [-31, { base: cents(1548), percent: 2 }, { expected: -31, difference: 0, addsUp: true }],
  [-33, { base: cents(1548), percent: 2 }, { expected: -31, difference: -2, addsUp: true }],
  [-34, { base: cents(1548), percent: 2 }, { expected: -31, difference: -3, addsUp: false }],
  [1875, { units: 5, unit: 'hours', rate: 375 }, { expected: 1875, difference: 0, addsUp: true }],
  [1100, { units: 3, unit: 'points', rate: 333.33 }, { expected: 1000, difference: 100, addsUp: false }],
] as const)('a line of %i is checked against %j', (amount, calculation, verdict) => {
  expect(checkCalculation(cents(amount), calculation)).toEqual(verdict);
});
