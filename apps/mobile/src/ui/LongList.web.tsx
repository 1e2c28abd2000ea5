// The web build holds FlatList anyway, and Legend List would add 50 KB to its download.
import { memo, type ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** FlatList draws all its rows again at each step of a scroll. Legend List does so only for a changed item or `extraData`. */
const Cell = memo(
  ({ draw }: { item: unknown; extraData: unknown; draw: () => ReactNode }) => draw(),
  (before, now) => before.item === now.item && before.extraData === now.extraData,
);

export function LongList<Item>({ renderItem, ...props }: FlatListProps<Item>) {
  return (
    <FlatList
      {...props}
      // Enough screens to hold a pay period of shifts whole, drawn a few rows at a time.
      windowSize={9}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      renderItem={(row) => (
        <Cell item={row.item} extraData={props.extraData as unknown} draw={() => renderItem?.(row)} />
      )}
    />
  );
}
