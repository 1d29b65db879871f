import { sumOf } from '../../lists';
import { BYTES_PER_PIXEL, GREEN, type Pixels } from '../pixels';
import type { InkBlob } from '../print/blobs';
import { sentencesOf, type Print } from '../print/find-print';
import { stepsBetween } from '../statistics';

/** Grass or hair makes a few sentences by chance, with less than this share of all the strokes. */
const MIN_TEXT_SHARE = 0.15;

const SAMPLE_STEP_CELLS = 6;
/** A place is even if the cells this far to each side differ by no more than a share and noise. */
const REACH_CELLS = 3;
const MAX_EVEN_CONTRAST = 1.03;
const NOISE_LEVELS = 1;
const MIN_EVEN_SHARE = 0.4;

/** Unlike a face or a view, paper has text on it or is even in brightness under its writing. */
export function showsPaper(background: Pixels, print: Print | null): boolean {
  return (print !== null && hasText(print)) || isEvenInTheMiddle(background);
}

function hasText(print: Print): boolean {
  const letters = sentencesOf(print).flatMap(({ blobs }) => blobs);
  return countRuns(letters) >= MIN_TEXT_SHARE * countRuns(print.blobs);
}

function countRuns(blobs: InkBlob[]): number {
  return sumOf(blobs.map(({ runs }) => runs.length));
}

function isEvenInTheMiddle({ data, width, height }: Pixels): boolean {
  const middleOf = (side: number): number[] =>
    stepsBetween(Math.floor(side / 4), (3 * side) / 4, SAMPLE_STEP_CELLS);
  const cells = middleOf(height).flatMap((y) => middleOf(width).map((x) => y * width + x));
  const even = cells.filter((cell) => {
    const levels = [-1, 1, -width, width].map(
      (step) => data[(cell + step * REACH_CELLS) * BYTES_PER_PIXEL + GREEN] ?? 0,
    );
    return Math.max(...levels) <= MAX_EVEN_CONTRAST * Math.min(...levels) + NOISE_LEVELS;
  });
  return even.length >= MIN_EVEN_SHARE * cells.length;
}
