import { amountRefusal, type Balance, type Cents, cents, formatMoney, limits, type PayoutBlock } from '@tiptrack/core';

import { Refusal } from '../../platform/errors.ts';
import { isManager } from '../../workplaces/staff.ts';
import type { Settings } from '../../workplaces/workplaces.ts';

const blocks: Record<PayoutBlock, string> = {
  payouts_off: 'This server shows tips but moves no money.',
  payouts_paused: 'Your workplace has paused payouts. Your tips still come on payday.',
  employment_inactive: 'You no longer work at this workplace. What you are owed comes by payroll.',
  relink_needed:
    'Your e-mail has changed in the tip system, or someone else has it too. Ask your manager to confirm it.',
};

export const blockedRefusal = (block: PayoutBlock) => new Refusal(block, blocks[block]);

export function checkAmount(amount: Cents, balance: Balance): void {
  const code = amountRefusal(amount, balance);
  if (code === null) return;
  const details = {
    below_minimum: `The smallest payout is ${formatMoney(cents(limits.minPayoutCents))}.`,
    exceeds_available: `You have ${formatMoney(balance.available)} available.`,
    exceeds_daily_limit: `You can take or send ${formatMoney(balance.dailyRemaining)} more today.`,
  };
  throw new Refusal(code, details[code]);
}

export function checkDestination(
  destination: { disabled: boolean; heldUntil: string | null } | null,
  now: Date,
): asserts destination {
  if (!destination) throw new Refusal('not_found', 'You have no such card or bank account.');
  if (destination.disabled)
    throw new Refusal('destination_disabled', 'The bank says that this account is closed or unknown.');
  if (destination.heldUntil && new Date(destination.heldUntil) > now) {
    throw new Refusal('destination_on_hold', 'This bank account is new, and is still on hold.');
  }
}

export function checkRecipient(
  recipient: { isSender: boolean; active: boolean; manager: boolean; role: string } | null,
  settings: Settings,
  balance: Balance,
): asserts recipient {
  if (!recipient) throw new Refusal('not_found', 'You have no such coworker.');
  if (recipient.isSender) throw new Refusal('recipient_not_allowed', 'You cannot send tips to yourself.');
  if (!recipient.active) throw new Refusal('recipient_not_allowed', 'That person no longer works here.');
  if (isManager(recipient, settings))
    throw new Refusal('recipient_not_allowed', "Managers may not receive other workers' tips.");
  if (balance.sendsHeldUntil)
    throw new Refusal('sends_on_hold', 'Sends are on hold after a password reset or a relink.');
}
