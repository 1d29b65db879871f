import { brightestAt, BYTES_PER_PIXEL, darkestAt, setGrey, WHITE, type Pixels } from '../pixels';
import type { Ink, InkBlob } from '../print/blobs';
import { findPrint } from '../print/find-print';
import { findPencil } from './pencil';

/** A pixel is coloured if its channels are further apart than noise, plus a share of its darkness. */
const COLOR_NOISE_LEVELS = 10;
const COLOR_PER_DARKNESS = 0.24;
/** The blurred edge around a stroke. */
const EDGE_PX = 2;

/** A cleaned picture in grey, without its colours and the pencil that can be told from print. */
export function hideMarks(cleaned: Pixels): Pixels {
  const grey = dropColor(cleaned);
  const print = findPrint(grey);
  return print ? erase(print.ink, findPencil(print)) : grey;
}

function dropColor({ width, height, data: source }: Pixels): Pixels {
  const data = source.slice();
  const wholePixels = new Int32Array(data.buffer);
  for (let index = 0; index < wholePixels.length; index += 1) {
    // Most pixels are white, with every bit set.
    if (wholePixels[index] === -1) continue;
    const offset = index * BYTES_PER_PIXEL;
    const brightest = brightestAt(data, offset);
    const darkest = darkestAt(data, offset);
    const isColored =
      brightest - darkest > COLOR_NOISE_LEVELS + COLOR_PER_DARKNESS * (WHITE - darkest);
    setGrey(data, offset, isColored ? WHITE : brightest);
  }
  return { width, height, data };
}

function erase({ width, height, data: source, level }: Ink, blobs: InkBlob[]): Pixels {
  const data = source.slice();
  for (const { left, right, top } of blobs.flatMap(({ runs }) => runs)) {
    for (let y = Math.max(top - EDGE_PX, 0); y <= Math.min(top + EDGE_PX, height - 1); y += 1) {
      for (let x = Math.max(left - EDGE_PX, 0); x < Math.min(right + EDGE_PX, width); x += 1) {
        const offset = (y * width + x) * BYTES_PER_PIXEL;
        const isOwnInk = y === top && x >= left && x < right;
        if (isOwnInk || darkestAt(data, offset) >= level) setGrey(data, offset, WHITE);
      }
    }
  }
  return { width, height, data };
}
