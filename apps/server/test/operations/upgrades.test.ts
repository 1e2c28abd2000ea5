import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, test } from 'vitest';

import { tipSystemConfigOf } from '../../src/sync/tip-system-of.ts';
import { workplaceById } from '../../src/workplaces/workplaces.ts';
import { createClient } from '../support/client.ts';
import { openWorld, password } from '../support/index.ts';

// Each is a dump of a released schema, beside what the API then said of it. Neither is ever edited.
const dumps = globSync(path.join(import.meta.dirname, 'fixtures/*.sql'));
const env = { TIPTRACK_SECRET: 'the secret of the stored fixtures' };

async function load(dump, { DATABASE_URL, TIPTRACK_DATA }) {
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    return client.query(dump).finally(() => client.end());
  }
  const pglite = await PGlite.create(path.join(TIPTRACK_DATA, 'database'));
  return pglite.exec(dump).finally(() => pglite.close());
}

test.for(dumps.flatMap((file) => [false, true].map((embedded) => ({ name: path.basename(file), file, embedded }))))(
  '$name opens whole (embedded: $embedded)',
  async ({ file, embedded }) => {
    const { now, answers, payroll } = JSON.parse(readFileSync(file.replace(/sql$/, 'json'), 'utf8'));
    const before = (environment) => load(readFileSync(file, 'utf8'), environment);
    const world = await openWorld({ now, env, embedded, settings: null, before });

    const { body } = await world.nobody.post('/auth/login', { email: 'ana@example.com', password });
    const ana = createClient(
      () => world.url,
      () => body.accessToken,
    );
    for (const [route, answer] of Object.entries(answers)) expect(await ana.read(route)).toMatchObject(answer);
    expect(await world.run('payroll', { period: payroll.start })).toMatchObject(payroll);
    expect(tipSystemConfigOf(world.services, await workplaceById(world.services)).kind).toBe('feed');
    expect((await ana.takeEarly(answers['/balance'].available)).status).toBe(201);
    expect(await world.run('audit')).toEqual({ checked: 4, differences: [] });
  },
);

test('a server refuses a database that is newer than itself', async () => {
  const world = await openWorld({ settings: null });
  await sql`insert into kysely_migration values ('9999-from-the-future', '2099-01-01T00:00:00.000Z')`.execute(world.db);
  await expect(world.startAnother()).rejects.toThrow('written by a newer version');
});
