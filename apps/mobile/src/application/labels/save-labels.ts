import {
  deleteReasonRow,
  insertReason,
  updateReasonLabel,
} from '@/infrastructure/database/tables/error-reasons';
import {
  deleteSubjectRow,
  findOrAddSubject,
  replaceSubjectOfQuestions,
  updateSubjectName,
} from '@/infrastructure/database/tables/subjects';
import type { App } from '../app';

/** Renames the subject, or adds one if `id` is `null`. */
export function saveSubject(app: App, id: number | null, name: string): Promise<void> {
  return app.database.write(async (sql) => {
    if (id === null) await findOrAddSubject(sql, name, app.clock.now().toISOString());
    else await updateSubjectName(sql, id, name);
  });
}

export function deleteEmptySubject(app: App, id: number): Promise<void> {
  return app.database.write((sql) => deleteSubjectRow(sql, id));
}

/** Moves a subject's questions to another, and deletes it. */
export function mergeSubject(app: App, id: number, targetSubjectId: number): Promise<void> {
  return app.database.write(async (sql) => {
    await replaceSubjectOfQuestions(sql, id, targetSubjectId, app.clock.now().toISOString());
    await deleteSubjectRow(sql, id);
  });
}

/** Renames the reason, or adds one if `id` is `null`. */
export function saveReason(app: App, id: number | null, name: string): Promise<void> {
  return app.database.write(async (sql) => {
    if (id === null) await insertReason(sql, name);
    else await updateReasonLabel(sql, id, name);
  });
}

export function deleteReason(app: App, id: number): Promise<void> {
  return app.database.write((sql) => deleteReasonRow(sql, id));
}
