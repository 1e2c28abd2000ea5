import { type Cents, cents as toCents } from '@tiptrack/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from './Amount';
import { useWordsBesideAmount } from './large-text';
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
  onPress?: () => void;
  /** Goes below the detail. */
  children?: ReactNode;
}

export function BillLine({ label, cents, detail, signed, onPress, children }: BillLineProps) {
  const labelRoom = useWordsBesideAmount();
  const content = (
    <Stack accessible={!onPress} style={styles.line}>
      <Inline spread wrap align="baseline" gap="lg" style={{ rowGap: 0 }}>
        <Text style={labelRoom}>{label}</Text>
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

/** A line that is added, or with `minus` taken away. At zero it is left out, unless it opens the sum `always`. */
export function BillTerm({ minus, always, cents, ...line }: Sum & { minus?: boolean; always?: boolean }) {
  if (cents === 0 && !always) return null;
  return <BillLine {...line} cents={minus ? toCents(-cents) : cents} signed={!always} />;
}

const styles = StyleSheet.create({
  line: { paddingVertical: 11, gap: 2 },
  bleed: { marginHorizontal: -space.gutter, paddingHorizontal: space.gutter },
  label: { flexShrink: 1 },
  total: { borderTopWidth: 2, marginTop: space.sm, paddingTop: space.md, gap: 2 },
});
