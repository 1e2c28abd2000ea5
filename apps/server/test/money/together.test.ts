import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { lockBalances } from '../../src/money/locks.ts';
import { payoutTaker } from '../../src/money/payouts/request.ts';
import { inTransaction } from '../../src/platform/context.ts';
import { openWorld } from '../support/index.ts';

/** Three people with $80 each. Orders given in one turn of the event loop share a transaction. */
async function openDesk() {
  const world = await openWorld();
  const names = ['ana', 'ben', 'cam'];
  await world.shifts(...names.map((employeeRef) => ({ employeeRef, cardTips: 8000 })));
  const people = [];
  for (const name of names) {
    const person = await world.signUp(name);
    people.push({ ...person, sessionId: person.tokens.refreshToken.split('.')[0], cardId: (await person.card()).id });
  }
  const take = payoutTaker(world.services);
  const order = ({ userId, sessionId, cardId }, amount, { key = randomUUID(), workplaceId = null } = {}) =>
    take({
      asker: { userId, workplaceId },
      sessionId,
      key,
      request: { type: 'early', amount, destinationId: cardId },
    }).then(
      ({ payout, isNew }) => `${isNew ? 'made' : 'repeated'} ${payout.amount}`,
      ({ code }) => code,
    );
  return { world, people, order };
}

test('orders that share a transaction each get their own answer, and no balance is spent twice', async () => {
  const { world, people, order } = await openDesk();
  const [ana, ben, cam] = people;
  const answers = await Promise.all([
    order(ana, 5000),
    order(ben, 9000),
    order(ana, 5000),
    order(cam, 700, { key: 'once' }),
    order(cam, 700, { key: 'once' }),
    order({ ...ben, cardId: ana.cardId }, 100),
    order({ ...ben, sessionId: randomUUID() }, 100),
    order(ben, 200),
  ]);
  expect(answers).toEqual([
    'made 5000',
    'exceeds_available',
    'exceeds_available',
    'made 700',
    'repeated 700',
    'not_found',
    'unauthorized',
    'made 200',
  ]);
  expect(await Promise.all(people.map((person) => person.available()))).toEqual([3000, 7800, 7300]);
  await world.settle();
  expect(await world.db.selectFrom('payouts').select('status').execute()).toEqual(
    [1, 2, 3].map(() => ({ status: 'processing' })),
  );
  expect((await world.run('audit')).differences).toEqual([]);
});

test('a held balance delays only its own order, which sees what changed meanwhile', async () => {
  const { world, people, order } = await openDesk();
  const [ana, ben] = people;
  const { id } = await world.db
    .selectFrom('employments')
    .select('id')
    .where('userId', '=', ana.userId)
    .executeTakeFirstOrThrow();

  const { anas } = await inTransaction(world.services, async (holder) => {
    await lockBalances(holder, { ids: [id] });
    const [anas, bens] = [order(ana, 8000), order(ben, 8000)];
    expect(await bens).toBe('made 8000');
    await holder.db.updateTable('shifts').set({ advanceable: 7000 }).where('employmentId', '=', id).execute();
    return { anas };
  });
  expect(await anas).toBe('exceeds_available');
});

test('someone with two jobs must name one, and a name that is no id is refused', async () => {
  const { world, people, order } = await openDesk();
  const [ana] = people;
  const owl = await world.addWorkplace({ name: 'Night Owl' });
  await owl.sync();
  const answers = await Promise.all(
    [null, owl.workplaceId, 'nowhere', world.workplaceId].map((workplaceId) => order(ana, 100, { workplaceId })),
  );
  expect(answers).toEqual(['workplace_required', 'not_found', 'not_found', 'made 100']);
  expect((await ana.get('/balance?workplace=%00')).status).toBe(400);
});
