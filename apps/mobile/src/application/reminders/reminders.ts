import { REMINDER_KINDS } from '@/infrastructure/ports/notifications';
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import type { Preferences } from '@/shared/core/profile';
import { translators } from '@/shared/i18n/translate';
import type { App } from '../app';
import { updateProfile } from '../profile/profile';

export type ReminderChanges = Partial<
  Pick<Preferences, 'reminderOn' | 'weeklyReminderOn' | 'reminderTime'>
>;

const ALL_OFF = { reminderOn: false, weeklyReminderOn: false };

// However quickly settings change, the last change is the last to reach the system.
const enqueue = createSerialQueue();

/** Schedules first and saves after, so that a switch is never on without its reminder. */
export function changeReminders(app: App, changes: ReminderChanges): Promise<'done' | 'denied'> {
  return enqueue(async () => {
    const before = app.profile.getState();
    if (!(await askPermissionFor(app, changes))) return 'denied';

    try {
      await schedule(app, { ...before, ...changes });
      await updateProfile(app, changes);
      return 'done';
    } catch (error) {
      await schedule(app, before);
      throw error;
    }
  });
}

/** Asks for permission if these changes turn a reminder on. Resolves with `false` if it is refused. */
export async function askPermissionFor(app: App, changes: ReminderChanges): Promise<boolean> {
  if (changes.reminderOn !== true && changes.weeklyReminderOn !== true) return true;
  await nameChannel(app);
  return app.notifications.askPermission();
}

/** Makes the system's reminders match the profile, and turns them off if permission has gone. */
export function syncReminders(app: App): Promise<{ isAllowed: boolean; wereTurnedOff: boolean }> {
  return enqueue(async () => {
    const { reminderOn, weeklyReminderOn } = app.profile.getState();
    const isAllowed = await app.notifications.isAllowed();
    const wereTurnedOff = (reminderOn || weeklyReminderOn) && !isAllowed;
    if (wereTurnedOff) await updateProfile(app, ALL_OFF);

    await nameChannel(app);
    await schedule(app, app.profile.getState());
    return { isAllowed, wereTurnedOff };
  });
}

function nameChannel(app: App): Promise<void> {
  const t = translators[app.profile.getState().language];
  return app.notifications.nameChannel(t('profile.reminders'));
}

async function schedule({ notifications }: App, preferences: Preferences): Promise<void> {
  const t = translators[preferences.language];
  const isOn = { daily: preferences.reminderOn, weekly: preferences.weeklyReminderOn };

  for (const kind of REMINDER_KINDS) {
    const words = { title: t(`profile.${kind}Title`), body: t(`profile.${kind}Body`) };
    if (isOn[kind])
      await notifications.schedule({ kind, time: preferences.reminderTime, ...words });
    else await notifications.cancel(kind);
  }
}
