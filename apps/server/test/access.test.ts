import { expect, test } from 'vitest';

import { openWorld, password, second } from './support/index.ts';

const publicRoutes =
  /^\/(health|metrics|openapi\.json|webhooks\/.*|auth\/(register|verify|login|refresh|logout|reset|reset\/confirm))$/;

test("every route keeps everyone else out of Ana's wages", async () => {
  const world = await openWorld();
  const elsewhere = await world.addWorkplace({ name: 'Elsewhere' });
  elsewhere.feed.employees = [
    { employeeRef: 'zoe', email: 'zoe@example.com', displayName: 'Zoe', role: 'Server', active: true },
  ];
  world.feed.employees[2].active = false;
  await world.run('sync');
  const ana = await world.signUp('ana');
  const others = {
    coworker: await world.signUp('ben'),
    leaver: await world.signUp('cam'),
    stranger: await world.signUp('zoe'),
  };

  const signedOut = await world.signUp('meg');
  await signedOut.post('/auth/logout', signedOut.tokens);

  await world.shifts({ cardTips: 87_654 });
  const { body: bank } = await ana.post(`/destinations?workplace=${world.workplaceId}`, {
    label: 'Secret bank',
    routingNumber: '231380104',
    accountNumber: '12345678',
    password,
  });
  const { body: payout } = await ana.post(
    `/payouts?workplace=${world.workplaceId}`,
    { type: 'early', amount: 43_219, destinationId: bank.id },
    { 'idempotency-key': 'k' },
  );
  await world.advance(5 * second);
  const anasView = () =>
    Promise.all(
      ['/home', '/payouts', '/destinations', '/notifications'].map((path) =>
        ana.read(`${path}?workplace=${world.workplaceId}`),
      ),
    );
  const before = await anasView();
  const ids = {
    shifts: (await ana.read(`/shifts?workplace=${world.workplaceId}`)).items[0].id,
    payouts: payout.id,
    destinations: bank.id,
  };
  const secrets = new RegExp(`\\b(87654|876\\.54|43219|44435)\\b|Secret bank|${Object.values(ids).join('|')}`);

  // One body that passes every route's checks, so that it is access that is refused and not the shape.
  const body = {
    cashTips: 1,
    kind: 'card',
    message: 'Hi',
    label: 'Mine',
    type: 'early',
    amount: 100,
    destinationId: bank.id,
    order: [],
    ids: before[3].items.map(({ id }) => id),
  };
  const { paths } = await world.nobody.read('/openapi.json');
  const routes = Object.entries(paths).flatMap(([route, methods]) =>
    Object.keys(methods).map((method) => [method.toUpperCase(), route]),
  );
  expect(routes.length).toBeGreaterThan(35);

  for (const [method, route] of routes.filter(([, each]) => !publicRoutes.test(each))) {
    const path = `${route.replace('{id}', ids[route.split('/')[1]])}?workplace=${world.workplaceId}&year=2027&month=2027-01&key=k`;
    const call = (client) =>
      client.send(method, path, ['GET', 'DELETE'].includes(method) ? undefined : body, { 'idempotency-key': 'k' });
    expect([route, (await call(world.nobody)).status]).toEqual([route, 401]);
    expect([route, method === 'GET' || (await call(signedOut)).status === 401]).toEqual([route, true]);
    if (route === '/events') continue;

    for (const [who, client] of Object.entries(others)) {
      const answer = await call(client);
      expect([who, route, answer.status < 500, secrets.test(JSON.stringify(answer.body))]).toEqual([
        who,
        route,
        true,
        false,
      ]);
      const takesWorkplace = paths[route][method.toLowerCase()].parameters?.some(({ name }) => name === 'workplace');
      const isAnothers = route.includes('{id}') || (who === 'stranger' && takesWorkplace && answer.status !== 400);
      expect([who, route, !isAnothers || answer.status === 404]).toEqual([who, route, true]);
    }
  }
  expect(await anasView()).toEqual(before);
});

test('a body past the limit is refused, and the web build has its security headers', async () => {
  const world = await openWorld();
  expect((await world.nobody.post('/auth/login', { email: 'a'.repeat(70_000) })).body.code).toBe('too_large');
  const { headers } = await world.nobody.get('/app/');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('x-frame-options')).toBe('DENY');
});
