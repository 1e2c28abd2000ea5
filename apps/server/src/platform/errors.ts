import type { ProblemCode } from '@tiptrack/core';
import * as v from 'valibot';

/** A request turned down for a reason that the app can put into words. */
export class Refusal extends Error {
  readonly code: ProblemCode;

  constructor(code: ProblemCode, detail: string) {
    super(detail);
    this.code = code;
  }
}

/** Something the operator can mend. A command prints the message alone. */
export class OperatorError extends Error {}

/** Names each field and what was expected of it. It repeats no value, since that may be a secret. */
export function describeIssues(issues: readonly v.BaseIssue<unknown>[]): string {
  return issues
    .slice(0, 5)
    .map((issue) => {
      const path = v.getDotPath(issue);
      const cause = causeOf(issue);
      return path === null ? cause : `${path.slice(0, 100)}: ${cause}`;
    })
    .join('; ');
}

function causeOf(issue: v.BaseIssue<unknown>): string {
  if (issue.expected === 'never') return 'Unknown field';
  if (issue.input === undefined) return 'Missing';
  return issue.message.replace(/(:| but) received .*$/is, '');
}

export function parseForOperator<Schema extends v.GenericSchema>(schema: Schema, input: unknown, source: string) {
  const result = v.safeParse(schema, input);
  if (!result.success) throw new OperatorError(`${source}: ${describeIssues(result.issues)}`);
  return result.output;
}

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));
