import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from './Text';
import { radius, space, useColors, weekWide } from './theme';

export interface Bar {
  key: string;
  /** A negative value hangs below the axis. */
  value: number;
  /** The part of `value` that is still coming in. */
  live?: number;
  /** Short, under the bar. */
  label: string;
  /** Short, over the bar. For charts of a few bars. */
  figure?: string;
  /** What a screen reader says: the name and the exact value. */
  description: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  height?: number;
  selectedKey?: string | null;
  onSelect?: (key: string) => void;
}

export function BarChart({ bars, height = 120, selectedKey, onSelect }: BarChartProps) {
  const colors = useColors();
  const highest = Math.max(1, ...bars.map((bar) => bar.value));
  const deepest = Math.max(0, ...bars.map((bar) => -bar.value));
  const scale = height / (highest + deepest);

  return (
    <View
      style={[
        styles.chart,
        (onSelect || bars.length === 7) && weekWide,
        bars.some((bar) => bar.figure) && styles.roomForFigures,
      ]}
    >
      {bars.map((bar) => {
        const selected = bar.key === selectedKey;
        const live = Math.max(0, Math.min(bar.live ?? 0, bar.value));
        return (
          <View key={bar.key} style={styles.column}>
            <View style={[styles.above, { height: highest * scale + 1, borderColor: colors.outline }]}>
              {bar.figure ? <Caption text={bar.figure} strong /> : null}
              <Growing height={live * scale} color={colors.live} />
              <Growing height={Math.max(0, bar.value - live) * scale} color={colors.accent} />
            </View>
            <View style={{ height: deepest * scale }}>
              <Growing height={Math.max(0, -bar.value) * scale} color={colors.accent} />
            </View>
            <View style={[styles.label, selected && { backgroundColor: colors.accent }]}>
              <Caption text={bar.label} inverted={selected} />
            </View>
            {onSelect ? (
              <Pressable
                role="button"
                aria-label={bar.description}
                onPress={() => onSelect(bar.key)}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <View accessible role="img" aria-label={bar.description} style={StyleSheet.absoluteFill} />
            )}
          </View>
        );
      })}
    </View>
  );
}

function Caption({ text, strong, inverted }: { text: string; strong?: boolean; inverted?: boolean }) {
  const color = inverted ? 'onAccent' : strong ? 'ink' : 'inkSoft';
  return (
    <Text
      aria-hidden
      variant="caption"
      color={color}
      align="center"
      maxFontSizeMultiplier={1.15}
      style={styles.caption}
    >
      {text}
    </Text>
  );
}

function Growing({ height, color }: { height: number; color: string }) {
  const shown = useSharedValue(0);
  // The smallest amount must still leave a mark.
  useEffect(() => shown.set(withTiming(height && Math.max(2, height), { duration: 350 })), [shown, height]);
  const grown = useAnimatedStyle(() => ({ height: shown.get() }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, grown]} />;
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  roomForFigures: { paddingTop: space.gutter },
  column: { flex: 1 },
  above: { justifyContent: 'flex-end', borderBottomWidth: 1 },
  bar: { width: '72%', maxWidth: 48, alignSelf: 'center' },
  label: { marginTop: space.xs, borderRadius: radius.control / 2 },
  caption: { paddingVertical: 2 },
});
