import type { Payout } from '@tiptrack/core';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../platform/format';
import { Icon } from '../../ui/Icon';
import { CheckIcon, XIcon } from '../../ui/icons';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { usePayoutStrings } from './strings';

/** The steps so far, and with `upcoming` the one still to come. */
export function Timeline({ payout, upcoming }: { payout: Payout; upcoming: string | null }) {
  const t = usePayoutStrings();
  const format = useFormat();
  return (
    <View role="list">
      {payout.timeline.map(({ status, at }, index) => (
        <Step
          key={status}
          title={t(`status.${status}`)}
          detail={format.dayAndTime(at)}
          mark={status === 'failed' || status === 'reversed' ? 'bad' : 'accent'}
          isLast={!upcoming && index === payout.timeline.length - 1}
        />
      ))}
      {upcoming && <Step isLast title={t('detail.onItsWay')} detail={upcoming} />}
    </View>
  );
}

function Step({
  title,
  detail,
  mark,
  isLast,
}: {
  title: string;
  detail: string;
  mark?: 'accent' | 'bad';
  isLast: boolean;
}) {
  const colors = useColors();
  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.track}>
        <View
          style={[
            styles.dot,
            mark ? { backgroundColor: colors[mark] } : { borderWidth: 2, borderColor: colors.outline },
          ]}
        >
          {mark && <Icon glyph={mark === 'bad' ? XIcon : CheckIcon} color="onAccent" size={14} />}
        </View>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.rule }]} />}
      </View>
      <Stack grow style={!isLast && styles.words}>
        <Text variant="strong" color={mark ? 'ink' : 'inkSoft'}>
          {title}
        </Text>
        <Text variant="small">{detail}</Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  dot: { width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 2 },
  words: { paddingBottom: space.lg },
});
