import config from '../playwright.config.ts';
import { button, expect, password, submitSignIn, test } from './support/index.ts';

const { launchOptions } = config.use;
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--no-proxy-server', '--host-resolver-rules=MAP kitchen.test 127.0.0.1'],
  },
});

test('a payout works on a plain-HTTP origin that is not localhost', async ({ page, world }) => {
  await world.shifts({ cardTips: 8000 });
  const ana = await world.signUp('ana');
  const app = `${world.url.replace('127.0.0.1', 'kitchen.test')}/app`;
  await page.goto(`${app}/`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await submitSignIn(page, ana.email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.goto(`${app}/early-access`);
  await button(page, '$50').click();
  await button(page, 'Confirm').click();
  await page.getByRole('dialog').getByRole('textbox').fill(password);
  await button(page, 'Continue').click();
  await expect(page.getByRole('listitem')).toHaveText([/^Requested/, /^Processing/, /^Paid/]);
  expect(await ana.available()).toBe(3000);
});

test('the browser finds a manifest, with icons that load, for adding the app to the home screen', async ({ page }) => {
  await page.goto('/app/sign-in');
  const browser = await page.context().newCDPSession(page);
  const { url, errors, data } = await browser.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ start_url: '/app/', display: 'standalone', icons: [{}, {}] });
  for (const { src, type } of manifest.icons)
    expect((await page.request.get(new URL(src, url).href)).headers()['content-type']).toBe(type);
});
