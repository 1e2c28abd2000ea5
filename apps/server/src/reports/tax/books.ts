import {
  addTipFigures,
  cents,
  type DateRange,
  isWithin,
  monthsOf,
  partsOf,
  type TipMonth,
  type TipReport,
  type TipTotals,
  yearRange,
} from '@tiptrack/core';

import type { Context } from '../../platform/context.ts';
import type { Employment } from '../../workplaces/employments.ts';
import { basisOf, firstShiftOn, type WorkedShift, workedShifts } from '../worked-shifts.ts';

/** As in take-home, a send counts from when it is made and a receipt once it is paid. */
async function transfersOf({ db }: Context, employmentId: string, { start, end }: DateRange) {
  const inRange = db
    .selectFrom('payouts')
    .select(['businessDate as date', 'amount', 'payouts.createdAt'])
    .where('type', '=', 'peer')
    .where('businessDate', '>=', start)
    .where('businessDate', '<=', end);
  const sent = await inRange
    .innerJoin('employments as teammate', 'teammate.id', 'payouts.recipientId')
    .select('teammate.displayName as teammate')
    .where('employmentId', '=', employmentId)
    .where('status', 'not in', ['failed', 'reversed'])
    .execute();
  const received = await inRange
    .innerJoin('employments as teammate', 'teammate.id', 'payouts.employmentId')
    .select('teammate.displayName as teammate')
    .where('recipientId', '=', employmentId)
    .where('status', '=', 'paid')
    .execute();
  return [
    ...sent.map((row) => ({ ...row, figures: addTipFigures([{ teammateOut: cents(-row.amount) }]) })),
    ...received.map((row) => ({ ...row, figures: addTipFigures([{ teammateIn: row.amount }]) })),
  ].sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
}

/** One job's entries over some days. Every total and every exported row is read from these. */
export interface Book {
  job: Employment;
  shifts: WorkedShift[];
  transfers: Awaited<ReturnType<typeof transfersOf>>;
}

export async function booksOf(context: Context, jobs: readonly Employment[], range: DateRange): Promise<Book[]> {
  const books: Book[] = [];
  for (const job of jobs) {
    const shifts = await workedShifts(context, job.id, range);
    books.push({ job, shifts, transfers: await transfersOf(context, job.id, range) });
  }
  return books;
}

export function totalsOf(books: readonly Book[], range: DateRange): TipTotals {
  const shifts = books.flatMap((book) => book.shifts).filter(({ date }) => isWithin(date, range));
  const transfers = books.flatMap((book) => book.transfers).filter(({ date }) => isWithin(date, range));
  return { ...addTipFigures([...shifts, ...transfers].map(({ figures }) => figures)), ...basisOf(shifts) };
}

function yearOf(books: readonly Book[], year: number): TipTotals & { months: TipMonth[] } {
  const months = monthsOf(year).map((range, index) => ({ ...totalsOf(books, range), month: index + 1 }));
  return { ...totalsOf(books, yearRange(year)), months };
}

export async function tipReportOf(context: Context, jobs: readonly Employment[], year: number): Promise<TipReport> {
  const books = await booksOf(context, jobs, yearRange(year));
  const firstYears: number[] = [];
  for (const job of jobs) {
    const first = await firstShiftOn(context, job.id);
    if (first) firstYears.push(partsOf(first).year);
  }
  return {
    ...yearOf(books, year),
    year,
    firstYear: firstYears.length > 0 ? Math.min(...firstYears) : null,
    workplaces: books.map((book) => ({
      ...yearOf([book], year),
      id: book.job.workplaceId,
      name: book.job.settings.name,
      active: book.job.active,
    })),
  };
}
