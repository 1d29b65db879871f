import type { Point } from '../../canvas/geometry';

/** A rectangle of pixels by its edges. `right` and `bottom` lie just outside it. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function widthOf({ left, right }: Box): number {
  return right - left;
}

export function heightOf({ top, bottom }: Box): number {
  return bottom - top;
}

export function centerOf({ left, top, right, bottom }: Box): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function holds({ left, top, right, bottom }: Box, { x, y }: Point): boolean {
  return x >= left && x < right && y >= top && y < bottom;
}

export function spans({ top, bottom }: Box, y: number): boolean {
  return y >= top && y <= bottom;
}

export function boxAround(boxes: Box[]): Box {
  const around = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    if (left < around.left) around.left = left;
    if (top < around.top) around.top = top;
    if (right > around.right) around.right = right;
    if (bottom > around.bottom) around.bottom = bottom;
  }
  return around;
}

/** Groups boxes from top to bottom. A blank of more than `gap` across them all starts a new group. */
export function groupByGaps<Item extends Box>(boxes: Item[], gap: number): Item[][] {
  const groups: Item[][] = [];
  let bottom = -Infinity;
  for (const box of [...boxes].sort((one, other) => one.top - other.top)) {
    if (box.top - bottom > gap) groups.push([]);
    groups.at(-1)?.push(box);
    bottom = Math.max(bottom, box.bottom);
  }
  return groups;
}

/** The boxes whose middle lies from `top` down to `bottom`. */
export function between<Item extends Box>(boxes: Item[], top = 0, bottom = Infinity): Item[] {
  return boxes.filter((box) => centerOf(box).y >= top && centerOf(box).y < bottom);
}
