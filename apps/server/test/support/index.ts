import { onTestFinished } from 'vitest';

import { startWorld } from './world.ts';

export { day, hour, minute, second } from './world.ts';
export { password } from './people.ts';

/** A world for this test alone. */
export async function openWorld(options?) {
  const world = await startWorld(options);
  onTestFinished(() => world.close());
  return world;
}
