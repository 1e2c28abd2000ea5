import type { SingleTip } from '@tiptrack/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../platform/format';
import { Amount } from '../../../ui/Amount';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { size, useColors } from '../../../ui/theme';
import { useShiftStrings } from '../strings';

const firstCount = 8;
const moreCount = 100;

export function SingleTips({ tips }: { tips: SingleTip[] }) {
  const t = useShiftStrings();
  const format = useFormat();
  const colors = useColors();
  const [shown, setShown] = useState(firstCount);

  return (
    <Section title={t('tips.title')} action={<Text variant="small">{t('tips.count', { count: tips.length })}</Text>}>
      {tips.slice(0, shown).map((tip) => (
        <Inline accessible key={tip.id} spread style={[styles.tip, { borderColor: colors.rule }]}>
          <Text color="inkSoft">{format.time(tip.at)}</Text>
          <Amount cents={tip.amount} />
        </Inline>
      ))}
      {tips.length > shown && (
        <Button compact variant="quiet" label={t('tips.more')} onPress={() => setShown(shown + moreCount)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ tip: { minHeight: size.target, borderBottomWidth: 1 } });
