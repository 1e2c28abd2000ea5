import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempDisposableSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { checkout } from './run.ts';

const server = 'apps/server/src';
const app = 'apps/mobile/src';
const core = 'packages/core/src';

// A file, its text, and the rules that it breaks.
const planted = [
  [`${server}/shifts/up.ts`, "import '../money/balance.ts';", 'floors'],
  [`${server}/platform/http/deep.ts`, "export * from '../../server.ts';", 'floors'],
  [`${server}/server.ts`, "await import('./cli/main.ts');", 'floors'],
  [`${server}/attic/box.ts`, 'export const a = 1;', 'floors'],
  [`${server}/money/down.ts`, "import '../shifts/lines.ts';"],
  [`${server}/reports/beside.ts`, "import '../profile/me.ts';"],
  [`${server}/shifts/up.test.ts`, "import '../server.ts'; Date.now();"],
  [`${app}/ui/up.ts`, "import '../features/money/queries';", 'floors'],
  [`${app}/platform/alias.ts`, "import '@/ui/theme';", 'floors'],
  [`${server}/money/a.ts`, "import { b } from './b.ts'; export const a = () => b;", 'no-cycle'],
  [`${server}/money/b.ts`, "import { a } from './a.ts'; export const b = () => a;", 'no-cycle'],
  [`${server}/money/now.ts`, 'export const a = Date.now();', 'no-system-clock'],
  [`${server}/money/today.ts`, 'export const a = new Date();', 'no-system-clock'],
  [`${server}/money/epoch.ts`, 'export const a = new Date(0);'],
  [`${server}/platform/clock.ts`, 'export const a = new Date();'],
  [`${server}/money/unawaited.ts`, 'Promise.resolve(1);', 'no-floating-promises'],
  [`${server}/money/untyped.ts`, "export const a: number = JSON.parse('1');", 'no-unsafe-assignment'],
  [`${server}/money/order.ts`, "import { join, basename } from 'node:path'; join(basename(''));", 'sort-imports'],
  [`${core}/io.ts`, "export { readFile } from 'node:fs';", 'no-restricted-imports'],
  [`${core}/env.ts`, 'export const a = () => fetch;', 'no-restricted-globals'],
  [`${core}/dice.ts`, 'export const a = Math.random();', 'no-restricted-properties'],
  [`${core}/now.ts`, 'export const a = Date.now();', 'no-system-clock'],
  [`${core}/sorted.ts`, "export const a = ['b'].toSorted();", 'runs-on-hermes'],
  [`${app}/ui/plural.ts`, "export const a = new Intl.PluralRules('en');", 'runs-on-hermes'],
  [`${app}/ui/id.ts`, 'export const a = crypto.randomUUID();', 'runs-on-hermes'],
  [`${app}/ui/id.web.ts`, 'export const a = crypto.randomUUID();'],
  [`${app}/ui/sign.ts`, "export const a = { signDisplay: 'always' };", 'runs-on-hermes'],
  [`${app}/ui/parts.ts`, 'const a = new Intl.NumberFormat(); a.formatToParts(1);', 'runs-on-hermes'],
  [`${app}/ui/days.ts`, 'const a = new Intl.DateTimeFormat(); a.formatToParts(1);'],
  [
    `${app}/ui/hook.ts`,
    "import { useId } from 'react'; export function useA(on) { if (on) useId(); }",
    'rules-of-hooks',
  ],
  ['e2e/skipped.spec.ts', "import { test } from '@playwright/test'; test.skip('a', () => {});", 'no-skipped-tests'],
];

let diagnostics;
beforeAll(() => {
  using copy = mkdtempDisposableSync(join(tmpdir(), 'tiptrack-lint-'));
  for (const file of [
    '.oxlintrc.json',
    'package.json',
    'scripts/lint-rules.ts',
    'tsconfig.json',
    'tsconfig.base.json',
  ]) {
    cpSync(join(checkout, file), join(copy.path, file));
  }
  symlinkSync(join(checkout, 'node_modules'), join(copy.path, 'node_modules'));
  for (const [file, text] of planted) {
    mkdirSync(dirname(join(copy.path, file)), { recursive: true });
    writeFileSync(join(copy.path, file), text);
  }
  const args = ['--format=json', ...planted.map(([file]) => file)];
  const { stdout } = spawnSync('node_modules/.bin/oxlint', args, { cwd: copy.path, encoding: 'utf8' });
  ({ diagnostics } = JSON.parse(stdout));
});

test.for(planted)('%s: %s', ([file, , ...broken]) => {
  const found = diagnostics.filter(({ filename }) => filename === file).map(({ code }) => /\((.*)\)/.exec(code)[1]);
  expect(found).toEqual(broken);
});
