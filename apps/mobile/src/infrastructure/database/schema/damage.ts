import type { Connection } from '@/infrastructure/ports/connection';
import { getRow } from '../database';

/** SQLite's own words. On Android, expo-sqlite garbles the error's number. */
const DAMAGE_MESSAGES = [
  'file is not a database',
  'unsupported file format',
  'database disk image is malformed',
  'malformed database schema',
];

const TEMPORARY_MESSAGES = ['database or disk is full', 'disk I/O error', 'database is locked'];

class DamagedPages extends Error {}

/** Reads every page, since a damaged one would otherwise fail only the screens that need it. */
export async function requireSoundPages(sql: Connection): Promise<void> {
  // Testing every row's CHECK constraints again would take three quarters of the time.
  await sql.execAsync('PRAGMA ignore_check_constraints = ON');
  const row = await getRow<{ quick_check: string }>(sql, 'PRAGMA quick_check(1)');
  await sql.execAsync('PRAGMA ignore_check_constraints = OFF');
  if (row.quick_check !== 'ok') throw new DamagedPages(row.quick_check);
}

export function isDamage(error: unknown): boolean {
  if (error instanceof DamagedPages) return true;
  return DAMAGE_MESSAGES.some((message) => String(error).includes(message));
}

/** Whether the same statement may succeed later. */
export function isTemporary(error: unknown): boolean {
  return TEMPORARY_MESSAGES.some((message) => String(error).includes(message));
}
