import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { password } from '../../apps/server/test/support/people.ts';
import { startWorld } from '../../apps/server/test/support/world.ts';

export { expect, password };

export const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Resolves once the saved cache, which is written a moment after each answer, holds this text. */
export const untilSaved = (page, text) =>
  expect.poll(() => page.evaluate(() => localStorage.getItem('tiptrack.user.cache'))).toContain(text);

/** Fills in Sign In, which the page must be showing. */
export async function submitSignIn(page, email, typedPassword = password) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(typedPassword);
  await button(page, 'Sign in').click();
}

export const test = base.extend({
  /** For `startWorld`, set with `test.use`. */
  worldOptions: [{}, { option: true }],

  /** The real server on the real clock, with one workplace on a scripted feed. */
  async world({ worldOptions }, use) {
    const world = await startWorld({ live: true, ...worldOptions });
    await use(world);
    await world.close();
  },

  baseURL: ({ world }, use) => use(world.url),

  /** An error that nothing in the app catches fails the test. */
  async page({ page }, use) {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.message));
    await use(page);
    expect(uncaught).toEqual([]);
  },

  /** `signIn('ana')` makes her account, takes the page to Home, and gives her API client. */
  signIn: ({ page, world }, use) =>
    use(async (name) => {
      const person = await world.signUp(name);
      await page.goto('/app/');
      await submitSignIn(page, person.email);
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      return person;
    }),
});

/** The controls in view that are less than 44 points wide or high. */
const tooSmall = (page) =>
  page
    .locator(':is([role=button], [role=tab], [role=radio], [role=switch], input, textarea):visible')
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(
          (control) => `${control.offsetWidth} × ${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
        ),
    );

/** On what the page shows now, every control fits a thumb, and axe finds nothing serious in either theme. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Text that is fading in has no contrast yet.
    await page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      const ending = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations !== Infinity);
      await Promise.allSettled(ending.map(({ finished }) => finished));
    });
    const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} (${colorScheme}): ${html}`));
    expect(serious).toEqual([]);
  }
  expect(await tooSmall(page)).toEqual([]);
}
