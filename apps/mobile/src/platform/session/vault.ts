import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { NoContent, send } from '../http';

const key = 'tiptrack.tokens';
const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Where the tokens are kept: on a phone, the keychain. */
export const vault = {
  /** The query string of the routes that hand out tokens. */
  params: {} as Record<string, string>,
  read: () => getItemAsync(key, options),
  write: (text: string) => setItemAsync(key, text, options),
  clear: () => deleteItemAsync(key, options),

  /** Ends the sign-in on the server if it can be reached. If not, nobody holds the token any more. */
  async revoke(refreshToken: string | undefined) {
    await send(NoContent, { method: 'POST', url: '/auth/logout', data: { refreshToken } }).catch(() => {});
  },
  /** Resolves when no earlier sign-out can disturb a new sign-in. */
  async settle() {},
};
