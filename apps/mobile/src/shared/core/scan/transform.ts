import type { Point, Rect, Size } from '../canvas/geometry';

/** A perspective transform: a 3 × 3 matrix, row by row. */
export type Transform = [number, number, number, number, number, number, number, number, number];

export const IDENTITY: Transform = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** Turns fractions of a picture 90° clockwise. */
const QUARTER_TURN: Transform = [0, -1, 1, 1, 0, 0, 0, 0, 1];

export function turning(quarterTurns: number): Transform {
  return chain(...Array.from({ length: quarterTurns }, () => QUARTER_TURN));
}

/** From fractions of a rectangle to the coordinates that it is given in. */
export function fromFractionsOf({ x = 0, y = 0, width, height }: Size & Partial<Point>): Transform {
  return [width, 0, x, 0, height, y, 0, 0, 1];
}

export function toFractionsOf(rect: Size & Partial<Point>): Transform {
  return inverseOf(fromFractionsOf(rect));
}

/** One transform that applies these from first to last. */
export function chain(...transforms: Transform[]): Transform {
  return transforms.reduce(followedBy, IDENTITY);
}

function followedBy([a, b, c, d, e, f, g, h, i]: Transform, next: Transform): Transform {
  const row = (x: number, y: number, z: number): [number, number, number] => [
    x * a + y * d + z * g,
    x * b + y * e + z * h,
    x * c + y * f + z * i,
  ];
  return [
    ...row(next[0], next[1], next[2]),
    ...row(next[3], next[4], next[5]),
    ...row(next[6], next[7], next[8]),
  ];
}

export function inverseOf([a, b, c, d, e, f, g, h, i]: Transform): Transform {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return [
    (e * i - f * h) / determinant,
    (c * h - b * i) / determinant,
    (b * f - c * e) / determinant,
    (f * g - d * i) / determinant,
    (a * i - c * g) / determinant,
    (c * d - a * f) / determinant,
    (d * h - e * g) / determinant,
    (b * g - a * h) / determinant,
    (a * e - b * d) / determinant,
  ];
}

export function transformPoint([a, b, c, d, e, f, g, h, i]: Transform, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

/** The upright rectangle around a transformed one. */
export function transformRect(transform: Transform, { x, y, width, height }: Rect): Rect {
  const corners = [
    { x, y },
    { x: x + width, y },
    { x, y: y + height },
    { x: x + width, y: y + height },
  ].map((corner) => transformPoint(transform, corner));
  const xs = corners.map((corner) => corner.x);
  const ys = corners.map((corner) => corner.y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { x: left, y: top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}
