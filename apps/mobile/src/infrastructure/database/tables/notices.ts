import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { Day, Instant } from '@/shared/core/days';
import { getRow } from '../database';

/** What Home's notices remember. It belongs to the phone, so no backup carries it. */
export interface NoticeState {
  hasChosenReminders: boolean;
  backupPutOffOn: Day | null;
  hasDeletedBackup: boolean;
  /** The questions up to this id came from a backup that is not the one kept on this phone. */
  lastImportedId: number;
}

type Flag = 'hasChosenReminders' | 'hasDeletedBackup';
type NoticeRow = Omit<NoticeState, Flag> & Record<Flag, number>;

export async function readNoticeState(sql: SqlReader): Promise<NoticeState> {
  const row = await getRow<NoticeRow>(
    sql,
    `SELECT has_chosen_reminders AS hasChosenReminders, backup_put_off_on AS backupPutOffOn,
       has_deleted_backup AS hasDeletedBackup, last_imported_id AS lastImportedId
     FROM notices`,
  );
  return {
    ...row,
    hasChosenReminders: row.hasChosenReminders === 1,
    hasDeletedBackup: row.hasDeletedBackup === 1,
  };
}

export async function writeNoticeState(
  sql: Connection,
  changes: Partial<NoticeState>,
): Promise<void> {
  const state = { ...(await readNoticeState(sql)), ...changes };
  await sql.runAsync(
    `UPDATE notices SET has_chosen_reminders = ?, backup_put_off_on = ?, has_deleted_backup = ?,
       last_imported_id = ?`,
    [
      Number(state.hasChosenReminders),
      state.backupPutOffOn,
      Number(state.hasDeletedBackup),
      state.lastImportedId,
    ],
  );
}

/** How many questions were added on this phone, and not imported: since a moment, or ever. */
export async function countAddedHere(sql: SqlReader, since: Instant | null): Promise<number> {
  const { count } = await getRow<{ count: number }>(
    sql,
    `SELECT COUNT(*) AS count FROM questions INDEXED BY questions_by_creation
     WHERE created_at > ? AND id > (SELECT last_imported_id FROM notices)`,
    [since ?? ''],
  );
  return count;
}
