import { valibotResolver } from '@hookform/resolvers/valibot';
import { type CodeRequest, ResetRequest } from '@tiptrack/core';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import type * as v from 'valibot';

import { startSession } from '../../platform/session/session';
import { goBack } from '../../ui/ScreenFrame';
import { AccountField } from './AccountField';
import { CodeStep, post, Step, useMailCode } from './steps';
import { useAuthStrings } from './strings';

const url = '/auth/reset';

/** The code works once. If only the sign-in after it fails, the new password is set, and Sign In takes it. */
async function resetAndSignIn(request: v.InferOutput<typeof CodeRequest>) {
  await post('/auth/reset/confirm', request);
  await startSession('/auth/login', { email: request.email, password: request.password }).catch(goBack);
}

export function ResetPasswordScreen() {
  const t = useAuthStrings();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useForm({ resolver: valibotResolver(ResetRequest), defaultValues: { email } });
  const mail = useMailCode(url);
  const submit = handleSubmit((request) => mail.isPending || mail.mutate(request));
  const title = t('reset.title');

  if (mail.isSuccess)
    return <CodeStep title={title} finishLabel={t('reset.finish')} url={url} mail={mail} finish={resetAndSignIn} />;
  return (
    <Step
      title={title}
      intro={t('reset.intro')}
      back={goBack}
      error={mail.error}
      button={{ label: t('sendCode'), busy: mail.isPending, onPress: () => void submit() }}
    >
      <AccountField control={control} name="email" enterKeyHint="send" onSubmitEditing={() => submit()} />
    </Step>
  );
}
