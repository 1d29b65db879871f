import type { FastifyBaseLogger } from 'fastify';
import { Client, DatabaseError, Pool, type QueryResultRow } from 'pg';
import { ApiError } from '../errors';
import { reasonOf, StartFailure } from '../start-failure';

// Together they stay under the ten seconds that the app waits.
const CONNECT_LIMIT_MS = 3000;
const QUERY_LIMIT_MS = 5000;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_STATES = /^(08|53|57)/;

/** A statement with a name is planned once for each connection, not at every use. */
type Sql = string | { name: string; text: string };

export interface Database {
  /** Rejects with `database_unavailable` while PostgreSQL is down, and reconnects afterwards. */
  query: <Row extends QueryResultRow>(sql: Sql, values?: unknown[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export function openDatabase(url: string, log: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_LIMIT_MS,
    query_timeout: QUERY_LIMIT_MS,
  });
  // Without a listener, a restart of PostgreSQL would end this process too.
  pool.on('error', ({ message }) => log.warn(`Lost an idle database connection: ${message}`));

  return {
    async query<Row extends QueryResultRow>(sql: Sql, values?: unknown[]): Promise<Row[]> {
      try {
        const { rows } = await pool.query<Row>(sql, values);
        return rows;
      } catch (cause) {
        throw isOutage(cause) ? new ApiError('database_unavailable', { cause }) : cause;
      }
    },
    close: () => pool.end(),
  };
}

/** One connection of its own, for work at start-up. */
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

/** Only PostgreSQL's own answers are `DatabaseError`s. The rest are lost connections and timeouts. */
function isOutage(error: unknown): boolean {
  return !(error instanceof DatabaseError) || OUTAGE_STATES.test(error.code ?? '');
}
