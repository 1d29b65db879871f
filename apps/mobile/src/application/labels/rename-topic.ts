import { searchQuestionIds } from '@/infrastructure/database/queries/question-search';
import { updateLabels } from '@/infrastructure/database/tables/question-labels';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { normalizeText } from '@/shared/core/text';
import type { App } from '../app';

/** Renames a topic within its subject. Under the name of another of its topics, the two become one. */
export function renameTopic(
  app: App,
  subjectId: number,
  topic: string,
  name: string,
): Promise<void> {
  const now = app.clock.now().toISOString();
  return app.database.write(async (sql) => {
    const ids = await searchQuestionIds(sql, { ...EVERY_QUESTION, subjectId, topics: [topic] });
    await updateLabels(sql, ids, { topic: normalizeText(name) }, now);
  });
}
