import { expect, test } from 'vitest';

import { day, minute, openWorld, password } from './support/index.ts';
import { codeMailedBy } from './support/people.ts';

const bearer = (token) => ({ authorization: `Bearer ${token}` });
const statusesOf = async (answers) => (await Promise.all(answers)).map(({ status }) => status);

test('no answer tells who has an account', async () => {
  const world = await openWorld();
  await world.signUp('ana');
  const answersFor = async (email) => {
    const body = { email, displayName: 'X', password: 'wrong password', code: '000000' };
    const answers = [];
    for (const route of ['register', 'reset', 'login', 'verify', 'reset/confirm'])
      answers.push(await world.nobody.post(`/auth/${route}`, body));
    return answers.map((answer) => [answer.status, answer.body]);
  };
  expect(await answersFor('ana@example.com')).toEqual(await answersFor('nobody@example.com'));
  await world.settle();
  expect((await world.mails('ana@example.com')).map(({ subject }) => subject)).toContain(
    'You already have a Tiptrack account',
  );
});

test('a code is bound to its purpose, short-lived and single-use', async () => {
  const world = await openWorld();
  const email = 'ana@example.com';
  const ask = () =>
    codeMailedBy(world, email, () => world.nobody.post('/auth/register', { email, displayName: 'Ana', locale: 'es' }));
  const use = async (route, code) => (await world.nobody.post(route, { email, code, password })).status;

  const stale = await ask();
  await world.advance(15 * minute);
  expect(await use('/auth/verify', stale)).toBe(400);
  const code = await ask();
  expect([
    await use('/auth/reset/confirm', code),
    await use('/auth/verify', code),
    await use('/auth/verify', code),
  ]).toEqual([400, 200, 400]);
  expect((await world.mails(email))[0].subject).toBe('Tu código de Tiptrack');
  expect((await world.db.selectFrom('users').selectAll().executeTakeFirst()).passwordHash).toMatch(/^\$argon2id\$/);
});

test('an address gets ten wrong codes a day, across resends and servers', async () => {
  const world = await openWorld();
  const { email, via } = await world.signUp('ana');
  const servers = [via(world.url), via((await world.startAnother()).url)];
  const ask = () => codeMailedBy(world, email, () => world.nobody.post('/auth/reset', { email }));
  const guess = (code, server = 0) => servers[server].post('/auth/reset/confirm', { email, code, password });

  const wrong = (await ask()) === '111111' ? '222222' : '111111';
  const statuses = await statusesOf(Array.from({ length: 14 }, (_, index) => guess(wrong, index % 2)));
  expect(statuses.filter((status) => status === 400)).toHaveLength(10);
  expect((await guess(await ask())).status).toBe(429);
  await world.advance(day);
  expect((await guess(await ask())).status).toBe(204);
});

test('guessing at one password locks out nobody else at the same address', async () => {
  const world = await openWorld();
  const [ana, ben] = [await world.signUp('ana'), await world.signUp('ben')];
  const login = ({ email }, typed) => world.nobody.post('/auth/login', { email, password: typed });
  await statusesOf(Array.from({ length: 12 }, () => login(ana, 'guess')));
  expect(await statusesOf([login(ana, password), login(ben, password)])).toEqual([429, 200]);
  await world.advance(15 * minute);
  expect((await login(ana, password)).status).toBe(200);
});

test('a lost answer to a refresh is harmless, and a spent token ends the sign-in', async () => {
  const world = await openWorld();
  const { tokens, email, userId } = await world.signUp('ana');
  const refresh = ({ refreshToken }) => world.nobody.post('/auth/refresh', { refreshToken });
  expect(JSON.parse(atob(tokens.accessToken.split('.')[1]))).toMatchObject({ sub: userId, email });

  await refresh(tokens);
  const { body: second } = await refresh(tokens);
  const { body: third } = await refresh(second);
  expect([(await refresh(tokens)).status, (await refresh(third)).status]).toEqual([401, 401]);
  expect(
    await statusesOf([
      world.nobody.get('/me', bearer(third.accessToken)),
      world.nobody.send('PATCH', '/me', {}, bearer(third.accessToken)),
    ]),
  ).toEqual([200, 401]);
  await world.advance(15 * minute);
  expect((await world.nobody.get('/me', bearer(third.accessToken))).status).toBe(401);
});

test('on the web the refresh token is only in a cookie, until sign-out', async () => {
  const world = await openWorld();
  const { email } = await world.signUp('ana');
  const { body, headers } = await world.nobody.post('/auth/login?session=cookie', { email, password });
  expect(Object.keys(body)).toEqual(['accessToken']);
  expect(headers.get('set-cookie')).toMatch(/HttpOnly.*SameSite=Strict/);

  const withCookie = async (route) =>
    (
      await world.nobody.post(`/auth/${route}?session=cookie`, undefined, {
        cookie: headers.get('set-cookie').split(';')[0],
      })
    ).status;
  expect([await withCookie('refresh'), await withCookie('logout'), await withCookie('refresh')]).toEqual([
    200, 204, 401,
  ]);
});

test('deleting an account keeps the payroll records', async () => {
  const world = await openWorld();
  const ana = await world.signUp('ana');
  await world.shifts({ cardTips: 5000 });
  await ana.takeEarly(1000);
  expect((await ana.post('/me/delete', { password })).status).toBe(204);
  await world.settle();
  expect((await ana.get('/me')).status).toBe(401);
  expect(await (await world.signUp('ana')).read('/balance')).toMatchObject({
    available: 4000,
    sendsHeldUntil: expect.any(String),
  });
});

test('a tip applied by one server reaches the event stream of another, with no amount', async () => {
  const world = await openWorld();
  const ana = await world.signUp('ana');
  const { body } = await fetch(`${(await world.startAnother()).url}/events`, { headers: bearer(ana.accessToken()) });
  await world.shifts({ cardTips: 5000, status: 'open' });
  let heard = '';
  for await (const text of body.pipeThrough(new TextDecoderStream())) if ((heard += text).includes('shifts')) break;
  expect(JSON.parse(/^data: (.*shifts.*)$/m.exec(heard)[1])).toEqual({ topics: ['shifts', 'money'] });
});

test("a refresh brings the bearer's own Home on request, and nothing of another workplace", async () => {
  const world = await openWorld();
  const ana = await world.signUp('ana');
  await world.shifts({ cardTips: 5000 });
  const refresh = async (home, tokens = ana.tokens) =>
    (await world.nobody.post('/auth/refresh', { ...tokens, home })).body;
  expect((await refresh({})).home).toEqual(await ana.read('/home'));
  for (const home of [undefined, { workplace: 'another' }])
    expect(Object.keys(await refresh(home))).toEqual(['accessToken', 'refreshToken']);
  expect(await refresh({}, { refreshToken: 'forged' })).toMatchObject({ status: 401 });
});
