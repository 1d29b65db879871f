import type { Point } from './geometry';
import type { FingerPair } from './viewport';

export interface Touch extends Point {
  id: number;
}

/** Points are in the canvas's coordinates. */
export interface TouchListener {
  /** Fingers can then only pinch. */
  isStylusOnly?: boolean;
  onStylusSeen?: () => void;
  onDragStart: (point: Point) => void;
  onDragMove: (point: Point) => void;
  onDragEnd?: () => void;
  /** The drag turned out to be the start of a pinch, or the system took the touch away. */
  onDragCancel?: () => void;
  onPinch: (from: FingerPair, to: FingerPair) => void;
}

export interface TouchTracker {
  setListener: (listener: TouchListener) => void;
  down: (touch: Touch, isStylus: boolean) => void;
  move: (touches: Touch[]) => void;
  up: (touch: Touch) => void;
  cancel: (touch: Touch) => void;
  /** No touch is left on the screen, whatever was reported. */
  reset: () => void;
}

/** Sorts raw touches into drags, by one finger or a stylus, and pinches, by two fingers. */
export function createTouchTracker(firstListener: TouchListener): TouchTracker {
  const fingers = new Map<number, Point>();
  let listener = firstListener;
  let drag: { id: number; isStylus: boolean } | null = null;

  function cancelDrag(): void {
    if (drag) listener.onDragCancel?.();
    drag = null;
  }

  function endDrag(): void {
    if (drag) listener.onDragEnd?.();
    drag = null;
  }

  function pinchingPair(): FingerPair | null {
    const [first, second] = fingers.values();
    return first && second ? [first, second] : null;
  }

  return {
    setListener(next) {
      listener = next;
    },

    down(touch, isStylus) {
      // Whatever lands while the stylus is down is the hand that holds it.
      if (drag?.isStylus) return;
      cancelDrag();

      if (isStylus) {
        fingers.clear();
        listener.onStylusSeen?.();
      } else {
        fingers.set(touch.id, touch);
        if (fingers.size > 1 || listener.isStylusOnly) return;
      }
      drag = { id: touch.id, isStylus };
      listener.onDragStart(touch);
    },

    move(touches) {
      const before = pinchingPair();
      for (const touch of touches) {
        if (fingers.has(touch.id)) fingers.set(touch.id, touch);
        if (touch.id === drag?.id) listener.onDragMove(touch);
      }
      const after = pinchingPair();
      if (before && after) listener.onPinch(before, after);
    },

    up({ id }) {
      fingers.delete(id);
      if (id === drag?.id) endDrag();
    },

    cancel({ id }) {
      fingers.delete(id);
      if (id === drag?.id) cancelDrag();
    },

    reset() {
      fingers.clear();
      endDrag();
    },
  };
}
