import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { CodeRequest } from '@tiptrack/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type * as v from 'valibot';

import { haptics } from '../../platform/haptics';
import { hasCode, NoContent, send } from '../../platform/http';
import { useProblemText } from '../../platform/problems';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AccountField } from './AccountField';
import { useAuthStrings } from './strings';

export const post = (url: string, data: object) => send(NoContent, { method: 'POST', url, data });

export const useMailCode = (url: string) =>
  useMutation({ mutationFn: (request: { email: string }) => post(url, request), onError: haptics.error });

interface StepProps {
  title: string;
  intro: string;
  back: () => void;
  error: unknown;
  button: { label: string; busy: boolean; onPress: () => void };
  children: ReactNode;
}

/** Creating an account and resetting a password both take two: ask for a code, then give it with a password. */
export function Step({ title, intro, back, error, button, children }: StepProps) {
  const problemText = useProblemText();
  return (
    <Screen
      back={back}
      title={title}
      band={<Text color="inkSoft">{intro}</Text>}
      footer={
        <>
          {error ? <Notice tone="bad" message={problemText(error)} /> : null}
          <Button {...button} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

interface CodeStepProps {
  title: string;
  finishLabel: string;
  url: string;
  /** The request for a code, which has succeeded. */
  mail: Pick<UseMutationResult<unknown, Error, { email: string }>, 'reset'> & { variables: { email: string } };
  finish: (request: v.InferOutput<typeof CodeRequest>) => Promise<void>;
}

export function CodeStep({ title, finishLabel, url, mail, finish }: CodeStepProps) {
  const t = useAuthStrings();
  const problemText = useProblemText();
  const { email } = mail.variables;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(CodeRequest),
    defaultValues: { email, code: '', password: '' },
  });
  const again = useMailCode(url);
  const finishing = useMutation({ mutationFn: finish, onError: haptics.error });
  const submit = handleSubmit((request) => finishing.isPending || finishing.mutate(request));
  const isCodeWrong = hasCode(finishing.error, 'invalid_code');

  return (
    <Step
      title={title}
      intro={t('codeSent', { email })}
      back={mail.reset}
      error={again.error ?? (!isCodeWrong && finishing.error)}
      button={{ label: finishLabel, busy: finishing.isPending, onPress: () => void submit() }}
    >
      <AccountField
        autoFocus
        control={control}
        name="code"
        error={isCodeWrong ? problemText(finishing.error) : null}
        onSubmitEditing={() => setFocus('password')}
      />
      <AccountField
        control={control}
        name="password"
        kind="newPassword"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {again.isSuccess && <Notice tone="good" message={t('sentAgain')} />}
      <Button
        compact
        variant="quiet"
        label={t('sendAgain')}
        busy={again.isPending}
        onPress={() => again.mutate(mail.variables)}
      />
    </Step>
  );
}
