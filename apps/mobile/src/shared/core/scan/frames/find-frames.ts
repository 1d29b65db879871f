import { regionBetween } from '../../canvas/regions';
import type { FoundFrame } from '../page-scan';
import type { Print } from '../print/find-print';
import { splitIntoBands } from './bands';
import { blocksByNumbers, type Block } from './blocks';
import { contentOf } from './column-content';
import { blocksByGaps } from './flush-blocks';
import { findNumberedColumns, type NumberedColumn } from './numbered-columns';

/** The paper that a frame keeps around its print, unless a neighbour is closer. */
const SIDE_PADDING_EM = 0.6;
const TOP_PADDING_EM = 0.6;
/** Working often starts right under the options. */
const BOTTOM_PADDING_EM = 0.35;

/** The frames of a cleaned, straightened page, in reading order. */
export function findFrames(print: Print): FoundFrame[] {
  const columns = findNumberedColumns(print);
  const bands = splitIntoBands(print, columns);
  return bands.length === 1
    ? framesIn(print, columns)
    : bands.flatMap((band) => framesIn(band, findNumberedColumns(band)));
}

function framesIn(print: Print, columns: NumberedColumn[]): FoundFrame[] {
  return columns.flatMap((column) => {
    const pieces = contentOf(print, column);
    const blocks =
      column.score > 0
        ? blocksByNumbers(pieces, column.marks, print.em)
        : blocksByGaps(pieces, print.em);
    return framesAround(blocks, print);
  });
}

function framesAround(blocks: Block[], { ink, em }: Print): FoundFrame[] {
  return blocks.map(({ role, ...block }, index) => {
    const blankAbove = block.top - (blocks[index - 1]?.bottom ?? -Infinity);
    const blankBelow = (blocks[index + 1]?.top ?? Infinity) - block.bottom;
    const top = block.top - Math.min(TOP_PADDING_EM * em, blankAbove / 2);
    const bottom = block.bottom + Math.min(BOTTOM_PADDING_EM * em, blankBelow / 2);
    const region = regionBetween(
      { x: (block.left - SIDE_PADDING_EM * em) / ink.width, y: top / ink.height },
      { x: (block.right + SIDE_PADDING_EM * em) / ink.width, y: bottom / ink.height },
    );
    return { region, role };
  });
}
