import { type Destination, DestinationLabel, limits } from '@tiptrack/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';

import { useOnline } from '../../platform/connection';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Form } from '../../ui/Form';
import { Loaded } from '../../ui/Loaded';
import { TextField } from '../../ui/TextField';
import { DestinationRow } from './DestinationRow';
import { useDestinationName } from './names';
import { useDestinations, useRemoveBankAccount, useRenameBankAccount } from './queries';
import { useDestinationStrings } from './strings';

export function BankAccountScreen() {
  const t = useDestinationStrings();
  return (
    <Loaded title={t('edit.title')} query={useDestinations()}>
      {({ items }) => <AsFirstSeen destinations={items} />}
    </Loaded>
  );
}

/** The form must outlive the account that it removes, to find its way back. */
function AsFirstSeen({ destinations }: { destinations: Destination[] }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [account] = useState(destinations.find((each) => each.id === id && each.type === 'bank'));
  return account ? <BankAccountForm account={account} /> : <Redirect href="/bank-accounts" />;
}

function BankAccountForm({ account }: { account: Destination }) {
  const t = useDestinationStrings();
  const nameOf = useDestinationName();
  const online = useOnline();
  const rename = useRenameBankAccount(account.id);
  const remove = useRemoveBankAccount(account.id);
  const [typed, setTyped] = useState(account.label);
  const [asking, setAsking] = useState(false);
  const label = v.safeParse(DestinationLabel, typed);
  const dirty = typed !== account.label;

  return (
    <Form
      title={t('edit.title')}
      change={remove.submittedAt > rename.submittedAt ? remove : rename}
      dirty={dirty}
      submit={{
        label: t('edit.save'),
        disabled: !dirty || !label.success,
        onPress: () => label.success && rename.mutate(label.output),
      }}
    >
      <DestinationRow destination={account} />
      <TextField
        label={t('field.label.label')}
        error={label.success ? null : t('field.label.error')}
        maxLength={limits.maxLabelLength}
        value={typed}
        onChangeText={setTyped}
      />
      <Button variant="danger" label={t('edit.remove')} disabled={!online} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('edit.removeTitle', { name: nameOf(account) })}
        message={t('edit.removeMessage')}
        confirmLabel={t('edit.removeConfirm')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          remove.mutate();
        }}
      />
    </Form>
  );
}
