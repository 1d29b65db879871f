/**
 * What the scanner found in a photo. The *photo* is the file, upright as a gallery shows it. The
 * *page* is that photo turned and straightened. Frames and covers are regions of the page.
 */
import { z } from 'zod';
import { regionOn, turnedSize, WHOLE_PHOTO, type Region, type Size } from '../canvas/geometry';
import { rectSchema } from '../canvas/geometry-schemas';
import { regionBetween } from '../canvas/regions';
import {
  chain,
  inverseOf,
  toFractionsOf,
  transformRect,
  turning,
  type Transform,
} from './transform';

const entry = z.number();

const foundFrameSchema = z.object({
  region: rectSchema,
  /**
   * A `question` starts with its number. The other two have none, and are guesses: a `passage` is
   * for the questions after it, and a `continuation` ends the question before it.
   */
  role: z.enum(['question', 'passage', 'continuation']),
});

const lightingSchema = z.object({
  /** The colour of the bare paper across the photo, as a small picture in base64. */
  paperMap: z.string(),
  /** The share of the paper's brightness that becomes black. */
  blackPoint: z.number(),
});

/** Plain JSON of about 20 KB, for a draft to store. */
export const pageScanSchema = z.object({
  /** A `closeUp` is any photo that is not a whole page of print. */
  kind: z.enum(['page', 'closeUp', 'screenshot']),
  /** The size of the page before it is shrunk for storing. */
  size: z.object({ width: z.number(), height: z.number() }),
  /** From fractions of the photo to fractions of the page. */
  transform: z.tuple([entry, entry, entry, entry, entry, entry, entry, entry, entry]),
  /** In reading order. */
  frames: z.array(foundFrameSchema),
  /** The print's font size in pixels of `size`, or `null` if no print was found. */
  textHeight: z.number().nullable(),
  /** `null` if the photo is not cleaned, so that every look gives the original. */
  lighting: lightingSchema.nullable(),
});

export type FoundFrame = z.infer<typeof foundFrameSchema>;
export type Lighting = z.infer<typeof lightingSchema>;
export type PageScan = z.infer<typeof pageScanSchema>;

/** For a photo that is only turned. */
export function scanAsTaken(photo: Size, quarterTurns: number): PageScan {
  return {
    kind: 'closeUp',
    size: turnedSize(photo, quarterTurns),
    transform: turning(quarterTurns),
    frames: [],
    textHeight: null,
    lighting: null,
  };
}

/** `straightening` acts on fractions of the page, which grows so that no corner is cut off. */
export function straightened(scan: PageScan, straightening: Transform): PageScan {
  const bounds = transformRect(straightening, WHOLE_PHOTO);
  const { width, height } = regionOn(scan.size, bounds);
  return {
    ...scan,
    size: { width: Math.round(width), height: Math.round(height) },
    transform: chain(scan.transform, straightening, toFractionsOf(bounds)),
  };
}

/** Where a region of the photo, such as a stored cover, lies on the page. */
export function regionOnPage(region: Region, scan: PageScan): Region {
  return transformRegion(scan.transform, region);
}

/** Where a frame or cover lies after the same photo has been scanned again, as after Rotate. */
export function regionAfterRescan(region: Region, before: PageScan, after: PageScan): Region {
  return transformRegion(chain(inverseOf(before.transform), after.transform), region);
}

function transformRegion(transform: Transform, region: Region): Region {
  const { x, y, width, height } = transformRect(transform, region);
  return regionBetween({ x, y }, { x: x + width, y: y + height });
}
