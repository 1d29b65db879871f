import { Platform } from 'react-native';

export function createFakeNotifications() {
  const listeners = new Set();

  const notifications = {
    allowed: true,
    launchedBy: null,
    scheduled: new Map(),
    tap: (id) => listeners.forEach((listener) => listener(id)),

    mayBeLate: Platform.OS === 'android',
    nameChannel: jest.fn(async () => undefined),
    isAllowed: async () => notifications.allowed,
    askPermission: jest.fn(async () => notifications.allowed),
    listPending: jest.fn(async () => [...notifications.scheduled.values()]),
    schedule: jest.fn(async (reminder) => void notifications.scheduled.set(reminder.id, reminder)),
    cancel: async (id) => void notifications.scheduled.delete(id),
    onTap(listener) {
      if (notifications.launchedBy) listener(notifications.launchedBy);
      notifications.launchedBy = null;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return notifications;
}
