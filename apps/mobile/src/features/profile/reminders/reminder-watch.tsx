import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useForeground } from '@/application/hooks/use-foreground';
import { useProfile } from '@/application/profile/profile';
import { syncReminders, type SyncOptions } from '@/application/reminders/reminders';
import { useToast } from '@/shared/components/overlays/toast';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useAfterWrites } from './use-after-writes';
import { useReminderTaps } from './use-reminder-taps';

type ReminderStatus = 'done' | 'denied' | 'failed';

interface ReminderReport {
  status: ReminderStatus;
  setStatus: (status: ReminderStatus) => void;
}

const ReportContext = createContext<ReminderReport | null>(null);

/** The outcome of the last attempt to schedule the reminders, which Profile shows. */
export function useReminderReport(): ReminderReport {
  const report = use(ReportContext);
  if (!report) throw new Error('useReminderReport needs a ReminderWatch above it.');
  return report;
}

/** Syncs the reminders with the profile, archive and permission, and opens a tapped one's screen. */
export function ReminderWatch({ children }: { children: ReactNode }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const { reminderOn, weeklyReminderOn, reminderTime, language } = useProfile();
  const [status, setStatus] = useState<ReminderStatus>('done');

  function sync(options?: SyncOptions): void {
    syncReminders(app, options).then(
      ({ isAllowed, wereTurnedOff }) => {
        if (wereTurnedOff) toast(t('profile.remindersTurnedOff'));
        // Keeps showing why the switches are off until permission is given.
        setStatus((before) =>
          wereTurnedOff || (before === 'denied' && !isAllowed) ? 'denied' : 'done',
        );
      },
      (error: unknown) => {
        app.errorLog.record('schedule reminders', error);
        setStatus('failed');
      },
    );
  }

  const syncFromEffect = useEffectEvent(sync);
  useEffect(() => syncFromEffect({ isLaunch: true }), []);
  useEffect(() => syncFromEffect(), [reminderOn, weeklyReminderOn, reminderTime, language]);
  useForeground(sync);
  useAfterWrites(() => {
    if (reminderOn) sync();
  });
  useReminderTaps();

  return <ReportContext value={{ status, setStatus }}>{children}</ReportContext>;
}
