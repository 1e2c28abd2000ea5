import { FeedEmployee } from '@tiptrack/core/feed';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { createSquare, SquareConfig } from '../../src/tip-systems/square/index.ts';
import { fakeSquare, usd } from './fakes/square.ts';
import { connect, jan } from './pulling.ts';

const open = (options?) => connect({ fake: fakeSquare, Config: SquareConfig, create: createSquare }, options);
const cardTipsOf = (shifts) => Object.fromEntries(Object.values(shifts).map((each) => [each.shiftId, each.cardTips]));
const breakOf = (start_at, end_at, is_paid) => ({
  id: start_at,
  start_at,
  end_at,
  is_paid,
  break_type_id: 'meal',
  name: 'Meal',
  expected_duration: 'PT30M',
});

describe('shifts', () => {
  test('a timecard carries its hours, declared cash and each card tip, as figures from before pooling', async () => {
    await using square = await open();
    square.addTimecard('t1', jan(5, '18:00'), jan(6, '03:00'), {
      declared_cash_tip_money: usd(4000),
      breaks: [breakOf(jan(5, '20:00'), jan(5, '20:30'), false), breakOf(jan(5, '23:00'), jan(5, '23:15'), true)],
    });
    square.addPayment('p1', jan(5, '19:00'), 1250);
    square.addPayment('p2', jan(6, '02:30'), 800, { source_type: 'WALLET' });

    expect((await square.pull()).t1).toMatchObject({
      employeeRef: 'ana',
      date: '2027-01-05',
      role: 'Server',
      hours: 8.5,
      status: 'closed',
      cardTips: 2050,
      cashTips: 4000,
      tips: [
        { id: 'p1', at: jan(5, '19:00'), amount: 1250 },
        { id: 'p2', at: jan(6, '02:30'), amount: 800 },
      ],
      provisional: 'beforePooling',
    });
  });

  test('the figures are final where the workplace has no pools, and an open timecard shows its hours so far', async () => {
    await using square = await open({ settings: { noPools: true } });
    square.addTimecard('today', jan(6, '10:30'), null);
    square.addTimecard('forgotten', jan(1, '10:30'), null, { team_member_id: 'ben' });
    expect(await square.pull()).toMatchObject({
      today: { status: 'open', hours: 1.5, provisional: null },
      forgotten: { status: 'open', hours: 48 },
    });
  });

  test('only completed payments that this person took here count', async () => {
    await using square = await open();
    square.addTimecard('t1', jan(5, '17:00'), jan(5, '23:00'));
    const leftOut = [
      { status: 'APPROVED' },
      { status: 'CANCELED' },
      { status: 'FAILED' },
      { team_member_id: undefined },
      { tip_money: undefined },
      { location_id: 'MAIN' },
    ];
    for (const [place, fields] of [...leftOut, {}].entries())
      square.addPayment(`p${place}`, jan(5, '19:00'), 700, fields);
    expect(cardTipsOf(await square.pull())).toEqual({ t1: 700 });
  });

  test('a tip goes to the timecard that was running, else to the nearest that day, else to a shift of its own', async () => {
    await using square = await open();
    square.addTimecard('lunch', jan(5, '11:00'), jan(5, '14:00'));
    square.addTimecard('dinner', jan(5, '17:00'), jan(6, '05:00'));
    square.addPayment('after lunch', jan(5, '14:20'), 1);
    square.addPayment('offline', jan(5, '18:00'), 2, {
      offline_payment_details: { client_created_at: jan(5, '12:00') },
    });
    square.addPayment('last minute, next day', jan(6, '05:00:40'), 40);
    square.addPayment('never clocked in', jan(5, '12:00'), 500, { team_member_id: 'ben' });

    const shifts = await square.pull();
    expect(cardTipsOf(shifts)).toEqual({ lunch: 3, dinner: 40, 'day:2027-01-05:ben': 500 });
    expect(shifts['day:2027-01-05:ben']).toMatchObject({ hours: 0, status: 'closed', cashLocked: true });

    square.addTimecard('late entry', jan(5, '11:00'), jan(5, '15:00'), { team_member_id: 'ben' });
    expect(cardTipsOf(await square.pull())).toEqual({ lunch: 3, dinner: 40, 'late entry': 500 });
  });
});

