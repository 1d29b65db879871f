/** Thin print is as light as pencil, so pencil must differ from print in both shade and shape. */
import { brightestAt, WHITE } from '../pixels';
import { strokeOffsets, type Ink, type InkBlob } from '../print/blobs';
import { centerOf, heightOf, widthOf, type Box } from '../print/box';
import type { Print } from '../print/find-print';
import { isLargerThanPrint, printedLines } from '../print/handwriting';
import { percentile } from '../statistics';

/** The shade of some ink is that of its darkest strokes, which are this share of them. */
const DARKEST_SHARE = 0.2;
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

/** Pencilled working and circles. A stroke that touches print is left, so the print stays whole. */
export function findPencil(print: Print): InkBlob[] {
  const { ink, blobs, lines, em } = print;
  const printed = printedLines(print, lines);
  if (printed.length === 0) return [];

  const printShade = percentile(
    printed.map((line) => shadeOf(ink, line.blobs)),
    DARKER_LINES_SHARE,
  );
  const isLight = (strokes: InkBlob[]): boolean =>
    shadeOf(ink, strokes) > printShade + MIN_PENCIL_FADE * (WHITE - printShade);
  const working = lines.filter((line) => isLargerThanPrint(print, line) && isLight(line.blobs));
  const printedBlobs = new Set(printed.flatMap((line) => line.blobs));

  return blobs
    .filter((blob) => !printedBlobs.has(blob))
    .filter((blob) => isCircle(blob, em) || working.some((line) => isSignOf(line, blob, em)))
    .filter((blob) => isLight([blob]));
}

function shadeOf(ink: Ink, blobs: InkBlob[]): number {
  const levels = strokeOffsets(ink, blobs).map((offset) => brightestAt(ink.data, offset));
  return percentile(levels, DARKEST_SHARE);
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
