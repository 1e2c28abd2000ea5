import { expect, onTestFinished, test } from 'vitest';

import { spawnServer } from '../support/command-line.ts';
import { openWorld } from '../support/index.ts';

/** A world whose requests go to two server processes of their own, in turn. */
async function twoProcesses(settings = {}) {
  const world = await openWorld({ live: true, settings });
  const servers = await Promise.all([1, 2].map(() => spawnServer(world.environment, 'serve', '--no-worker')));
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  const race = (count, person, request) =>
    Promise.all(Array.from({ length: count }, (_, index) => request(person.via(servers[index % 2].url), index)));
  return { world, race };
}

const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

test('racing requests never overdraw, repeat or deadlock', async () => {
  const { world, race } = await twoProcesses();
  const [ana, ben, cam] = [await world.signUp('ana'), await world.signUp('ben'), await world.signUp('cam')];
  await world.shifts(
    { cardTips: 8000 },
    { employeeRef: 'ben', cardTips: 50_000 },
    { employeeRef: 'cam', cardTips: 50_000 },
  );

  const anasCard = (await ana.card()).id;
  const draws = await race(200, ana, (client) => client.takeEarly(300, anasCard));
  expect([countOf(draws, 201), countOf(draws, 422), await ana.available()]).toEqual([26, 174, 200]);

  const request = { type: 'early', amount: 1000, destinationId: (await ben.card()).id };
  const repeats = await race(50, ben, (client) => client.pay(request, 'one key'));
  expect([countOf(repeats, 201), countOf(repeats, 200), await ben.available()]).toEqual([1, 49, 49_000]);
  expect(new Set(repeats.map(({ body }) => body.id)).size).toBe(1);

  const sends = await Promise.all([
    race(40, ben, (client) => client.sendTo('Cam', 100)),
    race(40, cam, (client) => client.sendTo('Ben', 200)),
  ]);
  expect(countOf(sends.flat(), 201)).toBe(80);
  await expect
    .poll(async () => [await ben.available(), await cam.available()], { timeout: 30_000 })
    .toEqual([53_000, 46_000]);
  expect((await world.run('audit')).differences).toEqual([]);
});

test('a payout racing a cut-off lands on exactly one side of it', async () => {
  const startsOn = new Date(Date.now() - 9 * 86_400_000).toISOString().slice(0, 10);
  const { world, race } = await twoProcesses({ startsOn, paydayOffsetDays: 20 });
  const ana = await world.signUp('ana');
  const lastWeek = world.date(-5);
  await world.shifts({ date: lastWeek, cardTips: 40_000 }, { cardTips: 1000 });
  const card = (await ana.card()).id;

  let settling: Promise<{ items }>;
  const answers = await race(4, ana, async (client, lane) => {
    const statuses = [];
    for (let turn = 0; turn < 60; turn++) {
      if (lane === 0 && turn === 4) settling = world.run('payroll', { period: lastWeek, settle: true });
      if (turn === 45) await settling;
      statuses.push(await client.takeEarly(100, card));
    }
    return statuses;
  });

  const [{ recovered, paycheck }] = (await settling).items;
  const taken = countOf(answers.flat(), 201) * 100;
  expect(recovered).toBeGreaterThan(0);
  // Whatever was not recovered came after the cut-off, and so from this week's $10 alone.
  expect([taken - recovered, paycheck, await ana.available()]).toEqual([1000, 40_000 - recovered, 0]);
  expect((await world.run('audit')).differences).toEqual([]);
});
