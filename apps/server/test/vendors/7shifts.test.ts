import { FeedEmployee, FeedRule } from '@tiptrack/core/feed';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { linesOf, meal, open, tuesday, withTuesday } from './7shifts-tuesday.ts';
import { ana, busser, gets, gives, host, kitchen, mia, pool, server, user } from './fakes/7shifts-objects.ts';
import { jan } from './pulling.ts';

// The tests run together because each waits on its own token's rate limit.
describe.concurrent('figures', () => {
  test('tip_in is what a worker gave and tip_out what they got', async () => {
    await using vendor = await withTuesday();
    const shifts = await vendor.pull();
    expect(shifts[101]).toMatchObject({
      employeeRef: '1',
      date: tuesday,
      role: 'Server',
      hours: 6.5,
      cardTips: 18_450,
      cashTips: 4000,
      sales: 92_000,
      lines: [{ kind: 'poolOut', amount: -1845, ruleId: 'floor', calculation: { base: 18_450, percent: 10 } }],
      status: 'closed',
      provisional: null,
      cashLocked: false,
    });
    expect(shifts[102].lines).toEqual([{ kind: 'poolIn', amount: 1845, ruleId: 'floor', calculation: null }]);
  });

  test('takings count once across pools, and arithmetic that does not explain a line is left out', async () => {
    await using vendor = await withTuesday();
    Object.assign(vendor.anas, { auto_grat_tips: 3500, cc_tips_withheld: 554 });
    vendor.pools.push(pool('bar'));
    vendor.addResult(tuesday, ana, 101, { ...vendor.anas, tip_in: 900, tip_out: 200 }, 'bar');

    const shift = (await vendor.pull())[101];
    expect(shift.cardTips).toBe(18_450);
    expect(linesOf(shift)).toEqual([
      ['serviceCharge', 3500, null],
      ['cardFee', -554, null],
      ['poolOut', -900, 'bar'],
      ['poolIn', 200, 'bar'],
      ['poolOut', -1845, 'floor'],
    ]);
    expect(shift.lines[2].calculation).toBeNull();
  });

  test('rows without a punch make a shift of their own, without takings that a punch already has', async () => {
    await using vendor = await withTuesday();
    vendor.addResult(tuesday, mia, null, { cc_tips: 3000, tip_in: 300 });
    vendor.addResult(tuesday, ana, null, { cc_tips: 18_450, tip_in: 500 }, 'bar');
    vendor.addResult(tuesday, null, null, { cc_tips: 999 });

    const shifts = await vendor.pull();
    expect(Object.keys(shifts)).toHaveLength(4);
    expect(shifts[`day:${tuesday}:3`]).toMatchObject({ cardTips: 3000, cashLocked: true, provisional: null });
    expect(shifts[`day:${tuesday}:1`]).toMatchObject({ cardTips: 0, hours: 0, lines: [{ amount: -500 }] });
  });

  test('a punch from the point of sale is read-only, and one after midnight keeps its business day', async () => {
    await using vendor = await open();
    vendor.addPunch(101, ana, jan(6, '01:00'), jan(6, '03:00'), { editable_punch: false });
    vendor.addPunch(102, ana, jan(5, '12:00'), jan(5, '13:00'), { location_id: 43 });
    vendor.addResult('2027-01-06', ana, 101, { cc_tips: 500, declared_tips: 700, cash_tips: 700 });

    expect(Object.values(await vendor.pull())).toMatchObject([
      { date: tuesday, cardTips: 500, cashTips: 700, cashLocked: true },
    ]);
    expect(await vendor.declare('101', 900)).toMatchObject({ status: 'rejected' });
    expect(vendor.punches[0].tips).toBe(0);
  });
});

