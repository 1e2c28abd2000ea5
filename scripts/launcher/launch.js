// Every npm script starts here. This folder is plain JavaScript with no dependencies, so that it runs on Node 20 in a
// fresh clone; all it does is hand over to scripts/tasks.ts on a Node that is new enough.
import { spawn, spawnSync } from 'node:child_process';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { isNewEnough, OLDEST_NODE } from './node-version.js';
import { findOnPath, fromCondaForge } from './programs.js';

function findNode() {
  if (isNewEnough(process.version)) return process.execPath;
  const installed = findOnPath('node').find((path) => isNewEnough(String(spawnSync(path, ['--version']).stdout)));
  if (installed) return installed;
  const binDir = fromCondaForge('nodejs', `>=${OLDEST_NODE},<25`);
  return binDir && join(binDir, 'node');
}

const node = findNode();
if (!node) {
  console.error(
    `Tiptrack needs Node ${OLDEST_NODE} or later, and this is ${process.version}. ` +
      'Install it from https://nodejs.org, or install micromamba and it will be fetched for you.',
  );
  process.exit(1);
}

const tasks = fileURLToPath(new URL('../tasks.ts', import.meta.url));
const child = spawn(node, [tasks, ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, PATH: dirname(node) + delimiter + process.env.PATH },
});
for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']))
  process.on(signal, () => child.kill(signal));
child.on('exit', (status, signal) => {
  if (!signal) process.exit(status);
  process.removeAllListeners(signal).kill(process.pid, signal);
});
