import { clamp } from '@/shared/core/canvas/geometry';
import { MAX_DRAFT_QUESTIONS, type DraftFields, type DraftLabels } from '@/shared/core/draft/draft';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { Failure } from '../errors/failure';
import { openIndexOf, type DraftStore } from './draft-store';
import { clearFailure } from './prepare-photos';

export function changeFields(
  store: DraftStore,
  fields: Partial<DraftLabels & Pick<DraftFields, 'source' | 'look'>>,
): void {
  store.state.setState({ ...fields, isTouched: true });
}

export function changeQuestion(
  store: DraftStore,
  id: number,
  fields: Partial<Omit<DraftQuestion, 'kind' | 'id'>>,
): void {
  store.questions.put({ ...store.questions.get(id), ...fields });
  store.state.setState({ isTouched: true });
}

export function openQuestion(store: DraftStore, id: number): void {
  store.state.setState({ openQuestionId: id });
}

/** The last question stays open. */
export function openQuestionAfter(store: DraftStore, id: number): void {
  const { questionIds } = store.state.getState();
  openQuestion(store, questionIds[questionIds.indexOf(id) + 1] ?? id);
}

/** If the open question is not among these, the one in its place opens. */
export function setQuestionIds(store: DraftStore, questionIds: number[]): void {
  store.state.setState((state) => {
    const openQuestionId =
      questionIds.find((id) => id === state.openQuestionId) ??
      questionIds[clamp(openIndexOf(state), 0, questionIds.length - 1)] ??
      null;
    return { questionIds, openQuestionId, isTouched: true };
  });
}

export function removeSolution(store: DraftStore, questionId: number): void {
  const { solutionId } = store.questions.get(questionId);
  if (solutionId === null) return;
  changeQuestion(store, questionId, { solutionId: null });
  store.pages.remove(store.photos.get(solutionId).pageId);
  removePhoto(store, solutionId);
}

export function removePhoto(store: DraftStore, id: number): void {
  clearFailure(store, id);
  store.photos.remove(id);
}

/** How many more photos the draft takes. */
export function roomLeft(store: DraftStore): number {
  const { questionIds, wholePageIds } = store.state.getState();
  return MAX_DRAFT_QUESTIONS - Math.max(questionIds.length, wholePageIds.length);
}

export function batchFull(): Failure {
  return new Failure('draft.batchFull', { values: { limit: MAX_DRAFT_QUESTIONS } });
}
