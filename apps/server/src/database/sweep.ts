import type { Database } from './database';

export async function deleteExpiredRows(database: Database): Promise<void> {
  await database.query('DELETE FROM nonces WHERE expires_at <= now()');
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
  await database.query('DELETE FROM deletion_receipts WHERE expires_at <= now()');
}
