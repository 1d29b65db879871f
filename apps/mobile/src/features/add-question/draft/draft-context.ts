import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { DraftState, DraftStore } from '@/application/draft/draft-store';
import type { RecordMap } from '@/application/draft/record-map';
import type { DraftPage, DraftPhoto, DraftQuestion } from '@/shared/core/draft/records';

export const DraftContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftContext);
  if (!store) throw new Error('useDraftStore needs a DraftProvider above it.');
  return store;
}

export function useDraft<Part>(select: (state: DraftState) => Part): Part {
  return useStore(useDraftStore().state, select);
}

export function useDraftQuestion(id: number | null): DraftQuestion | undefined {
  return useRecord(useDraftStore().questions, id);
}

export function useDraftPhoto(id: number | null): DraftPhoto | undefined {
  return useRecord(useDraftStore().photos, id);
}

export function useDraftPage(id: number | null): DraftPage | undefined {
  return useRecord(useDraftStore().pages, id);
}

/** `undefined` once the record has been removed. */
function useRecord<Value>(records: RecordMap<Value>, id: number | null): Value | undefined {
  const subscribe = useCallback(
    (listener: () => void) => (id === null ? () => undefined : records.subscribe(id, listener)),
    [records, id],
  );
  return useSyncExternalStore(subscribe, () => (id === null ? undefined : records.find(id)));
}
