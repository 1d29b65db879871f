import { regionOn, scaleToFit, type Region, type Size } from '../canvas/geometry';
import { STORED_PHOTO_BOX } from '../canvas/photo-sizing';
import { coversWithin } from '../canvas/regions';
import { sumOf } from '../lists';
import type { PageScan } from './page-scan';
import { fromFractionsOf, transformRect } from './transform';

/** The font size, in a picture's pixels, under which print is hard to read at any zoom. */
export const MIN_LEGIBLE_TEXT_HEIGHT = 12;

export interface PagePart {
  scan: PageScan;
  frame: Region;
}

export interface StackLayout extends Size {
  /** Where each part lies in the picture. */
  places: Region[];
  textHeight: number | null;
}

/**
 * Lays parts out one under another, flush left, within the size of a stored photo. Each is scaled
 * to the largest print among them. A single part is never enlarged.
 */
export function layOutStack(parts: PagePart[]): StackLayout {
  const textHeight = Math.max(...parts.map(({ scan }) => scan.textHeight ?? 0));
  const sizes = parts.map(({ scan, frame }) => {
    const { width, height } = regionOn(scan.size, frame);
    const scale = scan.textHeight === null ? 1 : textHeight / scan.textHeight;
    return { width: width * scale, height: height * scale };
  });
  const heights = sizes.map((size) => size.height);
  const width = Math.max(...sizes.map((size) => size.width));
  const height = sumOf(heights);
  const scale = Math.min(1, scaleToFit({ width, height }, STORED_PHOTO_BOX));

  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
    places: sizes.map((size, index) => ({
      x: 0,
      y: sumOf(heights.slice(0, index)) / height,
      width: size.width / width,
      height: size.height / height,
    })),
    textHeight: textHeight > 0 ? textHeight * scale : null,
  };
}

/** The parts of a page's covers that lie in a frame, as regions of a stack that has it at `place`. */
export function coversInStack(frame: Region, place: Region, covers: Region[]): Region[] {
  return coversWithin(frame, covers).map((cover) => transformRect(fromFractionsOf(place), cover));
}