describe.concurrent('what moves no money yet', () => {
  test('a daily pool runs until the business day is over and its last member has clocked out', async () => {
    await using vendor = await withTuesday();
    vendor.goTo(jan(6, '03:59'));
    expect((await vendor.pull())[101].provisional).toBe('poolRunning');

    vendor.goTo(jan(6, '04:00'));
    vendor.changePunch(102, { clocked_out: null });
    expect(await vendor.pull()).toMatchObject({ 101: { provisional: 'poolRunning' }, 102: { status: 'open' } });

    vendor.changePunch(102, { clocked_out: jan(6, '03:00') });
    vendor.addPunch(103, mia, jan(5, '17:00'), null, { role_id: host });
    expect((await vendor.pull())[101].provisional).toBeNull();
  });

  test.each([
    ['WEEKLY', '2027-01-04', 10],
    ['BIWEEKLY', '2027-01-04', 17],
    ['SEMI_MONTHLY', '2027-01-01', 15],
    ['MONTHLY', '2027-01-01', 31],
  ])('a %s pool is read whole, and finishes by the clock', async (cadence_type, start_date, lastDay) => {
    await using vendor = await withTuesday();
    vendor.pools[0].tip_pool_cadence_settings = { cadence_type, period_start_date: '2026-12-21' };
    vendor.goTo(jan(lastDay, '24:00'));
    expect((await vendor.pull())[102].provisional).toBe('poolRunning');

    vendor.goTo(new Date(jan(lastDay, '24:00')).getTime() + 4 * 3_600_000);
    expect((await vendor.pull())[102]).toMatchObject({ provisional: null, lines: [{ amount: 1845 }] });
    expect(vendor.exchanges.map(({ query }) => ({ ...query }))).toContainEqual({
      tip_pool_uuid: 'floor',
      start_date,
      end_date: `2027-01-${lastDay}`,
    });
  });

  test('an unapproved punch waits only where punches are approved', async () => {
    await using vendor = await withTuesday();
    vendor.changePunch(101, { approved: false });
    expect((await vendor.pull())[101].provisional).toBe('awaitingApproval');
    expect((await vendor.pull({ approvesPunches: false }))[101].provisional).toBeNull();
  });

  test('a day that the report refuses stays open, and the days around it are read', async () => {
    await using vendor = await withTuesday();
    vendor.addPunch(100, ana, jan(4, '16:00'), jan(4, '23:00'));
    vendor.refusedDays.push('2027-01-04');
    expect(await vendor.pull()).toMatchObject({
      100: { status: 'open', provisional: 'awaitingApproval' },
      101: { status: 'closed', cardTips: 18_450 },
    });
  });
});

describe.concurrent('later pulls', () => {
  async function daysLater() {
    const vendor = await withTuesday();
    vendor.goTo(jan(9, '12:00'));
    await vendor.pull();
    vendor.goTo(jan(9, '12:20'));
    return vendor;
  }

  test("a coworker's deleted punch goes, and my share changes with it", async () => {
    await using vendor = await daysLater();
    vendor.changePunch(102, { deleted: true });
    vendor.anas.tip_in = 0;
    expect(Object.values(await vendor.pull())).toMatchObject([{ shiftId: '101', lines: [] }]);
  });

  test('a recalculation that touches no punch is found in the next hour', async () => {
    await using vendor = await daysLater();
    vendor.anas.cc_tips = 18_950;
    vendor.goTo(jan(9, '13:00'));
    expect((await vendor.pull())[101].cardTips).toBe(18_950);
  });
});

describe.concurrent('cash', () => {
  test('is written back without losing a break, even one that is running', async () => {
    await using vendor = await withTuesday();
    const breaks = [meal, { ...meal, id: 2, custom_break_id: 0, paid: true, in: jan(5, '22:00'), out: null }];
    vendor.changePunch(101, { breaks });
    expect(await vendor.declare('101', 5500)).toEqual({ status: 'accepted' });
    expect(await vendor.declare('101', 5500)).toEqual({ status: 'accepted' });

    expect(vendor.exchanges.filter(({ method }) => method === 'PUT')).toHaveLength(1);
    expect(vendor.punches[0].breaks).toEqual(breaks);
    expect((await vendor.pull())[101].cashTips).toBe(5500);
  });

  test('is never less than the register recorded', async () => {
    await using vendor = await withTuesday();
    expect(await vendor.declare('101', 3800)).toMatchObject({ reason: expect.stringContaining('$39.00') });
    vendor.changePunch(101, { tips: 0 });
    expect((await vendor.pull())[101].cashTips).toBe(3900);
  });

  test("is rejected in 7shifts's words, or because the punch is gone", async () => {
    await using vendor = await withTuesday();
    vendor.refusal = 'The pay period is closed.';
    expect(await vendor.declare('101', 5500)).toEqual({ status: 'rejected', reason: 'The pay period is closed.' });
    expect(await vendor.declare('999', 5500)).toMatchObject({ reason: 'The punch is no longer in 7shifts.' });
  });
});

