import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { spawnServer, tiptrack } from './support/command-line.ts';
import { startFeed } from './support/feed.ts';

test('commands work on the embedded database with the server running, and without', async () => {
  const [dataDir, feed] = [await mkdtemp(path.join(tmpdir(), 'tiptrack-')), await startFeed()];
  onTestFinished(() => Promise.all([feed.close(), rm(dataDir, { recursive: true })]));
  const env = { TIPTRACK_DATA: dataDir, PORT: '0', LOG_LEVEL: 'silent' };
  const file = path.join(dataDir, 'grill.json');
  const settings = {
    name: 'Grill',
    timezone: 'America/Chicago',
    payPeriodType: 'semimonthly',
    paidOnShift: 'cash',
    managerEmail: 'office@example.com',
  };
  await writeFile(
    file,
    `\uFEFF${JSON.stringify({ ...settings, tipSystem: { kind: 'feed', url: feed.url, token: feed.token } })}`,
  );
  feed.put({ shiftId: 'bad' });

  const server = await spawnServer(env, 'serve');
  onTestFinished(() => server.stop());
  const added = await tiptrack(env, 'workplace', 'add', file, '--json');
  expect(added).toMatchObject({ status: 0, stderr: expect.stringContaining('set aside shift bad') });
  expect((await stat(path.join(dataDir, 'run'))).mode & 0o777).toBe(0o700);
  expect(await tiptrack(env, 'serve')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Another tiptrack process'),
  });
  expect(await tiptrack(env, 'payroll')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('period: Missing'),
  });
  expect(await server.stop()).toBe(0);

  expect(await tiptrack(env, 'audit', '--workplace', JSON.parse(added.stdout).id)).toMatchObject({
    status: 0,
    stdout: '4 balance(s) checked, 0 difference(s).\n',
  });
  expect(await tiptrack({ ...env, TIPTRACK_SECRET: 'x'.repeat(32) }, 'audit')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("not the database's"),
  });
}, 180_000);
