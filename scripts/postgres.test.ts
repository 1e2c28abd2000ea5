import { existsSync } from 'node:fs';

import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { startPostgres } from './postgres.ts';

async function query(url, text) {
  const client = await new pg.Client(url).connect();
  const { rows } = await client.query(text);
  await client.end();
  return rows;
}

test('a crash drops the connections, keeps what was committed, and stopping leaves no files', async () => {
  const postgres = await startPostgres({ settings: { work_mem: '7MB' } });
  onTestFinished(() => postgres.stop());
  await query(postgres.url, 'create table tips as select 500 as cents');

  await postgres.crash();
  await expect(query(postgres.url, 'select 1')).rejects.toThrow('ECONNREFUSED');
  await postgres.restart();

  const [row] = await query(
    postgres.url,
    "select cents, current_setting('work_mem') as memory, current_setting('data_directory') as folder from tips",
  );
  expect(row).toMatchObject({ cents: 500, memory: '7MB' });
  await postgres.stop();
  expect(existsSync(row.folder)).toBe(false);
});
