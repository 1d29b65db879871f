import type { Instant } from '@/shared/core/days';
import {
  photoPathsOf,
  STAGES,
  type Question,
  type QuestionContent,
  type Schedule,
  type StageCounts,
} from '@/shared/core/question';
import type { Connection, SqlReader } from '../ports/connection';
import { getRow } from './database';
import {
  CONTENT_COLUMNS,
  contentValues,
  placeholdersFor,
  QUESTION_COLUMNS,
  questionValues,
  SCHEDULE_COLUMNS,
  scheduleValues,
  selectQuestions,
} from './question-rows';

export async function insertQuestion(
  sql: Connection,
  question: Omit<Question, 'id'>,
): Promise<number> {
  const values = questionValues(question);
  const { lastInsertRowId } = await sql.runAsync(
    `INSERT INTO questions (${QUESTION_COLUMNS}) VALUES (${placeholdersFor(values)})`,
    values,
  );
  return lastInsertRowId;
}

export async function findQuestion(sql: SqlReader, id: number): Promise<Question | null> {
  const [question] = await selectQuestions(sql, 'WHERE id = ?', [id]);
  return question ?? null;
}

/** In the order of `ids`, without those that no longer exist. */
export async function findQuestions(sql: SqlReader, ids: number[]): Promise<Question[]> {
  const questions = await selectQuestions(sql, `WHERE id IN (${placeholdersFor(ids)})`, ids);
  return questions.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

export async function updateContent(
  sql: Connection,
  id: number,
  content: QuestionContent,
  now: Instant,
): Promise<void> {
  const values = [...contentValues(content), now];
  await sql.runAsync(
    `UPDATE questions SET (${CONTENT_COLUMNS}, updated_at) = (${placeholdersFor(values)}) WHERE id = ?`,
    [...values, id],
  );
}

export async function updateSchedule(
  sql: Connection,
  id: number,
  schedule: Schedule,
  now: Instant,
): Promise<void> {
  const values = [...scheduleValues(schedule), now];
  await sql.runAsync(
    `UPDATE questions SET (${SCHEDULE_COLUMNS}, updated_at) = (${placeholdersFor(values)}) WHERE id = ?`,
    [...values, id],
  );
}

export async function updateSubjectOfQuestions(
  sql: Connection,
  ids: number[],
  subjectId: number,
  now: Instant,
): Promise<void> {
  await sql.runAsync(
    `UPDATE questions SET subject_id = ?, updated_at = ? WHERE id IN (${placeholdersFor(ids)})`,
    [subjectId, now, ...ids],
  );
}

/** Deletes the questions with their attempts, and returns the paths of the files they had. */
export async function deleteQuestionRows(sql: Connection, ids: number[]): Promise<string[]> {
  const inks = await sql.getAllAsync<{ path: string | null }>(
    `SELECT ink_path AS path FROM attempts WHERE question_id IN (${placeholdersFor(ids)})`,
    ids,
  );
  const questions = await findQuestions(sql, ids);
  await sql.runAsync(`DELETE FROM questions WHERE id IN (${placeholdersFor(ids)})`, ids);

  return [...questions.flatMap(photoPathsOf), ...inks.flatMap(({ path }) => path ?? [])];
}

export async function countQuestions(sql: SqlReader): Promise<number> {
  return (await getRow<{ count: number }>(sql, 'SELECT COUNT(*) AS count FROM questions')).count;
}

/** A count for each range of the index takes half the time of one GROUP BY over it. */
export function countByStage(sql: SqlReader): Promise<StageCounts> {
  const counts = STAGES.map(
    (stage) => `(SELECT COUNT(*) FROM questions WHERE stage = '${stage}') AS "${stage}"`,
  );
  return getRow<StageCounts>(sql, `SELECT ${counts.join(', ')}`);
}
