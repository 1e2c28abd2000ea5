import { expect, test } from 'vitest';

import { isNewEnough } from './node-version.js';

test('versions are compared by number, and what is no version is refused', () => {
  const versions = ['v9.11.2', 'v20.20.2', 'v24.6.9', 'v24.7.0', 'v24.16.0\n', 'v100.0.0', '', 'warning'];
  expect(versions.filter(isNewEnough)).toEqual(['v24.7.0', 'v24.16.0\n', 'v100.0.0']);
});
