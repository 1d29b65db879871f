import type { SqlReader } from '@/infrastructure/ports/connection';
import { DAYS_IN_WEEK, daysAfter, daysFrom, type Day } from '@/shared/core/days';
import type { LabelGroup } from '@/shared/core/labels';
import { allOf, NO_LIMIT, oneOf, type Condition } from '../conditions';
import { getRow } from '../database';

/** A question that has passed its check is never due again. */
const IS_SCHEDULED = "stage <> 'check'";

/** An empty list matches everything. */
export interface DueFilter {
  subjectIds: number[];
  /** `null` stands for "no reason". */
  reasonIds: (number | null)[];
  limit: number | null;
}

export const EVERYTHING_DUE: DueFilter = { subjectIds: [], reasonIds: [], limit: null };

export interface DayCount {
  day: Day;
  count: number;
}

export async function countDue(sql: SqlReader, today: Day): Promise<number> {
  const { count } = await getRow<{ count: number }>(
    sql,
    `SELECT COUNT(*) AS count FROM questions WHERE ${IS_SCHEDULED} AND due_date <= ?`,
    [today],
  );
  return count;
}

export function countDueByGroup(sql: SqlReader, today: Day): Promise<LabelGroup[]> {
  return sql.getAllAsync<LabelGroup>(
    `SELECT subject_id AS subjectId, error_reason_id AS reasonId, COUNT(*) AS count
     FROM questions WHERE ${IS_SCHEDULED} AND due_date <= ? GROUP BY subject_id, error_reason_id`,
    [today],
  );
}

/** The clauses that pick a review's questions: longest overdue first, then oldest. */
function queueOf(today: Day, filter: DueFilter): Condition {
  const where = allOf(
    oneOf('subject_id', filter.subjectIds),
    oneOf('error_reason_id', filter.reasonIds),
  );
  return {
    text: `${IS_SCHEDULED} AND due_date <= ? AND ${where.text} ORDER BY due_date, id LIMIT ?`,
    values: [today, ...where.values, filter.limit ?? NO_LIMIT],
  };
}

export async function listDueIds(sql: SqlReader, today: Day, filter: DueFilter): Promise<number[]> {
  const queue = queueOf(today, filter);
  const rows = await sql.getAllAsync<{ id: number }>(
    `SELECT id FROM questions WHERE ${queue.text}`,
    queue.values,
  );
  return rows.map(({ id }) => id);
}

/** How many of a review's questions are due for their check. */
export async function countDueChecks(
  sql: SqlReader,
  today: Day,
  filter: DueFilter,
): Promise<number> {
  const queue = queueOf(today, filter);
  const { count } = await getRow<{ count: number }>(
    sql,
    `SELECT COUNT(*) AS count FROM (SELECT stage FROM questions WHERE ${queue.text})
     WHERE stage = 'closed'`,
    queue.values,
  );
  return count;
}

export async function findNextDueDay(sql: SqlReader, today: Day): Promise<Day | null> {
  const { day } = await getRow<{ day: Day | null }>(
    sql,
    `SELECT MIN(due_date) AS day FROM questions WHERE ${IS_SCHEDULED} AND due_date > ?`,
    [today],
  );
  return day;
}

/** What comes due on each of the seven days after today. */
export async function countWeekAhead(sql: SqlReader, today: Day): Promise<DayCount[]> {
  const rows = await sql.getAllAsync<DayCount>(
    `SELECT due_date AS day, COUNT(*) AS count
     FROM questions WHERE ${IS_SCHEDULED} AND due_date > ? AND due_date <= ? GROUP BY due_date`,
    [today, daysAfter(today, DAYS_IN_WEEK)],
  );
  const days = daysFrom(daysAfter(today, 1), DAYS_IN_WEEK);
  return days.map((day) => rows.find((row) => row.day === day) ?? { day, count: 0 });
}
