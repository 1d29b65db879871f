import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Draft } from './draft';
import type { DraftStore } from './draft-store';

export const DraftContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftContext);
  if (!store) throw new Error('useDraftStore needs a DraftLayout above it.');
  return store;
}

export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  return useStore(useDraftStore().state, select);
}
