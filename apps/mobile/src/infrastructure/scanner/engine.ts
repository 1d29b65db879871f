import type { ErrorLog } from '../ports/error-log';
import type { Graphics } from './workspace';

export interface PhotoCache {
  /** Reads any file, in the cache or not. */
  read: (uri: string) => Promise<Uint8Array>;
  /** Resolves with the new file's URI. */
  writeJpeg: (bytes: Uint8Array) => Promise<string>;
  discard: (uri: string) => Promise<void>;
}

/** Has the system write an upright copy of at most `pixelCount` to the cache, and gives its URI. */
export type ConvertPhoto = (
  uri: string,
  pixelCount: number,
  format: 'jpeg' | 'png',
) => Promise<string>;

/** What differs between a phone, the preview and the tests. The scanner's own code does not. */
export interface Engine {
  graphics: Graphics;
  cache: PhotoCache;
  convertPhoto: ConvertPhoto;
  errorLog: ErrorLog;
}

/** Skia and the analysis run on the JavaScript thread, so they let touches in between steps. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
