import { daysBetween, formatMoney } from '@tiptrack/core';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useFormat } from '../../../platform/format';
import { Inline } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useHomeStrings } from '../strings';
import { WidgetFrame, WidgetLink, type WidgetProps } from './WidgetFrame';

export function PaydayWidget({ overview: { nextPayday, today }, handle }: WidgetProps) {
  const t = useHomeStrings();
  const format = useFormat();
  const { statement, status, payday, periodId } = nextPayday;
  const daysLeft = daysBetween(today.date, payday);
  const dates = format.range(nextPayday.start, nextPayday.end);

  return (
    <WidgetFrame title={t('widget.payday')} handle={handle}>
      <WidgetLink onPress={() => router.push(`/payday?period=${periodId}`)}>
        <Inline wrap>
          <Text variant="figure">{format.weekdayAndDay(payday)}</Text>
          <View>
            <Tag label={daysLeft > 0 ? t('payday.in', { count: daysLeft }) : t('payday.today')} />
          </View>
        </Inline>
        <Text variant="small">
          {statement &&
            `${t(status === 'settled' ? 'payday.settled' : 'payday.soFar', { amount: formatMoney(statement.paycheck) })}\n`}
          {t('payday.covers', { dates })}
        </Text>
      </WidgetLink>
    </WidgetFrame>
  );
}
