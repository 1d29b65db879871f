import { useState } from 'react';
import type { Labels } from '@/application/labels/read-labels';
import { EVERY_QUESTION, type QuestionFilter } from '@/infrastructure/database/question-search';
import { nameOf, type Label } from '@/shared/core/labels';

function isDeleted(id: number | null, labels: Label[]): boolean {
  return id !== null && nameOf(labels, id) === null;
}

/** A filter on a subject or reason that has since been deleted lapses, as no chip could end it. */
export function useArchiveFilter({
  subjects,
  reasons,
}: Labels): [QuestionFilter, (filter: QuestionFilter) => void] {
  const [filter, setFilter] = useState(EVERY_QUESTION);
  const hasLapsed =
    isDeleted(filter.subjectId, subjects) || filter.reasonIds.some((id) => isDeleted(id, reasons));
  return [hasLapsed ? EVERY_QUESTION : filter, setFilter];
}
