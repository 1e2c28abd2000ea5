import { formatDecimal, ZERO } from '@tiptrack/core';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { space, typeStyles } from './theme';

/** Dollars as typed. Read them with core's `parseAmount`; `useUiStrings` has ``amount.${problem}`` for its refusals. */
export function AmountField(props: Omit<TextFieldProps, 'prefix' | 'style'>) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      maxLength={16}
      maxFontSizeMultiplier={1.4}
      placeholder={formatDecimal(ZERO)}
      {...props}
      prefix={
        <Text variant="figure" color="inkSoft" aria-hidden style={styles.sign}>
          $
        </Text>
      }
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  sign: { paddingLeft: space.lg },
  input: {
    fontFamily: typeStyles.figure.fontFamily,
    fontSize: typeStyles.figure.fontSize,
    fontVariant: ['tabular-nums'],
    minHeight: 72,
    paddingLeft: space.xs,
  },
});
