import { formatMoney } from '@tiptrack/core';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Amount } from '../../../ui/Amount';
import { Inline } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useHomeStrings } from '../strings';
import { WidgetFrame, WidgetLink, type WidgetProps } from './WidgetFrame';

export function TakeHomeWidget({ overview: { period }, handle }: WidgetProps) {
  const t = useHomeStrings();
  const notes = [
    t('takeHome.basis'),
    period.teammateIn > 0 && t('takeHome.received', { amount: formatMoney(period.teammateIn) }),
    period.teammateOut > 0 && t('takeHome.sent', { amount: formatMoney(period.teammateOut) }),
  ];

  return (
    <WidgetFrame title={t('widget.takeHome')} handle={handle}>
      <WidgetLink onPress={() => router.navigate('/shifts')}>
        <Inline wrap>
          <Amount variant="figure" cents={period.takeHome} />
          {period.inProgress !== 0 && (
            <View>
              <Tag
                tone="live"
                label={t('takeHome.inProgress', { amount: formatMoney(period.inProgress, { signed: true }) })}
              />
            </View>
          )}
        </Inline>
        <Text variant="small">{notes.filter(Boolean).join(' ')}</Text>
      </WidgetLink>
    </WidgetFrame>
  );
}
