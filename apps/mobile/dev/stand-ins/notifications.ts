import type { Notifications } from '@/infrastructure/ports/notifications';

export const notifications: Notifications = {
  nameChannel: () => Promise.resolve(),
  isAllowed: () => Promise.resolve(true),
  askPermission: () => Promise.resolve(true),
  schedule(reminder) {
    console.info('On a phone, this reminder is now scheduled:', reminder);
    return Promise.resolve();
  },
  cancel: () => Promise.resolve(),
  onTap: () => () => undefined,
};
