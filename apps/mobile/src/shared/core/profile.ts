import type { ClockTime } from './clock-time';
import type { Day } from './days';
import type { WorksheetLayout } from './worksheet';

export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type AuthProvider = 'google' | 'apple';

/** The part of the profile that the student sets. */
export interface Preferences {
  avatarType: 'emoji' | 'photo';
  /** The emoji itself, or the path of the photo. */
  avatarValue: string;
  displayName: string | null;
  language: Language;
  reminderOn: boolean;
  reminderTime: ClockTime;
  weeklyReminderOn: boolean;
  savesInk: boolean;
  examDate: Day | null;
  worksheetLayout: WorksheetLayout;
  onboardingSeen: boolean;
}

export interface Identity {
  authUid: string | null;
  authProvider: AuthProvider | null;
}

export interface Profile extends Preferences, Identity {
  isPro: boolean;
}
