import { shiftFigures, sumOf } from '@tiptrack/core';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { linesOf, open, tuesday, withTuesday } from './7shifts-tuesday.ts';
import { ana, ben, host, mia, pool } from './fakes/7shifts-objects.ts';
import { jan } from './pulling.ts';

const sources = (...names) => names.map((source) => ({ source }));
const isHeld = (shift) => shift.provisional !== null;

/** Mia hosts on Tuesday, in no pool. */
async function withHost(wages, options?) {
  const vendor = await withTuesday(options);
  vendor.addPunch(103, mia, jan(5, '17:00'), jan(5, '22:00'), { role_id: host });
  vendor.wages[103] = wages;
  return vendor;
}

describe.concurrent("a worker's own tips", () => {
  test('count for a role in no pool', async () => {
    await using vendor = await withHost({ credit_card_tips: 1999, auto_gratuity: 435, withheld_cc_amount: 58 });
    const shift = (await vendor.pull())[103];
    expect(shift).toMatchObject({ cardTips: 1999, status: 'closed', provisional: null });
    expect(linesOf(shift)).toEqual([
      ['serviceCharge', 435, null],
      ['cardFee', -58, null],
    ]);
  });

  test('count at a location with no pool, each on its own punch, also with rounded times', async () => {
    await using vendor = await open();
    vendor.pools.length = 0;
    vendor.addPunch(1, ana, jan(5, '11:04'), jan(5, '14:00'));
    vendor.addPunch(2, ana, jan(6, '00:30'), jan(6, '03:00'));
    vendor.wages = { 1: { credit_card_tips: 6000, startedAt: jan(5, '11:00') }, 2: { credit_card_tips: 14_000 } };
    await vendor.system().check();
    expect(await vendor.pull()).toMatchObject({ 1: { cardTips: 6000 }, 2: { cardTips: 14_000, date: tuesday } });
  });

  test('count in full where a pool shows only a part, or none of a receiver', async () => {
    await using vendor = await withTuesday();
    vendor.wages = { 101: { credit_card_tips: 25_000 }, 102: { credit_card_tips: 700 } };
    expect(await vendor.pull()).toMatchObject({ 101: { cardTips: 25_000 }, 102: { cardTips: 700 } });
  });

  test('are not counted again from rows that name no punch', async () => {
    await using vendor = await withHost({ credit_card_tips: 3000, tip_in: 300 });
    vendor.addResult(tuesday, mia, null, { cc_tips: 3000, tip_in: 300 });
    vendor.addResult(tuesday, ana, null, { cc_tips: 500, tip_in: 50 });
    expect(await vendor.pull()).toMatchObject({
      103: { cardTips: 3000, provisional: null },
      [`day:${tuesday}:3`]: { cardTips: 0, lines: [{ amount: -300 }], provisional: null },
      [`day:${tuesday}:1`]: { cardTips: 500, provisional: null },
    });

    vendor.wages[103].credit_card_tips = 2000;
    expect(isHeld((await vendor.pullAfresh())[`day:${tuesday}:3`])).toBe(true);
  });

  test.each([
    ['is not in the wage report', null, 'leaves it out'],
    ['is there at another time', { credit_card_tips: 900, startedAt: jan(5, '13:00') }, '$9.00'],
    ['has tips that are neither card nor cash', { total_payment_tips: 900 }, 'card or cash'],
    ['gave to a pool that does not list it', { credit_card_tips: 900, tip_in: 90 }, 'disagree'],
  ])('move no money, and are reported, if the punch %s', async (_name, wages, words) => {
    await using vendor = await withHost(wages);
    expect(Object.values(await vendor.pull()).map(isHeld)).toEqual([false, false, true]);
    expect(vendor.problems().join()).toContain(words);
  });

  test('move no money if a pool shows more of them than the wage report', async () => {
    await using vendor = await withTuesday();
    vendor.wages[101] = { credit_card_tips: 100 };
    expect(isHeld((await vendor.pull())[101])).toBe(true);
  });
});

