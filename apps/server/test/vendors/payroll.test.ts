import { expect, onTestFinished, test } from 'vitest';

import { startWorld } from '../support/world.ts';
import { ana, ben, host, mia } from './fakes/7shifts-objects.ts';
import { fakeSevenShifts } from './fakes/7shifts.ts';
import { fakeSquare, serviceCharge } from './fakes/square.ts';
import { jan } from './pulling.ts';

/** The whole server at noon on Thursday the 7th, with a workplace on the vendor's fake. */
async function serverOn(fake, settings = {}) {
  const world = await startWorld({ settings: null });
  const vendor = await fake(() => world.clock.now());
  onTestFinished(async () => {
    await world.close();
    await vendor[Symbol.asyncDispose]();
  });
  const workplace = await world.addWorkplace({ ...settings, tipSystem: { ...vendor.config, historyDays: 0 } });

  /** Syncs, and gives the first week's tips, service charges and paycheck of each person. */
  async function payroll() {
    expect((await workplace.sync()).error).toBeNull();
    const { items, shiftsLeftOut } = await world.run('payroll', { period: '2027-01-04' });
    const figures = items.map((item) => [item.employeeRef, [item.tips, item.serviceCharges, item.paycheck]]);
    return { ...Object.fromEntries(figures), shiftsLeftOut };
  }
  return { world, vendor, workplace, payroll, listing: () => world.run('workplace list', { json: false }) };
}

test('7shifts: a role in no pool is paid, pooled gratuity is wages, and a doubt is left out aloud', async () => {
  const { world, vendor, workplace, payroll, listing } = await serverOn(fakeSevenShifts, {
    paidOnShift: 'cashAndTipOuts',
  });
  vendor.pools[0].tip_pool_contributions.push({ source: 'AUTO_GRATUITY' });
  vendor.addPunch(101, ana, jan(5, '16:00'), jan(5, '23:00'));
  vendor.addPunch(102, ben, jan(5, '17:00'), jan(5, '23:00'));
  vendor.addPunch(103, mia, jan(5, '17:00'), jan(5, '22:00'), { role_id: host });
  vendor.addResult('2027-01-05', ana, 101, { cc_tips: 18_450, auto_grat_tips: 3500, tip_in: 2195 });
  vendor.addResult('2027-01-05', ben, 102, { tip_out: 2195 });
  vendor.wages[103] = null;
  expect(await payroll()).toMatchObject({ shiftsLeftOut: 1 });
  expect(await listing()).toContain('Shift 103 of user 3 is held back');

  vendor.wages[103] = { credit_card_tips: 1999 };
  const paid = { 1: [16_605, 3150, 21_950], 2: [1845, 350, 0], 3: [1999, 0, 1999], shiftsLeftOut: 0 };
  expect(await payroll()).toEqual(paid);
  expect(await listing()).not.toContain('held back');

  // Ben had his share in cash, whatever the terms of later weeks.
  world.clock.set(jan(11, '12:00'));
  await workplace.update({ paidOnShift: 'cash' });
  expect(await payroll()).toEqual(paid);
});

test("Square: gratuities and external tips are paid, and the operator hears of what is nobody's", async () => {
  const { world, vendor, payroll, listing } = await serverOn(fakeSquare, { noPools: true });
  vendor.addTimecard('t1', jan(5, '17:00'), jan(5, '23:00'));
  vendor.addPayment('card', jan(5, '19:00'), 1000);
  vendor.addOrder('o1', ['card'], [serviceCharge(700)]);
  vendor.addPayment('external', jan(5, '20:00'), 200, { source_type: 'EXTERNAL' });
  vendor.addPayment('cash', jan(5, '21:00'), 30, { source_type: 'CASH' });
  vendor.addPayment('online', jan(5, '21:00'), 450, { team_member_id: undefined });

  expect(await payroll()).toEqual({ ana: [1230, 700, 1900], shiftsLeftOut: 0 });
  expect(await listing()).toMatch(/tips of 2027-01-05: \$4\.50 .*online/);
  await world.run('payroll', { period: '2027-01-05' });
  expect(world.warnings).toContainEqual(expect.stringMatching(/^Check the tips of 2027-01-05: \$4\.50/));
});

test('Square: a tip is paid once after its timecard is deleted or moved', async () => {
  const { world, vendor, payroll } = await serverOn(fakeSquare, { noPools: true });
  vendor.addTimecard('night', jan(7, '22:00'), jan(8, '06:00'));
  vendor.addPayment('p1', jan(8, '05:00'), 1000);
  vendor.addTimecard('lunch', jan(4, '11:00'), jan(4, '14:00'));
  vendor.addPayment('p2', jan(4, '12:00'), 200);
  world.clock.set(jan(10, '12:00'));
  expect((await payroll()).ana).toEqual([1200, 0, 1200]);

  vendor.deleteTimecard('night');
  expect((await payroll()).ana).toEqual([1200, 0, 1200]);
  vendor.change('lunch', { start_at: jan(9, '11:00'), end_at: jan(9, '14:00') });
  expect((await payroll()).ana).toEqual([1200, 0, 1200]);
});

test('Square: a tip that waited for its employee is paid once, though it changed shifts meanwhile', async () => {
  const { world, vendor, payroll } = await serverOn(fakeSquare, { noPools: true });
  vendor.addPayment('p1', jan(4, '19:00'), 1000, { team_member_id: 'cy' });
  await payroll();
  vendor.addTimecard('t1', jan(4, '17:00'), jan(4, '23:00'), { team_member_id: 'cy' });
  world.clock.set(jan(7, '12:20'));
  await payroll();

  vendor.team.push({ id: 'cy', given_name: 'Cy', status: 'ACTIVE' });
  expect((await payroll()).cy).toEqual([1000, 0, 1000]);
});
