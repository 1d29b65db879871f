import { WHITE, type Pixels } from '../pixels';
import { mean, median, stepsBetween } from '../statistics';
import { countInk, findBlobs, type Ink, type InkBlob } from './blobs';
import { boxAround, heightOf, widthOf, type Box } from './box';
import { findTextLines, type TextLine } from './text-lines';

/** Ink is darker than this share of the way from black to white. */
const INK_SHARE = 0.68;

/** Anything shorter is a speck or a dot. */
const MIN_LETTER_HEIGHT_PX = 4;
/** Most letters have two strokes side by side for part of their height. */
const MIN_LETTER_RUNS_PER_ROW = 1.3;
const MAX_WORD_ASPECT = 8;

/** From the baseline to the top of capitals, digits and tall letters, in common typefaces. */
const ASCENT_EM = 0.73;
/** Long enough to hold a tall letter, and short enough for a slight tilt not to matter. */
const PIECE_WIDTH_EM = 3;
/** Rows under the baseline hold only tails, with less than this share of the fullest row's ink. */
const MAX_TAIL_SHARE = 0.4;
/** Pieces within this share of the median are averaged. The rest are headings or handwriting. */
const ASCENT_TOLERANCE = 0.15;
const MIN_PIECES = 2;

/** Shorter lines may be labels inside a figure. */
const MIN_SENTENCE_WIDTH_EM = 8;

/** A figure is taller than a circled option, and wider than a rule. */
const MIN_FIGURE_HEIGHT_EM = 3.4;
const MIN_FIGURE_WIDTH_EM = 2.5;

export interface Print {
  ink: Ink;
  blobs: InkBlob[];
  lines: TextLine[];
  /** The font size of the body text in pixels. The analysis measures everything in it. */
  em: number;
}

/** The text in a picture, or `null` if it has no lines that run across it. */
export function findPrint(pixels: Pixels, blackPoint = 0): Print | null {
  const ink = { ...pixels, level: WHITE * (blackPoint + INK_SHARE * (1 - blackPoint)) };
  const blobs = findBlobs(ink);
  const letterHeights = blobs.filter(isLetterOrWord).map(heightOf);
  if (letterHeights.length === 0) return null;

  const roughEm = median(letterHeights) / ASCENT_EM;
  const ascents = findTextLines(blobs, roughEm)
    .flatMap((line) => piecesOf(line, countPieces(line, roughEm)))
    .map((piece) => ascentOf(ink, piece));
  if (ascents.length < MIN_PIECES) return null;

  const usual = median(ascents);
  const body = ascents.filter((ascent) => Math.abs(ascent - usual) <= ASCENT_TOLERANCE * usual);
  const em = mean(body) / ASCENT_EM;
  return { ink, blobs, lines: findTextLines(blobs, em), em };
}

export function isFigure(blob: Box, em: number): boolean {
  return heightOf(blob) >= MIN_FIGURE_HEIGHT_EM * em && widthOf(blob) >= MIN_FIGURE_WIDTH_EM * em;
}

export function isSentence(line: Box, em: number): boolean {
  return widthOf(line) >= MIN_SENTENCE_WIDTH_EM * em;
}

export function sentencesOf({ lines, em }: Pick<Print, 'lines' | 'em'>): TextLine[] {
  return lines.filter((line) => isSentence(line, em));
}

function isLetterOrWord(blob: InkBlob): boolean {
  const height = heightOf(blob);
  return (
    height >= MIN_LETTER_HEIGHT_PX &&
    widthOf(blob) <= MAX_WORD_ASPECT * height &&
    blob.runs.length >= MIN_LETTER_RUNS_PER_ROW * height
  );
}

function countPieces(line: Box, em: number): number {
  return Math.floor(widthOf(line) / (PIECE_WIDTH_EM * em));
}

/** The box of a whole tilted line would take in its neighbours, so each piece has its own. */
function piecesOf(line: TextLine, count: number): Box[] {
  const width = widthOf(line) / count;
  return Array.from({ length: count }, (_, index) => {
    const left = line.left + index * width;
    const right = left + width;
    const blobs = line.blobs.filter((blob) => blob.left < right && blob.right > left);
    return { ...boxAround(blobs), left, right };
  });
}

/** Measured in pieces, so that a bend in the page or one raised sign does not count. */
export function ascentOfLine({ ink, em }: Print, line: TextLine): number {
  const pieces = piecesOf(line, Math.max(countPieces(line, em), 1));
  return median(pieces.map((piece) => ascentOf(ink, piece)));
}

/** From the top of the ink in a box down to its baseline. */
function ascentOf(ink: Ink, { left, top, right, bottom }: Box): number {
  const counts = stepsBetween(top, bottom - 1, 1).map((y) => countInk(ink, y, left, right));
  const fullest = Math.max(...counts);
  const baseline = counts.findLastIndex((count) => count > MAX_TAIL_SHARE * fullest) + 1;
  return baseline - counts.findIndex((count) => count > 0);
}
