import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { laterOf, type LocalDate, sumOf } from '@tiptrack/core';
import type { ShiftRecord } from '@tiptrack/core/feed';

import { announce } from '../notifications/announce.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import { OperatorError, parseForOperator } from '../platform/errors.ts';
import { isConfirmed } from '../shifts/figures.ts';
import { readCsvFile, type ShiftRow } from '../tip-systems/csv/read-file.ts';
import { applyStaff, staffOf } from '../workplaces/staff.ts';
import { lockWorkplace, todayAt, type Workplace } from '../workplaces/workplaces.ts';
import { applyRecords, batchesOf, voidShifts } from './apply-records.ts';
import { matchStaff } from './import-staff.ts';
import { datedShiftRecord } from './set-aside.ts';
import { tipSystemConfigOf } from './tip-system-of.ts';

const maxFileMegabytes = 20;

export async function readImportFile(file: string): Promise<{ name: string; text: string }> {
  if ((await stat(file)).size > maxFileMegabytes * 1e6)
    throw new OperatorError(`It is over ${maxFileMegabytes} MB. Split it by date.`);
  return { name: path.basename(file), text: new TextDecoder().decode(await readFile(file)) };
}

/** Without an id of its own, a shift is known by its day, person and role, and its place among such rows. */
function recordsOf(
  rows: readonly ShiftRow[],
  refOf: (person: ShiftRow['person']) => string,
  layout: string,
  today: LocalDate,
): ShiftRecord[] {
  const schema = datedShiftRecord(today);
  const seen = new Map<string, number>();
  return rows.map(({ person, givenId, record }) => {
    const employeeRef = refOf(person);
    const name = givenId ? `${layout} id ${givenId}` : `${record.date} ${employeeRef} ${record.role.toLowerCase()}`;
    const place = (seen.get(name) ?? 0) + 1;
    if (givenId && place > 1)
      throw new OperatorError(`Row ${person.row}: the shift id ${givenId} is on an earlier row too.`);
    seen.set(name, place);
    return parseForOperator(
      schema,
      { ...record, employeeRef, shiftId: givenId ? name : `${name} ${place}` },
      `Row ${person.row}`,
    );
  });
}

const dayOf = ({ date, employeeRef }: { date: LocalDate; employeeRef: string }) => `${date} ${employeeRef}`;

/**
 * A file speaks for the whole of each person's day that it mentions, so nothing doubles when a role is corrected or
 * the day comes again in another layout. Only shifts with ids from the same layout stand side by side.
 */
async function reconcile({ db }: Context, workplaceId: string, layout: string, all: readonly ShiftRecord[]) {
  const stored = await db
    .selectFrom('shifts')
    .innerJoin('employments', 'employments.id', 'shifts.employmentId')
    .select(['externalId as shiftId', 'employeeRef', 'date', 'shifts.role', 'hours', 'state', 'provisional'])
    .where('shifts.workplaceId', '=', workplaceId)
    .where('date', '=', anyOf([...new Set(all.map(({ date }) => date))]))
    .where('state', '!=', 'voided')
    .execute();
  const finalDays = new Set(stored.filter(isConfirmed).map(dayOf));
  const records = all.filter((record) => !record.provisional || !finalDays.has(dayOf(record)));

  const hasId = ({ shiftId }: { shiftId: string }) => shiftId.startsWith(`${layout} id `);
  const ids = new Set(records.map(({ shiftId }) => shiftId));
  const days = Map.groupBy(records, dayOf);
  const others = stored.filter(({ shiftId }) => !ids.has(shiftId));
  const replaced = others.filter((shift) => days.get(dayOf(shift))?.some((record) => !hasId(record) || !hasId(shift)));
  return { records, others, replaced };
}

interface Options {
  /** Also void the other shifts of the file's days. */
  replace?: boolean;
  onProgress?: (done: number, total: number) => void;
}

/** All of the file or none of it. */
export function importFile(
  outer: Context,
  { id }: Workplace,
  file: { name: string; text: string },
  { replace, onProgress }: Options = {},
) {
  return inTransaction(outer, async (context) => {
    const workplace = await lockWorkplace(context, id);
    const config = tipSystemConfigOf(context, workplace);
    if (config.kind !== 'csv')
      throw new OperatorError(`This workplace gets its shifts from ${config.kind}, and a file would double them.`);
    const { layout, people, shifts } = readCsvFile(file.name, file.text, config, workplace.settings);

    const matched = matchStaff(await staffOf(context, id).execute());
    for (const person of people) matched.update(person);
    const all = recordsOf(shifts, matched.refOf, layout, todayAt(context, workplace));
    await applyStaff(context, id, matched.staff);

    const { records, others, replaced } = await reconcile(context, id, layout, all);
    const tally = { added: 0, changed: 0 };
    let done = 0;
    for (const batch of batchesOf(records)) {
      const { added, changed } = await applyRecords(context, id, batch);
      Object.assign(tally, { added: tally.added + added, changed: tally.changed + changed });
      onProgress?.((done += batch.length), records.length);
    }
    const voided = replace && records.length === all.length ? others : replaced;
    await voidShifts(context, id, voided);

    const tipsThrough = all.reduce((last, { date }) => laterOf(last ?? date, date), workplace.tipsThrough);
    await context.db.updateTable('workplaces').set({ tipsThrough }).where('id', '=', id).execute();
    await announce(context, { workplaceId: id }, ['shifts']);
    return {
      layout,
      rows: people.length + shifts.length,
      net: sumOf(all, (record) => record.cardTips + record.cashTips + sumOf(record.lines, (line) => line.amount)),
      ...tally,
      voided: voided.length,
      leftAlone: others.length - voided.length,
      beforePooling: all.some(({ provisional }) => provisional),
      newEmployees: matched.added,
      tipsThrough,
    };
  });
}
