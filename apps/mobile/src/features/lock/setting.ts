import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { bestProof, type Proof } from '../../platform/biometrics';
import { userValue, useSavedValue } from '../../platform/storage';
import { useUpdateUser } from '../launch/queries';

const lockChoice = userValue('lock', v.boolean());

/** The lock belongs to this phone, and works offline. `enabled` is undefined until she has been asked. */
export function useLockSetting() {
  const { mutate } = useUpdateUser();
  return {
    // A browser has only the password, which is too much to ask for by default.
    enabled: useSavedValue(lockChoice) ?? (Platform.OS === 'web' ? false : undefined),
    set(enabled: boolean) {
      void lockChoice.set(enabled);
      mutate({ biometricEnabled: enabled });
    },
  };
}

/** Undefined for the moment that the device takes to say. */
export function useBestProof() {
  const [proof, setProof] = useState<Proof>();
  useEffect(() => void bestProof().then(setProof), []);
  return proof;
}
