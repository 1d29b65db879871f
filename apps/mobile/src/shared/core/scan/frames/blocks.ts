import type { FoundFrame } from '../page-scan';
import { between, boxAround, centerOf, heightOf, type Box } from '../print/box';
import { isPrinted, isText, type Piece } from './column-content';
import type { Mark } from './numbers';
import { boxOfPrint, hasSeveralLines, isPassage, paragraphsOf, TOUCHING_EM } from './paragraphs';

/** A question starts this far above the middle of its number, */
const FIRST_LINE_RISE_EM = 0.8;
/** or up to this far if a fraction or a figure beside the number reaches higher. */
const MAX_RISE_EM = 3;
/** No question has a larger blank inside it. */
const MAX_INNER_GAP_EM = 9;
/** Anything lower is one line, such as the answers at the foot of the page. */
const MIN_BLOCK_HEIGHT_EM = 1.8;

export interface Block extends Box {
  role: FoundFrame['role'];
}

/** Divides a column at its numbers. */
export function blocksByNumbers(pieces: Piece[], marks: Mark[], em: number): Block[] {
  const numbers = marks.filter(({ isNumber }) => isNumber);
  const otherMarks = marks.filter(({ isNumber }) => !isNumber);
  // What runs past a number is a rule or the page's edge.
  const content = pieces.filter((piece) => !numbers.some((number) => runsPast(piece, number, em)));
  const tops = numbers.map((number) => topOfQuestion(content, number, em));

  const questions = numbers.flatMap((number, index): Block[] => {
    const section = between(content, tops[index], tops[index + 1]);
    const laterMarks = between(otherMarks, number.top, tops[index + 1]);
    const end = endOfQuestion(section, laterMarks, em);
    const question = questionIn(between(section, 0, end), number, em);
    const passages = unnumberedBlocks(between(section, end), em).filter(
      ({ role }) => role === 'passage',
    );
    return [{ ...boxOfPrint(question, em), role: 'question' }, ...passages];
  });
  return [...unnumberedBlocks(between(content, 0, tops[0]), em), ...questions].filter(
    (block) => heightOf(block) >= MIN_BLOCK_HEIGHT_EM * em,
  );
}

function runsPast(piece: Box, number: Box, em: number): boolean {
  return piece.top < number.top - MAX_RISE_EM * em && piece.bottom > number.bottom;
}

export function topOfQuestion(pieces: Piece[], number: Box, em: number): number {
  const middle = centerOf(number).y;
  const beside = pieces.filter(
    (piece) => piece.bottom > middle - TOUCHING_EM * em && piece.top > middle - MAX_RISE_EM * em,
  );
  return Math.min(middle - FIRST_LINE_RISE_EM * em, boxAround(beside).top);
}

function unnumberedBlocks(pieces: Piece[], em: number): Block[] {
  return paragraphsOf(pieces, em)
    .filter((paragraph) => hasSeveralLines(paragraph, em))
    .map((paragraph) => ({
      ...boxOfPrint(paragraph, em),
      role: isPassage(paragraph, em) ? 'passage' : 'continuation',
    }));
}

/** Where a passage, the page's footer or a question that the photo cuts off begins, if one does. */
function endOfQuestion(section: Piece[], laterMarks: Box[], em: number): number {
  const printed = section.filter(isPrinted);
  for (const mark of laterMarks) {
    const end = mark.top - TOUCHING_EM * em;
    const isAfterBlank = !printed.some(
      ({ top, bottom }) => top < end && bottom > end - TOUCHING_EM * em,
    );
    const rest = between(printed, end);
    if (isAfterBlank && (isPassage(rest, em) || !hasSeveralLines(rest, em))) return end;
  }
  const last = paragraphsOf(section, em).slice(1).at(-1);
  return last && isPassage(last, em) ? boxAround(last).top : Infinity;
}

function questionIn(section: Piece[], number: Box, em: number): Piece[] {
  const [first = [], ...rest] = paragraphsOf(section, em);
  const question: Piece[] = [
    { ...number, kind: 'label', isAtMargin: false, hasLetter: false },
    ...first,
  ];
  for (const paragraph of rest) {
    const gap = boxAround(paragraph).top - boxAround(question).bottom;
    const isPart = paragraph.some((piece) => isText(piece) || piece.kind === 'figure');
    if (isPart && gap <= MAX_INNER_GAP_EM * em) question.push(...paragraph);
  }
  return question;
}
