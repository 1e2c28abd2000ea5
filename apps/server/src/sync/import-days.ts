import type { LocalDate } from '@tiptrack/core';
import type { ShiftRecord } from '@tiptrack/core/feed';

import type { Context } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import { isConfirmed } from '../shifts/figures.ts';
import { voidShifts } from './apply-records.ts';

const dayOf = ({ date, employeeRef }: { date: LocalDate; employeeRef: string }) => `${date} ${employeeRef}`;

/**
 * A file speaks for the whole of each person's day that it mentions, so nothing doubles when a role is corrected or
 * the day comes again in another layout. Only shifts with ids from the same layout stand side by side.
 */
export function daysOfFile(context: Context, workplaceId: string, hasId: (shiftId: string) => boolean) {
  const dates = new Set<LocalDate>();
  const idsByDay = new Map<string, string[]>();
  let hasSkipped = false;

  const storedOn = (some: readonly LocalDate[]) =>
    context.db
      .selectFrom('shifts')
      .innerJoin('employments', 'employments.id', 'shifts.employmentId')
      .select(['externalId as shiftId', 'employeeRef', 'date', 'shifts.role', 'hours', 'state', 'provisional'])
      .where('shifts.workplaceId', '=', workplaceId)
      .where('date', '=', anyOf(some))
      .where('state', '!=', 'voided');

  async function finalDaysAmong(records: readonly ShiftRecord[]): Promise<Set<string>> {
    if (records.length === 0) return new Set();
    const stored = await storedOn([...new Set(records.map(({ date }) => date))])
      .where('employeeRef', '=', anyOf(records.map(({ employeeRef }) => employeeRef)))
      .execute();
    return new Set(stored.filter(isConfirmed).map(dayOf));
  }

  return {
    /** The records to apply. Figures from before pooling never take the place of final ones. */
    async admit(batch: readonly ShiftRecord[]): Promise<ShiftRecord[]> {
      const finalDays = await finalDaysAmong(batch.filter(({ provisional }) => provisional));
      const admitted = batch.filter((record) => !finalDays.has(dayOf(record)));
      hasSkipped ||= admitted.length < batch.length;
      for (const { date } of batch) dates.add(date);
      for (const record of admitted) {
        const ids = idsByDay.get(dayOf(record));
        if (ids) ids.push(record.shiftId);
        else idsByDay.set(dayOf(record), [record.shiftId]);
      }
      return admitted;
    },

    /** After all were applied. With `everyone`, also the shifts of people whom the file does not mention that day. */
    async voidReplaced({ everyone }: { everyone: boolean }) {
      const tally = { voided: 0, leftAlone: 0 };
      for (const date of dates) {
        const stored = await storedOn([date]).execute();
        const others = stored.filter((shift) => !idsByDay.get(dayOf(shift))?.includes(shift.shiftId));
        const replaced = others.filter(
          (shift) =>
            (everyone && !hasSkipped) || idsByDay.get(dayOf(shift))?.some((id) => !hasId(id) || !hasId(shift.shiftId)),
        );
        await voidShifts(context, workplaceId, replaced);
        tally.voided += replaced.length;
        tally.leftAlone += others.length - replaced.length;
      }
      return tally;
    },
  };
}
