import { countMatchesAmong } from '@/infrastructure/database/question-search';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { sumOf } from '@/shared/core/lists';
import type { QuestionFilter } from '@/shared/core/question-filter';
import type { Translate } from '@/shared/i18n/translate';

export interface SelectionSummary {
  subjectIds: number[];
  /** A line for each subject with its count, and one for the questions that the filter hides. */
  description: string;
}

export async function describeSelection(
  sql: SqlReader,
  ids: number[],
  filter: QuestionFilter,
  t: Translate,
): Promise<SelectionSummary> {
  const subjects = await countMatchesAmong(sql, ids, filter);
  const lines = subjects.map(({ name, count }) => `${name}: ${t('common.questions', { count })}`);
  const hiddenCount = sumOf(subjects.map(({ count, matchCount }) => count - matchCount));
  if (hiddenCount > 0) lines.push(t('archive.hiddenByFilter', { count: hiddenCount }));
  return { subjectIds: subjects.map(({ id }) => id), description: lines.join('\n') };
}
