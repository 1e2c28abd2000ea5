import { codeMailedBy } from '../apps/server/test/support/people.ts';
import { button, expect, expectAccessible, password, submitSignIn, test } from './support/index.ts';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const homeTab = (page) => page.getByRole('tab', { name: 'Home' });
const stored = (page) =>
  page.evaluate(() => ({
    ...Object.fromEntries(Object.entries(localStorage)),
    ...Object.fromEntries(Object.entries(sessionStorage)),
  }));
const refreshCookie = async (context) => (await context.cookies()).find(({ name }) => name === 'tiptrack_refresh');

async function openSettings(page) {
  await button(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

test('Sign In says what is wrong beside the form', async ({ page, context, world }) => {
  const ana = await world.signUp('ana');
  await page.goto('/app/');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText([/^Enter an e-mail address/, 'Enter your password.']);
  await submitSignIn(page, ana.email, 'not her password');
  await expect(page.getByRole('alert')).toHaveText(/^Wrong credentials/);

  await context.setOffline(true);
  await submitSignIn(page, ana.email);
  await expect(page.getByRole('alert')).toHaveText(/^No connection/);
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(homeTab(page)).toBeVisible();
});

test('an account is made in Spanish with the mailed code', async ({ page, world }) => {
  await page.goto('/app/');
  await page.getByRole('radio', { name: 'Español' }).click();
  await button(page, 'Crear cuenta').click();
  await field(page, 'Tu nombre').fill('Ana Reyes');
  await field(page, 'Correo electrónico').fill(' Ana@Example.com');
  await expectAccessible(page);
  const code = await codeMailedBy(world, 'ana@example.com', () => button(page, 'Enviar código').click());

  await field(page, 'Código').fill(code === '000000' ? '111111' : '000000');
  await field(page, 'Contraseña nueva').fill(password);
  await button(page, 'Crear cuenta').click();
  await expect(page.getByRole('alert')).toHaveText('Ese código es incorrecto o ya venció.');
  await expectAccessible(page);
  await field(page, 'Código').fill(code);
  await button(page, 'Crear cuenta').click();

  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  expect((await world.mails('ana@example.com'))[0].subject).toMatch(/código/i);
});

test('a forgotten password is reset with the mailed code', async ({ page, world }) => {
  const { email } = await world.signUp('ana');
  await page.goto('/app/');
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot password?').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Code').fill(await codeMailedBy(world, email, () => button(page, 'Send code').click()));
  await field(page, 'New password').fill('a different password');
  await button(page, 'Save and sign in').click();

  await expect(homeTab(page)).toBeVisible();
  expect((await world.nobody.post('/auth/login', { email, password })).status).toBe(401);
});

test('the lock takes the password, and Sign out on it leaves nothing (acceptance check 4)', async ({
  page,
  context,
  world,
  signIn,
}) => {
  await world.shifts({ cardTips: 18_450 });
  await signIn('ana');
  await openSettings(page);
  await page.getByRole('switch', { name: 'Password lock' }).click();
  await page.goto('/app/shifts');
  await field(page, 'Password').fill(password);
  expect(await page.content()).not.toContain('184.50');
  await button(page, 'Unlock').click();
  await expect(page.getByRole('tab', { name: 'Shifts', selected: true })).toBeVisible();

  await page.reload();
  for (const guess of ['one', 'two', 'three']) {
    await field(page, 'Password').fill(guess);
    await Promise.all([page.waitForResponse('**/auth/confirm'), button(page, 'Unlock').click()]);
    await expect(page.getByRole('alert')).toHaveText('That isn’t your password.');
  }
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).toEqual({});
  expect(await refreshCookie(context)).toBeUndefined();
});

test('scripts cannot read the refresh token, yet it renews the sign-in', async ({ page, world, signIn }) => {
  await signIn('ana');
  const cookie = await refreshCookie(page.context());
  expect(cookie.httpOnly).toBe(true);
  expect(JSON.stringify(await stored(page))).not.toContain(cookie.value);

  await world.advance(16 * 60_000);
  await world.shifts({ cardTips: 4321 });
  await page.reload();
  await expect(page.getByText('$43.21').first()).toBeVisible();
  expect((await refreshCookie(page.context())).value).not.toBe(cookie.value);
});

test('an offline sign-out holds in every tab, and reaches the server later', async ({ page, world, signIn }) => {
  await signIn('ana');
  const { value: refreshToken } = await refreshCookie(page.context());
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/');
  await expect(homeTab(otherTab)).toBeVisible();

  await page.context().route('**/auth/logout*', (route) => route.abort());
  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(otherTab, 'Sign in')).toBeVisible();
  expect(Object.keys(await stored(page))).toEqual(['tiptrack-sign-out-owed']);

  await page.context().unrouteAll();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).toEqual({});
  expect((await world.nobody.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('Settings saves the language and notifications, and sends a message for help', async ({ page, world, signIn }) => {
  const ana = await signIn('ana');
  await openSettings(page);
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(() => ana.read('/me')).toMatchObject({ notificationsEnabled: false });

  await button(page, 'Help').click();
  await field(page, 'Your message').fill('Where is <b>my</b> card?');
  await expectAccessible(page);
  await button(page, 'Send').click();
  await expect(page.getByText('Your message was sent.')).toBeVisible();
  await expect
    .poll(async () => (await world.mails('office@example.com')).at(-1)?.text)
    .toContain('Where is <b>my</b> card?');

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expect.poll(() => ana.read('/me')).toMatchObject({ locale: 'es' });
});

test('Settings signs out other devices, changes the password and deletes the account', async ({
  page,
  world,
  signIn,
}) => {
  const { email } = await signIn('ana');
  const logIn = (typed) => world.nobody.post('/auth/login', { email, password: typed });
  const { refreshToken } = (await logIn(password)).body;
  await openSettings(page);
  await button(page, 'Sign out other devices').click();
  await button(page, 'Sign them out').click();
  await expect(page.getByText('Your other devices are signed out.')).toBeVisible();
  expect((await world.nobody.post('/auth/refresh', { refreshToken })).status).toBe(401);

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(password);
  await field(page, 'New password').fill('a different password');
  await expectAccessible(page);
  await button(page, 'Change password').click();
  await expect(page.getByText('Your password was changed.')).toBeVisible();

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill(password);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('That isn’t your password.');
  await expectAccessible(page);
  await field(page, 'Password').fill('a different password');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await logIn('a different password')).status).toBe(401);
});
