import { space } from '@ramak/tokens';
import { scaleToFit, type Rect, type Size } from '@/shared/core/canvas/geometry';

const PHOTO_INSET = space.s12;
/** On a tablet, a wider photo would leave no room to write. */
const MAX_PHOTO_WIDTH = 560;
/** The floating tools cover this much of the bottom of the canvas. */
const TOOLS_HEIGHT = 76;

/**
 * The page for solving a question, in its photo's pixels. It is as wide as the canvas, with the
 * whole photo fitted at the top and a canvas's height of paper below.
 */
export function workingPage(photo: Size, canvasSize: Size): Rect {
  const scale = scaleToFit(photo, {
    width: Math.min(canvasSize.width - 2 * PHOTO_INSET, MAX_PHOTO_WIDTH),
    height: Math.max(canvasSize.height - PHOTO_INSET - TOOLS_HEIGHT, canvasSize.height / 2),
  });
  const width = canvasSize.width / scale;
  return {
    x: (photo.width - width) / 2,
    y: -PHOTO_INSET / scale,
    width,
    height: photo.height + (PHOTO_INSET + canvasSize.height) / scale,
  };
}
