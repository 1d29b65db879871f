import { clamp, WHOLE_PHOTO, type Point, type Region } from './geometry';

/** The region between two corners, clamped to the photo. */
export function regionBetween(one: Point, other: Point): Region {
  const left = clamp(Math.min(one.x, other.x), 0, 1);
  const top = clamp(Math.min(one.y, other.y), 0, 1);
  const right = clamp(Math.max(one.x, other.x), 0, 1);
  const bottom = clamp(Math.max(one.y, other.y), 0, 1);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Stops at the photo's edge, and keeps its size. */
export function movedRegion(region: Region, by: Point): Region {
  return {
    ...region,
    x: clamp(region.x + by.x, 0, 1 - region.width),
    y: clamp(region.y + by.y, 0, 1 - region.height),
  };
}

export function contains({ x, y, width, height }: Region, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function isWholePhoto({ width, height }: Region): boolean {
  return width === WHOLE_PHOTO.width && height === WHOLE_PHOTO.height;
}

/** The parts of a page's covers that lie in a frame, as regions of the photo cropped from it. */
export function coversWithin(frame: Region, covers: Region[]): Region[] {
  const inFrame = (x: number, y: number): Point => ({
    x: (x - frame.x) / frame.width,
    y: (y - frame.y) / frame.height,
  });
  return covers
    .map(({ x, y, width, height }) => regionBetween(inFrame(x, y), inFrame(x + width, y + height)))
    .filter(({ width, height }) => width > 0 && height > 0);
}
