import { topicNamesIn } from '@/application/questions/filter-options';
import { nameOf } from '@/shared/core/labels';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { nameKey } from '@/shared/core/text';
import type { ArchiveOverview } from '../list/archive-overview';

/**
 * Drops the labels that no chip could turn off: a deleted subject or reason, a source that no
 * question has, and a topic that the filter's subject lacks. With none, it returns `filter` itself.
 */
export function withoutLostLabels(
  filter: QuestionFilter,
  archive: ArchiveOverview,
): QuestionFilter {
  const subjectId = nameOf(archive.subjects, filter.subjectId) === null ? null : filter.subjectId;
  const reasonIds = filter.reasonIds.filter(
    (id) => id === null || nameOf(archive.reasons, id) !== null,
  );
  const sources = filter.sources.filter((key) =>
    archive.sources.some((name) => nameKey(name) === key),
  );
  const topics = filter.topics.filter((key) =>
    topicNamesIn(archive.topics, subjectId).some((name) => (name && nameKey(name)) === key),
  );

  const isUnchanged =
    subjectId === filter.subjectId &&
    reasonIds.length === filter.reasonIds.length &&
    sources.length === filter.sources.length &&
    topics.length === filter.topics.length;
  return isUnchanged ? filter : { ...filter, subjectId, reasonIds, sources, topics };
}
