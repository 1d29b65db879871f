import { writeNoticeState } from '@/infrastructure/database/tables/notices';
import { writeProfile } from '@/infrastructure/database/tables/profile';
import type { PendingReminder } from '@/infrastructure/ports/notifications';
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import { dayOf } from '@/shared/core/days';
import type { Preferences } from '@/shared/core/profile';
import { translators } from '@/shared/i18n/translate';
import type { App } from '../app';
import { writeWithProfile } from '../profile/profile';
import { planReminders } from './reminder-plan';

export type ReminderChanges = Partial<
  Pick<Preferences, 'reminderOn' | 'weeklyReminderOn' | 'reminderTime'>
>;

const ALL_OFF = { reminderOn: false, weeklyReminderOn: false };

/** A nearer time could pass before the reminder reaches the system. */
const MIN_TIME_AHEAD_MS = 2000;

// However quickly settings change, the last change is the last to reach the system.
const enqueue = createSerialQueue();

/** Schedules first and saves after, so that a switch is never on without its reminder. */
export function changeReminders(app: App, changes: ReminderChanges): Promise<'done' | 'denied'> {
  return enqueue(async () => {
    const before = app.profile.getState();
    if (!(await askPermissionFor(app, changes))) return 'denied';

    try {
      await schedule(app, { ...before, ...changes });
      await saveChoice(app, changes);
      return 'done';
    } catch (error) {
      await schedule(app, before);
      throw error;
    }
  });
}

/** Answers Home's offer with no. */
export function declineReminders(app: App): Promise<void> {
  return saveChoice(app, {});
}

/** After any choice, Home no longer offers reminders. */
function saveChoice(app: App, changes: ReminderChanges): Promise<void> {
  return writeWithProfile(app, async (sql) => {
    await writeProfile(sql, changes);
    await writeNoticeState(sql, { hasChosenReminders: true });
  });
}

/** Asks for permission if these changes turn a reminder on. Resolves with `false` if it is refused. */
export async function askPermissionFor(app: App, changes: ReminderChanges): Promise<boolean> {
  if (changes.reminderOn !== true && changes.weeklyReminderOn !== true) return true;
  await nameChannel(app);
  return app.notifications.askPermission();
}

export interface SyncOptions {
  /** A force stop on Android clears the alarms but leaves them listed, so a launch sets them again. */
  isLaunch?: boolean;
}

/** Makes the system's reminders match the profile and the archive, or turns them off if permission has gone. */
export function syncReminders(
  app: App,
  options?: SyncOptions,
): Promise<{ isAllowed: boolean; wereTurnedOff: boolean }> {
  return enqueue(async () => {
    const { reminderOn, weeklyReminderOn } = app.profile.getState();
    const isAllowed = await app.notifications.isAllowed();
    const wereTurnedOff = (reminderOn || weeklyReminderOn) && !isAllowed;
    if (wereTurnedOff) await saveChoice(app, ALL_OFF);

    await nameChannel(app);
    await schedule(app, app.profile.getState(), options);
    return { isAllowed, wereTurnedOff };
  });
}

function nameChannel(app: App): Promise<void> {
  const t = translators[app.profile.getState().language];
  return app.notifications.nameChannel(t('profile.reminders'));
}

/** An unchanged reminder stays even after its time, since Android may be about to deliver it. */
async function schedule(
  { clock, database, notifications }: App,
  preferences: Preferences,
  { isLaunch }: SyncOptions = {},
): Promise<void> {
  const planned = await planReminders(database, preferences, dayOf(clock.now()));
  const pending = await notifications.listPending();

  for (const { id } of pending) {
    if (!planned.some((reminder) => reminder.id === id)) await notifications.cancel(id);
  }
  for (const reminder of planned) {
    const hasChanged = !pending.some((other) => isSameReminder(reminder, other));
    const isAhead = reminder.at.getTime() - clock.now().getTime() >= MIN_TIME_AHEAD_MS;
    if (isAhead && (hasChanged || isLaunch)) await notifications.schedule(reminder);
    else if (hasChanged) await notifications.cancel(reminder.id);
  }
}

function isSameReminder(one: PendingReminder, other: PendingReminder): boolean {
  return one.id === other.id && one.title === other.title && one.body === other.body;
}
