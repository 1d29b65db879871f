import type { Notifications, Reminder } from '@/infrastructure/ports/notifications';

const pending = new Map<string, Reminder>();

export const notifications: Notifications = {
  mayBeLate: false,
  nameChannel: () => Promise.resolve(),
  isAllowed: () => Promise.resolve(true),
  askPermission: () => Promise.resolve(true),
  listPending: () => Promise.resolve([...pending.values()]),
  schedule(reminder) {
    console.debug('On a phone, this reminder is now scheduled:', reminder);
    pending.set(reminder.id, reminder);
    return Promise.resolve();
  },
  cancel(id) {
    pending.delete(id);
    return Promise.resolve();
  },
  onTap: () => () => undefined,
};
