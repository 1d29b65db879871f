import { clamp } from '@/shared/core/canvas/geometry';
import { chunked } from '@/shared/core/lists';
import {
  bodyHeight,
  columnWidthIn,
  heightNeeded,
  PAGE,
  scaleIn,
  type Band,
  type Block,
} from './page';

/** Two tall questions stand side by side even if that shrinks their text by this factor. */
const TALL_PAIR_SCALE = 0.95;

/** The bands of each page. */
export function arrangeTwoPerPage(blocks: Block[]): Band[][] {
  return chunked(blocks, 2).map((pair, pageIndex) => arrangePair(pair, bodyHeight(pageIndex)));
}

function arrangePair(pair: Block[], height: number): Band[] {
  const sideBySide = [pair.map((block) => [{ block, height }])];
  const [first, second] = pair;
  if (!first || !second) return sideBySide;

  const stacked = stack(first, second, height);
  const areTall = pair.every((block) => block.height > block.width);
  const scaleToBeat = meanScale(stacked) * (areTall ? TALL_PAIR_SCALE : 1);
  return meanScale(sideBySide) > scaleToBeat ? sideBySide : stacked;
}

/** Each gets half of the page, unless one needs more than that and the other less. */
function stack(first: Block, second: Block, height: number): Band[] {
  const firstNeeds = heightNeeded(first, PAGE.width);
  const secondLeaves = height - heightNeeded(second, PAGE.width);
  const firstHeight = clamp(
    height / 2,
    Math.min(firstNeeds, secondLeaves),
    Math.max(firstNeeds, secondLeaves),
  );
  return [
    [[{ block: first, height: firstHeight }]],
    [[{ block: second, height: height - firstHeight }]],
  ];
}

/** The geometric mean, so that a little gain for one question never costs the other a lot. */
function meanScale(bands: Band[]): number {
  const scales = bands.flatMap((band) =>
    band.flat().map((slot) => scaleIn(slot, columnWidthIn(band))),
  );
  return Math.sqrt(scales.reduce((product, scale) => product * scale));
}
