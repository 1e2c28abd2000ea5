import type { Context } from '../platform/context.ts';
import { OperatorError } from '../platform/errors.ts';
import type { PayoutProcessor } from '../processors/processor.ts';

/** The context, and the means to move money. */
export interface Services extends Context {
  /** Null where the server only shows tips. */
  processor: PayoutProcessor | null;
  /** Carries teammate sends, whichever processor pays out. */
  ledger: PayoutProcessor;
}

const testSuffix = ' (test)';
const recordOf = ({ name, test }: PayoutProcessor) => name + (test ? testSuffix : '');

async function recordedProcessor({ db }: Context): Promise<string | null> {
  return (await db.selectFrom('installation').select('processor').executeTakeFirstOrThrow()).processor;
}

/** Test money must never reduce real wages, so a database keeps to the processor of its first payout. */
export async function checkProcessor(services: Services): Promise<void> {
  const recorded = await recordedProcessor(services);
  const { processor } = services;
  if (processor && recorded !== null && recorded !== recordOf(processor)) {
    throw new OperatorError(
      `This database has made payouts through "${recorded}", so it cannot use "${recordOf(processor)}". Start a new database.`,
    );
  }
}

const recorded = new WeakSet<PayoutProcessor>();

/** Runs inside a payout's transaction, until this process has seen the record committed. */
export async function recordProcessor(services: Services, processor: PayoutProcessor): Promise<void> {
  if (recorded.has(processor)) return;
  const { numUpdatedRows } = await services.db
    .updateTable('installation')
    .set({ processor: recordOf(processor) })
    .where('processor', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) return;
  await checkProcessor(services);
  recorded.add(processor);
}

/** Also true for a command that is run without the server's settings. */
export async function isTestMoney(services: Services): Promise<boolean> {
  return services.processor?.test ?? (await recordedProcessor(services))?.endsWith(testSuffix) ?? false;
}
