import { BYTES_PER_PIXEL, GREEN, WHITE, type Pixels } from '../pixels';
import { percentile } from '../statistics';

/** Every nth pixel is read. */
const SAMPLE_STEP = 7;
/** Pixels under this level are writing. */
const WRITING_LEVEL = 200;
/** The darkest share of the writing, which becomes black. */
const BLACK_SHARE = 0.05;
/** Thin print looks faint in a small copy. Stretching it further would turn grey shading black. */
const MAX_BLACK_POINT = 0.37;

/** The share of white that should become black, in a picture whose paper is white already. */
export function findBlackPoint({ data }: Pixels): number {
  const levels: number[] = [];
  for (let offset = GREEN; offset < data.length; offset += SAMPLE_STEP * BYTES_PER_PIXEL) {
    const level = data[offset] ?? WHITE;
    if (level < WRITING_LEVEL) levels.push(level);
  }
  return Math.min(percentile(levels, BLACK_SHARE) / WHITE, MAX_BLACK_POINT);
}
