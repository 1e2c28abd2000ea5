import { atLeastZero, type Cents, cents } from '../money/cents.ts';

const dollars = (amount: number) => cents(amount * 100);

const section224 = {
  cap: dollars(25_000),
  phaseOutFrom: { single: dollars(150_000), joint: dollars(300_000) },
  /** Each full step of income above that takes `lostPerStep` off the deduction. */
  step: dollars(1000),
  lostPerStep: dollars(100),
};

export type TaxYear = typeof section224 & { /** The W-2 shows reported tips in box 12, code TP. */ codeTP: boolean };
export type Filing = keyof TaxYear['phaseOutFrom'];

/** The qualified-tips deduction (26 USC 224) by tax year. A year that is not here has none. */
export const taxYears: Partial<Record<number, TaxYear>> = {
  2025: { ...section224, codeTP: false },
  2026: { ...section224, codeTP: true },
  2027: { ...section224, codeTP: true },
  2028: { ...section224, codeTP: true },
};

/** How much of the tips may be deducted at this modified adjusted gross income. It is not the tax saved. */
export function deductibleTips(rules: TaxYear, filer: { tips: Cents; income: Cents; filing: Filing }): Cents {
  const steps = Math.floor(atLeastZero(filer.income - rules.phaseOutFrom[filer.filing]) / rules.step);
  return atLeastZero(Math.min(filer.tips, rules.cap) - steps * rules.lostPerStep);
}
