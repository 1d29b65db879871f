import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { Instant, Month } from '@/shared/core/days';
import type { Worksheet } from '@/shared/core/worksheet';

const SELECT_WORKSHEETS = `
  SELECT id, title, file_path AS filePath, created_at AS createdAt,
    COUNT(number) AS questionCount, COUNT(mark) AS markedCount,
    COUNT(COALESCE(mark, question_id)) AS markableCount
  FROM worksheets LEFT JOIN worksheet_entries ON worksheet_id = id`;

interface NewWorksheet {
  title: string;
  filePath: string;
  questionIds: number[];
  createdAt: Instant;
}

export async function insertWorksheet(
  sql: Connection,
  { title, filePath, questionIds, createdAt }: NewWorksheet,
): Promise<void> {
  const { lastInsertRowId } = await sql.runAsync(
    'INSERT INTO worksheets (title, file_path, created_at) VALUES (?, ?, ?)',
    [title, filePath, createdAt],
  );
  await sql.runAsync(
    `INSERT INTO worksheet_entries (worksheet_id, number, question_id)
     SELECT ?, key + 1, value FROM json_each(?)`,
    [lastInsertRowId, JSON.stringify(questionIds)],
  );
}

/** Newest first. */
export function listWorksheets(sql: SqlReader): Promise<Worksheet[]> {
  return sql.getAllAsync<Worksheet>(`${SELECT_WORKSHEETS} GROUP BY id ORDER BY id DESC`, []);
}

export async function findWorksheet(sql: SqlReader, id: number | null): Promise<Worksheet | null> {
  const [worksheet] = await sql.getAllAsync<Worksheet>(
    `${SELECT_WORKSHEETS} WHERE id = ? GROUP BY id`,
    [id],
  );
  return worksheet ?? null;
}

export async function deleteWorksheetRow(sql: Connection, id: number): Promise<void> {
  await sql.runAsync('DELETE FROM worksheets WHERE id = ?', [id]);
}

export async function readQuotaUsed(sql: SqlReader, month: Month): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    'SELECT count FROM pdf_quota WHERE month_key = ?',
    [month],
  );
  return row?.count ?? 0;
}

export async function spendQuota(sql: Connection, month: Month): Promise<void> {
  await sql.runAsync(
    'INSERT INTO pdf_quota (month_key, count) VALUES (?, 1) ON CONFLICT DO UPDATE SET count = count + 1',
    [month],
  );
}
