import * as v from 'valibot';

import { Cents, cents, sumOf } from './cents.ts';

export const lineKinds = [
  'card',
  'cash',
  'serviceCharge',
  'cardFee',
  'poolOut',
  'poolIn',
  'shareOut',
  'shareIn',
  'adjustment',
] as const;
export const LineKind = v.picklist(lineKinds);
export type LineKind = v.InferOutput<typeof LineKind>;

const Quantity = v.pipe(v.number(), v.minValue(-1e9), v.maxValue(1e9));

export const Calculation = v.union([
  v.object({
    base: v.pipe(
      Cents,
      v.check((base) => Math.abs(base) <= 1e11),
    ),
    percent: Quantity,
  }),
  v.object({ units: Quantity, unit: v.picklist(['hours', 'points']), rate: Quantity }),
]);
export type Calculation = v.InferOutput<typeof Calculation>;

export interface Line {
  kind: LineKind;
  amount: Cents;
  ruleId: string | null;
  calculation: Calculation | null;
}

export function sumOfKinds(lines: readonly Line[], ...kinds: LineKind[]): Cents {
  return sumOf(lines, (line) => (kinds.includes(line.kind) ? line.amount : 0));
}

/** All of a shift's lines: card and cash come from its own fields, never from the tip system's lines. */
export function allLines(shift: { cardTips: Cents; cashTips: Cents; lines: readonly Line[] }): Line[] {
  return [
    { kind: 'card', amount: shift.cardTips, ruleId: null, calculation: null },
    { kind: 'cash', amount: shift.cashTips, ruleId: null, calculation: null },
    ...shift.lines,
  ];
}

export interface LineChange {
  kind: LineKind;
  ruleId: string | null;
  oldAmount: Cents;
  newAmount: Cents;
}

/** A line is known across versions of a shift by its kind and rule. */
export function amountOfLine(lines: readonly Line[], { kind, ruleId }: Pick<Line, 'kind' | 'ruleId'>): Cents {
  return sumOf(lines, (line) => (line.kind === kind && line.ruleId === ruleId ? line.amount : 0));
}

export function changedLines(before: readonly Line[], after: readonly Line[]): LineChange[] {
  const distinct = new Map([...before, ...after].map((line) => [`${line.kind} ${line.ruleId}`, line]));
  return [...distinct.values()]
    .map((line) => ({
      kind: line.kind,
      ruleId: line.ruleId,
      oldAmount: amountOfLine(before, line),
      newAmount: amountOfLine(after, line),
    }))
    .filter((change) => change.oldAmount !== change.newAmount);
}

const roundingToleranceCents = 2;

/** Recomputes a line. `difference` is positive when the line is better for the worker than its arithmetic. */
export function checkCalculation(amount: Cents, calculation: Calculation) {
  const exact =
    'base' in calculation ? (calculation.base * calculation.percent) / 100 : calculation.units * calculation.rate;
  const expected = cents(Math.round(Math.min(Math.abs(exact), Number.MAX_SAFE_INTEGER / 2)) * (amount < 0 ? -1 : 1));
  const difference = cents(amount - expected);
  return { expected, difference, addsUp: Math.abs(difference) <= roundingToleranceCents };
}
