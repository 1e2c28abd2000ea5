import { randomUUID } from 'node:crypto';

import { addDays, businessDayOf, eachDay, type LocalDate, weekdayOf } from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';

import { checkOf, recordsOf, shiftIdOf } from './day.ts';
import { openMemory } from './memory.ts';
import type { Venue } from './venues.ts';

const historyDays = 365;
const pageSize = 1000;
const maxLiveChecksPerDay = 500;

export type Restaurant = ReturnType<typeof openRestaurant>;

/** A venue's books: its records, and the order in which they changed. */
export function openRestaurant(venue: Venue, now: () => Date, memoryFile?: string) {
  const { memory, save } = openMemory(memoryFile);
  const runId = randomUUID();
  const books = new Map<string, { record: ShiftRecordInput; content: string; change: number }>();
  const today = () => businessDayOf(now(), { timezone: venue.settings.timezone, dayStartsAt: '04:00' });
  let changes = 0;
  let bookedThrough: LocalDate | undefined;

  function book(date: LocalDate): void {
    for (const record of recordsOf(venue, memory, date, date === today())) {
      const content = JSON.stringify(record);
      if (books.get(record.shiftId)?.content === content) continue;
      // The clock makes versions rise across restarts too.
      const version = now().getTime() * 1000 + (++changes % 1000);
      books.delete(record.shiftId);
      books.set(record.shiftId, { record: { ...record, version }, content, change: changes });
    }
  }

  /** Writes the history on first use, and closes yesterday when the day turns. */
  function catchUp(): LocalDate {
    const date = today();
    if (bookedThrough === date) return date;
    memory.liveDays[date] ??= { openedAt: now().toISOString(), checks: [] };
    save();
    for (const day of eachDay(bookedThrough ?? addDays(date, -historyDays), date)) book(day);
    bookedThrough = date;
    return date;
  }

  function change(date: LocalDate, edit: () => void): void {
    edit();
    save();
    book(date);
  }

  return {
    today,

    /** A cursor from before a restart gets everything again. */
    page(cursor = '') {
      catchUp();
      const since = cursor.startsWith(runId) ? Number(cursor.slice(runId.length + 1)) : 0;
      const changed = [...books.values()].filter((entry) => entry.change > since);
      const items = changed.slice(0, pageSize);
      return {
        items: items.map(({ record }) => record),
        cursor: `${runId}:${items.at(-1)?.change ?? since}`,
        hasMore: changed.length > pageSize,
      };
    },

    shift(shiftId: string): ShiftRecordInput | undefined {
      catchUp();
      return books.get(shiftId)?.record;
    },

    /** Returns the shift that it went to. */
    addTip(): string {
      const date = catchUp();
      const checks = memory.liveDays[date]?.checks ?? [];
      if (checks.length < maxLiveChecksPerDay)
        change(date, () => checks.push(checkOf(`${date} live ${checks.length}`, now(), 45_00)));
      return shiftIdOf(date, venue.alwaysOnShift ?? '');
    },

    answerCashEdit(
      { shiftId, date }: ShiftRecordInput,
      editId: string,
      outcome: { cashTips: number } | { reason: string },
    ): void {
      change(date as LocalDate, () => {
        if ('cashTips' in outcome) memory.cashTips[shiftId] = outcome.cashTips;
        memory.cashEdits[shiftId] =
          'reason' in outcome ? { editId, status: 'rejected', ...outcome } : { editId, status: 'applied' };
      });
    },

    /** Once in its life the office makes two slips, so that there is a correction to see and a line to question. */
    makeSlips(): void {
      const person = venue.staff.find(({ employeeRef }) => employeeRef === venue.alwaysOnShift);
      if (memory.slips || !person) return;
      const date = catchUp();
      const [wrongOn, lateOn] = eachDay(addDays(date, -7), addDays(date, -1))
        .filter((day) => person.weekdays.includes(weekdayOf(day)))
        .slice(-2);
      if (!wrongOn || !lateOn) return;
      change(
        lateOn,
        () =>
          (memory.slips = {
            lateTip: shiftIdOf(lateOn, person.employeeRef),
            wrongTipOut: shiftIdOf(wrongOn, person.employeeRef),
          }),
      );
      book(wrongOn);
    },
  };
}
