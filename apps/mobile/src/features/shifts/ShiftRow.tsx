import { formatMoney, partsOf, type Shift } from '@tiptrack/core';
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

  return (
    <Row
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
      figure={
        <Text variant="small">
          <Amount cents={shift.net} /> {t('list.net')}
        </Text>
      }
    >
      <ShiftTags shift={shift} />
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 40, alignSelf: 'flex-start' },
});
