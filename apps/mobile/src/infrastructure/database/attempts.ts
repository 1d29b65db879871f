import { rectSchema } from '@/shared/core/canvas/geometry-schemas';
import type { Attempt } from '@/shared/core/question';
import type { Connection, SqlReader, SqlValue } from '../ports/connection';
import { placeholdersFor } from './question-rows';

interface AttemptRow extends Omit<Attempt, 'ink'> {
  path: string | null;
  page: string | null;
}

export const ATTEMPT_COLUMNS = 'question_id, at, result, mode, ink_path, ink_page';

export function attemptValues({
  questionId,
  at,
  result,
  mode,
  ink,
}: Omit<Attempt, 'id'>): SqlValue[] {
  return [questionId, at, result, mode, ink && ink.path, ink && JSON.stringify(ink.page)];
}

export async function insertAttempt(
  sql: Connection,
  attempt: Omit<Attempt, 'id'>,
): Promise<number> {
  const values = attemptValues(attempt);
  const { lastInsertRowId } = await sql.runAsync(
    `INSERT INTO attempts (${ATTEMPT_COLUMNS}) VALUES (${placeholdersFor(values)})`,
    values,
  );
  return lastInsertRowId;
}

/** Reads whole attempts. `clauses` is what follows `FROM attempts`. */
export async function selectAttempts(
  sql: SqlReader,
  clauses: string,
  values: SqlValue[] = [],
): Promise<Attempt[]> {
  const rows = await sql.getAllAsync<AttemptRow>(
    `SELECT id, question_id AS questionId, at, result, mode, ink_path AS path, ink_page AS page
     FROM attempts ${clauses}`,
    values,
  );
  return rows.map(({ path, page, ...fields }) => ({
    ...fields,
    ink: path && page ? { path, page: rectSchema.parse(JSON.parse(page)) } : null,
  }));
}

/** Oldest first. */
export function listAttempts(sql: SqlReader, questionId: number): Promise<Attempt[]> {
  return selectAttempts(sql, 'WHERE question_id = ? ORDER BY id', [questionId]);
}

export async function deleteAttempt(sql: Connection, id: number): Promise<void> {
  await sql.runAsync('DELETE FROM attempts WHERE id = ?', [id]);
}
