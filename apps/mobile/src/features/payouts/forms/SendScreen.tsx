import { type Balance, type Coworker, limits } from '@tiptrack/core';
import { useState } from 'react';

import { useFormat } from '../../../platform/format';
import { Button } from '../../../ui/Button';
import { Loaded } from '../../../ui/Loaded';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useBalance } from '../queries';
import { usePayoutStrings } from '../strings';
import { CoworkerPicker, Initials } from './CoworkerPicker';
import { PayoutForm } from './PayoutForm';

export function SendScreen() {
  const t = usePayoutStrings();
  return (
    <Loaded title={t('send.title')} query={useBalance()}>
      {(balance) => <SendForm balance={balance} />}
    </Loaded>
  );
}

function SendForm({ balance }: { balance: Balance }) {
  const t = usePayoutStrings();
  const format = useFormat();
  const [recipient, setRecipient] = useState<Coworker | null>(null);
  const [note, setNote] = useState('');
  const hold = balance.sendsHeldUntil && t('send.held', { time: format.dayAndTime(balance.sendsHeldUntil) });
  if (!recipient) return <CoworkerPicker hold={hold} onChoose={setRecipient} />;

  const { id: recipientId, displayName: name, role } = recipient;
  return (
    <PayoutForm
      title={t('send.title')}
      balance={balance}
      hold={hold}
      dirty={note.trim() !== ''}
      quickDollars={[5, 10, 20]}
      requestFor={(amount) => ({ type: 'peer', amount, recipientId, note: note.trim() || null })}
      summaryFor={(amount) => t('summary', { amount, name })}
      before={
        <Row
          leading={<Initials name={name} />}
          title={name}
          subtitle={role}
          trailing={<Button compact variant="quiet" label={t('send.change')} onPress={() => setRecipient(null)} />}
        />
      }
    >
      <TextField
        label={t('send.note')}
        hint={t('send.noteHint')}
        maxLength={limits.maxNoteLength}
        value={note}
        onChangeText={setNote}
      />
      <Text variant="small">{t('send.explained', { name })}</Text>
    </PayoutForm>
  );
}
