import {
  formatDecimal,
  mustReport,
  reportDueOn,
  type TaxExport,
  tipFigureNames,
  type TipFigures,
} from '@tiptrack/core';

import { type Cell, toCsv } from '../../platform/csv.ts';
import { type Book, totalsOf } from './books.ts';
import { calendarDayAt, employerOf, type Papers } from './papers.ts';

const amounts = (figures: TipFigures) => tipFigureNames.map((name) => ({ decimal: formatDecimal(figures[name]) }));

/** Every row says whose it is, and none is a total, so that a column's sum is the year's. */
function sheet({ t, books, address }: Papers, when: string, more: string[], rowsOf: (book: Book) => Cell[][]): string {
  const figures = tipFigureNames.map((name) => t.figure[name]);
  const parties = [t.establishment, t.employer, t.employerAddress, t.employee, t.address];
  const rows = books.flatMap((book) => {
    const { settings, displayName } = book.job;
    const whose = [settings.name, employerOf(book.job), settings.address ?? null, displayName, address];
    return rowsOf(book).map((row) => [...row, ...whose]);
  });
  return toCsv([when, ...figures, t.provisional, ...more, ...parties], rows);
}

function byDay(papers: Papers): string {
  const { t, paidTo } = papers;
  return sheet(papers, t.date, [t.paidTo, t.teammate, t.enteredOn], (book) => [
    ...book.shifts.map((shift) => [
      shift.date,
      ...amounts(shift.figures),
      shift.provisional && t.yes,
      paidTo(book, shift).join('; '),
      null,
      calendarDayAt(book.job, shift.updatedAt),
    ]),
    ...book.transfers.map(({ date, figures, teammate, createdAt }) => [
      date,
      ...amounts(figures),
      null,
      null,
      teammate,
      calendarDayAt(book.job, createdAt),
    ]),
  ]);
}

function byMonth(papers: Papers): string {
  const { t, months } = papers;
  return sheet(papers, t.month, [t.dueOn], (book) =>
    months.map((month) => {
      const totals = totalsOf([book], month);
      const dueOn = mustReport(totals.tips) ? reportDueOn(month.start) : null;
      return [month.start.slice(0, 7), ...amounts(totals), totals.provisionalShifts > 0 ? t.yes : null, dueOn];
    }),
  );
}

/** Without the byte order mark, Excel misreads accents. */
export const writeCsv = (record: TaxExport['record'], papers: Papers) =>
  Buffer.from(`\uFEFF${record === 'daily' ? byDay(papers) : byMonth(papers)}`);
