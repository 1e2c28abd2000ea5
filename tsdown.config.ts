import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: { tiptrack: 'scripts/bin.ts' },
  // The web build is in dist too.
  clean: ['dist/*.mjs'],
  dts: false,
  // Only the workspace's own code is bundled. A library missing from the root's dependencies fails the build.
  deps: { onlyBundle: [] },
});
