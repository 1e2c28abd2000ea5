import { valibotResolver } from '@hookform/resolvers/valibot';
import { RegisterRequest } from '@tiptrack/core';
import { useForm } from 'react-hook-form';

import { useLocale } from '../../platform/i18n';
import { startSession } from '../../platform/session/session';
import { goBack } from '../../ui/ScreenFrame';
import { AccountField } from './AccountField';
import { CodeStep, Step, useMailCode } from './steps';
import { useAuthStrings } from './strings';

const url = '/auth/register';

export function CreateAccountScreen() {
  const t = useAuthStrings();
  const locale = useLocale();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(RegisterRequest),
    defaultValues: { displayName: '', email: '', locale },
  });
  const mail = useMailCode(url);
  const submit = handleSubmit((request) => mail.isPending || mail.mutate(request));
  const title = t('create.title');

  if (mail.isSuccess) {
    return (
      <CodeStep
        title={title}
        finishLabel={title}
        url={url}
        mail={mail}
        finish={(request) => startSession('/auth/verify', request)}
      />
    );
  }
  return (
    <Step
      title={title}
      intro={t('create.intro')}
      back={goBack}
      error={mail.error}
      button={{ label: t('sendCode'), busy: mail.isPending, onPress: () => void submit() }}
    >
      <AccountField
        control={control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <AccountField control={control} name="email" enterKeyHint="send" onSubmitEditing={() => submit()} />
    </Step>
  );
}
