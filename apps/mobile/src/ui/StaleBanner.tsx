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
import { size, space, useColors } from './theme';

/** Says how old the figures are whenever they cannot be refreshed. */
export function StaleBanner({ query }: { query: ScreenQuery }) {
  const t = useUiStrings();
  const format = useFormat();
  const colors = useColors();
  const online = useOnline();
  if (query.data === undefined || (online && !query.error)) return null;

  return (
    <View role="status" style={{ backgroundColor: colors.warnGround }}>
      <Inline style={styles.banner}>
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
  banner: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.gutter },
  words: { flex: 1, paddingVertical: space.xs },
});
