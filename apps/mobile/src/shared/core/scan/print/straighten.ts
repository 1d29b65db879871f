/** Here places are measured from the picture's centre, in long sides. */
import { rectOf, type Size } from '../../canvas/geometry';
import { sumOf } from '../../lists';
import { fitTrend, mean, median, trendAt, type Sample, type Trend } from '../statistics';
import {
  chain,
  fromFractionsOf,
  inverseOf,
  toFractionsOf,
  transformPoint,
  transformRect,
  type Transform,
} from '../transform';
import { centerOf, widthOf, type Box } from './box';
import { findColumns } from './columns';
import type { Print } from './find-print';
import { isLargerThanPrint } from './handwriting';
import { afterNumber, type TextLine } from './text-lines';

/** Shorter lines do not show their slope. */
const MIN_ROW_WIDTH_EM = 7;
/** The usual error in the height of a line's end, and in the place of its start. */
const PLACE_ERROR_EM = 0.1;
/** The fit is repeated without the rows whose slope is further off it than each of these. */
const SLOPE_TOLERANCES = [0.12, 0.04, 0.02];
/** If fewer of the rows agree, they are not lines of print. */
const MIN_AGREEING_SHARE = 0.6;
const MIN_ROWS = 2;
/** In pixels across for each pixel down: about 11°. */
const MAX_MARGIN_LEAN = 0.2;

/** What a hand-held camera usually does. A fit strays from zero by more only on good evidence. */
const USUAL_CONVERGENCE = 0.1;
const USUAL_SHEAR = 0.015;

/** A correction that moves no corner by this share of the long side would only blur the print. */
const MIN_CORRECTION = 0.004;
/** A correction that multiplies the area by more than this is taken for a mistake. */
const MAX_GROWTH = 2;

/**
 * The transform of the picture's fractions that levels the lines and makes the margins upright. It is `null` if
 * the picture is straight already, or does not show which way is straight.
 */
export function findStraightening(print: Print): Transform | null {
  const { width, height } = print.ink;
  const side = Math.max(width, height);
  const centering: Transform = [1, 0, -width / 2, 0, 1, -height / 2, 0, 0, side];

  const slopes = fitRows(print, centering);
  if (!slopes) return null;
  const leveled = chain(centering, leveling(slopes));
  const printed = print.lines.filter((line) => !isLargerThanPrint(print, line));
  const numbered = printed.flatMap((line) => afterNumber(line, print.em) ?? []);
  const leans = fitMargins([...printed, ...numbered], leveled, print.em / side);
  const transform = chain(leveled, makingUpright(leans), inverseOf(centering));
  if (!isWorthApplying(transform, print.ink)) return null;
  return chain(fromFractionsOf(print.ink), transform, toFractionsOf(print.ink));
}

/** The slope of the rows, by the height at which they pass the centre. */
function fitRows({ lines, em }: Print, centering: Transform): Trend | null {
  const rows = lines
    .filter((line) => widthOf(line) >= MIN_ROW_WIDTH_EM * em)
    .map((line): Sample => {
      const { x, y } = transformPoint(centering, centerOf(line));
      const slope = slopeOf(line);
      const error = (PLACE_ERROR_EM * em) / widthOf(line);
      return { at: y - slope * x, value: slope, weight: 1 / error ** 2 };
    });

  let trend = { base: median(rows.map(({ value }) => value)), rate: 0 };
  for (const tolerance of SLOPE_TOLERANCES) {
    const agreeing = rows.filter(
      ({ at, value }) => Math.abs(value - trendAt(trend, at)) < tolerance,
    );
    if (agreeing.length < Math.max(MIN_ROWS, MIN_AGREEING_SHARE * rows.length)) return null;
    trend = fitTrend(agreeing, { base: 0, rate: 1 / USUAL_CONVERGENCE ** 2 });
  }
  return trend;
}

function slopeOf({ blobs }: TextLine): number {
  const samples = blobs
    .flatMap(({ runs }) => runs)
    .map(({ left, right, top }) => ({ at: (left + right) / 2, value: top, weight: right - left }));
  return fitTrend(samples, { base: 0, rate: 0 }).rate;
}

/** Turns the middle row level, and sends the point where the rows meet to infinity. */
function leveling({ base, rate }: Trend): Transform {
  const cos = 1 / Math.hypot(1, base);
  const sin = base * cos;
  return chain([cos, sin, 0, -sin, cos, 0, 0, 0, 1], [1, 0, 0, 0, 1, 0, rate * cos, 0, 1]);
}

/** The lean of the margins once the rows are level, by the place at which they pass the centre. */
function fitMargins(lines: TextLine[], leveled: Transform, em: number): Trend {
  const levelLines = lines.map((line) => leveledLine(line, leveled));
  const samples = findColumns(levelLines, em, MAX_MARGIN_LEAN).map((column): Sample => {
    const heights = column.lines.map(({ top }) => top);
    const middle = mean(heights);
    const spread = sumOf(heights.map((y) => (y - middle) ** 2));
    const weight = spread / (PLACE_ERROR_EM * em) ** 2;
    return { at: column.edge.base, value: column.edge.rate, weight };
  });
  return fitTrend(samples, { base: 1 / USUAL_SHEAR ** 2, rate: 1 / USUAL_CONVERGENCE ** 2 });
}

/** A tilted line's box is taller than the line, so its first blob gives the height of its start. */
function leveledLine(line: TextLine, leveled: Transform): Box {
  const [first = line] = line.blobs;
  const start = transformPoint(leveled, { x: line.left, y: centerOf(first).y });
  const end = transformPoint(leveled, { x: line.right, y: centerOf(line).y });
  return { left: start.x, top: start.y, right: end.x, bottom: start.y };
}

/** Sends the point where the margins meet to infinity, straight down. Rows stay level. */
function makingUpright({ base, rate }: Trend): Transform {
  return [1, -base, 0, 0, 1, 0, 0, rate, 1];
}

function isWorthApplying(transform: Transform, size: Size): boolean {
  const { x, y, width, height } = transformRect(transform, rectOf(size));
  const shifts = [x, y, x + width - size.width, y + height - size.height].map(Math.abs);
  return (
    Math.max(...shifts) >= MIN_CORRECTION * Math.max(size.width, size.height) &&
    width * height <= MAX_GROWTH * size.width * size.height
  );
}
