import { router } from 'expo-router';
import { createContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useApp } from '@/application/app-context';
import { useProfile } from '@/application/profile';
import { useForeground } from '@/application/use-foreground';
import { useToast } from '@/shared/components/toast';
import { useTranslation } from '@/shared/i18n/use-translation';
import { syncReminders, type ReminderOutcome } from './reminders';

const SCREENS = { daily: '/review', weekly: '/report' };

type ReminderStatus = ReminderOutcome | 'failed';

/** How keeping the reminders in step last went, for Profile to explain. */
export const ReminderStatusContext = createContext<ReminderStatus>('done');

/** Keeps the reminders in step with the profile and the permission, and follows a tap on one. */
export function ReminderWatch({ children }: { children: ReactNode }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const { reminderOn, weeklyReminderOn, reminderTime, language } = useProfile();
  const [status, setStatus] = useState<ReminderStatus>('done');

  function sync(): void {
    syncReminders(app).then(
      (outcome) => {
        if (outcome === 'denied') toast(t('profile.remindersTurnedOff'));
        // Once the switches are off, the reason for that stays on show.
        if (reminderOn || weeklyReminderOn) setStatus(outcome);
      },
      () => setStatus('failed'),
    );
  }

  const onSettingsChange = useEffectEvent(sync);
  useEffect(() => onSettingsChange(), [reminderOn, weeklyReminderOn, reminderTime, language]);
  useForeground(sync);

  useEffect(() => app.notifications.onTap((kind) => router.navigate(SCREENS[kind])), [app]);

  return <ReminderStatusContext value={status}>{children}</ReminderStatusContext>;
}
