import {
  type Balance,
  type Cents,
  cents,
  formatDecimal,
  formatMoney,
  limits,
  type PayoutRequest,
} from '@tiptrack/core';
import { type ReactNode, useState } from 'react';

import { useOnline } from '../../../platform/connection';
import { haptics } from '../../../platform/haptics';
import { useProblemText } from '../../../platform/problems';
import { AmountField } from '../../../ui/AmountField';
import { Button } from '../../../ui/Button';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { WifiOffIcon } from '../../../ui/icons';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useMakePayout } from '../attempt';
import { usePayoutStrings } from '../strings';
import { mostThatCanGo, usePayableAmount } from './amount';

interface PayoutFormProps {
  title: string;
  balance: Balance;
  /** Null while something other than the amount is missing. */
  requestFor: (amount: Cents) => PayoutRequest | null;
  /** One line above Confirm that says what it will do. */
  summaryFor: (amount: string) => string;
  quickDollars: number[];
  /** Why nothing can be sent from this form at present. */
  hold?: string | null;
  dirty?: boolean;
  before?: ReactNode;
  children: ReactNode;
}

/** What Early Access and Send to Teammate share: the amount, its limits and Confirm. */
export function PayoutForm(props: PayoutFormProps) {
  const { balance } = props;
  const t = usePayoutStrings();
  const problemText = useProblemText();
  const online = useOnline();
  const payout = useMakePayout();
  const [typed, setTyped] = useState('');
  const { amount, error } = usePayableAmount(typed, balance);
  const hold = balance.blocked ? t(`blocked.${balance.blocked}`) : props.hold;
  const request = amount && online && !hold ? props.requestFor(amount) : null;

  return (
    <Screen
      back
      title={props.title}
      band={<Text color="inkSoft">{t('available', { amount: formatMoney(balance.available) })}</Text>}
      footer={
        <>
          {!online && <Notice tone="warn" icon={WifiOffIcon} message={t('offline')} />}
          {online && payout.error && <Notice tone="bad" message={problemText(payout.error)} />}
          {request && !payout.error && (
            <Text variant="small" align="center">
              {props.summaryFor(formatMoney(request.amount))}
            </Text>
          )}
          <Button
            label={t('confirm')}
            busy={payout.sending}
            disabled={!request && !payout.sending}
            onPress={() => request && void payout.confirm(request)}
          />
        </>
      }
    >
      {hold && <Notice tone="warn" message={hold} />}
      {payout.unanswered && (
        <Notice
          tone="warn"
          title={t('unanswered.title', { amount: formatMoney(payout.unanswered.amount) })}
          message={t('unanswered.message')}
        />
      )}
      {props.before}
      <Stack gap="md">
        {/* The payout that is being made lowers the balance, which is no reason to show an error. */}
        <AmountField
          label={t('amount')}
          value={typed}
          onChangeText={setTyped}
          readOnly={payout.sending}
          error={payout.sending ? null : error}
        />
        {!payout.sending && (
          <QuickAmounts dollars={props.quickDollars} most={mostThatCanGo(balance)} onChoose={setTyped} />
        )}
      </Stack>
      {props.children}
      <DiscardGuard when={Boolean(props.dirty) && !payout.isMade} />
    </Screen>
  );
}

function QuickAmounts({
  dollars,
  most,
  onChoose,
}: {
  dollars: number[];
  most: Cents;
  onChoose: (typed: string) => void;
}) {
  const t = usePayoutStrings();
  if (most < limits.minPayoutCents) return null;
  const choices = [
    ...dollars
      .filter((whole) => whole * 100 < most)
      .map((whole) => ({ label: `$${whole}`, amount: cents(whole * 100) })),
    { label: t('max'), amount: most },
  ];
  return (
    <Inline wrap>
      {choices.map(({ label, amount }) => (
        <Button
          key={label}
          compact
          fill
          variant="tinted"
          label={label}
          onPress={() => {
            haptics.tap();
            onChoose(formatDecimal(amount));
          }}
        />
      ))}
    </Inline>
  );
}
