import { shallow } from 'zustand/shallow';
import type { Region } from '@/shared/core/canvas/geometry';
import {
  newDraftPhoto,
  newDraftQuestion,
  type DraftPhoto,
  type DraftQuestion,
} from '@/shared/core/draft';
import type { App } from '../app';
import {
  changeFields,
  changeQuestion,
  removePhoto,
  removeQuestion,
  requireRoom,
} from './change-draft';
import { orderedQuestions, type DraftStore } from './draft-store';
import { queuePhotos } from './prepare-photos';

export interface PageFrame extends Region {
  /** The draft question that it crops. A frame just drawn has none. */
  questionId?: number;
}

/** The frames and the covers are regions of the whole page, after it has been turned. */
export interface PageEdit {
  quarterTurns: number;
  frames: PageFrame[];
  covers: Region[];
}

export function readPageEdit(store: DraftStore, pageId: number): PageEdit {
  const { quarterTurns, covers } = store.pages.get(pageId);
  const frames = questionsOnPage(store, pageId).map(({ id, photoId }) => ({
    ...store.photos.get(photoId).frame,
    questionId: id,
  }));
  return { quarterTurns, frames, covers };
}

/** The page's questions that have no frame in this edit. */
export function questionsRemovedBy(
  store: DraftStore,
  pageId: number,
  { frames }: PageEdit,
): DraftQuestion[] {
  return questionsOnPage(store, pageId).filter(
    ({ id }) => !frames.some(({ questionId }) => questionId === id),
  );
}

/** Each question follows its own frame, and a new frame becomes a question beside the page's others. */
export function editPage(app: App, store: DraftStore, pageId: number, edit: PageEdit): void {
  const idsBefore = questionsOnPage(store, pageId).map(({ id }) => id);
  requireRoom(store, edit.frames.length - idsBefore.length);
  const removed = questionsRemovedBy(store, pageId, edit);
  const page = store.pages.get(pageId);
  const isTurned = edit.quarterTurns !== page.quarterTurns;
  store.pages.put({ ...page, quarterTurns: edit.quarterTurns, covers: edit.covers });

  const photos: DraftPhoto[] = [];
  const replacedPhotoIds: number[] = [];
  const added: DraftQuestion[] = [];
  for (const { questionId, ...frame } of edit.frames) {
    const question = questionId === undefined ? null : store.questions.get(questionId);
    if (question && !isTurned && shallow(frame, store.photos.get(question.photoId).frame)) continue;

    const photo = newDraftPhoto(store.newId(), pageId, frame);
    photos.push(photo);
    if (question) {
      replacedPhotoIds.push(question.photoId);
      changeQuestion(store, question.id, { photoId: photo.id });
    } else {
      added.push(newDraftQuestion(store.newId(), photo.id));
    }
  }

  queuePhotos(app, store, photos);
  insertAfter(store, idsBefore, added);
  for (const id of replacedPhotoIds) removePhoto(store, id);
  for (const { id } of removed) removeQuestion(store, id);
}

function insertAfter(store: DraftStore, earlierIds: number[], questions: DraftQuestion[]): void {
  const { questionIds } = store.state.getState();
  const index = questionIds.findLastIndex((id) => earlierIds.includes(id)) + 1;
  questions.forEach(store.questions.put);
  changeFields(store, {
    questionIds: questionIds.toSpliced(index, 0, ...questions.map(({ id }) => id)),
  });
}

function questionsOnPage(store: DraftStore, pageId: number): DraftQuestion[] {
  return orderedQuestions(store).filter(
    ({ photoId }) => store.photos.get(photoId).pageId === pageId,
  );
}
