import { type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { CircleAlertIcon, EyeIcon, EyeOffIcon } from './icons';
import { Inline, Stack } from './Stack';
import { useUiStrings } from './strings';
import { Text } from './Text';
import { radius, size, space, typeStyles, useColors } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string | null;
  prefix?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

/** With `secureTextEntry` it has a button that shows the text. */
export function TextField({ label, hint, error, prefix, secureTextEntry, style, ...props }: TextFieldProps) {
  const t = useUiStrings();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const borderColor = error ? colors.bad : focused ? colors.accent : colors.outline;

  return (
    <Stack gap="sm">
      <Text variant="smallStrong" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, { borderColor, backgroundColor: focused ? colors.ground : colors.tint }]}>
        {prefix}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.outline}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !revealed}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.ink }, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOffIcon : EyeIcon}
            label={t(revealed ? 'hideText' : 'showText')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error ? (
        <Inline role="alert" align="flex-start" id={noteId}>
          <Icon glyph={CircleAlertIcon} color="bad" size={18} />
          <Text variant="small" color="bad" style={styles.error}>
            {error}
          </Text>
        </Inline>
      ) : hint ? (
        <Text variant="small" id={noteId}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: radius.control },
  input: {
    fontFamily: typeStyles.body.fontFamily,
    fontSize: typeStyles.strong.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    padding: space.md,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  error: { flex: 1 },
});
