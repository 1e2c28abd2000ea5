import { localDate } from '@tiptrack/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../platform/format';
import { haptics } from '../../platform/haptics';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ChevronDownIcon, ChevronLeftIcon, ChevronRightIcon } from '../../ui/icons';
import { Sheet } from '../../ui/Sheet';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PeriodList } from './PeriodList';
import { useSelectedPeriod } from './selection';
import { usePeriodStrings } from './strings';

export function PeriodPicker() {
  const t = usePeriodStrings();
  const format = useFormat();
  const { periodId, isCurrent, home, select } = useSelectedPeriod();
  const [open, setOpen] = useState(false);
  const { period, previousPeriodId, nextPeriodId } = home.data?.overview ?? {};
  if (!periodId) return null;

  // A period's id is its first day, which is all that is known of it until it has loaded.
  const dates = period ? format.range(period.start, period.end) : `${format.day(localDate(periodId))} – …`;
  const name = t(isCurrent ? 'current' : 'other');

  function choose(id?: string | null) {
    haptics.tap();
    select(id ?? undefined);
    setOpen(false);
  }

  return (
    <Inline gap="xs" style={styles.picker}>
      <Touchable
        aria-label={`${name}: ${dates}`}
        accessibilityHint={t('choose')}
        onPress={() => setOpen(true)}
        style={styles.name}
      >
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        <Inline gap="xs">
          <Text variant="strong" style={styles.dates}>
            {dates}
          </Text>
          <Icon glyph={ChevronDownIcon} size={18} />
        </Inline>
      </Touchable>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('previous')}
        disabled={!previousPeriodId}
        onPress={() => choose(previousPeriodId)}
      />
      <IconButton
        icon={ChevronRightIcon}
        label={t('next')}
        disabled={!nextPeriodId}
        onPress={() => choose(nextPeriodId)}
      />
      <Sheet visible={open} title={t('choose')} onClose={() => setOpen(false)}>
        <PeriodList selectedId={periodId} onChoose={choose} />
      </Sheet>
    </Inline>
  );
}

const styles = StyleSheet.create({
  picker: { marginLeft: -space.sm, marginRight: -space.md },
  name: { flex: 1, justifyContent: 'center', gap: 2, paddingHorizontal: space.sm, borderRadius: radius.control },
  dates: { flexShrink: 1 },
});
