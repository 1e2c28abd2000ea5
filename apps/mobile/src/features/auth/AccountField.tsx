import { limits } from '@tiptrack/core';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../ui/TextField';
import { useAuthStrings } from './strings';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const kinds = {
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  displayName: { autoCapitalize: 'words', autoComplete: 'name' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
} satisfies Record<string, Partial<TextFieldProps>>;

const lengths = { least: limits.minPasswordLength, most: limits.maxPasswordLength };

interface AccountFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: Path<Values> & keyof typeof kinds;
  /** Where it differs from the name. */
  kind?: keyof typeof kinds;
}

/** A field of an account form, with the keypad, autofill and words that belong to its kind. */
export function AccountField<Values extends FieldValues>({
  control,
  name,
  kind = name,
  error,
  ...props
}: AccountFieldProps<Values>) {
  const t = useAuthStrings();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      label={t(`label.${kind}`)}
      hint={kind === 'newPassword' ? t('passwordHint', lengths) : undefined}
      error={fieldState.invalid ? t(`invalid.${kind}`, lengths) : error}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...kinds[kind]}
      {...props}
    />
  );
}
