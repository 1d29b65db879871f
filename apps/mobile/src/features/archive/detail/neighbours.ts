import type { QuestionList } from '@/application/questions/links';
import { searchQuestions } from '@/infrastructure/database/queries/question-search';
import { findQuestions } from '@/infrastructure/database/tables/questions';
import type { SqlReader } from '@/infrastructure/ports/connection';

/** The ids on either side of a question in a list. At an end of the list, that side is `null`. */
export interface Neighbours {
  previous: number | null;
  next: number | null;
}

/** A question that was solved or edited out of a filter still has its place there. */
export async function readNeighbours(
  sql: SqlReader,
  id: number,
  list: QuestionList,
): Promise<Neighbours> {
  if ('filter' in list) {
    const [newer] = await searchQuestions(sql, list.filter, 1, { newerThan: id });
    const [older] = await searchQuestions(sql, list.filter, 1, { olderThan: id });
    return { previous: newer?.id ?? null, next: older?.id ?? null };
  }

  const ids = (await findQuestions(sql, list.ids)).map((question) => question.id);
  const index = ids.indexOf(id);
  return { previous: ids[index - 1] ?? null, next: ids[index + 1] ?? null };
}
