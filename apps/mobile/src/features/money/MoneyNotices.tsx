import { type Balance, formatMoney } from '@tiptrack/core';
import { router, useIsFocused } from 'expo-router';

import { useOnline } from '../../platform/connection';
import { WifiOffIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { useUnansweredPayout } from '../payouts/attempt';
import { usePayoutStrings } from '../payouts/strings';
import { useMoneyStrings } from './strings';

export function MoneyNotices({ balance: { blocked, shortfall, shortfallCause } }: { balance: Balance }) {
  const t = useMoneyStrings();
  const payouts = usePayoutStrings();
  const online = useOnline();
  return (
    <>
      {!online && <Notice icon={WifiOffIcon} message={payouts('offline')} />}
      {blocked && <Notice tone="warn" message={payouts(`blocked.${blocked}`)} />}
      <UnansweredPayout />
      {shortfallCause && (
        <Notice
          tone="warn"
          title={t('shortfall.title', { amount: formatMoney(shortfall) })}
          message={`${t(`shortfall.${shortfallCause}`)} ${t('shortfall.remedy')}`}
        />
      )}
    </>
  );
}

function UnansweredPayout() {
  const t = usePayoutStrings();
  const { attempt, setAttempt, found } = useUnansweredPayout({ paused: !useIsFocused() });
  if (!attempt) return null;
  if (!found) {
    if (attempt.dismissed) return null;
    return (
      <Notice
        tone="warn"
        title={t('unanswered.title', { amount: formatMoney(attempt.amount) })}
        message={t('unanswered.message')}
        action={{ label: t('unanswered.dismiss'), onPress: () => void setAttempt({ ...attempt, dismissed: true }) }}
      />
    );
  }

  function view(id: string) {
    void setAttempt(undefined);
    router.push(`/payout/${id}`);
  }

  return (
    <Notice
      tone="good"
      title={t('unanswered.foundTitle')}
      message={t('unanswered.found', { amount: formatMoney(found.amount) })}
      action={{ label: t('unanswered.view'), onPress: () => view(found.id) }}
    />
  );
}
