import { button, expect, expectAccessible, password, submitSignIn, test } from './support/index.ts';

const payoutsOf = async (client) => (await client.read('/payouts')).items;
const isPayoutRequest = (url) => url.pathname === '/payouts';
const bank = { label: 'Checking', routingNumber: '021000021', password };

/** Ana on the Money tab, with $80 available. */
async function openMoney({ page, world, signIn }) {
  await world.shifts({ cardTips: 8000, cashTips: 4000 });
  const ana = await signIn('ana');
  await page.getByRole('tab', { name: 'Money' }).click();
  await expectAvailable(page, '$80.00');
  return ana;
}

const expectAvailable = (page, amount) =>
  expect(page.getByText(`Available now${amount}`).filter({ visible: true })).toBeVisible();

async function startEarlyAccess(page, typed) {
  await button(page, 'Get paid early').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(typed);
}

/** Taps that land before the next render. */
const tapTimes = (target, times) =>
  target.evaluate((element, count) => Array.from({ length: count }, () => element.click()).length, times);

async function confirm(page, taps = 1) {
  await expect(button(page, 'Confirm')).toBeEnabled();
  await tapTimes(button(page, 'Confirm'), taps);
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(password);
  await tapTimes(button(dialog, 'Continue'), taps);
}

test('more than is available cannot be confirmed (acceptance check 7)', async ({ page, world, signIn }) => {
  await openMoney({ page, world, signIn });
  await startEarlyAccess(page, '100');
  await expect(page.getByRole('alert')).toContainText('Exceeds available');
  await expect(button(page, 'Confirm')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Max').click();
  await expect(page.getByRole('textbox')).toHaveValue('80.00');
  await expect(button(page, 'Confirm')).toBeEnabled();
});

for (const { dollars, taps, left } of [
  { dollars: 50, taps: 2, left: '$30.00' },
  // Here the balance could not hide a second payout.
  { dollars: 10, taps: 4, left: '$70.00' },
]) {
  test(`${taps} taps on $${dollars} make one payout (acceptance check 8)`, async ({ page, world, signIn }) => {
    const ana = await openMoney({ page, world, signIn });
    await startEarlyAccess(page, String(dollars));
    await confirm(page, taps);

    await expect(page.getByRole('listitem')).toHaveText([/^Requested/, /^Processing/, /^Paid/]);
    await button(page, 'Back').click();
    await expectAvailable(page, left);
    await expect(page.getByRole('button', { name: /^To Company card/ })).toHaveText([/Paid$/]);
    expect(await payoutsOf(ana)).toHaveLength(1);
  });
}

test('a payout whose answer is lost is found after a restart, and not made again', async ({ page, world, signIn }) => {
  const ana = await openMoney({ page, world, signIn });
  await startEarlyAccess(page, '10');
  await page.route(isPayoutRequest, async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await confirm(page);
  await expect(page.getByText('No answer about your $10.00').filter({ visible: true })).toBeVisible();
  await confirm(page);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect(page.getByText('Your earlier request went through')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Early payout' })).toBeVisible();
  expect(await payoutsOf(ana)).toHaveLength(1);
});

test('a payout that never left is not sent by itself later', async ({ page, context, world, signIn }) => {
  const ana = await openMoney({ page, world, signIn });
  await startEarlyAccess(page, '10');
  await page.route(isPayoutRequest, (route) => route.abort());
  await confirm(page);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await context.setOffline(true);
  await expect(button(page, 'Confirm')).toBeDisabled();
  await page.unrouteAll();
  await context.setOffline(false);
  await page.getByRole('textbox', { name: 'Amount' }).fill('20');
  await confirm(page);

  await expect(page.getByRole('heading', { name: 'Early payout' })).toBeVisible();
  expect(await payoutsOf(ana)).toMatchObject([{ amount: 2000 }]);
});

test('a declined bank payout fails and restores the balance (acceptance check 9)', async ({ page, world, signIn }) => {
  const ana = await openMoney({ page, world, signIn });
  const { body: account } = await ana.post('/destinations', { ...bank, accountNumber: '12340002' });
  await page.reload();
  await startEarlyAccess(page, '50');
  await page.getByRole('radio', { name: /Checking ••0002/ }).click();
  await confirm(page);

  await expect(page.getByText('The $50.00 is back in your balance.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expectAvailable(page, '$80.00');

  // News of a payout that is not on the screen comes as a notification.
  await ana.takeEarly(2000, account.id);
  await page.getByRole('button', { name: /^Payout failed/ }).click();
  await expect(page.getByText('The $20.00 is back in your balance.')).toBeVisible();
});

test('$20 moves to a teammate, who sees the note (acceptance check 10)', async ({ browser, page, world, signIn }) => {
  const ben = await world.signUp('ben');
  const bensPhone = await browser.newPage();
  await bensPhone.goto('/app/');
  await submitSignIn(bensPhone, ben.email);
  await expect(bensPhone.getByRole('tab', { name: 'Home' })).toBeVisible();
  await openMoney({ page, world, signIn });
  await button(page, 'Send to teammate').click();
  await expect(page.getByRole('button', { name: /Busser|Cook|Manager|Server/ })).toHaveCount(2);
  await page.getByRole('searchbox', { name: 'Search by name or role' }).fill('buss');
  await expect(page.getByRole('button', { name: /Cook/ })).toHaveCount(0);
  await page.getByRole('button', { name: /Ben Okafor/ }).click();
  await button(page, '$20').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Thanks for table 9');
  await expectAccessible(page);
  await confirm(page);

  await bensPhone.getByRole('status').getByRole('button', { name: /Ana/ }).click();
  for (const words of [/^From Ana/, '+$20.00', 'Thanks for table 9'])
    await expect(bensPhone.getByText(words).last()).toBeVisible();
  await button(bensPhone, 'Back').click();
  await expect(bensPhone.getByRole('button', { name: /^\$20\.00.*\$20\.00/ })).toBeVisible();
  await bensPhone.close();

  await expect(page.getByRole('listitem').last()).toHaveText(/^Paid/);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: /^\$100\.00.*You sent \$20\.00/ })).toBeVisible();
  expect(await payoutsOf(ben)).toMatchObject([{ direction: 'in', amount: 2000, note: 'Thanks for table 9' }]);
});

test('a receipt shows, and stays offline with the buttons disabled (acceptance check 12)', async ({
  page,
  context,
  world,
  signIn,
}) => {
  await world.shifts({ employeeRef: 'ben', cardTips: 5000 });
  await openMoney({ page, world, signIn });
  await (await world.signUp('ben')).sendTo('Ana', 2000, 'For the bar');
  const receipt = page.getByRole('button', { name: /^From Ben Okafor \+\$20\.00 “For the bar”.*Paid/ });
  await expect(receipt).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/^Offline · Updated/).last()).toBeVisible();
  await expect(button(page, 'Get paid early')).toBeDisabled();
  await expect(button(page, 'Send to teammate')).toBeDisabled();
  await expect(receipt).toBeVisible();
  await expectAccessible(page);
});

