import type { Connection, SqlReader, SqlValue } from '@/infrastructure/ports/connection';
import type { Instant } from '@/shared/core/days';
import type { QuestionContent } from '@/shared/core/question';
import { nameKey } from '@/shared/core/text';
import { allOf, anyOf, inList, type Condition } from '../conditions';
import { getRow } from '../database';
import { searchKeyOf, type SearchedText } from './question-rows';

/** A label that is left out stays as it is, and `null` removes it. Text must be normalized. */
export type LabelChanges = Partial<
  Pick<QuestionContent, 'subjectId' | 'errorReasonId' | 'topic' | 'source'>
>;

/** Sets only the columns that change, since SQLite rewrites the indexes of every column that is set. */
export async function updateLabels(
  sql: Connection,
  ids: number[],
  { subjectId, errorReasonId, topic, source }: LabelChanges,
  now: Instant,
): Promise<void> {
  const where = inList('id', ids);
  const changes = Object.entries({
    subject_id: subjectId,
    error_reason_id: errorReasonId,
    topic,
    topic_key: topic && nameKey(topic),
    source,
    source_key: source && nameKey(source),
    updated_at: now,
  }).flatMap(([column, value]) => (value === undefined ? [] : { column, value }));

  await sql.runAsync(
    `UPDATE questions SET ${changes.map(({ column }) => `${column} = ?`).join(', ')} WHERE ${where.text}`,
    [...changes.map(({ value }) => value), ...where.values],
  );
  if (topic !== undefined || source !== undefined) await updateSearchKeys(sql, where);
}

/** Questions with the same text share a key, so it is worked out once for all of them. */
async function updateSearchKeys(sql: Connection, where: Condition): Promise<void> {
  const groups = await sql.getAllAsync<SearchedText & { ids: string }>(
    `SELECT topic, source, note, json_group_array(id) AS ids
     FROM questions WHERE ${where.text} GROUP BY topic, source, note`,
    where.values,
  );
  const keys = groups.map((group) => ({ key: searchKeyOf(group), ids: group.ids }));

  await sql.runAsync(
    `WITH keys AS MATERIALIZED (SELECT value ->> 'key' AS new_key, value ->> 'ids' AS ids FROM json_each(?))
     UPDATE questions SET search_key = new_key FROM keys, json_each(ids) WHERE questions.id = value`,
    [JSON.stringify(keys)],
  );
}

/** How many of these questions have a topic, reason or source that the changes would take away. */
export async function countLostLabels(
  sql: SqlReader,
  ids: number[],
  { topic, errorReasonId, source }: LabelChanges,
): Promise<number> {
  const where = allOf(
    inList('id', ids),
    anyOf(
      losesValue('topic_key', topic && nameKey(topic)),
      losesValue('error_reason_id', errorReasonId),
      losesValue('source_key', source && nameKey(source)),
    ),
  );
  const { count } = await getRow<{ count: number }>(
    sql,
    `SELECT COUNT(*) AS count FROM questions WHERE ${where.text}`,
    where.values,
  );
  return count;
}

function losesValue(column: string, newValue: SqlValue | undefined): Condition {
  if (newValue === undefined) return { text: 'FALSE', values: [] };
  return { text: `${column} IS NOT NULL AND ${column} IS NOT ?`, values: [newValue] };
}
