import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { LoginRequest } from '@tiptrack/core';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { hasCode } from '../../platform/api';
import { haptics } from '../../platform/haptics';
import { useProblemText } from '../../platform/problems';
import { startSession, useSession } from '../../platform/session/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SignPlate } from '../../ui/SignPlate';
import { Inline, Stack } from '../../ui/Stack';
import { AccountField } from './AccountField';
import { LanguageSwitch } from './LanguageSwitch';
import { useAuthStrings } from './strings';

export function SignInScreen() {
  const t = useAuthStrings();
  const problemText = useProblemText();
  const expired = useSession((session) => session.status === 'signedOut' && session.expired);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: valibotResolver(LoginRequest),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: (credentials: object) => startSession('/auth/login', credentials),
    onError: haptics.error,
  });
  const submit = handleSubmit((credentials) => signIn.isPending || signIn.mutate(credentials));
  const isUnanswered = hasCode(signIn.error, 'offline') || hasCode(signIn.error, 'timeout');

  return (
    <Screen
      band={<SignPlate title={t('name')} message={t('promise')} />}
      footer={
        <>
          {expired && signIn.isIdle && <Notice message={t('expired')} />}
          {isUnanswered && (
            <Notice
              tone="bad"
              message={t('noConnection')}
              action={{ label: t('retry'), onPress: () => void submit() }}
            />
          )}
          {signIn.error && !isUnanswered && <Notice tone="bad" message={problemText(signIn.error)} />}
          <Button label={t('signIn')} busy={signIn.isPending} onPress={submit} />
        </>
      }
    >
      <Stack gap="lg">
        <AccountField
          control={control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <Stack gap="xs">
          <AccountField control={control} name="password" enterKeyHint="go" onSubmitEditing={() => submit()} />
          <Inline spread wrap>
            <Button
              compact
              variant="quiet"
              label={t('forgot')}
              onPress={() => router.push({ pathname: '/reset-password', params: { email: getValues('email') } })}
            />
            <Button compact variant="quiet" label={t('create.title')} onPress={() => router.push('/create-account')} />
          </Inline>
        </Stack>
      </Stack>
      <LanguageSwitch />
    </Screen>
  );
}
