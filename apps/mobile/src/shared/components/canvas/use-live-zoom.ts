import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import type { Point } from '@/shared/core/canvas/geometry';
import {
  movedOrFitted,
  overlapWith,
  panned,
  pinched,
  zoomToggled,
  type FingerPair,
  type Scene,
  type Viewport,
} from '@/shared/core/canvas/viewport';

/** Shapes are drawn only as far as the canvas reaches, so a page that moves on shows bare paper. */
const MIN_DRAWN_FRACTION = 0.75;

export interface LiveZoom {
  /** Follows the fingers without a render. */
  live: Record<keyof Viewport, Animated.Value>;
  /** The viewport that the page was last rendered for. */
  drawn: Viewport;
  /** Where the page is now, for mapping a touch. */
  current: () => Viewport;
  pinch: (from: FingerPair, to: FingerPair) => void;
  pan: (from: Point, to: Point) => void;
  /** Renders the page where it is now. Call it when a pinch or pan ends. */
  redraw: () => void;
  /** Zooms in around a point, or back out. */
  toggle: (point: Point) => void;
  fit: () => void;
}

/** Zoom for a `ZoomedPage`. */
export function useLiveZoom(scene: Scene): LiveZoom {
  const moved = useRef<Viewport | null>(null);
  const [movedAtRedraw, setMovedAtRedraw] = useState<Viewport | null>(null);
  const drawn = movedOrFitted(movedAtRedraw, scene);
  const live = useNativeViewport(drawn);

  const current = (): Viewport => movedOrFitted(moved.current, scene);
  const redraw = (): void => setMovedAtRedraw(moved.current);

  function updateLive(): void {
    const { x, y, scale } = current();
    live.x.setValue(x);
    live.y.setValue(y);
    live.scale.setValue(scale);
  }

  function moveTo(viewport: Viewport | null): void {
    moved.current = viewport;
    updateLive();
    if (overlapWith(drawn, current(), scene.canvasSize) < MIN_DRAWN_FRACTION) redraw();
  }

  function jumpTo(viewport: Viewport | null): void {
    moveTo(viewport);
    redraw();
  }

  const onResize = useEffectEvent(updateLive);
  useLayoutEffect(() => onResize(), [scene.canvasSize.width, scene.canvasSize.height]);

  return {
    live,
    drawn,
    current,
    redraw,
    pinch: (from, to) => moveTo(pinched(current(), from, to, scene)),
    pan: (from, to) => moveTo(panned(current(), from, to, scene)),
    toggle: (point) => jumpTo(zoomToggled(current(), point, scene)),
    fit: () => jumpTo(null),
  };
}

function useNativeViewport(start: Viewport): LiveZoom['live'] {
  const [startScale] = useState(start.scale);
  const [live] = useState(() => ({
    x: new Animated.Value(start.x),
    y: new Animated.Value(start.y),
    scale: new Animated.Value(start.scale),
  }));

  // `setValue` renders its view, until one native animation has handed the view's whole transform
  // to the native driver. This one moves nothing.
  useEffect(() => {
    Animated.timing(live.scale, {
      toValue: startScale,
      duration: 0,
      useNativeDriver: true,
    }).start();
  }, [live, startScale]);

  return live;
}
