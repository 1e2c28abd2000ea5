import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Color, type TypeStyle, typeStyles, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeStyle;
  color?: Color;
  align?: 'left' | 'center' | 'right';
}

/** Type that is large already grows less with the system's text size, so that a figure stays on one line. */
const largestScales: Partial<Record<TypeStyle, number>> = { hero: 1.1, figure: 1.4, title: 1.5 };

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const colors = useColors();
  const usualColor = variant === 'small' || variant === 'label' ? 'inkSoft' : 'ink';
  return (
    <NativeText
      maxFontSizeMultiplier={largestScales[variant] ?? 2}
      {...props}
      style={[typeStyles[variant], { color: colors[color ?? usualColor], textAlign: align }, style]}
    />
  );
}
