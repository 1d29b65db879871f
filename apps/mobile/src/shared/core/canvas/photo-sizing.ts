import { clamp, regionOn, scaleToFit, type Rect, type Region, type Size } from './geometry';

export const STORED_PHOTO_BOX: Size = { width: 1600, height: 1600 };
export const STORED_PHOTO_QUALITY = 0.8;

/** A frame in whole pixels that lie inside the photo. Android throws on any other. */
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

/** The one side to resize by so that a photo fits a box, or `null` if it fits already. */
export function sideToShrink(photo: Size, box: Size): Partial<Size> | null {
  if (scaleToFit(photo, box) >= 1) return null;
  const isWider = photo.width / photo.height >= box.width / box.height;
  return isWider ? { width: box.width } : { height: box.height };
}
