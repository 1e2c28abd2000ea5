import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const main = path.join(import.meta.dirname, '../../src/cli/main.ts');

/** Runs `tiptrack` as an operator would, and gives `{ status, stdout, stderr }`. */
export function tiptrack(env, ...args) {
  return new Promise((resolve) => {
    execFile(process.execPath, [main, ...args], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts `tiptrack serve`, `worker` or `demo`, and waits until it runs. */
export async function spawnServer(env, ...args) {
  const child = spawn(process.execPath, [main, ...args], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/[\d.]+:\d+/.exec(line)?.[0];
    if (!url && !line.includes('worker is running')) continue;
    child.stdout.resume();
    return {
      url,
      async stop(signal = 'SIGTERM') {
        child.kill(signal);
        return (await exited)[0];
      },
    };
  }
  throw new Error(`tiptrack ${args.join(' ')} ended without starting.`);
}
