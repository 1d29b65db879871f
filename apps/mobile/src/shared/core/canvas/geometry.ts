export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** A part of a photo in fractions of its width and height, so that it is valid at any size. */
export type Region = Rect;

export const WHOLE_PHOTO: Region = { x: 0, y: 0, width: 1, height: 1 };

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function distanceBetween(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function midpointOf(from: Point, to: Point): Point {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** The factor by which `content` just fits inside `box`. */
export function scaleToFit(content: Size, box: Size): number {
  return Math.min(box.width / content.width, box.height / content.height);
}

export function regionOn(size: Size, region: Region): Rect {
  return {
    x: region.x * size.width,
    y: region.y * size.height,
    width: region.width * size.width,
    height: region.height * size.height,
  };
}

export function rectOf({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function turnedSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}
