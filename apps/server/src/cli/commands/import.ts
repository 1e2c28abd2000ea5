import path from 'node:path';

import { formatMoney } from '@tiptrack/core';
import * as v from 'valibot';

import { messageOf, OperatorError } from '../../platform/errors.ts';
import { importFile, readImportFile } from '../../sync/import.ts';
import { workplaceById } from '../../workplaces/workplaces.ts';
import { defineCommand, Flag } from '../command.ts';

export const importCommand = defineCommand({
  usage: 'import <file>',
  summary: 'Import shifts, or a roster, from CSV',
  options: { '--dry-run': 'show what would change', '--replace': "also void other people's shifts of the file's days" },
  input: { file: v.string(), dryRun: Flag, replace: Flag },
  async run(context, { workplace: id, cwd, file, dryRun, replace }) {
    const workplace = await workplaceById(context, id);
    const onProgress = (done: number, total: number) => context.progress(`${done} of ${total} shifts`);
    // A preview is the real import, rolled back.
    const db = await context.db.startTransaction().execute();
    try {
      const imported = await importFile({ ...context, db }, workplace, await readImportFile(path.resolve(cwd, file)), {
        replace,
        onProgress,
      });
      await (dryRun ? db.rollback() : db.commit()).execute();
      return { ...imported, dryRun };
    } catch (error) {
      await db.rollback().execute();
      throw new OperatorError(`${file}: ${messageOf(error)} Nothing was imported.`, { cause: error });
    }
  },
  print: ({ layout, rows, net, added, changed, voided, leftAlone, beforePooling, newEmployees, dryRun }) =>
    [
      `${layout}: ${rows} row(s), ${formatMoney(net)} net. ${added} new shift(s), ${changed} changed, ${voided} voided.`,
      ...newEmployees.map((person) => `New employee: ${person}`),
      leftAlone > 0 &&
        `${leftAlone} other shift(s) of these days stay. If this file corrects them away, add --replace.`,
      beforePooling && 'These figures are from before pooling. They are shown, and move no money.',
      dryRun && 'This was a preview: nothing was imported.',
    ]
      .filter(Boolean)
      .join('\n'),
});
