import { cents, formatMoney, sumOf } from '@tiptrack/core';

import type { DayProblem } from '../tip-system.ts';
import { nonCashIn, type Reading } from './reading.ts';
import type { ReportRow } from './shapes.ts';
import { onceAcrossPools } from './takings.ts';

/** What the reports show for nobody, or for a punch that 7shifts does not list. */
export function ownerless(rows: ReportRow[], { wages }: Reading): DayProblem[] {
  const left = [...Map.groupBy(rows, (row) => row.date)].map(([date, ofDay]) => ({
    date,
    amount:
      onceAcrossPools(ofDay, (row) => nonCashIn(row) + row.cash_tips - Math.abs(row.cc_tips_withheld)) +
      sumOf(ofDay, (row) => row.tip_out - row.tip_in),
    source: 'the tip pool report',
  }));
  const strays = wages.strays.map((each) => ({ ...each, source: `the hours and wages report of user ${each.userId}` }));
  return [...left, ...strays]
    .filter(({ amount }) => amount > 0)
    .map(({ date, amount, source }) => ({
      date,
      problem: `${formatMoney(cents(amount))} in ${source} belongs to no punch, and is on no statement`,
    }));
}
