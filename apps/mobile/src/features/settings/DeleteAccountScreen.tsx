import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { PasswordRequest } from '@tiptrack/core';
import { useForm } from 'react-hook-form';

import { api, NoContent } from '../../platform/api';
import { useProblemText } from '../../platform/problems';
import { signOut } from '../../platform/session/session';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { goBack } from '../../ui/ScreenFrame';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { AccountField } from '../auth/AccountField';
import { useSettingsStrings } from './strings';

/** Link Guidance shows it too, with its own way back. */
export function DeleteAccountScreen({ back = goBack }: { back?: () => void }) {
  const t = useSettingsStrings();
  const problemText = useProblemText();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(PasswordRequest),
    defaultValues: { password: '' },
  });
  const deletion = useMutation({
    mutationFn: (request: object) => api.post('/me/delete', NoContent, request),
    onSuccess: signOut,
  });

  return (
    <Screen
      back={back}
      title={t('delete.title')}
      band={<Text color="inkSoft">{t('delete.intro')}</Text>}
      footer={
        <Button
          variant="danger"
          label={t('delete.confirm')}
          busy={deletion.isPending}
          onPress={handleSubmit((request) => deletion.mutate(request))}
        />
      }
    >
      <Section title={t('delete.goes')}>
        <Text>{t('delete.goesDetail')}</Text>
      </Section>
      <Section title={t('delete.stays')}>
        <Text>{t('delete.staysDetail')}</Text>
      </Section>
      <AccountField control={control} name="password" error={deletion.error && problemText(deletion.error)} />
    </Screen>
  );
}
