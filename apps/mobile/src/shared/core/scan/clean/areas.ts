import type { Size } from '../../canvas/geometry';
import { sumOf } from '../../lists';
import { BYTES_PER_PIXEL, WHITE, type Pixels } from '../pixels';
import { findBlobs, type InkBlob } from '../print/blobs';
import { widthOf } from '../print/box';
import type { Print } from '../print/find-print';
import { stepsBetween } from '../statistics';

export const OUTLINE = -1;

/** A thin outline comes in pieces, so all ink counts but that in lines of text this wide. */
const MIN_WORD_WIDTH_EM = 3;
/** How far an outline's blur reaches, in cells. This also closes small breaks in it. */
const BLUR_CELLS = 0.6;
/** An area with more than this share of the picture is the page. */
const MAX_ENCLOSED_SHARE = 0.4;

/** A grid of cells, divided into numbered areas by the outlines of figures. */
export interface Areas extends Size {
  /** Each cell's area, or `OUTLINE`. Cells are counted row by row. */
  ofCell: Int32Array;
  /** The cells of each area that lies inside a figure. */
  enclosed: Map<number, number[]>;
}

export function findAreas({ width, height }: Size, print: Print | null): Areas {
  const outlines = { width, height, data: new Uint8Array(width * height * BYTES_PER_PIXEL) };
  if (print) drawOutlines(outlines, print);

  const ofCell = new Int32Array(width * height).fill(OUTLINE);
  const enclosed = new Map<number, number[]>();
  findBlobs({ ...outlines, level: WHITE }).forEach((blob, area) => {
    const spans = blob.runs.map(({ left, right, top }) => ({
      start: top * width + left,
      end: top * width + right,
    }));
    for (const { start, end } of spans) ofCell.fill(area, start, end);
    if (isEnclosed(blob, outlines))
      enclosed.set(
        area,
        spans.flatMap(({ start, end }) => stepsBetween(start, end - 1, 1)),
      );
  });
  return { width, height, ofCell, enclosed };
}

/** White on black, so that the areas between them are the blobs. */
function drawOutlines({ data, width, height }: Pixels, { ink, blobs, lines, em }: Print): void {
  const words = lines.filter((line) => widthOf(line) >= MIN_WORD_WIDTH_EM * em);
  const letters = new Set(words.flatMap((line) => line.blobs));
  const strokes = blobs.filter((blob) => !letters.has(blob));
  for (const run of strokes.flatMap(({ runs }) => runs)) {
    const left = Math.max(Math.floor((run.left * width) / ink.width - BLUR_CELLS), 0);
    const right = Math.min(Math.ceil((run.right * width) / ink.width + BLUR_CELLS), width);
    const top = Math.max(Math.floor((run.top * height) / ink.height - BLUR_CELLS), 0);
    const bottom = Math.min(Math.ceil((run.bottom * height) / ink.height + BLUR_CELLS), height);
    for (let y = top; y < bottom; y += 1)
      data.fill(WHITE, (y * width + left) * BYTES_PER_PIXEL, (y * width + right) * BYTES_PER_PIXEL);
  }
}

function isEnclosed({ left, top, right, bottom, runs }: InkBlob, { width, height }: Size): boolean {
  const isInside = left > 0 && top > 0 && right < width && bottom < height;
  return isInside && sumOf(runs.map(widthOf)) <= MAX_ENCLOSED_SHARE * width * height;
}
