import { router, usePathname } from 'expo-router';
import { use, useEffect, useEffectEvent, useMemo } from 'react';
import * as v from 'valibot';

import { Concealed } from '../../platform/concealed';
import { useForeground } from '../../platform/connection';
import { notifier } from '../../platform/notifier';
import { selectWorkplace, useWorkplaceId } from '../../platform/workplace';
import { useUser } from '../launch/queries';
import { Banner } from './Banner';
import { useUnread } from './queries';
import { pathOf, Target } from './target';
import { usePushToken, useTray, useTrayPermission } from './tray';

/** Shows what is unread, in the tray or else in a banner. It is read once it is tapped, or its screen is looked at. */
export function Notifications() {
  const user = useUser();
  const workplaceId = useWorkplaceId();
  const pathname = usePathname();
  const isLocked = use(Concealed);
  const isWatching = useForeground() && !isLocked;
  const { unread, markRead } = useUnread();

  const { inView, elsewhere } = useMemo(() => {
    const isInView = (item: Target) => isWatching && item.workplaceId === workplaceId && pathOf(item) === pathname;
    return { inView: unread.filter(isInView), elsewhere: unread.filter((item) => !isInView(item)) };
  }, [unread, isWatching, workplaceId, pathname]);
  const readInView = useEffectEvent(() => markRead(inView));
  useEffect(() => readInView(), [inView]);

  const hasTray = useTrayPermission(user.notificationsEnabled);
  const isPushed = usePushToken(hasTray === true);
  useTray(elsewhere, hasTray === true && !isPushed);

  function open(target: Target) {
    markRead([target]);
    if (user.workplaceIds.includes(target.workplaceId)) selectWorkplace(target.workplaceId);
    const path = pathOf(target);
    if (path !== pathname) router.navigate(path);
  }
  // A tap that comes while the app is locked waits in the system until it is not.
  const onTap = useEffectEvent((data: unknown) => v.is(Target, data) && open(data));
  useEffect(() => (isLocked ? undefined : notifier.onTap((data) => onTap(data))), [isLocked]);

  const newest = elsewhere.at(-1);
  if (hasTray !== false || !newest || !isWatching) return null;
  return (
    <Banner
      key={newest.id}
      notification={newest}
      onOpen={() => open(newest)}
      onDone={() => markRead(elsewhere.filter((item) => pathOf(item) === pathOf(newest)))}
      onDismiss={() => markRead(elsewhere)}
    />
  );
}
