/** Decides when Home asks for a backup. */
import {
  countAddedHere,
  readNoticeState,
  writeNoticeState,
} from '@/infrastructure/database/tables/notices';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { dayOf, daysBetween, type Day, type Instant } from '@/shared/core/days';
import type { App } from '../app';

const MIN_QUESTIONS = 20;
const PUT_OFF_DAYS = 14;

export interface BackupNudge {
  /** How many questions are in neither the kept backup nor an imported one. */
  count: number;
  /** The kept backup was deleted. The share sheet never says whether a copy had been sent. */
  mayHaveCopy: boolean;
}

/** `keptAt` is when the backup on this phone was exported, if there is one. */
export async function readBackupNudge(
  sql: SqlReader,
  today: Day,
  keptAt: Instant | null,
): Promise<BackupNudge | null> {
  const { backupPutOffOn, hasDeletedBackup } = await readNoticeState(sql);
  // A day that was stored while the clock was set ahead must not silence the nudge until it comes.
  if (backupPutOffOn && Math.abs(daysBetween(backupPutOffOn, today)) < PUT_OFF_DAYS) return null;
  const since = keptAt !== null && dayOf(keptAt) <= today ? keptAt : null;

  const count = await countAddedHere(sql, since);
  if (count < MIN_QUESTIONS) return null;
  return { count, mayHaveCopy: hasDeletedBackup && keptAt === null };
}

export function putOffBackup(app: App): Promise<void> {
  const today = dayOf(app.clock.now());
  return app.database.write((sql) => writeNoticeState(sql, { backupPutOffOn: today }));
}
