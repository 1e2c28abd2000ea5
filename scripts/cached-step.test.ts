import { mkdtempDisposableSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { runUnlessCurrent } from './cached-step.ts';

test('work is done again only after its inputs or outputs change, or it fails', async () => {
  using root = mkdtempDisposableSync(join(tmpdir(), 'tiptrack-step-'));
  const write = (file, text) => writeFileSync(join(root.path, file), text);
  const work = vi.fn(async () => write('built', ''));
  const works = async () => {
    work.mockClear();
    await runUnlessCurrent({ name: 'step', inputs: ['*.ts'], outputs: ['built'], work }, root.path);
    return work.mock.calls.length > 0;
  };

  write('a.ts', 'one');
  expect(await works()).toBe(true);
  write('a.ts', 'one');
  write('a.test.ts', 'a test is no input');
  expect(await works()).toBe(false);
  write('a.ts', 'two');
  expect(await works()).toBe(true);
  rmSync(join(root.path, 'built'));
  expect(await works()).toBe(true);

  write('a.ts', 'broken');
  work.mockRejectedValueOnce(new Error('no good'));
  await expect(works()).rejects.toThrow('no good');
  write('a.ts', 'two');
  expect(await works()).toBe(true);
});
