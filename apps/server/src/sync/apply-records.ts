import type { DateRange } from '@tiptrack/core';
import { ShiftRecord } from '@tiptrack/core/feed';
import * as v from 'valibot';

import { type Context, inTransaction } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import { datesWithTypedCash, type EditOutcome, resolveEdits, selectPendingEdits } from '../shifts/cash-edits.ts';
import type { StoredShift } from '../shifts/figures.ts';
import { lockWorkplace } from '../workplaces/workplaces.ts';
import { openBooks } from './books.ts';
import { nextShift, voided } from './next-shift.ts';
import { saveShifts, type Update } from './save-shifts.ts';

export interface Applied {
  added: number;
  changed: number;
  /** Records of employees who are not known yet. */
  waiting: ShiftRecord[];
}

export const recordsPerBatch = 1000;

export function batchesOf<Item>(items: readonly Item[]): Item[][] {
  const count = Math.ceil(items.length / recordsPerBatch);
  return Array.from({ length: count }, (_, index) =>
    items.slice(index * recordsPerBatch, (index + 1) * recordsPerBatch),
  );
}

const isOlder = (record: ShiftRecord, other: { version: number | null }) =>
  record.version !== null && other.version !== null && record.version < other.version;

function newestOfEach(records: readonly ShiftRecord[]): ShiftRecord[] {
  const newest = new Map<string, ShiftRecord>();
  for (const record of records) {
    const seen = newest.get(record.shiftId);
    if (!seen || !isOlder(record, seen)) newest.set(record.shiftId, record);
  }
  return [...newest.values()];
}

const shiftsAt = ({ db }: Context, workplaceId: string) =>
  db.selectFrom('shifts').selectAll().where('workplaceId', '=', workplaceId);

type PendingEdit = EditOutcome['edit'] & { newCents: number };

/** Outcomes that the records state. Even a record that a newer one replaces can carry one. */
function statedOutcomes(pending: readonly PendingEdit[], records: readonly ShiftRecord[]): EditOutcome[] {
  const stated = new Map(records.flatMap(({ cashEdit }) => (cashEdit ? [[cashEdit.editId, cashEdit] as const] : [])));
  return pending.flatMap((edit) => {
    const outcome = stated.get(edit.id);
    return outcome ? [{ edit, status: outcome.status, reason: outcome.reason }] : [];
  });
}

/** Most tip systems state nothing: the new figure arriving is the answer. */
function impliedOutcomes(pending: readonly PendingEdit[], updates: readonly Update[]): EditOutcome[] {
  const shifts = new Map(updates.map(({ after }) => [after.id, after]));
  return pending.flatMap((edit): EditOutcome[] => {
    const shift = shifts.get(edit.shiftId);
    if (shift?.state === 'voided') return [{ edit, status: 'rejected', reason: null }];
    return shift?.cashTips === edit.newCents ? [{ edit, status: 'applied', reason: null }] : [];
  });
}

/**
 * The one way by which shifts change, for a batch of records from any source. Applying it twice changes nothing.
 * A shift that moves to another employee is voided for the first, so that neither sees the other's figures.
 */
export function applyRecords(outer: Context, workplaceId: string, batch: readonly ShiftRecord[]): Promise<Applied> {
  return inTransaction(outer, async (context) => {
    if (batch.length === 0) return { added: 0, changed: 0, waiting: [] };
    await lockWorkplace(context, workplaceId);
    const records = newestOfEach(batch);
    const ids = anyOf(records.map((record) => record.shiftId));

    const pending = await selectPendingEdits(context)
      .where('cashEdits.workplaceId', '=', workplaceId)
      .where('externalId', '=', ids)
      .execute();
    const stated = statedOutcomes(pending, batch);
    await resolveEdits(context, workplaceId, stated);

    const stored = await shiftsAt(context, workplaceId).where('externalId', '=', ids).execute();
    const storedById = Map.groupBy(stored, (shift) => shift.externalId);
    const books = await openBooks(context, workplaceId, records, stored);
    const typedCash = await datesWithTypedCash(context, workplaceId, [...new Set(records.map(({ date }) => date))]);
    const now = context.clock.now();

    const fresh = records.filter((record) => !storedById.get(record.shiftId)?.some((shift) => isOlder(record, shift)));
    const updates = fresh.flatMap((record): Update[] => {
      const copies = storedById.get(record.shiftId) ?? [];
      const employmentId = books.employmentIdOf(record.employeeRef);
      const before = copies.find((shift) => shift.employmentId === employmentId);
      const reassigned = copies
        .filter((shift) => shift !== before)
        .map((shift) => ({
          before: shift,
          after: { ...voided(shift), version: record.version ?? shift.version },
          cause: 'reassigned' as const,
          reason: null,
        }));
      if (employmentId === undefined) return reassigned;

      const period = books.periodFor(record.date, before ?? copies[0]);
      const after = nextShift(before, record, { employmentId, period, hasTypedCash: typedCash.has(record.date) }, now);
      return [...reassigned, { before, after, cause: causeOf(before, after, pending), reason: record.changeReason }];
    });

    const saved = await saveShifts(context, books, updates);
    const unanswered = pending.filter((edit) => !stated.some((outcome) => outcome.edit === edit));
    await resolveEdits(context, workplaceId, impliedOutcomes(unanswered, updates));

    const added = saved.filter(({ before }) => !before).length;
    return {
      added,
      changed: saved.length - added,
      waiting: fresh.filter((record) => books.employmentIdOf(record.employeeRef) === undefined),
    };
  });
}

function causeOf(
  before: StoredShift | undefined,
  after: StoredShift,
  pending: readonly PendingEdit[],
): Update['cause'] {
  if (after.state === 'voided') return 'voided';
  const isEdit =
    before?.cashTips !== after.cashTips &&
    pending.some((edit) => edit.shiftId === after.id && edit.newCents === after.cashTips);
  return isEdit ? 'cashEdit' : 'correction';
}

/** Those that are not voided yet, as `voidShifts` takes them. */
export const voidableShifts = ({ db }: Context, workplaceId: string) =>
  db
    .selectFrom('shifts')
    .innerJoin('employments', 'employments.id', 'shifts.employmentId')
    .select(['externalId as shiftId', 'employeeRef', 'date', 'shifts.role', 'hours'])
    .where('shifts.workplaceId', '=', workplaceId)
    .where('state', '!=', 'voided');

/** Voids the stored shifts of these dates that the tip system no longer has. Returns how many. */
export async function voidMissing(
  context: Context,
  workplaceId: string,
  { start, end }: DateRange,
  present: ReadonlySet<string>,
): Promise<number> {
  const stored = await voidableShifts(context, workplaceId)
    .where((eb) => eb.between('date', start, end))
    .execute();
  const missing = stored.filter(({ shiftId }) => !present.has(shiftId));
  await voidShifts(context, workplaceId, missing);
  return missing.length;
}

export async function voidShifts(
  context: Context,
  workplaceId: string,
  shifts: readonly Pick<ShiftRecord, 'shiftId' | 'employeeRef' | 'date' | 'role' | 'hours'>[],
): Promise<void> {
  const records = shifts.map((shift) => v.parse(ShiftRecord, { ...shift, cardTips: 0, cashTips: 0, status: 'voided' }));
  for (const batch of batchesOf(records)) await applyRecords(context, workplaceId, batch);
}
