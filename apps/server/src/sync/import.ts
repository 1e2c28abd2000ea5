import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { cents, laterOf, limits, type LocalDate, sumOf, ZERO } from '@tiptrack/core';

import { announce } from '../notifications/announce.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { insertRows } from '../platform/database/sql.ts';
import type { Row } from '../platform/database/tables.ts';
import { OperatorError, parseForOperator } from '../platform/errors.ts';
import { type CsvFile, type Person, readCsvFile, type ShiftRow } from '../tip-systems/csv/read-file.ts';
import { applyStaff, staffOf } from '../workplaces/staff.ts';
import { lockWorkplace, todayAt, type Workplace } from '../workplaces/workplaces.ts';
import { applyRecords, recordsPerBatch } from './apply-records.ts';
import { matchStaff } from './import-staff.ts';
import {
  dropWhereFinal,
  numberRepeats,
  openStage,
  recountAtDoublings,
  stagedBatches,
  voidReplaced,
} from './import-stage.ts';
import { datedShiftRecord } from './set-aside.ts';
import { tipSystemConfigOf } from './tip-system-of.ts';

function hasMoreThan(most: number, character: string, bytes: Buffer): boolean {
  for (let at = -1, count = 0; count <= most; count++) {
    at = bytes.indexOf(character, at + 1);
    if (at === -1) return false;
  }
  return true;
}

export async function readImportFile(file: string): Promise<CsvFile> {
  if ((await stat(file)).size > limits.maxFileMegabytes * 1e6)
    throw new OperatorError(`It is over ${limits.maxFileMegabytes} MB. Split it by date.`);
  const bytes = await readFile(file);
  if (['\n', '\r'].some((lineEnd) => hasMoreThan(limits.maxFileLines, lineEnd, bytes)))
    throw new OperatorError(`It has over ${limits.maxFileLines.toLocaleString('en')} lines. Split it by date.`);
  return { name: path.basename(file), bytes };
}

interface Naming {
  refOf: (person: Person) => string;
  idPrefix: string;
  today: LocalDate;
}

/** Without an id of its own, a shift is known by its day, person and role, and its place among such rows. */
async function stage({ db }: Context, rows: AsyncIterable<ShiftRow>, { refOf, idPrefix, today }: Naming) {
  const schema = datedShiftRecord(today);
  const summary = { rows: 0, net: ZERO, beforePooling: false, lastDate: null as LocalDate | null };
  const batch: Row<'stagedShifts'>[] = [];
  for await (const { person, givenId, record: cells } of rows) {
    const employeeRef = refOf(person);
    const name = givenId ? idPrefix + givenId : `${cells.date} ${employeeRef} ${cells.role.toLowerCase()} 1`;
    const record = parseForOperator(schema, { ...cells, employeeRef, shiftId: name }, `Row ${person.row}`);
    const { shiftId, date, cardTips, cashTips, lines } = record;
    const provisional = record.provisional !== null;
    batch.push({ line: person.row, shiftId, givenId, employeeRef, date, provisional, record: JSON.stringify(record) });
    if (batch.length === recordsPerBatch) await insertRows(db, 'stagedShifts', batch.splice(0));

    summary.rows++;
    summary.net = cents(summary.net + cardTips + cashTips + sumOf(lines, (line) => line.amount));
    summary.beforePooling ||= provisional;
    summary.lastDate = laterOf(summary.lastDate ?? date, date);
  }
  await insertRows(db, 'stagedShifts', batch);
  return summary;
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
  file: CsvFile,
  { replace = false, onProgress }: Options = {},
) {
  return inTransaction(outer, async (context) => {
    const workplace = await lockWorkplace(context, id);
    const config = tipSystemConfigOf(context, workplace);
    if (config.kind !== 'csv')
      throw new OperatorError(`This workplace gets its shifts from ${config.kind}, and a file would double them.`);
    const csv = readCsvFile(file, config, workplace.settings);
    const matched = matchStaff(await staffOf(context, id).execute());
    const naming = { refOf: matched.refOf, idPrefix: `${csv.layout} id `, today: todayAt(context, workplace) };

    await openStage(context);
    const { lastDate, ...summary } = await stage(context, csv.shifts(), naming);
    await numberRepeats(context);
    for await (const person of csv.people()) {
      matched.update(person);
      summary.rows++;
    }
    await applyStaff(context, id, matched.staff);

    const dropped = summary.beforePooling ? await dropWhereFinal(context, id) : 0;
    const tally = { added: 0, changed: 0 };
    let done = 0;
    for await (const batch of stagedBatches(context)) {
      const { added, changed } = await applyRecords(context, id, batch);
      tally.added += added;
      tally.changed += changed;
      done += batch.length;
      onProgress?.(done, summary.rows - dropped);
      await recountAtDoublings(context, done);
    }
    const replaced = await voidReplaced(context, id, { ...naming, everyone: replace && dropped === 0 });

    const tipsThrough = lastDate ? laterOf(workplace.tipsThrough ?? lastDate, lastDate) : workplace.tipsThrough;
    await context.db.updateTable('workplaces').set({ tipsThrough }).where('id', '=', id).execute();
    await announce(context, { workplaceId: id }, ['shifts']);
    return { layout: csv.layout, ...summary, ...tally, ...replaced, newEmployees: matched.added, tipsThrough };
  });
}
