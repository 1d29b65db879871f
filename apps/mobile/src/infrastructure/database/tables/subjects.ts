import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { Instant } from '@/shared/core/days';
import type { LabelCounts, Subject } from '@/shared/core/labels';
import { nameKey, normalizeText } from '@/shared/core/text';

export function listSubjects(sql: SqlReader): Promise<Subject[]> {
  return sql.getAllAsync<Subject>(
    'SELECT id, name, created_at AS createdAt FROM subjects ORDER BY id',
    [],
  );
}

/** The id of the subject with this name, which is created if there is none. */
export async function findOrAddSubject(
  sql: Connection,
  name: string,
  now: Instant,
): Promise<number> {
  const [existing] = await sql.getAllAsync<{ id: number }>(
    'SELECT id FROM subjects WHERE name_key = ?',
    [nameKey(name)],
  );
  if (existing) return existing.id;

  const { lastInsertRowId } = await sql.runAsync(
    'INSERT INTO subjects (name, name_key, created_at) VALUES (?, ?, ?)',
    [normalizeText(name), nameKey(name), now],
  );
  return lastInsertRowId;
}

export async function updateSubjectName(sql: Connection, id: number, name: string): Promise<void> {
  await sql.runAsync('UPDATE subjects SET name = ?, name_key = ? WHERE id = ?', [
    normalizeText(name),
    nameKey(name),
    id,
  ]);
}

/** The database refuses this while the subject has questions. */
export async function deleteSubjectRow(sql: Connection, id: number): Promise<void> {
  await sql.runAsync('DELETE FROM subjects WHERE id = ?', [id]);
}

export async function replaceSubjectOfQuestions(
  sql: Connection,
  id: number,
  targetSubjectId: number,
  now: Instant,
): Promise<void> {
  await sql.runAsync('UPDATE questions SET subject_id = ?, updated_at = ? WHERE subject_id = ?', [
    targetSubjectId,
    now,
    id,
  ]);
}

export async function countBySubject(sql: SqlReader): Promise<LabelCounts> {
  const rows = await sql.getAllAsync<{ id: number; count: number }>(
    'SELECT subject_id AS id, COUNT(*) AS count FROM questions GROUP BY subject_id',
    [],
  );
  return new Map(rows.map(({ id, count }) => [id, count]));
}
