/** jszip never yields to timers or touches, so a job yields by itself this often. */
const MAX_BLOCKING_MS = 30;

export interface StepCount {
  done: number;
  total: number;
}

/** Thrown inside a cancelled job, so that it cleans up just as it does after a failure. */
export class Cancellation extends Error {}

/** Long work that the student can watch and cancel. */
export interface Job {
  report: (steps: StepCount) => void;
  /** Lets the screen draw. After a cancel it throws `Cancellation`. */
  checkpoint: () => Promise<void>;
  /** Waits for work that cannot be stopped, but throws `Cancellation` as soon as there is a cancel. */
  waitFor: <Value>(work: Promise<Value>) => Promise<Value>;
  cancel: () => void;
}

export function createJob(onProgress?: (steps: StepCount) => void): Job {
  let isCancelled = false;
  let lastYield = performance.now();
  let stopWaiting: (() => void) | undefined;

  return {
    report: (steps) => onProgress?.(steps),
    async checkpoint() {
      if (performance.now() - lastYield > MAX_BLOCKING_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYield = performance.now();
      }
      if (isCancelled) throw new Cancellation();
    },
    waitFor: (work) =>
      new Promise((resolve, reject) => {
        stopWaiting = () => reject(new Cancellation());
        if (isCancelled) stopWaiting();
        work.then(resolve, reject);
      }),
    cancel() {
      isCancelled = true;
      stopWaiting?.();
    },
  };
}
