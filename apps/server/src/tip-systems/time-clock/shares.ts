import { sumOf } from '@tiptrack/core';

/** Splits an amount by weights. Running totals are rounded, so that the shares add up to the cent. */
export function sharesOf(amount: number, weights: number[], whole: number = sumOf(weights, (each) => each)): number[] {
  const upTo = (weight: number) => (whole === 0 ? 0 : Math.round((amount * weight) / whole));
  let passed = 0;
  return weights.map((weight) => {
    passed += weight;
    return upTo(passed) - upTo(passed - weight);
  });
}
