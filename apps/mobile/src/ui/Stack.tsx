import { View, type ViewProps } from 'react-native';

import { space } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the free room of the `Inline` around it. */
  grow?: boolean;
}

const growing = { flex: 1 };

/** Children one below another. */
export function Stack({ gap, grow, style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: gap && space[gap] }, grow && growing, style]} />;
}

interface InlineProps extends StackProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline';
  /** Pushes the first and the last child apart. */
  spread?: boolean;
  wrap?: boolean;
}

/** Children side by side. */
export function Inline({ gap = 'sm', align = 'center', spread, wrap, style, ...props }: InlineProps) {
  return (
    <Stack
      gap={gap}
      {...props}
      style={[
        { flexDirection: 'row', alignItems: align },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
