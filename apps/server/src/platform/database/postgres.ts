import { setTimeout as sleep } from 'node:timers/promises';

import { PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Log } from '../log.ts';
import { createDb, type Engine, typeParsers } from './engine.ts';
import { pipelining } from './pipelining.ts';

const reconnectDelayMs = 1000;

export function openPostgres(url: string, connections: number, log: Log): Engine {
  const connection = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true };
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(typeParsers)) types.setTypeParser(Number(oid), parse);

  const pool = new pg.Pool({ ...connection, types, pipeline: true, max: connections, idleTimeoutMillis: 60_000 });
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  // The query in flight gets the error too; without a listener it would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  const listeners = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, onMessage: (payload: string) => void, onGap?: () => void): Promise<void> {
    const client = new pg.Client(connection);
    client.on('error', () => void client.end());
    client.on('notification', ({ payload = '' }) => onMessage(payload));
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    listeners.add(client);
    client.once('end', () => {
      listeners.delete(client);
      void listenAgain(channel, onMessage, onGap);
    });
    if (closed) await client.end();
  }

  async function listenAgain(channel: string, onMessage: (payload: string) => void, onGap?: () => void): Promise<void> {
    await sleep(reconnectDelayMs, undefined, { ref: false });
    if (!closed) listen(channel, onMessage, onGap).then(onGap, () => listenAgain(channel, onMessage, onGap));
  }

  return {
    db: createDb(new PostgresDialect({ pool: pipelining(pool) })),
    forJobs: { db: { executeSql: (text, values) => pool.query(text, values) } },
    listen,
    maintain: () => Promise.resolve(),
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}

/** Whether an error means that the database is away, and not that a statement was wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    /^(08|53|57P|ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/.test(code) ||
    /Connection terminated|when trying to connect|not queryable|connection has been discarded/.test(error.message)
  );
}
