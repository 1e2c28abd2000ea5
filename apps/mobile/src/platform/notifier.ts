import type { Notification } from '@tiptrack/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const channelId = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** The phone's notification tray. */
export const notifier = {
  /** Asks the first time. False means that the app must show notifications itself. */
  async askPermission(channelName: string): Promise<boolean> {
    // Android asks only once there is a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const known = await Notifications.getPermissionsAsync();
    return (
      known.granted ||
      (known.status === Notifications.PermissionStatus.UNDETERMINED &&
        (await Notifications.requestPermissionsAsync()).granted)
    );
  },

  async pushToken(): Promise<string | null> {
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  async show({ title, body, ...data }: Notification) {
    await Notifications.scheduleNotificationAsync({
      identifier: data.id,
      content: { title, body, data },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },

  /** Takes what has been read out of the tray, whether the app or a push put it there. */
  async remove(ids: readonly string[]) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (ids.includes(String(request.content.data?.id)))
        await Notifications.dismissNotificationAsync(request.identifier);
    }
  },

  /** For a sign-out, which the server may not have heard of. */
  async forget() {
    Notifications.clearLastNotificationResponse();
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  /** Also gives the tap that opened the app. The system may deliver a tap twice; this gives it once. */
  onTap(handle: (data: unknown) => void): () => void {
    let last: string | undefined;
    function deliver(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { identifier, content } = response.notification.request;
      if (identifier !== last) handle(content.data);
      last = identifier;
    }
    const listener = Notifications.addNotificationResponseReceivedListener(deliver);
    deliver(Notifications.getLastNotificationResponse());
    return () => listener.remove();
  },
};
