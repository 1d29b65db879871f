import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { placedAt, ShapeLayer } from '@/shared/components/canvas/layers';
import { clamp, type Rect, type Size } from '@/shared/core/canvas/geometry';
import { rectAround } from '@/shared/core/canvas/ink';
import { toScreen, type Viewport } from '@/shared/core/canvas/viewport';
import type { InkStore } from './ink-store';
import { ROUND_LINE } from './strokes';

/** In points. The layer grows in steps of this size, so that few touch points need a new layout. */
const GRID = 64;

interface LiveStrokeLayerProps {
  ink: InkStore;
  viewport: Viewport;
  canvasSize: Size;
}

/** Android repaints a whole `Svg` at every change, so the stroke being drawn gets a small one of its own. */
export function LiveStrokeLayer({ ink, viewport, canvasSize }: LiveStrokeLayerProps): ReactNode {
  const stroke = useStore(ink, (state) => state.liveStroke);
  if (!stroke) return null;

  const box = liveBox(toScreen(rectAround([stroke], stroke.width), viewport), canvasSize);
  return (
    <View testID="live-stroke" style={placedAt(box)}>
      <ShapeLayer viewport={{ ...viewport, x: viewport.x - box.x, y: viewport.y - box.y }}>
        <Path d={stroke.path} stroke={stroke.color} strokeWidth={stroke.width} {...ROUND_LINE} />
      </ShapeLayer>
    </View>
  );
}

/** The part of the canvas that holds a stroke. Its size is whole, since an `Svg` drops fractions. */
function liveBox(stroke: Rect, canvasSize: Size): Rect {
  const [x, right] = snappedOutwards(stroke.x, stroke.x + stroke.width, canvasSize.width);
  const [y, bottom] = snappedOutwards(stroke.y, stroke.y + stroke.height, canvasSize.height);
  return { x, y, width: right - x, height: bottom - y };
}

function snappedOutwards(start: number, end: number, canvasLength: number): [number, number] {
  const limit = Math.ceil(canvasLength);
  return [
    clamp(Math.floor(start / GRID) * GRID, 0, limit),
    clamp(Math.ceil(end / GRID) * GRID, 0, limit),
  ];
}
