import { space } from '@ramak/tokens';
import type { Rect, Size } from '@/shared/core/canvas/geometry';

export const PHOTO_INSET = space.s12;
/** On a tablet, a wider photo would leave no room to write. */
const ROOMY_PHOTO_WIDTH = 560;
/** The floating tools cover this much of the bottom of the canvas. */
const TOOLS_HEIGHT = 76;
/** A font size in points. */
const MIN_READABLE_TEXT = 12;
/** For a photo whose print was never measured: a booklet's column is about this many font sizes wide. */
const COLUMN_WIDTH_IN_EMS = 28;

/**
 * The page for solving a question, in its photo's pixels. It is as wide as the canvas, with the
 * photo at the top and a canvas's height of paper below.
 */
export function workingPage(photo: Size, textHeight: number | null, canvasSize: Size): Rect {
  const scale = openingScale(photo, textHeight ?? photo.width / COLUMN_WIDTH_IN_EMS, canvasSize);
  const width = canvasSize.width / scale;
  return {
    x: (photo.width - width) / 2,
    y: -PHOTO_INSET / scale,
    width,
    height: photo.height + (PHOTO_INSET + canvasSize.height) / scale,
  };
}

/** Shows the whole photo if its print can be read at that size. Otherwise only its width is fitted. */
function openingScale(photo: Size, textHeight: number, canvasSize: Size): number {
  const clearHeight = Math.max(
    canvasSize.height - PHOTO_INSET - TOOLS_HEIGHT,
    canvasSize.height / 2,
  );
  const fullWidth = (canvasSize.width - 2 * PHOTO_INSET) / photo.width;
  const roomyWidth = Math.min(fullWidth, ROOMY_PHOTO_WIDTH / photo.width);
  const whole = Math.min(roomyWidth, clearHeight / photo.height);
  return [whole, roomyWidth].find((scale) => scale * textHeight >= MIN_READABLE_TEXT) ?? fullWidth;
}
