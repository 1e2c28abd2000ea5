import * as v from 'valibot';

import { createIncrease, IncreaseVariables } from '../apps/server/src/processors/increase/index.ts';
import { startWorld } from '../apps/server/test/support/world.ts';
import { ana as anasId, ben as bensId } from '../apps/server/test/vendors/fakes/7shifts-objects.ts';
import { fakeSevenShifts } from '../apps/server/test/vendors/fakes/7shifts.ts';
import { banks, fakeIncrease, fundingAccountId, steps } from '../apps/server/test/vendors/fakes/increase.ts';
import { post } from '../apps/server/test/vendors/fakes/serve.ts';
import { fakeSquare } from '../apps/server/test/vendors/fakes/square.ts';
import { jan } from '../apps/server/test/vendors/pulling.ts';
import { test as base, expect, password } from './support/index.ts';

/** Time stands still on Thursday the 7th, the bank is Increase, and each test connects its own workplace. */
const test = base.extend({
  bank: [
    async ({ browserName: _ }, use) => {
      const bank = await fakeIncrease();
      await use(bank);
      await bank[Symbol.asyncDispose]();
    },
    { auto: true },
  ],
  async world({ bank }, use) {
    const processor = createIncrease(v.parse(IncreaseVariables, bank.env));
    const world = await startWorld({ settings: null, server: { processor } });
    await use(world);
    await world.close();
  },
});

test('a 7shifts punch reaches the screen with its pool, and cash goes back', async ({ page, world, signIn }) => {
  const vendor = await fakeSevenShifts(() => world.clock.now());
  const connect = (changes) => world.addWorkplace({ fundingAccountId, tipSystem: { ...vendor.config, ...changes } });
  await expect(connect({ token: 'wrong' })).rejects.toThrow('refused the token');
  const { workplaceId } = await connect({});

  vendor.addPunch(101, anasId, jan(5, '16:00'), jan(5, '23:00'), { tips: 4000 });
  vendor.addPunch(102, bensId, jan(5, '17:00'), jan(5, '23:00'));
  vendor.addResult('2027-01-05', anasId, 101, { cc_tips: 18_450, declared_tips: 4000, tip_in: 1845 });
  vendor.addResult('2027-01-05', bensId, 102, { tip_out: 1845 });
  const hook = `${world.url}/webhooks/7shifts/${workplaceId}?secret=${vendor.config.webhookSecret}`;
  expect(await post(hook, { headers: {}, rawBody: '{}' })).toBe(204);
  await world.settle();

  const ana = await signIn('ana');
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await expect(page.getByText('$206.05').last()).toBeVisible();
  await ana.post(`/shifts/${(await ana.read('/shifts')).items[0].id}/cash`, { cashTips: 5500 });
  await world.settle();
  await expect(page.getByText('$221.05').last()).toBeVisible();
  expect([vendor.punches[0].tips, await ana.available()]).toEqual([5500, 16_605]);
  await vendor[Symbol.asyncDispose]();
});

test("a Square payment's tip shows as it comes in, and moves no money before pooling", async ({
  page,
  world,
  signIn,
}) => {
  const square = await fakeSquare(() => world.clock.now());
  square.addTimecard('t0', jan(5, '16:00'), jan(5, '23:00'));
  square.addPayment('p0', jan(5, '19:00'), 9000);
  square.addTimecard('t1', jan(7, '10:00'), null);
  const { workplaceId } = await world.addWorkplace({ fundingAccountId, tipSystem: square.config });
  const ana = await signIn('ana');

  square.addPayment('p1', jan(7, '11:59'), 1275);
  const hook = `${world.url}/webhooks/square/${workplaceId}`;
  expect(await post(hook, square.webhook(hook))).toBe(204);
  await world.settle();
  await expect(page.getByText('$12.75').first()).toBeVisible();
  expect((await ana.read('/shifts')).items).toMatchObject([
    { inProgress: true },
    { net: 9000, provisional: 'beforePooling' },
  ]);
  expect(await ana.available()).toBe(0);
  await square[Symbol.asyncDispose]();
});

test('an Increase payout is paid, and then returned', async ({ page, world, bank, signIn }) => {
  await (await world.addWorkplace({ fundingAccountId })).shifts({ cardTips: 150_000 });
  const ana = await signIn('ana');
  expect((await ana.read('/destinations')).items).toEqual([]);
  const { body: account } = await ana.post('/destinations', {
    label: 'Checking',
    routingNumber: banks.achOnly,
    accountNumber: '987654321',
    password,
  });
  for (const screen of ['money', 'early-access']) {
    await page.goto(`/app/${screen}`);
    await expect(page.getByText(/^Checking/)).toBeVisible();
    await expect(page.getByText(/Company card/)).toHaveCount(0);
  }
  expect((await ana.takeEarly(100_001, account.id)).body.code).toBe('employer_funds_short');
  const { body: payout } = await ana.takeEarly(5000, account.id);
  await world.settle();
  await page.goto(`/app/payout/${payout.id}`);

  async function tell(step) {
    expect(await post(`${world.url}/webhooks/processor`, bank.advance(step))).toBe(204);
    await world.settle();
  }
  await tell(steps.settled);
  await expect(page.getByText('Paid', { exact: true }).first()).toBeVisible();
  await tell(steps.returned('R02', 'account_closed'));
  await expect(page.getByText(/closed/).first()).toBeVisible();
  expect([(await ana.read(`/payouts/${payout.id}`)).status, await ana.available()]).toEqual(['reversed', 150_000]);

  await world.advance(86_400_000);
  await world.tick();
  expect((await world.mails('office@example.com'))[0].text).toContain('Balance of the funding account: $950.00');
});
