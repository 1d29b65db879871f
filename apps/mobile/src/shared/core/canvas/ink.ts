import { clamp, distanceBetween, midpointOf, type Point, type Rect } from './geometry';

export interface Pen {
  color: string;
  width: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Points and widths are in photo pixels, so ink stays on the photo at any zoom. */
export interface LiveStroke extends Pen, Bounds {
  points: Point[];
  tip: Point;
  /** SVG path data, which only ever grows at its end. */
  path: string;
}

export interface Stroke extends Pen, Bounds {
  id: number;
  /** The strokes of a group are rendered together. */
  groupId: number;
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
  const path = `M${coordinates(point)}l0.01 0`;
  return { ...pen, ...boundsOf([point], 0), points: [point], tip: point, path };
}

/** Adds a point in place. Curving to the midpoint of each step smooths the corners away. */
export function extendStroke(stroke: LiveStroke, point: Point): void {
  stroke.path += `Q${coordinates(stroke.tip)} ${coordinates(midpointOf(stroke.tip, point))}`;
  stroke.points.push(point);
  stroke.tip = point;
  growBounds(stroke, point, 0);
}

export function finishStroke(stroke: LiveStroke, id: number, groupId: number): Stroke {
  const { color, width, points, tip, path, left, top, right, bottom } = stroke;
  return {
    id,
    groupId,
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
  for (const point of points) growBounds(bounds, point, margin);
  return bounds;
}

function growBounds(bounds: Bounds, { x, y }: Point, margin: number): void {
  bounds.left = Math.min(bounds.left, x - margin);
  bounds.top = Math.min(bounds.top, y - margin);
  bounds.right = Math.max(bounds.right, x + margin);
  bounds.bottom = Math.max(bounds.bottom, y + margin);
}

/** The smallest rectangle that holds these strokes with a margin around them. */
export function rectAround(strokes: Bounds[], margin: number): Rect {
  const corners = strokes.flatMap((stroke) => [
    { x: stroke.left, y: stroke.top },
    { x: stroke.right, y: stroke.bottom },
  ]);
  const { left, top, right, bottom } = boundsOf(corners, margin);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The strokes that an eraser touched. Bounding boxes are compared first, for speed. */
export function strokesErased(strokes: Stroke[], move: EraserMove): Stroke[] {
  const reach = boundsOf([move.from, move.to], move.radius);
  return strokes.filter(
    (stroke) =>
      stroke.top <= reach.bottom &&
      stroke.bottom >= reach.top &&
      stroke.left <= reach.right &&
      stroke.right >= reach.left &&
      stroke.points.some((start, index) => {
        const end = stroke.points[index + 1] ?? start;
        return !liesBeside(start, end, reach) && isTouched(start, end, move);
      }),
  );
}

/** Whether both ends of a line lie beyond the same side of a box. */
function liesBeside(start: Point, end: Point, { left, top, right, bottom }: Bounds): boolean {
  return (
    (start.x < left && end.x < left) ||
    (start.x > right && end.x > right) ||
    (start.y < top && end.y < top) ||
    (start.y > bottom && end.y > bottom)
  );
}

function isTouched(start: Point, end: Point, { from, to, radius }: EraserMove): boolean {
  return (
    distanceToSegment(to, start, end) <= radius ||
    distanceToSegment(start, from, to) <= radius ||
    (straddles(from, to, start, end) && straddles(start, end, from, to))
  );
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
