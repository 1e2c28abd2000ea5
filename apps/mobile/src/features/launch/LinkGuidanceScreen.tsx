import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useProblemText } from '../../platform/problems';
import { signOut } from '../../platform/session/session';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { useHome, useUser } from './queries';
import { useLaunchStrings } from './strings';

const steps = ['show', 'add', 'wait'] as const;

export function LinkGuidanceScreen() {
  const t = useLaunchStrings();
  const problemText = useProblemText();
  const { email } = useUser();
  const home = useHome();
  const check = useMutation({ mutationFn: () => home.refetch({ throwOnError: true }) });
  const [deleting, setDeleting] = useState(false);
  if (deleting) return <DeleteAccountScreen back={() => setDeleting(false)} />;

  return (
    <Screen
      title={t('link.title')}
      band={<Text color="inkSoft">{t('link.intro')}</Text>}
      footer={
        <>
          {check.isSuccess && <Notice message={t('link.notYet')} />}
          {check.isError && <Notice tone="bad" message={problemText(check.error)} />}
          <Button label={t('link.check')} busy={check.isPending} onPress={() => check.mutate()} />
          <Button label={t('signOut')} variant="quiet" onPress={signOut} />
        </>
      }
    >
      <Section title={t('link.email')}>
        <Text variant="title" selectable>
          {email}
        </Text>
      </Section>
      <Stack gap="lg" role="list">
        {steps.map((step, index) => (
          <Inline key={step} role="listitem" gap="md" align="baseline">
            <Text variant="title" color="accent">
              {index + 1}
            </Text>
            <Stack grow>
              <Text>{t(`link.${step}`)}</Text>
            </Stack>
          </Inline>
        ))}
      </Stack>
      <Stack gap="xs">
        <Text variant="small">{t('link.other')}</Text>
        <Button compact variant="quiet" label={t('link.account')} onPress={() => setDeleting(true)} />
      </Stack>
    </Screen>
  );
}
