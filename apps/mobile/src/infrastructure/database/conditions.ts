import type { SqlValue } from '../ports/connection';

/** A piece of a WHERE clause, with the values for its placeholders. */
export interface Condition {
  text: string;
  values: SqlValue[];
}

export const NO_LIMIT = -1;
export const ALWAYS: Condition = { text: 'TRUE', values: [] };

export function allOf(...conditions: Condition[]): Condition {
  return {
    text: conditions.map(({ text }) => `(${text})`).join(' AND '),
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
