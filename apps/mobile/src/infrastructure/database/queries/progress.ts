import { z } from 'zod';
import type { SqlReader, SqlValue } from '@/infrastructure/ports/connection';
import type { Instant, Period } from '@/shared/core/days';
import type { StageCounts } from '@/shared/core/question';
import { addedOrAttemptedIn, ALWAYS, inPeriod } from '../conditions';
import { getRow } from '../database';

/** The questions of one subject that share a topic, or that have none. */
export interface TopicGroup {
  subjectId: number;
  /** As its newest question spells it. */
  topic: string | null;
  stages: StageCounts;
  /** One entry for each question. */
  reasonIds: (number | null)[];
}

interface TopicRow extends StageCounts, Pick<TopicGroup, 'subjectId' | 'topic'> {
  reasonIds: string;
}

const reasonIdsSchema = z.array(z.number().nullable());

/** `clauses` is what follows `FROM questions`. */
async function selectTopicGroups(
  sql: SqlReader,
  clauses: string,
  values: SqlValue[],
): Promise<TopicGroup[]> {
  const rows = await sql.getAllAsync<TopicRow>(
    // MAX(id) makes SQLite take the topic from the newest row.
    `SELECT subject_id AS subjectId, topic, MAX(id), json_group_array(error_reason_id) AS reasonIds,
       SUM(stage = 'wrong') AS wrong, SUM(stage = 'revisited') AS revisited,
       SUM(stage = 'closed') AS closed, SUM(stage = 'check') AS "check"
     FROM questions ${clauses}`,
    values,
  );
  return rows.map(({ subjectId, topic, reasonIds, wrong, revisited, closed, check }) => ({
    subjectId,
    topic,
    stages: { wrong, revisited, closed, check },
    reasonIds: reasonIdsSchema.parse(JSON.parse(reasonIds)),
  }));
}

/** Groups the questions that were added or attempted in a period, or else all of them. */
export function listTopicGroups(sql: SqlReader, period: Period | null): Promise<TopicGroup[]> {
  const where = period ? addedOrAttemptedIn(period) : ALWAYS;
  return selectTopicGroups(sql, `WHERE ${where.text} GROUP BY topic_key, subject_id`, where.values);
}

/** The topics with the most open questions. Of two with as many, the one with fewer closed is first. */
export function listMostOpenTopics(
  sql: SqlReader,
  { minOpen, limit }: { minOpen: number; limit: number },
): Promise<TopicGroup[]> {
  return selectTopicGroups(
    sql,
    `WHERE topic_key IS NOT NULL GROUP BY topic_key, subject_id HAVING wrong + revisited >= ?
     ORDER BY wrong + revisited DESC, COUNT(*), topic_key, subject_id LIMIT ?`,
    [minOpen, limit],
  );
}

export interface AddedAndClosed {
  added: number;
  /** Questions solved in review, each once, even if reopened since. */
  closed: number;
}

/** One statement counts all the periods, since each statement is a round trip to native code. */
export function countAddedAndClosed(
  sql: SqlReader,
  periods: Period[],
): Promise<(Period & AddedAndClosed)[]> {
  const withBounds = periods.map((period) => ({
    ...period,
    bounds: inPeriod('at', period).values,
  }));
  return sql.getAllAsync<Period & AddedAndClosed>(
    `SELECT value ->> 'first' AS "first", value ->> 'last' AS "last",
       (SELECT COUNT(*) FROM questions
        WHERE created_at >= value ->> '$.bounds[0]' AND created_at < value ->> '$.bounds[1]') AS added,
       (SELECT COUNT(DISTINCT question_id) FROM attempts
        WHERE at >= value ->> '$.bounds[0]' AND at < value ->> '$.bounds[1]'
          AND mode = 'review' AND result = 'solved') AS closed
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(withBounds)],
  );
}

export async function findFirstQuestionTime(sql: SqlReader): Promise<Instant | null> {
  const { at } = await getRow<{ at: Instant | null }>(
    sql,
    'SELECT MIN(created_at) AS at FROM questions',
  );
  return at;
}
