import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { reasonOf, StartFailure } from '../start-failure';
import { CONNECT_LIMIT_MS } from './database';

export async function migrate(url: string, log: FastifyBaseLogger): Promise<void> {
  const client = await connect(url);
  try {
    await runner({
      dbClient: client,
      dir: join(import.meta.dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      // Copies that start together take turns.
      advisoryLockMode: 'wait',
      logger: log,
    });
  } finally {
    await client.end();
  }
}

export async function connect(url: string): Promise<Client> {
  try {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_LIMIT_MS });
    await client.connect();
    return client;
  } catch (cause) {
    throw new StartFailure(
      `Cannot connect to PostgreSQL (${reasonOf(cause)}): start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
    );
  }
}
