import type { FoundFrame } from '../page-scan';
import { boxAround, centerOf, groupByGaps, type Box } from '../print/box';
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
const MIN_PASSAGE_SENTENCES = 4;
/** A passage fills its lines, where options do not: most are at least this share of the longest. */
const FULL_LINE_SHARE = 0.85;
const MIN_CONTINUATION_LINES = 2;

export interface Block extends Box {
  role: FoundFrame['role'];
}

/** Divides a column at its numbers. */
export function blocksByNumbers(pieces: Piece[], numbers: Mark[], em: number): Block[] {
  const tops = numbers.map((number) => topOfQuestion(pieces, number, em));
  const between = (top: number, bottom = Infinity): Piece[][] =>
    paragraphsOf(
      pieces.filter((piece) => centerOf(piece).y >= top && centerOf(piece).y < bottom),
      em,
    );

  return [
    ...leadingBlocks(between(0, tops[0]), em),
    ...numbers.flatMap((number, index) =>
      questionBlocks(number, between(tops[index] ?? 0, tops[index + 1]), em),
    ),
  ];
}

/** For a column whose numbers do not hang: a question starts with a sentence after a blank. */
export function blocksByGaps(pieces: Piece[], em: number): Block[] {
  const questions: Piece[][] = [];
  for (const paragraph of paragraphsOf(pieces, em)) {
    if (paragraph.find(isPrinted)?.kind === 'sentence') questions.push([]);
    questions.at(-1)?.push(...paragraph);
  }
  return questions
    .filter((question) => question.filter(isPrinted).length > 1)
    .map((question) => ({ ...boxOfPrint(question, em), role: 'question' }));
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

/** What stands above a column's first number, under the page's heading. */
function leadingBlocks(paragraphs: Piece[][], em: number): Block[] {
  return paragraphs
    .filter((paragraph) => paragraph.filter(isText).length >= MIN_CONTINUATION_LINES)
    .map((paragraph) => ({
      ...boxOfPrint(paragraph, em),
      role: isPassage(paragraph) ? 'passage' : 'continuation',
    }));
}

/** A question, and any passage that follows it for the next ones. */
function questionBlocks(number: Box, [first = [], ...rest]: Piece[][], em: number): Block[] {
  const last = rest.at(-1);
  const passage = last && isPassage(last) ? last : null;
  const question: Piece[] = [{ ...number, kind: 'label' }, ...first];
  for (const paragraph of rest) {
    const gap = boxAround(paragraph).top - boxAround(question).bottom;
    // A footer starts as far left as the numbers, or far to the right.
    const isPart = paragraph.some(
      (piece) => piece.left > number.right && (isText(piece) || piece.kind === 'figure'),
    );
    if (paragraph !== passage && isPart && gap <= MAX_INNER_GAP_EM * em)
      question.push(...paragraph);
  }
  const blocks: Block[] = [{ ...boxOfPrint(question, em), role: 'question' }];
  return passage ? [...blocks, { ...boxOfPrint(passage, em), role: 'passage' }] : blocks;
}

function isPassage(paragraph: Piece[]): boolean {
  const lines = paragraph.filter(isText);
  const { left, right } = boxAround(lines);
  const full = lines.filter((line) => line.right - left >= FULL_LINE_SHARE * (right - left));
  return full.length >= MIN_PASSAGE_SENTENCES && full.length > (2 / 3) * lines.length;
}

/** The box around the print and any ink level with it, so that working under it is left out. */
function boxOfPrint(pieces: Piece[], em: number): Box {
  const parts = groupByGaps(pieces.filter(isPrinted), LABEL_GAP_EM * em);
  // A lone label at the end is the page's number or footer.
  const end = parts.findLastIndex((part) => part.length > 1 || part[0]?.kind !== 'label');
  const print = boxAround(parts.slice(0, Math.max(end, 0) + 1).flat());
  const reach = TOUCHING_EM * em;
  return boxAround(pieces.filter((piece) => centerOf(piece).y < print.bottom + reach));
}
