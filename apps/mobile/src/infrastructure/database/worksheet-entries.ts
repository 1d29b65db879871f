import type { Result, Schedule } from '@/shared/core/question';
import { scheduleSchema } from '@/shared/core/schedule-schema';
import type { SqlReader, SqlValue } from '../ports/connection';

/** A mark with what it takes to undo it. Marks from release 1 have no attempt or schedule. */
interface StoredMark {
  mark: Result | null;
  attemptId: number | null;
  scheduleBefore: Schedule | null;
}

export interface WorksheetEntryRow extends StoredMark {
  worksheetId: number;
  number: number;
  questionId: number | null;
}

export const MARK_COLUMNS = 'mark, attempt_id, schedule_before';

const SCHEDULE_FIELDS = Object.keys(scheduleSchema.shape);

export function markValues({ mark, attemptId, scheduleBefore }: StoredMark): SqlValue[] {
  return [mark, attemptId, scheduleBefore && JSON.stringify(scheduleBefore, SCHEDULE_FIELDS)];
}

/** `clauses` is what follows `FROM worksheet_entries`. */
export async function selectEntryRows(
  sql: SqlReader,
  clauses: string,
  values: SqlValue[] = [],
): Promise<WorksheetEntryRow[]> {
  const rows = await sql.getAllAsync<
    Omit<WorksheetEntryRow, 'scheduleBefore'> & { schedule: string | null }
  >(
    `SELECT worksheet_id AS worksheetId, number, question_id AS questionId, mark,
       attempt_id AS attemptId, schedule_before AS schedule
     FROM worksheet_entries ${clauses}`,
    values,
  );
  return rows.map(({ schedule, ...fields }) => ({
    ...fields,
    scheduleBefore: schedule === null ? null : scheduleSchema.parse(JSON.parse(schedule)),
  }));
}
