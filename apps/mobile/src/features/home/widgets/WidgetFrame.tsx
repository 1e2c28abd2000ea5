import type { Overview } from '@tiptrack/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { ChevronRightIcon } from '../../../ui/icons';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, space, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export interface WidgetProps {
  overview: Overview;
  handle: ReactNode;
}

export function WidgetHeading({ title, handle }: { title: string; handle: ReactNode }) {
  return (
    <Inline>
      <Text variant="label" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {handle}
    </Inline>
  );
}

/** Opaque, so that it hides what it is dragged over. */
export function WidgetFrame({ children, ...heading }: { title: string; handle: ReactNode; children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.ground, borderColor: colors.rule }]}>
      <WidgetHeading {...heading} />
      {children}
    </View>
  );
}

/** The part of a widget that leads to more. */
export function WidgetLink({ onPress, children }: { onPress: () => void; children: ReactNode }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Stack grow gap="xs">
        {children}
      </Stack>
      <Icon glyph={ChevronRightIcon} color="outline" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomWidth: 1, paddingBottom: space.gutter },
  title: { flex: 1, paddingVertical: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
