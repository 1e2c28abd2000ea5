import { amountRefusal, type Balance, type Cents, cents, formatMoney, limits, parseAmount } from '@tiptrack/core';

import { useUiStrings } from '../../../ui/strings';
import { usePayoutStrings } from '../strings';

export const mostThatCanGo = (balance: Balance) => cents(Math.min(balance.available, balance.dailyRemaining));

/** The typed amount if it can be paid out, or else why not. An empty field is no error yet. */
export function usePayableAmount(typed: string, balance: Balance): { amount?: Cents; error?: string } {
  const t = usePayoutStrings();
  const ui = useUiStrings();
  const parsed = parseAmount(typed);
  if (!parsed.ok) return parsed.problem === 'empty' ? {} : { error: ui(`amount.${parsed.problem}`) };

  const refusal = amountRefusal(parsed.cents, balance);
  if (!refusal) return { amount: parsed.cents };
  const least = formatMoney(cents(limits.minPayoutCents));
  return { error: t(`refusal.${refusal}`, { least, most: formatMoney(mostThatCanGo(balance)) }) };
}
