import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { DraftState, DraftStore } from '@/application/draft/draft-store';
import type { RecordMap } from '@/application/draft/record-map';
import type { DraftPage, DraftPhoto, DraftQuestion } from '@/shared/core/draft';

export const DraftContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftContext);
  if (!store) throw new Error('useDraftStore needs a DraftProvider above it.');
  return store;
}

export function useDraft<Part>(select: (state: DraftState) => Part): Part {
  return useStore(useDraftStore().state, select);
}

/** `undefined` once the question has been removed. */
export function useDraftQuestion(id: number | null): DraftQuestion | undefined {
  return useRecord(useDraftStore().questions, id);
}

/** A photo with its page, or `undefined` once it has been removed. */
export function useDraftPhoto(
  id: number | null,
): { photo: DraftPhoto; page: DraftPage } | undefined {
  const store = useDraftStore();
  const photo = useRecord(store.photos, id);
  const page = useRecord(store.pages, photo?.pageId ?? null);
  return photo && page && { photo, page };
}

function useRecord<Value>(records: RecordMap<Value>, id: number | null): Value | undefined {
  const subscribe = useCallback(
    (listener: () => void) => (id === null ? () => undefined : records.subscribe(id, listener)),
    [records, id],
  );
  return useSyncExternalStore(subscribe, () => (id === null ? undefined : records.find(id)));
}
