import { NoContent, send } from '../http';
import type * as phone from './vault';

const key = 'tiptrack-access';
const owedKey = 'tiptrack-sign-out-owed';
const params = { session: 'cookie' };

let revoking: Promise<void> | undefined;

/** Only the server can remove its cookie, so a sign-out made offline stays owed until the server has heard of it. */
async function payOwedSignOut() {
  if (!localStorage.getItem(owedKey)) return;
  revoking ??= send(NoContent, { method: 'POST', url: '/auth/logout', params, data: {} })
    .then(
      () => localStorage.removeItem(owedKey),
      () => {},
    )
    .finally(() => (revoking = undefined));
  await revoking;
}

void payOwedSignOut();
addEventListener('online', () => void payOwedSignOut());

// Tabs share the cookie, so a sign-in or a sign-out in one is so for all.
addEventListener('storage', (event) => {
  if (event.key === key && !(event.oldValue && event.newValue)) location.reload();
});

/** Only the short-lived access token is kept here. The refresh token is in a cookie that scripts cannot read. */
export const vault: typeof phone.vault = {
  params,
  read: async () => localStorage.getItem(key),
  async write(text) {
    // The new cookie has replaced the one that was owed a sign-out.
    localStorage.removeItem(owedKey);
    localStorage.setItem(key, text);
  },
  clear: async () => localStorage.removeItem(key),
  revoke() {
    localStorage.setItem(owedKey, '1');
    return payOwedSignOut();
  },
  settle: payOwedSignOut,
};
