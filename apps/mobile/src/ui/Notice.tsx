import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { CircleAlertIcon, CircleCheckIcon, type IconGlyph, InfoIcon, TriangleAlertIcon } from './icons';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { radius, space, tones, useColors } from './theme';

const icons = { neutral: InfoIcon, good: CircleCheckIcon, warn: TriangleAlertIcon, bad: CircleAlertIcon };

interface NoticeProps {
  tone?: keyof typeof icons;
  icon?: IconGlyph;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A `bad` notice is an alert, which a screen reader reads out at once. */
export function Notice({ tone = 'neutral', icon = icons[tone], title, message, action }: NoticeProps) {
  const colors = useColors();
  const { ground, ink } = tones[tone];
  return (
    <Inline
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      gap="md"
      style={[styles.notice, { backgroundColor: colors[ground] }, action && styles.withAction]}
    >
      <Icon glyph={icon} color={ink} size={20} />
      <Stack grow style={styles.words}>
        {title ? (
          <Text variant="smallStrong" color={tone === 'neutral' ? 'ink' : ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color="ink">
          {message}
        </Text>
        {action && <Button compact variant="quiet" {...action} />}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
  withAction: { paddingBottom: 0 },
  words: { gap: 2 },
});
