import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../platform/format';
import { Icon } from '../../../ui/Icon';
import { ArrowRightIcon } from '../../../ui/icons';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, space, useColors } from '../../../ui/theme';
import { useShiftStrings } from '../strings';

/** Something that happened to a shift: what, when and in whose words. */
export function Entry(props: { title: string; at: string; words?: string | null; children: ReactNode }) {
  const format = useFormat();
  const colors = useColors();
  return (
    <Stack role="article" gap="sm" style={[styles.entry, { backgroundColor: colors.tint }]}>
      <Stack>
        <Text variant="strong">{props.title}</Text>
        <Text variant="small">{format.dayAndTime(props.at)}</Text>
      </Stack>
      {props.words ? <Text>“{props.words}”</Text> : null}
      <Stack gap="sm" style={[styles.figures, { borderColor: colors.rule }]}>
        {props.children}
      </Stack>
    </Stack>
  );
}

export function OldAndNew({ label, from, to }: { label: string; from: string; to: string }) {
  const t = useShiftStrings();
  return (
    <Inline accessible role="group" aria-label={t('history.fromTo', { label, from, to })} spread wrap gap="xs">
      <Text variant="small" color="ink" style={styles.label}>
        {label}
      </Text>
      <Inline gap="xs" style={styles.values}>
        <Text variant="small" style={styles.figure}>
          {from}
        </Text>
        <Icon glyph={ArrowRightIcon} color="inkSoft" size={14} />
        <Text variant="smallStrong" style={styles.figure}>
          {to}
        </Text>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  entry: { padding: space.lg, borderRadius: radius.control },
  figures: { borderTopWidth: 1, paddingTop: space.md, marginTop: space.xs },
  label: { flexShrink: 1 },
  values: { marginLeft: 'auto' },
  figure: { fontVariant: ['tabular-nums'] },
});
