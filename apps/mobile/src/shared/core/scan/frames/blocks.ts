import { sumOf } from '../../lists';
import type { FoundFrame } from '../page-scan';
import { boxAround, centerOf, groupByGaps, heightOf, widthOf, type Box } from '../print/box';
import { isPrinted, isText, type Piece } from './column-content';
import type { Mark } from './numbers';

/** A question starts this far above the middle of its number, */
const FIRST_LINE_RISE_EM = 0.8;
/** or up to this far if a fraction or a figure beside the number reaches higher. */
const MAX_RISE_EM = 3;
/** Lines of one paragraph, and the parts of a fraction, are closer together than this. */
const TOUCHING_EM = 0.45;
/** A label is at most this far from what it names. */
const LABEL_GAP_EM = 1;
/** A larger blank divides a question from what may be something else. */
const PARAGRAPH_GAP_EM = 2.2;
/** No question has a larger blank inside it. */
const MAX_INNER_GAP_EM = 9;
/** The height of a paragraph's first two lines. */
const OPENING_EM = 2.5;
/** Unlike options, a passage is closely set, and has several lines about as long as its longest. */
const MAX_PASSAGE_PITCH_EM = 1.55;
const MIN_PASSAGE_LINES = 4;
const FULL_LINE_SHARE = 0.85;
/** Ink further right of the print than this is the page's edge or the desk. */
const SIDE_REACH_EM = 2;
const MIN_CONTINUATION_LINES = 2;

export interface Block extends Box {
  role: FoundFrame['role'];
}

/** Divides a column at its numbers. */
export function blocksByNumbers(pieces: Piece[], marks: Mark[], em: number): Block[] {
  const numbers = marks.filter(({ isNumber }) => isNumber);
  // What runs past a number is a rule or the page's edge.
  const content = pieces.filter((piece) => !numbers.some((number) => runsPast(piece, number, em)));
  const tops = numbers.map((number) => topOfQuestion(content, number, em));

  const questions = numbers.flatMap((number, index): Block[] => {
    const section = between(content, tops[index], tops[index + 1]);
    const end = endOfQuestion(
      section,
      marks.filter(({ top }) => top > number.top),
      em,
    );
    const question = questionIn(between(section, 0, end), number, em);
    const passages = unnumberedBlocks(between(section, end), em).filter(
      ({ role }) => role === 'passage',
    );
    return [{ ...boxOfPrint(question, em), role: 'question' }, ...passages];
  });
  return [...unnumberedBlocks(between(content, 0, tops[0]), em), ...questions];
}

/** For a column whose numbers do not hang: a question starts with a sentence after a blank. */
export function blocksByGaps(pieces: Piece[], em: number): Block[] {
  const questions: Piece[][] = [];
  for (const paragraph of paragraphsOf(pieces, em)) {
    const opening = boxAround(paragraph).top + OPENING_EM * em;
    if (paragraph.some(({ kind, top }) => kind === 'sentence' && top < opening)) questions.push([]);
    questions.at(-1)?.push(...paragraph);
  }
  return questions
    .filter((question) => question.filter(isPrinted).length > 1)
    .map((question) => ({ ...boxOfPrint(question, em), role: 'question' }));
}

function between(pieces: Piece[], top = 0, bottom = Infinity): Piece[] {
  return pieces.filter((piece) => centerOf(piece).y >= top && centerOf(piece).y < bottom);
}

function runsPast(piece: Box, number: Box, em: number): boolean {
  return piece.top < number.top - MAX_RISE_EM * em && piece.bottom > number.bottom;
}

function paragraphsOf(pieces: Piece[], em: number): Piece[][] {
  return groupByGaps(pieces, PARAGRAPH_GAP_EM * em);
}

function topOfQuestion(pieces: Piece[], number: Box, em: number): number {
  const middle = centerOf(number).y;
  const beside = pieces.filter(
    (piece) => piece.bottom > middle - TOUCHING_EM * em && piece.top > middle - MAX_RISE_EM * em,
  );
  return Math.min(middle - FIRST_LINE_RISE_EM * em, boxAround(beside).top);
}

/** A page's heading or footer is too short to make one. */
function unnumberedBlocks(pieces: Piece[], em: number): Block[] {
  return paragraphsOf(pieces, em)
    .filter((paragraph) => paragraph.filter(isText).length >= MIN_CONTINUATION_LINES)
    .map((paragraph) => ({
      ...boxOfPrint(paragraph, em),
      role: isPassage(paragraph, em) ? 'passage' : 'continuation',
    }));
}

/** Where a passage, the page's footer or a question that the photo cuts off begins, if one does. */
function endOfQuestion(section: Piece[], laterMarks: Box[], em: number): number {
  const parts = groupByGaps(section.filter(isPrinted), LABEL_GAP_EM * em);
  for (const [index, part] of parts.entries()) {
    const { top } = boxAround(part);
    const rest = parts.slice(index).flat();
    const startsAtMark = laterMarks.some((mark) => Math.abs(mark.top - top) <= LABEL_GAP_EM * em);
    const isOther = isPassage(rest, em) || rest.filter(isText).length < MIN_CONTINUATION_LINES;
    if (index > 0 && startsAtMark && isOther) return top - TOUCHING_EM * em;
  }
  const last = paragraphsOf(section, em).slice(1).at(-1);
  return last && isPassage(last, em) ? boxAround(last).top : Infinity;
}

function questionIn(section: Piece[], number: Box, em: number): Piece[] {
  const [first = [], ...rest] = paragraphsOf(section, em);
  const question: Piece[] = [{ ...number, kind: 'label' }, ...first];
  for (const paragraph of rest) {
    const gap = boxAround(paragraph).top - boxAround(question).bottom;
    const isPart = paragraph.some((piece) => isText(piece) || piece.kind === 'figure');
    if (isPart && gap <= MAX_INNER_GAP_EM * em) question.push(...paragraph);
  }
  return question;
}

function isPassage(pieces: Piece[], em: number): boolean {
  // The tails of one row may reach into the next.
  const rows = groupByGaps(pieces.filter(isPrinted), -TOUCHING_EM * em);
  const widths = rows.map((row) => sumOf(row.map(widthOf)));
  const full = widths.filter((width) => width >= FULL_LINE_SHARE * Math.max(...widths));
  const pitch = heightOf(boxAround(rows.flat())) / rows.length;
  return full.length >= MIN_PASSAGE_LINES && pitch <= MAX_PASSAGE_PITCH_EM * em;
}

/** The box around the print and any ink level with it, so that working under it is left out. */
function boxOfPrint(pieces: Piece[], em: number): Box {
  const parts = groupByGaps(pieces.filter(isPrinted), LABEL_GAP_EM * em);
  // A label or two alone at the end is the page's number or footer.
  const end = parts.findLastIndex(
    (part) => part.length > 2 || part.some(({ kind }) => kind !== 'label'),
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
