import { expect, test } from 'vitest';

import { addWorkplace, parseWorkplaceFile } from '../src/sync/connect.ts';
import { minute, openWorld } from './support/index.ts';

async function withAna(options = {}) {
  const world = await openWorld(options);
  const ana = await world.signUp('ana');
  const shifts = async (person = ana) => (await person.read('/shifts')).items;
  const detail = async (person = ana) => person.read(`/shifts/${(await shifts(person))[0].id}`);
  return { world, ana, shifts, detail };
}

test('one shift id is one shift, at its newest version', async () => {
  const { world, shifts } = await withAna();
  world.feed.put(world.record({ shiftId: 'a', version: 2, cardTips: 200 }));
  await world.webhook();
  await world.shifts({ shiftId: 'a', version: 2 }, { shiftId: 'a', version: 1, cardTips: 100 });
  await world.shifts({ shiftId: 'a', version: 1, cardTips: 100 });
  expect(await shifts()).toMatchObject([{ net: 200 }]);
});

test('two shifts on one date are two rows and one day', async () => {
  const { world, ana, shifts } = await withAna();
  await world.shifts({ cardTips: 6000 }, { cardTips: 14_000 });
  expect(await shifts()).toHaveLength(2);
  expect((await ana.read('/home')).overview.days[2]).toMatchObject({ date: '2027-01-06', net: 20_000 });
});

test('a tip keyed in after closing is listed as a change, with a notification', async () => {
  const { world, ana, detail } = await withAna();
  await world.shifts({ shiftId: 'a', cardTips: 10_000 });
  await world.shifts({ shiftId: 'a', status: 'open', cardTips: 0 });
  expect([(await detail()).reopened, await ana.available()]).toEqual([true, 10_000]);
  await world.shifts({ shiftId: 'a', status: 'closed', cardTips: 10_500, changeReason: 'Late tip' });
  expect(await detail()).toMatchObject({
    net: 10_500,
    changes: [{ oldNet: 10_000, newNet: 10_500, reason: 'Late tip', lines: [{ kind: 'card' }] }],
  });
  expect(await ana.news()).toContain('shiftChanged');
});

test('automatic gratuity is a service charge, and cash can be edited to nothing', async () => {
  const { world, ana, detail } = await withAna();
  await world.shifts({
    shiftId: 'a',
    cashTips: 3500,
    lines: [
      { kind: 'serviceCharge', amount: 3500 },
      { kind: 'cash', amount: 999 },
    ],
  });
  const { id } = await detail();
  expect((await ana.post(`/shifts/${id}/cash`, { cashTips: 1_000_001 })).body.code).toBe('cash_out_of_range');
  expect((await ana.post(`/shifts/${id}/cash`, { cashTips: 0 })).status).toBe(202);
  expect((await ana.post(`/shifts/${id}/cash`, { cashTips: 1 })).body.code).toBe('edit_pending');
  await world.shifts({ shiftId: 'a', cashTips: 0 });
  expect((await ana.read('/payday')).statement).toMatchObject({ tips: 0, serviceCharges: 3500 });
});

test("tip-outs received are a line of their own, without the coworker's figure", async () => {
  const { world, detail } = await withAna();
  await world.shifts({
    hours: 6,
    cardTips: 12_000,
    lines: [{ kind: 'shareIn', amount: 4500, calculation: { base: 150_000, percent: 3 } }],
  });
  const shift = await detail();
  expect(shift.lines.filter(({ amount }) => amount > 0)).toMatchObject([
    { kind: 'card' },
    { kind: 'shareIn', calculation: null },
  ]);
  expect([shift.net, shift.net / shift.hours]).toEqual([16_500, 2750]);
});

test('a rejected edit keeps the old figure, and releases what it held back', async () => {
  const { world, ana, detail } = await withAna();
  const ben = await world.signUp('ben');
  await world.shifts({ shiftId: 'a', cashTips: 4000 });
  const { body: edit } = await ana.post(`/shifts/${(await detail()).id}/cash`, { cashTips: 5500 });
  await world.shifts({ employeeRef: 'ben', lines: [{ kind: 'poolIn', amount: 900 }] });
  expect(await ben.available()).toBe(0);
  await world.shifts({ shiftId: 'a', cashEdit: { editId: edit.id, status: 'rejected', reason: 'Too much' } });
  expect(await detail()).toMatchObject({
    status: 'closed',
    cashTips: 4000,
    cashEdit: { status: 'rejected', rejectReason: 'Too much' },
  });
  expect(await ben.available()).toBe(900);
});

test("a shift moved to a coworker is voided for the first, and neither sees the other's figures", async () => {
  const { world, ana, detail } = await withAna();
  const ben = await world.signUp('ben');
  await world.shifts({ shiftId: 'a', cardTips: 1111 });
  await world.shifts({ shiftId: 'a', employeeRef: 'ben', cardTips: 2222 });
  expect(await detail()).toMatchObject({ status: 'voided', net: 0, changes: [{ cause: 'reassigned', newNet: 0 }] });
  expect(await detail(ben)).toMatchObject({ net: 2222, changes: [] });
  expect([await ana.available(), await ben.available()]).toEqual([0, 2222]);
});

