import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { day, openWorld, password, second } from '../support/index.ts';

const seed = Number(process.env.SIMULATION_SEED ?? 1);
const names = ['ana', 'ben', 'cam'];
const limitPercent = 80;
const total = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

// Day 0 is Monday 2027-02-01. A week is paid on the next Thursday, and so is cut off on the Tuesday.
const dateOf = (days) => new Date(Date.UTC(2027, 1, 1 + days)).toISOString().slice(0, 10);
const weekOf = (days) => Math.floor(days / 7);
const oldestOpenWeek = (today) => Math.max(0, weekOf(today - 1));

/** One person's money from first principles: each paycheck is all that was ever owed, less all that was ever paid. */
function modelOf({ shifts, draws, statements }, today) {
  const owedThrough = (week) => total(shifts, (shift) => (weekOf(shift.day) <= week ? shift.owed : 0));
  const drawnThrough = (week) => total(draws, (draw) => (draw.week <= week ? draw.amount : 0));
  const due = [...statements];
  while (due.length < oldestOpenWeek(today)) {
    const owed = owedThrough(due.length);
    due.push({ owed, paycheck: Math.max(0, owed - total(due, ({ paycheck }) => paycheck) - drawnThrough(due.length)) });
  }
  const stated = due.at(-1)?.owed ?? 0;
  const drawn = drawnThrough(Infinity) - stated + total(due, ({ paycheck }) => paycheck);
  const late = owedThrough(due.length - 1) - stated;
  const open = shifts.filter((shift) => weekOf(shift.day) >= due.length);
  const base = total(open, (shift) => (shift.day < today || shift.owed < 0 ? shift.owed : 0));
  const allowed = base > 0 ? Math.floor((base * limitPercent) / 100) : base;
  const shortfall = Math.max(0, drawn - late - total(open, ({ owed }) => owed));
  return { due, balance: { available: Math.max(0, allowed - drawn + Math.min(0, late)), shortfall } };
}

const actions = [
  'work',
  'work',
  'work',
  'correct',
  'void',
  'take',
  'take',
  'declined',
  'send',
  'sleep',
  'sleep',
  'sleep',
];
const Step = fc.record({
  action: fc.constantFrom(...actions),
  who: fc.constantFrom(...names),
  size: fc.noBias(fc.integer({ min: 100, max: 20_000 })),
});

test(`months of a restaurant's life agree with a model at every step (seed ${seed})`, async () => {
  const settings = { periodAnchorDate: dateOf(0), paydayOffsetDays: 4, earlyAccessLimitPercent: limitPercent };
  const world = await openWorld({ now: `${dateOf(0)}T18:00Z`, settings });
  const people = {};
  for (const name of names) {
    const client = await world.signUp(name);
    const bank = await client.post('/destinations', {
      label: 'Bank',
      routingNumber: '231380104',
      accountNumber: '10002',
      password,
    });
    people[name] = { name, client, decliningBank: bank.body.id, shifts: [], draws: [], statements: [] };
  }
  let today = 0;

  /** Only a sync settles, so between syncs a period can be cut off and still unsettled. */
  async function report(person, shift, fields) {
    await world.shifts({ shiftId: shift.id, employeeRef: person.name, date: dateOf(shift.day), ...fields });
    for (const each of Object.values(people)) each.statements = modelOf(each, today).due;
  }
  function earn(person, shift, size) {
    shift.owed = size - 2500;
    return report(person, shift, {
      status: 'closed',
      cardTips: size,
      cashTips: size % 900,
      lines: [{ kind: 'shareOut', amount: -2500 }],
    });
  }
  async function draw(person, size, request, isKept) {
    const isCovered = size <= modelOf(person, today).balance.available;
    expect((await request()).status).toBe(isCovered ? 201 : 422);
    await world.advance(2 * second);
    if (isCovered && isKept) person.draws.push({ week: oldestOpenWeek(today), amount: size });
    return isCovered;
  }
  const recentShift = ({ shifts }, size) => shifts.at(-1 - (size % Math.min(6, shifts.length)));

  const steps = {
    work(person, size) {
      person.shifts.push({ id: `${person.name} ${person.shifts.length}`, day: Math.max(0, today - (size % 5)) });
      return earn(person, person.shifts.at(-1), size);
    },
    correct: (person, size) => person.shifts[0] && earn(person, recentShift(person, size), size),
    void: (person, size) =>
      person.shifts[0] && report(person, Object.assign(recentShift(person, size), { owed: 0 }), { status: 'voided' }),
    take: (person, size) => draw(person, size, () => person.client.takeEarly(size), true),
    declined: (person, size) => draw(person, size, () => person.client.takeEarly(size, person.decliningBank), false),
    async send(person, size) {
      const [name, teammate] = person.name === 'ben' ? ['Cam', people.cam] : ['Ben', people.ben];
      if (await draw(person, size, () => person.client.sendTo(name, size), true))
        teammate.draws.push({ week: oldestOpenWeek(today), amount: -size });
    },
    sleep: () => world.advance(day).then(() => today++),
  };

  for (const { action, who, size } of await fc.sample(fc.noBias(Step), { seed, numRuns: 500 })) {
    await steps[action](people[who], size);
    for (const person of Object.values(people))
      expect(await person.client.read('/balance')).toMatchObject(modelOf(person, today).balance);
  }

  expect(people.ana.statements.length).toBeGreaterThan(10);
  for (const person of Object.values(people)) {
    for (const [week, { paycheck }] of person.statements.entries()) {
      expect((await person.client.read(`/payday?period=${dateOf(week * 7)}`)).statement.paycheck).toBe(paycheck);
    }
  }
  expect([(await world.run('audit')).differences, world.jobs.failures]).toEqual([[], []]);
}, 180_000);
