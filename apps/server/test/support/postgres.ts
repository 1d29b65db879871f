import { randomBytes } from 'node:crypto';
import { connect } from '../../src/database/database';

export const ADMIN_URL =
  process.env.DATABASE_URL?.trim() || 'postgres://postgres:postgres@localhost:5432/postgres';

/** An empty database with a random name. Nothing else in that PostgreSQL is touched. */
export async function createTestDatabase() {
  const name = `ramak_test_${randomBytes(8).toString('hex')}`;
  const admin = await connect(ADMIN_URL);
  await admin.query(`CREATE DATABASE ${name}`);

  const url = new URL(ADMIN_URL);
  url.pathname = name;
  const client = await connect(url.href);

  return {
    url: url.href,
    query: async (sql, values) => (await client.query(sql, values)).rows,
    count: async (table) => (await client.query(`SELECT FROM ${table}`)).rowCount,
    async drop() {
      await client.end();
      await admin.query(`DROP DATABASE ${name} WITH (FORCE)`);
      await admin.end();
    },
  };
}
