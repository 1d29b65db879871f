import type { SqlReader } from '@/infrastructure/ports/connection';
import { DAYS_IN_WEEK, daysFrom, startOf, type Instant, type Period } from '@/shared/core/days';
import type { LabelGroup } from '@/shared/core/labels';
import { addedOrAttemptedIn, allOf, inPeriod, inSubject, type Condition } from '../conditions';
import { getRow } from '../database';
import type { DayCount } from './due-questions';
import type { AddedAndClosed } from './progress';

export interface ReportScope {
  period: Period;
  subjectId: number | null;
}

export interface WeekFigures extends AddedAndClosed {
  /** Attempts in review and at checks. */
  reviews: number;
  freeAttempts: number;
}

export interface MissedTopic {
  subjectId: number;
  topic: string;
  /** Adding a question counts as a miss of its topic, and so does each attempt that failed. */
  missCount: number;
  /** Its questions that were added or attempted. */
  questionCount: number;
}

const MAX_TOPICS = 5;

function inScope(column: 'at' | 'created_at', { period, subjectId }: ReportScope): Condition {
  const days = inPeriod(column, period);
  // The + stops SQLite from starting at the subject, whose whole history it would then read.
  return subjectId === null ? days : allOf(days, { text: '+subject_id = ?', values: [subjectId] });
}

/** A subquery with a row for each question that was added, and one for each attempt. */
function workIn(scope: ReportScope): Condition {
  const added = inScope('created_at', scope);
  const attempted = inScope('at', scope);
  return {
    text: `SELECT id AS question_id, TRUE AS is_miss FROM questions WHERE ${added.text}
      UNION ALL
      SELECT question_id, result = 'unsolved'
      FROM attempts JOIN questions ON questions.id = question_id WHERE ${attempted.text}`,
    values: [...added.values, ...attempted.values],
  };
}

export async function readWeekFigures(sql: SqlReader, scope: ReportScope): Promise<WeekFigures> {
  const added = inScope('created_at', scope);
  const questions = await getRow<Pick<WeekFigures, 'added'>>(
    sql,
    `SELECT COUNT(*) AS added FROM questions WHERE ${added.text}`,
    added.values,
  );

  const attempted = inScope('at', scope);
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

/** The questions that were added or attempted on each day of the week. */
export function countWeekByDay(
  sql: SqlReader,
  { period, subjectId }: ReportScope,
): Promise<DayCount[]> {
  const days = daysFrom(period.first, DAYS_IN_WEEK).map((day) => ({
    day,
    work: workIn({ period: { first: day, last: day }, subjectId }),
  }));
  const counts = days.map(
    ({ work }) => `SELECT ? AS day, COUNT(DISTINCT question_id) AS count FROM (${work.text})`,
  );
  return sql.getAllAsync<DayCount>(
    `${counts.join(' UNION ALL ')} ORDER BY day`,
    days.flatMap(({ day, work }) => [day, ...work.values]),
  );
}

export function countWeekByGroup(sql: SqlReader, week: Period): Promise<LabelGroup[]> {
  const touched = addedOrAttemptedIn(week);
  return sql.getAllAsync<LabelGroup>(
    `SELECT subject_id AS subjectId, error_reason_id AS reasonId, COUNT(*) AS count
     FROM questions WHERE ${touched.text} GROUP BY subject_id, error_reason_id`,
    touched.values,
  );
}

export function listMostMissedTopics(sql: SqlReader, scope: ReportScope): Promise<MissedTopic[]> {
  const work = workIn(scope);
  return sql.getAllAsync<MissedTopic>(
    `SELECT subject_id AS subjectId, topic, SUM(is_miss) AS missCount,
       COUNT(DISTINCT question_id) AS questionCount
     FROM (${work.text}) JOIN questions ON id = question_id WHERE topic IS NOT NULL
     GROUP BY topic_key, subject_id HAVING missCount > 0
     ORDER BY missCount DESC, topic_key, subject_id LIMIT ?`,
    [...work.values, MAX_TOPICS],
  );
}

/** When a question was last added or attempted before the scope's period. */
export async function findLastWorkBefore(
  sql: SqlReader,
  { period, subjectId }: ReportScope,
): Promise<Instant | null> {
  const subject = inSubject(subjectId);
  const values = [startOf(period.first).toISOString(), ...subject.values];
  const { at } = await getRow<{ at: Instant | null }>(
    sql,
    `SELECT MAX(at) AS at FROM (
       SELECT MAX(created_at) AS at FROM questions WHERE created_at < ? AND ${subject.text}
       UNION ALL
       SELECT MAX(at) FROM attempts JOIN questions ON questions.id = question_id
       WHERE at < ? AND ${subject.text}
     )`,
    [...values, ...values],
  );
  return at;
}
