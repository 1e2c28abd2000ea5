import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { findPostgres } from '../../../../scripts/postgres.ts';
import { createClient } from '../support/client.ts';
import { main, spawnServer } from '../support/command-line.ts';
import { createDatabase } from '../support/database.ts';
import { openWorld, password } from '../support/index.ts';

const page = await readFile(path.join(import.meta.dirname, '../../../../docs/backups.md'), 'utf8');
const [dump, restoreDump, archive, restoreArchive] = Array.from(
  page.matchAll(/```sh\n([^`]+)```/g),
  ([, script]) => script,
);

async function scratchFolder() {
  const cwd = await mkdtemp(path.join(tmpdir(), 'tiptrack-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const PATH = [findPostgres(), process.env.PATH].join(path.delimiter);
  const prelude = `tiptrack() { "${process.execPath}" "${main}" "$@"; }\n`;
  const follow = (script, env) => promisify(execFile)('sh', ['-ec', prelude + script], { cwd, env: { ...env, PATH } });
  return { cwd, follow };
}

const wagesOf = (client) =>
  Promise.all(['/shifts', '/balance', '/payouts', '/destinations'].map((route) => client.read(route)));

async function withWages(options) {
  const world = await openWorld({ live: true, ...options });
  const ana = await world.signUp('ana');
  await world.shifts({ cardTips: 18_450 });
  await ana.sendTo('Ben', 2000);
  await expect.poll(() => ana.read('/payouts'), { timeout: 30_000 }).toMatchObject({ items: [{ status: 'paid' }] });
  return { world, wages: await wagesOf(ana) };
}

/** Ana signs in, finds all as it was, and can take what is left. */
async function expectWhole(env, wages) {
  const server = await spawnServer(env, 'serve');
  onTestFinished(() => server.stop());
  const { body } = await createClient(() => server.url).post('/auth/login', { email: 'ana@example.com', password });
  const ana = createClient(
    () => server.url,
    () => body.accessToken,
  );
  expect(await wagesOf(ana)).toEqual(wages);
  expect([(await ana.takeEarly(16_451)).status, (await ana.takeEarly(16_450)).status]).toEqual([422, 201]);
}

test("the manual's back-up of a running PostgreSQL restores whole", { timeout: 180_000 }, async () => {
  const { cwd, follow } = await scratchFolder();
  const { world, wages } = await withWages({ env: { TIPTRACK_SECRET: 'a secret of at least 32 characters' } });
  await follow(dump, world.environment);

  const empty = await createDatabase();
  onTestFinished(empty.drop);
  const env = { ...world.environment, DATABASE_URL: empty.url, TIPTRACK_DATA: cwd };
  expect((await follow(restoreDump, env)).stdout).toBe('4 balance(s) checked, 0 difference(s).\n');
  await expectWhole(env, wages);
});

test("the manual's back-up of the embedded database restores whole", { timeout: 180_000 }, async () => {
  const { cwd, follow } = await scratchFolder();
  const { world, wages } = await withWages({ embedded: true });
  await world.stop();
  await follow(archive, world.environment);

  const env = { ...world.environment, TIPTRACK_DATA: path.join(cwd, 'restored') };
  expect((await follow(restoreArchive, env)).stdout).toBe('4 balance(s) checked, 0 difference(s).\n');
  await expectWhole(env, wages);
});
