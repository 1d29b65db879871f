import { paperColors } from '@ramak/tokens';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverLayer, ImageLayer, ShapeLayer } from '@/shared/components/canvas/layers';
import { useLiveZoom } from '@/shared/components/canvas/use-live-zoom';
import { ZoomedPage } from '@/shared/components/canvas/zoomed-page';
import { FadeIn } from '@/shared/components/display/fade-in';
import { rectOf, type Size } from '@/shared/core/canvas/geometry';
import type { ShownPhoto } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { DottedPaper } from './dotted-paper';
import { InkCopy, type CaptureInk } from './ink-copy';
import type { InkStore } from './ink-store';
import { LiveStrokeLayer } from './live-stroke-layer';
import { PenTouches } from './pen-touches';
import { ScrollButton } from './scroll-button';
import { FinishedStrokes } from './strokes';
import { workingPage } from './working-page';

export interface PenCanvasHandle {
  fit: () => void;
  captureInk: CaptureInk;
}

interface PenCanvasProps {
  ref: Ref<PenCanvasHandle>;
  ink: InkStore;
  photo: ShownPhoto;
  textHeight: number | null;
  /** A finger then moves the page, whatever the tool. */
  isReadOnly: boolean;
  canvasSize: Size;
}

export function PenCanvas({
  ref,
  ink,
  photo,
  textHeight,
  isReadOnly,
  canvasSize,
}: PenCanvasProps): ReactNode {
  const { t } = useTranslation();
  // The page keeps its size when the canvas changes, so that ink stays where it was drawn.
  const [page] = useState(() => workingPage(photo, textHeight, canvasSize));
  const scene = { canvasSize, page, fitScale: canvasSize.width / page.width };
  const zoom = useLiveZoom(scene);
  const viewport = zoom.drawn;
  const capture = useRef<CaptureInk>(null);

  useImperativeHandle(ref, () => ({
    fit: zoom.fit,
    captureInk: async () => (await capture.current?.()) ?? null,
  }));

  return (
    <>
      {/* The paper hides it. */}
      <InkCopy ref={capture} ink={ink} photo={photo} />
      <View accessible aria-label={t('review.canvas')} style={styles.paper}>
        <ZoomedPage zoom={zoom}>
          <FadeIn key={photo.uri} style={StyleSheet.absoluteFill}>
            <ImageLayer uri={photo.uri} rect={rectOf(photo)} viewport={viewport} />
          </FadeIn>
          <CoverLayer photo={photo} viewport={viewport} />
          <ShapeLayer viewport={viewport}>
            <DottedPaper scene={scene} top={photo.height} />
            <FinishedStrokes ink={ink} />
          </ShapeLayer>
        </ZoomedPage>
        <LiveStrokeLayer ink={ink} viewport={viewport} canvasSize={canvasSize} />
        <PenTouches ink={ink} zoom={zoom} fitScale={scene.fitScale} isReadOnly={isReadOnly} />
      </View>
      <ScrollButton zoom={zoom} scene={scene} />
    </>
  );
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', inset: 0, backgroundColor: paperColors.photoGround },
});
