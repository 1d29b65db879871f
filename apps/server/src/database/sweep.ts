import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database';

const HOUR_MS = 60 * 60 * 1000;

/** Deletes expired nonces and sessions. Returns a stop function, which awaits a running sweep. */
export function sweepHourly(database: Database, log: FastifyBaseLogger): () => Promise<void> {
  let latestSweep = Promise.resolve();
  const timer = setInterval(() => {
    latestSweep = sweep(database).catch((error: unknown) => log.warn(error, 'The sweep failed'));
  }, HOUR_MS);

  return () => {
    clearInterval(timer);
    return latestSweep;
  };
}

async function sweep(database: Database): Promise<void> {
  await database.query('DELETE FROM nonces WHERE expires_at <= now()');
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}
