import { emptyStatement, type Payday, projectStatements } from '@tiptrack/core';

import type { Employment } from '../workplaces/employments.ts';
import { type Period, periodsOf, statusOf } from '../workplaces/periods.ts';
import { todayAt } from '../workplaces/workplaces.ts';
import type { DatedPosition } from './position.ts';
import type { Services } from './services.ts';

/** The period with the first payday from today on. */
export function nextPaidPeriod(services: Services, employment: Employment): Promise<Period> {
  return periodsOf(services, employment.workplaceId)
    .where('payday', '>=', todayAt(services, employment))
    .where('history', '=', false)
    .orderBy('start')
    .limit(1)
    .executeTakeFirstOrThrow();
}

/** The statement as written, or as it would be written now. */
export async function paydayOf(
  services: Services,
  employment: Employment,
  period: Period,
  position: DatedPosition,
): Promise<Payday> {
  const { db, clock, processor } = services;
  const [written, provisional] = await Promise.all([
    db
      .selectFrom('statements')
      .selectAll()
      .where('employmentId', '=', employment.id)
      .where('periodStart', '=', period.start)
      .orderBy('final', 'desc')
      .orderBy('createdAt')
      .executeTakeFirst(),
    db
      .selectFrom('shifts')
      .select('id')
      .where('employmentId', '=', employment.id)
      .where('periodStart', '=', period.start)
      .where('state', '=', 'closed')
      .where('provisional', 'is not', null)
      .execute(),
  ]);

  return {
    periodId: period.start,
    start: period.start,
    end: period.end,
    payday: period.payday,
    cutoffAt: period.cutoffAt.toISOString(),
    status: written ? 'settled' : statusOf(period, clock.now()),
    statement: period.history ? null : (written ?? projectStatements(position).get(period.start) ?? emptyStatement),
    final: written?.final ?? false,
    provisionalShifts: provisional.length,
    test: written?.test ?? processor?.test ?? false,
  };
}
