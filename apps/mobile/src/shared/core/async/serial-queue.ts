/** Runs a job once every job given before it has settled. */
export type SerialQueue = <Value>(job: () => Promise<Value>) => Promise<Value>;

export function createSerialQueue(): SerialQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const outcome = lastJob.then(job);
    // The caller hears of a failure through `outcome`; the queue only waits its turn.
    lastJob = Promise.allSettled([outcome]);
    return outcome;
  };
}
