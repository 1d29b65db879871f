export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
}

/** The phones report a reminder's time in different forms, so it is left out. */
export interface PendingReminder {
  id: string;
  title: string | null;
  body: string | null;
}

export interface Notifications {
  /** Android may deliver a reminder up to an hour after its time. */
  mayBeLate: boolean;
  /** Names Android's notification channel, which must exist before the permission prompt. */
  nameChannel: (name: string) => Promise<void>;
  isAllowed: () => Promise<boolean>;
  askPermission: () => Promise<boolean>;
  listPending: () => Promise<PendingReminder[]>;
  /** Replaces the reminder with the same id. iOS refuses a time that has passed. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Reports each tap on a reminder, also the one that launched the app. Returns an unsubscribe function. */
  onTap: (listener: (id: string) => void) => () => void;
}
