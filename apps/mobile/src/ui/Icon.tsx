import { View } from 'react-native';

import type { IconGlyph } from './icons';
import { type Color, useColors } from './theme';

/** Always decoration: the control around it carries the label. */
export function Icon({ glyph: Glyph, color = 'ink', size = 22 }: { glyph: IconGlyph; color?: Color; size?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
