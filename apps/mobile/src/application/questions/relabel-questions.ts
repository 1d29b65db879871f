import { updateLabels, type LabelChanges } from '@/infrastructure/database/tables/question-labels';
import { findOrAddSubject } from '@/infrastructure/database/tables/subjects';
import type { App } from '../app';

export function relabelQuestions(app: App, ids: number[], changes: LabelChanges): Promise<void> {
  const now = app.clock.now().toISOString();
  return app.database.write((sql) => updateLabels(sql, ids, changes, now));
}

/** The subject is created if none has this name. */
export function moveToSubject(app: App, ids: number[], subject: string): Promise<void> {
  const now = app.clock.now().toISOString();
  return app.database.write(async (sql) => {
    const subjectId = await findOrAddSubject(sql, subject, now);
    await updateLabels(sql, ids, { subjectId }, now);
  });
}
