import { sumOf } from '@/shared/core/lists';
import {
  bandHeight,
  bodyHeight,
  COLUMN_WIDTH,
  columnHeight,
  heightNeeded,
  PAGE,
  scaleIn,
  type Band,
  type Block,
  type Slot,
} from './page';

/** The least room to work under a question, in points. */
const WORKING_ROOM = 40;
/** A question that a column would shrink further than this goes across both. */
const MIN_COLUMN_SCALE = 0.86;

/** The bands of each page. Questions keep their order: down the left column, then the right. */
export function arrangeBooklet(blocks: Block[]): Band[][] {
  const pages: Band[][] = [];
  let rest = blocks;
  while (rest.length > 0) {
    const height = bodyHeight(pages.length);
    const bands = fillPage(rest, height);
    pages.push(spreadOver(bands, height));
    rest = rest.slice(bands.flat(2).length);
  }
  return pages;
}

/** Always takes the first block, since no slot is taller than the page. */
function fillPage(blocks: Block[], pageHeight: number): Band[] {
  const slots = blocks.map((block) => {
    const needed = heightNeeded(block, isWide(block) ? PAGE.width : COLUMN_WIDTH);
    return { block, height: Math.min(needed + WORKING_ROOM, pageHeight) };
  });

  const bands: Band[] = [];
  let band = nextBand(slots, pageHeight);
  while (band) {
    bands.push(band);
    band = nextBand(slots.slice(bands.flat(2).length), pageHeight - sumOf(bands.map(bandHeight)));
  }
  return bands;
}

function isWide(block: Block): boolean {
  const slot = { block, height: bodyHeight(0) };
  const inColumn = scaleIn(slot, COLUMN_WIDTH);
  return inColumn < MIN_COLUMN_SCALE && scaleIn(slot, PAGE.width) > inColumn;
}

/** A wide question alone, or as many narrow ones as fit in two columns. `null` if none fits. */
function nextBand(slots: Slot[], room: number): Band | null {
  const [first] = slots;
  if (!first || first.height > room) return null;
  if (isWide(first.block)) return [[first]];

  const taken: Slot[] = [];
  for (const slot of slots) {
    if (isWide(slot.block) || bandHeight(inEvenColumns([...taken, slot])) > room) break;
    taken.push(slot);
  }
  return inEvenColumns(taken);
}

function inEvenColumns(slots: Slot[]): Band {
  return slots
    .map((_, last) => [slots.slice(0, last + 1), slots.slice(last + 1)])
    .reduce((best, band) => (bandHeight(band) <= bandHeight(best) ? band : best));
}

/** Shares what is left of the page among its questions, as room to work. */
function spreadOver(bands: Band[], pageHeight: number): Band[] {
  const extra = (pageHeight - sumOf(bands.map(bandHeight))) / bands.length;
  return bands.map((band) => band.map((column) => stretchTo(column, bandHeight(band) + extra)));
}

function stretchTo(column: Slot[], height: number): Slot[] {
  const spare = height - columnHeight(column);
  return column.map((slot) => ({ ...slot, height: slot.height + spare / column.length }));
}
