import { cents, formatMoney, type ShiftDetail } from '@tiptrack/core';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../platform/format';
import { Amount } from '../../../ui/Amount';
import { Button } from '../../../ui/Button';
import { PencilIcon } from '../../../ui/icons';
import { QueryState } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useShift } from '../queries';
import { ShiftTags } from '../ShiftTags';
import { useShiftStrings } from '../strings';
import { Breakdown } from './Breakdown';
import { History } from './History';
import { Questions } from './Questions';
import { ShiftNotices } from './ShiftNotices';
import { SingleTips } from './SingleTips';

export function ShiftScreen() {
  const t = useShiftStrings();
  const format = useFormat();
  const query = useShift(useLocalSearchParams<{ id: string }>().id);

  return (
    <Screen
      back
      title={query.data ? format.weekdayAndDay(query.data.date) : t('shift')}
      band={query.data && <Summary shift={query.data} />}
      query={query}
    >
      <QueryState query={query}>
        {(shift) => (
          <>
            <ShiftNotices shift={shift} />
            <Breakdown shift={shift} />
            {shift.questions.length > 0 && <Questions questions={shift.questions} />}
            <History shift={shift} />
            {shift.tips.length > 0 && <SingleTips tips={shift.tips} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Summary({ shift }: { shift: ShiftDetail }) {
  const t = useShiftStrings();
  const hasRate = shift.hours > 0 && shift.status !== 'voided';
  const facts = [
    shift.role,
    t('hours', { hours: shift.hours }),
    hasRate && t('detail.perHour', { amount: formatMoney(cents(Math.round(shift.net / shift.hours))) }),
  ];

  return (
    <>
      <Stack accessible>
        <Text variant="label">{t(shift.inProgress ? 'detail.netSoFar' : 'detail.net')}</Text>
        <Amount variant="hero" cents={shift.net} />
        <Text color="inkSoft">{facts.filter(Boolean).join(' · ')}</Text>
      </Stack>
      <Inline wrap gap="md" style={styles.actions}>
        {shift.cashEditsGoTo && (
          <Button
            compact
            icon={PencilIcon}
            label={t('cash.title')}
            onPress={() => router.push(`/shift/${shift.id}/cash`)}
          />
        )}
        <ShiftTags shift={shift} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.md } });
