import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './engine.ts';

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(String(name)) });

/** Nobody reads the answer to a `write`, so its caller can go on before it comes. */
type Kind = 'read' | 'write';
const hotStatements = new Map<string, { name: string; kind: Kind }>();

export const hotStatementOf = (sql: string) => hotStatements.get(sql);

/** Has PostgreSQL plan this statement once a connection. Only for a quick one whose text never varies. */
export function markHot(sql: string, kind: Kind): string {
  if (!hotStatements.has(sql)) hotStatements.set(sql, { name: `s${hotStatements.size}`, kind });
  return sql;
}

/**
 * A query for a hot path, compiled once. `build` gets placeholders in place of the parameters,
 * so it may pass them on but never look at them. A `select` counts as a read unless `kind` says otherwise.
 */
export function prepared<Params extends object, Row>(build: (db: Db, params: Params) => Compilable<Row>, kind?: Kind) {
  let compiled: CompiledQuery<Row> | undefined;

  return async (db: Db, params: Params): Promise<Row[]> => {
    if (!compiled) {
      compiled = build(db, placeholders as Params).compile();
      markHot(compiled.sql, kind ?? (compiled.query.kind === 'SelectQueryNode' ? 'read' : 'write'));
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
