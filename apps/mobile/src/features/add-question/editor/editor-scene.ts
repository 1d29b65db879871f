import { Platform } from 'react-native';
import type { Rect, Size } from '@/shared/core/canvas/geometry';
import { sceneAround, type Scene } from '@/shared/core/canvas/viewport';

/** Room for a finger at the photo's corners. */
const INSET = 24;
/** Android's Back gesture starts at either side of the screen. */
const ANDROID_SIDE_INSET = 40;

/** Height over width. A phone's own screen stays under it, and a scrolled screenshot does not. */
const LONG_RATIO = 2.5;

export function isLongPicture({ width, height }: Size): boolean {
  return height > LONG_RATIO * width;
}

/** A long screenshot opens at full width, since it would be a sliver if all of it showed. */
export function sceneOf(photo: Rect, canvasSize: Size): Scene {
  const extraInset = Platform.OS === 'android' ? ANDROID_SIDE_INSET - INSET : 0;
  const room = {
    width: canvasSize.width - 2 * extraInset,
    height: isLongPicture(photo) ? Infinity : canvasSize.height,
  };
  const { page, fitScale } = sceneAround(photo, room, INSET);
  const margin = extraInset / fitScale;
  return {
    canvasSize,
    fitScale,
    page: { ...page, x: page.x - margin, width: page.width + 2 * margin },
  };
}
