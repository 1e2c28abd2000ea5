import {
  type Calculation,
  type Cents,
  cents,
  checkCalculation,
  type LineKind,
  type PaidOnShift,
  sumOf,
} from '@tiptrack/core';

import type { GratuityParts } from './gratuities.ts';
import type { ReportRow } from './shapes.ts';
import { onceAcrossPools, type Takings } from './takings.ts';

/** From the worker's own figures, and only where they explain the amount. A share received has none to give. */
function contributionArithmetic(rows: ReportRow[], amount: Cents, gaveGratuity: boolean): Calculation | null {
  const tipsOf = (row: ReportRow) => cents(row.filtered_tips - (gaveGratuity ? row.auto_grat_tips : 0));
  const candidates = rows.flatMap((row) => [
    ...row.tips_contribution_percent.map((percent) => ({ base: tipsOf(row), percent })),
    ...row.sales_contribution_percent.map((percent) => ({ base: cents(row.filtered_sales), percent })),
  ]);
  return candidates.find((candidate) => checkCalculation(amount, candidate).addsUp) ?? null;
}

function poolLines(ruleId: string, rows: ReportRow[], parts: GratuityParts) {
  const given = sumOf(rows, (row) => parts.get(row)!.given);
  const received = sumOf(rows, (row) => parts.get(row)!.received);
  const poolOut = cents(given - sumOf(rows, (row) => row.tip_in));
  return [
    line('poolOut', poolOut, ruleId, contributionArithmetic(rows, poolOut, given !== 0)),
    line('poolIn', sumOf(rows, (row) => row.tip_out) - received, ruleId),
    line('serviceCharge', received - given, ruleId),
  ];
}

function line(kind: LineKind, amount: number, ruleId: string | null = null, calculation: Calculation | null = null) {
  return { kind, amount, ruleId, calculation };
}

export function amountsOf(takings: Takings, rows: ReportRow[], parts: GratuityParts, paidOnShift: PaidOnShift) {
  const byPool = Map.groupBy(
    rows.toSorted((a, b) => a.poolId.localeCompare(b.poolId)),
    (row) => row.poolId,
  );
  const lines = [
    line('serviceCharge', takings.gratuity),
    line('cardFee', -takings.fee),
    ...[...byPool].flatMap(([poolId, ofPool]) => poolLines(poolId, ofPool, parts)),
  ].filter(({ amount }) => amount !== 0);

  // Where pools change hands in cash, so does the gratuity in them.
  const inCash =
    paidOnShift === 'cashAndTipOuts' && lines.some(({ kind, ruleId }) => kind === 'serviceCharge' && ruleId);
  return {
    cardTips: takings.card,
    cashTips: takings.cash,
    lines,
    paidFromDrawer: inCash ? sumOf(rows, (row) => row.tip_out - row.tip_in) : null,
    sales: onceAcrossPools(rows, (row) => row.net_sales) || null,
  };
}
