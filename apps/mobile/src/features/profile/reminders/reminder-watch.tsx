import { router, usePathname } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useForeground } from '@/application/hooks/use-foreground';
import { useProfile } from '@/application/profile/profile';
import { syncReminders } from '@/application/reminders/reminders';
import type { ReminderKind } from '@/infrastructure/ports/notifications';
import { useToast } from '@/shared/components/overlays/toast';
import { useTranslation } from '@/shared/i18n/use-translation';

const SCREENS = { daily: '/review', weekly: '/report' } as const;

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

/** Syncs the reminders with the profile and the permission, and opens a tapped one's screen. */
export function ReminderWatch({ children }: { children: ReactNode }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const pathname = usePathname();
  const { reminderOn, weeklyReminderOn, reminderTime, language } = useProfile();
  const [status, setStatus] = useState<ReminderStatus>('done');

  function sync(): void {
    syncReminders(app).then(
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

  const onSettingsChange = useEffectEvent(sync);
  useEffect(() => onSettingsChange(), [reminderOn, weeklyReminderOn, reminderTime, language]);
  useForeground(sync);

  const onTap = useEffectEvent((kind: ReminderKind) => {
    const isAlreadyOpen = pathname.startsWith(SCREENS[kind]);
    if (!isAlreadyOpen) router.navigate(SCREENS[kind]);
  });
  useEffect(() => app.notifications.onTap((kind) => onTap(kind)), [app]);

  return <ReportContext value={{ status, setStatus }}>{children}</ReportContext>;
}
