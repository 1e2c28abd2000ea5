import { button, expect, expectAccessible, test } from './support/index.ts';

const rule = (id, fields) => ({
  id,
  name: id,
  type: 'pool',
  basis: 'hours',
  sourceRoles: ['Server'],
  targetRoles: ['Busser'],
  priority: 1,
  active: true,
  ...fields,
});
const tipOut = { kind: 'shareOut', amount: -2250, ruleId: 'Bar tip-out', calculation: { base: 75_000, percent: 3 } };
const shift = { shiftId: 's', cardTips: 18_450, cashTips: 4000, sales: 75_000, lines: [tipOut] };

async function openShift({ page, world, signIn }, fields = {}) {
  world.feed.rules = [rule('Bar tip-out', { type: 'share', basis: 'percentOfSales', percent: 3 }), rule('Floor pool')];
  await world.shifts({ ...shift, ...fields });
  await signIn('ana');
  await page.getByRole('tab', { name: 'Shifts' }).click();
  await page.getByRole('button', { name: /gross/ }).click();
}

async function editCash(page, typed, submit = 'Save') {
  await button(page, 'Edit cash tips').click();
  await page.getByRole('textbox', { name: 'Cash tips' }).fill(typed);
  await button(page, submit).click();
}

test('a cash edit is pending until the feed applies it (acceptance check 5)', async ({ page, world, signIn }) => {
  await openShift({ page, world, signIn });
  await editCash(page, '55');
  await expect(page.getByText('Pending recalculation').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Cash tips $40.00 $55.00 once your edit is applied')).toBeVisible();

  await expect.poll(() => world.feed.cashEdits).toMatchObject([{ cashTips: 5500 }]);
  await world.shifts({
    shiftId: 's',
    cashTips: 5500,
    cashEdit: { editId: world.feed.cashEdits[0].editId, status: 'applied' },
  });

  await expect(button(page, 'Cash tips $55.00')).toBeVisible();
  await expect(page.getByText('Pending recalculation')).toHaveCount(0);
  await expect(page.getByRole('article')).toHaveText([/Your cash edit was applied.*Net tips\$202\.00\$217\.00/]);
});

test('a refused edit leaves the old value and shows the reason', async ({ page, world, signIn }) => {
  world.feed.reviewCashEdit = () => 'More than the cash sales';
  await openShift({ page, world, signIn });
  await editCash(page, '900');

  await expect(page.getByRole('alert')).toHaveText('Your edit to $900.00 was refusedMore than the cash sales');
  await expect(button(page, 'Cash tips $40.00')).toBeVisible();
  await expect(page.getByRole('article')).toHaveText([/was refused.*More than the cash sales.*\$40\.00\$900\.00/]);
  await expectAccessible(page);
});

test('the cash form explains a bad amount, waits for a connection and asks before losing text', async ({
  page,
  context,
  world,
  signIn,
}) => {
  await openShift({ page, world, signIn });
  await editCash(page, '1,250');
  await expect(page.getByRole('alert')).toContainText('thousands or cents');
  await page.getByRole('textbox').fill('10000.01');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('at most $10,000.00');
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(page.getByText('You’re offline.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('textbox')).toHaveValue('10000.01');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Cash tips $40.00')).toBeVisible();
  expect(world.feed.cashEdits).toEqual([]);
});

test('where the tip system takes no edit, a correction goes to the manager', async ({ page, world, signIn }) => {
  await openShift({ page, world, signIn }, { cashLocked: true });
  await editCash(page, '55', 'Send to manager');

  await expect(page.getByText('Your manager has it by e-mail.')).toBeVisible();
  await expect.poll(async () => (await world.mails('office@example.com')).at(-1)?.text).toContain('$55.00');
  expect(world.feed.cashEdits).toEqual([]);
});

test('each line shows its arithmetic, and whether it adds up', async ({ page, world, signIn }) => {
  const calculation = { units: 6.5, unit: 'hours', rate: 1538.46 };
  await openShift(
    { page, world, signIn },
    {
      lines: [
        { ...tipOut, amount: -2252 },
        { kind: 'poolIn', amount: 9000, ruleId: 'Floor pool', calculation },
      ],
    },
  );

  await expect(button(page, 'Tip-out paid −$22.52 Bar tip-out · 3% of $750.00 in sales Adds up')).toBeVisible();
  await expect(page.getByText('Server · 6.5 h · $44.92 an hour')).toBeVisible();
  await button(page, 'From the pool +$90.00 Floor pool · 6.5 h × $15.38 Comes to $100.00: $10.00 less for you').click();
  await expect(page.getByRole('dialog')).toContainText('Check my split');
  await expectAccessible(page);
});

test('a question reaches the manager, and stays on the shift with the correction', async ({ page, world, signIn }) => {
  await openShift({ page, world, signIn });
  await button(page, 'Card tips $184.50').click();
  await button(page, 'This looks wrong').click();
  await page.getByRole('textbox', { name: 'What looks wrong?' }).fill('Table 12 left $5');
  await expectAccessible(page);
  await button(page, 'Send to manager').click();

  await expect(page.getByRole('article')).toHaveText([/Table 12 left \$5.*The line is still \$184\.50/]);
  await expect.poll(async () => (await world.mails('office@example.com')).at(-1)?.text).toContain('Table 12 left $5');

  await world.shifts({ shiftId: 's', cardTips: 18_950, changeReason: 'Keyed in late' });
  await expect(page.getByRole('article')).toHaveText([
    /Corrected since\$184\.50\$189\.50/,
    /Corrected by your workplace.*Keyed in late.*Card tips\$184\.50\$189\.50Net tips\$202\.00\$207\.00/,
  ]);
});

test('a provisional, a reopened and a voided shift each say what that means', async ({ page, world, signIn }) => {
  await openShift({ page, world, signIn }, { provisional: 'awaitingApproval' });
  await expect(page.getByText('A manager still has to approve these hours.')).toBeVisible();

  await world.shifts({ shiftId: 's', provisional: null });
  await world.shifts({ shiftId: 's', status: 'open', cardTips: 1 });
  await expect(page.getByText('Reopened by your workplace')).toBeVisible();
  await expect(button(page, 'Card tips $184.50')).toBeVisible();

  await world.shifts({ shiftId: 's', status: 'voided' });
  await expect(page.getByText('This shift was voided')).toBeVisible();
  await expect(page.getByRole('article').first()).toHaveText(/Voided by your workplace.*Net tips\$202\.00\$0\.00/);
  await expect(button(page, 'Edit cash tips')).toHaveCount(0);
});

test('only active rules show, by priority (acceptance check 6)', async ({ page, world, signIn }) => {
  world.feed.rules = [
    rule('Bar tip-out', { priority: 2 }),
    rule('Old pool', { priority: 0, active: false }),
    rule('Floor pool', { basis: 'points', percent: 20, targetShares: { Busser: 2 } }),
  ];
  await world.sync();
  await signIn('ana');
  await page.getByRole('tab', { name: 'Rules' }).click();

  await expect(page.getByRole('article')).toHaveText([
    /Floor pool20% of tips.*Server \(you\).*Busser · 2 points/,
    /Bar tip-out/,
  ]);
  await expectAccessible(page);
});

test.describe('on a phone in Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('a shift keeps its date', async ({ page, world, signIn }) => {
    await openShift({ page, world, signIn });
    const day = new Date(world.date(-1)).toLocaleDateString('en-US', {
      timeZone: 'UTC',
      weekday: 'short',
      month: 'short',
      day: 'numeric',
    });
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(day);

    await button(page, 'Back').click();
    await expect(
      page.getByRole('button', { name: new RegExp(`^${day.slice(0, 3)} ${day.slice(9)} Server`, 'i') }),
    ).toBeVisible();
    await expectAccessible(page);
  });
});
