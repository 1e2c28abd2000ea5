import { AccountNumber, BankAccountRequest, limits } from '@tiptrack/core';
import { useState } from 'react';
import * as v from 'valibot';

import { useFormat } from '../../platform/format';
import { Form } from '../../ui/Form';
import { ClockIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useAddBankAccount, useDestinations } from './queries';
import { useDestinationStrings } from './strings';

const blank = { label: '', routingNumber: '', accountNumber: '', repeated: '', password: '' };
type Field = keyof typeof blank;

const digits = { inputMode: 'numeric', autoComplete: 'off', maxLength: 40 } as const;

function check(typed: typeof blank, accountType: string) {
  const { output, success, issues = [] } = v.safeParse(BankAccountRequest, { ...typed, accountType });
  const wrong = issues.map((issue) => v.getDotPath(issue));
  const [first, second] = [typed.accountNumber, typed.repeated].map(
    (number) => v.safeParse(AccountNumber, number).output,
  );
  return first === second
    ? { account: success ? output : null, wrong }
    : { account: null, wrong: [...wrong, 'repeated'] };
}

export function NewBankAccountScreen() {
  const t = useDestinationStrings();
  const format = useFormat();
  const heldUntil = useDestinations().data?.newBankHeldUntil;
  const add = useAddBankAccount();
  const [typed, setTyped] = useState(blank);
  const [accountType, setAccountType] = useState('checking');
  const [tried, setTried] = useState(false);
  const { account, wrong } = check(typed, accountType);

  const field = (name: Field) => ({
    label: t(`field.${name}.label`),
    error: tried && wrong.includes(name) ? t(`field.${name}.error`) : null,
    value: typed[name],
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
  });

  function submit() {
    setTried(true);
    if (account) add.mutate(account);
  }

  return (
    <Form
      title={t('add.title')}
      change={add}
      dirty={Object.values(typed).some(Boolean)}
      problem={tried && !account ? t('add.checkFields') : null}
      submit={{ label: t('add.submit'), onPress: submit }}
    >
      {heldUntil && (
        <Notice tone="warn" icon={ClockIcon} message={t('add.hold', { time: format.dayAndTime(heldUntil) })} />
      )}
      <TextField {...field('label')} hint={t('field.label.hint')} maxLength={limits.maxLabelLength} />
      <Segments
        label={t('type.label')}
        value={accountType}
        onChange={setAccountType}
        options={[
          { value: 'checking', label: t('type.checking') },
          { value: 'savings', label: t('type.savings') },
        ]}
      />
      <TextField {...field('routingNumber')} {...digits} hint={t('field.routingNumber.hint')} />
      <TextField {...field('accountNumber')} {...digits} />
      <TextField {...field('repeated')} {...digits} />
      <TextField
        {...field('password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        hint={t('field.password.hint')}
      />
      <Text variant="small">{t('privacy')}</Text>
    </Form>
  );
}
