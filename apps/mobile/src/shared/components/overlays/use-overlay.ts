import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';

type Phase = 'open' | 'leaving' | 'closed';

/** Opens and closes one sheet or dialog. */
export interface Overlay {
  phase: Phase;
  open: () => void;
  /**
   * Resolves once the overlay has left the screen. Await it before opening a picker, the share
   * sheet or another screen: iOS silently refuses those while a modal is still closing.
   */
  close: () => Promise<void>;
  /** For the choices of a menu: closes, and then does the first thing that was chosen. */
  closeThen: (chosen: () => void) => void;
  onFadedOut: () => void;
  onDismissed: () => void;
}

export function useOverlay(): Overlay {
  const [phase, setPhase] = useState<Phase>('closed');
  const isOnScreen = useRef(false);
  const waiting = useRef<(() => void)[]>([]);

  const controls = useMemo(() => {
    function open(): void {
      isOnScreen.current = true;
      setPhase('open');
    }

    async function close(): Promise<void> {
      if (!isOnScreen.current) return;
      setPhase((current) => (current === 'open' ? 'leaving' : current));
      await new Promise<void>((resolve) => waiting.current.push(resolve));
    }

    function closeThen(chosen: () => void): void {
      const isFirstChoice = waiting.current.length === 0;
      const closing = close();
      if (isFirstChoice) void closing.then(chosen);
    }

    function onFadedOut(): void {
      setPhase('closed');
      // Android's modal goes at once and reports no dismissal.
      if (Platform.OS === 'android') onDismissed();
    }

    function onDismissed(): void {
      isOnScreen.current = false;
      for (const resolve of waiting.current.splice(0)) resolve();
    }

    return { open, close, closeThen, onFadedOut, onDismissed };
  }, []);

  useEffect(() => controls.onDismissed, [controls]);

  return { phase, ...controls };
}
