import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,apps/stand-in,scripts,bench}/**/*.test.ts'],
    globalSetup: 'scripts/test-postgres.ts',
    // Limits for a test that hangs, with room for a busy machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
