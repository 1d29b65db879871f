import {
  clamp,
  distanceBetween,
  midpointOf,
  scaleToFit,
  type Point,
  type Rect,
  type Size,
} from './geometry';

const MAX_ZOOM = 5;

/** A page seen through a canvas. The page is measured in photo pixels, and the canvas in points. */
export interface Scene {
  canvasSize: Size;
  page: Rect;
  /** Points per photo pixel before any zoom. */
  fitScale: number;
}

/** Where the page lies in the canvas: `screen = page × scale + offset`. */
export interface Viewport extends Point {
  scale: number;
}

export type FingerPair = [Point, Point];

/** A scene that shows all of `content`, at least `inset` points from the canvas's edges. */
export function sceneAround(content: Rect, canvasSize: Size, inset: number): Scene {
  const fitScale = scaleToFit(content, {
    width: canvasSize.width - 2 * inset,
    height: canvasSize.height - 2 * inset,
  });
  const margin = inset / fitScale;
  const page = {
    x: content.x - margin,
    y: content.y - margin,
    width: content.width + 2 * margin,
    height: content.height + 2 * margin,
  };
  return { canvasSize, page, fitScale };
}

/** Unzoomed, at the top of the page. */
export function fitted(scene: Scene): Viewport {
  const { page, fitScale } = scene;
  return clampedToPage({ scale: fitScale, x: -page.x * fitScale, y: -page.y * fitScale }, scene);
}

/** Zooms by the fingers' spread and moves with their midpoint. */
export function pinched(
  viewport: Viewport,
  from: FingerPair,
  to: FingerPair,
  scene: Scene,
): Viewport {
  const spread = Math.max(1, distanceBetween(...to)) / Math.max(1, distanceBetween(...from));
  const scale = allowedScale(viewport.scale * spread, scene);
  const anchor = toPage(midpointOf(...from), viewport);
  const target = midpointOf(...to);
  return clampedToPage(
    { scale, x: target.x - anchor.x * scale, y: target.y - anchor.y * scale },
    scene,
  );
}

/** Moves the page with one finger. */
export function panned(viewport: Viewport, from: Point, to: Point, scene: Scene): Viewport {
  const { scale, x, y } = viewport;
  return clampedToPage({ scale, x: x + to.x - from.x, y: y + to.y - from.y }, scene);
}

export function clampedToPage(viewport: Viewport, scene: Scene): Viewport {
  const { page, canvasSize } = scene;
  const scale = allowedScale(viewport.scale, scene);

  function offsetAlong(
    offset: number,
    start: number,
    length: number,
    canvasLength: number,
  ): number {
    const offsetAtStart = -start * scale;
    const freeSpace = canvasLength - length * scale;
    return freeSpace >= 0
      ? offsetAtStart + freeSpace / 2
      : clamp(offset, offsetAtStart + freeSpace, offsetAtStart);
  }

  return {
    scale,
    x: offsetAlong(viewport.x, page.x, page.width, canvasSize.width),
    y: offsetAlong(viewport.y, page.y, page.height, canvasSize.height),
  };
}

function allowedScale(scale: number, { fitScale }: Scene): number {
  return clamp(scale, fitScale, fitScale * MAX_ZOOM);
}

export function toPage(point: Point, { scale, x, y }: Viewport): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function toScreen(rect: Rect, { scale, x, y }: Viewport): Rect {
  return {
    x: rect.x * scale + x,
    y: rect.y * scale + y,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}
