import { button, expect, expectAccessible, submitSignIn, test, untilSaved } from './support/index.ts';

const homeTab = (page) => page.getByRole('tab', { name: 'Home' });

/** Ana on Home, with her $184.50 saved for the next launch. */
async function saveHome({ page, world, signIn }) {
  await world.shifts({ cardTips: 18_450 });
  await signIn('ana');
  await untilSaved(page, '18450');
}

test('a clean install signs in to the current pay period (acceptance check 1)', async ({ page, world }) => {
  await world.shifts({ cardTips: 18_450 }, { date: world.date(-7), cardTips: 99_900 });
  const ana = await world.signUp('ana');
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await submitSignIn(page, ana.email);

  await expect(page.getByText('$184.50').first()).toBeVisible();
  await expect(page.getByText('$999.00')).toBeHidden();
});

test('someone with no workplace is told what to do, and moves on once linked (acceptance check 2)', async ({
  page,
  world,
}) => {
  const dee = await world.signUp('dee');
  // With no live updates, only the button can find the link.
  await page.route('**/events', (route) => route.abort());
  await page.goto('/app/');
  await submitSignIn(page, dee.email);
  await expect(page.getByText('dee@example.com')).toBeVisible();
  await expect(button(page, 'Sign out')).toBeVisible();
  await button(page, 'Check again').click();
  await expect(page.getByText(/^Not linked yet/)).toBeVisible();
  await expectAccessible(page);

  world.feed.employees.push({ employeeRef: 'dee', email: dee.email, displayName: 'Dee', role: 'Host', active: true });
  await world.sync();
  await button(page, 'Check again').click();
  await expect(homeTab(page)).toBeVisible();
});

test('Loading gives up after 15 seconds, and Retry reaches Home (acceptance check 3)', async ({ page, world }) => {
  const ana = await world.signUp('ana');
  await page.route(/\/(home|events)(\?|$)/, () => {});
  await page.goto('/app/');
  await submitSignIn(page, ana.email);
  await expect(page.getByRole('heading', { name: 'Loading your tips' })).toBeVisible();
  await expectAccessible(page);

  await expect(page.getByText('The connection is too slow. Try again.')).toBeVisible({ timeout: 25_000 });
  await expectAccessible(page);
  await page.route(/\/home(\?|$)/, (route) => route.continue());
  await button(page, 'Retry').click();
  await expect(homeTab(page)).toBeVisible();
});

test('a returning user sees the saved Home before the server answers, and needs no refresh', async ({
  page,
  world,
  signIn,
}) => {
  await saveHome({ page, world, signIn });

  const asked = [];
  await page.route(/\/(home|auth\/\w+)(\?|$)/, (route) => void asked.push(new URL(route.request().url()).pathname));
  await page.reload();
  await expect(page.getByText('$184.50').first()).toBeVisible();
  await expect.poll(() => [...new Set(asked)]).toEqual(['/home']);
});

test('the first answer fills Home, and what changed before the stream opened follows', async ({
  page,
  world,
  signIn,
}) => {
  await saveHome({ page, world, signIn });
  await page.goto('about:blank');
  await world.shifts({ shiftId: 's1', cardTips: 20_000 });
  const [homes, streams] = [[], []];
  await page.route(/\/home(\?|$)/, (route) => void homes.push(route));
  await page.route('**/events', (route) => void streams.push(route));
  await page.goto('/app/');
  await expect.poll(() => [homes.length, streams.length]).toEqual([1, 1]);

  const first = await homes[0].fetch();
  await world.shifts({ shiftId: 's1', cardTips: 21_000 });
  await Promise.all([page.waitForResponse('**/events'), streams[0].continue()]);
  await homes[0].fulfill({ response: first });
  await expect(page.getByText('$200.00').first()).toBeVisible();

  await expect.poll(() => homes.length).toBeGreaterThan(1);
  await page.route(/\/home(\?|$)/, (route) => route.continue());
  for (const route of homes.slice(1)) await route.continue();
  await expect(page.getByText('$210.00').first()).toBeVisible();
});

test('a launch with an expired token fills Home from one round trip', async ({ page, world, signIn }) => {
  await saveHome({ page, world, signIn });
  await page.goto('about:blank');
  await world.shifts({ shiftId: 's1', cardTips: 20_000 });
  await page.clock.install({ time: Date.now() + 15 * 60_000 });
  await page.route(/\/home(\?|$)/, () => {});
  await page.goto('/app/');
  await expect(page.getByText('$200.00').first()).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('tiptrack-access'))).not.toContain('overview');
});

test.describe('on a phone set to Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("the time of the last update is the workplace's", async ({ page, context, world, signIn }) => {
    const now = new Date(new Date().setSeconds(0));
    await page.clock.install({ time: now });
    await saveHome({ page, world, signIn });
    await context.setOffline(true);
    const inChicago = now.toLocaleTimeString('en-US', { timeZone: 'America/Chicago', timeStyle: 'short' });
    await expect(page.getByText(/ · Updated/).first()).toContainText(inChicago);
  });
});

test('a 503 shows the saved figures with Retry', async ({ page, world, signIn }) => {
  await saveHome({ page, world, signIn });
  let isDown = true;
  await page.route('**/events', (route) => route.fulfill({ status: 503 }));
  await page.route(/\/home(\?|$)/, (route) => (isDown ? route.fulfill({ status: 503 }) : route.continue()));
  await page.reload();
  await expect(page.getByText(/^Can’t reach Tiptrack · Updated/)).toBeVisible();
  await expect(page.getByText('$184.50').first()).toBeVisible();

  isDown = false;
  await button(page, 'Retry').click();
  await expect(page.getByText(/^Can’t reach Tiptrack/)).toBeHidden();
});

test('a refresh that times out keeps the sign-in and the figures, and the next one renews it', async ({
  page,
  world,
  signIn,
}) => {
  await saveHome({ page, world, signIn });
  await page.route('**/auth/refresh*', () => {});
  await world.advance(16 * 60_000);
  // The browser's own timer ends the request, and no fake clock moves that.
  const timedOut = page.waitForEvent('requestfailed', (request) => request.url().includes('/auth/refresh'));
  await page.reload();
  await timedOut;
  await expect(page.getByText(/^Can’t reach Tiptrack · Updated/)).toBeVisible();
  await expect(page.getByText('$184.50').first()).toBeVisible();

  await world.shifts({ shiftId: 's1', cardTips: 20_000 });
  await page.route('**/auth/refresh*', (route) => route.continue());
  await page.reload();
  await expect(page.getByText('$200.00').first()).toBeVisible();
});

test('with no event stream, the poll brings a new tip', async ({ page, world, signIn }) => {
  await page.route('**/events', (route) => route.abort());
  await page.clock.install();
  await signIn('ana');
  await world.shifts({ cardTips: 4321 });
  await page.clock.fastForward(15_000);
  await expect(page.getByText('$43.21').first()).toBeVisible();
});

test('a link to nowhere leads back', async ({ page }) => {
  await page.goto('/app/no-such-screen');
  await expect(page.getByText('There’s nothing at this link')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go to Home').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
