import type { ReactNode } from 'react';

import { Inline, Stack } from './Stack';
import { Text } from './Text';
import type { space } from './theme';

interface SectionProps {
  title: string;
  /** Sits at the right of the title. */
  action?: ReactNode;
  /** Between the children. Rows need none. */
  gap?: keyof typeof space;
  children: ReactNode;
}

export function Section({ title, action, gap, children }: SectionProps) {
  return (
    <Stack gap={gap ? 'md' : 'xs'}>
      <Inline spread wrap>
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Inline>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}
