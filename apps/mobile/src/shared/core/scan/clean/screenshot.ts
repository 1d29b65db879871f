import { BYTES_PER_PIXEL, darkestAt, GREEN, WHITE, type Pixels } from '../pixels';
import { mean, median, stepsBetween } from '../statistics';
import { CORNER_LEVEL } from './islands';

/** Every nth pixel is counted. A prime does not fall in step with the rows. */
const SAMPLE_STEP = 13;
const DARKNESS_SAMPLE_STEP = 499;
/** A screen has one exact colour on this share of it. Lit paper never has. */
const MIN_BACKGROUND_SHARE = 0.6;
/** Less is enough if that colour is almost white, as a photo of paper seldom is. */
const MIN_WHITE_BACKGROUND_SHARE = 0.35;
const ALMOST_WHITE_LEVEL = 235;

const STRIP_PX = 24;
const STRIP_ROW_STEP_PX = 6;
/** A strip with less contrast, in levels, shows no writing. */
const MIN_STRIP_CONTRAST = 40;
const MIN_DARK_STRIP_SHARE = 0.7;

/** Whether a small copy shows a screen or a blackboard, which cleaning would spoil. */
export function isScreenshot(pixels: Pixels): boolean {
  return hasFlatBackground(pixels) || isLightOnDark(pixels);
}

export function isMostlyDark({ data }: Pixels): boolean {
  const offsets = stepsBetween(GREEN, data.length - 1, DARKNESS_SAMPLE_STEP * BYTES_PER_PIXEL);
  return median(offsets.map((offset) => data[offset] ?? 0)) < WHITE / 2;
}

function hasFlatBackground({ data }: Pixels): boolean {
  const counts = new Map<number, number>();
  const step = SAMPLE_STEP * BYTES_PER_PIXEL;
  const view = new DataView(data.buffer, data.byteOffset);
  for (let offset = 0; offset < data.length; offset += step) {
    const color = view.getInt32(offset);
    const count = (counts.get(color) ?? 0) + 1;
    counts.set(color, count);

    const share = (count * step) / data.length;
    if (share > MIN_BACKGROUND_SHARE) return true;
    if (share > MIN_WHITE_BACKGROUND_SHARE && darkestAt(data, offset) >= ALMOST_WHITE_LEVEL)
      return true;
  }
  return false;
}

/** Writing covers less than its background does, so a strip's mean lies nearer the background. */
function isLightOnDark({ data, width, height }: Pixels): boolean {
  const columns = stepsBetween(0, STRIP_PX - 1, 1);
  let writtenCount = 0;
  let darkCount = 0;
  for (let y = 0; y < height; y += STRIP_ROW_STEP_PX) {
    for (let start = y * width; start + STRIP_PX <= (y + 1) * width; start += STRIP_PX) {
      const levels = columns.map((x) => data[(start + x) * BYTES_PER_PIXEL + GREEN] ?? 0);
      const darkest = Math.min(...levels);
      const lightest = Math.max(...levels);
      const entersCorner = Math.max(levels[0] ?? 0, levels.at(-1) ?? 0) >= CORNER_LEVEL;
      if (lightest - darkest < MIN_STRIP_CONTRAST || entersCorner) continue;
      writtenCount += 1;
      if (mean(levels) < (darkest + lightest) / 2) darkCount += 1;
    }
  }
  return darkCount > writtenCount * MIN_DARK_STRIP_SHARE;
}
