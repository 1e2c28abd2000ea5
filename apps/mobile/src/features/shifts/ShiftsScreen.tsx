import { formatMoney, type Overview, type Shift } from '@tiptrack/core';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Amount } from '../../ui/Amount';
import { Button } from '../../ui/Button';
import { ChartColumnIcon, FileTextIcon } from '../../ui/icons';
import { QueryState } from '../../ui/QueryState';
import { ListScreen } from '../../ui/Screen';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { EmptyPeriod, TipsThrough } from '../periods/PeriodNotes';
import { PeriodPicker } from '../periods/PeriodPicker';
import { useSelectedPeriod } from '../periods/selection';
import { useShifts } from './queries';
import { ShiftRow } from './ShiftRow';
import { useShiftStrings } from './strings';

export function ShiftsScreen() {
  const t = useShiftStrings();
  const { periodId, home } = useSelectedPeriod();
  const shifts = useShifts(periodId);
  const overview = home.data?.overview;
  const query = { ...shifts, refetch: () => Promise.all([shifts.refetch(), home.refetch()]) };

  return (
    <ListScreen
      title={t('list.title')}
      query={query}
      band={
        <>
          <PeriodPicker />
          {overview && <PeriodTotal overview={overview} shifts={shifts.data?.items} />}
        </>
      }
      items={shifts.data?.items ?? []}
      keyOf={(shift) => shift.id}
      renderItem={(shift) => <ShiftRow shift={shift} />}
      after={<QueryState query={query}>{({ items }) => items.length === 0 && <EmptyPeriod />}</QueryState>}
    >
      {overview?.tipsThrough && <TipsThrough day={overview.tipsThrough} />}
      <Inline wrap>
        <Button
          fill
          compact
          variant="tinted"
          icon={ChartColumnIcon}
          label={t('list.insights')}
          onPress={() => router.push('/insights')}
        />
        <Button
          fill
          compact
          variant="tinted"
          icon={FileTextIcon}
          label={t('list.tax')}
          onPress={() => router.push('/tax')}
        />
      </Inline>
    </ListScreen>
  );
}

function PeriodTotal({ overview: { period }, shifts }: { overview: Overview; shifts: Shift[] | undefined }) {
  const t = useShiftStrings();
  const count = shifts?.filter((shift) => shift.status !== 'voided').length;
  const facts = [
    t('list.takeHome'),
    count && t('list.count', { count }),
    period.status !== 'open' && t('status.finalized'),
    period.inProgress !== 0 && t('list.inProgress', { amount: formatMoney(period.inProgress, { signed: true }) }),
    period.teammateIn > 0 && t('list.received', { amount: formatMoney(period.teammateIn) }),
    period.teammateOut > 0 && t('list.sent', { amount: formatMoney(period.teammateOut) }),
  ];
  return (
    <Stack accessible style={styles.total}>
      <Amount variant="hero" cents={period.takeHome} />
      <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ total: { marginTop: space.sm } });
