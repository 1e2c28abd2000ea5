import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test } from '@playwright/test';

import { spawnServer } from '../apps/server/test/support/command-line.ts';
import { button, expect, submitSignIn } from './support/index.ts';

const password = 'tiptrack-demo';

test('in the demo a tip arrives, cash is corrected and $50 is paid early', async ({ page }) => {
  test.slow();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'tiptrack-'));
  const demo = await spawnServer(
    { PORT: '0', TIPTRACK_DATA: dataDir, TIPTRACK_WEB_DIR: process.env.TIPTRACK_WEB_DIR },
    'demo',
  );
  const visible = (text) => page.getByText(text).filter({ visible: true }).first();
  try {
    // News covers the top of the screen for a moment.
    await page.addLocatorHandler(button(page, 'Dismiss').first(), (dismiss) => dismiss.click(), { noWaitAfter: true });
    await page.goto(demo.url);
    await submitSignIn(page, 'ana@example.com', password);
    await expect(visible(/^New tip/)).toBeVisible();

    await page.getByRole('tab', { name: 'Shifts' }).click();
    await page.getByRole('button', { name: /gross/ }).first().click();
    await expect(visible(/3% of \$[\d,.]+ in sales/)).toBeVisible();
    await button(page, 'Edit cash tips').click();
    await page.getByRole('textbox').fill('55');
    await button(page, 'Save').click();
    await expect(button(page, 'Cash tips $55.00')).toBeVisible();

    await page.goto(`${demo.url}/app/early-access`);
    await button(page, '$50').click();
    await button(page, 'Confirm').click();
    await page.getByRole('dialog').getByRole('textbox').fill(password);
    await button(page, 'Continue').click();
    await expect(page.getByRole('listitem')).toHaveText([/^Requested/, /^Processing/, /^Paid/]);
  } finally {
    await demo.stop();
    await rm(dataDir, { recursive: true });
  }
});
