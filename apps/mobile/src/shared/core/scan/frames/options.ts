/** A question ends with its options. */
import { between, boxAround, centerOf, spans, widthOf } from '../print/box';
import { isText, type Piece } from './column-content';
import { MIN_OPTION_WIDTH_EM } from './paragraphs';

/** A list has at least this many options, and a circle may hide the letter of one. */
const MIN_LISTED_OPTIONS = 4;
const MIN_VISIBLE_LETTERS = 3;
/** Text that is closer under a list may be its next option. */
const MAX_LIST_GAP_EM = 3;
/** A fraction in the middle of a line leaves a narrower gap in it. */
const MIN_ROW_GAP_EM = 3;

/** Whether the last text at the margin above `y` is the end of a row or a list of options. */
export function followsOptions(y: number, pieces: Piece[], em: number): boolean {
  const above = between(pieces, 0, y);
  const lines = above
    .filter((piece) => piece.isAtMargin && isText(piece))
    .sort((one, other) => one.top - other.top)
    .slice(-MIN_LISTED_OPTIONS);
  const last = lines.at(-1);
  if (!last) return false;

  const isList = lines.filter(({ hasLetter }) => hasLetter).length >= MIN_VISIBLE_LETTERS;
  const { bottom } = boxAround([last, ...above.filter(({ kind }) => kind === 'sentence')]);
  return startsRow(last, above, em) || (isList && y - bottom > MAX_LIST_GAP_EM * em);
}

function startsRow(line: Piece, pieces: Piece[], em: number): boolean {
  const beside = pieces.filter(
    (piece) =>
      piece.kind === 'label' &&
      spans(piece, centerOf(line).y) &&
      piece.left > line.right + MIN_ROW_GAP_EM * em,
  );
  // Of an option that is a fraction, only the letter is level with the line.
  const hasOptions =
    beside.length > 1 || beside.some((piece) => widthOf(piece) >= MIN_OPTION_WIDTH_EM * em);
  return line.kind === 'text' && hasOptions;
}
