import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { hour } from '../support/index.ts';
import { startWorld } from '../support/world.ts';
import { unreliableBank } from './bank.ts';
import { balanceOf, calendarFrom, ledgerOf, terms } from './model.ts';
import { happenings, hire } from './restaurant.ts';

const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const stepsPerLife = 1000;
const lives = Math.ceil(Number(process.env.SIMULATION_STEPS ?? stepsPerLife) / stepsPerLife);

const weights = {
  work: 7,
  correct: 2,
  void: 1,
  editCash: 2,
  answerCashEdit: 2,
  take: 5,
  send: 2,
  bankPays: 4,
  bankDeclines: 1,
  bankReturns: 1,
  callBack: 4,
  turnOver: 1,
  wait: 7,
};
const deck = Object.entries(weights).flatMap(([name, count]) => Array.from({ length: count }, () => name));

async function dice(seed) {
  const rolls = await fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 50 * stepsPerLife });
  let next = 0;
  return (count) => rolls[next++ % rolls.length] % count;
}

const total = (column, from) => sql.raw(`(select coalesce(sum(${column}), 0) from ${from})`);
const own = 'employment_id = employments.id';
const ledgers = sql`
  select employee_ref as name, drawn,
    ${total('owed', `shifts join periods on start = period_start where ${own} and (settled_at is not null or start <= settled_through)`)} as settled_owed,
    ${total('amount', `corrections where ${own} and statement_id is null`)} as late,
    ${total('paycheck', `statements where ${own}`)} as paychecks,
    ${total('amount', `payouts where ${own} and status in ('requested', 'processing', 'paid')`)}
      - ${total('amount', "payouts where recipient_id = employments.id and status = 'paid'")} as paid_out
  from employments where user_id is not null order by 1`;

async function expectAgreement({ world, people, calendar }) {
  const [{ rows }, ...balances] = await Promise.all([
    ledgers.execute(world.db),
    ...people.map(({ client }) => client.read('/balance')),
  ]);
  for (const { settledOwed, late, paychecks, paidOut, drawn } of rows)
    expect(settledOwed - late).toBe(paychecks + paidOut - drawn);
  expect(rows).toEqual(people.map(({ name, books }) => ({ name, ...ledgerOf(books) })));
  expect(balances).toMatchObject(people.map(({ books }) => balanceOf(books, calendar.at(world.clock.now()))));
}

/** With no callback at all, the poll brings each payout to what the bank did with it. */
async function expectPayoutsToFinish({ world, people, bank }) {
  for (let round = 0; round < 30; round++) {
    for (const transfer of bank.transfers.values()) if (transfer.states.length === 1) bank.move(transfer, 'paid');
    await world.advance(12 * hour);
    await world.jobs.run('check-overdue-payouts');
    await world.settle();
  }
  const taken = people.flatMap(({ books }) => books.draws.filter(({ isEarly }) => isEarly));
  const stored = await world.db.selectFrom('payouts').selectAll().where('type', '=', 'early').execute();
  expect([stored.length, bank.transfers.size]).toEqual([taken.length, taken.length]);
  for (const { id, amount, status } of stored) {
    const { states, amount: sent } = bank.transfers.get(`payout-${id}`);
    expect([sent, status]).toEqual([
      amount,
      expect.stringMatching(states.at(-1) === 'paid' ? 'paid' : 'failed|reversed'),
    ]);
  }
}

test.concurrent.for(Array.from({ length: lives }, (_, life) => firstSeed + life))(
  "months of a restaurant's life agree with the model at every step (SIMULATION_SEED=%i)",
  { timeout: 600_000 },
  async (seed, { onTestFinished }) => {
    const below = await dice(seed);
    // One calendar passes the spring change of clocks, the other the autumn's and two bank holidays.
    const calendar = calendarFrom(seed % 2 === 0 ? '2027-02-01' : '2027-10-04');
    const bank = unreliableBank((count) => below(count) === 0);
    const world = await startWorld({
      now: `${calendar.dateOf(0)}T18:00Z`,
      settings: {
        periodAnchorDate: calendar.dateOf(0),
        paydayOffsetDays: 4,
        earlyAccessLimitPercent: terms.limitPercent,
        dailyLimitCents: terms.dailyLimit,
      },
      server: { processor: bank.processor },
    });
    onTestFinished(() => world.close());
    const people = [await hire(world, 'ana'), await hire(world, 'ben'), await hire(world, 'cam')];
    const life = { world, people, bank, calendar, below };

    const happen = happenings(life);
    for (let step = 1; step <= stepsPerLife; step++) {
      const [name, person] = [deck[below(deck.length)], people[below(people.length)]];
      try {
        await happen[name](person);
        await expectAgreement(life);
      } catch (error) {
        error.message = `Seed ${seed}, step ${step} (${name}, ${person.name}): ${error.message}`;
        throw error;
      }
    }

    await expectPayoutsToFinish(life);
    await expectAgreement(life);
    expect(people[0].books.settledWeeks).toBeGreaterThan(8);
    expect([(await world.run('audit')).differences, world.jobs.failures]).toEqual([[], []]);
  },
);
