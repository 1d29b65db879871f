import type { Connection, SqlReader, SqlValue } from '@/infrastructure/ports/connection';
import type { Instant } from '@/shared/core/days';
import type {
  Question,
  QuestionContent,
  Schedule,
  Stage,
  StageCounts,
} from '@/shared/core/question';
import { inList } from '../conditions';
import { getRow } from '../database';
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
  const where = inList('id', ids);
  const questions = await selectQuestions(sql, `WHERE ${where.text}`, where.values);
  const byId = new Map(questions.map((question) => [question.id, question]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** `clauses` is what follows `FROM questions`. The ids come as one text, far cheaper than a row each. */
export async function selectQuestionIds(
  sql: SqlReader,
  clauses: string,
  values: SqlValue[],
): Promise<number[]> {
  const { ids } = await getRow<{ ids: string | null }>(
    sql,
    `SELECT group_concat(id) AS ids FROM (SELECT id FROM questions ${clauses})`,
    values,
  );
  return ids?.split(',').map(Number) ?? [];
}

/** Those of `ids` that no question has. */
export async function findDeletedIds(sql: SqlReader, ids: number[]): Promise<number[]> {
  const rows = await sql.getAllAsync<{ value: number }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM questions)',
    [JSON.stringify(ids)],
  );
  return rows.map(({ value }) => value);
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

/** Their attempts go with them. */
export async function deleteQuestionRows(sql: Connection, ids: number[]): Promise<void> {
  const where = inList('id', ids);
  await sql.runAsync(`DELETE FROM questions WHERE ${where.text}`, where.values);
}

export async function countQuestions(sql: SqlReader): Promise<number> {
  return (await getRow<{ count: number }>(sql, 'SELECT COUNT(*) AS count FROM questions')).count;
}

/** 0 if there are no questions. */
export async function findNewestQuestionId(sql: SqlReader): Promise<number> {
  const { id } = await getRow<{ id: number | null }>(sql, 'SELECT MAX(id) AS id FROM questions');
  return id ?? 0;
}

export async function countByStage(sql: SqlReader): Promise<StageCounts> {
  const rows = await sql.getAllAsync<{ stage: Stage; count: number }>(
    'SELECT stage, COUNT(*) AS count FROM questions GROUP BY stage',
    [],
  );
  const counts = { wrong: 0, revisited: 0, closed: 0, check: 0 };
  for (const { stage, count } of rows) counts[stage] = count;
  return counts;
}
