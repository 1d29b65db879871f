import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import {
  REMINDER_KINDS,
  type Notifications,
  type Reminder,
} from '@/infrastructure/ports/notifications';
import { dateAt } from '@/shared/core/clock-time';

const CHANNEL_ID = 'reminders';
const SUNDAY = 1;

function triggerOf({ kind, time }: Reminder): Expo.NotificationTriggerInput {
  const date = dateAt(time);
  const timeAndChannel = {
    channelId: CHANNEL_ID,
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
  return kind === 'daily'
    ? { type: Expo.SchedulableTriggerInputTypes.DAILY, ...timeAndChannel }
    : { type: Expo.SchedulableTriggerInputTypes.WEEKLY, weekday: SUNDAY, ...timeAndChannel };
}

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
  async nameChannel(name) {
    if (Platform.OS !== 'android') return;
    await Expo.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Expo.AndroidImportance.DEFAULT,
    });
  },

  isAllowed: async () => (await Expo.getPermissionsAsync()).granted,
  askPermission: async () => (await Expo.requestPermissionsAsync()).granted,

  async schedule(reminder) {
    await Expo.scheduleNotificationAsync({
      identifier: reminder.kind,
      content: { title: reminder.title, body: reminder.body, sound: true },
      trigger: triggerOf(reminder),
    });
  },

  cancel: (kind) => Expo.cancelScheduledNotificationAsync(kind),

  onTap(listener) {
    function report(response: Expo.NotificationResponse | null): void {
      const kind = REMINDER_KINDS.find(
        (known) => known === response?.notification.request.identifier,
      );
      if (!kind) return;
      Expo.clearLastNotificationResponse();
      listener(kind);
    }

    report(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
