import { useState } from 'react';
import {
  movedOrFitted,
  pinched,
  type FingerPair,
  type Scene,
  type Viewport,
} from '@/shared/core/canvas/viewport';

export interface Zoom {
  viewport: Viewport;
  pinch: (from: FingerPair, to: FingerPair) => void;
}

/** Renders at every move, for a page with handles that must keep their size. Others use `useLiveZoom`. */
export function useZoom(scene: Scene): Zoom {
  const [moved, setMoved] = useState<Viewport | null>(null);
  const shown = (viewport: Viewport | null): Viewport => movedOrFitted(viewport, scene);

  return {
    viewport: shown(moved),
    pinch: (from, to) => setMoved((current) => pinched(shown(current), from, to, scene)),
  };
}
