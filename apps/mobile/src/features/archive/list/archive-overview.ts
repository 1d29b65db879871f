import { readLabels, type Labels } from '@/application/labels/read-labels';
import { countQuestions, findNewestQuestionId } from '@/infrastructure/database/questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Language } from '@/shared/core/profile';

interface ArchiveOverview extends Labels {
  total: number;
  newestId: number;
}

export async function readArchiveOverview(
  sql: SqlReader,
  language: Language,
): Promise<ArchiveOverview> {
  return {
    ...(await readLabels(sql, language)),
    total: await countQuestions(sql),
    newestId: await findNewestQuestionId(sql),
  };
}
