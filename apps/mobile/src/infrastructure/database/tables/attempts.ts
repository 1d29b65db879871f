import { z } from 'zod';
import type { Connection, SqlReader, SqlValue } from '@/infrastructure/ports/connection';
import { rectListSchema, rectSchema } from '@/shared/core/canvas/geometry-schemas';
import type { Attempt, Question, StoredPhoto } from '@/shared/core/question';
import { placeholdersFor } from './question-rows';

interface AttemptRow extends Omit<Attempt, 'ink'> {
  path: string | null;
  page: string | null;
  photoPath: string | null;
  photo: string | null;
}

const inkPhotoSchema = z.object({ width: z.number(), height: z.number(), covers: rectListSchema });

export const ATTEMPT_COLUMNS =
  'question_id, at, result, mode, letter, seconds, ink_path, ink_page, ink_photo_path, ink_photo';

export function attemptValues({
  questionId,
  at,
  result,
  mode,
  letter,
  seconds,
  ink,
}: Omit<Attempt, 'id'>): SqlValue[] {
  return [
    questionId,
    at,
    result,
    mode,
    letter,
    seconds,
    ink && ink.path,
    ink && JSON.stringify(ink.page),
    ...inkPhotoValues(ink?.photo ?? null),
  ];
}

function inkPhotoValues(photo: StoredPhoto | null): SqlValue[] {
  if (!photo) return [null, null];
  const { path, width, height, covers } = photo;
  return [path, JSON.stringify({ width, height, covers })];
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
    `SELECT id, question_id AS questionId, at, result, mode, letter, seconds,
       ink_path AS path, ink_page AS page, ink_photo_path AS photoPath, ink_photo AS photo
     FROM attempts ${clauses}`,
    values,
  );
  return rows.map(({ path, page, photoPath, photo, ...fields }) => {
    if (!path || !page) return { ...fields, ink: null };
    const inkPhoto =
      photoPath && photo ? { path: photoPath, ...inkPhotoSchema.parse(JSON.parse(photo)) } : null;
    return { ...fields, ink: { path, page: rectSchema.parse(JSON.parse(page)), photo: inkPhoto } };
  });
}

/** Oldest first. */
export function listAttempts(sql: SqlReader, questionId: number): Promise<Attempt[]> {
  return selectAttempts(sql, 'WHERE question_id = ? ORDER BY id', [questionId]);
}

/** Before a question's photo is replaced: gives that photo to the ink that was drawn on it. */
export async function keepPhotoWithInk(sql: Connection, { id, photo }: Question): Promise<void> {
  await sql.runAsync(
    `UPDATE attempts SET ink_photo_path = ?, ink_photo = ?
     WHERE question_id = ? AND ink_path IS NOT NULL AND ink_photo IS NULL`,
    [...inkPhotoValues(photo), id],
  );
}

export async function deleteAttempt(sql: Connection, id: number): Promise<void> {
  await sql.runAsync('DELETE FROM attempts WHERE id = ?', [id]);
}
