import { chunked, sumOf } from '@/shared/core/lists';

/** The dimensions of the answer key's page, in points. */
const COLUMN_HEIGHT = 575;
const LINE_HEIGHT = 15;
export const ENTRY_GAP = 4;
/** Less than a column's width, since wrapping between words leaves lines short. */
const LINE_WIDTH = 190;
const NARROW_CHARACTER = 6.5;
const WIDE_CHARACTER = 13;

export interface KeyEntry {
  number: number;
  answer: string;
}

type KeyColumn = KeyEntry[];
type KeyPage = KeyColumn[];

/**
 * Lays the answers out in pages of two columns. Each page prints its own number, and the printers
 * cannot count pages for it, so page breaks are computed here from a high estimate of each height.
 */
export function layOutAnswerKey(answers: (string | null)[]): KeyPage[] {
  const entries = answers.map((answer, index) => ({ number: index + 1, answer: answer ?? '—' }));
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
  return chunked([...columns, column], 2);
}

function heightOf({ answer }: KeyEntry): number {
  const widths = Array.from(answer, (character) =>
    /[a-zçğıöşü\d\s.,()/+=-]/.test(character) ? NARROW_CHARACTER : WIDE_CHARACTER,
  );
  return Math.ceil(sumOf(widths) / LINE_WIDTH) * LINE_HEIGHT + ENTRY_GAP;
}