test('bad records are set aside and reported, and one for an unknown employee waits', async () => {
  const { world, shifts } = await withAna();
  world.feed.put(
    null,
    world.record({ shiftId: 'x', cardTips: 1.5 }),
    world.record({ date: '2027-02-30' }),
    world.record({ date: '2099-01-01' }),
    world.record({ role: 'a\0' }),
  );
  expect(await world.shifts({ cardTips: 100 }, { employeeRef: 'dee', cardTips: 700 })).toMatchObject({
    added: 1,
    setAside: 6,
  });
  expect(world.warnings).toContainEqual(expect.stringMatching(/set aside shift x: cardTips/));

  const dee = await world.signUp('dee');
  expect((await dee.read('/home')).overview).toBeNull();
  world.feed.employees.push({
    employeeRef: 'dee',
    email: 'Dee@Example.com ',
    displayName: 'Dee',
    role: 'Host',
    active: true,
  });
  expect(await world.shifts({ shiftId: 'x', cardTips: 2 })).toMatchObject({ added: 2, setAside: 4 });
  expect(await shifts(dee)).toMatchObject([{ net: 700 }]);
});

test('a feed that fails between pages loses nothing', async () => {
  const { world, shifts } = await withAna();
  world.feed.pageSize = 2;
  world.feed.intercept = ({ query }) => (query.cursor === '2' ? 503 : undefined);
  world.feed.put(...[1, 2, 3, 4, 5].map((cardTips) => world.record({ cardTips })));
  await world.webhook();
  expect(await shifts()).toHaveLength(2);
  world.feed.intercept = () => undefined;
  await world.advance(minute);
  expect(await shifts()).toHaveLength(5);
});

test('only a signed webhook prompts a pull', async () => {
  const { world, shifts } = await withAna();
  world.feed.put(world.record());
  const signed = world.feed.signedWebhook();
  const post = async (id, request) => (await fetch(`${world.url}/webhooks/feed/${id}`, request)).status;
  expect([
    await post(world.workplaceId, { ...signed, body: '{}' }),
    await post(world.workplaceId, { method: 'POST' }),
    await post('other', signed),
  ]).toEqual([401, 401, 401]);
  await world.settle();
  expect(await shifts()).toEqual([]);
});

test('a changed or duplicate e-mail stops payouts until the operator relinks', async () => {
  const { world, ana } = await withAna();
  const [newAna, ben] = [await world.signUp('ana2'), await world.signUp('ben')];
  world.feed.employees[0].email = 'ana2@example.com';
  world.feed.employees[2].email = 'ben@example.com';
  await world.shifts({ cardTips: 1000 });
  expect([(await ana.takeEarly(100)).body.code, (await ben.read('/balance')).blocked]).toEqual([
    'relink_needed',
    'relink_needed',
  ]);
  expect((await newAna.get('/balance')).body.code).toBe('not_linked');

  await world.run('employee relink', { employee: 'ana' });
  await world.sync();
  expect([(await ana.get('/balance')).status, (await newAna.takeEarly(100)).status]).toEqual([404, 201]);
  expect((await newAna.sendTo('Ben', 100)).body.code).toBe('sends_on_hold');
  expect(await world.run('employee invite')).toEqual({ invited: ['meg@example.com'] });
});

test('connecting names what is wrong, stores no secret in the clear, and never happens twice', async () => {
  const { world } = await withAna();
  const { tipSystem } = world.file;
  await expect(world.addWorkplace({ tipSystem })).rejects.toThrow('already connected');
  await expect(world.addWorkplace({ tipSystem: { ...tipSystem, token: 'wrong' } })).rejects.toThrow(
    'refused the token',
  );
  await expect(world.addWorkplace({ earlyAccessLimit: 50 })).rejects.toThrow('earlyAccessLimit: Unknown field');
  await expect(world.addWorkplace({ paidOnShift: undefined })).rejects.toThrow('paidOnShift: Missing');
  expect((await world.run('workplace list')).items).toMatchObject([
    { lastSync: '2027-01-07T18:00:00.000Z', withoutAccount: { length: 3 } },
  ]);
  expect(JSON.stringify(await world.db.selectFrom('workplaces').selectAll().execute())).not.toContain(tipSystem.token);
});

test('two commands that connect the same tip system at once make one workplace', async () => {
  const world = await openWorld();
  const tipSystem = { kind: 'csv', folder: world.dataDir };
  const file = parseWorkplaceFile({ ...world.file, tipSystem }, 'test');
  const outcomes = await Promise.allSettled([addWorkplace(world.services, file), addWorkplace(world.services, file)]);
  expect(outcomes.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
});

test.for(['webhook', 'command'])('a tip system that hangs keeps no other waiting, by %s', async (way) => {
  const world = await openWorld({ live: true });
  const other = await world.addWorkplace({ name: 'Other' });
  const ana = await world.signUp('ana');
  const { promise: hanging, resolve: answer } = Promise.withResolvers();
  world.feed.intercept = () => hanging;
  other.feed.put(other.record({ cardTips: 1234 }));

  const started = way === 'command' ? world.run('sync') : world.webhook().then(other.webhook);
  await expect
    .poll(() => ana.read(`/shifts?workplace=${other.workplaceId}`), { timeout: 20_000 })
    .toMatchObject({ items: [{ net: 1234 }] });
  answer();
  await started;
});

test('a feed page past the limit is refused with its cause', async () => {
  const world = await openWorld();
  world.feed.put({ padding: 'x'.repeat(68_000_000) });
  expect((await world.sync()).error).toContain('too large');
});
