import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useApp } from '@/application/app';

export const PAUSE_MS = 5000;

/** Calls back once after a run of database writes: when they pause, or when the app is left. */
export function useAfterWrites(callback: () => void): void {
  const { database } = useApp();
  const notify = useEffectEvent(callback);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flush(): void {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      notify();
    }

    const unsubscribe = database.onChange(() => {
      clearTimeout(timer);
      timer = setTimeout(flush, PAUSE_MS);
      // A save can end after the app was left, and timers stop in the background.
      if (AppState.currentState === 'background') flush();
    });
    const subscription = AppState.addEventListener('change', flush);

    return () => {
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
    };
  }, [database]);
}
