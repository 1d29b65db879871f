import { paperColors } from '@ramak/tokens';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { regionOn, type Rect } from '@/shared/core/canvas/geometry';
import { toScreen, type Viewport } from '@/shared/core/canvas/viewport';
import type { ShownPhoto } from '@/shared/core/question';
import { MissingPhoto } from '../photos/photo';

export function placedAt({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

interface ImageLayerProps {
  uri: string;
  /** The part of the page that the image fills. */
  rect: Rect;
  viewport: Viewport;
}

/**
 * An image is decoded at its layout size. So this one is laid out pixel for pixel and only
 * transformed into place, which keeps small print sharp at any zoom.
 */
export function ImageLayer({ uri, rect, viewport }: ImageLayerProps): ReactNode {
  const [isMissing, setIsMissing] = useState(false);
  const onScreen = toScreen(rect, viewport);
  const width = rect.width / PixelRatio.get();
  const height = rect.height / PixelRatio.get();
  const transform = [
    { translateX: onScreen.x + (onScreen.width - width) / 2 },
    { translateY: onScreen.y + (onScreen.height - height) / 2 },
    { scale: viewport.scale * PixelRatio.get() },
  ];

  if (isMissing) {
    return (
      <View style={placedAt(onScreen)}>
        <MissingPhoto />
      </View>
    );
  }
  return (
    <View testID="image-layer" style={[placedAt({ x: 0, y: 0, width, height }), { transform }]}>
      <Image
        source={{ uri }}
        contentFit="fill"
        cachePolicy="none"
        onError={() => setIsMissing(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/**
 * Plain views. An SVG ends at the canvas's edge, so a page that is being moved would bring its photo
 * into view uncovered.
 */
export function CoverLayer({
  photo,
  viewport,
}: {
  photo: ShownPhoto;
  viewport: Viewport;
}): ReactNode {
  return photo.covers.map((cover, index) => (
    <View
      key={index}
      testID="cover"
      style={[placedAt(toScreen(regionOn(photo, cover), viewport)), styles.cover]}
    />
  ));
}

interface ShapeLayerProps {
  viewport: Viewport;
  /** SVG shapes in the page's coordinates. */
  children: ReactNode;
}

/** Android paints an `Svg` into a bitmap of its own size, so it stays as large as the canvas and zooms inside. */
export function ShapeLayer({ viewport: { scale, x, y }, children }: ShapeLayerProps): ReactNode {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G testID="shape-layer" transform={`matrix(${scale} 0 0 ${scale} ${x} ${y})`}>
        {children}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: paperColors.photoGround },
});
