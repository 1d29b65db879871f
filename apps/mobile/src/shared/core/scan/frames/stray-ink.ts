import { boxAround, groupByGaps, heightOf, widthOf } from '../print/box';
import { isPrinted, type Piece } from './column-content';
import { LINE_GAP_EM, SIDE_REACH_EM } from './paragraphs';

/** One row of print, with a circle around its letter. */
const MAX_ROW_HEIGHT_EM = 2.4;

/** Working, or the page's edge right of the text, would fill the blanks. */
export function withoutStrayInk(pieces: Piece[], em: number): Piece[] {
  const lines = pieces.filter((piece) => isPrinted(piece) && piece.kind !== 'figure');
  const text = boxAround(lines.filter((line) => widthOf(line) > em));
  const working = pieces.filter(({ kind }) => kind === 'working');
  const circled = groupByGaps(working, 0).filter((row) => isCircledOption(row, lines, em));
  return [...pieces.filter(({ kind }) => kind !== 'working'), ...circled.flat()].filter(
    ({ left }) => left < text.right + SIDE_REACH_EM * em,
  );
}

/** A circle makes a short option look like working, but it still stands close between two lines. */
function isCircledOption(row: Piece[], lines: Piece[], em: number): boolean {
  const box = boxAround(row);
  const isClose = (one: number, other: number): boolean => Math.abs(one - other) < LINE_GAP_EM * em;
  return (
    heightOf(box) <= MAX_ROW_HEIGHT_EM * em &&
    row.some(({ isAtMargin }) => isAtMargin) &&
    lines.some(({ bottom }) => isClose(bottom, box.top)) &&
    lines.some(({ top }) => isClose(top, box.bottom))
  );
}
