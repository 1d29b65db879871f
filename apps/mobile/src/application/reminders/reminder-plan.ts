/**
 * A notification's words are fixed when it is scheduled, so each day gets its own, with the count
 * that will be due if the app is not opened before then. iOS keeps 64, and these come to 60.
 */
import { countDue } from '@/infrastructure/database/queries/due-questions';
import { listGroupsDueAfter } from '@/infrastructure/database/queries/future-dates';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Reminder } from '@/infrastructure/ports/notifications';
import { dateAt } from '@/shared/core/clock-time';
import {
  DAYS_IN_WEEK,
  daysAfter,
  daysFrom,
  mondayOf,
  weekFrom,
  type Day,
} from '@/shared/core/days';
import { sumOf } from '@/shared/core/lists';
import type { Preferences } from '@/shared/core/profile';
import { translators } from '@/shared/i18n/translate';

const DAYS_REMINDED_DAILY = 28;
const LATER_WEEKS_REMINDED_ONCE = 24;
const WEEKLY_REPORTS = 8;

export type ReminderKind = 'daily' | 'weekly';

export function kindOfReminder(id: string): ReminderKind {
  return id.startsWith('weekly') ? 'weekly' : 'daily';
}

/** Today's reminders are among them, even if their time has passed. */
export async function planReminders(
  sql: SqlReader,
  preferences: Preferences,
  today: Day,
): Promise<Reminder[]> {
  const daily = preferences.reminderOn ? await planDaily(sql, preferences, today) : [];
  const weekly = preferences.weeklyReminderOn ? planWeekly(preferences, today) : [];
  return [...daily, ...weekly];
}

async function planDaily(
  sql: SqlReader,
  { language, reminderTime }: Preferences,
  today: Day,
): Promise<Reminder[]> {
  const t = translators[language];
  const dueToday = await countDue(sql, today);
  const dueLater = await listGroupsDueAfter(sql, today);
  const days = [
    ...daysFrom(today, DAYS_REMINDED_DAILY),
    ...daysFrom(daysAfter(today, DAYS_REMINDED_DAILY), LATER_WEEKS_REMINDED_ONCE, DAYS_IN_WEEK),
  ];

  return days.flatMap((day) => {
    const dueByThen = dueLater.filter(({ dueDate }) => dueDate <= day);
    const count = dueToday + sumOf(dueByThen.map((group) => group.count));
    if (count === 0) return [];
    return {
      ...idAndTime('daily', dateAt(reminderTime, day)),
      title: t('profile.dailyTitle', { count }),
      body: t('profile.dailyBody'),
    };
  });
}

function planWeekly({ language, reminderTime }: Preferences, today: Day): Reminder[] {
  const t = translators[language];
  const sunday = weekFrom(mondayOf(today)).last;
  return daysFrom(sunday, WEEKLY_REPORTS, DAYS_IN_WEEK).map((day) => ({
    ...idAndTime('weekly', dateAt(reminderTime, day)),
    title: t('profile.weeklyTitle'),
    body: t('profile.weeklyBody'),
  }));
}

function idAndTime(kind: ReminderKind, at: Date): Pick<Reminder, 'id' | 'at'> {
  return { id: `${kind}-${at.getTime()}`, at };
}
