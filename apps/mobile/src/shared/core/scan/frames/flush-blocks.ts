/** Where the numbers do not hang, only blank space tells one question from the next. */
import { between, boxAround, groupByGaps, widthOf } from '../print/box';
import type { Block } from './blocks';
import { isPrinted, type Piece } from './column-content';
import { boxOfPrint, PARAGRAPH_GAP_EM, SIDE_REACH_EM } from './paragraphs';

/** After a line of text this blank is enough. A figure or a formula has as much around it. */
const MIN_GAP_EM = 1.6;
/** The height of a paragraph's first two lines. */
const OPENING_EM = 2.5;
/** The height of a row of options, with its fractions. */
const ENDING_EM = 1.5;

export function blocksByGaps(pieces: Piece[], em: number): Block[] {
  const paragraphs = groupByGaps(withoutStrayInk(pieces, em), MIN_GAP_EM * em);
  const questions: Piece[][] = [];
  paragraphs.forEach((paragraph, index) => {
    const before = paragraphs[index - 1] ?? [];
    if (opensQuestion(paragraph, em) && areApart(before, paragraph, em)) questions.push([]);
    questions.at(-1)?.push(...paragraph);
  });
  return questions
    .filter((question) => question.filter(isPrinted).length > 1)
    .map((question) => ({ ...boxOfPrint(question, em), role: 'question' }));
}

/** Working, or the page's edge right of the text, would fill the blanks. */
function withoutStrayInk(pieces: Piece[], em: number): Piece[] {
  const text = boxAround(pieces.filter((piece) => isPrinted(piece) && widthOf(piece) > em));
  return pieces.filter(
    ({ kind, left }) => kind !== 'working' && left < text.right + SIDE_REACH_EM * em,
  );
}

/** A question opens with a sentence, or with its number above a figure and a sentence. */
function opensQuestion(paragraph: Piece[], em: number): boolean {
  const opening = between(paragraph, 0, boxAround(paragraph).top + OPENING_EM * em);
  return (
    paragraph.some(({ kind }) => kind === 'sentence') &&
    opening.some(({ kind, isAtMargin }) => kind === 'sentence' || isAtMargin)
  );
}

function areApart(before: Piece[], after: Piece[], em: number): boolean {
  const { bottom } = boxAround(before);
  const ending = between(before, bottom - ENDING_EM * em);
  return (
    boxAround(after).top - bottom > PARAGRAPH_GAP_EM * em ||
    ending.some(({ isAtMargin }) => isAtMargin)
  );
}
