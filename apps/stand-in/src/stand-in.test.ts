import { addDays, balanceOf, businessDayOf, paydayTermsOf, periodsFrom, shiftFigures } from '@tiptrack/core';
import { ShiftRecord } from '@tiptrack/core/feed';
import { WorkplaceSettings } from '@tiptrack/core/settings';
import * as v from 'valibot';
import { expect, onTestFinished, test } from 'vitest';

import { recordsOf } from './day.ts';
import { startStandIn } from './index.ts';
import { distribute, divide, percentOf } from './pools.ts';
import { venues } from './venues.ts';

test('pennies go by largest remainder', () => {
  expect(divide(100, [1, 1, 1])).toEqual([34, 33, 33]);
  expect(divide(1003, [49, 51])).toEqual([491, 512]);
  expect(divide(50_000, [3, 3, 3, 1])).toEqual([15_000, 15_000, 15_000, 5000]);
  expect(percentOf(1548, 2)).toBe(31);
});

test('a pot goes to roles by percent, and then by hours', () => {
  const receivers = ['Host', 'Runner', 'Busser', 'Busser'].map((role) => ({ role, hours: 5 }));
  const shares = distribute(7500, { basis: 'hours', targetShares: { Host: 20, Runner: 30, Busser: 50 } }, receivers);
  expect(shares.map(({ amount }) => amount)).toEqual([1500, 2250, 1875, 1875]);
});

async function open(options = {}) {
  const standIn = await startStandIn({
    venue: 'restaurant',
    reviewMs: 0,
    now: () => new Date('2027-01-06T18:00Z'),
    ...options,
  });
  onTestFinished(() => standIn.close());
  const { url, token } = standIn.workplaceFile.tipSystem;
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  let cursor = '';
  async function pull() {
    const page = await (await fetch(`${url}/shifts?cursor=${cursor}`, { headers })).json();
    cursor = page.cursor;
    return [...page.items.map((item) => v.parse(ShiftRecord, item)), ...(page.hasMore ? await pull() : [])];
  }
  const edit = (shiftId, cashTips) =>
    fetch(`${url}/shifts/${shiftId}/cash`, {
      method: 'POST',
      headers,
      body: JSON.stringify({ editId: `edit ${cashTips}`, cashTips }),
    });
  return { standIn, pull, edit };
}

test('a year of sound records, whose pools neither make nor lose a cent', async () => {
  const days = Map.groupBy(await (await open()).pull(), ({ date }) => date);
  expect(days.size).toBe(366);
  for (const records of days.values()) {
    const pooled = records.flatMap(({ lines }) => lines).filter(({ ruleId }) => ruleId);
    expect(pooled.reduce((total, { amount }) => total + amount, 0)).toBe(0);
  }
});

test('a cash edit is reviewed, and the pools follow it', async () => {
  const { pull, edit } = await open();
  const shiftId = 's_2027-01-05_e_ana';
  await pull();
  expect((await edit(shiftId, 200_000)).status).toBe(422);

  await edit(shiftId, 90_000);
  await expect
    .poll(pull)
    .toMatchObject([{ shiftId, cashEdit: { status: 'rejected', reason: expect.stringContaining('quarter') } }]);

  await edit(shiftId, 9900);
  await expect.poll(pull).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        shiftId,
        cashTips: 9900,
        cashEdit: { editId: 'edit 9900', status: 'applied', reason: null },
      }),
      expect.objectContaining({ employeeRef: 'e_marcus' }),
    ]),
  );
});

test('on every day of a year the server is on shift, with more than $50 available', async () => {
  const { tipSystem: _, ...file } = (await open()).standIn.workplaceFile;
  const settings = v.parse(WorkplaceSettings, file);
  const shiftOn = (date, isOpen) => {
    const memory = {
      liveDays: isOpen ? { [date]: { openedAt: `${date}T20:00Z`, checks: [] } } : {},
      cashTips: {},
      cashEdits: {},
    };
    return recordsOf(venues.restaurant, memory, date, isOpen).filter(({ employeeRef }) => employeeRef === 'e_ana');
  };

  for (let days = 0; days < 365; days++) {
    const now = new Date(Date.parse('2027-01-06T18:00Z') + days * 86_400_000);
    const today = businessDayOf(now, settings);
    const periods = periodsFrom(settings.startsOn, today, settings).filter(
      ({ end }) => paydayTermsOf(end, settings).cutoffAt > now,
    );
    const shifts = [1, 2, 3, 4]
      .flatMap((back) => shiftOn(addDays(today, -back), false))
      .filter(({ date }) => date >= periods[0].start)
      .map((record) => ({ date: record.date, ...shiftFigures({ ...record, paidFromDrawer: null }, 'cash') }));

    expect(shiftOn(today, true)).toMatchObject([{ status: 'open' }]);
    expect(
      balanceOf({ periods, shifts, draws: [], drawn: 0, late: 0 }, { today, limitPercent: 100 }).available,
    ).toBeGreaterThan(5000);
  }
});
