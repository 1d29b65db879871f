import { readCountedSubjects, type CountedLabel } from '@/application/labels/read-labels';
import {
  listSubjectTopics,
  type SubjectTopic,
} from '@/infrastructure/database/queries/question-search';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Language } from '@/shared/core/profile';

export interface StudyOverview {
  /** Only those that have questions. */
  subjects: CountedLabel[];
  topics: SubjectTopic[];
}

export async function readStudyOverview(
  sql: SqlReader,
  language: Language,
): Promise<StudyOverview> {
  const subjects = await readCountedSubjects(sql, language);
  return {
    subjects: subjects.filter(({ count }) => count > 0),
    topics: await listSubjectTopics(sql),
  };
}
