import { sumOf } from '../../lists';
import { boxAround, centerOf, groupByGaps, heightOf, widthOf, type Box } from '../print/box';
import { isPrinted, isText, type Piece } from './column-content';

/** Lines of one paragraph, and the parts of a fraction, are closer together than this. */
export const TOUCHING_EM = 0.45;
/** A label is at most this far from what it names. */
const LABEL_GAP_EM = 1;
/** A larger blank divides a question from what may be something else. */
const PARAGRAPH_GAP_EM = 2.2;
/** Unlike options, a passage is closely set, and has several lines about as long as its longest. */
const MAX_PASSAGE_PITCH_EM = 1.55;
const MIN_PASSAGE_LINES = 4;
const FULL_LINE_SHARE = 0.85;
/** Ink further right of the print than this is the page's edge or the desk. */
const SIDE_REACH_EM = 2;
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
  // A label or two alone at the end is the page's number or footer.
  const end = parts.findLastIndex(
    (part) => part.length > MAX_FOOTER_LABELS || part.some(({ kind }) => kind !== 'label'),
  );
  const print = boxAround(parts.slice(0, Math.max(end, 0) + 1).flat());
  return boxAround(
    pieces.filter(
      (piece) =>
        centerOf(piece).y < print.bottom + TOUCHING_EM * em &&
        piece.left < print.right + SIDE_REACH_EM * em,
    ),
  );
}
