import { formatMoney, limits } from '@tiptrack/core';
import { router } from 'expo-router';

import { useOnline } from '../../../platform/connection';
import { useFormat } from '../../../platform/format';
import { Amount } from '../../../ui/Amount';
import { Button } from '../../../ui/Button';
import { ZapIcon } from '../../../ui/icons';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useHomeStrings } from '../strings';
import { WidgetFrame, WidgetLink, type WidgetProps } from './WidgetFrame';

export function AvailableWidget({ overview: { balance }, handle }: WidgetProps) {
  const t = useHomeStrings();
  const format = useFormat();
  const online = useOnline();
  const { available, blocked, upcoming } = balance;
  const canTake = !blocked && Math.min(available, balance.dailyRemaining) >= limits.minPayoutCents;

  function note() {
    if (blocked) return t('available.blocked');
    if (canTake && !online) return t('available.offline');
    if (upcoming)
      return t('available.upcoming', {
        amount: formatMoney(upcoming.amount),
        day: format.weekdayAndDay(upcoming.date),
      });
    return t(canTake ? 'available.free' : 'available.none');
  }

  return (
    <WidgetFrame title={t('widget.available')} handle={handle}>
      <Stack gap="lg">
        <WidgetLink onPress={() => router.navigate('/money')}>
          <Amount variant="figure" cents={available} />
          <Text variant="small">{note()}</Text>
        </WidgetLink>
        {canTake && (
          <Button
            icon={ZapIcon}
            label={t('available.take')}
            disabled={!online}
            onPress={() => router.push('/early-access')}
          />
        )}
      </Stack>
    </WidgetFrame>
  );
}
