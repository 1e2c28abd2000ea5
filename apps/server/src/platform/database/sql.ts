import { type Selectable, sql } from 'kysely';

import type { Db } from './engine.ts';
import type { Tables } from './tables.ts';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** For `where(column, '=', anyOf(values))`: one parameter, however many values. */
export const anyOf = <Value>(values: readonly Value[]) => sql<Value>`any(${values})`;

export const isUuid = (id: string) => /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(id);

/**
 * Inserts any number of rows in one statement with one parameter. All must have the same keys.
 * With `replaceOn`, a row that is already there by those columns is overwritten.
 */
export async function insertRows<Table extends keyof Tables, Row extends Partial<Selectable<Tables[Table]>>>(
  db: Db,
  table: Table,
  rows: readonly Row[],
  { replaceOn }: { replaceOn?: (keyof Row & string)[] } = {},
): Promise<void> {
  if (!rows[0]) return;
  const keys = Object.keys(rows[0]) as (keyof Row & string)[];
  const names = keys.map((key) => [key, snakeCase(key)] as const);
  const json = JSON.stringify(
    rows.map((row) => {
      const renamed: Record<string, unknown> = {};
      for (const [key, name] of names) renamed[name] = row[key];
      return renamed;
    }),
  );

  const columns = (some: readonly string[]) => sql.join(some.map((key) => sql.ref(key)));
  const updates = keys
    .filter((key) => !replaceOn?.includes(key))
    .map((key) => sql`${sql.ref(key)} = ${sql.ref(`excluded.${key}`)}`);
  const onConflict = replaceOn ? sql`on conflict (${columns(replaceOn)}) do update set ${sql.join(updates)}` : sql``;

  await sql`
    insert into ${sql.table(table)} (${columns(keys)})
    select ${columns(keys)} from json_populate_recordset(null::${sql.table(table)}, ${json})
    ${onConflict}`.execute(db);
}
