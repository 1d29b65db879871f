import { router, useNavigation, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useApp } from '@/application/app';
import { kindOfReminder, type ReminderKind } from '@/application/reminders/reminder-plan';
import { MODAL_ROUTES } from '@/shared/components/navigation/modal-routes';

const SCREENS = { daily: '/review', weekly: '/report' } as const;

/** Opens a tapped reminder's screen. While a full-screen modal is open, it waits for that to close. */
export function useReminderTaps(): void {
  const { notifications } = useApp();
  const stack = useNavigation();
  const pathname = usePathname();
  const waiting = useRef<ReminderKind | null>(null);

  const open = useEffectEvent((kind: ReminderKind | null) => {
    waiting.current = null;
    if (kind === null || pathname.startsWith(SCREENS[kind])) return;

    const hasModal = stack.getState()?.routes.some(({ name }) => MODAL_ROUTES.includes(name));
    if (hasModal) waiting.current = kind;
    else router.navigate(SCREENS[kind]);
  });

  useEffect(() => notifications.onTap((id) => open(kindOfReminder(id))), [notifications]);
  useEffect(() => open(waiting.current), [pathname]);
}
