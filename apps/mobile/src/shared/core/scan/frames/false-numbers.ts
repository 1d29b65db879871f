/** Not everything that hangs left of a margin is a question's number. */
import { between, boxAround, centerOf, groupByGaps, spans, type Box } from '../print/box';
import { isSentence, type Print } from '../print/find-print';
import { indentOf, type Margin } from '../print/margins';
import { contentOf, isPrinted } from './column-content';
import type { NumberedColumn } from './numbered-columns';
import type { Numbering } from './numbers';

/** More marks than this do not line up by chance. */
const MAX_CHANCE_NUMBERS = 2;
const MIN_QUESTION_GAP_EM = 1.4;
/** A heading or a tall formula may start this far above a number. */
const OPENING_EM = 4.5;
/** The text of a list starts at least this far right of the question's. */
const MIN_LIST_INDENT_EM = 0.7;

/** The numerals of a list hang too, but the question's text goes on under them, further left. */
export function isList(
  print: Print,
  { edge, marks }: Margin & Numbering,
  flush: NumberedColumn,
): boolean {
  const { em } = print;
  const numbers = marks.filter(({ isNumber }) => isNumber);
  const outerLines = flush.lines.filter(
    (line) =>
      isSentence(line, em) &&
      indentOf(line, edge) < -MIN_LIST_INDENT_EM * em &&
      !numbers.some((number) => spans(line, centerOf(number).y)),
  );
  if (outerLines.length === 0) return false;

  const paragraphs = paragraphsIn(print, flush);
  const numerals = numbers
    .map(centerOf)
    .filter(({ y }) =>
      paragraphs.some(
        (paragraph) => spans(paragraph, y) && between(outerLines, y, paragraph.bottom).length > 0,
      ),
    );
  return numerals.length >= numbers.length / 2;
}

/** A tick, a circle or a piece of a rule can pass for a number, but lies in the midst of print. */
export function startsQuestions(print: Print, column: NumberedColumn): boolean {
  const numbers = column.marks.filter(({ isNumber }) => isNumber);
  if (numbers.length === 0) return false;
  if (numbers.length > MAX_CHANCE_NUMBERS) return true;

  const { em } = print;
  const paragraphs = paragraphsIn(print, column);
  return numbers
    .map(centerOf)
    .some(
      ({ y }) => !paragraphs.some(({ top, bottom }) => y > top + OPENING_EM * em && y < bottom),
    );
}

function paragraphsIn(print: Print, column: NumberedColumn): Box[] {
  const printed = contentOf(print, column).filter(isPrinted);
  return groupByGaps(printed, MIN_QUESTION_GAP_EM * print.em).map(boxAround);
}
