/** What Solve takes from a subject's or a topic's row. */
import { listIdsByLastTry } from '@/infrastructure/database/queries/study-order';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { isCompleted, STAGES } from '@/shared/core/question';
import { EVERY_QUESTION, type QuestionFilter } from '@/shared/core/question-filter';
import type { Standing } from './standing';

/** About what fits one sitting. Solving again goes on with the next ones. */
const MAX_QUESTIONS = 20;

export const OPEN_STAGES = STAGES.filter((stage) => !isCompleted(stage));

export interface ProgressRow {
  standing: Standing;
  /** Finds the questions that the row opens. */
  filter: Partial<QuestionFilter>;
}

export function countToSolve({ open, total }: Standing): number {
  return Math.min(open > 0 ? open : total, MAX_QUESTIONS);
}

/** The row's open questions, or its closed ones if none is open, from the one tried longest ago. */
export async function listIdsToSolve(
  sql: SqlReader,
  { standing, filter }: ProgressRow,
): Promise<number[]> {
  const stages = standing.open > 0 ? OPEN_STAGES : [];
  const ids = await listIdsByLastTry(sql, { ...EVERY_QUESTION, ...filter, stages });
  return ids.slice(0, countToSolve(standing));
}
