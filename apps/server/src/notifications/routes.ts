import { listOf, Notification, ReadNotificationsRequest } from '@tiptrack/core';

import type { Context } from '../platform/context.ts';
import { anyOf } from '../platform/database/sql.ts';
import { type Api, NoContent } from '../platform/http/api.ts';
import { startStreams } from './streams.ts';
import { notificationView, selectNotifications } from './words.ts';

const maxListed = 100;

export async function addNotificationRoutes(api: Api, context: Context): Promise<void> {
  const { db } = context;
  const openStream = await startStreams(context);

  api.get(
    '/notifications',
    {
      schema: {
        summary: 'Unread notifications of all workplaces, oldest first',
        response: { 200: listOf(Notification) },
      },
    },
    async ({ signedIn }) => {
      const newest = await selectNotifications(db)
        .where('userId', '=', signedIn.userId)
        .orderBy('serial', 'desc')
        .limit(maxListed)
        .execute();
      return { items: newest.toReversed().map(notificationView) };
    },
  );

  api.post(
    '/notifications/read',
    { schema: { summary: 'Clear notifications', body: ReadNotificationsRequest, response: { 204: NoContent } } },
    async ({ signedIn, body }, reply) => {
      await db
        .deleteFrom('notifications')
        .where('userId', '=', signedIn.userId)
        .where('id', '=', anyOf(body.ids))
        .execute();
      return reply.status(204).send();
    },
  );

  api.get(
    '/events',
    {
      exposeHeadRoute: false,
      schema: { summary: 'Server-sent events that say what to refetch, until the access token expires' },
    },
    ({ signedIn }, reply) =>
      reply
        .headers({ 'content-type': 'text/event-stream', 'x-accel-buffering': 'no', connection: 'close' })
        .send(openStream(signedIn)),
  );
}
