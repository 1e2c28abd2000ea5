import { expect, test } from 'vitest';

import { breaches, hasSpec } from './fakes/contract.ts';

test('the check against a spec finds faults in both directions', ({ skip }) => {
  skip(!hasSpec('square'), "Square's spec is absent");
  const exchange = {
    method: 'POST',
    route: '/v2/labor/timecards/search',
    query: { since: 'today' },
    body: { limit: 201, query: { filter: { locations: [] } } },
    status: 200,
    answer: { timecards: [{}] },
  };
  expect(breaches('square', [exchange, { ...exchange, route: '/v2/labor/shifts' }])).toEqual(
    ['unknown parameter since', 'must be <= 200', 'unknown field locations', 'answer: ', 'no such operation'].map(
      (words) => expect.stringContaining(words),
    ),
  );
});
