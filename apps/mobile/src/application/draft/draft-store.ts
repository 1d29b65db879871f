import { createStore, type StoreApi } from 'zustand';
import { createSerialQueue, type SerialQueue } from '@/shared/core/async/serial-queue';
import {
  draftKindOf,
  type Draft,
  type DraftFields,
  type DraftKind,
} from '@/shared/core/draft/draft';
import type { DraftPage, DraftPhoto, DraftQuestion } from '@/shared/core/draft/records';
import type { App } from '../app';
import { createDraftWriter, type DraftWriter } from './draft-writer';
import { createRecordMap, type RecordMap } from './record-map';

export interface DraftState extends DraftFields {
  isTouched: boolean;
  /** Set once the draft has been saved or discarded, or its form has gone. */
  isClosed: boolean;
  /** How many picks or shots are still being copied into the draft. */
  addingCount: number;
  waitingCount: number;
  failedPhotoIds: number[];
  wholePageIds: number[];
}

/** An open draft. Every change to its state or its records is stored. */
export interface DraftStore {
  kind: DraftKind;
  state: StoreApi<DraftState>;
  pages: RecordMap<DraftPage>;
  photos: RecordMap<DraftPhoto>;
  questions: RecordMap<DraftQuestion>;
  newId: () => number;
  writer: DraftWriter;
  /** The ids of the photos to prepare, grouped so that each group needs one call to the scanner. */
  waitingGroups: number[][];
  /** A decoded page can take 200 MB, so pages are decoded one at a time. */
  decodeQueue: SerialQueue;
}

export function createDraftStore(app: App, { fields, records }: Draft): DraftStore {
  const kind = draftKindOf(fields.editedId);
  const storedPages = records.filter((record) => record.kind === 'page');
  const storedPhotos = records.filter((record) => record.kind === 'photo');
  let lastId = Math.max(0, ...records.map(({ id }) => id));

  const state = createStore<DraftState>(() => ({
    ...fields,
    // An interrupted pick reopens the form once, and not at every launch.
    pickTarget: null,
    // An edit that comes back from the picker may hold changes already.
    isTouched: fields.pickTarget !== null,
    isClosed: false,
    addingCount: 0,
    waitingCount: 0,
    wholePageIds: storedPages.filter(({ role }) => role === 'wholePage').map(({ id }) => id),
    failedPhotoIds: storedPhotos.filter(({ status }) => status === 'failed').map(({ id }) => id),
  }));
  const writer = createDraftWriter(app, kind, {
    fields: state.getState,
    records: () => [...store.pages.all(), ...store.photos.all(), ...store.questions.all()],
  });
  const store: DraftStore = {
    kind,
    state,
    pages: createRecordMap(storedPages, writer.onRecordChange),
    photos: createRecordMap(storedPhotos, writer.onRecordChange),
    questions: createRecordMap(
      records.filter((record) => record.kind === 'question'),
      writer.onRecordChange,
    ),
    newId: () => (lastId += 1),
    writer,
    waitingGroups: [],
    decodeQueue: createSerialQueue(),
  };
  state.subscribe(writer.onFieldsChange);
  return store;
}

export function hasUnsavedWork({
  editedId,
  isTouched,
  isClosed,
  addingCount,
  questionIds,
  wholePageIds,
  topic,
}: DraftState): boolean {
  if (isClosed) return false;
  if (addingCount > 0 || wholePageIds.length > 0) return true;
  return editedId === null ? questionIds.length > 0 || topic !== '' : isTouched;
}

export function orderedQuestions(store: DraftStore): DraftQuestion[] {
  return store.state.getState().questionIds.map(store.questions.get);
}

/** The pages that hold questions, in reading order. */
export function questionPages(store: DraftStore): DraftPage[] {
  return store.pages
    .all()
    .filter(({ role }) => role !== 'solution')
    .sort((one, other) => one.position - other.position);
}

/** -1 while the draft has no question. */
export function openIndexOf({ questionIds, openQuestionId }: DraftState): number {
  return openQuestionId === null ? -1 : questionIds.indexOf(openQuestionId);
}
