import { brightestAt, BYTES_PER_PIXEL, darkestAt, WHITE, type Pixels } from '../pixels';

/** A pixel whose channels are this many levels apart is coloured. */
const MIN_COLOR_SPREAD = 40;

/** Whitens the coloured pixels of a cleaned picture. */
export function hideMarks(pixels: Pixels): Pixels {
  const data = pixels.data.slice();
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    if (brightestAt(data, offset) - darkestAt(data, offset) >= MIN_COLOR_SPREAD)
      data.fill(WHITE, offset, offset + BYTES_PER_PIXEL);
  }
  return { ...pixels, data };
}
