import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  RefreshControl,
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { haptics } from '../platform/haptics';
import { LongList } from './LongList';
import type { ScreenQuery } from './QueryState';
import { pageColumn, ScreenFrame, type ScreenFrameProps, useBottomInset } from './ScreenFrame';
import { Stack } from './Stack';
import { OnField, size, space, useColors } from './theme';

interface ScreenProps extends Omit<ScreenFrameProps, 'children'> {
  /** Carries on the cobalt below the title, and scrolls away. Components within it turn white by themselves. */
  band?: ReactNode;
  /** Set 24 points apart, within the gutters. */
  children?: ReactNode;
  scrollRef?: Ref<ScrollViewInstance>;
}

export function Screen({ band, children, scrollRef, ...frame }: ScreenProps) {
  const scrolling = useScrolling(frame.query);
  const bottom = useBottomInset();
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={scrollRef} {...scrolling}>
        <Band>{band}</Band>
        <Stack gap="xl" style={[pageColumn, styles.page, { paddingBottom: space.xxl + (frame.footer ? 0 : bottom) }]}>
          {children}
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends Omit<ScreenProps, 'scrollRef'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Rows are redrawn only when their item or this changes. */
  extraData?: unknown;
  /** Below the rows: the empty, loading or failed state, and whatever follows the list. */
  after?: ReactNode;
  onEndReached?: () => void;
}

/** A screen that is a long list. Its children go between the band and the rows. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { band, children, items, keyOf, renderItem, extraData, after, onEndReached, ...frame } = props;
  const scrolling = useScrolling(frame.query);
  const bottom = useBottomInset();
  return (
    <ScreenFrame {...frame}>
      <LongList
        {...scrolling}
        data={items}
        keyExtractor={keyOf}
        extraData={extraData}
        recycleItems={false}
        estimatedItemSize={size.row + space.md}
        renderItem={({ item }) => <View style={pageColumn}>{renderItem(item)}</View>}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <>
            <Band>{band}</Band>
            {children ? (
              <Stack gap="xl" style={[pageColumn, styles.aboveRows]}>
                {children}
              </Stack>
            ) : null}
          </>
        }
        ListFooterComponent={<View style={[pageColumn, { paddingBottom: space.xxl + bottom }]}>{after}</View>}
      />
    </ScreenFrame>
  );
}

function Band({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={{ backgroundColor: colors.field }}>
      {/* Seen when the page is pulled down past its top. */}
      <View style={[styles.above, { backgroundColor: colors.field }]} />
      {children ? (
        <OnField>
          <Stack gap="xs" style={[pageColumn, styles.band]}>
            {children}
          </Stack>
        </OnField>
      ) : null}
    </View>
  );
}

function useScrolling(query: ScreenQuery | undefined) {
  const colors = useColors();
  // Only a pull shows the spinner, not the refetches that live updates cause.
  const [pulled, setPulled] = useState(false);

  async function refresh() {
    haptics.tap();
    setPulled(true);
    await query?.refetch();
    setPulled(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    // So that a keyboard can scroll a page with no control on it.
    tabIndex: 0,
    refreshControl: query && (
      <RefreshControl
        refreshing={pulled}
        onRefresh={refresh}
        tintColor={colors.onField}
        colors={[colors.field]}
        style={styles.spinner}
      />
    ),
  } satisfies ScrollViewProps;
}

const styles = StyleSheet.create({
  above: { position: 'absolute', bottom: '100%', width: '100%', height: 1000 },
  spinner: { zIndex: 1 },
  band: { paddingTop: space.xs, paddingBottom: space.gutter },
  aboveRows: { paddingTop: space.gutter, paddingBottom: space.sm },
  page: { paddingTop: space.xl },
});
