import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { cents } from './cents.ts';
import { amountRefusal, isRoutingNumber, type PayoutStatus, stepsAfter } from './payouts.ts';

const reports = ['processing', 'paid', 'failed', 'returned'] as const;

test.each([
  ['requested', [['processing'], ['processing', 'paid'], ['processing', 'failed'], ['processing', 'failed']]],
  ['processing', [[], ['paid'], ['failed'], ['failed']]],
  ['paid', [[], [], [], ['reversed']]],
  ['failed', [[], [], [], []]],
  ['reversed', [[], [], [], []]],
] as const)('the steps from %s on each report', (status, steps) => {
  expect(reports.map((report) => stepsAfter(status, report))).toEqual(steps);
});

test('reports in any order and number only ever move a payout forward', async () => {
  const movesForward = fc.property(fc.array(fc.constantFrom(...reports)), (received) => {
    const path: PayoutStatus[] = ['requested'];
    for (const report of received) path.push(...stepsAfter(path.at(-1)!, report));
    expect(path.join(' ')).toMatch(/^requested( processing( failed| paid( reversed)?)?)?$/);
  });
  await fc.assert(movesForward, { seed: 1, numRuns: 500 });
});

test.each([
  [-100, 5000, 'below_minimum'],
  [99, 5000, 'below_minimum'],
  [100, 5000, null],
  [5000, 5000, null],
  [5001, 5000, 'exceeds_daily_limit'],
  [8000, 9000, null],
  [8001, 9000, 'exceeds_available'],
])('taking %i of 8000 with %i left for the day: %s', (amount, left, refusal) => {
  expect(amountRefusal(cents(amount), { available: cents(8000), dailyRemaining: cents(left) })).toBe(refusal);
});

test.each(['021000021', '011401533', '091000019'])('%s is a routing number, and no one-digit slip is', (digits) => {
  expect(isRoutingNumber(digits)).toBe(true);
  const slips = Array.from({ length: 90 }, (_, n) => digits.slice(0, n % 9) + (n % 10) + digits.slice((n % 9) + 1));
  expect(slips.filter((slip) => slip !== digits && isRoutingNumber(slip))).toEqual([]);
});

test.each(['', '000000000', '02100002', '0210000210', '02100002a'])('%j is no routing number', (digits) => {
  expect(isRoutingNumber(digits)).toBe(false);
});
