import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, renameSync, rmSync, symlinkSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';

export const isRoot = process.getuid?.() === 0;

// PostgreSQL refuses to run as root, and the account it runs as instead cannot read root's home.
const toolsFolder = process.env.TIPTRACK_TOOLS ?? (isRoot ? '/var/cache/tiptrack' : join(homedir(), '.cache/tiptrack'));

/**
 * Every copy of a program on PATH, in order.
 * @param {string} name
 */
export function findOnPath(name) {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .filter((path) => existsSync(path));
}

/**
 * The folder of a conda-forge package's programs, installed on first use; undefined if it cannot be had.
 * @param {string} name
 * @param {string} versions
 */
export function fromCondaForge(name, versions) {
  const link = join(toolsFolder, [name, ...(versions.match(/[\d.]+/g) ?? [])].join('-'));
  if (!existsSync(link)) {
    if (findOnPath('micromamba').length === 0) return undefined;
    console.error(`Installing ${name} ${versions} from conda-forge into ${toolsFolder}`);
    // The link appears last and at once, so an interrupted or simultaneous install is never taken for a whole one.
    const prefix = `${link}.${randomUUID().slice(0, 8)}`;
    const args = ['create', '-qy', '-p', prefix, '--override-channels', '-c', 'conda-forge', name + versions];
    if (spawnSync('micromamba', args, { stdio: ['ignore', 2, 2] }).status !== 0) {
      rmSync(prefix, { recursive: true, force: true });
      return undefined;
    }
    symlinkSync(prefix, `${prefix}.link`);
    renameSync(`${prefix}.link`, link);
  }
  return join(link, 'bin');
}
