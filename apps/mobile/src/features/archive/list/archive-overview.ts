import { readLabels, type Labels } from '@/application/labels/read-labels';
import {
  listSources,
  listSubjectTopics,
  type SubjectTopic,
} from '@/infrastructure/database/queries/question-search';
import { countQuestions, findNewestQuestionId } from '@/infrastructure/database/tables/questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Language } from '@/shared/core/profile';

export interface ArchiveOverview extends Labels {
  topics: SubjectTopic[];
  sources: string[];
  total: number;
  newestId: number;
}

export async function readArchiveOverview(
  sql: SqlReader,
  language: Language,
): Promise<ArchiveOverview> {
  return {
    ...(await readLabels(sql, language)),
    topics: await listSubjectTopics(sql),
    sources: await listSources(sql),
    total: await countQuestions(sql),
    newestId: await findNewestQuestionId(sql),
  };
}
