import path from 'node:path';

import { FeedRule } from '@tiptrack/core/feed';
import * as v from 'valibot';

import type { TipSystem } from '../tip-system.ts';
import { shiftFields } from './layouts.ts';

export const CsvConfig = v.pipe(
  v.strictObject({
    kind: v.literal('csv'),
    /** New and changed files in it are imported at each sync. */
    folder: v.optional(
      v.pipe(
        v.string(),
        v.check((folder) => path.isAbsolute(folder), 'Expected an absolute path'),
      ),
    ),
    rules: v.optional(v.array(FeedRule), []),
    /** Another system's headers, by field. */
    columns: v.optional(
      v.pipe(
        v.record(v.picklist(shiftFields), v.pipe(v.string(), v.nonEmpty())),
        v.check(
          ({ date, email, name }) => Boolean(date && (email ?? name)),
          'Expected at least date, and email or name',
        ),
      ),
    ),
    afterPooling: v.optional(v.boolean()),
  }),
  v.check(
    ({ columns, afterPooling }) => !columns || afterPooling !== undefined,
    'With columns, afterPooling must say whether the figures are final',
  ),
);
export type CsvConfig = v.InferOutput<typeof CsvConfig>;

/** Nothing can be pulled from files: staff and shifts come by import. */
export function createCsv({ rules }: CsvConfig): TipSystem {
  return {
    live: false,
    employees: () => Promise.resolve(null),
    rules: () => Promise.resolve(rules),
    async *shifts() {},
    finalizedThrough: () => Promise.resolve(null),
    isGenuine: () => false,
  };
}