describe.concurrent('beside a pot that a manager types in', () => {
  async function withPot(earned_tips, options?) {
    const vendor = await withHost({ credit_card_tips: 900 }, options);
    vendor.pools[0].contribution_type = 'MANUAL_ENTRY';
    Object.assign(vendor.anas, { tip_in: 0, tip_out: 16_605 });
    vendor.wages[101] = { earned_tips };
    return vendor;
  }

  test.each([
    ['are not paid on top of a pot made of them', 16_605 + 4000, { cardTips: 0, provisional: null }],
    ['are paid where 7shifts counts both as earned', 16_605 + 18_450, { cardTips: 18_450, provisional: null }],
    ['move no money where it does not say', 0, { provisional: 'inDoubt' }],
  ])('own tips %s', async (_name, earned, expected) => {
    await using vendor = await withPot(earned);
    expect((await vendor.pull())[101]).toMatchObject({ ...expected, lines: [{ kind: 'poolIn', amount: 16_605 }] });
  });

  test('the tips of someone outside it count once 7shifts says that they were earned', async () => {
    await using vendor = await withPot(16_605);
    expect(isHeld((await vendor.pull())[103])).toBe(true);
    vendor.wages[103].earned_tips = 900;
    expect((await vendor.pull())[103]).toMatchObject({ cardTips: 900, provisional: null });
  });

  test('cash that the employer holds is not owed again if it may be in the pot', async () => {
    await using vendor = await withPot(16_605, { settings: { paidOnShift: 'nothing' } });
    expect(isHeld((await vendor.pull())[101])).toBe(true);
  });

  test('a gratuity that went into it stays a service charge', async () => {
    await using vendor = await withPot(16_605);
    Object.assign(vendor.anas, { cc_tips: 17_450, auto_grat_tips: 1000 });
    const shifts = Object.values(await vendor.pull());
    expect(shifts.map((shift) => shiftFigures(shift, 'cash').serviceCharge)).toEqual([900, 100, 0]);
  });
});

describe.concurrent('pooled automatic gratuity', () => {
  /** Ana gives 10% of $184.50 in tips and of $35 in gratuity. */
  async function withGratuity(options?) {
    const vendor = await withTuesday(options);
    vendor.pools[0].tip_pool_contributions = sources('CREDIT_CARD', 'AUTO_GRATUITY');
    Object.assign(vendor.anas, { auto_grat_tips: 3500, filtered_tips: 21_950, tip_in: 2195 });
    vendor.bens.tip_out = 2195;
    return vendor;
  }

  test('stays a service charge for giver and receiver', async () => {
    await using vendor = await withGratuity();
    const shifts = await vendor.pull();
    expect(linesOf(shifts[101])).toEqual([
      ['serviceCharge', 3500, null],
      ['poolOut', -1845, 'floor'],
      ['serviceCharge', -350, 'floor'],
    ]);
    expect(shifts[101].lines[1].calculation).toEqual({ base: 18_450, percent: 10 });
    expect(linesOf(shifts[102])).toEqual([
      ['poolIn', 1845, 'floor'],
      ['serviceCharge', 350, 'floor'],
    ]);
  });

  test('is shared to the cent over a whole week, with what came from unassigned sales', async () => {
    await using vendor = await withGratuity();
    vendor.pools[0].tip_pool_cadence_settings = { cadence_type: 'WEEKLY', period_start_date: '2027-01-04' };
    vendor.addUnassigned('2027-01-04', { auto_grat_tips: 100, tip_in: 100 });
    vendor.bens.tip_out = 765;
    vendor.addResult('2027-01-04', mia, null, { tip_out: 764 });
    vendor.addResult('2027-01-06', mia, null, { tip_out: 766 });
    const figures = Object.values(await vendor.pull()).map((shift) => shiftFigures(shift, 'cash'));
    expect(figures.map(({ serviceCharge }) => serviceCharge)).toEqual([3150, 150, 150, 150]);
  });

  test('is no part of a contribution from sales', async () => {
    await using vendor = await withGratuity();
    Object.assign(vendor.anas, { tips_contribution_percent: [], sales_contribution_percent: [2] });
    expect(linesOf((await vendor.pull())[102])).toEqual([['poolIn', 2195, 'floor']]);
  });

  test('is not owed again where pools change hands in cash', async () => {
    await using vendor = await withGratuity({ settings: { paidOnShift: 'cashAndTipOuts' } });
    const owed = Object.values(await vendor.pull()).map((shift) => shiftFigures(shift, 'cashAndTipOuts').owed);
    expect(owed).toEqual([21_950, 0]);
  });
});

