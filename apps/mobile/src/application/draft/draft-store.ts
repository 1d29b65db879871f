import { createStore, type StoreApi } from 'zustand';
import { createSerialQueue, type SerialQueue } from '@/shared/core/async/serial-queue';
import {
  draftKindOf,
  type Draft,
  type DraftFields,
  type DraftKind,
  type DraftPage,
  type DraftPhoto,
  type DraftQuestion,
} from '@/shared/core/draft';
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
  /** The ids of the photos to prepare, with one entry for each page. */
  waitingGroups: number[][];
  /** A decoded page can take 200 MB, so pages are decoded one at a time. */
  decodeQueue: SerialQueue;
}

export function createDraftStore(app: App, { fields, records }: Draft): DraftStore {
  const kind = draftKindOf(fields.editedId);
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
    failedPhotoIds: storedPhotos.filter(({ status }) => status === 'failed').map(({ id }) => id),
  }));
  const writer = createDraftWriter(app, kind, {
    fields: state.getState,
    records: () => [...store.pages.all(), ...store.photos.all(), ...store.questions.all()],
  });
  const store: DraftStore = {
    kind,
    state,
    pages: createRecordMap(
      records.filter((record) => record.kind === 'page'),
      writer.onRecordChange,
    ),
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
  topic,
}: DraftState): boolean {
  if (isClosed) return false;
  if (addingCount > 0) return true;
  return editedId === null ? questionIds.length > 0 || topic !== '' : isTouched;
}

export function orderedQuestions(store: DraftStore): DraftQuestion[] {
  return store.state.getState().questionIds.map(store.questions.get);
}
