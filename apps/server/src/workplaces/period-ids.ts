import { LocalDate } from '@tiptrack/core';
import * as v from 'valibot';

import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/errors.ts';
import { WorkplaceQuery } from '../platform/http/api.ts';
import type { Employment } from './employments.ts';
import { type Period, periodHolding } from './periods.ts';
import { todayAt } from './workplaces.ts';

export const PeriodQuery = v.object({ ...WorkplaceQuery.entries, period: v.optional(v.string()) });

export const noSuchPeriod = () => new Refusal('not_found', 'There is no such pay period.');

/** A period's id is its first day. */
export function periodStartOf(id: string): LocalDate {
  const start = v.safeParse(LocalDate, id);
  if (!start.success) throw noSuchPeriod();
  return start.output;
}

/** The period with this id, or else the current one. */
export async function askedPeriod(context: Context, employment: Employment, id: string | undefined): Promise<Period> {
  const date = id === undefined ? todayAt(context, employment) : periodStartOf(id);
  const period = await periodHolding(context, employment.workplaceId, date);
  if (!period || (id !== undefined && period.start !== id)) throw noSuchPeriod();
  return period;
}
