import type { Instant, Month } from '@/shared/core/days';
import type { Result } from '@/shared/core/question';
import type { Worksheet, WorksheetEntry } from '@/shared/core/worksheet';
import type { Connection, SqlReader } from '../ports/connection';
import { findQuestions } from './questions';

const SELECT_WORKSHEETS = `
  SELECT id, title, file_path AS filePath, created_at AS createdAt,
    COUNT(number) AS questionCount, COUNT(mark) AS markedCount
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

export async function listEntries(sql: SqlReader, worksheetId: number): Promise<WorksheetEntry[]> {
  const rows = await sql.getAllAsync<{
    number: number;
    questionId: number | null;
    mark: Result | null;
  }>(
    `SELECT number, question_id AS questionId, mark
     FROM worksheet_entries WHERE worksheet_id = ? ORDER BY number`,
    [worksheetId],
  );
  const questionIds = rows.flatMap(({ questionId }) => questionId ?? []);
  const questions = await findQuestions(sql, questionIds);
  return rows.map(({ number, questionId, mark }) => ({
    number,
    mark,
    question: questions.find(({ id }) => id === questionId) ?? null,
  }));
}

/** Returns false, and changes nothing, if the entry has a mark already. */
export async function markEntry(
  sql: Connection,
  worksheetId: number,
  number: number,
  mark: Result,
): Promise<boolean> {
  const { changes } = await sql.runAsync(
    'UPDATE worksheet_entries SET mark = ? WHERE worksheet_id = ? AND number = ? AND mark IS NULL',
    [mark, worksheetId, number],
  );
  return changes === 1;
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