test('the balance and the paycheck are explained line by line', async ({ page, world, signIn }) => {
  const ana = await openMoney({ page, world, signIn });
  await ana.takeEarly(3000);
  await page.getByRole('button', { name: /^How it adds up/ }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /Tips earned\$120\.00.*pocket−\$40\.00Taken early−\$30\.00Available now\$50\.00/,
  );
  await button(page, 'Close').click();

  await page.getByRole('button', { name: /^Next payday/ }).click();
  await button(page, 'Other paydays').click();
  await page.getByRole('radio', { name: /This pay period/ }).click();
  await expect(
    page.getByText(/Tips earned\$120\.00.*pocket−\$40\.00.*Taken early−\$30\.00On your paycheck\$50\.00Before tax/),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);
});

test('a bank account is checked, added, renamed and removed', async ({ page, world, signIn }) => {
  await openMoney({ page, world, signIn });
  const fill = async (fields) => {
    for (const [name, text] of Object.entries(fields))
      await page.getByRole('textbox', { name, exact: true }).fill(text);
  };
  await button(page, 'Add a bank account').click();
  await fill({
    Nickname: 'Chase',
    'Routing number': '021000022',
    'Account number': '12345678',
    'Account number again': '12345679',
    'Your Tiptrack password': password,
  });
  await button(page, 'Add account').click();
  await expect(page.getByRole('alert')).toHaveText([/valid routing number/, /don’t match/, /marked fields/]);
  await expectAccessible(page);
  await fill({ 'Routing number': bank.routingNumber, 'Account number again': '1234 5678' });
  await button(page, 'Add account').click();

  await page.getByRole('button', { name: /^Chase ••5678/ }).click();
  await fill({ Nickname: 'Rent' });
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /^Rent ••5678/ }).click();
  await button(page, 'Remove this account').click();
  await button(page, 'Remove').click();

  await expect(page.getByRole('heading', { name: 'Money' })).toBeVisible();
  await expect(page.getByText('••5678')).toHaveCount(0);
});

test('tips that fall after a payout show as a shortfall, with its cause', async ({ page, world, signIn }) => {
  const ana = await openMoney({ page, world, signIn });
  await ana.takeEarly(8000);
  await world.shifts({ shiftId: 's1', cardTips: 6000 });

  await expect(page.getByText('You’re $20.00 ahead of your tipsYour tips went down')).toBeVisible();
  await page.getByRole('button', { name: /^How it adds up/ }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /Taken early−\$80\.00To come from later tips\+\$20\.00.*Available now\$0\.00/,
  );
});

test('the bank account screens are accessible', async ({ page, world, signIn }) => {
  const ana = await signIn('ana');
  const { body } = await ana.post('/destinations', { ...bank, accountNumber: '123456789' });
  for (const screen of ['bank-accounts', `bank-accounts/${body.id}`]) {
    await page.goto(`${world.url}/app/${screen}`);
    await expect(page.getByText('Checking ••6789')).toBeVisible();
    await expectAccessible(page);
  }
});
