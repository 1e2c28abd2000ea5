import { stripVTControlCharacters } from 'node:util';

import { expect, onTestFinished, test, vi } from 'vitest';

import { runChecks } from './checks.ts';

const stages = [
  [
    { name: 'good', command: 'echo Tests: 3 passed' },
    { name: 'bad', command: 'false' },
    { name: 'absent', command: 'no-such-program' },
  ],
  [
    { name: 'after-good', command: 'true', needs: ['good'] },
    { name: 'after-bad', command: 'true', needs: ['bad'] },
  ],
];

function watchSummary() {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  return () => stripVTControlCharacters(log.mock.lastCall[0]);
}

test('a check that fails, is missing or cannot run fails the whole, and the rest still run', async () => {
  const summary = watchSummary();
  await expect(runChecks([], stages)).rejects.toThrow('npm test -- bad absent after-bad');
  expect(summary()).toMatch(/passed +after-good/);
  expect(summary()).toMatch(/NOT RUN after-bad +needs bad/);
});

test('a named check brings what it needs and nothing else', async () => {
  const summary = watchSummary();
  await runChecks(['after-good'], stages);
  expect(summary()).toMatch(/^\s*Summary\s+passed +good +\d+ s +3 passed\s+passed +after-good +\d+ s\s*$/);
});

test('a misspelt name is refused', async () => {
  await expect(runChecks(['god'], stages)).rejects.toThrow('There is no check "god"');
});
