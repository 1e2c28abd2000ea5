import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useOnline } from '../../platform/connection';
import { useProblemText } from '../../platform/problems';
import { signOut } from '../../platform/session/session';
import { Button } from '../../ui/Button';
import { KeyRoundIcon, LandmarkIcon, LifeBuoyIcon, LogOutIcon, TrashIcon, WifiOffIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { LanguageSwitch } from '../auth/LanguageSwitch';
import { useUpdateUser, useUser } from '../launch/queries';
import { setDone, useDone } from './done';
import { LockSwitch, SignOutOthersRow } from './security';
import { useSettingsStrings } from './strings';

export function SettingsScreen() {
  const t = useSettingsStrings();
  const problemText = useProblemText();
  const online = useOnline();
  const user = useUser();
  const update = useUpdateUser();
  const done = useDone().what;
  useFocusEffect(useCallback(() => () => setDone(), []));
  const shown = { ...user, ...(update.isPending && update.variables) };

  return (
    <Screen
      back
      title={t('title')}
      band={
        <>
          <Text variant="strong">{user.displayName}</Text>
          <Text color="inkSoft">{user.email}</Text>
        </>
      }
      footer={done && <Notice tone="good" message={t(`${done}.done`)} />}
    >
      {!online && <Notice tone="warn" icon={WifiOffIcon} message={t('offline')} />}
      <Section title={t('language')} gap="sm">
        <LanguageSwitch />
      </Section>
      <Section title={t('money')}>
        <Row icon={LandmarkIcon} title={t('bankAccounts')} onPress={() => router.push('/bank-accounts')} />
        <Switch
          label={t('notifications')}
          detail={t('notificationsDetail')}
          value={shown.notificationsEnabled ?? false}
          disabled={!online}
          onChange={(notificationsEnabled) => update.mutate({ notificationsEnabled })}
        />
        {update.error && <Notice tone="bad" message={problemText(update.error)} />}
      </Section>
      <Section title={t('security')}>
        <LockSwitch />
        <Row icon={KeyRoundIcon} title={t('password.title')} onPress={() => router.push('/settings/password')} />
        <SignOutOthersRow />
      </Section>
      <Section title={t('account')}>
        <Row icon={LifeBuoyIcon} title={t('help.title')} onPress={() => router.push('/settings/help')} />
        <Row icon={TrashIcon} color="bad" title={t('delete.title')} onPress={() => router.push('/settings/delete')} />
      </Section>
      <Button variant="secondary" icon={LogOutIcon} label={t('signOut')} onPress={signOut} />
      <Text variant="small" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
