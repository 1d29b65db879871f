import { clamp, regionOn, type Rect, type Region, type Size } from './geometry';

export const STORED_PHOTO_BOX: Size = { width: 1600, height: 1600 };
export const STORED_PHOTO_QUALITY = 0.8;

/** A frame in whole pixels that lie inside the photo. */
export function pixelsOf(frame: Region, photo: Size): Rect {
  const exact = regionOn(photo, frame);
  const x = clamp(Math.round(exact.x), 0, photo.width - 1);
  const y = clamp(Math.round(exact.y), 0, photo.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(exact.width), 1, photo.width - x),
    height: clamp(Math.round(exact.height), 1, photo.height - y),
  };
}
