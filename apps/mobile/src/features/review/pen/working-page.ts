import { space } from '@ramak/tokens';
import { scaleToFit, type Rect, type Size } from '@/shared/core/canvas/geometry';

const PHOTO_INSET = space.gap;
/** On a tablet, a wider photo would leave no room to write. */
const WIDEST_PHOTO = 560;
/** The floating tools cover this much of the window's foot. */
const TOOLS_HEIGHT = 76;

/**
 * The page for solving a question, in its photo's pixels. It is as wide as the window, with the
 * whole photo fitted at the top and a window's height of paper below.
 */
export function workingPage(photo: Size, window: Size): Rect {
  const scale = scaleToFit(photo, {
    width: Math.min(window.width - 2 * PHOTO_INSET, WIDEST_PHOTO),
    height: Math.max(window.height - PHOTO_INSET - TOOLS_HEIGHT, window.height / 2),
  });
  const width = window.width / scale;
  return {
    x: (photo.width - width) / 2,
    y: -PHOTO_INSET / scale,
    width,
    height: photo.height + (PHOTO_INSET + window.height) / scale,
  };
}
