import { between, widthOf } from '../print/box';
import type { Print } from '../print/find-print';
import { indentOf, startsAt } from '../print/margins';
import { findNumberedColumns, type NumberedColumn } from './numbered-columns';

/** A question is wide if a line this near its start runs into the next column. A footer may too. */
const OPENING_EM = 5;
/** A band starts this far above its first number. */
const BAND_RISE_EM = 1;
/** A line in one of two columns is at most this share as wide as the page's widest. */
const MAX_NARROW_SHARE = 0.55;

/** Cuts a page where it changes between questions of full width and questions in columns. */
export function splitIntoBands(print: Print, columns: NumberedColumn[]): Print[] {
  const [first, second = findHiddenColumn(print)] = columns;
  if (!first || !second) return [print];
  const { em } = print;
  const numbers = first.marks.filter(({ isNumber }) => isNumber);
  const wideLines = print.lines.filter(
    (line) => startsAt(line, first.edge, em) && indentOf(line, second.edge) + widthOf(line) > 0,
  );

  const isWide = numbers.map(
    ({ top }) => between(wideLines, top, top + OPENING_EM * em).length > 0,
  );
  const cuts = numbers
    .filter((_, index) => index > 0 && isWide[index] !== isWide[index - 1])
    .map(({ top }) => top - BAND_RISE_EM * em);
  if (cuts.length === 0) return [print];

  return [0, ...cuts].map((top, index) => ({
    ...print,
    blobs: between(print.blobs, top, cuts[index]),
    lines: between(print.lines, top, cuts[index]),
  }));
}

/** Many wide lines hide a second column, so this looks without them. */
function findHiddenColumn(print: Print): NumberedColumn | undefined {
  const maxWidth = MAX_NARROW_SHARE * Math.max(...print.lines.map(widthOf));
  const lines = print.lines.filter((line) => widthOf(line) <= maxWidth);
  return findNumberedColumns({ ...print, lines })
    .slice(1)
    .find(({ score }) => score > 0);
}
