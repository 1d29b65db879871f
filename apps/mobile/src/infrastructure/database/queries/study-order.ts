import type { SqlReader } from '@/infrastructure/ports/connection';
import { daysAfter, startOf, type Day } from '@/shared/core/days';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { selectQuestionIds } from '../tables/questions';
import { MISS_COUNT, whereClauseOf } from './question-search';

const SECONDS_IN_DAY = 86_400;

/** A question that has no attempt was last tried when it was added. */
const LAST_TRIED_AT =
  'COALESCE((SELECT MAX(at) FROM attempts WHERE question_id = questions.id), created_at)';

/** The questions that pass the filter, from the one tried longest ago. */
export async function listIdsByLastTry(sql: SqlReader, filter: QuestionFilter): Promise<number[]> {
  const where = await whereClauseOf(sql, filter);
  return selectQuestionIds(sql, `WHERE ${where.text} ORDER BY ${LAST_TRIED_AT}, id`, where.values);
}

export interface ExamQuestion {
  id: number;
  subjectId: number;
}

/**
 * A question weighs (misses + 1) × (days since its last try + 1). An exam takes the heaviest of each
 * subject, fills up with the heaviest of the rest, and begins with the heaviest of all.
 */
export function listExamQuestions(
  sql: SqlReader,
  size: number,
  today: Day,
): Promise<ExamQuestion[]> {
  const endOfToday = startOf(daysAfter(today, 1)).toISOString();
  const daysSinceLastTry = `MAX(0, (unixepoch(?) - unixepoch(${LAST_TRIED_AT})) / ${SECONDS_IN_DAY})`;

  return sql.getAllAsync<ExamQuestion>(
    `WITH
       weighed AS MATERIALIZED (
         SELECT id, subject_id, (${MISS_COUNT} + 1) * (${daysSinceLastTry} + 1) AS weight FROM questions
       ),
       heaviest_of_subject AS (SELECT id, MAX(weight) FROM weighed GROUP BY subject_id),
       taken AS (
         SELECT * FROM weighed
         ORDER BY id IN (SELECT id FROM heaviest_of_subject) DESC, weight DESC, id LIMIT ?
       )
     SELECT id, subject_id AS subjectId FROM taken ORDER BY weight DESC, id`,
    [endOfToday, size],
  );
}
