import { percentile } from '../statistics';
import { boxAround, widthOf, type Box } from './box';
import { findMargin, indentOf, type Margin } from './margins';

/** A column is as wide as this share of its lines, since a few may run into the next one. */
const WIDTH_PERCENTILE = 0.85;
const MIN_COLUMN_WIDTH_EM = 8;
/** No two columns start closer together. */
const MIN_COLUMN_PITCH_EM = 15;
/** Two open pages, and a strip of a third. */
const MAX_COLUMNS = 5;

export interface Column extends Margin {
  /** From the margin to where its long lines end. */
  width: number;
}

/** The columns of text, from left to right. */
export function findColumns(lines: Box[], em: number, maxLean: number): Column[] {
  const columns: Column[] = [];
  let rest = lines;
  for (let tries = 0; tries < MAX_COLUMNS; tries += 1) {
    const margin = findMargin(rest, em, maxLean);
    if (!margin) break;

    const column = { ...margin, width: percentile(margin.lines.map(widthOf), WIDTH_PERCENTILE) };
    const isWide = column.width >= MIN_COLUMN_WIDTH_EM * em;
    if (isWide) columns.push(column);
    rest = rest.filter((line) =>
      isWide ? isOutside(line, column, em) : !margin.lines.includes(line),
    );
  }
  return columns.sort((one, other) => boxAround(one.lines).left - boxAround(other.lines).left);
}

function isOutside(line: Box, { edge, width }: Column, em: number): boolean {
  const indent = indentOf(line, edge);
  const pitch = MIN_COLUMN_PITCH_EM * em;
  return indent > Math.max(width, pitch) || indent < -Math.max(widthOf(line), pitch);
}
