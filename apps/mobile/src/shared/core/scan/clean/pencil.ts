/** Thin print is as light as pencil, so pencil must differ from print in both shade and shape. */
import { distanceBetween } from '../../canvas/geometry';
import { brightestAt, WHITE } from '../pixels';
import { countInk, strokeOffsets, type Ink, type InkBlob } from '../print/blobs';
import { centerOf, heightOf, widthOf, type Box } from '../print/box';
import type { Print } from '../print/find-print';
import { isLargerThanPrint, printedLines } from '../print/handwriting';
import { percentile } from '../statistics';

/** A line's shade is that of its darkest strokes, which are this share of them. */
const DARKEST_IN_LINE = 0.2;
/** A stroke may have joined a printed letter, so more of it may be dark. */
const DARKEST_IN_STROKE = 0.4;
/** The pale parts of a printed letter are at most this far from its dark ones. */
const LETTER_SIZE_EM = 0.7;
/** The print's shade is that of its lighter lines, with this share of the lines darker. */
const DARKER_LINES_SHARE = 0.7;
/** Pencil is more than this share of the way from the print's shade to white. */
const MIN_PENCIL_FADE = 0.12;

/** Small signs belong to handwriting that is level with them and at most this far away. */
const SIGN_REACH_EM = 3.5;
const MAX_SIGN_HEIGHT_EM = 2.2;
/** The sides of a circle around an option or a number. */
const MIN_CIRCLE_EM = 1.5;
const MAX_CIRCLE_EM = 3.6;
/** A printed box or root sign has a level stroke of more than this share of its width. */
const MAX_LEVEL_STROKE_SHARE = 0.6;

/** The runs of pencilled working and circles. Where they touch print they are left. */
export function findPencil(print: Print): Box[] {
  const { ink, blobs, lines, em } = print;
  const printed = printedLines(print, lines);
  if (printed.length === 0) return [];

  const shades = printed.map((line) => shadeOf(ink, line.blobs, DARKEST_IN_LINE));
  const printShade = percentile(shades, DARKER_LINES_SHARE);
  const pencilShade = printShade + MIN_PENCIL_FADE * (WHITE - printShade);
  const working = lines.filter(
    (line) =>
      isLargerThanPrint(print, line) && shadeOf(ink, line.blobs, DARKEST_IN_LINE) > pencilShade,
  );
  const printedBlobs = new Set(printed.flatMap((line) => line.blobs));

  return blobs
    .filter((blob) => !printedBlobs.has(blob))
    .filter((blob) => isCircle(blob, em) || working.some((line) => isSignOf(line, blob, em)))
    .filter((blob) => shadeOf(ink, [blob], DARKEST_IN_STROKE) > pencilShade)
    .flatMap((blob) => runsClearOfPrint(print, blob, pencilShade));
}

function runsClearOfPrint({ ink, em }: Print, blob: InkBlob, pencilShade: number): Box[] {
  const darkInk = { ...ink, level: pencilShade };
  const dark = blob.runs
    .filter(({ top, left, right }) => countInk(darkInk, top, left, right) > 0)
    .map(centerOf);
  return blob.runs.filter((run) =>
    dark.every((point) => distanceBetween(point, centerOf(run)) > LETTER_SIZE_EM * em),
  );
}

function shadeOf(ink: Ink, blobs: InkBlob[], darkestShare: number): number {
  const levels = strokeOffsets(ink, blobs).map((offset) => brightestAt(ink.data, offset));
  return percentile(levels, darkestShare);
}

function isCircle(blob: InkBlob, em: number): boolean {
  const sides = [widthOf(blob) / em, heightOf(blob) / em];
  return (
    sides.every((side) => side >= MIN_CIRCLE_EM && side <= MAX_CIRCLE_EM) &&
    blob.runs.every((run) => widthOf(run) <= MAX_LEVEL_STROKE_SHARE * widthOf(blob))
  );
}

function isSignOf(line: Box, blob: Box, em: number): boolean {
  const { y } = centerOf(blob);
  const distance = Math.max(blob.left - line.right, line.left - blob.right);
  return (
    y >= line.top &&
    y <= line.bottom &&
    distance <= SIGN_REACH_EM * em &&
    heightOf(blob) <= MAX_SIGN_HEIGHT_EM * em
  );
}
