import { useEffect } from 'react';
import { useApp } from '../app-context';
import { sweepBackups } from '../backup/kept-backup';
import { sweepFiles } from '../files/stored-files';

/** Long enough for the first screen to be drawn before the folders are listed. */
export const SWEEP_DELAY_MS = 2000;

/** Clears up after earlier launches. A failure costs only space, and the next launch tries again. */
export function useHousekeeping(): void {
  const app = useApp();

  useEffect(() => {
    function sweep(): void {
      void Promise.allSettled([sweepFiles(app), sweepBackups(app)]);
    }

    void Promise.allSettled([app.sharing.clearCopies()]);
    const timer = setTimeout(sweep, SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [app]);
}
