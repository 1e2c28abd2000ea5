import { stripVTControlCharacters, styleText } from 'node:util';

import { run, TaskFailed } from './run.ts';

interface Check {
  name: string;
  command: string;
  cwd?: string;
  needs?: string[];
}

interface Result {
  outcome: 'passed' | 'FAILED' | 'NOT RUN';
  note: string;
}

// One stage after another, and within a stage two checks at a time, longest first. The browser has the machine alone.
const STAGES: Check[][] = [
  [
    { name: 'web', command: 'node scripts/tasks.ts web' },
    { name: 'chromium', command: 'node scripts/chromium.ts' },
    { name: 'format', command: 'oxfmt --check' },
    { name: 'lint', command: 'oxlint' },
    { name: 'types', command: 'tsc' },
    { name: 'app-types', command: 'tsc -p apps/mobile' },
  ],
  [
    { name: 'vitest', command: 'vitest run' },
    { name: 'native', command: 'node scripts/tasks.ts native' },
    { name: 'jest', command: 'jest', cwd: 'apps/mobile' },
    { name: 'package', command: 'node scripts/check-package.ts', needs: ['web'] },
  ],
  [{ name: 'browser', command: 'playwright test', needs: ['web', 'chromium'] }],
];
const LANES = 2;

/** Runs the named checks and what they need, or all of them. A failure does not stop the others. */
export async function runChecks(names: string[], stages = STAGES): Promise<void> {
  const chosen = choose(stages.flat(), names);
  const results = new Map<string, Result>();
  for (const stage of stages) {
    // The lanes share the iterator, so each check is taken once.
    const waiting = stage.filter((check) => chosen.includes(check)).values();
    const lane = async () => {
      for (const check of waiting) results.set(check.name, await runCheck(check, results));
    };
    await Promise.all(Array.from({ length: LANES }, lane));
  }

  const ran = chosen.map(({ name }) => name);
  console.log(`\nSummary\n${ran.map((name) => describe(name, results.get(name)!)).join('\n')}\n`);
  const failed = ran.filter((name) => results.get(name)!.outcome !== 'passed');
  if (failed.length > 0) throw new TaskFailed(`To run these again: npm test -- ${failed.join(' ')}`);
}

function choose(checks: Check[], names: string[]): Check[] {
  const known = checks.map(({ name }) => name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new TaskFailed(`There is no check "${unknown}". The checks are ${known.join(', ')}.`);
  if (names.length === 0) return checks;
  const wanted = checks.filter(({ name }) => names.includes(name)).flatMap(({ name, needs = [] }) => [name, ...needs]);
  return checks.filter(({ name }) => wanted.includes(name));
}

async function runCheck({ name, command, cwd, needs = [] }: Check, earlier: Map<string, Result>): Promise<Result> {
  const missing = needs.find((need) => earlier.get(need)?.outcome !== 'passed');
  if (missing) return { outcome: 'NOT RUN', note: `needs ${missing}` };

  console.log(styleText('dim', `  started ${name}: ${command}`));
  const startedAt = performance.now();
  const [program = '', ...args] = command.split(' ');
  const { outcome, output } = await run(program, args, { cwd, env: { CI: '1' }, output: 'captured' }).then(
    (output) => ({ outcome: 'passed' as const, output }),
    (error: Error) => ({ outcome: 'FAILED' as const, output: error.message }),
  );
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  const result = { outcome, note: `${String(seconds).padStart(3)} s  ${testCounts(output)}`.trimEnd() };
  console.log(describe(name, result));
  if (outcome === 'FAILED') console.log(`${output}\n`);
  return result;
}

/** The runner's own count of passed, failed and skipped tests. */
function testCounts(output: string): string {
  const counts = stripVTControlCharacters(output).matchAll(
    /^\s*(?:Tests:?\s+(\d.*)|(\d+ (?:passed|failed|skipped)))/gm,
  );
  return [...counts].map(([, vitestOrJest, playwright]) => vitestOrJest ?? playwright).join(', ');
}

const describe = (name: string, { outcome, note }: Result) =>
  `  ${styleText(outcome === 'passed' ? 'green' : 'red', outcome.padEnd(7))} ${name.padEnd(10)} ${note}`;
