import { sumOf } from '../../lists';
import { boxAround, centerOf, widthOf, type Box } from '../print/box';
import { findColumns, type Column } from '../print/columns';
import { isSentence, type Print } from '../print/find-print';
import { findMargin, indentOf, type Margin } from '../print/margins';
import { bestOf } from '../statistics';
import { isList, startsQuestions } from './false-numbers';
import { findNumbering, NO_NUMBERING, type Numbering } from './numbers';

/** What straightening may have left, in pixels across for each pixel down. */
const MAX_LEAN = 0.03;
/** Passages may start this far left of the questions' text, and options this far right of it. */
const MAX_INDENT_EM = 4.5;
const MIN_INDENT_EM = 0.7;
/** The questions' margin has at least this share of the text of the column's fullest margin. */
const MIN_TEXT_SHARE = 0.25;
/** A column with less than this share of its width in the picture belongs to the facing page. */
const MIN_VISIBLE_SHARE = 0.8;
/** A column without numbers is part of a table, unless it has this share of a numbered one's text. */
const MIN_UNNUMBERED_TEXT_SHARE = 0.5;
/** The least blank between a column and the next one's numbers. A rule or a logo may lie in it. */
const GUTTER_EM = 2.5;
/** How far options and figures may reach beyond the text of the last column. */
const OVERHANG_EM = 5;
const MIN_OPTIONS_IN_ROW = 4;
/** No gap in a row of options is more than this many times the first. */
const MAX_OPTION_GAP_GROWTH = 1.3;

export interface NumberedColumn extends Margin, Numbering {
  /** Whatever starts within this many pixels of the margin belongs to the column. */
  reach: number;
}

/** The page's columns from left to right, each with the margin that its numbers hang from. */
export function findNumberedColumns(print: Print): NumberedColumn[] {
  const { lines, em, ink } = print;
  const found = findColumns(lines, em, MAX_LEAN);
  const widest = Math.max(...found.map(({ width }) => width));
  const columns = found
    .filter((column) => leftOf(column) + MIN_VISIBLE_SHARE * widest <= ink.width)
    .map((column) => withNumbers(print, column));

  const mostText = Math.max(0, ...columns.filter(({ score }) => score > 0).map(textAt));
  return columns
    .filter((column) => column.score > 0 || textAt(column) >= MIN_UNNUMBERED_TEXT_SHARE * mostText)
    .map((column, index, all) => {
      const next = all[index + 1];
      const reach = next
        ? leftOf(next) - next.hang - GUTTER_EM * em - leftOf(column)
        : Math.max(widest + OVERHANG_EM * em, widestRow(print, column));
      return { ...column, reach };
    });
}

/** Options may spread over a page on which every sentence is short. */
function widestRow({ lines, em }: Print, margin: Margin): number {
  const ends = lines
    .filter((line) => Math.abs(indentOf(line, margin.edge)) < MAX_INDENT_EM * em)
    .map((first) => (isSentence(first, em) ? first.right : endOfOptions(first, lines, em)));
  return Math.max(...ends) - leftOf(margin);
}

/** Options are evenly spaced, so a wider gap leads to something else, such as the facing page. */
function endOfOptions(first: Box, lines: Box[], em: number): number {
  const { y } = centerOf(first);
  const [second, ...rest] = lines.filter(
    (line) => line.left > first.right && line.top < y && line.bottom > y && !isSentence(line, em),
  );
  if (!second) return first.right;

  const maxGap = MAX_OPTION_GAP_GROWTH * (second.left - first.right);
  const options = [first, second];
  for (const line of rest) {
    if (line.left - boxAround(options).right <= maxGap) options.push(line);
  }
  return options.length >= MIN_OPTIONS_IN_ROW ? boxAround(options).right : first.right;
}

function textAt({ lines }: Margin): number {
  return sumOf(lines.map(widthOf));
}

function leftOf({ lines }: Margin): number {
  return boxAround(lines).left;
}

/** The margin with the most text may be a passage's or the options', so its neighbours are tried. */
function withNumbers(print: Print, column: Column): Margin & Numbering {
  const { lines, em } = print;
  const numbered = (margin: Margin): Margin & Numbering => ({
    ...margin,
    ...findNumbering(print, margin.edge),
  });
  const [left, right] = [-1, 1].map((side) => {
    const nearby = lines.filter((line) => {
      const indent = (side * indentOf(line, column.edge)) / em;
      return indent > MIN_INDENT_EM && indent < MAX_INDENT_EM;
    });
    return findMargin(nearby, em, MAX_LEAN);
  });
  const margins = [column, left, right].flatMap((margin) =>
    margin && textAt(margin) >= MIN_TEXT_SHARE * textAt(column) ? [numbered(margin)] : [],
  );
  const best = bestOf(margins, (margin) => margin.score * textAt(margin));
  // Where no number hangs, the questions start at the leftmost margin.
  const leftmost = left ?? column;
  const reach = leftOf(column) + column.width - leftOf(leftmost);
  const flush = { ...leftmost, ...NO_NUMBERING, reach };
  const hangs =
    best && startsQuestions(print, { ...best, reach: column.width }) && !isList(print, best, flush);
  return hangs ? best : flush;
}
