import type { Connection, SqlReader } from '@/infrastructure/ports/connection';

/** The id of the question whose solution photo is being taken or chosen. */
export async function findSolutionPick(sql: SqlReader): Promise<number | null> {
  const [row] = await sql.getAllAsync<{ id: number }>(
    'SELECT question_id AS id FROM solution_pick',
    [],
  );
  return row?.id ?? null;
}

export async function writeSolutionPick(sql: Connection, questionId: number): Promise<void> {
  await sql.runAsync('REPLACE INTO solution_pick (id, question_id) VALUES (1, ?)', [questionId]);
}

export async function deleteSolutionPick(sql: Connection): Promise<void> {
  await sql.runAsync('DELETE FROM solution_pick', []);
}
