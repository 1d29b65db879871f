/**
 * A paper map shows no figures, and shadows are soft. So on the way from the photo's border to
 * the text, the greatest sharp rise in brightness is the edge of the sheet.
 */
import { BYTES_PER_PIXEL, GREEN, WHITE, type Pixels } from '../pixels';
import { boxAround, type Box } from '../print/box';
import { sentencesOf, type Print } from '../print/find-print';
import { median, stepsBetween } from '../statistics';

/** An imported constant is slow to look up in a loop over every cell. */
const STEP = BYTES_PER_PIXEL;

/** A desk has less than this share of the brightness of the paper beside it. */
const MAX_DESK_SHARE = 0.86;
/** A small copy blurs the sheet's edge over this many cells. */
const EDGE_CELLS = 3;
/** A shadow's edge has less than this share of its rise in so few cells. */
const MIN_SHARPNESS = 0.84;
/** Straightening leaves corners that are this light or more in the map of a stored picture. */
const CORNER_LEVEL = 232;
/** This share of the desk's brightness becomes white. Grain goes, but any print there would stay. */
const DESK_WHITE_POINT = 0.65;
/** A printed colour lets through less than this share as much of one channel as of another. */
const MAX_WEAK_CHANNEL_SHARE = 0.6;
/** Fewer may be the grain of the desk. */
const MIN_SENTENCES = 3;
/** An edge is straight, so it is evened out over this many cells each way. */
const SMOOTHING_CELLS = 6;

/** One of the photo's four sides. Cells are counted row by row. */
interface Side {
  border: number[];
  /** From one cell to the next. */
  inwards: number;
  /** The cells between the border and the text. */
  room: number;
}

/** Changes a paper map so that the desk around the sheet, and the sheet's edge, come out white. */
export function whitenDesk(map: Pixels, background: Pixels, print: Print): Pixels {
  const sentences = sentencesOf(print);
  if (sentences.length < MIN_SENTENCES) return map;

  const isDesk = findDesk(map, scaled(boxAround(sentences), map.width / print.ink.width));
  const data = map.data.slice();
  const colors = background.data;
  const greens = colors.subarray(GREEN);
  const steps = [-1, 1, -map.width, map.width].map((step) => step * EDGE_CELLS * STEP);
  for (let cell = isDesk.indexOf(1); cell >= 0; cell = isDesk.indexOf(1, cell + 1)) {
    const offset = cell * STEP;
    if (isPrintedColor(colors, map.data, offset)) continue;
    let darkest = offset;
    for (let side = 0; side < steps.length; side += 1) {
      const neighbor = offset + (steps[side] ?? 0);
      if ((greens[neighbor] ?? WHITE) < (greens[darkest] ?? 0)) darkest = neighbor;
    }
    data[offset] = (colors[darkest] ?? 0) * DESK_WHITE_POINT;
    data[offset + 1] = (colors[darkest + 1] ?? 0) * DESK_WHITE_POINT;
    data[offset + 2] = (colors[darkest + 2] ?? 0) * DESK_WHITE_POINT;
  }
  return { ...map, data };
}

/** A band along the sheet's edge is as dark as a desk, but the map has paper under it. */
function isPrintedColor(colors: Uint8Array, map: Uint8Array, offset: number): boolean {
  const red = (colors[offset] ?? 0) / (map[offset] || 1);
  const green = (colors[offset + 1] ?? 0) / (map[offset + 1] || 1);
  const blue = (colors[offset + 2] ?? 0) / (map[offset + 2] || 1);
  return Math.min(red, green) < MAX_WEAK_CHANNEL_SHARE * Math.max(red, green, blue);
}

function scaled({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left * by, top: top * by, right: right * by, bottom: bottom * by };
}

/** Gives 1 for each cell of the desk or the sheet's edge. */
function findDesk(map: Pixels, text: Box): Uint8Array {
  const { width, height } = map;
  const isDesk = new Uint8Array(width * height);
  const rows = stepsBetween(0, isDesk.length - 1, width);
  const columns = stepsBetween(0, width - 1, 1);
  const opposite = (cell: number): number => isDesk.length - 1 - cell;

  markSide(isDesk, map, { border: rows, inwards: 1, room: text.left });
  markSide(isDesk, map, { border: rows.map(opposite), inwards: -1, room: width - text.right });
  markSide(isDesk, map, { border: columns, inwards: width, room: text.top });
  markSide(isDesk, map, {
    border: columns.map(opposite),
    inwards: -width,
    room: height - text.bottom,
  });
  return isDesk;
}

function markSide(isDesk: Uint8Array, { data }: Pixels, { border, inwards, room }: Side): void {
  const greens = data.subarray(GREEN);
  const depths = border.map((start) => {
    const levels: number[] = [];
    let cell = start;
    for (; levels.length < room + EDGE_CELLS && !isDesk[cell]; cell += inwards)
      levels.push(greens[cell * STEP] ?? 0);
    // From a corner of the photo, the way leads past the sheet and into more of the desk.
    return depthOfDesk(levels) || (isDesk[cell] && isEven(levels) ? levels.length : 0);
  });
  border.forEach((start, index) => {
    const depth = median(
      depths.slice(Math.max(index - SMOOTHING_CELLS, 0), index + SMOOTHING_CELLS + 1),
    );
    for (let cells = 0; cells < depth; cells += 1) isDesk[start + cells * inwards] = 1;
  });
}

function isEven(levels: number[]): boolean {
  return Math.min(...levels) > DESK_WHITE_POINT * Math.max(...levels);
}

/** How many of the levels on a way inwards come before the paper. */
function depthOfDesk(levels: number[]): number {
  const start = levels.findIndex((level) => level < CORNER_LEVEL);
  let brightest = 0;
  let bestContrast = 0;
  let depth = 0;
  for (let index = start > 0 ? start + 1 : 0; index + EDGE_CELLS < levels.length; index += 1) {
    const desk = levels[index] ?? 0;
    const paper = levels[index + EDGE_CELLS] ?? 0;
    if (desk > brightest) brightest = desk;
    if (brightest > MAX_DESK_SHARE * paper) continue;
    const wholeRise =
      (levels[index + 2 * EDGE_CELLS] ?? paper) - (levels[index - EDGE_CELLS] ?? desk);
    if (paper - desk < MIN_SHARPNESS * wholeRise || paper / desk <= bestContrast) continue;
    bestContrast = paper / desk;
    depth = index + EDGE_CELLS + 1;
  }
  return depth;
}
