import {
  EarningsCalendar,
  exportFileName,
  exportFormats,
  exportMediaTypes,
  Insights,
  Locale,
  monthRange,
  partsOf,
  taxRecords,
  TipReport,
  yearRange,
} from '@tiptrack/core';
import * as v from 'valibot';

import { type Context, inSnapshot } from '../platform/context.ts';
import { type Api, WorkplaceQuery } from '../platform/http/api.ts';
import { type Asker, askerOf, type Employment, employmentOf, employmentsOf } from '../workplaces/employments.ts';
import { todayAt } from '../workplaces/workplaces.ts';
import { calendarOf, insightsOf } from './insights.ts';
import { tipReportOf } from './tax/books.ts';
import { gatherPapers } from './tax/papers.ts';
import { writeCsv } from './tax/spreadsheets.ts';

const wholeNumber = (min: number, max: number) =>
  v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(min), v.maxValue(max));
const [Year, Month] = [wholeNumber(1900, 2999), wholeNumber(1, 12)];

const ExportQuery = v.object({
  ...WorkplaceQuery.entries,
  record: v.picklist(taxRecords),
  format: v.picklist(exportFormats),
  year: Year,
  month: v.optional(Month),
  locale: v.optional(Locale),
});

const maxExportsPerMinute = 20;
/** pdfkit is large, and no other request or command needs it. */
const loadPdfWriter = () => import('./tax/documents.ts');

/** The workplace that was named, or else every job, those the person has left too. */
async function jobsOf(context: Context, asker: Asker): Promise<[Employment, ...Employment[]]> {
  const [first, ...others] = asker.workplaceId === null ? await employmentsOf(context, asker.userId) : [];
  return [first ?? (await employmentOf(context, asker)), ...others];
}

export function addInsightRoutes(api: Api, context: Context): void {
  api.get(
    '/insights',
    {
      schema: {
        summary: 'Rates over 12 weeks, and this pay period against the last',
        querystring: WorkplaceQuery,
        response: { 200: Insights },
      },
    },
    async (request) => insightsOf(context, await employmentOf(context, askerOf(request))),
  );

  api.get(
    '/insights/calendar',
    {
      schema: {
        summary: "A month's earnings by day",
        querystring: v.object({ ...WorkplaceQuery.entries, year: Year, month: Month }),
        response: { 200: EarningsCalendar },
      },
    },
    async (request) =>
      calendarOf(
        context,
        await employmentOf(context, askerOf(request)),
        monthRange(request.query.year, request.query.month),
      ),
  );
}

export function addTaxRoutes(api: Api, context: Context): void {
  api.get(
    '/reports/tips',
    {
      schema: {
        summary: "A year's tips by month, at one workplace or at all",
        querystring: v.object({ ...WorkplaceQuery.entries, year: v.optional(Year) }),
        response: { 200: TipReport },
      },
    },
    async (request) => {
      const jobs = await jobsOf(context, askerOf(request));
      const year = request.query.year ?? partsOf(todayAt(context, jobs[0])).year;
      return inSnapshot(context, (snapshot) => tipReportOf(snapshot, jobs, year));
    },
  );

  api.get(
    '/reports/export',
    {
      config: { rateLimit: { max: maxExportsPerMinute } },
      schema: { summary: 'A tax record as a PDF or CSV file', querystring: ExportQuery },
    },
    async (request, reply) => {
      const jobs = await jobsOf(context, askerOf(request));
      const { record, format, year, month, locale = jobs[0].locale } = request.query;
      const range = month ? monthRange(year, month) : yearRange(year);
      const papers = await inSnapshot(context, (snapshot) => gatherPapers(snapshot, jobs, range, locale));
      const file = format === 'pdf' ? await (await loadPdfWriter()).writePdf(record, papers) : writeCsv(record, papers);
      return reply
        .type(exportMediaTypes[format])
        .header('content-disposition', `attachment; filename="${exportFileName(request.query)}"`)
        .send(file);
    },
  );
}
