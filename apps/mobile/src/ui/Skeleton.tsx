import { type DimensionValue, View } from 'react-native';

import { Inline, Stack } from './Stack';
import { useUiStrings } from './strings';
import { radius, size, useColors } from './theme';

function Skeleton({ width = '100%', height = 16 }: { width?: DimensionValue; height?: number }) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius.control, backgroundColor: colors.tint }} />;
}

/** The shape of a list that is still loading. */
export function SkeletonRows({ count = 5 }: { count?: number }) {
  const t = useUiStrings();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} gap="sm">
      {Array.from({ length: count }, (_, row) => (
        <Inline key={row} style={{ height: size.row }}>
          <Stack grow gap="sm">
            <Skeleton width="60%" height={18} />
            <Skeleton width="40%" height={12} />
          </Stack>
          <Skeleton width={72} height={18} />
        </Inline>
      ))}
    </Stack>
  );
}
