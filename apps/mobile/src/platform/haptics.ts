import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Not every phone can vibrate, and nothing depends on it. */
const play = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  tap: () => play(selectionAsync()),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};
