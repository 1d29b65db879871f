import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type PanGesture,
} from 'react-native-gesture-handler';
import {
  createTouchTracker,
  type TouchListener,
  type TouchTracker,
} from '@/shared/core/canvas/touch-tracker';

/** An unzoomed layer over a canvas. It reports drags and pinches in the canvas's coordinates. */
export function TouchSurface(listener: TouchListener): ReactNode {
  const [tracker] = useState(() => createTouchTracker(listener));
  const gesture = useMemo(() => gestureFor(tracker), [tracker]);

  useLayoutEffect(() => tracker.setListener(listener));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/**
 * A pan's own position blends all of its pointers, so a resting palm would bend a stroke. The pan
 * only claims the touches until the last one lifts, and the tracker follows each by its id.
 */
function gestureFor(tracker: TouchTracker): PanGesture {
  return Gesture.Pan()
    .withTestId('touches')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(({ changedTouches, pointerType }) => {
      for (const touch of changedTouches) tracker.down(touch, pointerType === PointerType.STYLUS);
    })
    .onTouchesMove(({ changedTouches }) => tracker.move(changedTouches))
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach(tracker.up))
    .onTouchesCancelled(({ changedTouches }) => changedTouches.forEach(tracker.cancel))
    .onFinalize(() => tracker.reset());
}
