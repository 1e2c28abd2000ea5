import { type Cents, formatMoney } from '@tiptrack/core';
import { useWindowDimensions } from 'react-native';

import { Text, type TextProps } from './Text';
import { space, typeStyles } from './theme';

interface AmountProps extends Omit<TextProps, 'children'> {
  cents: Cents;
  /** Writes a plus before money coming in. */
  signed?: boolean;
  struck?: boolean;
}

/** A heavy digit's width, in font sizes, with room for the system's larger text. */
const digitWidth = 0.66;

export function Amount({ cents, signed, struck, variant = 'strong', style, ...props }: AmountProps) {
  const { width } = useWindowDimensions();
  const written = formatMoney(cents, { signed });
  const fittingSize = Math.floor((width - 4 * space.gutter) / (written.length * digitWidth));
  return (
    <Text
      variant={variant}
      {...props}
      style={[
        { flexShrink: 0, fontVariant: ['tabular-nums'], fontSize: Math.min(typeStyles[variant].fontSize, fittingSize) },
        struck && { textDecorationLine: 'line-through' },
        style,
      ]}
    >
      {written}
    </Text>
  );
}
