import { router } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { ChevronLeftIcon } from './icons';
import type { ScreenQuery } from './QueryState';
import { Inline, Stack } from './Stack';
import { StaleBanner } from './StaleBanner';
import { useUiStrings } from './strings';
import { Text } from './Text';
import { OnField, size, space, useColors } from './theme';

export interface ScreenFrameProps {
  /** Stays at the top. A string is set as the screen's heading. */
  title?: ReactNode;
  /** True for the usual way back. */
  back?: boolean | (() => void);
  /** At the right of the title. */
  action?: ReactNode;
  /** The main button: under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** What the screen shows. It gives pull to refresh, and the banner when the figures may be old. */
  query?: ScreenQuery;
  children: ReactNode;
}

/** A screen opened by a link or a notification has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** A screen's content keeps to a phone's proportions on a tablet. */
export const { pageColumn } = StyleSheet.create({
  pageColumn: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
});

/** The room that the home bar needs, unless the tab bar has left it already. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The parts of a screen that do not scroll. */
export function ScreenFrame({ title, back, action, footer, query, children }: ScreenFrameProps) {
  const t = useUiStrings();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      <View style={{ paddingTop: top, backgroundColor: colors.field }}>
        {Boolean(title || back || action) && (
          <OnField>
            <Inline gap="xs" style={[pageColumn, styles.bar, back && styles.barWithBack]}>
              {back && <IconButton icon={ChevronLeftIcon} label={t('back')} onPress={back === true ? goBack : back} />}
              <Stack grow>
                {typeof title === 'string' ? (
                  <Text variant="title" role="heading" aria-level={1}>
                    {title}
                  </Text>
                ) : (
                  title
                )}
              </Stack>
              {action}
            </Inline>
          </OnField>
        )}
      </View>
      {query && <StaleBanner query={query} />}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.rule, paddingBottom: bottom + space.md }]}>
          <Stack gap="sm" style={pageColumn}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { minHeight: size.row, paddingVertical: space.sm, paddingRight: space.sm },
  barWithBack: { paddingLeft: space.xs },
  // Where large text and the keyboard leave too little room, what is above the button gives way.
  footer: { flexShrink: 1, justifyContent: 'flex-end', overflow: 'hidden', borderTopWidth: 1, paddingTop: space.md },
});
