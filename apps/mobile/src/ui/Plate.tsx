import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { OnField, radius, space, useColors } from './theme';

/** The enamel plate: a cobalt field with its keyline. `style` is for the inside of the keyline. */
export function Plate({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.field }]}>
      <View style={[styles.keyline, { borderColor: colors.onField }, style]}>
        <OnField>{children}</OnField>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { padding: 6, borderRadius: radius.plate },
  keyline: { padding: space.lg, borderWidth: 1.5, borderRadius: radius.plate / 2 },
});
