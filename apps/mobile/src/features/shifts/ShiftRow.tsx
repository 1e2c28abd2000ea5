import { type Shift, formatMoney, partsOf } from '@tiptrack/core';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../platform/format';
import { Amount } from '../../ui/Amount';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ShiftTags } from './ShiftTags';
import { useShiftStrings } from './strings';

export function ShiftRow({ shift }: { shift: Shift }) {
  const t = useShiftStrings();
  const format = useFormat();
  const hours = t('hours', { hours: shift.hours });
  const gross = t('list.gross', { amount: formatMoney(shift.gross) });
  const spoken = [
    format.weekdayAndDay(shift.date),
    shift.role,
    hours,
    gross,
    `${formatMoney(shift.net)} ${t('list.net')}`,
    t(`status.${shift.status}`),
    shift.provisional && t(`provisional.${shift.provisional}.title`),
  ];

  return (
    <Row
      aria-label={spoken.filter(Boolean).join(', ')}
      title={shift.role || t('shift')}
      subtitle={`${hours} · ${gross}`}
      chevron={false}
      onPress={() => router.push(`/shift/${shift.id}`)}
      leading={
        <Stack style={styles.date}>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {format.weekday(shift.date)}
          </Text>
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {partsOf(shift.date).day}
          </Text>
        </Stack>
      }
      trailing={
        <Stack style={styles.net}>
          <Amount cents={shift.net} maxFontSizeMultiplier={1.4} />
          <Text variant="small" maxFontSizeMultiplier={1.4}>
            {t('list.net')}
          </Text>
        </Stack>
      }
    >
      <ShiftTags shift={shift} />
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 40, alignSelf: 'flex-start' },
  net: { alignItems: 'flex-end', alignSelf: 'flex-start', gap: 2 },
});
