import { type LocalDate, type Locale, partsOf, utcMidnight } from '@tiptrack/core';
import { createContext, use, useMemo } from 'react';

import { useLocale } from './i18n';

/** The workplace's time zone. Times are shown in it wherever the phone is. */
export const TimeZone = createContext<string | undefined>(undefined);

const monthAndDay = { month: 'short', day: 'numeric' } as const;
const clock = { hour: 'numeric', minute: '2-digit' } as const;

function createFormat(locale: Locale, timeZone: string | undefined) {
  const formatter = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(`${locale}-US`, options);
  function ofDates(options: Intl.DateTimeFormatOptions) {
    const inUtc = formatter({ ...options, timeZone: 'UTC' });
    return (date: LocalDate) => inUtc.format(utcMidnight(date));
  }
  function ofInstants(options: Intl.DateTimeFormatOptions) {
    const atWork = formatter({ ...options, timeZone });
    return (instant: number | string) => atWork.format(new Date(instant));
  }
  const day = ofDates(monthAndDay);

  // Hermes has no `formatRange`.
  function range(start: LocalDate, end: LocalDate) {
    const [from, to] = [partsOf(start), partsOf(end)];
    const year = to.year === new Date().getFullYear() ? '' : `${locale === 'en' ? ',' : ''} ${to.year}`;
    if (from.month !== to.month) return `${day(start)} – ${day(end)}${year}`;
    return locale === 'en' ? `${day(start)} – ${to.day}${year}` : `${from.day} – ${day(end)}${year}`;
  }

  return {
    day,
    range,
    month: ofDates({ month: 'long' }),
    weekday: ofDates({ weekday: 'short' }),
    weekdayAndDay: ofDates({ weekday: 'short', ...monthAndDay }),
    time: ofInstants(clock),
    dayAndTime: ofInstants({ ...monthAndDay, ...clock }),
  };
}

// Formatters are slow to make, and every row of a list asks for them.
const formats = new Map<string, ReturnType<typeof createFormat>>();

export function useFormat() {
  const locale = useLocale();
  const timeZone = use(TimeZone);
  return useMemo(() => {
    const key = `${locale} ${timeZone}`;
    const format = formats.get(key) ?? createFormat(locale, timeZone);
    formats.set(key, format);
    return format;
  }, [locale, timeZone]);
}
