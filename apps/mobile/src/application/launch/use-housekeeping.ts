import { useEffect } from 'react';
import { AppState } from 'react-native';
import { logAs } from '@/infrastructure/ports/error-log';
import { useApp } from '../app';
import { sweepFiles } from '../files/strays';

/** Long enough for the first screen to be drawn before the folders are listed. */
export const SWEEP_DELAY_MS = 2000;

/** Clears up after earlier launches, and checkpoints the database whenever the app is left. */
export function useHousekeeping(): void {
  const app = useApp();

  useEffect(() => {
    function sweep(): void {
      sweepFiles(app).catch(logAs(app.errorLog, 'clean up files'));
    }

    app.sharing.clearCopies().catch(logAs(app.errorLog, 'clean up shared copies'));
    const timer = setTimeout(sweep, SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [app]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background')
        app.database.checkpoint().catch(logAs(app.errorLog, 'checkpoint'));
    });
    return () => subscription.remove();
  }, [app]);
}
