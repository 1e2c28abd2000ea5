import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { inTransaction } from '../src/platform/context.ts';
import { prepared } from '../src/platform/database/prepared.ts';
import { openWorld } from './support/index.ts';

const throttle = prepared((db, { key }) => db.insertInto('throttles').values({ key, count: 1, resetsAt: new Date(0) }));
const divide = prepared((db, { by }) => db.selectNoFrom(sql`600 / ${by}::integer`.as('share')));

test('a write that nobody waited for still undoes its transaction, and gives its own error', async () => {
  const { services, db } = await openWorld({ settings: null });
  const writeAll = (...keys) =>
    inTransaction(services, async (context) => {
      for (const key of keys) await throttle(context.db, { key });
    });

  await expect(writeAll('a', 'b', 'a', 'c')).rejects.toThrow('duplicate key');
  await writeAll('d', 'e');
  await expect(throttle(db, { key: 'd' })).rejects.toThrow('duplicate key');
  expect(await db.selectFrom('throttles').select('key').orderBy('key').execute()).toEqual([{ key: 'd' }, { key: 'e' }]);
});

test('reads that share a connection each get their own answer or error', async () => {
  const { db } = await openWorld({ settings: null });
  const divisors = Array.from({ length: 200 }, (_, index) => index % 7);
  const answers = await Promise.all(
    divisors.map((by) =>
      divide(db, { by }).then(
        ([{ share }]) => share,
        ({ message }) => message,
      ),
    ),
  );
  expect(answers).toEqual(divisors.map((by) => (by === 0 ? 'division by zero' : 600 / by)));
});
