import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';

/** The questions picked in the archive. The order of picking is the order on the worksheet. */
export interface Selection {
  isSelecting: boolean;
  ids: number[];
  start: () => void;
  stop: () => void;
  /** Picks as many of the questions as there is room for, and returns whether that was all. */
  pick: (ids: number[]) => boolean;
  unpick: (id: number) => void;
}

export function createSelectionStore(): StoreApi<Selection> {
  return createStore<Selection>((set, get) => ({
    isSelecting: false,
    ids: [],
    start: () => set({ isSelecting: true }),
    stop: () => set({ isSelecting: false, ids: [] }),
    pick(ids) {
      const wanted = [...new Set([...get().ids, ...ids])];
      set({ isSelecting: true, ids: wanted.slice(0, MAX_WORKSHEET_QUESTIONS) });
      return wanted.length <= MAX_WORKSHEET_QUESTIONS;
    },
    unpick: (id) => set({ ids: get().ids.filter((other) => other !== id) }),
  }));
}

export const SelectionContext = createContext<StoreApi<Selection> | null>(null);

export function useSelection<Part>(select: (selection: Selection) => Part): Part {
  const store = use(SelectionContext);
  if (!store) throw new Error('useSelection needs an AppProvider above it.');
  return useStore(store, select);
}
