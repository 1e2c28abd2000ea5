import { parse } from 'csv-parse/sync';

import { messageOf } from '../../platform/errors.ts';
import { TipSystemError } from '../tip-system.ts';
import { BadCell } from './cells.ts';
import { type Field, type Layout, roster } from './layouts.ts';

export interface TableRow {
  number: number;
  /** An absent column reads as an empty cell. */
  text(field: Field): string;
  read<Value>(field: Field, reader: (cell: string) => Value): Value;
}

const headerSearchRows = 20;
const keyOf = (header: string) => header.toLowerCase().replace(/[^\p{L}\d]/gu, '');
const missingFrom = (keys: readonly string[], { required }: Layout) =>
  Object.values(required).filter((header) => !keys.includes(keyOf(header)));

function split(text: string, delimiter: string): string[][] {
  const rows: string[][] = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
  });
  return rows.map((cells) => cells.map((cell) => cell.trim()));
}

/** The delimiter and the layout are the ones under which a row near the top is a header. */
function findHeader(text: string, layouts: readonly Layout[]) {
  const topLines = text.slice(0, 100_000).split(/\r\n|\n|\r/, headerSearchRows);
  const candidates = [',', ';', '\t'].flatMap((delimiter) =>
    topLines.flatMap((line) => {
      const keys = line.split(delimiter).map(keyOf);
      // A shift file that lacks a column must not pass for a roster.
      const possible = keys.some((key) => /tips|hours|^date$/.test(key)) ? layouts : [...layouts, roster];
      return possible.map((layout) => ({ delimiter, layout, missing: missingFrom(keys, layout) }));
    }),
  );
  const [nearest] = candidates.toSorted(
    (a, b) => a.missing.length - b.missing.length || Number(a.layout === roster) - Number(b.layout === roster),
  );
  if (nearest?.missing.length === 0) return nearest;
  const lacks = nearest && `As a ${nearest.layout.name} file it lacks: ${nearest.missing.join(', ')}.`;
  throw new TipSystemError(
    `No known header is in the first ${headerSearchRows} rows. ${lacks} Other layouts need "columns" in the workplace file.`,
  );
}

function placesOf(header: readonly string[], layout: Layout): Map<string, number> {
  const keys = header.map(keyOf);
  return new Map(
    Object.entries({ ...layout.required, ...layout.optional }).map(([field, name]) => {
      const place = keys.indexOf(keyOf(name));
      if (place !== keys.lastIndexOf(keyOf(name))) throw new TipSystemError(`There are two columns named ${name}.`);
      return [field, place];
    }),
  );
}

/** The rows below the header, without empty ones, totals and repeats of the header. */
export function readTable(text: string, layouts: readonly Layout[]): { layout: Layout; rows: TableRow[] } {
  const { delimiter, layout } = findHeader(text, layouts);
  let all: string[][];
  try {
    all = split(text, delimiter);
  } catch (error) {
    throw new TipSystemError(`It is not valid CSV: ${messageOf(error)}`);
  }
  const headerAt = all.findIndex((cells) => missingFrom(cells.map(keyOf), layout).length === 0);
  const header = all[headerAt];
  if (!header) throw new TipSystemError('Its header could not be read. Check its quotation marks.');
  const places = placesOf(header, layout);
  const width = header.findLastIndex(Boolean) + 1;

  const rows = all.slice(headerAt + 1).flatMap((cells, index): TableRow[] => {
    const number = headerAt + index + 2;
    const first = cells.find(Boolean);
    if (!first || /^((grand|sub) ?)?totals?:?$/i.test(first) || header.every((name, place) => name === cells[place]))
      return [];
    if (cells.slice(width).some(Boolean))
      throw new TipSystemError(
        `Row ${number} has more cells than the header. A value with "${delimiter}" in it needs quotation marks.`,
      );

    const cellOf = (field: Field) => cells[places.get(field) ?? -1] ?? '';
    function read<Value>(field: Field, reader: (cell: string) => Value): Value {
      try {
        if (field in layout.required && (places.get(field) ?? 0) >= cells.length)
          throw new BadCell('is missing, since the row ends early');
        return reader(cellOf(field));
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        throw new TipSystemError(
          `Row ${number}, column ${header?.[places.get(field) ?? -1]}: "${cellOf(field).slice(0, 40)}" ${error.message}.`,
        );
      }
    }
    return [{ number, text: cellOf, read }];
  });
  return { layout, rows };
}
