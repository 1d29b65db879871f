import { daysAfter, startOf, type Period } from '@/shared/core/days';
import type { SqlValue } from '../ports/connection';

/** A piece of a WHERE clause, with the values for its placeholders. */
export interface Condition {
  text: string;
  values: SqlValue[];
}

export const NO_LIMIT = -1;
export const ALWAYS: Condition = { text: 'TRUE', values: [] };

export function allOf(...conditions: Condition[]): Condition {
  return joined(conditions, 'AND');
}

export function anyOf(...conditions: Condition[]): Condition {
  return joined(conditions, 'OR');
}

function joined(conditions: Condition[], operator: 'AND' | 'OR'): Condition {
  return {
    text: conditions.map(({ text }) => `(${text})`).join(` ${operator} `),
    values: conditions.flatMap(({ values }) => values),
  };
}

/** The column holds one of the choices, which may include null. With no choices, any row passes. */
export function oneOf(column: string, choices: SqlValue[]): Condition {
  if (choices.length === 0) return ALWAYS;
  return { text: choices.map(() => `${column} IS ?`).join(' OR '), values: choices };
}

export function inSubject(subjectId: number | null): Condition {
  return subjectId === null ? ALWAYS : { text: 'subject_id = ?', values: [subjectId] };
}

/** The ids go in as one JSON value, because SQLite binds at most 32,766 values to a statement. */
export function inList(column: string, ids: number[]): Condition {
  return { text: `${column} IN (SELECT value FROM json_each(?))`, values: [JSON.stringify(ids)] };
}

export function inPeriod(column: 'at' | 'created_at', { first, last }: Period): Condition {
  return {
    text: `${column} >= ? AND ${column} < ?`,
    values: [first, daysAfter(last, 1)].map((day) => startOf(day).toISOString()),
  };
}

export function addedOrAttemptedIn(period: Period): Condition {
  const added = inPeriod('created_at', period);
  const attempted = inPeriod('at', period);
  return {
    text: `id IN (SELECT id FROM questions WHERE ${added.text}
      UNION ALL SELECT question_id FROM attempts WHERE ${attempted.text})`,
    values: [...added.values, ...attempted.values],
  };
}
