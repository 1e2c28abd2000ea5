import {
  businessDayOf,
  cents,
  type DateRange,
  formatMoney,
  isWithin,
  type LocalDate,
  type Locale,
  monthsOf,
  paidOutKinds,
  partsOf,
  utcMidnight,
} from '@tiptrack/core';
import type { FeedRule } from '@tiptrack/core/feed';

import type { Context } from '../../platform/context.ts';
import type { Employment } from '../../workplaces/employments.ts';
import { rulesOf } from '../../workplaces/rules.ts';
import type { WorkedShift } from '../worked-shifts.ts';
import { type Book, booksOf } from './books.ts';
import { words } from './words.ts';

/** All that a tax record is written from, in either format. */
export async function gatherPapers(
  context: Context,
  jobs: [Employment, ...Employment[]],
  range: DateRange,
  locale: Locale,
) {
  const [{ userId }] = jobs;
  const { address } = await context.db
    .selectFrom('users')
    .select('address')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const rules = new Map<string, FeedRule[]>();
  for (const { workplaceId } of jobs) rules.set(workplaceId, await rulesOf(context, workplaceId));
  const t = words[locale];

  function ofDates(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(`${locale}-US`, { ...options, timeZone: 'UTC' });
    return (date: LocalDate) => format.format(utcMidnight(date));
  }

  /** Each tip-out, by its rule and the roles that receive it. */
  const paidTo = ({ job }: Book, { lines }: WorkedShift) =>
    lines
      .filter(({ kind, amount }) => amount !== 0 && paidOutKinds.some((paidOut) => paidOut === kind))
      .map(({ ruleId, amount }) => {
        const rule = rules.get(job.workplaceId)?.find(({ id }) => id === ruleId);
        const roles = rule?.targetRoles.length ? ` (${rule.targetRoles.join(', ')})` : '';
        return `${rule?.name ?? t.unnamed}${roles}: ${formatMoney(cents(-amount))}`;
      });

  return {
    t,
    locale,
    range,
    address,
    paidTo,
    months: monthsOf(partsOf(range.start).year).filter(({ start }) => isWithin(start, range)),
    books: await booksOf(context, jobs, range),
    today: calendarDayAt(jobs[0], context.clock.now()),
    day: ofDates({ dateStyle: 'medium' }),
    month: ofDates({ month: 'long' }),
  };
}

export type Papers = Awaited<ReturnType<typeof gatherPapers>>;

export const calendarDayAt = ({ settings }: Employment, instant: Date) =>
  businessDayOf(instant, { timezone: settings.timezone, dayStartsAt: '00:00' });

export const employerOf = ({ settings }: Employment) => settings.employerName ?? settings.name;
