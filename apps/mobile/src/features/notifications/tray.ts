import type { Notification } from '@tiptrack/core';
import { useEffect, useEffectEvent, useState } from 'react';
import * as v from 'valibot';

import { useForeground, useOnline } from '../../platform/connection';
import { notifier } from '../../platform/notifier';
import { useSession } from '../../platform/session/session';
import { userValue } from '../../platform/storage';
import { useUpdateUser, useUser } from '../launch/queries';
import { useNotificationStrings } from './strings';

useSession.subscribe(({ status }, before) => {
  if (before.status === 'signedIn' && status === 'signedOut') void notifier.forget();
});

/** Whether the tray may be used; undefined until that is known. It can be changed in the phone's settings at any time. */
export function useTrayPermission(wanted: boolean) {
  const channel = useNotificationStrings()('channel');
  const foreground = useForeground();
  const [granted, setGranted] = useState<boolean>();
  useEffect(() => {
    if (wanted && foreground) notifier.askPermission(channel).then(setGranted, () => setGranted(false));
  }, [wanted, foreground, channel]);
  return wanted ? granted : undefined;
}

/** Where the server sends remote push, it is told this phone's token. Without one, the app's own channel does the work. */
export function usePushToken(granted: boolean) {
  const { remotePush, pushToken } = useUser();
  const online = useOnline();
  const { mutate } = useUpdateUser();
  const register = useEffectEvent((token: string | null) => token !== pushToken && mutate({ pushToken: token }));
  useEffect(() => {
    if (remotePush && granted && online) notifier.pushToken().then((token) => register(token), console.warn);
  }, [remotePush, granted, online]);
  return remotePush && pushToken !== null;
}

const shown = userValue('shownNotifications', v.array(v.string()));
const maxShownAtOnce = 5;

/** Puts each notification in the tray once, also across restarts. */
export function useTray(unread: readonly Notification[], enabled: boolean) {
  useEffect(() => {
    const fresh = unread.filter(({ id }) => !shown.get()?.includes(id));
    if (!enabled || fresh.length === 0) return;
    void shown.set(unread.map(({ id }) => id));
    for (const notification of fresh.slice(-maxShownAtOnce)) notifier.show(notification).catch(console.warn);
  }, [unread, enabled]);
}
