import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { LiveZoom } from './use-live-zoom';

interface ZoomedPageProps {
  zoom: LiveZoom;
  /** Layers that are placed for `zoom.drawn`. */
  children: ReactNode;
}

/**
 * Moves its layers with the fingers, without rendering or repainting them. The inner view undoes the
 * drawn viewport, and the outer one applies the live viewport. A redraw changes the inner view and
 * the layers in one commit and leaves the outer view alone, so the page cannot jump.
 */
export function ZoomedPage({ zoom: { live, drawn }, children }: ZoomedPageProps): ReactNode {
  const toLive = [{ translateX: live.x }, { translateY: live.y }, { scale: live.scale }];
  const fromDrawn = [
    { scale: 1 / drawn.scale },
    { translateX: -drawn.x },
    { translateY: -drawn.y },
  ];

  return (
    <Animated.View testID="zoom-layer" style={[styles.layer, { transform: toLive }]}>
      <View testID="zoom-layer" style={[styles.layer, { transform: fromDrawn }]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'top left', pointerEvents: 'none' },
});
