import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { cents, laterOf, limits, type LocalDate, sumOf, ZERO } from '@tiptrack/core';
import type { ShiftRecord } from '@tiptrack/core/feed';

import { announce } from '../notifications/announce.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { OperatorError, parseForOperator } from '../platform/errors.ts';
import { type CsvFile, type Person, readCsvFile, type ShiftRow } from '../tip-systems/csv/read-file.ts';
import { applyStaff, staffOf } from '../workplaces/staff.ts';
import { lockWorkplace, todayAt, type Workplace } from '../workplaces/workplaces.ts';
import { applyRecords, recordsPerBatch } from './apply-records.ts';
import { daysOfFile } from './import-days.ts';
import { matchStaff } from './import-staff.ts';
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
async function* recordBatches(rows: AsyncIterable<ShiftRow>, { refOf, idPrefix, today }: Naming) {
  const schema = datedShiftRecord(today);
  const seen = new Map<string, number>();
  const batch: ShiftRecord[] = [];
  for await (const { person, givenId, record } of rows) {
    const employeeRef = refOf(person);
    const name = givenId ? idPrefix + givenId : [record.date, employeeRef, record.role.toLowerCase()].join(' ');
    const place = (seen.get(name) ?? 0) + 1;
    if (givenId && place > 1)
      throw new OperatorError(`Row ${person.row}: the shift id ${givenId} is on an earlier row too.`);
    seen.set(name, place);
    const shiftId = givenId ? name : `${name} ${place}`;
    batch.push(parseForOperator(schema, { ...record, employeeRef, shiftId }, `Row ${person.row}`));
    if (batch.length === recordsPerBatch) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

async function summarize(batches: AsyncIterable<ShiftRecord[]>, tipsThrough: LocalDate | null) {
  const summary = { rows: 0, net: ZERO, beforePooling: false, tipsThrough };
  for await (const batch of batches) {
    for (const { date, cardTips, cashTips, lines, provisional } of batch) {
      summary.rows++;
      summary.net = cents(summary.net + cardTips + cashTips + sumOf(lines, (line) => line.amount));
      summary.beforePooling ||= provisional !== null;
      summary.tipsThrough = laterOf(summary.tipsThrough ?? date, date);
    }
  }
  return summary;
}

interface Options {
  /** Also void the other shifts of the file's days. */
  replace?: boolean;
  onProgress?: (done: number, total: number) => void;
}

/** All of the file or none of it. It is read twice and never held as rows: first to check it, then to apply it. */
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
    const { layout, people, shifts } = readCsvFile(file, config, workplace.settings);
    const matched = matchStaff(await staffOf(context, id).execute());
    const naming = { refOf: matched.refOf, idPrefix: `${layout} id `, today: todayAt(context, workplace) };

    const summary = await summarize(recordBatches(shifts(), naming), workplace.tipsThrough);
    for await (const person of people()) {
      matched.update(person);
      summary.rows++;
    }
    await applyStaff(context, id, matched.staff);

    const days = daysOfFile(context, id, (shiftId) => shiftId.startsWith(naming.idPrefix));
    const tally = { added: 0, changed: 0 };
    let done = 0;
    for await (const batch of recordBatches(shifts(), naming)) {
      const { added, changed } = await applyRecords(context, id, await days.admit(batch));
      tally.added += added;
      tally.changed += changed;
      onProgress?.((done += batch.length), summary.rows);
    }
    const replaced = await days.voidReplaced({ everyone: replace });

    await context.db.updateTable('workplaces').set({ tipsThrough: summary.tipsThrough }).where('id', '=', id).execute();
    await announce(context, { workplaceId: id }, ['shifts']);
    return { layout, ...summary, ...tally, ...replaced, newEmployees: matched.added };
  });
}
