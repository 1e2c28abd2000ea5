import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radius, size, space, useColors } from './theme';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among two to four short options. */
export function Segments<Value extends string | number>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.tint }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'onAccent' : 'ink';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              options.length === 2 && styles.half,
              pressed && { backgroundColor: colors.rule },
              chosen && { backgroundColor: colors.accent },
            ]}
          >
            <Text variant={option.detail ? 'caption' : 'smallStrong'} color={color} align="center">
              {option.label}
            </Text>
            {option.detail ? (
              <Text variant="strong" color={color} align="center" style={styles.detail}>
                {option.detail}
              </Text>
            ) : null}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  half: { minWidth: '50%' },
  detail: { fontVariant: ['tabular-nums'] },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
