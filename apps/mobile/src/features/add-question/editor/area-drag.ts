import { clamp, type Point, type Region, type Size } from '@/shared/core/canvas/geometry';
import { isWholePhoto, movedRegion, regionBetween } from '@/shared/core/canvas/regions';

const HANDLE_REACH = 22;

/** One drag over the photo. Points are fractions of the photo. */
export interface AreaDrag {
  /** True if the drag draws a new area, false if it moves or resizes the selected one. */
  isNew: boolean;
  areaAt: (point: Point) => Region;
}

/** How far apart two spots of the photo are on screen, in points. */
export function distanceOnScreen(one: Point, other: Point, photoOnScreen: Size): number {
  return Math.hypot(
    (one.x - other.x) * photoOnScreen.width,
    (one.y - other.y) * photoOnScreen.height,
  );
}

type Edge = 'start' | 'end' | null;

/** The edge of a span that a finger at `at` holds. `size` is the photo's length on screen. */
function edgeAt(at: number, start: number, length: number, size: number): Edge {
  // In a small area the handles would overlap, so its middle is kept for moving.
  const reachInside = Math.min(HANDLE_REACH / size, length / 4);
  if (at <= start + reachInside) return 'start';
  return at >= start + length - reachInside ? 'end' : null;
}

function isWithinReach(
  { x, y, width, height }: Region,
  point: Point,
  photoOnScreen: Size,
): boolean {
  const nearest = { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) };
  return distanceOnScreen(point, nearest, photoOnScreen) <= HANDLE_REACH;
}

/** From a corner or an edge of the selected area a drag resizes it, from inside it moves it, and elsewhere it draws. */
export function dragFrom(
  start: Point,
  selected: Region | undefined,
  photoOnScreen: Size,
): AreaDrag {
  const drawing: AreaDrag = { isNew: true, areaAt: (point) => regionBetween(start, point) };
  if (!selected || !isWithinReach(selected, start, photoOnScreen)) return drawing;

  const { x, y, width, height } = selected;
  const held = {
    x: edgeAt(start.x, x, width, photoOnScreen.width),
    y: edgeAt(start.y, y, height, photoOnScreen.height),
  };
  const travelTo = (point: Point): Point => ({ x: point.x - start.x, y: point.y - start.y });
  const pulled = (corner: Point, edge: Edge, by: Point): Point => ({
    x: corner.x + (held.x === edge ? by.x : 0),
    y: corner.y + (held.y === edge ? by.y : 0),
  });

  if (held.x !== null || held.y !== null) {
    const end = { x: x + width, y: y + height };
    return {
      isNew: false,
      areaAt: (point) =>
        regionBetween(
          pulled(selected, 'start', travelTo(point)),
          pulled(end, 'end', travelTo(point)),
        ),
    };
  }
  if (isWholePhoto(selected)) return drawing;
  return { isNew: false, areaAt: (point) => movedRegion(selected, travelTo(point)) };
}
