import { Readable } from 'node:stream';

import { parse } from 'csv-parse';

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

const chunkBytes = 65_536;

function* chunksOf(bytes: Buffer) {
  for (let from = 0; from < bytes.length; from += chunkBytes) yield bytes.subarray(from, from + chunkBytes);
}

async function* split(bytes: Buffer, delimiter: string): AsyncGenerator<string[]> {
  const parser = parse({
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    max_record_size: chunkBytes,
  });
  try {
    for await (const cells of Readable.from(chunksOf(bytes)).pipe(parser))
      yield (cells as string[]).map((cell) => cell.trim());
  } catch (error) {
    throw new TipSystemError(`It is not valid CSV: ${messageOf(error)}`);
  }
}

/** The delimiter and the layout are the ones under which a row near the top is a header. */
export function findHeader(bytes: Buffer, layouts: readonly Layout[]) {
  const topLines = bytes.toString('utf8', 0, 100_000).split(/\r\n|\n|\r/, headerSearchRows);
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

interface Format {
  delimiter: string;
  layout: Layout;
}

/** The reader gives nothing for an empty row, a total or a repeat of the header. */
function rowReader(header: readonly string[], { delimiter, layout }: Format) {
  const places = placesOf(header, layout);
  const width = header.findLastIndex(Boolean) + 1;

  return (cells: readonly string[], number: number): TableRow | undefined => {
    const first = cells.find(Boolean);
    if (!first || /^((grand|sub) ?)?totals?:?$/i.test(first) || header.every((name, place) => name === cells[place]))
      return undefined;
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
          `Row ${number}, column ${header[places.get(field) ?? -1]}: "${cellOf(field).slice(0, 40)}" ${error.message}.`,
        );
      }
    }
    return { number, text: cellOf, read };
  };
}

/** The rows below the header, one at a time. */
export async function* readRows(bytes: Buffer, format: Format): AsyncGenerator<TableRow> {
  let readRow: ReturnType<typeof rowReader> | undefined;
  let number = 0;
  for await (const cells of split(bytes, format.delimiter)) {
    number++;
    const row = readRow?.(cells, number);
    if (row) yield row;
    if (!readRow && missingFrom(cells.map(keyOf), format.layout).length === 0) readRow = rowReader(cells, format);
  }
  if (!readRow) throw new TipSystemError('Its header could not be read. Check its quotation marks.');
}
