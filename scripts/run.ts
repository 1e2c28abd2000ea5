import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, dirname, join, resolve } from 'node:path';

export const checkout = dirname(import.meta.dirname);

export interface RunOptions {
  /** From the checkout's root. */
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** By default all output goes to standard error, which keeps standard output for the command the user asked for. */
  output?: 'terminal' | 'captured';
}

/** A fault that its message explains in full, so that no stack trace is shown. */
export class TaskFailed extends Error {}

/** Runs a program, the checkout's own tools included, to its end. Gives what was captured; throws if it fails. */
export async function run(program: string, args: string[], { cwd = '.', env, output }: RunOptions = {}) {
  const child = spawn(program, args, {
    cwd: resolve(checkout, cwd),
    env: { ...process.env, PATH: join(checkout, 'node_modules/.bin') + delimiter + process.env.PATH, ...env },
    stdio: output === 'terminal' ? 'inherit' : output === 'captured' ? ['ignore', 'pipe', 'pipe'] : ['ignore', 2, 2],
  });
  let captured = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text) => (captured += text));

  const endWithUs = () => child.kill();
  process.once('exit', endWithUs);
  await once(child, 'close').finally(() => process.off('exit', endWithUs));
  if (child.exitCode === 0) return captured;
  throw new TaskFailed(
    `${captured}\`${[program, ...args].join(' ')}\` failed (${child.exitCode ?? child.signalCode}).`,
  );
}
