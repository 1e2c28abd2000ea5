import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../../../../scripts/free-port.ts';
import { startPostgres } from '../../../../scripts/postgres.ts';
import { spawnServer, tiptrack } from '../support/command-line.ts';
import { openWorld } from '../support/index.ts';

const patiently = { timeout: 240_000, interval: 200 };

/** An API and a worker in processes of their own, on a PostgreSQL that flushes its commits. The world only sets up and looks on. */
async function deploy() {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.stop());
  const settings = { dailyLimitCents: 10_000_000 };
  const world = await openWorld({ now: new Date().toISOString(), settings, env: { DATABASE_URL: postgres.url } });
  const names = ['ana', 'ben', 'cam'];
  await world.shifts(...names.map((employeeRef) => ({ employeeRef, cardTips: 5_000_000 })));

  const env = { ...world.environment, PORT: String(await freePort()) };
  const start = { api: () => spawnServer(env, 'serve', '--no-worker'), worker: () => spawnServer(env, 'worker') };
  const running = { api: await start.api(), worker: await start.worker() };
  onTestFinished(() => Promise.all(Object.values(running).map((each) => each.stop('SIGKILL'))));

  const people = [];
  for (const name of names) {
    const client = (await world.signUp(name)).via(running.api.url);
    const [card, { items }] = [await client.card(), await client.read('/coworkers')];
    const orders = [
      { type: 'early', destinationId: card.id },
      { type: 'peer', recipientId: items[0].id },
    ];
    people.push({ ...client, orders });
  }
  const rows = async (query) => (await query.execute(world.db)).rows;
  return { postgres, env, start, running, people, rows, world };
}

test('twenty kills under load lose no payout, double none and strand none', { timeout: 480_000 }, async () => {
  const { postgres, env, start, running, people, rows } = await deploy();
  const acknowledged = new Map();
  const refusals = new Set();
  const load = new AbortController();
  onTestFinished(() => load.abort());

  /** As the app does: the same key until there is a definite answer. */
  async function keepPaying(person, order) {
    while (!load.signal.aborted) {
      const [key, amount] = [randomUUID(), 100 + (acknowledged.size % 50)];
      for (let tries = 0; tries < 2000 && !acknowledged.has(key); tries++) {
        const { status, body } = await person.pay({ ...order, amount }, key).catch(() => ({ status: 'no answer' }));
        if (status === 200 || status === 201) acknowledged.set(key, { id: body.id, amount });
        else refusals.add(status);
        await sleep(100);
      }
    }
  }
  const paying = people.flatMap((person) => person.orders.map((order) => keepPaying(person, order)));

  for (let round = 0; round < 20; round++) {
    const before = acknowledged.size;
    await expect.poll(() => acknowledged.size, { ...patiently, interval: 5 }).toBeGreaterThan(before + 6);
    // The payers ask about every tenth of a second, so this moves the kill through their requests.
    await sleep((round * 37) % 110);
    const victim = ['api', 'worker', 'database'][round % 3];
    if (victim === 'database') {
      await postgres.crash();
      await postgres.restart();
    } else {
      await running[victim].stop('SIGKILL');
      running[victim] = await start[victim]();
    }
  }
  load.abort();
  await Promise.all(paying);

  expect(refusals).toEqual(new Set(['no answer', 503]));
  await expect.poll(() => rows(sql`select distinct status from payouts`), patiently).toEqual([{ status: 'paid' }]);
  const stored = await rows(sql`select idempotency_key as key, id, amount from payouts`);
  expect(stored.length).toBe(acknowledged.size);
  expect(new Map(stored.map(({ key, ...payout }) => [key, payout]))).toEqual(acknowledged);
  const sent = await rows(sql`select replace(key, 'payout-', '') as id, amount from local_transfers`);
  expect(new Set(sent)).toEqual(new Set(acknowledged.values()));
  expect(await tiptrack(env, 'audit')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(' 0 difference(s)'),
  });
});

test('an outage gives 503 and heals by itself, and SIGTERM lets work finish', { timeout: 300_000 }, async () => {
  const { postgres, running, people, rows, world } = await deploy();
  const [ana] = people;
  const pay = () => ana.pay({ ...ana.orders[0], amount: 100 });

  await postgres.crash();
  const answers = await Promise.all([ana.get('/health'), ana.get('/home'), ana.get('/shifts'), pay()]);
  expect(answers).toMatchObject(answers.map(() => ({ status: 503, body: { code: 'unavailable' } })));
  await postgres.restart();
  await expect.poll(async () => (await ana.get('/health')).status, patiently).toBe(200);
  const { body: first } = await pay();
  await expect.poll(async () => (await ana.read(`/payouts/${first.id}`)).status, patiently).toBe('paid');

  /** Holds the table until the process has been told to stop while it waits for it. */
  async function stopWhileWaiting(process, table, cause) {
    const holder = await world.db.startTransaction().execute();
    await sql`lock table ${sql.table(table)} in exclusive mode`.execute(holder);
    const answer = cause();
    await expect.poll(() => rows(sql`select from pg_locks where not granted`), patiently).not.toEqual([]);
    const exit = process.stop();
    await sleep(300);
    await holder.commit().execute();
    return [(await answer).status, await exit];
  }
  expect(await stopWhileWaiting(running.worker, 'local_transfers', pay)).toEqual([201, 0]);
  expect([
    await rows(sql`select from local_transfers`),
    await rows(sql`select from pgboss.job where state = 'active'`),
  ]).toMatchObject([{ length: 2 }, []]);
  expect(await stopWhileWaiting(running.api, 'payouts', pay)).toEqual([201, 0]);
});
