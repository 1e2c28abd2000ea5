import { useEffect } from 'react';
import { AppState } from 'react-native';

import { restoreLanguage } from '../../platform/i18n';
import { restoreSession, useSession } from '../../platform/session/session';
import { loadStorage } from '../../platform/storage';

const retryMs = 1000;
const maxTries = 3;

async function restore() {
  await loadStorage();
  await restoreLanguage();
  await restoreSession();
}

/**
 * Reads what the phone has saved. iOS may start the app while the phone is locked and the keychain closed:
 * then it waits for the foreground. If it still cannot read, it asks for a sign-in and deletes nothing.
 */
export function useRestoredSession() {
  const { status } = useSession();

  useEffect(() => {
    if (status !== 'restoring') return;
    let tries = 0;
    let cancel = () => {};
    function retryLater() {
      if (AppState.currentState !== 'active') {
        const listener = AppState.addEventListener('change', (state) => state === 'active' && attempt());
        cancel = () => listener.remove();
      } else if (++tries < maxTries) {
        const timer = setTimeout(attempt, retryMs);
        cancel = () => clearTimeout(timer);
      } else useSession.setState({ status: 'signedOut', expired: false }, true);
    }
    function attempt() {
      cancel();
      restore().catch(retryLater);
    }
    attempt();
    return () => cancel();
  }, [status]);

  return status;
}
