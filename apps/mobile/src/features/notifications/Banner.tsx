import type { Notification } from '@tiptrack/core';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { BellIcon, XIcon } from '../../ui/icons';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, size, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useNotificationStrings } from './strings';

const shownMs = 8000;

interface BannerProps {
  notification: Notification;
  onOpen: () => void;
  /** It has been on screen long enough to be read. */
  onDone: () => void;
  onDismiss: () => void;
}

/** Floats below the title, so that the way back stays in reach and nothing moves under a thumb. */
export function Banner({ notification, onOpen, onDone, onDismiss }: BannerProps) {
  const t = useNotificationStrings();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const done = useEffectEvent(onDone);
  useEffect(() => {
    const timer = setTimeout(() => done(), shownMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.lane, { top: top + size.row }]}>
      <Inline
        role="status"
        aria-live="polite"
        gap="xs"
        style={[styles.banner, { backgroundColor: colors.ground, borderColor: colors.ink }]}
      >
        <Touchable onPress={onOpen} style={styles.words}>
          <Inline gap="md">
            <Icon glyph={BellIcon} color="accent" />
            <Stack grow>
              <Text variant="smallStrong">{notification.title}</Text>
              <Text variant="small">{notification.body}</Text>
            </Stack>
          </Inline>
        </Touchable>
        <IconButton icon={XIcon} label={t('dismiss')} onPress={onDismiss} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center', pointerEvents: 'box-none' },
  banner: { width: '100%', maxWidth: size.page, borderWidth: 2, borderRadius: radius.plate, paddingRight: space.xs },
  words: { flex: 1, padding: space.md },
});
