import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { dayOf, daysAfter, startOf, type Day } from '@/shared/core/days';
import { useApp, type App } from '../app';

export function refreshToday(app: App): void {
  app.today.setState(dayOf(app.clock.now()));
}

/** The day that screens show. Rules read the clock themselves. */
export function useToday(): Day {
  const app = useApp();
  useFocusEffect(useCallback(() => refreshToday(app), [app]));
  return useStore(app.today);
}

/** Updates the day at midnight. Timers stop in the background, so it resets on foregrounding. */
export function useMidnightWatch(): void {
  const app = useApp();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function watch(): void {
      refreshToday(app);
      const midnight = startOf(daysAfter(app.today.getState(), 1));
      clearTimeout(timer);
      timer = setTimeout(watch, midnight.getTime() - app.clock.now().getTime());
    }

    watch();
    const subscription = AppState.addEventListener('change', watch);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [app]);
}
