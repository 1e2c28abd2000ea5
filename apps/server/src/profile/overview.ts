import {
  addDays,
  eachDay,
  earlierOf,
  type Home,
  type LocalDate,
  type Overview,
  type Shift,
  sumOf,
} from '@tiptrack/core';

import { standingOf } from '../money/balance.ts';
import { nextPaidPeriod, paydayOf } from '../money/payday.ts';
import type { Services } from '../money/services.ts';
import { payPeriodsOf } from '../money/take-home.ts';
import { prepared } from '../platform/database/prepared.ts';
import { Refusal } from '../platform/errors.ts';
import type { Bearer } from '../platform/http/api.ts';
import { newestFirst } from '../shifts/detail.ts';
import { selectOwnShifts, shiftsInPeriod, shiftView } from '../shifts/shifts.ts';
import { type Asker, type Employment, ensureCurrentPeriod, workplaceView } from '../workplaces/employments.ts';
import { noSuchPeriod, periodStartOf } from '../workplaces/period-ids.ts';
import { todayAt } from '../workplaces/workplaces.ts';
import { profileOf } from './user.ts';

const latestTipsShown = 3;

const findShiftsOn = prepared((db, params: Asker & { date: LocalDate; earliestStart: LocalDate }) =>
  selectOwnShifts(db, params)
    .select('tips')
    .where('periods.start', '>=', params.earliestStart)
    .where('date', '=', params.date)
    .orderBy('externalId', 'desc'),
);

const findSync = prepared((db, { workplaceId }: Employment) =>
  db.selectFrom('syncs').select('syncedAt').where('workplaceId', '=', workplaceId),
);

async function todayOf({ db, clock }: Services, employment: Employment, date: LocalDate): Promise<Overview['today']> {
  const shifts = await findShiftsOn(db, { ...employment, date, earliestStart: addDays(date, -30) });
  const tips = newestFirst(shifts.flatMap((shift) => shift.tips));
  return {
    date,
    net: sumOf(shifts, (shift) => shift.net),
    shifts: shifts.map((shift) => shiftView(shift, shift, employment.userId, clock.now())),
    tipCount: tips.length,
    latestTips: tips.slice(0, latestTipsShown),
  };
}

function totalsOf({ start, end }: Overview['period'], shifts: readonly Shift[]): Pick<Overview, 'days' | 'weeks'> {
  const days = eachDay(start, end).map((date) => {
    const worked = shifts.filter((shift) => shift.date === date && shift.status !== 'voided');
    return {
      date,
      net: sumOf(worked, (shift) => shift.net),
      inProgress: sumOf(worked, (shift) => (shift.inProgress ? shift.net : 0)),
      shiftCount: worked.length,
    };
  });
  const weeks = days
    .filter((_, index) => index % 7 === 0)
    .map(({ date }, week) => ({
      start: date,
      end: earlierOf(addDays(date, 6), end),
      net: sumOf(days.slice(week * 7, week * 7 + 7), (day) => day.net),
    }));
  return { days, weeks };
}

/** All that Home shows of one workplace. */
async function overviewOf(services: Services, employment: Employment, periodId: string | undefined): Promise<Overview> {
  await ensureCurrentPeriod(services, employment);
  const date = todayAt(services, employment);
  const from = periodId === undefined ? date : periodStartOf(periodId);
  const [[period, previous], today, { position, balance }, nextPaid, [sync]] = await Promise.all([
    payPeriodsOf(services, employment, { from, count: 2 }),
    todayOf(services, employment, date),
    standingOf(services, employment),
    nextPaidPeriod(services, employment),
    findSync(services.db, employment),
  ]);
  if (!period || (periodId !== undefined && period.id !== periodId)) throw noSuchPeriod();

  const [shifts, nextPayday] = await Promise.all([
    shiftsInPeriod(services, employment, period.start),
    paydayOf(services, employment, nextPaid, position),
  ]);
  return {
    workplace: workplaceView(employment),
    today,
    period,
    previousPeriodId: previous?.id ?? null,
    nextPeriodId: period.end < date ? addDays(period.end, 1) : null,
    ...totalsOf(period, shifts),
    nextPayday,
    balance,
    tipsThrough: employment.live ? null : employment.tipsThrough,
    syncedAt: sync?.syncedAt?.toISOString() ?? null,
  };
}

/** With no workplace named, the first that the person still works at. */
export async function homeOf(
  services: Services,
  bearer: Bearer,
  { workplace, period }: { workplace?: string | undefined; period?: string | undefined },
): Promise<Home> {
  const { user, layout, employments } = await profileOf(services, bearer);
  const employment = employments.find(({ workplaceId }) => workplaceId === (workplace ?? workplaceId));
  if (!employment && workplace !== undefined) throw new Refusal('not_found', 'You have no such workplace.');
  return { user, layout, overview: employment ? await overviewOf(services, employment, period) : null };
}