describe.concurrent('nothing is lost', () => {
  test('money that reaches no shift is reported', async () => {
    await using vendor = await withTuesday();
    vendor.pools.push(pool('bar'));
    vendor.addUnassigned(tuesday, { cc_tips: 1000, tip_in: 300 });
    vendor.addUnassigned(tuesday, { cc_tips: 1000, tip_in: 200 }, 'bar');
    vendor.addResult('2027-01-04', null, null, { cc_tips: 999 });
    vendor.addResult('2027-01-06', ben, 999, { tip_out: 250 });
    await vendor.pull();
    expect(vendor.problems().map((problem) => problem.slice(0, 17))).toEqual(
      expect.arrayContaining(['2027-01-04: $9.99', '2027-01-05: $5.00', '2027-01-06: $2.50']),
    );
  });

  test('a share without a punch waits for approval too, and outlasts a refused report', async () => {
    await using vendor = await withTuesday();
    const share = async () => (await vendor.pull())[`day:${tuesday}:2`];
    vendor.bens.time_punch_id = null;
    vendor.changePunch(102, { approved: false });
    expect(await share()).toMatchObject({ provisional: 'awaitingApproval' });

    vendor.changePunch(102, { approved: true });
    expect(await share()).toMatchObject({ provisional: null });
    vendor.refusedDays.push(tuesday);
    expect(await share()).toMatchObject({ reopened: true, lines: [{ amount: 1845 }] });
  });

  test('whatever punches are added, moved or deleted, later pulls agree with a first one', async () => {
    const at = (hours) => new Date(Date.parse(jan(4, '05:00')) + hours * 3_600_000).toISOString();
    const step = fc.record({
      kind: fc.constantFrom('add', 'add', 'move', 'move', 'delete'),
      pick: fc.nat(20),
      start: fc.noBias(fc.integer({ min: 0, max: 150 })),
    });

    /** Everyone gives a tenth, and the day's first punch gets it all. */
    function recalculate(vendor) {
      const live = vendor.punches.filter((punch) => !punch.deleted);
      const dayOf = (punch) => new Date(Date.parse(punch.clocked_in) - 6 * 3_600_000).toISOString().slice(0, 10);
      vendor.results.length = 0;
      for (const [date, punches] of Map.groupBy(live, dayOf)) {
        for (const [place, { id, user_id }] of punches.entries()) {
          const tip_out = place === 0 ? 110 * punches.length : 0;
          vendor.addResult(date, user_id, id, { cc_tips: 1000, auto_grat_tips: 100, tip_in: 110, tip_out });
        }
      }
      return live.length;
    }

    const property = fc.property(fc.array(step, { minLength: 5, maxLength: 5 }), async (steps) => {
      await using vendor = await open({ config: { companyId: 7 } });
      vendor.pools[0].tip_pool_contributions = sources('CREDIT_CARD', 'AUTO_GRATUITY');
      const crowd = [0, 1, 2, 3, 4, 5].map((day) => ({ kind: 'add', pick: 0, start: day * 24 + 10 }));
      for (const [place, { kind, pick, start }] of [...crowd, ...steps].entries()) {
        const id = (pick % place) + 1;
        if (kind === 'add') vendor.addPunch(place + 1, place + 1, at(start), at(start + 7));
        else if (!vendor.punches.some((punch) => punch.id === id)) continue;
        else if (kind === 'move') vendor.changePunch(id, { clocked_in: at(start), clocked_out: at(start + 7) });
        else vendor.changePunch(id, { deleted: true });

        const punches = recalculate(vendor);
        // Late enough for the next pull to have forgotten this change, and mostly within the hour.
        vendor.goTo(at(175 + (place * 11) / 60));
        if (place < crowd.length - 1) continue;
        const shifts = await vendor.pull();
        const figures = Object.values(shifts).map((shift) => shiftFigures(shift, 'cash'));
        expect([sumOf(figures, (each) => each.owed), sumOf(figures, (each) => each.serviceCharge)]).toEqual([
          1100 * punches,
          100 * punches,
        ]);
      }
      expect(await vendor.pull()).toEqual(await vendor.pullAfresh());
    });
    await Promise.all([1, 2, 3, 4, 5, 6].map((seed) => fc.assert(property, { seed, numRuns: 1, endOnFailure: true })));
  });
});
