import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { api, NoContent } from '../../platform/api';
import { useOnline } from '../../platform/connection';
import { useProblemText } from '../../platform/problems';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { MonitorSmartphoneIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Switch } from '../../ui/Switch';
import { useBestProof, useLockSetting } from '../lock/setting';
import { useConfirmIdentity } from '../lock/useConfirmIdentity';
import { setDone } from './done';
import { useSettingsStrings } from './strings';

export function LockSwitch() {
  const t = useSettingsStrings();
  const proof = useBestProof() ?? 'password';
  const lock = useLockSetting();
  const confirmIdentity = useConfirmIdentity();

  // Whoever picks up an open phone must not be able to take the lock off.
  async function change(enabled: boolean) {
    if (enabled || (await confirmIdentity())) lock.set(enabled);
  }

  return (
    <Switch label={t(`lock.${proof}`)} detail={t('lock.detail')} value={lock.enabled ?? false} onChange={change} />
  );
}

export function SignOutOthersRow() {
  const t = useSettingsStrings();
  const problemText = useProblemText();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const signOutOthers = useMutation({
    mutationFn: () => api.post('/auth/logout-others', NoContent),
    onSuccess: () => setDone('others'),
    onSettled: () => setAsking(false),
  });

  return (
    <>
      <Row icon={MonitorSmartphoneIcon} title={t('others.title')} disabled={!online} onPress={() => setAsking(true)} />
      {signOutOthers.error && <Notice tone="bad" message={problemText(signOutOthers.error)} />}
      <ConfirmDialog
        visible={asking}
        title={t('others.title')}
        message={t('others.message')}
        confirmLabel={t('others.confirm')}
        busy={signOutOthers.isPending}
        onConfirm={() => signOutOthers.mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
