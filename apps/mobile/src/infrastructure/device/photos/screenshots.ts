import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Screenshots } from '@/infrastructure/ports/screenshots';
import type { Size } from '@/shared/core/canvas/geometry';

/** Both libraries take points on iOS and pixels on Android. */
function inNativeUnits(pixels: Size): Size {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: pixels.width / pixelsPerUnit, height: pixels.height / pixelsPerUnit };
}

export const screenshots: Screenshots = {
  ofDrawing: (drawing, pixels) =>
    new Promise((resolve) => drawing.toDataURL(resolve, inNativeUnits(pixels))),

  async ofView(view, pixels) {
    const location = await captureRef(
      { current: view },
      { format: 'png', ...inNativeUnits(pixels) },
    );
    // iOS answers with a bare path.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
