/** Runs a job once every job given before it has settled. */
export type SerialQueue = <Value>(job: () => Promise<Value>) => Promise<Value>;

export function createSerialQueue(): SerialQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    // A job runs whether the one before it succeeded or failed.
    const outcome = lastJob.then(job, job);
    lastJob = outcome;
    return outcome;
  };
}
