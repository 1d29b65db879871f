import type { Point, Size } from '../../canvas/geometry';
import { BYTES_PER_PIXEL, COLOR_CHANNELS, darkestAt, WHITE, type Pixels } from '../pixels';

/** The share of the paper's brightness that becomes white. It hides grain and show-through. */
const WHITE_POINT = 0.93;
/** The same under a figure, where a pale tint must not become white. */
const FIGURE_WHITE_POINT = 1;
/** A cell is under a figure if the paper around it is this many times as bright. */
const FIGURE_CONTRAST = 1.03;

/** Straightening leaves corners of this level or more around a stored picture. */
const CORNER_LEVEL = 250;
/** The width of the photo's border, in cells. The outer ones may be mixed with a white corner. */
const BORDER_CELLS = 3;

/**
 * The colour that should become white at each place, from a small copy without its writing.
 * Shadows come in from the photo's border, while figures are dark islands. So the islands are
 * filled with the colour around them. `textCells` are places where lines of text were found.
 */
export function mapPaper(background: Pixels, textCells: Point[]): Pixels {
  const border = borderOffsets(background);
  const filled = fillIslands(background, border);

  // An island that holds most of the text is no figure: it is the page, on a lighter desk.
  const text = textCells.map((cell) => offsetOf(background, cell));
  const onIslands = text.filter(
    (offset) => contrastAt(background, filled, offset) > FIGURE_CONTRAST,
  );
  const isPageAnIsland = onIslands.length > text.length / 2;
  const paper = isPageAnIsland ? fillIslands(background, [...border, ...text]) : filled;
  return withWhitePoint(background, paper);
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

/** Floods the picture with white, and lets it drain through the outlets as water would. */
function fillIslands(background: Pixels, outlets: number[]): Uint8Array {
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

/** How many times as bright the paper is as a cell, in the channel where they differ most. */
function contrastAt({ data }: Pixels, paper: Uint8Array, offset: number): number {
  return Math.max(
    (paper[offset] ?? 0) / (data[offset] ?? 0),
    (paper[offset + 1] ?? 0) / (data[offset + 1] ?? 0),
    (paper[offset + 2] ?? 0) / (data[offset + 2] ?? 0),
  );
}

function withWhitePoint(background: Pixels, paper: Uint8Array): Pixels {
  const data = paper.slice();
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    const share =
      contrastAt(background, paper, offset) > FIGURE_CONTRAST ? FIGURE_WHITE_POINT : WHITE_POINT;
    for (let channel = offset; channel < offset + COLOR_CHANNELS.length; channel += 1)
      data[channel] = (paper[channel] ?? 0) * share;
  }
  return { ...background, data };
}
