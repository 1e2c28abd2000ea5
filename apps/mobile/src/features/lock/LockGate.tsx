import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { hideFromAppSwitcher } from '../../platform/app-switcher';
import { Concealed } from '../../platform/concealed';
import { useSession } from '../../platform/session/session';
import { BiometricSetupScreen } from './BiometricSetupScreen';
import { LockScreen } from './LockScreen';
import { useLockSetting } from './setting';
import { PasswordSheet } from './useConfirmIdentity';

const lockAfterMs = 5 * 60_000;

/** Only the background counts: the system's own prompts make the app inactive. */
function useLongAbsence(onReturn: () => void) {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    let leftAt = AppState.currentState === 'background' ? Date.now() : undefined;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === undefined) return;
      const awayMs = Date.now() - leftAt;
      leftAt = undefined;
      // Setting the clock back is no way around the lock.
      if (awayMs >= lockAfterMs || awayMs < 0) returned();
    });
    return () => listener.remove();
  }, []);
}

/** After a cold start nothing is drawn behind the lock. Later it is only hidden, so that a half-typed form is kept. */
export function LockGate({ children }: { children: ReactNode }) {
  const { enabled } = useLockSetting();
  const isColdStart = useSession((session) => session.status === 'signedIn' && session.resumed);
  const [state, setState] = useState<'unopened' | 'open' | 'locked'>(enabled && isColdStart ? 'unopened' : 'open');

  useEffect(hideFromAppSwitcher, []);
  useLongAbsence(() => {
    if (!enabled || state !== 'open') return;
    Keyboard.dismiss();
    setState('locked');
  });

  if (enabled === undefined) return <BiometricSetupScreen />;
  return (
    <>
      {state !== 'unopened' && (
        <Concealed value={state === 'locked'}>
          <View aria-hidden={state === 'locked'} style={state === 'locked' ? styles.hidden : styles.shown}>
            {children}
            <PasswordSheet />
          </View>
        </Concealed>
      )}
      {state !== 'open' && <LockScreen onUnlock={() => setState('open')} />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
