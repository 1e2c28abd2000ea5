import * as v from 'valibot';

export const Cents = v.pipe(v.number(), v.safeInteger(), v.brand('Cents'));
export type Cents = v.InferOutput<typeof Cents>;

/** The one way from arithmetic back to money: a fraction of a cent is a bug, so it throws. */
export function cents(value: number): Cents {
  if (!Number.isSafeInteger(value)) throw new RangeError(`Not a whole number of cents: ${value}`);
  // Adding zero turns −0 into 0.
  return (value + 0) as Cents;
}

export const ZERO = cents(0);

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): Cents {
  return cents(items.reduce((total, item) => total + amountOf(item), 0));
}

export const atLeastZero = (value: number): Cents => cents(Math.max(0, value));
