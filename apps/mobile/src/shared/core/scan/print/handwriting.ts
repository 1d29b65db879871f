import { sumOf } from '../../lists';
import { colorSpreadAt } from '../pixels';
import { median } from '../statistics';
import { strokeOffsets, type Ink } from './blobs';
import { centerOf, heightOf, widthOf, type Box } from './box';
import { ascentOfLine, sentencesOf, type Print } from './find-print';
import type { TextLine } from './text-lines';

/** Accents reach this far above the baseline. Handwriting is larger. */
const MAX_PRINT_ASCENT_EM = 0.98;
/** A line with this many small letters is print, even if a circle has joined some others. */
const MIN_SMALL_LETTERS = 4;
const SMALL_LETTER_SHARE = 0.75;
/** The brackets of a formula are tall, but at most this share as wide. */
const MAX_BRACKET_ASPECT = 0.3;
/** Pen is more colourful than the page's print by over this many levels. */
const MAX_EXTRA_COLOR = 50;
/** A few letters show a line's colour. The last are taken, since circles touch the first. */
const COLOR_SAMPLE_BLOBS = 5;
/** Lines whose middles are this close in height are in one row. */
const ROW_TOLERANCE_EM = 0.6;
/** The shortest printed row is an option of one digit. */
const MIN_ROW_WIDTH_EM = 1.5;
const MIN_PRINTED_SHARE = 0.5;

export function isLargerThanPrint(print: Print, line: TextLine): boolean {
  const letters = line.blobs.filter((blob) => heightOf(blob) <= MAX_PRINT_ASCENT_EM * print.em);
  const signs = line.blobs.filter((blob) => !isBracket(blob, print.em));
  if (letters.length >= Math.max(MIN_SMALL_LETTERS, SMALL_LETTER_SHARE * signs.length))
    return false;
  return ascentOfLine(print, line) > MAX_PRINT_ASCENT_EM * print.em;
}

function isBracket(blob: Box, em: number): boolean {
  const height = heightOf(blob);
  return height > MAX_PRINT_ASCENT_EM * em && widthOf(blob) <= MAX_BRACKET_ASPECT * height;
}

/** The width of the lines that are level with a box. */
export function widthOfRow(box: Box, lines: Box[], em: number): number {
  const { y } = centerOf(box);
  const row = lines.filter(
    ({ top, bottom }) => Math.abs((top + bottom) / 2 - y) <= ROW_TOLERANCE_EM * em,
  );
  return sumOf(row.map(widthOf));
}

/** Those of a column's lines that are printed. A small handwritten sign goes with its row. */
export function printedLines(print: Print, lines: TextLine[]): TextLine[] {
  const { ink, em } = print;
  const usualColor = median(sentencesOf({ lines, em }).map((line) => colorOf(ink, line)));
  const likePrint = lines.filter(
    (line) => !isLargerThanPrint(print, line) && colorOf(ink, line) <= usualColor + MAX_EXTRA_COLOR,
  );

  return likePrint.filter((line) => {
    const width = widthOfRow(line, likePrint, em);
    return (
      width >= MIN_ROW_WIDTH_EM * em && width >= MIN_PRINTED_SHARE * widthOfRow(line, lines, em)
    );
  });
}

function colorOf(ink: Ink, { blobs }: TextLine): number {
  return median(
    strokeOffsets(ink, blobs.slice(-COLOR_SAMPLE_BLOBS)).map((offset) =>
      colorSpreadAt(ink.data, offset),
    ),
  );
}
