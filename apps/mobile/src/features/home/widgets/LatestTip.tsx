import type { SingleTip } from '@tiptrack/core';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useFormat } from '../../../platform/format';
import { haptics } from '../../../platform/haptics';
import { Amount } from '../../../ui/Amount';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, space, useColors } from '../../../ui/theme';
import { useHomeStrings } from '../strings';

const noticeMs = 3000;

/** Turns yolk for a moment when a tip comes in that was not there when Home opened. */
export function LatestTip({ tip }: { tip: SingleTip | undefined }) {
  const t = useHomeStrings();
  const format = useFormat();
  const colors = useColors();
  const [seenId, setSeenId] = useState(tip?.id);
  const newId = tip?.id === seenId ? undefined : tip?.id;
  const news = t('today.newTip');

  useEffect(() => {
    if (!newId) return;
    haptics.success();
    AccessibilityInfo.announceForAccessibility(news);
    const timer = setTimeout(() => setSeenId(newId), noticeMs);
    return () => clearTimeout(timer);
  }, [newId, news]);

  if (!tip) return null;
  return (
    <Inline accessible spread wrap style={[styles.strip, { backgroundColor: newId ? colors.live : colors.tint }]}>
      <Text variant="smallStrong" color={newId ? 'onLive' : 'inkSoft'} style={styles.words}>
        {newId ? news : t('today.lastTip')} · {format.time(tip.at)}
      </Text>
      <Amount signed cents={tip.amount} color={newId ? 'onLive' : 'ink'} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  strip: { marginTop: space.lg, paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.control },
});
