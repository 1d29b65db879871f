import { MAX_DRAFT_QUESTIONS, type DraftFields, type DraftQuestion } from '@/shared/core/draft';
import { Failure } from '../errors/failure';
import type { DraftStore } from './draft-store';
import { clearFailure } from './prepare-photos';

export function changeFields(
  store: DraftStore,
  fields: Partial<Pick<DraftFields, 'subject' | 'topic' | 'reasonId' | 'questionIds'>>,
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

export function removeQuestion(store: DraftStore, id: number): void {
  const question = store.questions.find(id);
  if (!question) return;

  const { questionIds } = store.state.getState();
  changeFields(store, { questionIds: questionIds.filter((other) => other !== id) });
  store.questions.remove(id);
  removePhoto(store, question.photoId);
  if (question.solutionId !== null) removePhoto(store, question.solutionId);
}

export function removeSolution(store: DraftStore, questionId: number): void {
  const { solutionId } = store.questions.get(questionId);
  if (solutionId === null) return;
  changeQuestion(store, questionId, { solutionId: null });
  removePhoto(store, solutionId);
}

/** A page goes with its last photo. */
export function removePhoto(store: DraftStore, id: number): void {
  const { pageId } = store.photos.get(id);
  clearFailure(store, id);
  store.photos.remove(id);
  if (!store.photos.all().some((photo) => photo.pageId === pageId)) store.pages.remove(pageId);
}

export function roomLeft(store: DraftStore): number {
  return MAX_DRAFT_QUESTIONS - store.state.getState().questionIds.length;
}

export function requireRoom(store: DraftStore, count: number): void {
  if (count > roomLeft(store)) {
    throw new Failure('draft.batchFull', { values: { limit: MAX_DRAFT_QUESTIONS } });
  }
}
