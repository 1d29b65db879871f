import { distanceBetween, type Point } from './geometry';
import type { FingerPair } from './viewport';

/** In points. Two fingers never land together, so the first may have moved this far in a pinch. */
const MAX_TRAVEL_BEFORE_PINCH = 24;
const MAX_TRAVEL_OF_TAP = 8;
const MAX_DISTANCE_BETWEEN_TAPS = 40;
/** From the end of one tap to the end of the next. */
export const MAX_MS_BETWEEN_TAPS = 400;
/** The fingers of a pinch land within this time of each other. The parts of a resting hand do not. */
const MAX_MS_BETWEEN_FINGERS = 150;

export interface Touch extends Point {
  id: number;
}

/** Points are in the canvas's coordinates. */
export interface TouchListener {
  /** Fingers can then only pinch. */
  isStylusOnly?: boolean;
  onStylusSeen?: () => void;
  onDragStart?: (point: Point) => void;
  onDragMove: (point: Point, from: Point) => void;
  onDragEnd?: (drag: { wasTap: boolean }) => void;
  /** A drag that had only just begun turned out to be a pinch, a palm or a gesture of the system. */
  onDragCancel?: () => void;
  onPinch: (from: FingerPair, to: FingerPair) => void;
  onPinchEnd?: () => void;
  /** Each of its taps is reported as a drag too. */
  onDoubleTap?: (point: Point) => void;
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

interface Finger {
  point: Point;
  landedAt: number;
}

interface Drag {
  id: number;
  isStylus: boolean;
  tip: Point;
  travel: number;
}

/** Sorts raw touches into drags, by one finger or a stylus, and pinches, by two fingers. */
export function createTouchTracker(firstListener: TouchListener): TouchTracker {
  const fingers = new Map<number, Finger>();
  let listener = firstListener;
  let drag: Drag | null = null;
  let firstTap: { point: Point; endedAt: number } | null = null;

  function isDragUnderWay(): boolean {
    return drag !== null && drag.travel > MAX_TRAVEL_BEFORE_PINCH;
  }

  function cancelDrag(): void {
    if (drag) listener.onDragCancel?.();
    drag = null;
  }

  function moveDrag(current: Drag, touch: Touch): void {
    drag = { ...current, tip: touch, travel: current.travel + distanceBetween(current.tip, touch) };
    listener.onDragMove(touch, current.tip);
  }

  function endDrag(): void {
    if (!drag) return;
    const wasTap = drag.travel <= MAX_TRAVEL_OF_TAP;
    listener.onDragEnd?.({ wasTap });
    if (wasTap) countTap(drag.tip);
    drag = null;
  }

  function countTap(point: Point): void {
    const isSecond =
      firstTap !== null &&
      Date.now() - firstTap.endedAt <= MAX_MS_BETWEEN_TAPS &&
      distanceBetween(firstTap.point, point) <= MAX_DISTANCE_BETWEEN_TAPS;
    firstTap = isSecond ? null : { point, endedAt: Date.now() };
    if (isSecond) listener.onDoubleTap?.(point);
  }

  function pinchingPair(): FingerPair | null {
    const [first, second] = fingers.values();
    return first && second ? [first.point, second.point] : null;
  }

  function removeFinger(id: number): void {
    if (fingers.delete(id) && fingers.size === 1) listener.onPinchEnd?.();
  }

  function removeAllFingers(): void {
    for (const id of fingers.keys()) removeFinger(id);
  }

  /** A touch that has lain alone for a while is the student's palm. */
  function forgetRestingTouch(): void {
    if (fingers.size > 1) return;
    for (const [id, { landedAt }] of fingers) {
      if (Date.now() - landedAt > MAX_MS_BETWEEN_FINGERS) removeFinger(id);
    }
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
        removeAllFingers();
        listener.onStylusSeen?.();
      } else {
        if (listener.isStylusOnly) forgetRestingTouch();
        fingers.set(touch.id, { point: touch, landedAt: Date.now() });
        if (fingers.size > 1 || listener.isStylusOnly) return;
      }
      drag = { id: touch.id, isStylus, tip: touch, travel: 0 };
      listener.onDragStart?.(touch);
    },

    move(touches) {
      const before = pinchingPair();
      for (const touch of touches) {
        const finger = fingers.get(touch.id);
        if (finger) finger.point = touch;
        if (touch.id === drag?.id) moveDrag(drag, touch);
      }
      const after = pinchingPair();
      if (before && after) listener.onPinch(before, after);
    },

    up({ id }) {
      removeFinger(id);
      if (id === drag?.id) endDrag();
    },

    cancel({ id }) {
      removeFinger(id);
      if (id !== drag?.id) return;
      if (isDragUnderWay()) endDrag();
      else cancelDrag();
    },

    reset() {
      removeAllFingers();
      endDrag();
    },
  };
}
