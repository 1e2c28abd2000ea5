import { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';

/** The best way this device has of telling who holds it. With no screen lock, that is the account's password. */
export type Proof = 'biometrics' | 'passcode' | 'password';
export type Outcome = 'passed' | 'failed' | 'lockedOut' | 'cancelled';

export async function bestProof(): Promise<Proof> {
  const level = await getEnrolledLevelAsync().catch(() => SecurityLevel.NONE);
  if (level === SecurityLevel.NONE) return 'password';
  return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
}

interface Prompt {
  promptMessage: string;
  cancelLabel: string;
  allowPasscode: boolean;
}

/** Shows the system's prompt. */
export async function askDevice({ allowPasscode, ...words }: Prompt): Promise<Outcome> {
  try {
    // Android refuses a prompt while an earlier one is unanswered.
    if (Platform.OS === 'android') await cancelAuthenticate();
    const result = await authenticateAsync({
      ...words,
      disableDeviceFallback: !allowPasscode,
      ...(!allowPasscode && { fallbackLabel: '' }),
    });
    if (result.success) return 'passed';
    if (result.error.endsWith('_cancel')) return 'cancelled';
    return result.error === 'lockout' ? 'lockedOut' : 'failed';
  } catch {
    return 'failed';
  }
}
