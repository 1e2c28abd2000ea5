import * as v from 'valibot';

import { Cents, sumOf, ZERO } from '../money/cents.ts';
import { type Line, sumOfKinds } from '../money/lines.ts';

/** What adds up to `tips`, each with its sign. */
export const tipParts = ['cash', 'card', 'received', 'paidOut', 'cardFees', 'adjustments'] as const;
/** What is kept out of `tips`: service charges are wages, and the treatment of teammate sends is unsettled. */
export const figuresApart = ['serviceCharges', 'teammateIn', 'teammateOut'] as const;
export const tipFigureNames = [...tipParts, 'tips', ...figuresApart] as const;

export const TipFigures = v.object(v.entriesFromList(tipFigureNames, Cents));
export type TipFigures = v.InferOutput<typeof TipFigures>;

export function addTipFigures(all: readonly Partial<TipFigures>[]): TipFigures {
  const sums = tipFigureNames.map((name) => [name, sumOf(all, (figures) => figures[name] ?? 0)]);
  return Object.fromEntries(sums) as TipFigures;
}

export const paidOutKinds = ['poolOut', 'shareOut'] as const;

/** From all of a shift's lines, card and cash included. */
export function tipFiguresOf(lines: readonly Line[]): TipFigures {
  const parts = {
    cash: sumOfKinds(lines, 'cash'),
    card: sumOfKinds(lines, 'card'),
    received: sumOfKinds(lines, 'poolIn', 'shareIn'),
    paidOut: sumOfKinds(lines, ...paidOutKinds),
    cardFees: sumOfKinds(lines, 'cardFee'),
    adjustments: sumOfKinds(lines, 'adjustment'),
  };
  return {
    ...parts,
    tips: sumOf(tipParts, (part) => parts[part]),
    serviceCharges: sumOfKinds(lines, 'serviceCharge'),
    teammateIn: ZERO,
    teammateOut: ZERO,
  };
}
