// A write to the database's socket costs Node more than most statements cost PostgreSQL, so statements share them.
import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { hotStatementOf } from './prepared.ts';

type Answer = Pick<pg.QueryResult, 'command' | 'rowCount' | 'rows'>;

const readsPerTrip = 4;
const noAnswer: Answer = { command: '', rowCount: 0, rows: [] };

function send(client: pg.PoolClient, text: string, values: unknown[]): Promise<Answer> {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    // Runs once the promises in hand have run out, and with them every statement that need not wait.
    process.nextTick(() => stream.uncork());
  }
  return new Promise((resolve, reject) => {
    // Named afterwards, because pg's copy of a configuration object costs a payout 3% of its time.
    const query = new pg.Query(text, values, (error, answer) => (error ? reject(error) : resolve(answer)));
    client.query(Object.assign(query, { name: hotStatementOf(text)?.name }));
  });
}

/** The quick reads of one turn of the event loop go out together, a few to a connection. */
function sharedReads(pool: pg.Pool) {
  const waiting: ((client: Promise<pg.PoolClient>) => Promise<unknown>)[] = [];

  async function sendTogether(reads: typeof waiting): Promise<void> {
    const connecting = pool.connect();
    await Promise.all(reads.map((read) => read(connecting)));
    (await connecting.catch(() => undefined))?.release();
  }

  function flush(): void {
    while (waiting.length > 0) void sendTogether(waiting.splice(0, readsPerTrip));
  }

  return (text: string, values: unknown[]) =>
    new Promise<Answer>((resolve, reject) => {
      if (waiting.length === 0) setImmediate(flush);
      waiting.push((connecting) => connecting.then((client) => send(client, text, values)).then(resolve, reject));
    });
}

/**
 * Kysely's pool. In a transaction nobody waits for `begin` or for a hot write: they travel with the next statement,
 * which fails if they did. PostgreSQL never commits a transaction in which a statement has failed.
 */
export function pipelining(pool: pg.Pool) {
  const readShared = sharedReads(pool);

  function connect(): Promise<PostgresPoolClient> {
    let client: pg.PoolClient | undefined;
    let inTransaction = false;
    let unanswered: Promise<unknown>[] = [];

    async function query(text: string, values: unknown[]): Promise<Answer> {
      const kind = hotStatementOf(text)?.kind;
      if (kind === 'read' && !client) return readShared(text, values);

      client ??= await pool.connect();
      const answer = send(client, text, values);
      if (['begin', 'commit', 'rollback'].includes(text)) inTransaction = text === 'begin';
      if (inTransaction && (text === 'begin' || kind === 'write')) {
        answer.catch(() => {});
        unanswered.push(answer);
        return noAnswer;
      }
      const earlier = text === 'rollback' ? [] : unanswered;
      unanswered = [];
      return earlier.length === 0 ? answer : (await Promise.all([answer, ...earlier]))[0];
    }

    const release = (broken?: boolean) => client?.release(broken);
    return Promise.resolve({ query, release } as PostgresPoolClient);
  }

  return { connect, end: () => pool.end(), options: pool.options };
}
