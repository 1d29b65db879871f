import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { findQuestionKeys, type QuestionKey } from '@/infrastructure/database/questions';
import { logAs } from '@/infrastructure/ports/error-log';
import type { App } from '../app';

interface PickedQuestion extends QuestionKey {
  /** Its place in the order of picking, from 1. A worksheet prints in this order. */
  number: number;
}

/** The questions picked in the archive. */
export interface Selection {
  isSelecting: boolean;
  /** By id, in the order of picking. */
  picked: ReadonlyMap<number, PickedQuestion>;
  start: () => void;
  stop: () => void;
  stopIfEmpty: () => void;
  /** A question that is picked already keeps its number. */
  pick: (questions: QuestionKey[]) => void;
  unpick: (ids: number[]) => void;
}

function numbered(questions: QuestionKey[]): Selection['picked'] {
  return new Map(
    questions.map(({ id, photoPath }, index) => [id, { id, photoPath, number: index + 1 }]),
  );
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
    pick(questions) {
      const { picked } = get();
      const added = questions.filter(({ id }) => !picked.has(id));
      set({ isSelecting: true, picked: numbered([...picked.values(), ...added]) });
    },
    unpick(ids) {
      const removed = new Set(ids);
      set({ picked: numbered([...get().picked.values()].filter(({ id }) => !removed.has(id))) });
    },
  }));
}

/**
 * After every write, unpicks the questions that were deleted or that an import replaced. Selecting
 * ends if that leaves none. Returns an unsubscribe function.
 */
export function keepSelectionValid(
  store: StoreApi<Selection>,
  { database, errorLog }: App,
): () => void {
  async function unpickMissing(): Promise<void> {
    const { picked, unpick, stopIfEmpty } = store.getState();
    if (picked.size === 0) return;

    const stored = await findQuestionKeys(database, [...picked.keys()]);
    const paths = new Map(stored.map(({ id, photoPath }) => [id, photoPath]));
    const missing = [...picked.values()].filter(({ id, photoPath }) => paths.get(id) !== photoPath);
    if (missing.length === 0) return;

    unpick(missing.map(({ id }) => id));
    stopIfEmpty();
  }

  return database.onChange(() => void unpickMissing().catch(logAs(errorLog, 'check selection')));
}

export const SelectionContext = createContext<StoreApi<Selection> | null>(null);

export function useSelection<Part>(select: (selection: Selection) => Part): Part {
  const store = use(SelectionContext);
  if (!store) throw new Error('useSelection needs an AppProvider above it.');
  return useStore(store, select);
}
