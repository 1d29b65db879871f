import { DAYS_IN_WEEK, daysAfter, type Day } from '@/shared/core/days';
import type { LabelFilter, LabelGroup } from '@/shared/core/labels';
import type { SqlReader } from '../ports/connection';
import { allOf, inSubject, NO_LIMIT, oneOf } from './conditions';
import { getRow } from './database';

/** A question that has passed its check is never due again. */
const IS_SCHEDULED = "stage <> 'check'";

export interface DueFilter extends LabelFilter {
  limit: number | null;
}

export const EVERYTHING_DUE: DueFilter = { subjectId: null, reasonIds: [], limit: null };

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

/** Longest overdue first, then oldest. */
export async function listDueIds(sql: SqlReader, today: Day, filter: DueFilter): Promise<number[]> {
  const where = allOf(inSubject(filter.subjectId), oneOf('error_reason_id', filter.reasonIds));
  const rows = await sql.getAllAsync<{ id: number }>(
    `SELECT id FROM questions WHERE ${IS_SCHEDULED} AND due_date <= ? AND ${where.text}
     ORDER BY due_date, id LIMIT ?`,
    [today, ...where.values, filter.limit ?? NO_LIMIT],
  );
  return rows.map(({ id }) => id);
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
  const days = Array.from({ length: DAYS_IN_WEEK }, (_, index) => daysAfter(today, index + 1));
  return days.map((day) => rows.find((row) => row.day === day) ?? { day, count: 0 });
}
