import type { Rect, Region, Size } from '@/shared/core/canvas/geometry';
import type { Look, ShownPhoto } from '@/shared/core/question';
import type { PageScan } from '@/shared/core/scan/page-scan';
import type { PagePart } from '@/shared/core/scan/stack-layout';
import type { Picture } from './photos';

/** A JPEG in the cache, as the archive stores it. The caller discards `uri` and `originalUri`. */
export interface ScannedPicture extends Picture {
  /** `original`, whatever was asked for, if the photo is a screenshot or could not be cleaned. */
  look: Look;
  /** The same picture uncleaned, at the same size. `null` when the look is `original`. */
  originalUri: string | null;
  /** The print's font size in the picture's pixels, or `null` if no print was found. */
  textHeight: number | null;
}

export interface ScanOptions {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  /** The look of the preview. */
  look: Look;
  /** A solution is cleaned so that its pencil stays. It gets no frames and no text height. */
  content: 'question' | 'solution';
  /** `false` only turns it. That suits a stored picture that the scanner straightened before. */
  shouldStraighten: boolean;
}

export interface ScannedPage {
  scan: PageScan;
  /** The whole page, as `crop` gives it for `WHOLE_PHOTO`. It can be stored as a question. */
  preview: ScannedPicture;
}

/** A frame of the photo at `uri`. */
export interface PhotoPart extends PagePart {
  uri: string;
}

export interface PhotoWithInk extends ShownPhoto {
  /** A transparent PNG, and where it lies in the photo's pixels. The copy grows to hold both. */
  ink?: { uri: string; page: Rect };
}

/**
 * Makes every picture that the app stores, prints or shares. Calls run one at a time, in order.
 * Each rejects if its file is unreadable or cut short, or if the result cannot be written. No call
 * changes the file that it reads.
 */
export interface Scanner {
  /** If the analysis fails, the cause is logged and the page is the photo as taken. */
  scan: (uri: string, options: ScanOptions) => Promise<ScannedPage>;
  /** Crops frames of the page from the full-size photo, which is decoded once and not analysed. */
  crop: (uri: string, scan: PageScan, frames: Region[], look: Look) => Promise<ScannedPicture[]>;
  /** Joins parts into one picture. `layOutStack` tells its size, text height and places beforehand. */
  stack: (parts: PhotoPart[], look: Look) => Promise<ScannedPicture>;
  /**
   * Cleans a stored uncleaned picture into a new file in the cache, pixel for pixel, so covers and
   * ink stay in place. Gives `null` if it is a screenshot or could not be cleaned.
   */
  clean: (
    uri: string,
    look: Exclude<Look, 'original'>,
    content: ScanOptions['content'],
  ) => Promise<Picture | null>;
  /** The photo as it was taken, as a JPEG of stored size in the cache. */
  resize: (uri: string) => Promise<Picture>;
  /** The text height of a stored photo that has none recorded, or `null` if it shows no print. */
  measureText: (uri: string) => Promise<number | null>;
  /**
   * A JPEG in base64 with the covers and any ink as part of its pixels. It fits in `box` and is
   * never enlarged. `quality` is from 0 to 1.
   */
  flatten: (photo: PhotoWithInk, box: Size, quality: number) => Promise<string>;
  /** The same as a `.jpg` file in the cache, which the caller discards. */
  flattenToFile: (photo: PhotoWithInk, box: Size, quality: number) => Promise<Picture>;
}
