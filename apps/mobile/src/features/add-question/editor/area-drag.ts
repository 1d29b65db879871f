import type { Point, Region, Size } from '@/shared/core/canvas/geometry';
import { contains, isWholePhoto, movedRegion, regionBetween } from '@/shared/core/canvas/regions';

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

/** From a corner of the selected area a drag resizes it, from inside it moves it, and elsewhere it draws. */
export function dragFrom(
  start: Point,
  selected: Region | undefined,
  photoOnScreen: Size,
): AreaDrag {
  const drawing: AreaDrag = { isNew: true, areaAt: (point) => regionBetween(start, point) };
  if (!selected) return drawing;

  const { x, y, width, height } = selected;
  const centre = { x: x + width / 2, y: y + height / 2 };
  const corner = { x: start.x < centre.x ? x : x + width, y: start.y < centre.y ? y : y + height };
  const opposite = { x: 2 * centre.x - corner.x, y: 2 * centre.y - corner.y };
  const movedByDrag = (from: Point, point: Point): Point => ({
    x: from.x + point.x - start.x,
    y: from.y + point.y - start.y,
  });

  // In a small area the handles would overlap, so its middle is kept for moving.
  const reach = Math.min(HANDLE_REACH, distanceOnScreen(start, centre, photoOnScreen));
  if (distanceOnScreen(start, corner, photoOnScreen) <= reach) {
    return { isNew: false, areaAt: (point) => regionBetween(opposite, movedByDrag(corner, point)) };
  }
  if (contains(selected, start) && !isWholePhoto(selected)) {
    return {
      isNew: false,
      areaAt: (point) => movedRegion(selected, movedByDrag({ x: 0, y: 0 }, point)),
    };
  }
  return drawing;
}
