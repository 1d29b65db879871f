import type { Day } from '@/shared/core/days';
import type { LabelFilter, Subject } from '@/shared/core/labels';
import type { Question, Stage } from '@/shared/core/question';
import { nameKey, searchKey, tidy } from '@/shared/core/text';
import type { SqlReader } from '../ports/connection';
import { allOf, ALWAYS, anyOf, inSubject, NO_LIMIT, oneOf, type Condition } from './conditions';
import { placeholdersFor, selectQuestions } from './question-rows';
import { listSubjects } from './subjects';
import { touchedInWeek } from './weekly-report';

const OFTEN = 3;

/** A question must pass every part. An empty list or a `null` lets all through. */
export interface QuestionFilter extends LabelFilter {
  search: string;
  stages: Stage[];
  isOftenMissed: boolean;
  /** The Monday of a week in which the question was added or attempted. */
  week: Day | null;
}

export const EVERY_QUESTION: QuestionFilter = {
  search: '',
  subjectId: null,
  stages: [],
  reasonIds: [],
  isOftenMissed: false,
  week: null,
};

const OFTEN_MISSED: Condition = {
  text: "(SELECT COUNT(*) FROM attempts WHERE question_id = questions.id AND result = 'unsolved') >= ?",
  values: [OFTEN],
};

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

async function whereClauseOf(sql: SqlReader, filter: QuestionFilter): Promise<Condition> {
  const filtered = allOf(
    inSubject(filter.subjectId),
    oneOf('stage', filter.stages),
    oneOf('error_reason_id', filter.reasonIds),
    filter.week === null ? ALWAYS : touchedInWeek(filter.week),
    filter.isOftenMissed ? OFTEN_MISSED : ALWAYS,
  );
  const keys = tidy(filter.search).split(' ').map(searchKey).filter(Boolean);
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

/** Newest first. */
export async function searchQuestions(
  sql: SqlReader,
  filter: QuestionFilter,
  limit: number,
): Promise<Question[]> {
  const where = await whereClauseOf(sql, filter);
  return selectQuestions(sql, `WHERE ${where.text} ORDER BY id DESC LIMIT ?`, [
    ...where.values,
    limit,
  ]);
}

/** Newest first. */
export async function searchQuestionIds(
  sql: SqlReader,
  filter: QuestionFilter,
  limit = NO_LIMIT,
): Promise<number[]> {
  const where = await whereClauseOf(sql, filter);
  const rows = await sql.getAllAsync<{ id: number }>(
    `SELECT id FROM questions WHERE ${where.text} ORDER BY id DESC LIMIT ?`,
    [...where.values, limit],
  );
  return rows.map(({ id }) => id);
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
