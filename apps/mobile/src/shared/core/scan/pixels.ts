import type { Size } from '../canvas/geometry';

export const BYTES_PER_PIXEL = 4;
export const COLOR_CHANNELS = [0, 1, 2];
/** Green stands in for brightness, which it follows closely. */
export const GREEN = 1;
export const WHITE = 255;

/** An opaque picture, row by row, with a byte each for red, green, blue and alpha. */
export interface Pixels extends Size {
  data: Uint8Array;
}

/** The brightest channel of the pixel at a byte offset. Only black and dark grey are low in it. */
export function brightestAt(data: Uint8Array, offset: number): number {
  return Math.max(data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0);
}

export function darkestAt(data: Uint8Array, offset: number): number {
  return Math.min(data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0);
}

/** How far apart a pixel's channels are. It is 0 for a grey. */
export function colorSpreadAt(data: Uint8Array, offset: number): number {
  return brightestAt(data, offset) - darkestAt(data, offset);
}

export function setGrey(data: Uint8Array, offset: number, level: number): void {
  data.fill(level, offset, offset + COLOR_CHANNELS.length);
}

/** In whole pixels, and never larger than `size`. */
export function shrunkBy({ width, height }: Size, scale: number): Size {
  const shrink = (side: number): number => Math.max(1, Math.round(side * Math.min(scale, 1)));
  return { width: shrink(width), height: shrink(height) };
}

/** Copies are sized by area, since a limit on the long side would ruin a long screenshot. */
export function shrunkToArea(size: Size, pixelCount: number): Size {
  return shrunkBy(size, Math.sqrt(pixelCount / (size.width * size.height)));
}
