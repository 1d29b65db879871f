import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { Instant } from '@/shared/core/days';
import { inList } from '../conditions';

export async function areAllToAsk(sql: SqlReader, ids: number[]): Promise<boolean> {
  const where = inList('id', ids);
  const others = await sql.getAllAsync(
    `SELECT 1 FROM questions WHERE ${where.text} AND NOT is_to_ask LIMIT 1`,
    where.values,
  );
  return others.length === 0;
}

export async function updateToAsk(
  sql: Connection,
  ids: number[],
  isToAsk: boolean,
  now: Instant,
): Promise<void> {
  const where = inList('id', ids);
  await sql.runAsync(`UPDATE questions SET is_to_ask = ?, updated_at = ? WHERE ${where.text}`, [
    Number(isToAsk),
    now,
    ...where.values,
  ]);
}
