import { BYTES_PER_PIXEL, COLOR_CHANNELS, WHITE, type Pixels } from '../pixels';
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
/** It is a desk if fewer of the coloured cells are strong, or more of all cells are coloured. */
const MIN_STRONG_CELLS = 0.7;
const MAX_COLORED_CELLS = 0.18;

/** Puts paper into the map under a strong colour that is no island, as a band across the page. */
export function keepStrongColors(map: Uint8Array, { data: colors }: Pixels): Uint8Array {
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
  const strong = colored.filter((offset) => isColored(colors, offset, STRONG_COLOR_SHARE));
  const isPrint =
    strong.length >= MIN_STRONG_CELLS * colored.length &&
    colored.length <= MAX_COLORED_CELLS * (map.length / BYTES_PER_PIXEL);
  if (!isPrint) return map;

  const kept = map.slice();
  for (const offset of colored) kept.set(paper, offset);
  return kept;
}
