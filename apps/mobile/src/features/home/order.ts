import { useMutation, useQueryClient } from '@tanstack/react-query';
import { completeOrder, Layout, type Widget } from '@tiptrack/core';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';

import { api } from '../../platform/api';
import { useOnline } from '../../platform/connection';
import { useUserValue } from '../../platform/storage';
import { useWorkplaceId } from '../../platform/workplace';
import { useHome } from '../launch/queries';

/** `sentAt` is null until the server has the order. */
const OwnOrder = v.object({ ...Layout.entries, sentAt: v.nullable(v.number()) });

/**
 * The order changes on the phone at once and is sent whenever the server can be reached.
 * The server's order wins only once it was read after that, since it may then come from another phone.
 */
export function useWidgetOrder() {
  const client = useQueryClient();
  const workplace = useWorkplaceId();
  const online = useOnline();
  const { data, dataUpdatedAt } = useHome();
  const [own, setOwn] = useUserValue('widgetOrder', OwnOrder);
  const save = useMutation({
    mutationFn: (order: string[]) => api.put('/layout', Layout, { order }),
    scope: { id: 'layout' },
  });

  // Only the latest call's `onSuccess` runs, so an older order is never marked as sent over a newer one.
  const send = useEffectEvent((order: string[]) =>
    save.mutate(order, {
      onSuccess() {
        void setOwn({ order, sentAt: Date.now() });
        void client.invalidateQueries({ queryKey: [workplace, 'home'] });
      },
    }),
  );

  // Each fresh answer from the server is a reason to try again.
  useEffect(() => {
    if (own?.sentAt === null && online) send(own.order);
  }, [own, online, dataUpdatedAt]);

  const isOwnNewer = own && (own.sentAt === null || own.sentAt >= dataUpdatedAt);
  const order = completeOrder((isOwnNewer ? own : data?.layout)?.order ?? []);
  return [order, (changed: Widget[]) => void setOwn({ order: changed, sentAt: null })] as const;
}
