import { useQuery } from '@tanstack/react-query';
import { listOf, Notification } from '@tiptrack/core';
import { useMemo, useState } from 'react';

import { api, NoContent } from '../../platform/api';
import { notifier } from '../../platform/notifier';

/** Of all workplaces, oldest first. One that is read goes at once, and comes back at the next launch if the server was not told. */
export function useUnread() {
  const [read, setRead] = useState<readonly string[]>([]);
  const { data, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['notifications'],
    queryFn: () => api.get('/notifications', listOf(Notification)),
    staleTime: 0,
    meta: { topics: ['notifications'] },
  });
  // The saved list may hold what has been read since.
  const unread = useMemo(
    () => (isFetchedAfterMount ? (data?.items ?? []) : []).filter(({ id }) => !read.includes(id)),
    [data, isFetchedAfterMount, read],
  );

  function markRead(items: readonly { id: string }[]) {
    const ids = items.map(({ id }) => id);
    if (ids.length === 0) return;
    setRead((before) => [...before, ...ids]);
    void Promise.allSettled([
      notifier.remove(ids),
      api.post('/notifications/read', NoContent, { ids }).then(() => refetch()),
    ]);
  }

  return { unread, markRead };
}
