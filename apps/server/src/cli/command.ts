import { LocalDate } from '@tiptrack/core';
import * as v from 'valibot';

import type { Services } from '../money/services.ts';
import { parseForOperator } from '../platform/errors.ts';

/** Lines for standard error. Each progress line replaces the one before. */
export interface Reporter {
  warn(line: string): void;
  progress(line: string): void;
}

export type CommandContext = Services & Reporter;

/** What a command prints. It is plain data, since the command may have run in the server's process. */
export interface Output {
  text: string;
  failed: boolean;
}

interface Definition<Entries extends v.ObjectEntries, Result> {
  /** With its arguments, as in `workplace add <file>`. */
  usage: string;
  summary: string;
  options?: Record<string, string>;
  /** The arguments and options, by name. */
  input: Entries;
  run(context: CommandContext, input: Input<Entries>): Promise<Result>;
  print(result: Result, input: Input<Entries>): string;
  hasFailed?(result: Result): boolean;
}

const common = { workplace: v.optional(v.string()), json: v.optional(v.boolean(), false), cwd: v.string() };
type Input<Entries extends v.ObjectEntries> = v.InferOutput<v.ObjectSchema<Entries & typeof common, undefined>>;

export const Flag = v.optional(v.boolean(), false);
export const OptionalDate = v.optional(LocalDate);

export type Command = ReturnType<typeof defineCommand>;

export function defineCommand<Entries extends v.ObjectEntries, Result>(definition: Definition<Entries, Result>) {
  const { usage, summary, options = {} } = definition;
  return {
    usage,
    summary,
    options,
    async execute(context: CommandContext, given: unknown): Promise<Output> {
      const { json } = v.parse(v.object(common), given);
      const input = parseForOperator(v.object({ ...definition.input, ...common }), given, 'Options');
      const result = await definition.run(context, input);
      return {
        text: json ? JSON.stringify(result) : definition.print(result, input),
        failed: definition.hasFailed?.(result) ?? false,
      };
    },
  };
}
