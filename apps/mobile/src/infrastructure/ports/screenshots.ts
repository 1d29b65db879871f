import type { View } from 'react-native';
import type Svg from 'react-native-svg';
import type { Size } from '@/shared/core/canvas/geometry';

/** Pictures of mounted views, at a size in pixels. */
export interface Screenshots {
  /** A transparent PNG as base64. It may never resolve, so give it a time limit. */
  ofDrawing: (drawing: Svg, pixels: Size) => Promise<string>;
  /** The URI of a PNG in the cache. */
  ofView: (view: View, pixels: Size) => Promise<string>;
}
