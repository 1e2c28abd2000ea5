import type { Overview } from '@tiptrack/core';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../platform/format';
import { Amount } from '../../../ui/Amount';
import { Plate } from '../../../ui/Plate';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { ShiftTags } from '../../shifts/ShiftTags';
import { useHomeStrings } from '../strings';
import { LatestTip } from './LatestTip';
import { WidgetHeading, WidgetLink, type WidgetProps } from './WidgetFrame';

export function TodayWidget({ overview: { today, workplace }, handle }: WidgetProps) {
  const t = useHomeStrings();
  const format = useFormat();
  const [first, second] = today.shifts;
  const open = () => router.push(first && !second ? `/shift/${first.id}` : `/day/${today.date}`);

  return (
    <Plate style={styles.plate}>
      <WidgetHeading title={`${t('widget.today')} · ${format.weekdayAndDay(today.date)}`} handle={handle} />
      {first ? (
        <WidgetLink onPress={open}>
          <Amount variant="hero" cents={today.net} />
          <Summary today={today} />
        </WidgetLink>
      ) : (
        <Stack gap="xs">
          <Amount variant="hero" cents={today.net} />
          <Text variant="small">{t('today.noShift')}</Text>
        </Stack>
      )}
      <LatestTip key={workplace.id} tip={today.latestTips[0]} />
    </Plate>
  );
}

function Summary({ today }: { today: Overview['today'] }) {
  const t = useHomeStrings();
  const shown = today.shifts.find((shift) => shift.inProgress) ?? today.shifts.find((shift) => shift.provisional);
  const roles = [...new Set(today.shifts.map((shift) => shift.role))];
  const facts = [...roles, today.tipCount > 0 && t('today.tips', { count: today.tipCount })];
  return (
    <Inline wrap>
      {shown && <ShiftTags shift={shown} />}
      <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ plate: { paddingTop: space.xs } });
