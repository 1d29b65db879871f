import type { ClockTime } from '@/shared/core/clock-time';

export const REMINDER_KINDS = ['daily', 'weekly'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  /** A weekly reminder comes on Sunday. */
  kind: ReminderKind;
  time: ClockTime;
  title: string;
  body: string;
}

export interface Notifications {
  /** Names Android's notification channel, which must exist before the permission prompt. */
  nameChannel: (name: string) => Promise<void>;
  isAllowed: () => Promise<boolean>;
  askPermission: () => Promise<boolean>;
  /** Replaces the reminder of the same kind. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (kind: ReminderKind) => Promise<void>;
  /** Reports each tap on a reminder, also the one that launched the app. Returns an unsubscribe function. */
  onTap: (listener: (kind: ReminderKind) => void) => () => void;
}
