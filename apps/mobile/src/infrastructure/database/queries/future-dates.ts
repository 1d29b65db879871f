import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { Day, Instant } from '@/shared/core/days';
import type { Schedule } from '@/shared/core/question';

/** The questions that share a stage, an interval step and a due date. */
export interface DueGroup extends Pick<Schedule, 'stage' | 'intervalStep'> {
  dueDate: Day;
  count: number;
}

export function listGroupsDueAfter(sql: SqlReader, day: Day): Promise<DueGroup[]> {
  return sql.getAllAsync<DueGroup>(
    `SELECT stage, interval_step AS intervalStep, due_date AS dueDate, COUNT(*) AS count
     FROM questions WHERE stage <> 'check' AND due_date > ?
     GROUP BY due_date, stage, interval_step`,
    [day],
  );
}

export async function moveDueGroup(sql: Connection, group: DueGroup, to: Day): Promise<void> {
  await sql.runAsync(
    'UPDATE questions SET due_date = ? WHERE stage = ? AND interval_step = ? AND due_date = ?',
    [to, group.stage, group.intervalStep, group.dueDate],
  );
}

const INSTANT_COLUMNS = {
  questions: ['created_at', 'updated_at', 'closed_at', 'checked_at'],
  attempts: ['at'],
  worksheets: ['created_at'],
};

export async function moveFutureInstantsTo(sql: Connection, now: Instant): Promise<void> {
  for (const [table, columns] of Object.entries(INSTANT_COLUMNS)) {
    for (const column of columns) {
      await sql.runAsync(`UPDATE ${table} SET ${column} = ?1 WHERE ${column} > ?1`, [now]);
    }
  }
}
