/** A draft's questions follow the frames on its pages. */
import { MAX_DRAFT_QUESTIONS } from '@/shared/core/draft/draft';
import { groupPages, type FrameGroup, type PlacedFrame } from '@/shared/core/draft/frame-groups';
import {
  newDraftQuestion,
  partsOf,
  type DraftPage,
  type DraftPhoto,
  type DraftQuestion,
  type PageEdit,
  type PageFrame,
} from '@/shared/core/draft/records';
import type { App } from '../app';
import { batchFull, removePhoto, removeSolution, setQuestionIds } from './change-draft';
import { photoFrom, remakePhoto } from './change-photo';
import { orderedQuestions, questionPages, type DraftStore } from './draft-store';
import { queuePhotos } from './prepare-photos';

/** The questions that the draft would have after this edit. */
export function groupsAfter(store: DraftStore, pageId: number, { frames }: PageEdit): FrameGroup[] {
  const pages = questionPages(store).map((page) =>
    page.id === pageId ? { ...page, frames } : page,
  );
  return groupPages(pages);
}

function groupsOf(store: DraftStore): FrameGroup[] {
  return groupPages(questionPages(store));
}

function questionsNotIn(store: DraftStore, groups: FrameGroup[]): DraftQuestion[] {
  const ids = new Set(groups.map(({ lead }) => lead.frame.questionId));
  return orderedQuestions(store).filter(({ id }) => !ids.has(id));
}

export function questionsRemovedBy(
  store: DraftStore,
  pageId: number,
  edit: PageEdit,
): DraftQuestion[] {
  return questionsNotIn(store, groupsAfter(store, pageId, edit));
}

/** Each question follows its own frame, and a new frame becomes a question at its place in the reading order. */
export function editPage(app: App, store: DraftStore, pageId: number, edit: PageEdit): void {
  if (groupsAfter(store, pageId, edit).length > MAX_DRAFT_QUESTIONS) throw batchFull();
  const page = store.pages.get(pageId);
  const keptIds = edit.frames.map(({ questionId }) => questionId);
  // Left alone, a removed question's continuation on the next page would join another question.
  const orphans = page.frames
    .flatMap(({ questionId }) =>
      questionId === null || keptIds.includes(questionId) ? [] : framesOnlyOf(store, questionId),
    )
    .filter((placed) => placed.pageId > pageId);

  store.pages.put({ ...page, ...edit, pendingEdit: null, unstraightened: null });
  removeFrames(store, orphans);
  if (page.role === 'solution') cropSolution(app, store, pageId);
  followFrames(app, store);
}

export function removeQuestion(app: App, store: DraftStore, id: number): void {
  removeFrames(store, framesOnlyOf(store, id));
  followFrames(app, store);
}

/** A question's frames, without a passage that another question has too. */
export function framesOnlyOf(store: DraftStore, questionId: number): PlacedFrame[] {
  const groups = groupsOf(store);
  const own = groups.find(({ lead }) => lead.frame.questionId === questionId);
  const ofOthers = new Set(groups.filter((group) => group !== own).flatMap(({ parts }) => parts));
  return own?.parts.filter((placed) => !ofOthers.has(placed)) ?? [];
}

/** A page goes with its last frame, unless it is a whole page. */
export function removeFrames(store: DraftStore, removed: PlacedFrame[]): void {
  for (const { pageId, frame } of removed) {
    const page = store.pages.get(pageId);
    const frames = page.frames.filter((other) => other !== frame);
    if (frames.length > 0 || page.role === 'wholePage') store.pages.put({ ...page, frames });
    else store.pages.remove(pageId);
  }
}

/** Adds, recrops and removes questions until there is one for each group of frames. */
function followFrames(app: App, store: DraftStore): void {
  const groups = groupsOf(store);
  const removed = questionsNotIn(store, groups);
  const questionIds: number[] = [];
  const photos: DraftPhoto[] = [];

  for (const { lead, parts: frames } of groups) {
    const parts = frames.map(({ pageId, frame }) => ({
      pageId,
      quarterTurns: store.pages.get(pageId).quarterTurns,
      region: frame.region,
    }));
    const cut = { pageId: lead.pageId, parts };
    if (lead.frame.questionId === null) {
      const photo = photoFrom(store, { ...cut, look: store.state.getState().look });
      photos.push(photo);
      questionIds.push(addQuestionAt(store, lead, photo));
    } else {
      photos.push(...remakePhoto(store, lead.frame.questionId, 'photoId', cut));
      questionIds.push(lead.frame.questionId);
    }
  }

  setQuestionIds(store, questionIds);
  for (const question of removed) dropQuestion(store, question);
  queuePhotos(app, store, photos);
}

function changeFrames(
  store: DraftStore,
  page: DraftPage,
  change: (frame: PageFrame) => PageFrame,
): void {
  store.pages.put({ ...page, frames: page.frames.map(change) });
}

/** Its frame may stay, as a part of another question. */
function dropQuestion(store: DraftStore, { id, photoId }: DraftQuestion): void {
  const page = store.pages.find(store.photos.get(photoId).pageId);
  if (page)
    changeFrames(store, page, (frame) =>
      frame.questionId === id ? { ...frame, questionId: null } : frame,
    );
  removeSolution(store, id);
  store.questions.remove(id);
  removePhoto(store, photoId);
}

function addQuestionAt(store: DraftStore, lead: PlacedFrame, photo: DraftPhoto): number {
  const questionId = store.newId();
  changeFrames(store, store.pages.get(lead.pageId), (frame) =>
    frame === lead.frame ? { ...frame, questionId } : frame,
  );
  store.photos.put(photo);
  store.questions.put(newDraftQuestion(questionId, photo.id));
  return questionId;
}

function cropSolution(app: App, store: DraftStore, pageId: number): void {
  const parts = partsOf(store.pages.get(pageId));
  const question = orderedQuestions(store).find(
    ({ solutionId }) => solutionId !== null && store.photos.get(solutionId).pageId === pageId,
  );
  if (question) queuePhotos(app, store, remakePhoto(store, question.id, 'solutionId', { parts }));
}
