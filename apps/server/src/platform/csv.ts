import { stringify } from 'csv-stringify/sync';

/** A number that a spreadsheet should read as one, minus sign and all. */
export interface Decimal {
  decimal: string;
}

export type Cell = string | number | null | Decimal;

/** Text that would start a formula is made to stay text. */
export function toCsv(header: readonly string[], rows: readonly (readonly Cell[])[]): string {
  return stringify([header, ...rows], {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast: { object: (cell) => ({ value: String(cell.decimal), escape_formulas: false }) },
  });
}
