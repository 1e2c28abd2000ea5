import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { readConfig } from '../../src/platform/config.ts';
import { createLog } from '../../src/platform/log.ts';
import { hour, minute, openWorld, password } from '../support/index.ts';

const env = { METRICS_TOKEN: 'a token for the scraper' };
const scrape = async (world) =>
  (await world.nobody.get('/metrics', { authorization: `Bearer ${env.METRICS_TOKEN}` })).body;

test('metrics are off by default, and otherwise need their token', async () => {
  const world = await openWorld({ env });
  const without = await world.startAnother({ env: { METRICS_TOKEN: '' } });
  const ana = await world.signUp('ana');
  const answers = [
    await fetch(`${without.url}/metrics`),
    await world.nobody.get('/metrics'),
    await ana.get('/metrics'),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 401, 401]);
});

test('metrics show an old sync, a record set aside and a stuck payout', async () => {
  const world = await openWorld({ env });
  const ana = await world.signUp('ana');
  await world.shifts({ cardTips: 5000 }, { hours: -1 });
  await ana.takeEarly(1000);
  expect(await scrape(world)).toContain('tiptrack_payouts_stuck 0');

  // Time passes and no job runs.
  world.clock.set(world.clock.now().getTime() + hour);
  expect((await scrape(world)).split('\n')).toEqual(
    expect.arrayContaining([
      `tiptrack_sync_age_seconds{workplace="${world.workplaceId}"} 3600`,
      `tiptrack_records_set_aside{workplace="${world.workplaceId}"} 1`,
      'tiptrack_payouts_stuck 1',
    ]),
  );
  await world.advance(minute);
  expect(await scrape(world)).toContain('tiptrack_payouts_stuck 0');
});

test.for([false, true])('metrics count a job that failed (embedded: %s)', async (embedded) => {
  const world = await openWorld({ env, live: true, embedded });
  expect(await scrape(world)).toContain('tiptrack_jobs_failed{job="pull-shifts"} 0');
  world.feed.intercept = () => 403;
  await world.webhook();
  await expect.poll(() => scrape(world), { timeout: 30_000 }).toContain('tiptrack_jobs_failed{job="pull-shifts"} 1');
});

test('the log has a line for each request under its id, and no secret, account number or amount', async () => {
  const lines = [];
  const log = createLog(readConfig({ LOG_LEVEL: 'debug' }), { write: (line) => lines.push(line) });
  const world = await openWorld({ server: { log } });
  const ana = await world.signUp('ana');
  await world.shifts({ cardTips: 8_765_432 }, { cardTips: 8_765_432.5 });
  const account = { label: 'Bank', routingNumber: '231380104', accountNumber: '9988770004', password };
  await ana.takeEarly(123_456, (await ana.post('/destinations', account)).body.id);
  await ana.post('/destinations', { ...account, accountNumber: '9988770004x' });
  await ana.post('/auth/login', { email: ana.email, password: `${password}!` });
  await fetch(`${world.url}/auth/login?password=${password}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password":"${password}`,
  });
  await ana.post('/auth/refresh', ana.tokens);
  world.feed.intercept = () => 401;
  await world.webhook();
  await world.tick();
  // PostgreSQL's error for this carries the whole row.
  await sql`alter table payouts add check (amount < 0) not valid`.execute(world.db);
  expect((await ana.takeEarly(65_432)).status).toBe(500);
  const { headers } = await ana.get('/home');

  await expect
    .poll(() => lines.map((line) => JSON.parse(line)))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ reqId: headers.get('x-request-id'), route: '/home', status: 200 }),
        expect.objectContaining({ msg: 'processor failed' }),
        expect.objectContaining({ msg: 'request failed' }),
      ]),
    );
  const [code] = /^\d{6}$/m.exec((await world.mails(ana.email)).map(({ text }) => text).join('\n'));
  const { token, webhookSecret } = world.feed;
  const secrets = [
    password,
    'horse',
    ...Object.values(ana.tokens),
    ana.email,
    token,
    webhookSecret,
    '9988770004',
    '231380104',
  ];
  const logged = lines.join('');
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
  expect(logged).not.toMatch(new RegExp(`\\b(${code}|8765432|123456|65432)\\b`));
});
