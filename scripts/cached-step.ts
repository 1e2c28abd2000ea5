import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkout } from './run.ts';

interface Step {
  name: string;
  /** Patterns of the files that it reads. */
  inputs: string[];
  /** Patterns of files that it writes: enough of them to notice that its result is gone or replaced. */
  outputs: string[];
  work: () => Promise<unknown>;
}

const LOCK_TIMEOUT_MS = 20 * 60_000;

/** Does a step's work unless its inputs and outputs are what they were when it last succeeded. */
export async function runUnlessCurrent({ name, inputs, outputs, work }: Step, root = checkout): Promise<void> {
  const stamp = join(root, '.cache', name);
  const inputsHash = hashFiles(root, inputs);
  const state = () => `${inputsHash} ${hashFiles(root, outputs)}`;
  const isCurrent = () => existsSync(stamp) && readFileSync(stamp, 'utf8') === state();
  if (isCurrent()) return;

  mkdirSync(join(root, '.cache'), { recursive: true });
  using _lock = await lock(`${stamp}.lock`);
  if (isCurrent()) return;
  rmSync(stamp, { force: true });
  await work();
  writeFileSync(stamp, state());
}

/** Waits for another command that is doing the same step. The system frees SQLite's lock if its holder dies. */
async function lock(path: string): Promise<Disposable> {
  const { DatabaseSync } = await import('node:sqlite');
  const database = new DatabaseSync(path, { timeout: LOCK_TIMEOUT_MS });
  database.exec('BEGIN EXCLUSIVE');
  return database;
}

function hashFiles(root: string, patterns: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { cwd: root, exclude: ['**/*.test.*'] }).toSorted()) {
    const path = join(root, file);
    if (statSync(path).isFile()) hash.update(`${file}\0`).update(readFileSync(path));
  }
  return hash.digest('hex');
}
