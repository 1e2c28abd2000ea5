import { type Balance, formatMoney } from '@tiptrack/core';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useOnline } from '../../platform/connection';
import { useFormat } from '../../platform/format';
import { Amount } from '../../ui/Amount';
import { Button } from '../../ui/Button';
import { SendIcon, ZapIcon } from '../../ui/icons';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useMoneyStrings } from './strings';

export function BalanceBand({ balance: { available, upcoming, blocked } }: { balance: Balance }) {
  const t = useMoneyStrings();
  const format = useFormat();
  const disabled = !useOnline() || blocked !== null;

  return (
    <>
      <Stack accessible>
        <Text variant="label">{t('available')}</Text>
        <Amount variant="hero" cents={available} />
        <Text color="inkSoft">
          {upcoming
            ? t('upcoming', { amount: formatMoney(upcoming.amount), day: format.weekdayAndDay(upcoming.date) })
            : t('nextDay')}
        </Text>
      </Stack>
      <Inline wrap style={styles.actions}>
        <Button
          compact
          fill
          icon={ZapIcon}
          label={t('early')}
          disabled={disabled}
          onPress={() => router.push('/early-access')}
        />
        <Button
          compact
          fill
          variant="secondary"
          icon={SendIcon}
          label={t('send')}
          disabled={disabled}
          onPress={() => router.push('/send')}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.md } });
