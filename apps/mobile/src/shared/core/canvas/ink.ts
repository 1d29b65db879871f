import { clamp, distanceBetween, midpointOf, type Point } from './geometry';

export interface Pen {
  color: string;
  width: number;
}

/** Points and widths are in photo pixels, so ink stays on the photo at any zoom. */
export interface LiveStroke extends Pen {
  points: Point[];
  tip: Point;
  /** SVG path data, which only ever grows at its end. */
  path: string;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Stroke extends Pen, Bounds {
  id: number;
  points: Point[];
  path: string;
}

/** The line that the eraser moved along between two touch points. */
export interface EraserMove {
  from: Point;
  to: Point;
  radius: number;
}

function coordinates({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function startStroke(pen: Pen, point: Point): LiveStroke {
  // A line of almost no length is drawn as its round ends, so a lone tap leaves a dot.
  return { ...pen, points: [point], tip: point, path: `M${coordinates(point)}l0.01 0` };
}

/** Adds a point in place. Curving to the midpoint of each step smooths the corners away. */
export function extendStroke(stroke: LiveStroke, point: Point): void {
  stroke.path += `Q${coordinates(stroke.tip)} ${coordinates(midpointOf(stroke.tip, point))}`;
  stroke.points.push(point);
  stroke.tip = point;
}

export function finishStroke({ color, width, points, tip, path }: LiveStroke, id: number): Stroke {
  const { left, top, right, bottom } = boundsOf(points, 0);
  return {
    id,
    color,
    width,
    points,
    path: `${path}L${coordinates(tip)}`,
    left,
    top,
    right,
    bottom,
  };
}

function boundsOf(points: Point[], margin: number): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

/** The strokes that an eraser touched. Bounding boxes are compared first, for speed. */
export function strokesErased(strokes: Stroke[], move: EraserMove): Stroke[] {
  const { left, top, right, bottom } = boundsOf([move.from, move.to], move.radius);
  return strokes.filter(
    (stroke) =>
      stroke.top <= bottom &&
      stroke.bottom >= top &&
      stroke.left <= right &&
      stroke.right >= left &&
      isErased(stroke, move),
  );
}

export function isErased({ points }: Stroke, { from, to, radius }: EraserMove): boolean {
  return points.some((start, index) => {
    const end = points[index + 1] ?? start;
    return (
      distanceToSegment(to, start, end) <= radius ||
      distanceToSegment(start, from, to) <= radius ||
      (straddles(from, to, start, end) && straddles(start, end, from, to))
    );
  });
}

function distanceToSegment(point: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  if (dx === 0 && dy === 0) return distanceBetween(point, start);
  const along = clamp(
    ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy),
    0,
    1,
  );
  return distanceBetween(point, { x: start.x + along * dx, y: start.y + along * dy });
}

/** Whether two points lie on opposite sides of the line through `start` and `end`. */
function straddles(one: Point, other: Point, start: Point, end: Point): boolean {
  return sideOf(one, start, end) * sideOf(other, start, end) < 0;
}

function sideOf(point: Point, start: Point, end: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}
