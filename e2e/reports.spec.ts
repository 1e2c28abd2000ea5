import { readFile } from 'node:fs/promises';

import { button, expect, expectAccessible, test, untilSaved } from './support/index.ts';

/** Today's, since yesterday may be in another month or year. */
const tonight = (job, fields) => ({ date: job.date(), hours: 5, ...fields });

async function open(page, name) {
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await button(page, name).click();
}

async function download(page, within, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(within, name).click()]);
  return readFile(await file.path(), 'utf8');
}

test('insights show rates, the last period and a calendar that leads to the shift', async ({ page, world, signIn }) => {
  await world.shifts(tonight(world, { cardTips: 20_000, sales: 100_000 }), {
    date: world.date(-7),
    hours: 5,
    cardTips: 10_000,
    role: 'Bartender',
  });
  await signIn('ana');
  await open(page, 'Insights');
  for (const words of ['$30.00', '$100.00 more']) await expect(page.getByText(words, { exact: true })).toBeVisible();
  for (const name of ['Bartender: $20.00, 1 shift', ': 20%, 1 shift'])
    await expect(page.getByRole('img', { name })).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('button', { name: /^\w+, \w+ \d+: \$200\.00$/ })
    .last()
    .click();
  await expect(page).toHaveURL(/\/shift\//);
});

test('tax records add up two jobs, and each file downloads', async ({ page, world, signIn }) => {
  const owl = await world.addWorkplace({ name: 'Night Owl' });
  await world.shifts(tonight(world, { cardTips: 20_000, lines: [{ kind: 'serviceCharge', amount: 3300 }] }));
  owl.feed.employees[0].active = false;
  await owl.shifts(tonight(owl, { cashTips: 4550 }));
  const ana = await signIn('ana');
  await open(page, 'Tax records');
  for (const words of ['$245.50', '$33.00', 'You no longer work here'])
    await expect(page.getByText(words, { exact: true }).last()).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Remind me each month' }).click();
  await page.getByRole('button', { name: 'Your address' }).click();
  await page.getByRole('textbox', { name: 'Your address' }).fill('12 Calle Peña');
  await button(page, 'Save').click();
  await expect.poll(() => ana.read('/me')).toMatchObject({ address: '12 Calle Peña', taxReminderEnabled: true });

  for (const record of ['The year’s summary', 'Daily tip record']) {
    expect(await download(page, page, `${record}, CSV`)).toMatch(
      /200\.00.*Harbor Grill.*45\.50.*Night Owl.*Calle Peña/s,
    );
    expect(await download(page, page, `${record}, PDF`)).toMatch(/^%PDF/);
  }
  await page.getByRole('button', { name: /\$45\.50.*So far/ }).click();
  expect(await download(page, page, 'Report to your employer, CSV')).toMatch(
    /^[^\n]*\n[^\n]*45\.50[^\n]*Night Owl[^\n]*\n$/,
  );
  expect(await download(page, page, 'Report to your employer, PDF')).toMatch(/^%PDF/);
});

test('insights and tax records that were seen once are read offline, after a restart', async ({
  page,
  context,
  world,
  signIn,
}) => {
  await world.shifts(tonight(world, { cardTips: 20_000, lines: [{ kind: 'serviceCharge', amount: 3300 }] }));
  await signIn('ana');
  const figures = { Insights: [/^\$40\.00$/, /^\$233\.00 from 1 shift/], 'Tax records': [/^\$200\.00$/, /^\$33\.00$/] };
  async function read(name) {
    await open(page, name);
    for (const figure of figures[name]) await expect(page.getByText(figure).last()).toBeVisible();
  }
  for (const name of Object.keys(figures)) {
    await read(name);
    await button(page, 'Back').click();
  }
  await untilSaved(page, '"allJobs"');

  // A browser needs the page itself, which a phone has installed.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Shifts' })).toBeVisible();
  await context.setOffline(true);
  const banner = page.getByText(/^Offline · Updated/).filter({ visible: true });
  await read('Insights');
  await expect(banner).toBeVisible();
  await button(page, 'Back').click();
  await read('Tax records');
  await expect(banner).toBeVisible();
  await expect(button(page, 'Daily tip record, PDF')).toBeDisabled();
});
