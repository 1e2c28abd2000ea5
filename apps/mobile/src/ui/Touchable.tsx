import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { size, useColors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A target big enough for a thumb, which tints while it is pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [{ minHeight: size.target }, style, pressed && { backgroundColor: colors.tint }]}
    />
  );
}
