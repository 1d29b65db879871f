import { createContext, use, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createOverlay, type Overlay } from '../overlays/use-overlay';

interface QueuedDialog {
  id: number;
  overlay: Overlay;
  content: ReactNode;
}

/** Every dialog of the app waits here. `DialogHost` draws the first. */
export interface DialogQueue {
  dialogs: QueuedDialog[];
  /** Returns a function that closes the dialog, and resolves once it has left the screen. */
  add: (render: (overlay: Overlay) => ReactNode) => () => Promise<void>;
}

export function createDialogQueue(): StoreApi<DialogQueue> {
  let lastId = 0;

  return createStore<DialogQueue>((set, get) => ({
    dialogs: [],
    add(render) {
      lastId += 1;
      const overlay = createOverlay();
      const dialog = { id: lastId, overlay, content: render(overlay) };
      set({ dialogs: [...get().dialogs, dialog] });

      return async () => {
        await overlay.close();
        set({ dialogs: get().dialogs.filter((other) => other !== dialog) });
      };
    },
  }));
}

export const DialogQueueContext = createContext<StoreApi<DialogQueue> | null>(null);

export function useDialogQueue<Part>(select: (queue: DialogQueue) => Part): Part {
  const store = use(DialogQueueContext);
  if (!store) throw new Error('A dialog needs a DialogQueueContext above it.');
  return useStore(store, select);
}
