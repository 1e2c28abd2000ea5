import type { Cents } from '@tiptrack/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from './Amount';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { space, useColors } from './theme';
import { Touchable } from './Touchable';

interface Sum {
  label: string;
  cents: Cents;
  detail?: string | null;
}

/** A sum set like a restaurant's bill. Its children are `BillLine`s. */
export function Bill({ children, total }: { children: ReactNode; total: Sum }) {
  const colors = useColors();
  return (
    <View>
      {children}
      <View accessible style={[styles.total, { borderColor: colors.ink }]}>
        <Inline spread wrap align="baseline">
          <Text variant="strong" style={styles.label}>
            {total.label}
          </Text>
          <Amount variant="title" cents={total.cents} />
        </Inline>
        {total.detail ? <Text variant="small">{total.detail}</Text> : null}
      </View>
    </View>
  );
}

interface BillLineProps extends Sum {
  signed?: boolean;
  /** A subtotal: a thin rule above, and a stronger label. */
  subtotal?: boolean;
  onPress?: () => void;
  /** Goes below the detail. */
  children?: ReactNode;
}

export function BillLine({ label, cents, detail, signed, subtotal, onPress, children }: BillLineProps) {
  const colors = useColors();
  const content = (
    <Stack accessible={!onPress} style={[styles.line, subtotal && { borderTopWidth: 1, borderColor: colors.rule }]}>
      <Inline spread align="baseline" gap="lg">
        <Text variant={subtotal ? 'strong' : 'body'} style={styles.label}>
          {label}
        </Text>
        <Amount cents={cents} signed={signed} />
      </Inline>
      {detail ? <Text variant="small">{detail}</Text> : null}
      {children}
    </Stack>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} style={styles.bleed}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 11, gap: 2 },
  bleed: { marginHorizontal: -space.gutter, paddingHorizontal: space.gutter },
  label: { flexShrink: 1 },
  total: { borderTopWidth: 2, marginTop: space.sm, paddingTop: space.md, gap: 2 },
});
