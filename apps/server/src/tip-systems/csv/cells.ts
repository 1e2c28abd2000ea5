import { addDays, type Cents, cents, LocalDate, parseAmount, ZERO } from '@tiptrack/core';
import * as v from 'valibot';

/** Why a cell cannot be read. The table adds its row and column. */
export class BadCell extends Error {}

export function readAmount(cell: string): Cents {
  const compact = cell.replace(/[\s$]/g, '');
  const unsigned = compact.replace(/^\((.*)\)$|^[-−+](.*)$|^(.*)-$/, '$1$2$3');
  if (unsigned === '') return ZERO;
  const amount = parseAmount(unsigned);
  if (amount.ok) return cents(/[-−(]/.test(compact) ? -amount.cents : amount.cents);
  throw new BadCell(
    amount.problem === 'unclear'
      ? 'could be thousands or decimals. Write it with two decimals'
      : 'is not an amount in dollars and cents',
  );
}

/** `6.5`, `6,5` or `6:30`. */
export function readHours(cell: string): number {
  const [, hours, minutes] = /^(\d+):([0-5]\d)(?::00)?$/.exec(cell) ?? [];
  if (minutes) return Math.round((Number(hours) + Number(minutes) / 60) * 100) / 100;
  if (!/^\d*[.,]?\d*$/.test(cell) || /^[.,]$/.test(cell)) throw new BadCell('is not a number of hours');
  return Number(cell.replace(',', '.'));
}

const months = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const dateForms = [
  /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)(?!\d)/,
  /^(?<month>\d\d?)\/(?<day>\d\d?)\/(?<year>\d{4}|\d\d)(?!\d)/,
  /^(?<month>[a-z]{3})[a-z]*\.? (?<day>\d\d?),? (?<year>\d{4})(?!\d)/i,
  /^(?<day>\d\d?)[ -](?<month>[a-z]{3})[a-z]*[ -](?<year>\d{4}|\d\d)(?!\d)/i,
];

/** ISO, or US with the month first. A time after it is ignored. */
export function readDate(cell: string): LocalDate {
  const { year = '', month = '', day = '' } = dateForms.map((form) => form.exec(cell)).find(Boolean)?.groups ?? {};
  const monthNumber = String(months.indexOf(month.toLowerCase()) + 1 || month);
  const date = v.safeParse(
    LocalDate,
    `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
  if (!date.success) throw new BadCell('is not a date. Write it as 2027-01-31 or 1/31/2027');
  return date.output;
}

/** The business day of a clock-in on this date. */
export function readClockIn(cell: string, date: LocalDate, dayStartsAt: string): LocalDate {
  const [, hour, minute, half] = /(\d\d?):(\d\d)(?::\d\d)?\s*([ap])?/i.exec(cell) ?? [];
  if (!hour) throw new BadCell('has no time of day');
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute}` < dayStartsAt ? addDays(date, -1) : date;
}

/** `Reyes, Ana` is `Ana Reyes`. */
export const readName = (cell: string) =>
  cell.replace(/^([^,]+),\s*(?!(?:jr|sr|i+)\.?$)([^,]+)$/i, '$2 $1').replace(/\s+/g, ' ');

/** Undefined for an empty cell. */
export function readYesOrNo(cell: string): boolean | undefined {
  if (cell === '') return undefined;
  if (!/^(y|yes|true|1|n|no|false|0)$/i.test(cell)) throw new BadCell('is neither yes nor no');
  return /^[yt1]/i.test(cell);
}
