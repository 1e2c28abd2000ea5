import { createHash } from 'node:crypto';

import { secondMs } from '../platform/clock.ts';
import { type Context } from '../platform/context.ts';
import type { PayoutProcessor, Transfer } from './processor.ts';

/** The token for a book transfer between teammates, which needs no time to clear. */
export const teammateToken = 'local:teammate';

const settlesAfterMs = 1.5 * secondMs;
const returnsAfterMs = 4.5 * secondMs;

/** A bank account's last four digits choose its fate, so that every path can be tried. */
const fates: Record<string, string> = { '0002': 'declines', '0003': 'returns', '0004': 'timesOut' };

function transferAfter(ageMs: number, token: string): Transfer {
  if (token === teammateToken) return { state: 'paid' };
  if (ageMs < settlesAfterMs) return { state: 'processing' };
  if (token === 'local:declines') return { state: 'failed', reason: 'declined' };
  if (token === 'local:returns' && ageMs >= returnsAfterMs) return { state: 'returned', reason: 'accountClosed' };
  return { state: 'paid' };
}

interface Options {
  declinesEverything: boolean;
  /** The status callback: there will be news of this transfer after the delay. */
  callBack(key: string, delayMs: number): Promise<void>;
}

/** A ledger in the product's own database. It carries teammate sends, and stands in for a bank in tests. */
export function createLocalProcessor({ db, clock }: Context, options: Options): PayoutProcessor {
  async function getStatus(key: string): Promise<Transfer | null> {
    const made = await db
      .selectFrom('localTransfers')
      .select(['token', 'at'])
      .where('key', '=', key)
      .executeTakeFirst();
    return made ? transferAfter(clock.now().getTime() - made.at.getTime(), made.token) : null;
  }

  return {
    name: 'local',
    test: true,
    getStatus,

    issueCard(employmentId) {
      const digits = createHash('sha256').update(employmentId).digest().readUInt32BE() % 9000;
      return Promise.resolve({ token: 'local:pays', last4: String(1000 + digits) });
    },

    addBankAccount: ({ accountNumber }) =>
      Promise.resolve({ token: `local:${fates[accountNumber.slice(-4)] ?? 'pays'}`, instant: false }),

    async createPayout(key, destination, amount) {
      const token = options.declinesEverything ? 'local:declines' : destination.token;
      await db
        .insertInto('localTransfers')
        .values({ key, token, amount, at: clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      if (token === 'local:timesOut') throw new Error('The local processor timed out, as this account asks it to.');
      if (token !== teammateToken) await options.callBack(key, settlesAfterMs);
      if (token === 'local:returns') await options.callBack(key, returnsAfterMs);
      return (await getStatus(key)) ?? { state: 'processing' };
    },
  };
}
