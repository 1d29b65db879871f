import { distanceBetween, type Point } from './geometry';
import type { FingerPair } from './viewport';

/** In points. Two fingers never land together, so the first may have moved this far in a pinch. */
const MAX_TRAVEL_BEFORE_PINCH = 24;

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
  /** A drag that had only just begun turned out to be a pinch, a palm or a gesture of the system. */
  onDragCancel?: () => void;
  onPinch: (from: FingerPair, to: FingerPair) => void;
}

export interface TouchTracker {
  setListener: (listener: TouchListener) => void;
  down: (touch: Touch, isStylus: boolean) => void;
  move: (touches: Touch[]) => void;
  up: (touch: Touch) => void;
  cancel: (touch: Touch) => void;
  /** Call it when the gesture ends, in case the end of a touch was not reported. */
  reset: () => void;
}

interface Drag {
  id: number;
  isStylus: boolean;
  tip: Point;
  travel: number;
}

/** Sorts raw touches into drags, by one finger or a stylus, and pinches, by two fingers. */
export function createTouchTracker(firstListener: TouchListener): TouchTracker {
  const fingers = new Map<number, Point>();
  let listener = firstListener;
  let drag: Drag | null = null;

  function isDragUnderWay(): boolean {
    return drag !== null && drag.travel > MAX_TRAVEL_BEFORE_PINCH;
  }

  function cancelDrag(): void {
    if (drag) listener.onDragCancel?.();
    drag = null;
  }

  function moveDrag(current: Drag, touch: Touch): void {
    drag = { ...current, tip: touch, travel: current.travel + distanceBetween(current.tip, touch) };
    listener.onDragMove(touch);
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
      // Another touch while the stylus is down is the student's palm.
      if (drag?.isStylus) return;
      // A second finger in the middle of a stroke is an accidental touch.
      if (!isStylus && isDragUnderWay()) return;
      cancelDrag();

      if (isStylus) {
        fingers.clear();
        listener.onStylusSeen?.();
      } else {
        fingers.set(touch.id, touch);
        if (fingers.size > 1 || listener.isStylusOnly) return;
      }
      drag = { id: touch.id, isStylus, tip: touch, travel: 0 };
      listener.onDragStart(touch);
    },

    move(touches) {
      const before = pinchingPair();
      for (const touch of touches) {
        if (fingers.has(touch.id)) fingers.set(touch.id, touch);
        if (touch.id === drag?.id) moveDrag(drag, touch);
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
      if (id !== drag?.id) return;
      if (isDragUnderWay()) endDrag();
      else cancelDrag();
    },

    reset() {
      fingers.clear();
      endDrag();
    },
  };
}
