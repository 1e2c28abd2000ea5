import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { space, useColors } from './theme';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A whole row that toggles, since a bare switch is too small a target. */
export function Switch({ label, detail, value, onChange, disabled }: SwitchProps) {
  const colors = useColors();
  const on = { backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' } as const;
  const off = { backgroundColor: colors.tint, borderColor: colors.outline };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.bleed}
    >
      <Row
        title={label}
        subtitle={detail}
        disabled={disabled}
        trailing={
          <View style={[styles.track, value ? on : off, disabled && styles.disabled]}>
            <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.outline }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter, paddingHorizontal: space.gutter },
  track: { width: 50, height: 30, borderRadius: 15, borderWidth: 2, padding: 3 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
  disabled: { opacity: 0.5 },
});
