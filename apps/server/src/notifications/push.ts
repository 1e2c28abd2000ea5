import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';

import { minuteMs } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { enqueue, type JobData } from '../platform/jobs/jobs.ts';
import { notificationView, selectNotifications } from './words.ts';

const receiptAfterMs = 15 * minuteMs;

async function openExpo({ config }: Context) {
  const { Expo } = await import('expo-server-sdk');
  return new Expo({ accessToken: config.expoAccessToken });
}

async function dropIfDead(
  { db, log }: Context,
  sessionId: string,
  answer: ExpoPushTicket | ExpoPushReceipt | undefined,
) {
  if (answer?.status !== 'error') return;
  const cause = answer.details?.error;
  if (cause === 'DeviceNotRegistered')
    await db.updateTable('sessions').set({ pushToken: null }).where('id', '=', sessionId).execute();
  else log.warn({ cause }, 'push refused');
}

/** To each signed-in phone, unless the news has been read already. */
export async function sendPush(context: Context, { notificationId }: JobData['send-push']): Promise<void> {
  const phones = await selectNotifications(context.db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['sessions.id as sessionId', 'pushToken'])
    .where('notifications.id', '=', notificationId)
    .where('notificationsEnabled', '=', true)
    .where('pushToken', 'is not', null)
    .$narrowType<{ pushToken: string }>()
    .execute();

  for (const { sessionId, pushToken, ...row } of phones) {
    const { title, body, ...data } = notificationView(row);
    const [ticket] = await (await openExpo(context)).sendPushNotificationsAsync([{ to: pushToken, title, body, data }]);
    await dropIfDead(context, sessionId, ticket);
    if (ticket?.status === 'ok')
      await enqueue(context, 'check-push-receipt', [{ receiptId: ticket.id, sessionId }], { delayMs: receiptAfterMs });
  }
}

/** Apple and Google report most dead tokens only afterwards. */
export async function checkPushReceipt(
  context: Context,
  { receiptId, sessionId }: JobData['check-push-receipt'],
): Promise<void> {
  const receipts = await (await openExpo(context)).getPushNotificationReceiptsAsync([receiptId]);
  await dropIfDead(context, sessionId, receipts[receiptId]);
}
