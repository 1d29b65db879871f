import type { Clock } from '@/infrastructure/ports/system';

export interface Stopwatch {
  seconds: () => number;
  /** Counts on from this time, once it is running. */
  reset: (seconds: number) => void;
  setRunning: (isRunning: boolean) => void;
}

/** It starts at once. */
export function createStopwatch(clock: Clock): Stopwatch {
  const now = (): number => clock.now().getTime();
  let countedMs = 0;
  let runningSince: number | null = now();

  function elapsedMs(): number {
    // The phone's clock can be set back.
    return countedMs + (runningSince === null ? 0 : Math.max(0, now() - runningSince));
  }

  return {
    seconds: () => Math.round(elapsedMs() / 1000),

    reset(seconds) {
      countedMs = seconds * 1000;
      if (runningSince !== null) runningSince = now();
    },

    setRunning(isRunning) {
      countedMs = elapsedMs();
      runningSince = isRunning ? now() : null;
    },
  };
}
