import type { Connection, SqlReader, SqlValue } from '@/infrastructure/ports/connection';
import type { Result, Schedule } from '@/shared/core/question';
import { scheduleSchema } from '@/shared/core/schedule-schema';
import type { WorksheetEntry } from '@/shared/core/worksheet';
import { inList } from '../conditions';
import { findQuestions } from './questions';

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

export async function listWorksheetEntries(
  sql: SqlReader,
  worksheetId: number,
): Promise<WorksheetEntry[]> {
  const rows = await selectEntryRows(sql, 'WHERE worksheet_id = ? ORDER BY number', [worksheetId]);
  const questionIds = rows.flatMap(({ questionId }) => questionId ?? []);
  const questions = await findQuestions(sql, questionIds);
  const latestAttemptIds = await listLatestAttemptIds(sql, questionIds);

  return rows.map(({ number, questionId, mark, attemptId, scheduleBefore }) => {
    const isLatest = attemptId !== null && latestAttemptIds.includes(attemptId);
    return {
      number,
      mark,
      question: questions.find(({ id }) => id === questionId) ?? null,
      undo: isLatest && scheduleBefore ? { attemptId, scheduleBefore } : null,
    };
  });
}

async function listLatestAttemptIds(sql: SqlReader, questionIds: number[]): Promise<number[]> {
  const where = inList('question_id', questionIds);
  const rows = await sql.getAllAsync<{ id: number }>(
    `SELECT MAX(id) AS id FROM attempts WHERE ${where.text} GROUP BY question_id`,
    where.values,
  );
  return rows.map(({ id }) => id);
}

export async function updateMark(
  sql: Connection,
  worksheetId: number,
  number: number,
  mark: StoredMark,
): Promise<void> {
  await sql.runAsync(
    `UPDATE worksheet_entries SET (${MARK_COLUMNS}) = (?, ?, ?)
     WHERE worksheet_id = ? AND number = ?`,
    [...markValues(mark), worksheetId, number],
  );
}
