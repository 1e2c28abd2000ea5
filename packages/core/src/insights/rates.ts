import type { Rates } from '../api/reports.ts';
import { type Cents, cents, sumOf } from '../money/cents.ts';

export interface RatedShift {
  hours: number;
  sales: Cents | null;
  figures: { card: Cents; cash: Cents; tips: Cents };
}

/** Totals are divided, never averages averaged, so that a short shift weighs less than a long one. */
export function ratesOf(shifts: readonly RatedShift[]): Rates {
  const timed = shifts.filter((shift) => shift.hours > 0);
  const hours = Math.round(timed.reduce((total, shift) => total + shift.hours, 0) * 100) / 100;
  const tips = sumOf(timed, ({ figures }) => figures.tips);

  const selling = shifts.filter((shift) => (shift.sales ?? 0) > 0);
  const sales = sumOf(selling, (shift) => shift.sales ?? 0);
  const fromGuests = sumOf(selling, ({ figures }) => figures.card + figures.cash);

  return {
    hourly: hours > 0 ? { amount: cents(Math.round(tips / hours)), hours, shifts: timed.length } : null,
    ofSales:
      sales > 0 ? { percent: Math.round((fromGuests * 1000) / sales) / 10, sales, shifts: selling.length } : null,
  };
}
