import { StyleSheet, View } from 'react-native';

import { useOnline } from '../platform/connection';
import { useFormat } from '../platform/format';
import { Button } from './Button';
import { Icon } from './Icon';
import { TriangleAlertIcon, WifiOffIcon } from './icons';
import type { ScreenQuery } from './QueryState';
import { Inline } from './Stack';
import { useUiStrings } from './strings';
import { Text } from './Text';
import { radius, size, space, useColors } from './theme';

/** Says how old the figures are whenever they cannot be refreshed. */
export function StaleBanner({ query }: { query: ScreenQuery }) {
  const t = useUiStrings();
  const format = useFormat();
  const colors = useColors();
  const online = useOnline();
  if (query.data === undefined || (online && !query.error)) return null;

  return (
    <View role="status" style={[styles.field, { backgroundColor: colors.field }]}>
      <Inline style={[styles.banner, { backgroundColor: colors.warnGround }]}>
        <Icon glyph={online ? TriangleAlertIcon : WifiOffIcon} color="warn" size={18} />
        <Text variant="smallStrong" color="warn" style={styles.words}>
          {t(online ? 'unreachable' : 'offline')} · {t('updated', { time: format.time(query.dataUpdatedAt) })}
        </Text>
        <Button compact variant="quiet" label={t('retry')} onPress={() => void query.refetch()} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  banner: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