describe.concurrent('the connection', () => {
  test("lists staff and leavers without their private details, and prefers a manager's role", async () => {
    await using vendor = await open({ settings: { managerRoles: ['host'] } });
    vendor.users.push(user(4, 'Leo', { active: false }));
    const staff = await vendor.system().employees();

    expect(JSON.stringify(staff)).not.toMatch(/1990|Pier Road/);
    expect(v.parse(v.array(FeedEmployee), staff)).toMatchObject([
      { employeeRef: '1', email: 'ana@example.com', displayName: 'Ana Reyes', role: 'Host', payrollId: '1001' },
      { role: 'Busser', manager: false, active: true },
      { role: '', manager: true },
      { employeeRef: '4', active: false },
    ]);
  });

  test("gives this location's pools as rules, and unlike contributions as rules of their own", async () => {
    await using vendor = await open();
    const tip_pool_stakeholders = [
      gives(server, 2, 'PERCENT_SALES'),
      gives(host, 5),
      gets(busser, 3),
      gets(kitchen, 1),
    ];
    vendor.pools.push(
      pool('back', { name: 'Back', distribution_type: 'POINTS', tip_pool_stakeholders, enabled: false }),
      pool('elsewhere', { location_id: 43 }),
    );
    expect(v.parse(v.array(FeedRule), await vendor.system().rules())).toMatchObject([
      { id: 'floor', basis: 'hours', percent: 10, sourceRoles: ['Server'], targetRoles: ['Busser'], active: true },
      { id: 'back', basis: 'points', percent: null, targetShares: { Busser: 3, Kitchen: 1 }, active: false },
      { name: 'Back: Server', basis: 'percentOfSales', percent: 2, active: false },
      { name: 'Back: Host', basis: 'percentOfTips', percent: 5 },
    ]);
  });

  test('is refused, and takes no figures, if tip_in and tip_out look reversed', async () => {
    await using vendor = await withTuesday();
    await vendor.system().check();
    Object.assign(vendor.bens, { tip_in: 1845, tip_out: 0 });
    await expect(vendor.system().check()).rejects.toThrow('the other way round');
    await expect(vendor.pull()).rejects.toThrow('the other way round');
  });

  test('names a wrong location, and a wage report that cannot be had or hides tips', async () => {
    await using vendor = await open();
    await expect(vendor.system({ locationId: 1 }).check()).rejects.toThrow('42 (Harbor Grill)');
    vendor.wageReport = 'notInPlan';
    await expect(vendor.system().check()).rejects.toThrow('The Works');
    vendor.wageReport = 'noTips';
    await expect(vendor.system().check()).rejects.toThrow('tip tracking');
    await expect(vendor.pull()).rejects.toThrow('tip tracking');
  });

  test('takes empty answers, waits out throttling and names a time-out', async () => {
    await using vendor = await open();
    vendor.next('report', 'throttle', 'badGateway');
    expect(await vendor.pull()).toEqual({});
    vendor.next('whoami', 'timeOut');
    await expect(vendor.pull({ timeoutMs: 100 })).rejects.toThrow('7shifts timed out');
  });

  test('believes only a webhook whose address holds the secret', async () => {
    await using vendor = await open();
    const verdicts = [`?secret=${vendor.config.webhookSecret}`, '?secret=guess', ''].map((query) =>
      vendor.system().isGenuine({ url: `https://tips.example.com/hook${query}`, headers: {}, rawBody: '{}' }),
    );
    expect(verdicts).toEqual([true, false, false]);
  });
});

test("keeps to a token's rate limit across connections", async () => {
  await using vendor = await open({ config: { companyId: 7 } });
  const started = performance.now();
  await Promise.all(Array.from({ length: 11 }, () => vendor.declare('999', 0)));
  // A lower bound: a slow machine cannot break it.
  expect(performance.now() - started).toBeGreaterThan(950);
});
