import {
  type DateRange,
  formatMoney,
  mustReport,
  partsOf,
  reportDueOn,
  type TaxExport,
  taxYears,
  tipFigureNames,
  type TipFigures,
  tipParts,
  type TipTotals,
} from '@tiptrack/core';

import { type Book, totalsOf } from './books.ts';
import { calendarDayAt, employerOf, type Papers } from './papers.ts';
import { type Column, createPdf, type Pdf } from './pdf.ts';

type Figures = readonly (keyof TipFigures)[];

const columnsOf = ({ t }: Papers, names: Figures): Column[] =>
  names.map((name) => ({ title: t.figure[name], share: 1, align: 'right' }));
const amounts = (figures: TipFigures, names: Figures) => names.map((name) => formatMoney(figures[name]));
const marked = (label: string, { provisionalShifts }: TipTotals) => (provisionalShifts > 0 ? `${label} *` : label);

function beginPage(pdf: Pdf, { t, address, day }: Papers, { job }: Book, { start, end }: DateRange) {
  pdf.page();
  pdf.field(t.period, `${day(start)} – ${day(end)}`);
  pdf.field(t.employee, job.displayName);
  pdf.field(t.address, address);
  pdf.field(t.employer, employerOf(job));
  pdf.field(t.establishment, job.settings.name);
}

function closingNotes(pdf: Pdf, { t }: Papers, totals: TipTotals) {
  if (totals.provisionalShifts > 0) pdf.note(t.mayChange);
  pdf.note(t.apart);
}

function dailyRecord(pdf: Pdf, papers: Papers, book: Book) {
  const { t, day, range } = papers;
  const totals = totalsOf([book], range);
  const ofShifts = [...tipParts, 'tips', 'serviceCharges'] as const;
  const ofTransfers = ['teammateIn', 'teammateOut'] as const;
  const dateColumn = { title: t.date, share: 1.15 };
  beginPage(pdf, papers, book, range);
  pdf.table(
    [dateColumn, ...columnsOf(papers, ofShifts), { title: t.paidTo, share: 2 }, { title: t.enteredOn, share: 1.05 }],
    book.shifts.map((shift) => [
      `${day(shift.date)}${shift.provisional ? ' *' : ''}`,
      ...amounts(shift.figures, ofShifts),
      papers.paidTo(book, shift).join('\n'),
      day(calendarDayAt(book.job, shift.updatedAt)),
    ]),
    [marked(t.total, totals), ...amounts(totals, ofShifts)],
  );
  if (book.transfers.length > 0) {
    pdf.table(
      [dateColumn, { title: t.teammate, share: 3 }, ...columnsOf(papers, ofTransfers)],
      book.transfers.map(({ date, teammate, figures }) => [day(date), teammate, ...amounts(figures, ofTransfers)]),
      [t.total, '', ...amounts(totals, ofTransfers)],
    );
  }
  pdf.note(t.recipients);
  closingNotes(pdf, papers, totals);
}

function monthlyReport(pdf: Pdf, papers: Papers, book: Book, month: DateRange) {
  const { t, day, today } = papers;
  const totals = totalsOf([book], month);
  beginPage(pdf, papers, book, month);
  pdf.field(t.employerAddress, book.job.settings.address);
  pdf.field(t.dueOn, day(reportDueOn(month.start)));
  pdf.table(
    [
      { title: papers.month(month.start), share: 3 },
      { title: t.total, share: 1, align: 'right' },
    ],
    tipParts.map((part) => [t.figure[part], formatMoney(totals[part])]),
    [marked(t.figure.tips, totals), formatMoney(totals.tips)],
    11,
  );
  for (const blank of [t.ssn, t.signature, t.date]) pdf.field(blank);
  pdf.note(' ');
  if (today <= month.end) pdf.note(t.unfinished);
  pdf.note(mustReport(totals.tips) ? t.required : t.notRequired);
  closingNotes(pdf, papers, totals);
}

function yearSummary(pdf: Pdf, papers: Papers) {
  const { t, books, range, months } = papers;
  const totals = totalsOf(books, range);
  const row = (label: string, figures: TipTotals) => [marked(label, figures), ...amounts(figures, tipFigureNames)];
  const table = (title: string, rows: string[][]) =>
    pdf.table([{ title, share: 1.6 }, ...columnsOf(papers, tipFigureNames)], rows, row(t.total, totals));
  const { year } = partsOf(range.start);
  const rules = taxYears[year];

  pdf.page();
  pdf.field(t.period, `${papers.day(range.start)} – ${papers.day(range.end)}`);
  pdf.field(t.employee, books[0]?.job.displayName);
  pdf.field(t.figure.tips, marked(formatMoney(totals.tips), totals));
  pdf.note(rules?.codeTP ? `${t.estimate} ${t.codeTP}` : t.estimate);
  if (rules) pdf.note(t.cap(formatMoney(rules.cap)));
  table(
    t.employer,
    books.map((book) => row(employerOf(book.job), totalsOf([book], range))),
  );
  table(
    t.month,
    months.map((month) => row(papers.month(month.start), totalsOf(books, month))),
  );
  closingNotes(pdf, papers, totals);
}

export function writePdf(record: TaxExport['record'], papers: Papers): Promise<Buffer> {
  const { t, books, months, locale, today } = papers;
  const pdf = createPdf({
    title: t.title[record],
    lang: locale,
    layout: record === 'monthly' ? 'portrait' : 'landscape',
  });
  if (record === 'yearly') yearSummary(pdf, papers);
  for (const book of books) {
    if (record === 'daily') dailyRecord(pdf, papers, book);
    if (record === 'monthly') for (const month of months) monthlyReport(pdf, papers, book, month);
  }
  return pdf.finish((page, pages) => `Tiptrack · ${t.madeOn} ${papers.day(today)} · ${t.page} ${page}/${pages}`);
}
