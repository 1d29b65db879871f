import { useState } from 'react';
import { EVERY_QUESTION, type QuestionFilter } from '@/shared/core/question-filter';
import type { ArchiveOverview } from '../list/archive-overview';
import { withoutLostLabels } from './lost-labels';

/** The filter ends when a question is added, which it might hide. */
export function useArchiveFilter(
  overview: ArchiveOverview,
): [QuestionFilter, (filter: QuestionFilter) => void] {
  const [filter, setFilter] = useState(EVERY_QUESTION);
  const validFilter = withoutLostLabels(filter, overview);
  if (validFilter !== filter) setFilter(validFilter);

  const { newestId } = overview;
  const [previousNewestId, setPreviousNewestId] = useState(newestId);
  if (newestId !== previousNewestId) {
    setPreviousNewestId(newestId);
    // A new object, so that the grid scrolls up to the new question even if nothing was filtered.
    if (newestId > previousNewestId) setFilter({ ...EVERY_QUESTION });
  }

  return [validFilter, setFilter];
}
