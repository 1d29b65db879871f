import type { FastifyBaseLogger } from 'fastify';
import { deleteExpiredRows } from './database/sweep';
import { readPlayRefundsIfDue } from './purchases/refund-feeds';
import type { Services } from './services';
import { reasonOf } from './start-failure';

const SWEEP_INTERVAL_MS = 60 * 60 * 1000;
/** How often a copy looks whether Play's refunds are due to be read. */
const DUE_CHECK_INTERVAL_MS = 5 * 60 * 1000;

interface RepeatedWork {
  runNow: () => void;
  stop: () => Promise<void>;
}

/** Returns a stop function, which awaits the work under way. */
export function startBackgroundWork(
  services: Services,
  log: FastifyBaseLogger,
): () => Promise<void> {
  function repeat(name: string, intervalMs: number, work: () => Promise<void>): RepeatedWork {
    let latestRun = Promise.resolve();
    const timer = setInterval(runNow, intervalMs);

    function runNow(): void {
      // Only the message is logged, since an error from Google's library holds its whole request.
      latestRun = latestRun
        .then(work)
        .catch((error: unknown) => log.error(`${name} failed: ${reasonOf(error)}`));
    }

    function stop(): Promise<void> {
      clearInterval(timer);
      return latestRun;
    }

    return { runNow, stop };
  }

  const sweep = repeat('The sweep', SWEEP_INTERVAL_MS, () => deleteExpiredRows(services.database));
  const playRefunds = repeat("Reading Play's refunds", DUE_CHECK_INTERVAL_MS, () =>
    readPlayRefundsIfDue(services),
  );
  playRefunds.runNow();

  return async () => {
    await Promise.all([sweep.stop(), playRefunds.stop()]);
  };
}
