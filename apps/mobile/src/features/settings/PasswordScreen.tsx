import { valibotResolver } from '@hookform/resolvers/valibot';
import { ChangePasswordRequest } from '@tiptrack/core';
import { useForm } from 'react-hook-form';

import { api, NoContent } from '../../platform/api';
import { Form, useChange } from '../../ui/Form';
import { AccountField } from '../auth/AccountField';
import { setDone } from './done';
import { useSettingsStrings } from './strings';

export function PasswordScreen() {
  const t = useSettingsStrings();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: valibotResolver(ChangePasswordRequest),
    defaultValues: { password: '', newPassword: '' },
  });
  const change = useChange((request: object) =>
    api.post('/auth/password', NoContent, request).then(() => setDone('password')),
  );
  const submit = handleSubmit((request) => change.isPending || change.mutate(request));

  return (
    <Form
      title={t('password.title')}
      subtitle={t('password.intro')}
      change={change}
      dirty={formState.isDirty}
      submit={{ label: t('password.title'), onPress: () => void submit() }}
    >
      <AccountField
        control={control}
        name="password"
        label={t('password.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <AccountField control={control} name="newPassword" enterKeyHint="done" onSubmitEditing={() => submit()} />
    </Form>
  );
}
