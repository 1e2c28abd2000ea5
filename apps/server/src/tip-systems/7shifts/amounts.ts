import { type Calculation, type Cents, cents, checkCalculation, type LineKind, sumOf } from '@tiptrack/core';

import type { ReportRow } from './shapes.ts';

/** From the worker's own figures, and only where they explain the amount. A share received has none to give. */
function contributionArithmetic(rows: ReportRow[], amount: Cents): Calculation | null {
  const candidates = rows.flatMap((row) => [
    ...row.tips_contribution_percent.map((percent) => ({ base: cents(row.filtered_tips), percent })),
    ...row.sales_contribution_percent.map((percent) => ({ base: cents(row.filtered_sales), percent })),
  ]);
  return candidates.find((candidate) => checkCalculation(amount, candidate).addsUp) ?? null;
}

function poolLines([ruleId, rows]: [string, ReportRow[]]) {
  const given = sumOf(rows, (row) => -row.tip_in);
  return [
    line('poolOut', given, ruleId, contributionArithmetic(rows, given)),
    line(
      'poolIn',
      sumOf(rows, (row) => row.tip_out),
      ruleId,
    ),
  ];
}

function line(kind: LineKind, amount: number, ruleId: string | null = null, calculation: Calculation | null = null) {
  return { kind, amount, ruleId, calculation };
}

/** A shift's own takings repeat in each pool that it is in, so they are read once from `takings`, never summed. */
export function amountsOf(rows: ReportRow[], takings: ReportRow[]) {
  const once = (amountOf: (row: ReportRow) => number) => {
    const stated = takings.map(amountOf).filter((amount) => amount !== 0);
    return stated.length === 0 ? 0 : Math.max(...stated);
  };
  const byPool = Map.groupBy(
    rows.toSorted((a, b) => a.poolId.localeCompare(b.poolId)),
    (row) => row.poolId,
  );
  const lines = [
    line(
      'serviceCharge',
      once((row) => row.auto_grat_tips),
    ),
    line('cardFee', -once((row) => Math.abs(row.cc_tips_withheld))),
    ...[...byPool].flatMap(poolLines),
  ];
  return {
    cardTips: once((row) => row.cc_tips),
    // The two may be the same money.
    cashTips: once((row) => row.declared_tips) || once((row) => row.cash_tips),
    sales: once((row) => row.net_sales) || null,
    lines: lines.filter(({ amount }) => amount !== 0),
  };
}
