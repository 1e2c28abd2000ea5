import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatDecimal, formatMoney, parseAmount } from './amount-text.ts';
import { cents } from './cents.ts';

test.each([
  [5500, ['55', '55.', '$55.00', ' 55 ', '$ 55']],
  [255, ['2,55', '2.55']],
  [50, ['.5', ',50', '0.5']],
  [1999, ['19.99']],
  [123_456, ['1,234.56', '1.234,56', '1234.56']],
  [100_000_000, ['1,000,000', '1.000.000']],
  [0, ['0', '0.00']],
])('%i cents can be typed as %j', (amount, spellings) => {
  for (const typed of spellings) expect(parseAmount(typed), typed).toEqual({ ok: true, cents: amount });
});

test.each([
  ['unclear', ['1,250', '1.250', '$12.345']],
  ['invalid', ['1e3', '1.2.3', 'abc', '.', '-5', '0x10', '1 2', '12,34.56', '1234.567', '9'.repeat(20)]],
  ['empty', ['', '  ', '$']],
])('refused as %s: %j', (problem, spellings) => {
  for (const typed of spellings) expect(parseAmount(typed), typed).toEqual({ ok: false, problem });
});

test.each([
  [0, '0.00', '$0.00', '$0.00'],
  [5, '0.05', '$0.05', '+$0.05'],
  [-5, '-0.05', '−$0.05', '−$0.05'],
  [123_456_789, '1234567.89', '$1,234,567.89', '+$1,234,567.89'],
])('%i cents are written as %s, %s and %s', (amount, decimal, money, signed) => {
  expect(formatDecimal(cents(amount))).toBe(decimal);
  expect(formatMoney(cents(amount))).toBe(money);
  expect(formatMoney(cents(amount), { signed: true })).toBe(signed);
});

test('any amount reads back as it was written, with either decimal mark', async () => {
  const readsBack = fc.property(fc.integer({ min: 0, max: 1e13 }).map(cents), (amount) => {
    const withMarksSwapped = formatMoney(amount).replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
    for (const written of [formatDecimal(amount), formatMoney(amount), withMarksSwapped]) {
      expect(parseAmount(written)).toEqual({ ok: true, cents: amount });
    }
  });
  await fc.assert(readsBack, { seed: 1, numRuns: 1000 });
});

test('only a whole number becomes money, and zero has no sign', () => {
  for (const value of [0.5, NaN, Infinity, 2 ** 53]) expect(() => cents(value)).toThrow('Not a whole number of cents');
  expect(cents(-0)).toBe(0);
});
