import { useEffect } from 'react';
import { create } from 'zustand';

import { askDevice, bestProof } from '../../platform/biometrics';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useLockStrings } from './strings';
import { usePasswordCheck } from './usePasswordCheck';

/** Whoever waits for the password sheet's answer. */
const useAsking = create<{ resolve?: (confirmed: boolean) => void }>(() => ({}));

function answer(confirmed: boolean) {
  useAsking.getState().resolve?.(confirmed);
  useAsking.setState({}, true);
}

/** Biometrics or the passcode on a phone, and the password where there is neither. It never throws. */
export function useConfirmIdentity(): () => Promise<boolean> {
  const t = useLockStrings();
  return async () => {
    if ((await bestProof()) !== 'password') {
      return (
        (await askDevice({ promptMessage: t('confirm.title'), cancelLabel: t('cancel'), allowPasscode: true })) ===
        'passed'
      );
    }
    answer(false);
    return new Promise((resolve) => useAsking.setState({ resolve }));
  };
}

export function PasswordSheet() {
  const isAsking = useAsking(({ resolve }) => resolve !== undefined);
  useEffect(() => () => answer(false), []);
  return isAsking ? <Asking /> : null;
}

function Asking() {
  const t = useLockStrings();
  const { field, button } = usePasswordCheck(t('confirm.button'), () => answer(true));
  return (
    <Sheet visible title={t('confirm.title')} onClose={() => answer(false)}>
      <Text color="inkSoft">{t('confirm.message')}</Text>
      {field}
      {button}
    </Sheet>
  );
}
