import type { DraftLabels } from '@/shared/core/draft/draft';
import { hasProblem, type DraftQuestion } from '@/shared/core/draft/records';
import { isNoteTooLong, isTooLong, nameKey, normalizeText, TEXT_LIMITS } from '@/shared/core/text';
import { orderedQuestions, type DraftStore } from './draft-store';
import { subjectOfPage } from './whole-pages';

/** A question's own labels, and the defaults for those that it lacks. */
export function labelsOf(store: DraftStore, question: DraftQuestion): DraftLabels {
  const defaults = store.state.getState();
  const { pageId } = store.photos.get(question.photoId);
  const subject = question.subject ?? subjectOfPage(store, pageId) ?? defaults.subject;
  // The default topic belongs to the default subject.
  const isOtherSubject = defaults.subject !== '' && nameKey(subject) !== nameKey(defaults.subject);

  return {
    subject,
    topic: question.topic ?? (isOtherSubject ? '' : defaults.topic),
    reasonId: question.reasonId === 'shared' ? defaults.reasonId : question.reasonId,
  };
}

export type QuestionProblem = 'noSubject' | 'subject' | 'topic' | 'source' | 'answer' | 'note';

/** What keeps a question from being saved: that it has no subject, or the text that is too long. */
export function problemOf(store: DraftStore, question: DraftQuestion): QuestionProblem | null {
  // It is left out of the save anyway.
  if (hasProblem(store.photos.get(question.photoId), 'unreadable')) return null;

  const { subject, topic } = labelsOf(store, question);
  if (normalizeText(subject) === '') return 'noSubject';
  if (isTooLong(subject, TEXT_LIMITS.subject)) return 'subject';
  if (isTooLong(topic, TEXT_LIMITS.topic)) return 'topic';
  if (isTooLong(store.state.getState().source, TEXT_LIMITS.source)) return 'source';
  if (isTooLong(question.answer, TEXT_LIMITS.answer)) return 'answer';
  return isNoteTooLong(question.note) ? 'note' : null;
}

export function findQuestionWithProblem(store: DraftStore): DraftQuestion | undefined {
  return orderedQuestions(store).find((question) => problemOf(store, question) !== null);
}
