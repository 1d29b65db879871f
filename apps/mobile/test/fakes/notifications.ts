export function createFakeNotifications() {
  const listeners = new Set();

  const notifications = {
    allowed: true,
    launchedBy: null,
    scheduled: new Map(),
    tap: (kind) => listeners.forEach((listener) => listener(kind)),

    nameChannel: jest.fn(async () => undefined),
    isAllowed: async () => notifications.allowed,
    askPermission: jest.fn(async () => notifications.allowed),
    schedule: jest.fn(
      async (reminder) => void notifications.scheduled.set(reminder.kind, reminder),
    ),
    cancel: async (kind) => void notifications.scheduled.delete(kind),
    onTap(listener) {
      if (notifications.launchedBy) listener(notifications.launchedBy);
      notifications.launchedBy = null;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return notifications;
}
