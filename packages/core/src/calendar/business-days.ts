import { addDays, dateOf, type LocalDate, utcMidnight } from './dates.ts';

export interface WorkplaceClock {
  timezone: string;
  /** `HH:MM`, local time. */
  dayStartsAt: string;
}

const minuteMs = 60_000;
const dayMs = 86_400_000;
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(timeZone, format);
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    formatFor(name);
    return true;
  } catch {
    return false;
  }
}

/** What the wall clock shows, to the minute, written as if it were UTC. */
function wallClockMs(instantMs: number, timeZone: string): number {
  const numbers = formatFor(timeZone).format(instantMs).match(/\d+/g) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = numbers.map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

const timeMs = (time: string) => (Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5))) * minuteMs;

/** A time that the clocks skip moves forward by the gap; one that they show twice is the first of the two. */
export function instantOf(date: LocalDate, time: string, timeZone: string): Date {
  const wallMs = utcMidnight(date).getTime() + timeMs(time);
  const withOffsetAt = (probeMs: number) => wallMs - (wallClockMs(probeMs, timeZone) - probeMs);
  const [early, late] = [withOffsetAt(wallMs - dayMs), withOffsetAt(wallMs + dayMs)];
  const shows = (instantMs: number) => wallClockMs(instantMs, timeZone) === wallMs;
  return new Date(early === late || shows(early) || !shows(late) ? early : late);
}

export function startOfBusinessDay(date: LocalDate, { timezone, dayStartsAt }: WorkplaceClock): Date {
  return instantOf(date, dayStartsAt, timezone);
}

export function businessDayOf(instant: Date, clock: WorkplaceClock): LocalDate {
  const sinceDayStartMs = wallClockMs(instant.getTime(), clock.timezone) - timeMs(clock.dayStartsAt);
  const day = dateOf(1970, 1, 1 + Math.floor(sinceDayStartMs / dayMs));

  // Near the boundary a change of clocks can make the wall clock mislead, so instants decide.
  const hoursIntoDay = (sinceDayStartMs % dayMs) / (60 * minuteMs);
  if (hoursIntoDay < 2 && instant < startOfBusinessDay(day, clock)) return addDays(day, -1);
  if (hoursIntoDay >= 22 && instant >= startOfBusinessDay(addDays(day, 1), clock)) return addDays(day, 1);
  return day;
}

/** No workplace's business day is before this one, whatever its time zone and its day's start. */
export const earliestBusinessDay = (instant: Date) => dateOf(1970, 1, Math.floor(instant.getTime() / dayMs) - 1);

/** Hours really worked, to two decimals, across midnight and changes of the clocks. */
export function hoursBetween(start: Date, end: Date): number {
  return Math.round((end.getTime() - start.getTime()) / 36_000) / 100;
}
