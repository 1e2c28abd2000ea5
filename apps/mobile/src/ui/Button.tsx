import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconGlyph } from './icons';
import { Text } from './Text';
import { type Color, radius, size, space, useColors } from './theme';
import { Touchable } from './Touchable';

type Look = { ink: Color; fill?: Color; border?: Color };

const looks = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'accent', border: 'accent' },
  tinted: { ink: 'accent', fill: 'tint' },
  quiet: { ink: 'accent' },
  danger: { ink: 'bad', border: 'bad' },
} satisfies Record<string, Look>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconGlyph;
  /** As wide as its label, for use within a line or a notice. */
  compact?: boolean;
  /** Shares the width of the `Inline` around it. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone is ambiguous to a screen reader. */
  'aria-label'?: string;
}

export function Button({ label, variant = 'primary', icon, compact, fill, busy, disabled, ...props }: ButtonProps) {
  const colors = useColors();
  const look: Look = disabled ? { ink: 'inkSoft', fill: variant === 'quiet' ? undefined : 'tint' } : looks[variant];
  const isFlush = compact && variant === 'quiet';
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        isFlush && styles.flush,
        fill && styles.fill,
        look.fill && { backgroundColor: colors[look.fill] },
        look.border && { borderWidth: 1.5, borderColor: colors[look.border] },
        pressed && styles.pressed,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[look.ink]} />
      ) : (
        icon && <Icon glyph={icon} color={look.ink} size={compact ? 18 : 20} />
      )}
      <Text
        variant={compact ? 'smallStrong' : 'strong'}
        color={look.ink}
        align={isFlush ? 'left' : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.square}>
      <Icon glyph={icon} color={disabled ? 'rule' : 'ink'} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, minWidth: size.target, alignSelf: 'flex-start', maxWidth: '100%' },
  fill: { flexGrow: 1, alignSelf: 'stretch' },
  flush: { paddingHorizontal: 0 },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
  square: { width: size.target, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
