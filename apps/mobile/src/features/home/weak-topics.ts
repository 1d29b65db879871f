import { readLabels } from '@/application/labels/read-labels';
import { OPEN_STAGES, type ProgressRow } from '@/application/progress/row-quiz';
import { standingOf } from '@/application/progress/standing';
import { listMostOpenTopics } from '@/infrastructure/database/queries/progress';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { nameOf } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';

const MAX_TOPICS = 3;
/** Fewer open questions than this say little about a topic. */
const MIN_OPEN_QUESTIONS = 3;

export interface WeakTopic extends ProgressRow {
  subjectId: number;
  /** The subject and the topic. */
  name: string;
}

export async function readWeakTopics(sql: SqlReader, language: Language): Promise<WeakTopic[]> {
  const { subjects, reasons } = await readLabels(sql, language);
  const groups = await listMostOpenTopics(sql, { minOpen: MIN_OPEN_QUESTIONS, limit: MAX_TOPICS });

  return groups.map((group) => ({
    subjectId: group.subjectId,
    name: [nameOf(subjects, group.subjectId), group.topic].join(' · '),
    standing: standingOf([group], reasons),
    filter: { subjectId: group.subjectId, topics: [group.topic], stages: OPEN_STAGES },
  }));
}
