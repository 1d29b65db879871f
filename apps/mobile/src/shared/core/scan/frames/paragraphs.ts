import { sumOf } from '../../lists';
import { boxAround, centerOf, groupByGaps, heightOf, widthOf, type Box } from '../print/box';
import { isPrinted, isText, type Piece } from './column-content';

/** Lines of one paragraph, and the parts of a fraction, are closer together than this. */
export const TOUCHING_EM = 0.45;
/** The blank above a line of a paragraph that has no tall letters. */
export const LINE_GAP_EM = 0.8;
/** A label is at most this far from what it names. */
const LABEL_GAP_EM = 1.25;
/** A larger blank divides a question from what may be something else. */
export const PARAGRAPH_GAP_EM = 2.2;
/** Unlike options, a passage is closely set, and has several lines about as long as its longest. */
const MAX_PASSAGE_PITCH_EM = 1.55;
const MIN_PASSAGE_LINES = 4;
const FULL_LINE_SHARE = 0.85;
/** Ink further right of the print than this is the page's edge or the desk. */
export const SIDE_REACH_EM = 2;
/** Faint pencil falls apart into pieces that are narrower than an option of one digit. */
export const MIN_OPTION_WIDTH_EM = 1.4;
const MAX_FOOTER_LABELS = 2;

export function paragraphsOf(pieces: Piece[], em: number): Piece[][] {
  return groupByGaps(pieces, PARAGRAPH_GAP_EM * em);
}

/** The tails of one row may reach into the next. */
function rowsOf(pieces: Piece[], em: number): Piece[][] {
  return groupByGaps(pieces, -TOUCHING_EM * em);
}

/** A page's heading or footer has only one. */
export function hasSeveralLines(pieces: Piece[], em: number): boolean {
  return rowsOf(pieces.filter(isText), em).length > 1;
}

export function isPassage(pieces: Piece[], em: number): boolean {
  const rows = rowsOf(pieces.filter(isPrinted), em);
  const widths = rows.map((row) => sumOf(row.map(widthOf)));
  const full = widths.filter((width) => width >= FULL_LINE_SHARE * Math.max(...widths));
  const pitch = heightOf(boxAround(rows.flat())) / rows.length;
  return full.length >= MIN_PASSAGE_LINES && pitch <= MAX_PASSAGE_PITCH_EM * em;
}

/** The box around the print and any ink level with it, so that working under it is left out. */
export function boxOfPrint(pieces: Piece[], em: number): Box {
  const parts = groupByGaps(pieces.filter(isPrinted), LABEL_GAP_EM * em);
  const end = parts.findLastIndex((part, index) =>
    mayEndQuestion(part, parts[index - 1] ?? [], em),
  );
  const print = boxAround(parts.slice(0, Math.max(end, 0) + 1).flat());
  return boxAround(
    pieces.filter(
      (piece) =>
        (centerOf(piece).y < print.bottom + TOUCHING_EM * em || isLastWord(piece, print, em)) &&
        piece.left < print.right + SIDE_REACH_EM * em,
    ),
  );
}

/** A last line of one short word is too little to be told from ink. */
function isLastWord(piece: Piece, print: Box, em: number): boolean {
  return (
    piece.kind === 'ink' && heightOf(piece) <= em && piece.top < print.bottom + LINE_GAP_EM * em
  );
}

/** Options start at the margin or stand in a row. Working and the page's footer do neither. */
function mayEndQuestion(part: Piece[], before: Piece[], em: number): boolean {
  if (part.some(({ kind, isAtMargin }) => kind === 'figure' || isAtMargin)) return true;
  const options = part.filter((piece) => widthOf(piece) >= MIN_OPTION_WIDTH_EM * em);
  const mostInRow = Math.max(...rowsOf(options, em).map((row) => row.length));
  const sentenceCount = part.filter(({ kind }) => kind === 'sentence').length;
  const mayBeFooter = boxAround(part).top - boxAround(before).bottom > PARAGRAPH_GAP_EM * em;
  return mayBeFooter
    ? sentenceCount > 1 || mostInRow > MAX_FOOTER_LABELS
    : sentenceCount > 0 || mostInRow > 1;
}
