import { weekFrom, type Day } from '@/shared/core/days';
import type { LabelGroup } from '@/shared/core/labels';
import type { SqlReader } from '../ports/connection';
import { addedOrAttemptedIn, allOf, inPeriod, inSubject } from './conditions';
import { getRow } from './database';

export interface ReportScope {
  monday: Day;
  subjectId: number | null;
}

export interface WeekFigures {
  added: number;
  /** Attempts in review and at checks. */
  reviews: number;
  freeAttempts: number;
  /** Questions solved in review, each once, even if reopened since. */
  closed: number;
}

export interface Tally {
  name: string;
  count: number;
}

const MAX_TOPICS = 5;

export async function readWeekFigures(
  sql: SqlReader,
  { monday, subjectId }: ReportScope,
): Promise<WeekFigures> {
  const added = allOf(inPeriod('created_at', weekFrom(monday)), inSubject(subjectId));
  const questions = await getRow<Pick<WeekFigures, 'added'>>(
    sql,
    `SELECT COUNT(*) AS added FROM questions WHERE ${added.text}`,
    added.values,
  );

  const attempted = allOf(inPeriod('at', weekFrom(monday)), inSubject(subjectId));
  const attempts = await getRow<Omit<WeekFigures, 'added'>>(
    sql,
    `SELECT COUNT(*) FILTER (WHERE mode <> 'free') AS reviews,
       COUNT(*) FILTER (WHERE mode = 'free') AS freeAttempts,
       COUNT(DISTINCT question_id) FILTER (WHERE mode = 'review' AND result = 'solved') AS closed
     FROM attempts JOIN questions ON questions.id = question_id WHERE ${attempted.text}`,
    attempted.values,
  );
  return { ...questions, ...attempts };
}

export function countWeekByGroup(sql: SqlReader, monday: Day): Promise<LabelGroup[]> {
  const touched = addedOrAttemptedIn(weekFrom(monday));
  return sql.getAllAsync<LabelGroup>(
    `SELECT subject_id AS subjectId, error_reason_id AS reasonId, COUNT(*) AS count
     FROM questions WHERE ${touched.text} GROUP BY subject_id, error_reason_id`,
    touched.values,
  );
}

/** Adding a question counts as a miss of its topic, and so does each attempt that failed. */
export function listMostMissedTopics(
  sql: SqlReader,
  { monday, subjectId }: ReportScope,
): Promise<Tally[]> {
  const added = allOf(inPeriod('created_at', weekFrom(monday)), inSubject(subjectId));
  const attempted = allOf(inPeriod('at', weekFrom(monday)), inSubject(subjectId));
  return sql.getAllAsync<Tally>(
    `SELECT topic AS name, COUNT(*) AS count FROM (
       SELECT topic, topic_key FROM questions WHERE ${added.text}
       UNION ALL
       SELECT topic, topic_key FROM attempts JOIN questions ON questions.id = question_id
       WHERE ${attempted.text} AND result = 'unsolved'
     ) WHERE topic IS NOT NULL GROUP BY topic_key ORDER BY count DESC, topic_key LIMIT ?`,
    [...added.values, ...attempted.values, MAX_TOPICS],
  );
}
