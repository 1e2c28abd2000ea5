import * as v from 'valibot';

import { LocalDate } from '../calendar/dates.ts';
import { Cents } from '../money/cents.ts';
import { TipFigures } from '../tax/tip-figures.ts';

/** How many closed shifts a figure rests on, and how many of those may still change. */
const basis = { shifts: v.number(), provisionalShifts: v.number() };

export const TipTotals = v.object({ ...TipFigures.entries, ...basis });
export type TipTotals = v.InferOutput<typeof TipTotals>;

/** `month` counts from 1. */
export const TipMonth = v.object({ ...TipTotals.entries, month: v.number() });
export type TipMonth = v.InferOutput<typeof TipMonth>;

const totalsByMonth = { ...TipTotals.entries, months: v.array(TipMonth) };

export const JobReport = v.object({ ...totalsByMonth, id: v.string(), name: v.string(), active: v.boolean() });
export type JobReport = v.InferOutput<typeof JobReport>;

/** A calendar year, added up over `workplaces`. */
export const TipReport = v.object({
  ...totalsByMonth,
  year: v.number(),
  /** The year of the earliest shift, if there is one. */
  firstYear: v.nullable(v.number()),
  workplaces: v.array(JobReport),
});
export type TipReport = v.InferOutput<typeof TipReport>;

export const taxRecords = ['daily', 'monthly', 'yearly'] as const;
export const exportFormats = ['pdf', 'csv'] as const;

/** For `GET /reports/export`. Without `workplace` it covers every job, and without `month` the whole year. */
export interface TaxExport {
  record: (typeof taxRecords)[number];
  format: (typeof exportFormats)[number];
  year: number;
  month?: number | undefined;
  workplace?: string | undefined;
}

export const exportMediaTypes = { pdf: 'application/pdf', csv: 'text/csv' } as const;

export function exportFileName({ record, format, year, month }: TaxExport): string {
  return `tips-${record}-${year}${month ? `-${String(month).padStart(2, '0')}` : ''}.${format}`;
}

/** Each is null without a shift to rest on. */
export const Rates = v.object({
  /** Tips after pools and tip-outs, over the shifts that have hours. */
  hourly: v.nullable(v.object({ amount: Cents, hours: v.number(), shifts: v.number() })),
  /** Guests' card and cash tips as a percent of sales, over the shifts whose sales are known. */
  ofSales: v.nullable(v.object({ percent: v.number(), sales: Cents, shifts: v.number() })),
});
export type Rates = v.InferOutput<typeof Rates>;

const Earned = v.object({ ...basis, start: LocalDate, end: LocalDate, net: Cents });
export type Earned = v.InferOutput<typeof Earned>;

/** While `running`, both spans are the same first days of their pay periods. */
export const PeriodComparison = v.object({ running: v.boolean(), latest: Earned, previous: Earned });
export type PeriodComparison = v.InferOutput<typeof PeriodComparison>;

export const Insights = v.object({
  ...basis,
  start: LocalDate,
  end: LocalDate,
  overall: Rates,
  /** Seven, from Sunday. */
  weekdays: v.array(Rates),
  /** The best paid first. */
  roles: v.array(v.object({ ...Rates.entries, role: v.string() })),
  comparison: v.nullable(PeriodComparison),
});
export type Insights = v.InferOutput<typeof Insights>;

/** A month, with the days that have a closed shift. */
export const EarningsCalendar = v.object({
  ...Earned.entries,
  firstShiftOn: v.nullable(LocalDate),
  days: v.array(v.object({ date: LocalDate, periodId: v.string(), net: Cents })),
});
export type EarningsCalendar = v.InferOutput<typeof EarningsCalendar>;
