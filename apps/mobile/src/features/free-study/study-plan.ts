import { listIdsByLastTry } from '@/infrastructure/database/queries/study-order';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { shuffled } from '@/shared/core/lists';
import type { QuestionFilter } from '@/shared/core/question-filter';

/** What the student chose on the Free study screen. */
export interface StudyPlan {
  filter: QuestionFilter;
  /** How many questions to take, or `null` for all. */
  portion: number | null;
  isShuffled: boolean;
}

export async function listStudyIds(
  sql: SqlReader,
  { filter, portion, isShuffled }: StudyPlan,
): Promise<number[]> {
  const ids = await listIdsByLastTry(sql, filter);
  return (isShuffled ? shuffled(ids) : ids).slice(0, portion ?? ids.length);
}
