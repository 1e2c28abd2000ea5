import { sumOf } from '@tiptrack/core';

import { sharesOf } from '../time-clock/shares.ts';
import { periodOf, poolOf, type Reading } from './reading.ts';
import type { Pool, ReportRow } from './shapes.ts';

/** How much of a row's `tip_in` and `tip_out` is automatic gratuity, and so wages. */
export type GratuityParts = Map<ReportRow, { given: number; received: number }>;

function gratuityGiven(row: ReportRow, pool: Pool | undefined): number {
  const takes = (...sources: string[]) => pool?.tip_pool_contributions.some(({ source }) => sources.includes(source));
  const isFromSales = row.sales_contribution_percent.length > 0 && row.tips_contribution_percent.length === 0;
  if (!takes('AUTO_GRATUITY') || row.auto_grat_tips === 0 || isFromSales) return 0;

  const fromSales = sumOf(row.sales_contribution_percent, (percent) =>
    Math.round((row.filtered_sales * percent) / 100),
  );
  const sources =
    row.auto_grat_tips +
    (takes('CREDIT_CARD', 'TOTAL_PAYMENT') ? row.cc_tips - Math.abs(row.cc_tips_withheld) : 0) +
    (takes('CASH', 'TOTAL_PAYMENT') ? row.cash_tips : 0) +
    (takes('DECLARED') ? row.declared_tips : 0);
  const base = Math.max(sources, row.filtered_tips, row.auto_grat_tips);
  return sharesOf(Math.max(0, row.tip_in - fromSales), [row.auto_grat_tips], base)[0]!;
}

const inFixedOrder = (a: ReportRow, b: ReportRow) =>
  a.date.localeCompare(b.date) ||
  (a.user_id ?? 0) - (b.user_id ?? 0) ||
  (a.time_punch_id ?? 0) - (b.time_punch_id ?? 0);

/**
 * 7shifts gives one figure for tips and gratuity together. A contribution is gratuity as far as its sources are,
 * and a share as far as the whole pot is. Nobody's total changes. `typedIn` is what went into a manual pool.
 */
export function gratuityPartsOf(reading: Reading, typedIn: Map<ReportRow, number>): GratuityParts {
  const parts: GratuityParts = new Map();
  const pots = Map.groupBy(
    reading.rows.toSorted(inFixedOrder),
    (row) => `${row.poolId} ${periodOf(row, reading).start}`,
  );
  for (const rows of pots.values()) {
    const given = rows.map((row) => gratuityGiven(row, poolOf(row, reading)));
    const gratuity = sumOf(given, (amount) => amount) + sumOf(rows, (row) => typedIn.get(row) ?? 0);
    const pot = sumOf(rows, (row) => row.tip_in) || sumOf(rows, (row) => row.tip_out);
    const received = sharesOf(
      Math.min(gratuity, pot),
      rows.map((row) => row.tip_out),
      pot,
    );
    for (const [place, row] of rows.entries()) parts.set(row, { given: given[place]!, received: received[place]! });
  }
  return parts;
}
