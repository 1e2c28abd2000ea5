import type { Config } from '../platform/config.ts';
import { OperatorError, parseForOperator } from '../platform/errors.ts';
import { createIncrease, IncreaseVariables } from './increase/index.ts';
import type { PayoutProcessor } from './processor.ts';

/** Null where the operator has chosen none, and no money moves. */
export function chooseProcessor(config: Config, local: PayoutProcessor): PayoutProcessor | null {
  if (config.processor === undefined) return null;
  if (config.processor === 'local') return local;

  if (!config.databaseUrl || !config.smtpUrl) {
    throw new OperatorError(
      'Real payouts need DATABASE_URL, since the embedded database can lose its last writes in a power cut, ' +
        'and SMTP_URL, since security notices must reach people.',
    );
  }
  return createIncrease(parseForOperator(IncreaseVariables, config.env, 'Environment'));
}
