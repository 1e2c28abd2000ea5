import { limits } from '@tiptrack/core';
import { useState } from 'react';

import { Form } from '../../ui/Form';
import { TextField } from '../../ui/TextField';
import { useUpdateUser, useUser } from '../launch/queries';
import { useTaxStrings } from './strings';

export function AddressScreen() {
  const t = useTaxStrings();
  const saved = useUser().address ?? '';
  const update = useUpdateUser();
  const [typed, setTyped] = useState(saved);
  const save = () => update.mutate({ address: typed.trim() || null });
  return (
    <Form title={t('address')} change={update} dirty={typed !== saved} submit={{ label: t('save'), onPress: save }}>
      <TextField
        label={t('address')}
        hint={t('addressHint')}
        autoComplete="street-address"
        maxLength={limits.maxNameLength}
        value={typed}
        onChangeText={setTyped}
      />
    </Form>
  );
}
