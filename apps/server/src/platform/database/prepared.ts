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

/**
 * A query for a hot path, compiled once. `build` gets placeholders in place of the parameters,
 * so it may pass them on but never look at them.
 */
export function prepared<Params extends object, Row>(build: (db: Db, params: Params) => Compilable<Row>) {
  let compiled: CompiledQuery<Row> | undefined;

  return async (db: Db, params: Params): Promise<Row[]> => {
    if (!compiled) {
      compiled = build(db, placeholders as Params).compile();
      if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `s${statementNames.size}`);
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
