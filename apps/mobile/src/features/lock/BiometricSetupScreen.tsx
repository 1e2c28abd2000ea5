import { useState } from 'react';

import { askDevice } from '../../platform/biometrics';
import { Button } from '../../ui/Button';
import { FingerprintPatternIcon, LockIcon } from '../../ui/icons';
import { PlateScreen } from '../../ui/PlateScreen';
import { useBestProof, useLockSetting } from './setting';
import { useLockStrings } from './strings';

export function BiometricSetupScreen() {
  const t = useLockStrings();
  const proof = useBestProof();
  const lock = useLockSetting();
  const [failed, setFailed] = useState(false);

  // The prompt must work once before the app depends on it.
  async function turnOn() {
    const outcome =
      proof === 'password'
        ? 'passed'
        : await askDevice({ promptMessage: t('prompt'), cancelLabel: t('cancel'), allowPasscode: true });
    if (outcome === 'passed') lock.set(true);
    else setFailed(outcome !== 'cancelled');
  }

  return (
    <PlateScreen title={t('setup.title')} message={t(failed ? 'failed' : 'setup.message')}>
      {proof && (
        <Button
          label={t(`setup.${proof}`)}
          icon={proof === 'biometrics' ? FingerprintPatternIcon : LockIcon}
          onPress={turnOn}
        />
      )}
      <Button label={t('setup.skip')} variant="quiet" onPress={() => lock.set(false)} />
    </PlateScreen>
  );
}
