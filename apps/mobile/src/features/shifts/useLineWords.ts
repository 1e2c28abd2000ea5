import { cents, formatMoney, type ShiftDetail, type TipLine } from '@tiptrack/core';

import { useShiftStrings } from './strings';

/** A tip line in plain words. */
export function useLineWords() {
  const t = useShiftStrings();
  return {
    name: ({ kind, ruleName }: Pick<TipLine, 'kind' | 'ruleName'>) =>
      [t(`line.${kind}.name`), ruleName].filter(Boolean).join(' · '),

    /** "3% of $750.00 in sales", or "6.5 h × $15.38". */
    arithmetic({ calculation, ruleBasis }: TipLine, shift: ShiftDetail) {
      if (!calculation) return null;
      if ('units' in calculation) {
        const rate = formatMoney(cents(Math.round(Math.abs(calculation.rate))));
        return t(`arithmetic.${calculation.unit}`, { count: calculation.units, rate });
      }
      const { base, percent } = calculation;
      const values = { percent: Math.abs(percent), base: formatMoney(base) };
      if (ruleBasis === 'percentOfSales') return t('arithmetic.ofSales', values);
      const isOfTips = ruleBasis === 'percentOfTips' || base === shift.gross || base === shift.cardTips;
      return t(isOfTips ? 'arithmetic.ofTips' : 'arithmetic.of', values);
    },
  };
}
