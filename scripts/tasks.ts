// What each npm script does, once the launcher has found a suitable Node.
import { enableCompileCache } from 'node:module';
import { constants } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildNative, buildWeb, expo, install } from './build.ts';
import { runChecks } from './checks.ts';
import { checkout, run, TaskFailed } from './run.ts';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const callerDir = process.env.INIT_CWD ?? process.cwd();

const tasks: Record<string, (args: string[]) => Promise<unknown>> = {
  async tiptrack(args) {
    if (args[0] === 'demo' || args[0] === 'serve') await buildWeb();
    await become('apps/server/src/cli/main.ts', args);
  },
  async bench(args) {
    await buildWeb();
    await become('bench/main.ts', args);
  },
  async package() {
    await buildWeb();
    await run('tsdown', []);
  },
  async format() {
    await run('oxlint', ['--fix']).finally(() => run('oxfmt', []));
  },
  simulate: () =>
    run('vitest', ['run', 'simulation'], {
      env: { SIMULATION_STEPS: process.env.SIMULATION_STEPS ?? '100000' },
      output: 'terminal',
    }),
  test: runChecks,
  web: buildWeb,
  native: (args) => buildNative(args, callerDir),
  app: (args) => expo(['start', ...args], { output: 'terminal' }),
};

/** Runs a program's entry in this process, as if the caller had started it: its signals and exit status are its own. */
async function become(entry: string, args: string[]): Promise<void> {
  const path = join(checkout, entry);
  for (const signal of SIGNALS) process.off(signal, exitOnSignal);
  process.chdir(callerDir);
  process.argv = [process.execPath, path, ...args];
  enableCompileCache(join(checkout, '.cache/node'));
  await import(pathToFileURL(path).href);
}

/** A global install from git would leave only a link to npm's temporary clone, which npm then deletes. */
function refuseLinkedGitInstall(): void {
  const { npm_config_global: isGlobal, npm_config_install_links: copiesLinks } = process.env;
  if (isGlobal && !copiesLinks && checkout.includes('/_cacache/tmp/')) {
    throw new TaskFailed('To install globally from git, npm needs --install-links. Add it and try again.');
  }
}

/** Unlike the signal's default, an exit also ends the programs that are running. */
function exitOnSignal(signal: NodeJS.Signals): void {
  process.exit(128 + constants.signals[signal]);
}

const [name = '', ...args] = process.argv.slice(2);
for (const signal of SIGNALS) process.on(signal, exitOnSignal);
try {
  const task = tasks[name];
  if (!task) throw new TaskFailed(`There is no task "${name}". The tasks are ${Object.keys(tasks).join(', ')}.`);
  refuseLinkedGitInstall();
  await install();
  await task(args);
} catch (error) {
  if (!(error instanceof TaskFailed)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
