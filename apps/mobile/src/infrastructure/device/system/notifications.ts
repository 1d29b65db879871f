import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '@/infrastructure/ports/notifications';

const CHANNEL_ID = 'reminders';

/** Without a handler, a reminder that comes while the app is open is not shown. */
export function showRemindersInForeground(): void {
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
}

export const notifications: Notifications = {
  mayBeLate: Platform.OS === 'android',

  async nameChannel(name) {
    if (Platform.OS !== 'android') return;
    await Expo.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Expo.AndroidImportance.DEFAULT,
    });
  },

  isAllowed: async () => (await Expo.getPermissionsAsync()).granted,
  askPermission: async () => (await Expo.requestPermissionsAsync()).granted,

  async listPending() {
    const requests = await Expo.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content: { title, body } }) => ({
      id: identifier,
      title,
      body,
    }));
  },

  async schedule({ id, at, title, body }) {
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },

  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),

  onTap(listener) {
    function report(response: Expo.NotificationResponse | null): void {
      if (!response) return;
      Expo.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }

    report(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
