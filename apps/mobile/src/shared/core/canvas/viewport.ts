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
const DOUBLE_TAP_ZOOM = 2;
/** Two fingers that only scroll still zoom a little. */
const MIN_NOTICED_ZOOM = 1.2;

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

/** Where the student moved the page, if she has. The canvas may have changed size since. */
export function movedOrFitted(moved: Viewport | null, scene: Scene): Viewport {
  return moved ? clampedToPage(moved, scene) : fitted(scene);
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
  return placed(toPage(midpointOf(...from), viewport), midpointOf(...to), scale, scene);
}

/** Moves the page with one finger. */
export function panned(viewport: Viewport, from: Point, to: Point, scene: Scene): Viewport {
  const { scale, x, y } = viewport;
  return clampedToPage({ scale, x: x + to.x - from.x, y: y + to.y - from.y }, scene);
}

/** Zooms in around a point, or back out if the page is zoomed. */
export function zoomToggled(viewport: Viewport, point: Point, scene: Scene): Viewport {
  const isZoomed = viewport.scale >= scene.fitScale * MIN_NOTICED_ZOOM;
  const scale = isZoomed ? scene.fitScale : scene.fitScale * DOUBLE_TAP_ZOOM;
  return placed(toPage(point, viewport), point, scale, scene);
}

/** Puts a point of the page at a point of the canvas, as nearly as the page's edges allow. */
function placed(anchor: Point, target: Point, scale: number, scene: Scene): Viewport {
  return clampedToPage(
    { scale, x: target.x - anchor.x * scale, y: target.y - anchor.y * scale },
    scene,
  );
}

/** How many points of the page lie below the canvas. */
export function heightBelow(viewport: Viewport, { page, canvasSize }: Scene): number {
  const { y, height } = toScreen(page, viewport);
  return Math.round(y + height - canvasSize.height);
}

/** The fraction of the canvas that shows, at `viewport`, what it also showed at `earlier`. */
export function overlapWith(earlier: Viewport, viewport: Viewport, canvasSize: Size): number {
  const { width, height } = canvasSize;
  const seen = {
    ...toPage({ x: 0, y: 0 }, earlier),
    width: width / earlier.scale,
    height: height / earlier.scale,
  };
  const now = toScreen(seen, viewport);
  const sharedWidth = clamp(now.x + now.width, 0, width) - clamp(now.x, 0, width);
  const sharedHeight = clamp(now.y + now.height, 0, height) - clamp(now.y, 0, height);
  return (sharedWidth * sharedHeight) / (width * height);
}

function clampedToPage(viewport: Viewport, scene: Scene): Viewport {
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
