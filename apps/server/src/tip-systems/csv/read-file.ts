import { Email, type LocalDate, sumOf } from '@tiptrack/core';
import type { ShiftRecordInput } from '@tiptrack/core/feed';
import type { WorkplaceSettings } from '@tiptrack/core/settings';
import * as v from 'valibot';

import { keepsCash } from '../time-clock/shifts.ts';
import { TipSystemError } from '../tip-system.ts';
import { BadCell, readAmount, readClockIn, readDate, readHours, readName, readYesOrNo } from './cells.ts';
import type { CsvConfig } from './index.ts';
import { type Layout, roster, shiftLayouts } from './layouts.ts';
import { findHeader, readRows, type TableRow } from './table.ts';

export interface CsvFile {
  name: string;
  bytes: Buffer;
}
export type Person = ReturnType<typeof personIn>;
export type ShiftRow = ReturnType<typeof shiftIn>;

function readEmail(cell: string): string {
  if (cell !== '' && !v.is(Email, cell)) throw new BadCell('is not an e-mail address');
  return cell.toLowerCase();
}

function personIn(row: TableRow) {
  const [email, name] = [row.read('email', readEmail), row.read('name', readName)];
  if (!email && !name) throw new TipSystemError(`Row ${row.number} has neither an e-mail nor a name.`);
  const [manager, active] = [row.read('manager', readYesOrNo), row.read('active', readYesOrNo)];
  return { row: row.number, email, name, role: row.text('role'), payrollId: row.text('payrollId'), manager, active };
}

function dayInName(fileName: string): LocalDate {
  const [first, last = first] = fileName.match(/\d{4}[_-]\d\d[_-]\d\d/g) ?? [];
  if (!first)
    throw new TipSystemError(
      "It has no dates, so its name must give the day, as in Toast's EmployeeTipTotals-2027_01_05-2027_01_05.csv.",
    );
  if (first !== last)
    throw new TipSystemError('It holds totals for a range of days, which are no shifts. Export one day at a time.');
  const date = first.replaceAll('_', '-');
  return readDate(date);
}

const deductions = new Set(['poolOut', 'shareOut', 'cardFee']);

function shiftIn(row: TableRow, layout: Layout, fileName: string, settings: WorkplaceSettings) {
  const day = layout.required.date ? row.read('date', readDate) : dayInName(fileName);
  const cashServiceCharge = row.read('cashServiceCharge', readAmount);
  const lines = (['serviceCharge', 'cardFee', 'poolOut', 'poolIn', 'shareOut', 'shareIn'] as const).map((kind) => {
    const amount = row.read(kind, readAmount) + (kind === 'serviceCharge' ? cashServiceCharge : 0);
    return { kind, amount: deductions.has(kind) ? -Math.abs(amount) : amount };
  });
  // A gratuity paid in cash went home with the rest of the cash, and must not be paid again.
  const tipOuts =
    settings.paidOnShift === 'cashAndTipOuts' ? lines.filter(({ kind }) => /^(pool|share)/.test(kind)) : [];
  const drawerByDefault =
    keepsCash(settings.paidOnShift) && cashServiceCharge !== 0
      ? cashServiceCharge + sumOf(tipOuts, (line) => line.amount)
      : null;

  const record = {
    date: layout.required.clockIn ? row.read('clockIn', (cell) => readClockIn(cell, day, settings.dayStartsAt)) : day,
    role: row.text('role'),
    hours: row.read('hours', readHours),
    cardTips: row.read('cardTips', readAmount),
    cashTips: row.read('cashTips', readAmount),
    lines: lines.filter(({ amount }) => amount !== 0),
    paidFromDrawer: row.text('paidFromDrawer') ? row.read('paidFromDrawer', readAmount) : drawerByDefault,
    provisional: layout.beforePooling && !settings.noPools ? ('beforePooling' as const) : null,
  } satisfies Partial<ShiftRecordInput>;
  return { person: personIn(row), givenId: row.text('shiftId'), record };
}

/** A roster gives only people, and any other file only shifts. Each throws at the first cell that cannot be read. */
export function readCsvFile(
  { name, bytes }: CsvFile,
  { columns, afterPooling }: CsvConfig,
  settings: WorkplaceSettings,
) {
  const mapped: Layout[] = columns ? [{ name: 'Mapped', required: columns, beforePooling: !afterPooling }] : [];
  const format = findHeader(bytes, [...mapped, ...shiftLayouts]);
  const { layout } = format;
  return {
    layout: layout.name,
    async *people() {
      if (layout === roster) for await (const row of readRows(bytes, format)) yield personIn(row);
    },
    async *shifts() {
      if (layout === roster) return;
      for await (const row of readRows(bytes, format)) {
        // Toast books tips from online orders to a made-up employee.
        if (!/online ordering/i.test(row.read('name', readName))) yield shiftIn(row, layout, name, settings);
      }
    },
  };
}
