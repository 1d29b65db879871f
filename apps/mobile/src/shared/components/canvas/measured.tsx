import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import type { Size } from '@/shared/core/canvas/geometry';

interface MeasuredProps extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** Fills the space that is left, and draws its content once it knows how large that is. */
export function Measured({ style, children, ...rest }: MeasuredProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="canvas" onLayout={measure} style={[styles.canvas, style]} {...rest}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
