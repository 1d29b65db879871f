import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { nextChange } from '@/shared/core/async/next-change';

/** After the fade, iOS still has to dismiss its modal. Android's goes at once. */
type Phase = 'open' | 'fading' | 'dismissing' | 'closed';

/** Opens and closes one sheet or dialog. */
export interface Overlay {
  phase: StoreApi<Phase>;
  open: () => void;
  /**
   * Resolves once the overlay has left the screen. Await it before opening a picker, the share
   * sheet, a dialog or another screen: iOS silently refuses those while a modal is still closing.
   */
  close: () => Promise<void>;
  /** For menu items: closes the overlay, then runs `chosen`. Ignored if it is already closing. */
  closeThen: (chosen: () => void) => void;
  onFadedOut: () => void;
  onDismissed: () => void;
}

export function useOverlay(): Overlay {
  const [overlay] = useState(createOverlay);
  return overlay;
}

export function createOverlay(): Overlay {
  const phase = createStore<Phase>(() => 'closed');

  function isClosing(): boolean {
    return phase.getState() === 'fading' || phase.getState() === 'dismissing';
  }

  function open(): void {
    // An overlay makes room only for a keyboard that comes up after it has opened.
    Keyboard.dismiss();
    phase.setState('open');
  }

  async function close(): Promise<void> {
    if (phase.getState() === 'open') phase.setState('fading');
    while (isClosing()) await nextChange(phase);
  }

  return {
    phase,
    open,
    close,
    closeThen(chosen) {
      if (!isClosing()) void close().then(chosen);
    },
    onFadedOut: () => phase.setState(Platform.OS === 'android' ? 'closed' : 'dismissing'),
    onDismissed: () => phase.setState('closed'),
  };
}
