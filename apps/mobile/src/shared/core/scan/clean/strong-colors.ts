import type { Size } from '../../canvas/geometry';
import { BYTES_PER_PIXEL, COLOR_CHANNELS, GREEN, WHITE, type Pixels } from '../pixels';
import { findBlobs } from '../print/blobs';
import { median, stepsBetween } from '../statistics';

/** Every nth cell gives the paper's colour. A prime does not fall in step with the rows. */
const SAMPLE_STEP = 97;
/** A colour's weakest channel has at most this share of its strongest. No shadow is strong. */
const COLORED_SHARE = 0.6;
const STRONG_COLOR_SHARE = 0.45;
/** A map that is this far from the paper's colour has taken some of the print's. */
const STAINED_MAP_SHARE = 0.8;
/** Under this share of the paper's brightness, a camera's noise decides the colour. */
const MIN_BRIGHTNESS = 0.35;
/** A coloured patch with a smaller share of strong cells is a shadow or the desk. */
const MIN_STRONG_CELLS = 0.7;
/** Strong colour over more than this share of the photo is the desk. */
const MAX_COLORED_CELLS = 0.18;

/** Puts paper into the map under a strong colour that is no island, as a band across the page. */
export function keepStrongColors(map: Uint8Array, background: Pixels): Uint8Array {
  const colors = background.data;
  const samples = stepsBetween(0, map.length - 1, SAMPLE_STEP * BYTES_PER_PIXEL);
  const paper = COLOR_CHANNELS.map((channel) =>
    median(samples.map((offset) => map[offset + channel] ?? 0)),
  );
  const [paperRed = WHITE, paperGreen = WHITE, paperBlue = WHITE] = paper;

  /** Wood and skin are weakest in blue, and do not count. */
  function isColored(data: Uint8Array, offset: number, maxShare: number): boolean {
    const red = (data[offset] ?? 0) / paperRed;
    const green = (data[offset + 1] ?? 0) / paperGreen;
    const blue = (data[offset + 2] ?? 0) / paperBlue;
    const weakest = red < green ? red : green;
    if (weakest > maxShare || weakest > blue) return false;
    const strongest = Math.max(red, green, blue);
    return strongest >= MIN_BRIGHTNESS && weakest <= maxShare * strongest;
  }

  const colored: number[] = [];
  for (let offset = 0; offset < map.length; offset += BYTES_PER_PIXEL) {
    if (isColored(colors, offset, COLORED_SHARE) && isColored(map, offset, STAINED_MAP_SHARE))
      colored.push(offset);
  }
  const isStrong = (offset: number): boolean => isColored(colors, offset, STRONG_COLOR_SHARE);
  if (!colored.some(isStrong)) return map;

  const printed = patchesOf(colored, background)
    .filter((patch) => patch.filter(isStrong).length >= MIN_STRONG_CELLS * patch.length)
    .flat();
  if (printed.length > MAX_COLORED_CELLS * (map.length / BYTES_PER_PIXEL)) return map;

  const kept = map.slice();
  for (const offset of printed) kept.set(paper, offset);
  return kept;
}

/** Groups the offsets of cells that touch, so that a band is judged apart from a blue shadow. */
function patchesOf(offsets: number[], { width, height }: Size): number[][] {
  const data = new Uint8Array(width * height * BYTES_PER_PIXEL).fill(WHITE);
  for (const offset of offsets) data[offset + GREEN] = 0;
  return findBlobs({ width, height, data, level: WHITE }).map(({ runs }) =>
    runs.flatMap(({ left, right, top }) =>
      stepsBetween(left, right - 1, 1).map((x) => (top * width + x) * BYTES_PER_PIXEL),
    ),
  );
}
