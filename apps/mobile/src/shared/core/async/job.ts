import type { StepCount } from '@/shared/components/display/linear-progress';

/** jszip never yields to timers or touches, so a job steps aside by itself this often. */
const MAX_BLOCKING_MS = 30;

/** Unwinds a cancelled job, so that it clears up just as it does after a failure. */
export class Cancellation extends Error {}

/** Long work that the student can watch and cancel. */
export interface Job {
  /** Reports any progress and lets the screen draw. After a cancel it throws `Cancellation`. */
  checkpoint: (steps?: StepCount) => Promise<void>;
  cancel: () => void;
}

export function createJob(onProgress?: (steps: StepCount) => void): Job {
  let isCancelled = false;
  let lastYield = performance.now();

  return {
    async checkpoint(steps) {
      if (steps) onProgress?.(steps);
      if (performance.now() - lastYield > MAX_BLOCKING_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYield = performance.now();
      }
      if (isCancelled) throw new Cancellation();
    },
    cancel() {
      isCancelled = true;
    },
  };
}
