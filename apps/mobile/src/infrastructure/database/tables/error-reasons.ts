import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { ErrorReason, LabelCounts } from '@/shared/core/labels';
import { normalizeText } from '@/shared/core/text';

interface ReasonRow extends Omit<ErrorReason, 'isBuiltIn'> {
  isBuiltIn: number;
}

export async function listReasons(sql: SqlReader): Promise<ErrorReason[]> {
  const rows = await sql.getAllAsync<ReasonRow>(
    `SELECT id, label_tr AS labelTr, label_en AS labelEn, is_built_in AS isBuiltIn
     FROM error_reasons ORDER BY id`,
    [],
  );
  return rows.map((row) => ({ ...row, isBuiltIn: row.isBuiltIn === 1 }));
}

/** The student's own reason has one label for both languages. */
export async function insertReason(sql: Connection, label: string): Promise<number> {
  const { lastInsertRowId } = await sql.runAsync(
    'INSERT INTO error_reasons (label_tr, label_en, is_built_in) VALUES (?1, ?1, 0)',
    [normalizeText(label)],
  );
  return lastInsertRowId;
}

export async function updateReasonLabel(sql: Connection, id: number, label: string): Promise<void> {
  await sql.runAsync(
    'UPDATE error_reasons SET label_tr = ?1, label_en = ?1 WHERE id = ?2 AND NOT is_built_in',
    [normalizeText(label), id],
  );
}

/** Its questions stay, with no reason. */
export async function deleteReasonRow(sql: Connection, id: number): Promise<void> {
  await sql.runAsync('DELETE FROM error_reasons WHERE id = ? AND NOT is_built_in', [id]);
}

export async function countByReason(sql: SqlReader): Promise<LabelCounts> {
  const rows = await sql.getAllAsync<{ id: number | null; count: number }>(
    'SELECT error_reason_id AS id, COUNT(*) AS count FROM questions GROUP BY error_reason_id',
    [],
  );
  return new Map(rows.map(({ id, count }) => [id, count]));
}
