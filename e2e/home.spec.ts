import { expect, expectAccessible, test } from './support/index.ts';

const handle = (page, widget) => page.getByRole('button', { name: new RegExp(`^Move ${widget},`) });
const firstWidget = (page) => page.getByRole('heading', { level: 2 }).first();

test('a widget dragged to the top is still there after a restart (acceptance check 11)', async ({ page, signIn }) => {
  await page.setViewportSize({ width: 390, height: 1200 });
  const ana = await signIn('ana');

  // A handle takes no drag until the widgets have been measured.
  await expect(async () => {
    await page.mouse.up();
    await handle(page, 'Next payday').hover();
    const top = await handle(page, 'Today').boundingBox();
    await page.mouse.down();
    await page.mouse.move(top.x + top.width / 2, top.y, { steps: 30 });
    await expect
      .poll(async () => (await handle(page, 'Today').boundingBox()).y, { timeout: 2000 })
      .toBeGreaterThan(top.y);
  }).toPass();
  await page.mouse.up();

  await expect.poll(async () => (await ana.read('/layout')).order[0]).toBe('payday');
  await page.reload();
  await expect(firstWidget(page)).toHaveText('Next payday');
});

test('an order changed by keyboard while offline reaches the server later', async ({ page, context, signIn }) => {
  const ana = await signIn('ana');
  await context.setOffline(true);
  await expect(page.getByText(/^Offline · Updated/)).toBeVisible();

  await handle(page, 'Today').press('ArrowDown');
  await expect(firstWidget(page)).toHaveText('Period take-home');

  await context.setOffline(false);
  await expect.poll(async () => (await ana.read('/layout')).order.slice(0, 2)).toEqual(['takeHome', 'today']);
});

test('a tip shows when its webhook arrives, beside take-home and not in it', async ({ page, world, signIn }) => {
  await world.shifts({ cardTips: 10_000 }, { shiftId: 'tonight', date: world.date(), status: 'open' });
  await signIn('ana');
  await expect(page.getByRole('button', { name: /^\$0\.00 In progress/ })).toBeVisible();

  const tips = [{ id: 't1', at: world.clock.now().toISOString(), amount: 1250 }];
  world.feed.put(world.record({ shiftId: 'tonight', cardTips: 1250, tips }));
  await world.webhook();

  await expect(page.getByText(/^New tip/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^\$100\.00 \+\$12\.50 in progress/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^\$12\.50 In progress Server · 1 tip/ }).click();
  await expect(page.getByRole('heading', { name: 'Tip by tip' })).toBeVisible();
});

test("a bar gives its day's exact amount and leads to that day's shifts", async ({ page, world, signIn }) => {
  const date = world.date(-2);
  await world.shifts({ date, cardTips: 6000 }, { date, cardTips: 14_001, role: 'Bartender' }, { cardTips: 5000 });
  await signIn('ana');
  await expect(page.getByRole('radio', { name: /\$250\.01/ })).toBeChecked();

  await page.getByRole('button', { name: /: \$200\.01$/ }).click();
  await page.getByRole('button', { name: /See 2 shifts \$200\.01/ }).click();

  await expect(page.getByRole('button', { name: /gross/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /Bartender \$140\.01 net/ })).toBeVisible();
  await expectAccessible(page);
});

test('at 320 points wide, each bar and each day of the calendar fits a thumb', async ({ page, world, signIn }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await world.shifts({ date: world.date(), cardTips: 6000 });
  await signIn('ana');
  async function expectDaysToFit(count) {
    const days = page.getByRole('button', { name: /^\w+, \w+ \d+: / });
    await expect(days).toHaveCount(count);
    for (const day of await days.all()) {
      await day.scrollIntoViewIfNeeded();
      await expect(day).toBeInViewport({ ratio: 0.99 });
      expect((await day.boundingBox()).width).toBeGreaterThanOrEqual(44);
    }
    await expectAccessible(page);
  }
  await expectDaysToFit(7);
  await page.goto('/app/insights');
  await expectDaysToFit(1);
});

test('Home and Shifts share the period, and a restart returns to the current one', async ({ page, world, signIn }) => {
  await world.shifts({ date: world.date(-7), cardTips: 7700 });
  await signIn('ana');
  await expect(page.getByText('No shifts in this period yet.')).toBeVisible();

  await page.getByRole('button', { name: /^This pay period/ }).click();
  await expect(page.getByRole('radio', { name: /\$77\.00/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /\$77\.00/ }).click();
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await expect(page.getByRole('button', { name: /\$77\.00 net/ })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: /^This pay period/ })).toBeVisible();
});

test('each job has its own figures, and one that was left keeps them', async ({ page, world, signIn }) => {
  await world.shifts({ cardTips: 10_000 });
  const bar = await world.addWorkplace({ name: 'The Copper Still' });
  await bar.shifts({ cardTips: 4200 });
  await signIn('ana');
  bar.feed.employees[0].active = false;
  await bar.sync();

  await page.getByRole('button', { name: 'Harbor Grill, switch workplace' }).click();
  await expect(page.getByRole('radio', { name: /The Copper Still.*You left this job/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /The Copper Still/ }).click();

  await expect(page.getByText('You no longer work at The Copper Still')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get paid early' })).toHaveCount(0);
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await expect(page.getByRole('button', { name: /gross/ })).toHaveText([/\$42\.00 net/]);
});

test('figures that are not live, or cannot be refreshed, say how old they are', async ({ page, world, signIn }) => {
  await world.shifts({ cardTips: 10_000 });
  await world.db.updateTable('workplaces').set({ live: false, tipsThrough: '2025-01-12' }).execute();
  await signIn('ana');
  await expect(page.getByText('Tips through Jan 12')).toBeVisible();

  await page.route('**/home?*', (route) => route.fulfill({ status: 503 }));
  await world.shifts({ shiftId: 's1', cardTips: 10_500 });
  await expect(page.getByText(/^Can’t reach Tiptrack · Updated/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^\$100\.00 Closed shifts/ })).toBeVisible();

  // Held back, so that a live update cannot take Retry away before it is tapped.
  const tapped = Promise.withResolvers();
  await page.route('**/home?*', (route) => tapped.promise.then(() => route.continue()));
  await page.getByRole('button', { name: 'Retry' }).click();
  tapped.resolve();
  await expect(page.getByRole('button', { name: /^\$105\.00 Closed shifts/ })).toBeVisible();
});
