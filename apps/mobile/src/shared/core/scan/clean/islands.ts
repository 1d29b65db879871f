import type { Point, Size } from '../../canvas/geometry';
import { BYTES_PER_PIXEL, COLOR_CHANNELS, darkestAt, WHITE, type Pixels } from '../pixels';

/** Straightening leaves corners of this level or more around a stored picture. */
export const CORNER_LEVEL = 250;
/** The width of the photo's border, in cells. The outer ones may be mixed with a white corner. */
const BORDER_CELLS = 3;

/**
 * Shadows come in from the photo's border, while printed shapes are dark islands. This fills each
 * island with the colour around it: it floods the picture with white, and lets that drain away as
 * water would, through the border and the cells that are known to be paper.
 */
export function fillIslands(background: Pixels, paperCells: Point[]): Uint8Array {
  const outlets = [
    ...borderOffsets(background),
    ...paperCells.map((cell) => offsetOf(background, cell)),
  ];
  const levels = new Uint8Array(background.data.length).fill(WHITE);
  for (const channel of COLOR_CHANNELS) {
    for (const outlet of outlets) levels[outlet + channel] = background.data[outlet + channel] ?? 0;
    drain(background, levels, channel, { x: 1, y: 1 });
    drain(background, levels, channel, { x: -1, y: -1 });
    drain(background, levels, channel, { x: -1, y: 1 });
    drain(background, levels, channel, { x: 1, y: -1 });
  }
  return levels;
}

function offsetOf({ width }: Size, { x, y }: Point): number {
  return (Math.floor(y) * width + Math.floor(x)) * BYTES_PER_PIXEL;
}

/** The cells at both ends of every row and column, with any white corner before them. */
function borderOffsets({ data, width, height }: Pixels): number[] {
  const offsets: number[] = [];
  function walk(firstCell: number, step: number, length: number): void {
    let depth = 0;
    for (let index = 0; index < length && depth < BORDER_CELLS; index += 1) {
      const offset = (firstCell + index * step) * BYTES_PER_PIXEL;
      offsets.push(offset);
      if (depth > 0 || darkestAt(data, offset) < CORNER_LEVEL) depth += 1;
    }
  }
  for (let y = 0; y < height; y += 1) {
    walk(y * width, 1, width);
    walk((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x += 1) {
    walk(x, width, height);
    walk((height - 1) * width + x, -width, height);
  }
  return offsets;
}

/** One sweep: each cell sinks to its lower neighbour behind it, but not under the background. */
function drain(background: Pixels, levels: Uint8Array, channel: number, direction: Point): void {
  const { data, width, height } = background;
  const columnStep = direction.x * BYTES_PER_PIXEL;
  const rowStep = direction.y * width * BYTES_PER_PIXEL;
  const corner = { x: direction.x > 0 ? 0 : width - 1, y: direction.y > 0 ? 0 : height - 1 };

  for (let row = 1; row < height; row += 1) {
    let offset = offsetOf(background, corner) + row * rowStep + channel;
    let level = levels[offset] ?? 0;
    for (let column = 1; column < width; column += 1) {
      offset += columnStep;
      const inLastRow = levels[offset - rowStep] ?? 0;
      const own = levels[offset] ?? 0;
      const floor = data[offset] ?? 0;
      // Without a JIT, these comparisons are much faster than calls of Math.min and Math.max.
      if (inLastRow < level) level = inLastRow;
      if (own < level) level = own;
      if (floor > level) level = floor;
      levels[offset] = level;
    }
  }
}
