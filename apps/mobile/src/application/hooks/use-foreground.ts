import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the app returns to the foreground. */
export function useForeground(onReturn: () => void): void {
  const notify = useEffectEvent(onReturn);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') notify();
    });
    return () => subscription.remove();
  }, []);
}
