import type { User } from '@tiptrack/core';
import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';

import { TimeZone } from '../../platform/format';
import { useLiveUpdates } from '../../platform/live';
import { useSession } from '../../platform/session/session';
import { useWorkplaceId } from '../../platform/workplace';
import { useColors } from '../../ui/theme';
import { LockGate } from '../lock/LockGate';
import { Notifications } from '../notifications/Notifications';
import { useAccountLanguage, useNewBusinessDay } from './in-step';
import { LinkGuidanceScreen } from './LinkGuidanceScreen';
import { LoadingScreen } from './LoadingScreen';
import { Profile, useHome } from './queries';

export function SignedInLayout() {
  // The router takes a moment to leave after a sign-out, and nothing may be shown or fetched meanwhile.
  return useSession().status === 'signedIn' ? <Gates /> : null;
}

/** Lock, then Loading, then Link Guidance. Home is fetched behind the lock, so that it is fresh on unlocking. */
function Gates() {
  const workplaceId = useWorkplaceId();
  const user = useLastKnown(useHome().data?.user);
  const workplace = user?.workplaces.find(({ id }) => id === workplaceId);
  const profile = useMemo(() => (user ? { user, workplace } : null), [user, workplace]);
  useLiveUpdates();
  useAccountLanguage(user);
  useNewBusinessDay(workplace);

  return (
    <Profile value={profile}>
      <TimeZone value={workplace?.timezone}>
        <LockGate>{!user ? <LoadingScreen /> : !workplace ? <LinkGuidanceScreen /> : <Screens />}</LockGate>
      </TimeZone>
    </Profile>
  );
}

/** The user stays known while another workplace's Home is loading. */
function useLastKnown(user: User | undefined) {
  const [last, setLast] = useState(user);
  if (user && user !== last) setLast(user);
  return user ?? last;
}

function Screens() {
  const colors = useColors();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }} />
      <Notifications />
    </>
  );
}
