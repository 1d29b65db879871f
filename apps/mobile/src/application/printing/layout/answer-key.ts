import { chunked, sumOf } from '@/shared/core/lists';
import { lengthOf } from '@/shared/core/text';

/** The dimensions of the answer key's page, in CSS points, on the printer that fits the fewest. */
const COLUMN_HEIGHT = 640;
const LINE_HEIGHT = 15;
export const ENTRY_GAP = 4;
/** Less than a column's width, since wrapping between words leaves lines short. */
const LINE_WIDTH = 190;
const NARROW_CHARACTER = 6.5;
const WIDE_CHARACTER = 13;

/** A key of letters and short numbers is set in tens, as an exam's is. */
const SHORT_KEY = { maxAnswerLength: 4, entriesPerColumn: 10, columnsAcross: 6 };

export interface KeyEntry {
  number: number;
  answer: string;
}

type KeyColumn = KeyEntry[];

export interface KeyPage {
  columns: KeyColumn[];
  /** How many columns the page has room for. */
  columnsAcross: number;
}

export function layOutAnswerKey(answers: (string | null)[]): KeyPage[] {
  const entries = answers.map((answer, index) => ({ number: index + 1, answer: answer ?? '—' }));
  const { maxAnswerLength, entriesPerColumn, columnsAcross } = SHORT_KEY;
  return entries.every(({ answer }) => lengthOf(answer) <= maxAnswerLength)
    ? inPages(chunked(entries, entriesPerColumn), columnsAcross)
    : inPages(inWideColumns(entries), 2);
}

function inPages(allColumns: KeyColumn[], columnsAcross: number): KeyPage[] {
  return chunked(allColumns, columnsAcross).map((columns) => ({ columns, columnsAcross }));
}

/**
 * Each page prints its own number, and the printers cannot count pages for it. So the breaks are
 * computed here, from a high estimate of each entry's height.
 */
function inWideColumns(entries: KeyEntry[]): KeyColumn[] {
  const halfOfAll = sumOf(entries.map(heightOf)) / 2;

  const columns: KeyColumn[] = [];
  let column: KeyColumn = [];
  for (const entry of entries) {
    const height = sumOf(column.map(heightOf));
    if (height >= halfOfAll || height + heightOf(entry) > COLUMN_HEIGHT) {
      columns.push(column);
      column = [];
    }
    column.push(entry);
  }
  return [...columns, column];
}

function heightOf({ answer }: KeyEntry): number {
  const widths = Array.from(answer, (character) =>
    /[a-zçğıöşü\d\s.,()/+=-]/.test(character) ? NARROW_CHARACTER : WIDE_CHARACTER,
  );
  return Math.ceil(sumOf(widths) / LINE_WIDTH) * LINE_HEIGHT + ENTRY_GAP;
}
