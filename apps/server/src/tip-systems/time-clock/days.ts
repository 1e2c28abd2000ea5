import {
  addDays,
  businessDayOf,
  type DateRange,
  earlierOf,
  laterOf,
  type LocalDate,
  periodAround,
} from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';

import { hourMs, later, minuteMs } from '../../platform/clock.ts';
import type { DayProblem, ShiftPage, Stored, StoredDays, TipSystemContext } from '../tip-system.ts';
import { isClocked } from './shifts.ts';

/** A shift of the greatest length ends this many business days after its own. */
export const daysSpanned = 2;

export interface DaysRead {
  records: ShiftRecordInput[];
  problems: DayProblem[];
}

/** A vendor whose figures are put together from several lists, and so are read by whole business days. */
export interface DaySource {
  historyDays: number;
  /** The business days, and the clocked shifts, that the vendor's own timestamps show to have changed. */
  changesSince(since: Date): Promise<{ days: LocalDate[]; shiftIds: string[] }>;
  /** The first day whose figures can change along with this one's. */
  firstDayAffectedBy(day: LocalDate): Promise<LocalDate>;
  /** Also gives the clocked shifts of the `daysSpanned` days before, whose figures are not used. */
  read(days: DateRange, stored: StoredDays): Promise<DaysRead>;
}

/** For a vendor's clock that differs from ours, and lists that trail their changes. */
const overlapMs = 10 * minuteMs;
/** Long enough to see a monthly pool finish, and be corrected. */
const dailyReachDays = 62;
const maxReachDays = 366;

/** Deletions and recalculations leave no timestamp, so days are read again: the older, the less often. */
function firstDayDue(lastPull: Date, now: Date, settings: TipSystemContext['settings']): LocalDate {
  const [lastDay, today] = [businessDayOf(lastPull, settings), businessDayOf(now, settings)];
  if (lastDay !== today) return addDays(earlierOf(lastDay, today), -dailyReachDays);

  const sameHour = Math.floor(lastPull.getTime() / hourMs) === Math.floor(now.getTime() / hourMs);
  return sameHour ? today : periodAround(addDays(today, -settings.paydayOffsetDays - 1), settings).start;
}

/** A tip passes between shifts that overlap, so a change reaches back as far as a shift can have run. */
const firstDayToRead = (source: DaySource, changed: LocalDate) =>
  source.firstDayAffectedBy(addDays(changed, -daysSpanned));

async function readDays(source: DaySource, stored: Stored, days: DateRange) {
  const before = await stored.on({ ...days, start: addDays(days.start, -daysSpanned) });
  const read = await source.read(days, before);
  const present = new Set(read.records.map(({ shiftId }) => shiftId));
  const gone = before.shifts.filter(({ shiftId }) => isClocked(shiftId) && !present.has(shiftId));
  return { ...read, covers: days, daysOfDeleted: gone.map(({ date }) => date) };
}

/**
 * Reads the days that are due, and further back for as long as a change reaches past them. Changes are asked for
 * after each reading, so that none which it shows is missed.
 */
async function readChangedDays(source: DaySource, stored: Stored, reach: DateRange, due: LocalDate, since: Date) {
  let start = laterOf(reach.start, await firstDayToRead(source, due));
  for (;;) {
    const read = await readDays(source, stored, { ...reach, start });
    const { days, shiftIds } = await source.changesSince(since);
    const firstChanged = [...days, ...(await stored.datesOf(shiftIds)), ...read.daysOfDeleted]
      .filter((day) => day >= addDays(reach.start, -daysSpanned))
      .reduce(earlierOf, due);
    const needed = laterOf(reach.start, await firstDayToRead(source, firstChanged));
    if (needed >= start) return read;
    start = needed;
  }
}

/**
 * The cursor is when the last pull began. All days go in one page, so that a tip which moves from one shift to
 * another is never in both, and a shift that moves to another day is not taken for deleted.
 */
export async function* pullDays(
  source: DaySource,
  context: TipSystemContext,
  cursor: string | null,
  stored: Stored,
): AsyncIterable<ShiftPage> {
  const { settings } = context;
  const now = context.now();
  const today = businessDayOf(now, settings);
  const first = earlierOf(addDays(settings.startsOn, -source.historyDays), today);
  const reach = { start: laterOf(first, addDays(today, -maxReachDays)), end: today };

  const lastPull = new Date(cursor ?? Number.NaN);
  const { covers, records, problems } = Number.isNaN(lastPull.getTime())
    ? await readDays(source, stored, { start: first, end: today })
    : await readChangedDays(source, stored, reach, firstDayDue(lastPull, now, settings), later(lastPull, -overlapMs));

  const isCovered = ({ date }: { date: string }) => date >= covers.start && date <= covers.end;
  yield { records: records.filter(isCovered), problems: problems.filter(isCovered), covers, cursor: now.toISOString() };
}
