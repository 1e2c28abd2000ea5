import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from './support/index.ts';

test.use({ worldOptions: { settings: { tipSystem: { kind: 'csv' } } } });

test('an imported shift reaches the screen, which says how far the tips go', async ({ page, world, signIn }) => {
  const file = path.join(world.dataDir, 'tips.csv');
  await writeFile(
    file,
    `Date,Email,Name,Role,Hours,Card tips,Cash tips\n${world.date(-1)},ana@example.com,Ana,Server,6,184.50,40`,
  );
  await world.run('import', { file });
  await signIn('ana');
  await expect(page.getByText(/Tips through/).first()).toBeVisible();
  await expect(page.getByText('$224.50').first()).toBeVisible();
});
