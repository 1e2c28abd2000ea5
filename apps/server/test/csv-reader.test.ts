import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCsvFile } from '../src/tip-systems/csv/read-file.ts';
import { TipSystemError } from '../src/tip-systems/tip-system.ts';

const seeded = { seed: 1, numRuns: 300 };
const settings = { paidOnShift: 'cash', dayStartsAt: '04:00' };
const read = (bytes) => Array.fromAsync(readCsvFile({ name: 'tips.csv', bytes }, {}, settings).shifts());

const Amount = fc.integer({ min: 0, max: 99_999_999 });
const Shift = fc.record({
  day: fc.integer({ min: 1, max: 28 }),
  name: fc.constantFrom('Ana Reyes', 'José Núñez', 'Dee "DJ" O’Neil', '李 明', 'A;B'),
  cardTips: Amount,
  cashTips: Amount,
  poolOut: fc.integer({ min: 1, max: 999_999 }),
});
const Habits = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  locale: fc.constantFrom('en-US', 'de-DE'),
  deduction: fc.constantFrom('#', '-#', '(#)', '−#'),
  currency: fc.constantFrom('', '$'),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 8 }),
  ...Object.fromEntries(
    ['bom', 'title', 'blanks', 'total', 'capitals', 'quoteAll', 'useGrouping', 'usDates'].map((name) => [
      name,
      fc.boolean(),
    ]),
  ),
});

function save(shifts, { delimiter, lineEnd, locale, deduction, currency, order, useGrouping, ...habit }) {
  const dollars = (cents) => currency + (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2, useGrouping });
  const quoted = (cell) =>
    habit.quoteAll || cell.includes(delimiter) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
  const line = (cells) => order.map((place) => quoted(cells[place])).join(delimiter);
  const header = line(['Date', 'Email', 'Name', 'Role', 'Hours', 'Card tips', 'Cash tips', 'Pool out']);
  const rows = shifts.map(({ day, name, cardTips, cashTips, poolOut }) =>
    line([
      habit.usDates ? `2/${day}/27` : `2027-02-${String(day).padStart(2, '0')}`,
      'Ana@Example.com',
      name,
      'Server',
      (6.5).toLocaleString(locale),
      dollars(cardTips),
      dollars(cashTips),
      deduction.replace('#', () => dollars(poolOut)),
    ]),
  );
  const lines = [
    habit.title && 'Tips, February',
    habit.capitals ? header.toUpperCase() : header,
    ...rows,
    habit.total && `Total${delimiter}12`,
  ];
  return Buffer.from((habit.bom ? '\uFEFF' : '') + lines.filter(Boolean).join(lineEnd.repeat(habit.blanks ? 2 : 1)));
}

const Shifts = fc.array(Shift, { minLength: 1, maxLength: 6 });

test('however a file was saved, it reads to the cent', async () => {
  await fc.assert(
    fc.property(Shifts, Habits, async (shifts, habits) => {
      expect(await read(save(shifts, habits))).toMatchObject(
        shifts.map(({ day, name, cardTips, cashTips, poolOut }) => ({
          person: { name, email: 'ana@example.com' },
          record: {
            date: `2027-02-${String(day).padStart(2, '0')}`,
            hours: 6.5,
            cardTips,
            cashTips,
            lines: [{ kind: 'poolOut', amount: -poolOut }],
          },
        })),
      );
    }),
    seeded,
  );
});

test('a damaged file is read or refused with a cause, and never crashes the reader', async () => {
  const Damage = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 0, max: 255 })), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.property(Shifts, Habits, Damage, async (shifts, habits, damage) => {
      const bytes = save(shifts, habits);
      for (const [place, byte] of damage) bytes[place % bytes.length] = byte;
      const outcome = await Promise.try(read, bytes).catch((error) => error);
      expect(outcome).toBeInstanceOf(outcome instanceof Error ? TipSystemError : Array);
    }),
    seeded,
  );
});
