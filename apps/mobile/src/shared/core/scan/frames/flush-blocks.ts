/** Where the numbers do not hang, blank space and options tell one question from the next. */
import { between, boxAround, groupByGaps } from '../print/box';
import { topOfQuestion, type Block } from './blocks';
import { isPrinted, type Piece } from './column-content';
import { followsOptions } from './options';
import { boxOfPrint, PARAGRAPH_GAP_EM } from './paragraphs';
import { withoutStrayInk } from './stray-ink';

/** After a line of text this blank is enough. A figure or a formula has as much around it. */
const MIN_GAP_EM = 1.6;
/** The height of a paragraph's first two lines. */
const OPENING_EM = 2.5;
/** The height of a row of options, with its fractions. */
const ENDING_EM = 1.5;

export function blocksByGaps(pieces: Piece[], em: number): Block[] {
  const content = withoutStrayInk(pieces, em);
  const paragraphs = groupByGaps(content, MIN_GAP_EM * em).flatMap((paragraph) =>
    splitAfterOptions(paragraph, content, em),
  );
  const questions: Piece[][] = [];
  paragraphs.forEach((paragraph, index) => {
    if (startsQuestion(paragraphs.slice(index), questions.at(-1) ?? [], em)) questions.push([]);
    questions.at(-1)?.push(...paragraph);
  });
  return questions
    .filter((question) => question.filter(isPrinted).length > 1)
    .map((question) => ({ ...boxOfPrint(question, em), role: 'question' }));
}

/** Faint pencil passes for print and fills the blank under the options, but it makes no sentence. */
function splitAfterOptions(paragraph: Piece[], column: Piece[], em: number): Piece[][] {
  const text = paragraph.filter(startsText);
  const tops = groupByGaps(text, MIN_GAP_EM * em)
    .flatMap(([first]) => (first ? [topOfQuestion(paragraph, first, em)] : []))
    .filter((top) => followsOptions(top, column, em));
  return [0, ...tops]
    .map((top, index) => between(paragraph, top, tops[index]))
    .filter((part) => part.length > 0);
}

/** Whether the first of some paragraphs starts a question, or belongs to the one `before` it. */
function startsQuestion(
  [paragraph = [], next = []]: Piece[][],
  before: Piece[],
  em: number,
): boolean {
  const isUnfinished = before.length > 0 && !hasSentence(before);
  if (isUnfinished) return false;

  const hasEnded = endsAbove(boxAround(paragraph).top, before, em);
  return opensWithText(paragraph, em)
    ? hasEnded || endsAtMargin(before, em)
    : hasEnded && opensWithFigure(paragraph, next, em);
}

function startsText({ kind, isAtMargin }: Piece): boolean {
  return kind === 'sentence' || isAtMargin;
}

function hasSentence(pieces: Piece[]): boolean {
  return pieces.some(({ kind }) => kind === 'sentence');
}

/** With a sentence, or with a number close above a figure and a sentence. */
function opensWithText(paragraph: Piece[], em: number): boolean {
  return hasSentence(paragraph) && openingOf(paragraph, em).some(startsText);
}

/** With a number at the margin, and a figure beside or under it before any sentence. */
function opensWithFigure(paragraph: Piece[], next: Piece[], em: number): boolean {
  const start = opensWithText(next, em) ? paragraph : [...paragraph, ...next];
  return (
    openingOf(paragraph, em).some(({ isAtMargin }) => isAtMargin) &&
    start.some(({ kind }) => kind === 'figure')
  );
}

function openingOf(paragraph: Piece[], em: number): Piece[] {
  return between(paragraph, 0, boxAround(paragraph).top + OPENING_EM * em);
}

/** A question ends with its options, or at a wide blank. */
function endsAbove(y: number, question: Piece[], em: number): boolean {
  return y - boxAround(question).bottom > PARAGRAPH_GAP_EM * em || followsOptions(y, question, em);
}

function endsAtMargin(question: Piece[], em: number): boolean {
  const ending = between(question, boxAround(question).bottom - ENDING_EM * em);
  return ending.some(({ isAtMargin }) => isAtMargin);
}
