import { sumOf } from '@tiptrack/core';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createSquare, SquareConfig } from '../../src/tip-systems/square/index.ts';
import { fakeSquare, serviceCharge, usd } from './fakes/square.ts';
import { connect, jan } from './pulling.ts';

const open = ({ config = {}, settings = {} } = {}) =>
  connect(
    { fake: fakeSquare, Config: SquareConfig, create: createSquare },
    { config, settings: { noPools: true, ...settings } },
  );
const linesOf = (shift) => Object.fromEntries(shift.lines.map(({ kind, amount }) => [kind, amount]));
const tipIdsOf = (shifts) => Object.values(shifts).flatMap(({ tips }) => tips.map(({ id }) => id));

/** Ana works on Tuesday, and takes a $50 bill with a $10 tip. */
async function withTuesday(options?, payment = {}) {
  const square = await open(options);
  square.addTimecard('t1', jan(5, '17:00'), jan(5, '23:00'));
  square.addPayment('p1', jan(5, '19:00'), 1000, payment);
  return square;
}

describe('automatic gratuities', () => {
  test("are service charges, without their tax and without the house's own fees", async () => {
    await using square = await withTuesday();
    square.addPayment('no tip', jan(5, '20:00'), 0);
    square.addOrder('o1', ['p1'], [serviceCharge(700, { tax: 56 }), serviceCharge(300, { type: 'CUSTOM' })]);
    square.addOrder('o2', ['no tip'], [serviceCharge(650)]);

    const { t1 } = await square.pull();
    expect(t1).toMatchObject({ cardTips: 1000, tips: [{ id: 'p1' }], paidFromDrawer: null, provisional: null });
    expect(linesOf(t1)).toEqual({ serviceCharge: 1350 });
  });

  test('of a split bill are shared to the cent by what each payment paid', async () => {
    await using square = await withTuesday();
    square.addPayment('voided', jan(5, '19:01'), 0, { status: 'CANCELED' });
    square.addPayment('p2', jan(5, '19:02'), 0);
    square.addPayment('p3', jan(5, '19:03'), 0, { team_member_id: 'ben' });
    square.addOrder('o1', ['p1', 'voided', 'p2', 'p3'], [serviceCharge(1000)]);
    expect(Object.values(await square.pull()).map(linesOf)).toEqual([{ serviceCharge: 667 }, { serviceCharge: 333 }]);
  });

  test('count only as far as the bill is paid', async () => {
    await using square = await withTuesday();
    square.addOrder('o1', ['p1'], [serviceCharge(1000)], { net_amount_due_money: usd(15_000) });
    expect(linesOf((await square.pull()).t1)).toEqual({ serviceCharge: 250 });
  });

  test.each([
    ['cash', 700],
    ['nothing', null],
  ])('paid in cash, where staff take home %s, are not paid twice', async (paidOnShift, paidFromDrawer) => {
    await using square = await withTuesday({ settings: { paidOnShift } }, { source_type: 'CASH' });
    square.addOrder('o1', ['p1'], [serviceCharge(700)]);
    expect((await square.pull()).t1).toMatchObject({ paidFromDrawer, lines: [{ amount: 700 }] });
  });

  test('are read for more orders than one request may name', async () => {
    await using square = await withTuesday();
    for (let place = 0; place < 101; place++) {
      square.addPayment(`q${place}`, jan(5, '20:00'), 0);
      square.addOrder(`o${place}`, [`q${place}`], [serviceCharge(10)]);
    }
    expect(linesOf((await square.pull()).t1)).toEqual({ serviceCharge: 1010 });
  });

  test('hold a shift back while Square withholds an order, and a token without orders is refused', async () => {
    await using square = await withTuesday({}, { order_id: 'o1' });
    expect((await square.pull()).t1.provisional).not.toBeNull();
    expect(square.problems()).toEqual([expect.stringMatching(/^2027-01-05: .*t1.*order o1/)]);

    square.addOrder('o1', ['p1'], []);
    expect([(await square.pull()).t1.provisional, square.problems()]).toEqual([null, []]);
    square.mayReadOrders = false;
    await expect(square.system().check()).rejects.toThrow('ORDERS_READ');
  });
});

describe('tips that were not on a card', () => {
  test('an external payment is owed like one by card', async () => {
    await using square = await withTuesday({}, { source_type: 'EXTERNAL' });
    expect((await square.pull()).t1).toMatchObject({ cardTips: 1000, cashTips: 0 });
  });

  test.each([
    [0, 1000],
    [400, 1000],
    [4000, 4000],
  ])('ten dollars of cash at the register and %i declared are the same money', async (declared, cashTips) => {
    await using square = await withTuesday({}, { source_type: 'CASH' });
    square.change('t1', { declared_cash_tip_money: usd(declared) });
    expect((await square.pull()).t1).toMatchObject({ cardTips: 0, cashTips, tips: [], cashLocked: true });
  });

  test("what is nobody's is reported until it is refunded", async () => {
    await using square = await withTuesday({}, { team_member_id: undefined });
    square.addOrder('o1', ['p1'], [serviceCharge(700)]);
    expect((await square.pull()).t1).toMatchObject({ cardTips: 0, lines: [] });
    expect(square.problems()).toEqual([expect.stringMatching(/^2027-01-05: \$17\.00 .*p1/)]);

    square.addRefund('p1', 6000);
    await square.pull();
    expect(square.problems()).toEqual([]);
  });
});

