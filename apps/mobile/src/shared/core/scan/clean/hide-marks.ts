import type { Size } from '../../canvas/geometry';
import {
  brightestAt,
  BYTES_PER_PIXEL,
  colorSpreadAt,
  darkestAt,
  setGrey,
  WHITE,
  type Pixels,
} from '../pixels';
import type { Ink } from '../print/blobs';
import type { Box } from '../print/box';
import { findPrint } from '../print/find-print';
import { findPencil } from './pencil';

/** The channels in the middle of a pen stroke are this far apart. Print in a shadow is less tinted. */
const MIN_PEN_SPREAD = 85;
/** Beside such a stroke, a pixel is pen if its spread exceeds noise plus a share of its darkness. */
const COLOR_NOISE_LEVELS = 6;
const COLOR_PER_DARKNESS = 0.24;
/** Red ink lets red light through, so a darker red has print under it. */
const MIN_RED_PEN_LEVEL = 140;
/** A light colour needs less spread to be told from print. */
const MIN_TINT_LEVEL = 175;
const MIN_TINT_SPREAD = 30;
/** The blurred edge around a stroke. */
const PEN_EDGE_PX = 3;
const PENCIL_EDGE_PX = 2;

/** Whitens the pencil in a grey picture where it can be told from print. */
export function erasePencil(grey: Pixels): Pixels {
  const print = findPrint(grey);
  return print ? erase(print.ink, findPencil(print)) : grey;
}

/** A cleaned picture in grey, with white for its pen and its printed colours. */
export function dropColor({ data: colors, ...size }: Pixels): Pixels {
  const data = colors.slice();
  const isNearPen = new Uint8Array(size.width * size.height);
  const marked = pixelsOtherThanWhite(data);
  for (const pixel of marked) {
    if (colorSpreadAt(colors, pixel * BYTES_PER_PIXEL) < MIN_PEN_SPREAD) continue;
    const left = pixel % size.width;
    const top = Math.floor(pixel / size.width);
    const spot = { left, top, right: left + 1, bottom: top + 1 };
    forRowsAround(size, spot, PEN_EDGE_PX, (start, end) => isNearPen.fill(1, start, end));
  }
  for (const pixel of marked) {
    const offset = pixel * BYTES_PER_PIXEL;
    setGrey(data, offset, greyAt(colors, offset, isNearPen[pixel] === 1));
  }
  return { ...size, data };
}

function pixelsOtherThanWhite({ buffer }: Uint8Array): number[] {
  const values = new Uint32Array(buffer);
  const pixels: number[] = [];
  for (let pixel = 0; pixel < values.length; pixel += 1) {
    if (values[pixel] !== 0xffffffff) pixels.push(pixel);
  }
  return pixels;
}

function greyAt(data: Uint8Array, offset: number, isNearPen: boolean): number {
  const brightest = brightestAt(data, offset);
  const darkest = darkestAt(data, offset);
  const spread = brightest - darkest;
  if (brightest >= MIN_TINT_LEVEL && spread >= MIN_TINT_SPREAD) return WHITE;
  if (!isNearPen) return brightest;

  const isUnderRedPen = data[offset] === brightest && brightest < MIN_RED_PEN_LEVEL;
  const isColored = spread > COLOR_NOISE_LEVELS + COLOR_PER_DARKNESS * (WHITE - darkest);
  return isColored && !isUnderRedPen ? WHITE : brightest;
}

/** Whitens runs of ink with their pale edges, and leaves any other ink beside them. */
function erase({ data: source, level, ...size }: Ink, runs: Box[]): Pixels {
  const data = source.slice();
  for (const run of runs) {
    forRowsAround(size, run, 0, (start, end) =>
      data.fill(WHITE, start * BYTES_PER_PIXEL, end * BYTES_PER_PIXEL),
    );
    forRowsAround(size, run, PENCIL_EDGE_PX, (start, end) => {
      for (
        let offset = start * BYTES_PER_PIXEL;
        offset < end * BYTES_PER_PIXEL;
        offset += BYTES_PER_PIXEL
      ) {
        if (darkestAt(data, offset) >= level) setGrey(data, offset, WHITE);
      }
    });
  }
  return { ...size, data };
}

/** Visits each row of a box grown by `edge`, as a range of the picture's pixels. */
function forRowsAround(
  { width, height }: Size,
  box: Box,
  edge: number,
  visit: (start: number, end: number) => void,
): void {
  const left = Math.max(box.left - edge, 0);
  const right = Math.min(box.right + edge, width);
  const bottom = Math.min(box.bottom + edge, height);
  for (let y = Math.max(box.top - edge, 0); y < bottom; y += 1)
    visit(y * width + left, y * width + right);
}