describe('later pulls', () => {
  async function withOldShift() {
    const square = await open();
    square.goTo(jan(4, '23:30'));
    square.addTimecard('t1', jan(4, '17:00'), jan(4, '23:00'));
    square.addPayment('p1', jan(4, '19:00'), 1000);
    square.goTo(jan(9, '12:00'));
    await square.pull();
    square.goTo(jan(9, '12:20'));
    return square;
  }

  test('bring a tip adjusted days later, and an edited timecard, at once', async () => {
    await using square = await withOldShift();
    square.change('p1', { tip_money: usd(1500) });
    expect((await square.pull()).t1.cardTips).toBe(1500);

    square.goTo(jan(9, '12:40'));
    await square.pull();
    square.change('t1', { end_at: jan(4, '22:00') });
    expect((await square.pull()).t1.hours).toBe(5);
  });

  test('leave quiet days unread until the next hour, which finds a deleted timecard', async () => {
    await using square = await withOldShift();
    square.timecards.length = 0;
    expect(cardTipsOf(await square.pull())).toEqual({ t1: 1000 });
    square.goTo(jan(9, '13:00'));
    expect(cardTipsOf(await square.pull())).toEqual({ 'day:2027-01-04:ana': 1000 });
  });
});

describe('cash', () => {
  async function withTimecard() {
    const square = await open();
    const breaks = [breakOf(jan(5, '20:00'), jan(5, '20:30'), false)];
    square.addTimecard('t1', jan(5, '17:00'), jan(5, '23:00'), { breaks, declared_cash_tip_money: usd(4000) });
    return square;
  }

  test('is written once, and the rest of the timecard stays, also when the answer is lost', async () => {
    await using square = await withTimecard();
    const before = structuredClone(square.timecards[0]);
    square.next('PUT', 'badGateway');
    expect(await square.declare('t1', 5500)).toEqual({ status: 'accepted' });
    expect(await square.declare('t1', 5500)).toEqual({ status: 'accepted' });
    expect(square.timecards).toEqual([{ ...before, version: 2, declared_cash_tip_money: usd(5500) }]);
  });

  test("does not undo a manager's edit made at the same moment", async () => {
    await using square = await withTimecard();
    square.next('PUT', () => square.change('t1', { end_at: jan(5, '22:00') }));
    expect(await square.declare('t1', 0)).toEqual({ status: 'accepted' });
    expect(square.timecards[0]).toMatchObject({ end_at: jan(5, '22:00'), declared_cash_tip_money: usd(0) });
  });

  test('is left undecided while the timecard keeps changing', async () => {
    await using square = await withTimecard();
    const touch = () => square.change('t1', {});
    square.next('PUT', touch, touch, touch);
    await expect(square.declare('t1', 5500)).rejects.toThrow('kept changing');
  });

  test("is rejected in Square's words, or because the timecard is gone", async () => {
    await using square = await withTimecard();
    square.refusal = 'Payroll has run.';
    expect(await square.declare('t1', 5500)).toEqual({ status: 'rejected', reason: 'Payroll has run.' });
    expect(await square.declare('gone', 5500)).toMatchObject({ reason: 'The timecard is no longer in Square.' });
  });
});

describe('the connection', () => {
  test('lists the team, with the owner as a manager', async () => {
    await using square = await open();
    expect(v.parse(v.array(FeedEmployee), await square.system().employees())).toMatchObject([
      { employeeRef: 'ana', email: 'ana@example.com', displayName: 'Ana Reyes', role: 'Server', payrollId: '1001' },
      { employeeRef: 'ben', active: true, manager: false, payrollId: null },
      { employeeRef: 'owner', email: '', displayName: 'Olga', active: false, manager: true },
    ]);
  });

  test('names a wrong location and a foreign currency', async () => {
    await using square = await open();
    await square.system().check();
    await expect(square.system({ locationId: 'X' }).check()).rejects.toThrow('HARBOR (Harbor Grill)');
    square.locations[1].currency = 'CAD';
    await expect(square.system().check()).rejects.toThrow('takes CAD');
  });

  test('takes empty answers, waits out throttling and names a time-out', async () => {
    await using square = await open();
    square.next('/payments', 'throttle', 'throttle');
    expect(await square.pull()).toEqual({});
    expect(square.exchanges.map(({ status }) => status)).toEqual([429, 429, 200, 200]);

    square.next('/timecards/search', 'timeOut');
    await expect(square.pull({ timeoutMs: 100 })).rejects.toThrow('Square timed out');
  });

  test('believes only a webhook signed for this address and body', async () => {
    await using square = await open();
    const webhook = square.webhook('https://tips.example.com/webhooks/square/1');
    const altered = [{}, { rawBody: '{}' }, { url: 'https://tips.example.com/other' }, { headers: {} }];
    const verdicts = altered.map((change) => square.system().isGenuine({ ...webhook, ...change }));
    expect(verdicts).toEqual([true, false, false, false]);
    expect(square.system({ webhookSecret: undefined }).isGenuine(webhook)).toBe(false);
  });
});
