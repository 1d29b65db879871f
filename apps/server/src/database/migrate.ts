import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import { connect } from './database';

export async function migrate(url: string, log: FastifyBaseLogger): Promise<void> {
  const client = await connect(url);
  try {
    await runner({
      dbClient: client,
      dir: join(import.meta.dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      // If several servers start at once, each waits for the migration lock.
      advisoryLockMode: 'wait',
      logger: log,
    });
  } finally {
    await client.end();
  }
}
