import { hash } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { secondMs } from '../platform/clock.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { insertRows } from '../platform/database/sql.ts';
import { OperatorError } from '../platform/errors.ts';
import { TipSystemError } from '../tip-systems/tip-system.ts';
import { importFile, readImportFile } from './import.ts';
import type { Pull } from './pull.ts';
import { setAside } from './set-aside.ts';
import { tipSystemConfigOf } from './tip-system-of.ts';

const stillBeingWrittenMs = 2 * secondMs;

/** Oldest first, so that a correction has the last word. */
async function finishedFiles(folder: string, now: Date): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => /^[^.~].*\.csv$/i.test(name));
  const files = await Promise.all(
    names.map(async (name) => ({ name, changedAt: (await stat(path.join(folder, name))).mtimeMs })),
  );
  return files
    .filter(({ changedAt }) => Math.abs(now.getTime() - changedAt) > stillBeingWrittenMs)
    .toSorted((a, b) => a.changedAt - b.changedAt)
    .map(({ name }) => name);
}

/** Imports the new and changed files of a workplace's folder. One that is refused is reported, and the others go on. */
export async function importFolder(outer: Context, { workplace, tally }: Pull): Promise<void> {
  const config = tipSystemConfigOf(outer, workplace);
  if (config.kind !== 'csv' || !config.folder) return;
  const known = await outer.db
    .selectFrom('importedFiles')
    .selectAll()
    .where('workplaceId', '=', workplace.id)
    .execute();

  const refused = [];
  for (const name of await finishedFiles(config.folder, outer.clock.now())) {
    try {
      const file = await readImportFile(path.join(config.folder, name));
      const row = { workplaceId: workplace.id, name, digest: hash('sha256', file.bytes), at: outer.clock.now() };
      if (known.some((each) => each.name === name && each.digest === row.digest)) continue;
      const { added, changed } = await inTransaction(outer, async (context) => {
        const imported = await importFile(context, workplace, file);
        await insertRows(context.db, 'importedFiles', [row], { replaceOn: ['workplaceId', 'name'] });
        return imported;
      });
      tally.added += added;
      tally.changed += changed;
    } catch (error) {
      if (!(error instanceof OperatorError || error instanceof TipSystemError)) throw error;
      refused.push({ key: `file ${name}`, problem: error.message.replaceAll('\0', '').toWellFormed(), record: '' });
    }
  }
  await setAside(outer, workplace.id, refused, { noun: 'file' });
}
