import type { Region, Size } from '@/shared/core/canvas/geometry';

export interface Picture extends Size {
  uri: string;
}

export interface PhotoPicker {
  /** The URIs of the chosen photos in the order of choosing; none after a cancel. */
  pick: (limit: number) => Promise<string[]>;
  /** A pick that finished after Android had closed the app behind the picker. It is given once. */
  recover: () => Promise<string[]>;
}

export interface PhotoProcessor {
  /**
   * Decodes a photo once, turns it clockwise, and saves each frame to the cache as the upright
   * JPEG that the archive stores.
   */
  crop: (uri: string, quarterTurns: number, frames: Region[]) => Promise<Picture[]>;
  /** A JPEG copy that fits in `box`, as base64. */
  shrink: (picture: Picture, box: Size, quality: number) => Promise<string>;
}
