import { createStore, type StoreApi } from 'zustand';
import type { App } from '@/application/app';
import { discardFiles } from '@/application/files/stored-files';
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import {
  MAX_DRAFT_QUESTIONS,
  type Draft,
  type DraftItem,
  type DraftPhoto,
  type PhotoEdit,
  type PhotoTarget,
} from './draft';
import {
  requireRoom,
  withItemChanged,
  withPhotoEdited,
  withPhotosAdded,
  withPhotosReplaced,
} from './draft-changes';
import { whileNoted } from './interrupted-pick';
import { prepareNextPhotos } from './prepare-photos';

export interface DraftStore {
  state: StoreApi<Draft>;
  change: (fields: Partial<Draft>) => void;
  changeItem: (key: number, fields: Partial<DraftItem>) => void;
  removeItem: (key: number) => void;
  addPhotos: (target: PhotoTarget, uris: string[]) => void;
  /** Resolves with whether any photo was picked. */
  pickPhotos: (target: PhotoTarget) => Promise<boolean>;
  editPhoto: (key: number, edits: PhotoEdit[]) => void;
  retryPhoto: (photo: DraftPhoto) => void;
  /** Resolves once no photo is waiting to be prepared. */
  prepare: () => Promise<void>;
  /** Stops preparing, and deletes the draft's temporary files. */
  close: () => Promise<void>;
}

export function createDraftStore(app: App, initial: Draft): DraftStore {
  const state = createStore(() => initial);
  const items = (): DraftItem[] => state.getState().items;
  // A decoded photo can take 200 MB, so only one is ever being prepared.
  const enqueue = createSerialQueue();
  const temporaryUris = new Set<string>();
  let isPicking = false;
  let isClosed = false;

  function change(fields: Partial<Draft>): void {
    state.setState({ ...fields, isTouched: true });
  }

  function changePhotos(next: DraftItem[]): void {
    change({ items: next });
    void prepare();
  }

  function prepare(): Promise<void> {
    return enqueue(async () => {
      while (!isClosed) {
        const prepared = await prepareNextPhotos(app, state.getState());
        if (prepared.size === 0) return;
        for (const { picture } of prepared.values()) {
          if (picture) temporaryUris.add(picture.uri);
        }
        state.setState({ items: withPhotosReplaced(items(), prepared) });
      }
    });
  }

  function addPhotos(target: PhotoTarget, uris: string[]): void {
    for (const uri of uris) temporaryUris.add(uri);
    if (uris.length > 0) changePhotos(withPhotosAdded(items(), target, uris));
  }

  async function pickPhotos(target: PhotoTarget): Promise<boolean> {
    if (target.slot === 'new') requireRoom(items(), 1);
    const limit = target.slot === 'new' ? MAX_DRAFT_QUESTIONS - items().length : 1;
    isPicking = true;
    try {
      const uris = await whileNoted(app, { draft: state.getState(), target }, () =>
        app.photoPicker.pick(limit),
      );
      addPhotos(target, uris);
      return uris.length > 0;
    } finally {
      isPicking = false;
    }
  }

  async function close(): Promise<void> {
    isClosed = true;
    // A form that closes behind the picker was closed by Android, and comes back for its files.
    if (!isPicking) await enqueue(() => discardFiles(app, [...temporaryUris]));
  }

  return {
    state,
    change,
    changeItem: (key, fields) => change({ items: withItemChanged(items(), key, fields) }),
    removeItem: (key) => change({ items: items().filter((item) => item.key !== key) }),
    addPhotos,
    pickPhotos,
    editPhoto: (key, edits) => changePhotos(withPhotoEdited(items(), key, edits)),
    retryPhoto: (photo) =>
      changePhotos(withPhotosReplaced(items(), new Map([[photo, { ...photo, problem: null }]]))),
    prepare,
    close,
  };
}
