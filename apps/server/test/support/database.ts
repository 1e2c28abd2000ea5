import { randomUUID } from 'node:crypto';

import pg from 'pg';

async function asAdmin(statement: string) {
  const admin = new pg.Client(process.env.TEST_POSTGRES_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** An empty database of its own on the test run's PostgreSQL. */
export async function createDatabase() {
  if (!process.env.TEST_POSTGRES_URL) throw new Error('TEST_POSTGRES_URL is not set. Run the tests with `npm test`.');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await asAdmin(`create database ${name}`);
  const url = new URL(process.env.TEST_POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => asAdmin(`drop database ${name} with (force)`) };
}
