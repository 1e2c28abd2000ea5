import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconGlyph } from './icons';
import { Inline } from './Stack';
import { Text } from './Text';
import { radius, space, type Tone, tones, useColors } from './theme';

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconGlyph }) {
  const colors = useColors();
  const { ground, ink } = tones[tone];
  return (
    <Inline gap="xs" style={[styles.tag, { backgroundColor: colors[ground] }]}>
      {icon && <Icon glyph={icon} color={ink} size={13} />}
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
