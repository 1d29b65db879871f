import { z } from 'zod';
import {
  draftKindOf,
  draftRecordSchema,
  photoTargetSchema,
  type Draft,
  type DraftFields,
  type DraftKind,
  type DraftRecord,
} from '@/shared/core/draft';
import { nameKey } from '@/shared/core/text';
import type { Connection, SqlReader } from '../ports/connection';
import { inList } from './conditions';

const idListSchema = z.array(z.number());

interface DraftRow extends Omit<DraftFields, 'questionIds' | 'pickTarget'> {
  questionIds: string;
  pickTarget: string | null;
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
       error_reason_id AS reasonId, question_ids AS questionIds, pick_target AS pickTarget
     FROM drafts LEFT JOIN subjects ON subjects.id = subject_id WHERE kind = ?`,
    [kind],
  );
  if (!row) return null;
  return {
    ...row,
    questionIds: idListSchema.parse(JSON.parse(row.questionIds)),
    pickTarget:
      row.pickTarget === null ? null : photoTargetSchema.parse(JSON.parse(row.pickTarget)),
  };
}

async function listDraftRecords(sql: SqlReader, kind: DraftKind): Promise<DraftRecord[]> {
  const rows = await sql.getAllAsync<{ content: string; reasonId: number | null }>(
    'SELECT content, error_reason_id AS reasonId FROM draft_records WHERE draft_kind = ?',
    [kind],
  );
  return rows.map(({ content, reasonId }) => {
    const record = draftRecordSchema.parse(JSON.parse(content));
    const hasOwnReason = record.kind === 'question' && record.reasonId !== 'shared';
    return hasOwnReason ? { ...record, reasonId } : record;
  });
}

export async function countDraftQuestions(sql: SqlReader): Promise<number> {
  return (await findDraftFields(sql, 'new'))?.questionIds.length ?? 0;
}

export async function insertDraft(sql: Connection, { fields, records }: Draft): Promise<void> {
  const kind = draftKindOf(fields.editedId);
  await upsertDraft(sql, fields);
  await updateDraftOrder(sql, kind, fields.questionIds);
  await upsertDraftRecords(sql, kind, records);
}

/** Writes every field but the order of the questions, which is long and seldom changes. */
export async function upsertDraft(
  sql: Connection,
  { editedId, subject, topic, reasonId, pickTarget }: DraftFields,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO drafts (kind, edited_id, subject, subject_id, topic, error_reason_id, pick_target)
     VALUES (?, ?, ?, (SELECT id FROM subjects WHERE name_key = ?), ?, ?, ?)
     ON CONFLICT DO UPDATE SET subject = excluded.subject, subject_id = excluded.subject_id,
       topic = excluded.topic, error_reason_id = excluded.error_reason_id,
       pick_target = excluded.pick_target`,
    [
      draftKindOf(editedId),
      editedId,
      subject,
      nameKey(subject),
      topic,
      reasonId,
      pickTarget && JSON.stringify(pickTarget),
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
  await sql.runAsync(
    `INSERT OR REPLACE INTO draft_records (draft_kind, id, error_reason_id, content)
     SELECT ?, value ->> 'id', NULLIF(value ->> 'reasonId', 'shared'), value FROM json_each(?)`,
    [kind, JSON.stringify(records)],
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
