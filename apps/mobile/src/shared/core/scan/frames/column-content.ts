import { sumOf } from '../../lists';
import type { InkBlob } from '../print/blobs';
import { centerOf, heightOf, holds, spans, widthOf, type Box } from '../print/box';
import { isFigure, isSentence, type Print } from '../print/find-print';
import { printedLines, widthOfRow } from '../print/handwriting';
import { indentOf, startsAt } from '../print/margins';
import { afterNumber, type TextLine } from '../print/text-lines';
import type { NumberedColumn } from './numbered-columns';

/** A circle around a number starts this far left of it. */
const CIRCLE_REACH_EM = 1.6;
/** Anything smaller both ways is grain or a full stop. */
const MIN_SIGN_SIZE_EM = 0.4;
const MAX_SIGN_HEIGHT_EM = 3.4;
/** Whatever reaches this far beyond a column runs across the page, as a heading's rule does. */
const MAX_OVERRUN_EM = 3;
/** A circle around an option's letter may take in the start of its text. */
const MAX_TEXT_INDENT_EM = 3.5;
/** A box of instructions or answers across the page is wider and lower than these. */
const MIN_STRIP_WIDTH_EM = 15;
const MAX_STRIP_HEIGHT_EM = 6;
/** A rule that has joined another rule, or a pen stroke, has less ink across than this. */
const MAX_RULE_RUNS_PER_ROW = 1.5;
const MIN_RULE_HEIGHT_EM = 20;
/** A narrower row may be a number, or half of a fraction. */
const MIN_WORKING_WIDTH_EM = 2;
/** An option's letter with its bracket. */
const MAX_LETTER_WIDTH_EM = 1.3;
const MIN_BADGE_INK_SHARE = 0.55;

/**
 * A `sentence` and `text` are printed lines that start near the margin, long and short. A `label`
 * is any other printed line. `working` is a blob in a row of handwriting, and `ink` is any other
 * blob, printed or not.
 */
export interface Piece extends Box {
  kind: 'sentence' | 'text' | 'label' | 'figure' | 'working' | 'ink';
  isAtMargin: boolean;
  /** Whether it is a line that starts with a sign set apart, as an option's letter is. */
  hasLetter: boolean;
}

export function isPrinted({ kind }: Piece): boolean {
  return kind !== 'ink' && kind !== 'working';
}

export function isText({ kind }: Piece): boolean {
  return kind === 'sentence' || kind === 'text';
}

/** Everything that lies in a column. */
export function contentOf(print: Print, { edge, hang, reach }: NumberedColumn): Piece[] {
  const { em } = print;
  function isInside(box: Box): boolean {
    const indent = indentOf(box, edge);
    const end = indent + widthOf(box);
    return (
      indent > -hang - CIRCLE_REACH_EM * em &&
      indent < reach &&
      end > -hang &&
      end < reach + MAX_OVERRUN_EM * em
    );
  }
  function kindOfLine(line: Box): Piece['kind'] {
    if (indentOf(line, edge) > MAX_TEXT_INDENT_EM * em) return 'label';
    return isSentence(line, em) ? 'sentence' : 'text';
  }

  function pieceOf(
    { left, top, right, bottom }: Box,
    kind: Piece['kind'],
    hasLetter = false,
  ): Piece {
    const box = { left, top, right, bottom };
    return { left, top, right, bottom, kind, isAtMargin: startsAt(box, edge, em), hasLetter };
  }

  const strips = print.blobs.filter((blob) => isStrip(blob, em) && !isInside(blob));
  const lines = print.lines.filter(
    (line) => isInside(line) && !strips.some((strip) => holds(strip, centerOf(line))),
  );
  const printed = printedLines(print, lines);
  const working = lines.filter(
    (line) =>
      !isLevelWith(printed, line) && widthOfRow(line, lines, em) >= MIN_WORKING_WIDTH_EM * em,
  );
  function kindOfBlob(blob: InkBlob): Piece['kind'] {
    if (isFigure(blob, em)) return 'figure';
    return isLevelWith(working, blob) && !isBadge(blob, em) ? 'working' : 'ink';
  }
  const letters = new Set(printed.flatMap((line) => line.blobs));
  const blobs = print.blobs.filter(
    (blob) => !letters.has(blob) && isInside(blob) && isContent(blob, em),
  );
  return [
    ...printed.map((line) => pieceOf(line, kindOfLine(line), startsWithLetter(line, em))),
    ...blobs.map((blob) => pieceOf(blob, kindOfBlob(blob))),
  ];
}

function startsWithLetter(line: TextLine, em: number): boolean {
  return widthOf(line) <= MAX_LETTER_WIDTH_EM * em || afterNumber(line, em) !== null;
}

function isLevelWith(lines: Box[], box: Box): boolean {
  const { y } = centerOf(box);
  return lines.some((line) => spans(line, y));
}

/** A number in a filled shape is larger than the print, but no pen draws so solidly. */
function isBadge(blob: InkBlob, em: number): boolean {
  const [width, height] = [widthOf(blob), heightOf(blob)];
  return (
    Math.min(width, height) >= em &&
    sumOf(blob.runs.map(widthOf)) >= MIN_BADGE_INK_SHARE * width * height
  );
}

function isStrip(blob: Box, em: number): boolean {
  return widthOf(blob) >= MIN_STRIP_WIDTH_EM * em && heightOf(blob) <= MAX_STRIP_HEIGHT_EM * em;
}

/** A speck is not, and nor is an upright rule or the page's edge. */
function isContent(blob: InkBlob, em: number): boolean {
  const height = heightOf(blob);
  if (isFigure(blob, em))
    return height < MIN_RULE_HEIGHT_EM * em || blob.runs.length > MAX_RULE_RUNS_PER_ROW * height;
  return (
    Math.max(widthOf(blob), height) >= MIN_SIGN_SIZE_EM * em && height <= MAX_SIGN_HEIGHT_EM * em
  );
}
