import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, globSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { freePort } from './free-port.ts';
import { findOnPath, fromCondaForge, isRoot } from './launcher/programs.js';

export type PostgresSettings = Record<string, string | number>;

export interface Postgres {
  /** The superuser's address, for the database `postgres`. */
  url: string;
  /** Where `psql` and `pgbench` of the same version are. */
  binDir: string;
  /** Kills every process of the server with SIGKILL, and keeps its files. */
  crash(): Promise<void>;
  /** Starts it again after `crash`, at the same address. */
  restart(): Promise<void>;
  /** Ends it and deletes its files. */
  stop(): Promise<void>;
}

const OLDEST_VERSION = 15;
const START_TIMEOUT_MS = 60_000;
const NOBODY = 65_534;

// PostgreSQL refuses to run as root.
const account = isRoot ? { uid: NOBODY, gid: NOBODY } : {};

/** Starts a throwaway server on a free loopback port. It has PostgreSQL's own, durable defaults but for `settings`. */
export async function startPostgres({ settings = {} }: { settings?: PostgresSettings } = {}): Promise<Postgres> {
  const binDir = findPostgres();
  const password = randomBytes(12).toString('hex');
  const folder = createCluster(binDir, password);
  const port = await freePort();
  const launch = () => launchServer(binDir, folder, port, settings);
  let server = await launch();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    binDir,
    crash: () => server.crash(),
    async restart() {
      server = await launch();
    },
    async stop() {
      await server.quit();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** The folder of its programs. */
export function findPostgres(): string {
  const installed = [...findOnPath('initdb'), ...globSync('/usr/lib/postgresql/*/bin/initdb')];
  const binDir =
    installed.map((initdb) => dirname(realpathSync(initdb))).find(holdsUsableServer) ??
    fromCondaForge('postgresql', `>=${OLDEST_VERSION}`);
  if (binDir) return binDir;
  throw new Error(
    `PostgreSQL ${OLDEST_VERSION} or later is needed. Install it (apt install postgresql, or brew install postgresql) ` +
      'so that initdb is on PATH, or install micromamba and it will be fetched for you.',
  );
}

function holdsUsableServer(binDir: string): boolean {
  const postgres = join(binDir, 'postgres');
  if (!existsSync(postgres)) return false;
  const { status, stdout } = spawnSync(postgres, ['--version'], { ...account, cwd: '/', encoding: 'utf8' });
  return status === 0 && Number(/\d+/.exec(stdout)?.[0]) >= OLDEST_VERSION;
}

function createCluster(binDir: string, password: string): string {
  const folder = mkdtempSync(join(tmpdir(), 'tiptrack-postgres-'));
  writeFileSync(join(folder, 'password'), password);
  if (isRoot) for (const path of [folder, join(folder, 'password')]) chownSync(path, NOBODY, NOBODY);
  const args = '-D data -U postgres -A scram-sha-256 --pwfile password -E UTF8 --no-locale --no-sync'.split(' ');
  execFileSync(join(binDir, 'initdb'), args, { ...account, cwd: folder, stdio: 'pipe' });
  return folder;
}

async function launchServer(binDir: string, folder: string, port: number, settings: PostgresSettings) {
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const args = ['-D', 'data', ...Object.entries(all).flatMap(([name, value]) => ['-c', `${name}=${value}`])];
  const server = spawn(join(binDir, 'postgres'), args, {
    ...account,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  // Its workers share the pipe, so this comes only when the last of them has gone.
  const closed = once(server, 'close');
  const signalQuit = () => server.kill('SIGQUIT');
  process.once('exit', signalQuit);
  server.once('exit', () => process.off('exit', signalQuit));

  let logTail = '';
  server.stderr.on('data', (text: Buffer) => (logTail = (logTail + text.toString()).slice(-2000)));
  const deadline = performance.now() + START_TIMEOUT_MS;
  while (spawnSync(join(binDir, 'pg_isready'), ['-h', '127.0.0.1', '-p', String(port)]).status !== 0) {
    if (server.exitCode !== null || performance.now() > deadline) {
      signalQuit();
      throw new Error(`PostgreSQL did not start:\n${logTail}`);
    }
    await sleep(50);
  }

  return {
    async quit() {
      signalQuit();
      await closed;
    },
    async crash() {
      // Paused first, so that it starts no worker between the listing and the kill.
      server.kill('SIGSTOP');
      spawnSync('pkill', ['-KILL', '-P', String(server.pid)]);
      server.kill('SIGKILL');
      await closed;
    },
  };
}