describe('refunds of a $50 bill that holds a $7 gratuity, and a $10 tip', () => {
  test.each([
    ['a returned dish costs the worker nothing', 'tip', 1200, {}, [0, 700]],
    ['an itemized one takes what it names', 'bill', 1500, { tip: 100, gratuity: 200 }, [-100, 500]],
    ['a plain amount comes from the tip', 'tip', 300, undefined, [-300, 700]],
    ['and then from the gratuity', 'tip', 1200, undefined, [-1000, 500]],
    ['or from the bill', 'bill', 300, undefined, [0, 700]],
    ['and then from the gratuity, and last from the tip', 'bill', 5400, undefined, [-400, 0]],
    ['a whole one takes both', 'tip', 6000, undefined, [-1000, 0]],
  ])('%s', async (_name, refundsComeFrom, amount, itemized, expected) => {
    await using square = await withTuesday({ config: { refundsComeFrom } });
    square.addOrder('o1', ['p1'], [serviceCharge(700)]);
    square.addRefund('p1', amount, itemized);
    const { t1 } = await square.pull();
    expect([t1.cardTips, linesOf(t1).adjustment ?? 0, linesOf(t1).serviceCharge ?? 0]).toEqual([1000, ...expected]);
  });
});

describe('each tip counts once', () => {
  test.each([5, 6, 7, 8])('after the deletion of a timecard that ran past the start of day %i', async (day) => {
    await using square = await open();
    square.addTimecard('night', jan(day - 1, '22:00'), jan(day, '06:00'));
    square.addPayment('p1', jan(day, '05:00'), 1000);
    square.goTo(jan(8, '12:00'));
    await square.pull();
    square.deleteTimecard('night');
    square.goTo(jan(8, '12:20'));
    expect(tipIdsOf(await square.pull())).toEqual(['p1']);
  });

  test('after a timecard is moved away from it', async () => {
    await using square = await withTuesday();
    square.goTo(jan(12, '12:00'));
    await square.pull();
    square.change('t1', { start_at: jan(11, '17:00'), end_at: jan(11, '23:00') });
    expect(tipIdsOf(await square.pull())).toEqual(['p1']);
  });

  test('while a reopened timecard keeps the figures that it closed with', async () => {
    await using square = await withTuesday();
    await square.pull();
    square.change('t1', { start_at: jan(5, '21:00'), end_at: undefined, status: 'OPEN' });
    square.addTimecard('t2', jan(5, '17:00'), jan(5, '20:00'));
    expect(await square.pull()).toMatchObject({ t1: { cardTips: 1000, reopened: true }, t2: { status: 'open' } });

    square.change('t1', { end_at: jan(5, '23:00'), status: 'CLOSED' });
    expect(await square.pull()).toMatchObject({ t1: { cardTips: 0 }, t2: { cardTips: 1000, status: 'closed' } });
  });

  test('whatever is added, edited, moved or deleted between pulls', async () => {
    const at = (hours) => new Date(Date.parse(jan(2, '00:00')) + hours * 3_600_000).toISOString();
    const step = fc.record({
      kind: fc.constantFrom('timecard', 'timecard', 'payment', 'payment', 'move', 'delete', 'tip', 'refund'),
      pick: fc.nat(20),
      start: fc.noBias(fc.integer({ min: 60, max: 138 })),
      length: fc.noBias(fc.integer({ min: 1, max: 48 })),
    });

    function take(square, id, { kind, pick, start, length }) {
      const [timecard, payment] = [square.timecards, square.payments].map((all) => all[pick % all.length]);
      const team_member_id = pick < 17 ? 'ana' : 'ben';
      if (kind === 'timecard') square.addTimecard(id, at(start), at(start + length), { team_member_id });
      if (kind === 'payment') square.addPayment(id, at(start + length / 2), 100, { team_member_id });
      if (kind === 'payment') square.addOrder(id, [id], [serviceCharge(length)]);
      if (kind === 'move' && timecard)
        square.change(timecard.id, { start_at: at(start), end_at: at(start + length), team_member_id });
      if (kind === 'delete' && timecard) square.deleteTimecard(timecard.id);
      if (kind === 'tip' && payment) square.change(payment.id, { tip_money: usd(100 + length) });
      if (kind === 'refund' && payment) square.addRefund(payment.id, length);
    }

    const property = fc.property(fc.array(step, { minLength: 12, maxLength: 16 }), async (steps) => {
      await using square = await open();
      let hours = 186;
      square.goTo(at(hours));
      for (const [place, each] of steps.entries()) {
        take(square, `id${place}`, each);
        // Late enough for the next pull to have forgotten this change, and mostly within the hour.
        square.goTo(at((hours += 11 / 60)));
        expect(sumOf(Object.values(await square.pull()), (shift) => shift.cardTips)).toBe(
          sumOf(square.payments, (payment) => payment.tip_money.amount),
        );
        if (each.kind !== 'delete') continue;
        // A deletion on a quiet day shows in the next hour.
        square.goTo(at((hours += 1)));
        await square.pull();
      }
      expect(await square.pull()).toEqual(await square.pullAfresh());
    });
    await fc.assert(property, { seed: 5, numRuns: 20 });
  });
});
