import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { api, NoContent } from '../../platform/api';
import { useProblemText } from '../../platform/problems';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { useLockStrings } from './strings';

/** Asks for the account's password, and has the server check it. The caller places the field and the button. */
export function usePasswordCheck(label: string, onPass: () => void) {
  const t = useLockStrings();
  const problemText = useProblemText();
  const [password, setPassword] = useState('');
  const [isMissing, setIsMissing] = useState(false);
  const check = useMutation({ mutationFn: () => api.post('/auth/confirm', NoContent, { password }) });

  function submit() {
    setIsMissing(!password);
    // Passed to `mutate`, so that an answer that comes after this was closed confirms nothing.
    if (password) check.mutate(undefined, { onSuccess: onPass });
  }

  return {
    field: (
      <TextField
        autoFocus
        secureTextEntry
        label={t('password')}
        autoCapitalize="none"
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={isMissing ? t('passwordMissing') : check.error && problemText(check.error)}
      />
    ),
    button: <Button label={label} busy={check.isPending} onPress={submit} />,
  };
}
