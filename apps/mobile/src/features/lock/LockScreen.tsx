import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { askDevice } from '../../platform/biometrics';
import { useForeground } from '../../platform/connection';
import { signOut } from '../../platform/session/session';
import { Button } from '../../ui/Button';
import { FingerprintPatternIcon } from '../../ui/icons';
import { PlateScreen } from '../../ui/PlateScreen';
import { Screen } from '../../ui/Screen';
import { SignPlate } from '../../ui/SignPlate';
import { Stack } from '../../ui/Stack';
import { useBestProof } from './setting';
import { useLockStrings } from './strings';
import { usePasswordCheck } from './usePasswordCheck';

const maxFailures = 3;

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const t = useLockStrings();
  const proof = useBestProof();
  if (!proof) return <PlateScreen keyline title={t('locked')} />;
  if (proof !== 'password') return <DeviceLock hasBiometrics={proof === 'biometrics'} onUnlock={onUnlock} />;
  return <PasswordLock onUnlock={onUnlock} />;
}

function PasswordLock({ onUnlock }: { onUnlock: () => void }) {
  const t = useLockStrings();
  const { field, button } = usePasswordCheck(t('unlock'), onUnlock);
  return (
    <Screen band={<SignPlate title={t('locked')} />} footer={button}>
      <Stack gap="xs">
        {field}
        <Button compact label={t('signOut')} variant="quiet" onPress={signOut} />
      </Stack>
    </Screen>
  );
}

/** No button waits on the prompt, since a prompt may never answer. */
function DeviceLock({ hasBiometrics, onUnlock }: { hasBiometrics: boolean; onUnlock: () => void }) {
  const t = useLockStrings();
  const [failures, setFailures] = useState(0);
  const offersBiometrics = hasBiometrics && failures < maxFailures;

  async function ask(allowPasscode: boolean) {
    const outcome = await askDevice({ promptMessage: t('prompt'), cancelLabel: t('cancel'), allowPasscode });
    if (outcome === 'passed') onUnlock();
    if (outcome === 'failed') setFailures((count) => count + 1);
    if (outcome === 'lockedOut') setFailures(maxFailures);
  }

  // Once, as soon as the app is on screen.
  const foreground = useForeground();
  const hasAsked = useRef(false);
  const askFirst = useEffectEvent(() => void ask(!hasBiometrics));
  useEffect(() => {
    if (!foreground || hasAsked.current) return;
    hasAsked.current = true;
    askFirst();
  }, [foreground]);

  const message = failures === 0 ? undefined : t(hasBiometrics && !offersBiometrics ? 'tooManyFailures' : 'failed');
  return (
    <PlateScreen keyline title={t('locked')} message={message}>
      {offersBiometrics && <Button label={t('unlock')} icon={FingerprintPatternIcon} onPress={() => ask(false)} />}
      <Button label={t('usePasscode')} variant={offersBiometrics ? 'secondary' : 'primary'} onPress={() => ask(true)} />
      <Button label={t('signOut')} variant="quiet" onPress={signOut} />
    </PlateScreen>
  );
}
