import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Subject } from '@/shared/core/labels';
import type { Question } from '@/shared/core/question';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { nameKey, normalizeText, searchKey } from '@/shared/core/text';
import {
  addedOrAttemptedIn,
  allOf,
  ALWAYS,
  anyOf,
  inList,
  inSubject,
  oneOf,
  type Condition,
} from '../conditions';
import { getRow } from '../database';
import { placeholdersFor, selectQuestions } from '../tables/question-rows';
import { selectQuestionIds } from '../tables/questions';
import { listSubjects } from '../tables/subjects';

const MIN_MISSES_FOR_OFTEN = 3;

export const MISS_COUNT =
  "(SELECT COUNT(*) FROM attempts WHERE question_id = questions.id AND result = 'unsolved')";

const OFTEN_MISSED: Condition = { text: `${MISS_COUNT} >= ?`, values: [MIN_MISSES_FOR_OFTEN] };

const MISSED_LAST_TIME: Condition = {
  text: `(SELECT result FROM attempts
    WHERE id = (SELECT MAX(id) FROM attempts WHERE question_id = questions.id)) = 'unsolved'`,
  values: [],
};

const TO_ASK: Condition = { text: 'is_to_ask', values: [] };

/** `instr` has no wildcards, so % and _ are plain text. */
function inLabels(key: string, subjects: Subject[]): Condition {
  const named = subjects.filter(({ name }) => searchKey(name).includes(key)).map(({ id }) => id);
  return {
    text: `instr(search_key, ?) OR subject_id IN (${placeholdersFor(named)})`,
    values: [key, ...named],
  };
}

/** A number must match whole, since the answer 12 has nothing to do with 1. */
function inAnswer(key: string): Condition {
  return {
    text: "instr(answer_search_key || ' ', ?)",
    values: [/\d$/.test(key) ? `${key} ` : key],
  };
}

export async function whereClauseOf(sql: SqlReader, filter: QuestionFilter): Promise<Condition> {
  const filtered = allOf(
    inSubject(filter.subjectId),
    oneOf('stage', filter.stages),
    oneOf('error_reason_id', filter.reasonIds),
    oneOf(
      'topic_key',
      filter.topics.map((topic) => topic && nameKey(topic)),
    ),
    oneOf('source_key', filter.sources.map(nameKey)),
    filter.period ? addedOrAttemptedIn(filter.period) : ALWAYS,
    filter.wasMissedLastTime ? MISSED_LAST_TIME : ALWAYS,
    filter.isToAsk ? TO_ASK : ALWAYS,
    filter.isOftenMissed ? OFTEN_MISSED : ALWAYS,
  );
  const keys = normalizeText(filter.search).split(' ').map(searchKey).filter(Boolean);
  if (keys.length === 0) return filtered;

  const subjects = await listSubjects(sql);
  const byLabels = allOf(filtered, ...keys.map((key) => inLabels(key, subjects)));
  if (await hasMatch(sql, byLabels)) return byLabels;
  return allOf(filtered, ...keys.map((key) => anyOf(inLabels(key, subjects), inAnswer(key))));
}

async function hasMatch(sql: SqlReader, where: Condition): Promise<boolean> {
  const rows = await sql.getAllAsync(
    `SELECT 1 FROM questions WHERE ${where.text} LIMIT 1`,
    where.values,
  );
  return rows.length > 0;
}

/** Where a page lies: next to a question's id, or after a number of questions. */
export type Cursor = { olderThan: number } | { newerThan: number } | { offset: number };

/** One page, newest first. */
export async function searchQuestions(
  sql: SqlReader,
  filter: QuestionFilter,
  limit: number,
  cursor: Cursor = { offset: 0 },
): Promise<Question[]> {
  const where = await whereClauseOf(sql, filter);

  function select(clauses: string, values: number[]): Promise<Question[]> {
    return selectQuestions(sql, `WHERE ${where.text} ${clauses}`, [...where.values, ...values]);
  }

  if ('olderThan' in cursor) {
    return select('AND id < ? ORDER BY id DESC LIMIT ?', [cursor.olderThan, limit]);
  }
  if ('newerThan' in cursor) {
    return (await select('AND id > ? ORDER BY id LIMIT ?', [cursor.newerThan, limit])).toReversed();
  }
  return select('ORDER BY id DESC LIMIT ? OFFSET ?', [limit, cursor.offset]);
}

/** Newest first. */
export async function searchQuestionIds(sql: SqlReader, filter: QuestionFilter): Promise<number[]> {
  const where = await whereClauseOf(sql, filter);
  return selectQuestionIds(sql, `WHERE ${where.text} ORDER BY id DESC`, where.values);
}

/** How many questions pass the filter: all of them, or only those newer than an id. */
export async function countMatches(
  sql: SqlReader,
  filter: QuestionFilter,
  newerThan = 0,
): Promise<number> {
  const where = await whereClauseOf(sql, filter);
  const { count } = await getRow<{ count: number }>(
    sql,
    `SELECT COUNT(*) AS count FROM questions WHERE ${where.text} AND id > ?`,
    [...where.values, newerThan],
  );
  return count;
}

export interface SubjectMatches {
  id: number;
  name: string;
  count: number;
  /** How many of them pass the filter. */
  matchCount: number;
}

/** Counts these questions by subject, largest count first. */
export async function countMatchesAmong(
  sql: SqlReader,
  ids: number[],
  filter: QuestionFilter,
): Promise<SubjectMatches[]> {
  const matches = await whereClauseOf(sql, filter);
  const where = inList('id', ids);
  return sql.getAllAsync<SubjectMatches>(
    `SELECT subject_id AS id, (SELECT name FROM subjects WHERE subjects.id = subject_id) AS name,
       COUNT(*) AS count, COUNT(*) FILTER (WHERE ${matches.text}) AS matchCount
     FROM questions WHERE ${where.text} GROUP BY subject_id ORDER BY count DESC, name`,
    [...matches.values, ...where.values],
  );
}

/** The topics used in a subject, latest first. */
export async function listTopics(sql: SqlReader, subjectName: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ topic: string }>(
    `SELECT topic FROM questions
     WHERE subject_id = (SELECT id FROM subjects WHERE name_key = ?) AND topic IS NOT NULL
     GROUP BY topic_key ORDER BY MAX(id) DESC`,
    [nameKey(subjectName)],
  );
  return rows.map(({ topic }) => topic);
}

export interface SubjectTopic {
  subjectId: number;
  /** `null` stands for the subject's questions that have no topic. */
  name: string | null;
}

/** The topics of every subject, latest first. */
export function listSubjectTopics(sql: SqlReader): Promise<SubjectTopic[]> {
  return sql.getAllAsync<SubjectTopic>(
    `SELECT subject_id AS subjectId, topic AS name FROM questions
     WHERE id IN (SELECT MAX(id) FROM questions GROUP BY topic_key, subject_id) ORDER BY id DESC`,
    [],
  );
}

/** The sources in use, latest first. */
export async function listSources(sql: SqlReader): Promise<string[]> {
  const rows = await sql.getAllAsync<{ source: string }>(
    `SELECT source FROM questions
     WHERE id IN (SELECT MAX(id) FROM questions WHERE source_key IS NOT NULL GROUP BY source_key)
     ORDER BY id DESC`,
    [],
  );
  return rows.map(({ source }) => source);
}
