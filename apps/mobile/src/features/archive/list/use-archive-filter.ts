import { useState } from 'react';
import type { Labels } from '@/application/labels/read-labels';
import { nameOf, type Label } from '@/shared/core/labels';
import { EVERY_QUESTION, type QuestionFilter } from '@/shared/core/question-filter';

function isDeleted(id: number | null, labels: Label[]): boolean {
  return id !== null && nameOf(labels, id) === null;
}

/**
 * The filter ends when a question is added, which it might hide, and when its subject or reason is
 * deleted, since no chip could end it then.
 */
export function useArchiveFilter(
  { subjects, reasons }: Labels,
  newestId: number,
): [QuestionFilter, (filter: QuestionFilter) => void] {
  const [filter, setFilter] = useState(EVERY_QUESTION);
  const [previousNewestId, setPreviousNewestId] = useState(newestId);
  if (newestId !== previousNewestId) {
    setPreviousNewestId(newestId);
    // A new object, so that the grid scrolls up to the new question even if nothing was filtered.
    if (newestId > previousNewestId) setFilter({ ...EVERY_QUESTION });
  }

  const hasLapsed =
    isDeleted(filter.subjectId, subjects) || filter.reasonIds.some((id) => isDeleted(id, reasons));
  return [hasLapsed ? EVERY_QUESTION : filter, setFilter];
}
