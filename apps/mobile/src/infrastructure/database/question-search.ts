import type { Day } from '@/shared/core/days';
import type { LabelFilter, Subject } from '@/shared/core/labels';
import type { Question, Stage } from '@/shared/core/question';
import { nameKey, searchKey } from '@/shared/core/text';
import type { SqlReader } from '../ports/connection';
import { allOf, ALWAYS, inSubject, NO_LIMIT, oneOf, type Condition } from './conditions';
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
function mentions(word: string, subjects: Subject[]): Condition {
  const named = subjects.filter(({ name }) => searchKey(name).includes(word)).map(({ id }) => id);
  return {
    text: `instr(search_key, ?) OR subject_id IN (${placeholdersFor(named)})`,
    values: [word, ...named],
  };
}

async function whereClauseOf(sql: SqlReader, filter: QuestionFilter): Promise<Condition> {
  const words = searchKey(filter.search).split(' ').filter(Boolean);
  const subjects = words.length > 0 ? await listSubjects(sql) : [];
  return allOf(
    inSubject(filter.subjectId),
    // The plus keeps SQLite off the stage index, which would make it sort every match by id.
    oneOf('+stage', filter.stages),
    oneOf('error_reason_id', filter.reasonIds),
    filter.week === null ? ALWAYS : touchedInWeek(filter.week),
    ...words.map((word) => mentions(word, subjects)),
    filter.isOftenMissed ? OFTEN_MISSED : ALWAYS,
  );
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
