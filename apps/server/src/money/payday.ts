import { emptyStatement, type LocalDate, type Payday, projectStatements } from '@tiptrack/core';

import { prepared } from '../platform/database/prepared.ts';
import type { Employment } from '../workplaces/employments.ts';
import { type Period, periodsOf, statusOf } from '../workplaces/periods.ts';
import { todayAt } from '../workplaces/workplaces.ts';
import type { DatedPosition } from './position.ts';
import type { Services } from './services.ts';

const findNextPaid = prepared((db, params: { workplaceId: string; today: LocalDate }) =>
  periodsOf({ db }, params.workplaceId)
    .where('payday', '>=', params.today)
    .where('history', '=', false)
    .orderBy('start')
    .limit(1),
);

/** The period with the first payday from today on. */
export async function nextPaidPeriod(services: Services, employment: Employment): Promise<Period> {
  const [period] = await findNextPaid(services.db, { ...employment, today: todayAt(services, employment) });
  if (!period) throw new Error('The current pay period is not stored.');
  return period;
}

interface Key {
  employmentId: string;
  periodStart: LocalDate;
}

const findStatement = prepared((db, { employmentId, periodStart }: Key) =>
  db
    .selectFrom('statements')
    .selectAll()
    .where('employmentId', '=', employmentId)
    .where('periodStart', '=', periodStart)
    .orderBy('final', 'desc')
    .orderBy('createdAt')
    .limit(1),
);

const findProvisional = prepared((db, { employmentId, periodStart }: Key) =>
  db
    .selectFrom('shifts')
    .select('id')
    .where('employmentId', '=', employmentId)
    .where('periodStart', '=', periodStart)
    .where('state', '=', 'closed')
    .where('provisional', 'is not', null),
);

/** The statement as written, or as it would be written now. */
export async function paydayOf(
  services: Services,
  employment: Employment,
  period: Period,
  position: DatedPosition,
): Promise<Payday> {
  const { db, clock, processor } = services;
  const key = { employmentId: employment.id, periodStart: period.start };
  const [[written], provisional] = await Promise.all([findStatement(db, key), findProvisional(db, key)]);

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
