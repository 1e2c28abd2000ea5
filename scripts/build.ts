import { existsSync, globSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { runUnlessCurrent } from './cached-step.ts';
import { checkout, run, type RunOptions } from './run.ts';

const webDir = join(checkout, 'dist/web');

export const install = () =>
  runUnlessCurrent({
    name: 'install',
    inputs: ['package-lock.json', 'package.json', '{apps,packages}/*/package.json'],
    outputs: ['node_modules/.package-lock.json'],
    async work() {
      console.error('Installing dependencies…');
      const command = existsSync(join(checkout, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
      // No dependency needs its scripts, and ours would start this again. The other flags undo what is inherited from
      // an outer command such as `npm install --global --omit=dev` or `npm pack --dry-run`.
      const flags = '--ignore-scripts --include=dev --include=optional --no-global --location=project --no-dry-run';
      await run('npm', [...command, ...flags.split(' '), '--no-audit', '--no-fund', '--loglevel=error']);
    },
  });

export const buildWeb = () =>
  runUnlessCurrent({
    name: 'web',
    inputs: [
      'apps/mobile/*.*',
      'apps/mobile/{src,assets,public}/**',
      'packages/core/src/**',
      'package-lock.json',
      'scripts/build.ts',
    ],
    outputs: ['dist/web/**'],
    async work() {
      console.error('Building the app for the web…');
      await rm(webDir, { recursive: true, force: true });
      await expoExport(['--platform', 'web', '--output-dir', webDir]);
      await Promise.all(globSync('**/*.{html,js,css,json,svg,ttf,ico}', { cwd: webDir }).map(compress));
    },
  });

/** The server sends these copies to browsers that accept them. */
async function compress(file: string): Promise<void> {
  const path = join(webDir, file);
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function buildNative(args: string[], callerDir: string): Promise<void> {
  const options = { platform: { type: 'string', short: 'p' }, 'output-dir': { type: 'string' } } as const;
  const { platform, 'output-dir': outputDir } = parseArgs({ args, options, strict: false }).values;
  await expoExport(
    [
      ...args,
      ...(platform ? [] : ['--platform', 'ios', '--platform', 'android']),
      // Expo takes the last one, and would look for it from the app's folder.
      ...(typeof outputDir === 'string' ? ['--output-dir', resolve(callerDir, outputDir)] : []),
      // The Hermes compiler has no build for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ],
    'terminal',
  );
}

export const expo = (args: string[], { env, output }: RunOptions) =>
  run('expo', args, { cwd: 'apps/mobile', env: { EXPO_NO_TELEMETRY: '1', ...env }, output });

const expoExport = (args: string[], output?: RunOptions['output']) =>
  expo(['export', ...args], { env: { EXPO_OFFLINE: '1', CI: '1' }, output });
