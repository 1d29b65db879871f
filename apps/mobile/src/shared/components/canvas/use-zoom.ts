import { useState } from 'react';
import type { Point } from '@/shared/core/canvas/geometry';
import {
  fitted,
  clampedToPage,
  panned,
  pinched,
  type FingerPair,
  type Scene,
  type Viewport,
} from '@/shared/core/canvas/viewport';

export interface Zoom {
  viewport: Viewport;
  pinch: (from: FingerPair, to: FingerPair) => void;
  pan: (from: Point, to: Point) => void;
  fit: () => void;
}

export function useZoom(scene: Scene): Zoom {
  const [moved, setMoved] = useState<Viewport | null>(null);
  // The canvas can change size under a zoomed page.
  const shown = (viewport: Viewport | null): Viewport =>
    viewport ? clampedToPage(viewport, scene) : fitted(scene);

  return {
    viewport: shown(moved),
    pinch: (from, to) => setMoved((current) => pinched(shown(current), from, to, scene)),
    pan: (from, to) => setMoved((current) => panned(shown(current), from, to, scene)),
    fit: () => setMoved(null),
  };
}
