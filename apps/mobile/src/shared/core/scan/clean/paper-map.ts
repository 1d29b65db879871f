import { clamp, type Point, type Size } from '../../canvas/geometry';
import { BYTES_PER_PIXEL, type Pixels } from '../pixels';
import { centerOf, heightOf, holds } from '../print/box';
import { isFigure, sentencesOf, type Print } from '../print/find-print';
import { chain, fromFractionsOf, toFractionsOf, transformPoint } from '../transform';
import { findAreas, OUTLINE } from './areas';
import { fillIslands } from './islands';
import { removeOutlinedTints } from './outlined-tints';
import { keepStrongColors } from './strong-colors';

/** The share of the paper's brightness that becomes white. It hides grain and show-through. */
const WHITE_POINT = 0.93;

/**
 * Under a tint the white point rises to 1, or a pale one would vanish. It rises as the paper goes
 * `from` so many times the cell's brightness `to` so many. Outside figures the cell may be shadow.
 */
const TINT_IN_FIGURE = { from: 1.02, to: 1.045 };
const TINT_ELSEWHERE = { from: 1.045, to: 1.09 };

/** Anything taller is the page's own edge or border. */
const MAX_FIGURE_HEIGHT_EM = 25;

/** The colour that should become white at each place, from a small copy without its writing. */
export function mapPaper(background: Pixels, print: Print | null): Pixels {
  const areas = findAreas(background, print);
  const filled = fillIslands(
    removeOutlinedTints(background, areas),
    print ? cellsUnderText(background, print) : [],
  );
  const data = keepStrongColors(filled, background);

  areas.ofCell.forEach((area, cell) => {
    const offset = cell * BYTES_PER_PIXEL;
    const contrast = contrastAt(data, background.data, offset);
    if (contrast <= TINT_IN_FIGURE.from) {
      darken(data, offset, WHITE_POINT);
      return;
    }
    const { from, to } =
      area === OUTLINE || areas.enclosed.has(area) ? TINT_IN_FIGURE : TINT_ELSEWHERE;
    const tint = clamp((contrast - from) / (to - from), 0, 1);
    darken(data, offset, WHITE_POINT + tint * (1 - WHITE_POINT));
  });
  return { ...background, data };
}

/** Sentences stand on bare paper, however dark it is there, unless they are part of a figure. */
function cellsUnderText(grid: Size, print: Print): Point[] {
  const figures = print.blobs.filter(
    (blob) => isFigure(blob, print.em) && heightOf(blob) < MAX_FIGURE_HEIGHT_EM * print.em,
  );
  const toCells = chain(toFractionsOf(print.ink), fromFractionsOf(grid));
  return sentencesOf(print)
    .flatMap(({ blobs }) => blobs.map(centerOf))
    .filter((point) => !figures.some((figure) => holds(figure, point)))
    .map((point) => transformPoint(toCells, point));
}

/** How many times as bright the paper is as the background, in the channel where they differ most. */
function contrastAt(paper: Uint8Array, background: Uint8Array, offset: number): number {
  return Math.max(
    (paper[offset] ?? 0) / (background[offset] || 1),
    (paper[offset + 1] ?? 0) / (background[offset + 1] || 1),
    (paper[offset + 2] ?? 0) / (background[offset + 2] || 1),
  );
}

function darken(data: Uint8Array, offset: number, share: number): void {
  data[offset] = (data[offset] ?? 0) * share;
  data[offset + 1] = (data[offset + 1] ?? 0) * share;
  data[offset + 2] = (data[offset + 2] ?? 0) * share;
}
