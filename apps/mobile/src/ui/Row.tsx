import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { CheckIcon, ChevronRightIcon, type IconGlyph } from './icons';
import { useIsTextLarge, useWordsBesideAmount } from './large-text';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { type Color, size, space, useColors } from './theme';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Controls at the end of the row. With large text they move below the words. */
  trailing?: ReactNode;
  /** An amount across from the title. With large text it moves below it. */
  figure?: ReactNode;
  /** Goes below the subtitle. */
  children?: ReactNode;
  color?: Color;
  onPress?: () => void;
  /** Makes the row one of a choice. Put such rows in a view with `role="radiogroup"`. */
  selected?: boolean;
  chevron?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

/** A line of a list, with a rule below it. When pressed it tints out to the edges of the screen. */
export function Row(props: RowProps) {
  const { title, subtitle, icon, color, onPress, selected, disabled } = props;
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const titleRoom = useWordsBesideAmount();
  const isChoice = selected !== undefined;
  const { chevron = Boolean(onPress) && !isChoice && !disabled } = props;

  const content = (
    <View style={[styles.row, { borderColor: colors.rule }]}>
      {icon && <Icon glyph={icon} color={disabled ? 'inkSoft' : (color ?? 'accent')} />}
      {props.leading}
      <Stack grow style={styles.words}>
        <Inline spread wrap align="baseline" style={{ rowGap: 0 }}>
          <Text variant="strong" color={disabled ? 'inkSoft' : color} style={titleRoom}>
            {title}
          </Text>
          {props.figure}
        </Inline>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        {props.children}
        {isTextLarge && props.trailing ? (
          <Inline wrap style={styles.below}>
            {props.trailing}
          </Inline>
        ) : null}
      </Stack>
      {!isTextLarge && props.trailing}
      {isChoice && (
        <View
          style={[
            styles.radio,
            { borderColor: colors.outline },
            selected && { backgroundColor: colors.accent, borderWidth: 0 },
          ]}
        >
          {selected && <Icon glyph={CheckIcon} color="onAccent" size={16} />}
        </View>
      )}
      {chevron && <Icon glyph={ChevronRightIcon} color="outline" size={18} />}
    </View>
  );
  if (!onPress) return content;

  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      aria-label={props['aria-label']}
      disabled={disabled}
      onPress={onPress}
      style={styles.bleed}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter, paddingHorizontal: space.gutter },
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
  },
  below: { marginTop: space.xs },
  words: { gap: 3 },
  radio: { width: 24, height: 24, borderRadius: 12, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
