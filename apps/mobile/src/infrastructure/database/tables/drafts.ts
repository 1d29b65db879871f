import { z } from 'zod';
import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import {
  draftKindOf,
  draftSettingsSchema,
  type Draft,
  type DraftFields,
  type DraftKind,
  type DraftLabels,
} from '@/shared/core/draft/draft';
import { draftRecordSchema, type DraftRecord } from '@/shared/core/draft/records';
import { nameKey } from '@/shared/core/text';
import { inList } from '../conditions';

const idListSchema = z.array(z.number());

interface DraftRow extends DraftLabels {
  editedId: number | null;
  questionIds: string;
  settings: string;
}

interface RecordRow {
  content: string;
  reasonId: number | null;
  subject: string | null;
}

export async function findDraft(sql: SqlReader, kind: DraftKind): Promise<Draft | null> {
  const fields = await findDraftFields(sql, kind);
  return fields && { fields, records: await listDraftRecords(sql, kind) };
}

export async function findDraftFields(
  sql: SqlReader,
  kind: DraftKind,
): Promise<DraftFields | null> {
  const [row] = await sql.getAllAsync<DraftRow>(
    `SELECT edited_id AS editedId, COALESCE(subjects.name, subject) AS subject, topic,
       error_reason_id AS reasonId, question_ids AS questionIds, settings
     FROM drafts LEFT JOIN subjects ON subjects.id = subject_id WHERE kind = ?`,
    [kind],
  );
  if (!row) return null;
  const { questionIds, settings, ...fields } = row;
  return {
    ...fields,
    ...draftSettingsSchema.parse(JSON.parse(settings)),
    questionIds: idListSchema.parse(JSON.parse(questionIds)),
  };
}

async function listDraftRecords(sql: SqlReader, kind: DraftKind): Promise<DraftRecord[]> {
  const rows = await sql.getAllAsync<RecordRow>(
    `SELECT content, error_reason_id AS reasonId, subjects.name AS subject
     FROM draft_records LEFT JOIN subjects ON subjects.id = subject_id
     WHERE draft_kind = ? ORDER BY draft_records.id`,
    [kind],
  );
  return rows.map(({ content, reasonId, subject }) => {
    const record = draftRecordSchema.parse(JSON.parse(content));
    if (record.kind === 'photo') return record;
    if (record.kind === 'page') return { ...record, subject: subject ?? record.subject };
    return {
      ...record,
      subject: subject ?? record.subject,
      reasonId: record.reasonId === 'shared' ? 'shared' : reasonId,
    };
  });
}

export interface DraftCounts {
  questionCount: number;
  wholePageCount: number;
}

/** What waits to be saved. */
export async function countDraft(sql: SqlReader): Promise<DraftCounts> {
  const [counts] = await sql.getAllAsync<DraftCounts>(
    `SELECT json_array_length(question_ids) AS questionCount,
       (SELECT COUNT(*) FROM draft_records
        WHERE draft_kind = kind AND content ->> 'role' = 'wholePage') AS wholePageCount
     FROM drafts WHERE kind = 'new'`,
    [],
  );
  return counts ?? { questionCount: 0, wholePageCount: 0 };
}

/** Writes every field but the order of the questions, which is long and seldom changes. */
export async function upsertDraft(sql: Connection, fields: DraftFields): Promise<void> {
  const { editedId, subject, topic, reasonId } = fields;
  await sql.runAsync(
    `INSERT INTO drafts (kind, edited_id, subject, subject_id, topic, error_reason_id, settings)
     VALUES (?, ?, ?, (SELECT id FROM subjects WHERE name_key = ?), ?, ?, ?)
     ON CONFLICT DO UPDATE SET subject = excluded.subject, subject_id = excluded.subject_id,
       topic = excluded.topic, error_reason_id = excluded.error_reason_id,
       settings = excluded.settings`,
    [
      draftKindOf(editedId),
      editedId,
      subject,
      nameKey(subject),
      topic,
      reasonId,
      JSON.stringify(draftSettingsSchema.parse(fields)),
    ],
  );
}

export async function updateDraftOrder(
  sql: Connection,
  kind: DraftKind,
  questionIds: number[],
): Promise<void> {
  await sql.runAsync('UPDATE drafts SET question_ids = ? WHERE kind = ?', [
    JSON.stringify(questionIds),
    kind,
  ]);
}

/** One statement for all records, since each statement is a round trip to native code. */
export async function upsertDraftRecords(
  sql: Connection,
  kind: DraftKind,
  records: DraftRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record) => ({
    record,
    subjectKey: record.kind === 'photo' ? null : nameKey(record.subject ?? ''),
  }));
  await sql.runAsync(
    `INSERT OR REPLACE INTO draft_records (draft_kind, id, subject_id, error_reason_id, content)
     SELECT ?, value ->> '$.record.id',
       (SELECT subjects.id FROM subjects WHERE name_key = value ->> 'subjectKey'),
       NULLIF(value ->> '$.record.reasonId', 'shared'), value -> 'record'
     FROM json_each(?)`,
    [kind, JSON.stringify(rows)],
  );
}

export async function deleteDraftRecords(
  sql: Connection,
  kind: DraftKind,
  ids: number[],
): Promise<void> {
  if (ids.length === 0) return;
  const { text, values } = inList('id', ids);
  await sql.runAsync(`DELETE FROM draft_records WHERE draft_kind = ? AND ${text}`, [
    kind,
    ...values,
  ]);
}

/** Its records go with it. */
export async function deleteDraftRow(sql: Connection, kind: DraftKind): Promise<void> {
  await sql.runAsync('DELETE FROM drafts WHERE kind = ?', [kind]);
}
