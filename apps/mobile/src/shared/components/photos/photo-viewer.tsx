import { durationsMs, paperColors, sizes, space } from '@ramak/tokens';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rectOf, type Point, type Rect, type Size } from '@/shared/core/canvas/geometry';
import { sceneAround, toScreen } from '@/shared/core/canvas/viewport';
import type { ShownPhoto } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { ImageLayer, placedAt, ShapeLayer } from '../canvas/layers';
import { Measured } from '../canvas/measured';
import { TouchSurface } from '../canvas/touch-surface';
import { useZoom } from '../canvas/use-zoom';
import { RoundButton } from '../controls/round-button';
import { Text } from '../display/text';
import { BAR_ROW } from '../navigation/top-bar';
import { OverlayFrame } from '../overlays/overlay-frame';
import type { Overlay } from '../overlays/use-overlay';
import { Covers } from './photo';

interface Picture {
  photo: ShownPhoto;
  /** Saved ink, and where its page lies around the photo. */
  ink?: { uri: string; page: Rect };
}

/** Shows a photo over the whole screen, to be zoomed and moved. */
export function PhotoViewer({
  overlay,
  title,
  ...picture
}: Picture & { overlay: Overlay; title: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const close = (): void => void overlay.close();
  const frame = {
    backgroundColor: colors.page,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <OverlayFrame
      overlay={overlay}
      durationMs={durationsMs.fade}
      rise={0}
      onRequestClose={close}
      style={frame}
    >
      <View style={BAR_ROW}>
        <RoundButton icon="close" label={t('common.close')} onPress={close} />
        <Text kind="heading" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
      </View>
      <Measured>
        {(canvasSize) => <ZoomablePicture canvasSize={canvasSize} {...picture} />}
      </Measured>
    </OverlayFrame>
  );
}

function ZoomablePicture({ photo, ink, canvasSize }: Picture & { canvasSize: Size }): ReactNode {
  const page = ink?.page ?? rectOf(photo);
  const { viewport, pinch, pan } = useZoom(sceneAround(page, canvasSize, space.s8));
  const lastPoint = useRef<Point>({ x: 0, y: 0 });

  function rememberPoint(point: Point): void {
    lastPoint.current = point;
  }

  function panTo(point: Point): void {
    pan(lastPoint.current, point);
    rememberPoint(point);
  }

  return (
    <>
      <View style={[placedAt(toScreen(page, viewport)), styles.paper]} />
      <ImageLayer uri={photo.uri} rect={rectOf(photo)} viewport={viewport} />
      <ShapeLayer viewport={viewport}>
        <Covers photo={photo} />
      </ShapeLayer>
      {ink && <ImageLayer uri={ink.uri} rect={ink.page} viewport={viewport} />}
      <TouchSurface onDragStart={rememberPoint} onDragMove={panTo} onPinch={pinch} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginRight: sizes.target },
  paper: { backgroundColor: paperColors.photoGround },
});
