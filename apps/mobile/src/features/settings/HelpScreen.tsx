import { HelpRequest, limits } from '@tiptrack/core';
import { useState } from 'react';
import * as v from 'valibot';

import { api, NoContent } from '../../platform/api';
import { Form, useChange } from '../../ui/Form';
import { TextField } from '../../ui/TextField';
import { useUser } from '../launch/queries';
import { setDone } from './done';
import { useSettingsStrings } from './strings';

export function HelpScreen() {
  const t = useSettingsStrings();
  const { email } = useUser();
  const [message, setMessage] = useState('');
  const [tried, setTried] = useState(false);
  const change = useChange(() => api.post('/help', NoContent, { message }).then(() => setDone('help')));
  const isValid = v.is(HelpRequest, { message });

  return (
    <Form
      title={t('help.title')}
      subtitle={t('help.intro', { email })}
      change={change}
      dirty={message.trim() !== ''}
      submit={{ label: t('help.send'), onPress: () => (isValid ? change.mutate() : setTried(true)) }}
    >
      <TextField
        multiline
        label={t('help.label')}
        hint={t('help.hint')}
        error={tried && !isValid ? t('help.invalid', { most: limits.maxMessageLength }) : null}
        value={message}
        onChangeText={setMessage}
      />
    </Form>
  );
}
