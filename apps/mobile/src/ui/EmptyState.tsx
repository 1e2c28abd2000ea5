import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import type { IconGlyph } from './icons';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  /** What to do next, or what will fill this place. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Stack gap="lg" style={styles.empty}>
      <View style={[styles.badge, { backgroundColor: colors.tint }]}>
        <Icon glyph={icon} color="accent" size={28} />
      </View>
      <Stack gap="xs" style={styles.words}>
        <Text variant="strong" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <View>
          <Button compact variant="secondary" {...action} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xxl },
  badge: { padding: space.lg, borderRadius: radius.plate },
  words: { maxWidth: 300 },
});
