import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './engine.ts';

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(String(name)) });
const statementNames = new Map<string, string>();

export const statementNameOf = (sql: string) => statementNames.get(sql);

/** Has PostgreSQL plan this statement once a connection. Only for a text that never varies. */
export function markHot(sql: string): string {
  if (!statementNames.has(sql)) statementNames.set(sql, `s${statementNames.size}`);
  return sql;
}

/**
 * A query for a hot path, compiled once. `build` gets placeholders in place of the parameters,
 * so it may pass them on but never look at them.
 */
export function prepared<Params extends object, Row>(build: (db: Db, params: Params) => Compilable<Row>) {
  let compiled: CompiledQuery<Row> | undefined;

  return async (db: Db, params: Params): Promise<Row[]> => {
    if (!compiled) {
      compiled = build(db, placeholders as Params).compile();
      markHot(compiled.sql);
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
