import { createStore, useStore, type StoreApi } from 'zustand';
import { findDeletedIds } from '@/infrastructure/database/tables/questions';
import { logAs } from '@/infrastructure/ports/error-log';
import { useApp, type App } from '../app';

/** The questions picked in the archive. */
export interface Selection {
  isSelecting: boolean;
  /** Each id with its place in the order of picking, from 1. Worksheets and quizzes keep this order. */
  picked: ReadonlyMap<number, number>;
  start: () => void;
  stop: () => void;
  stopIfEmpty: () => void;
  /** A question that is picked already keeps its number. */
  pick: (ids: number[]) => void;
  unpick: (ids: number[]) => void;
}

function numbered(ids: number[]): Selection['picked'] {
  return new Map(ids.map((id, index) => [id, index + 1]));
}

export function createSelectionStore(): StoreApi<Selection> {
  return createStore<Selection>((set, get) => ({
    isSelecting: false,
    picked: new Map(),
    start: () => set({ isSelecting: true }),
    stop: () => set({ isSelecting: false, picked: new Map() }),
    stopIfEmpty() {
      if (get().picked.size === 0) set({ isSelecting: false });
    },
    pick(ids) {
      const { picked } = get();
      const added = ids.filter((id) => !picked.has(id));
      set({ isSelecting: true, picked: numbered([...picked.keys(), ...added]) });
    },
    unpick(ids) {
      const removed = new Set(ids);
      set({ picked: numbered([...get().picked.keys()].filter((id) => !removed.has(id))) });
    },
  }));
}

/**
 * After every write, unpicks the questions that were deleted. Selecting ends if that leaves none.
 * Returns an unsubscribe function.
 */
export function keepSelectionValid({ selection, database, errorLog }: App): () => void {
  async function unpickDeleted(): Promise<void> {
    const { picked, unpick, stopIfEmpty } = selection.getState();
    if (picked.size === 0) return;

    const deletedIds = await findDeletedIds(database, [...picked.keys()]);
    if (deletedIds.length === 0) return;

    unpick(deletedIds);
    stopIfEmpty();
  }

  return database.onChange(() => void unpickDeleted().catch(logAs(errorLog, 'check selection')));
}

export function useSelection<Part>(select: (selection: Selection) => Part): Part {
  return useStore(useApp().selection, select);
}
