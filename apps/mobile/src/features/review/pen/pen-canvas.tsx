import { paperColors, sizes } from '@ramak/tokens';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useProfile } from '@/application/profile/profile';
import { ImageLayer, ShapeLayer } from '@/shared/components/canvas/layers';
import { TouchSurface } from '@/shared/components/canvas/touch-surface';
import { useZoom } from '@/shared/components/canvas/use-zoom';
import { FadeIn } from '@/shared/components/display/fade-in';
import { Covers } from '@/shared/components/photos/photo';
import { rectOf, type Size } from '@/shared/core/canvas/geometry';
import { toPage } from '@/shared/core/canvas/viewport';
import type { ShownPhoto } from '@/shared/core/question';
import { DottedPaper } from './dotted-paper';
import { InkCopy, type CaptureInk } from './ink-copy';
import type { InkStore } from './ink-store';
import { FinishedStrokes, StrokeInProgress } from './strokes';
import { workingPage } from './working-page';

const ERASER_RADIUS = 12;

export interface PenCanvasHandle {
  fit: () => void;
  captureInk: CaptureInk;
}

interface PenCanvasProps {
  ref: Ref<PenCanvasHandle>;
  ink: InkStore;
  photo: ShownPhoto;
  hidesCovers: boolean;
  canvasSize: Size;
}

export function PenCanvas({ ref, ink, photo, hidesCovers, canvasSize }: PenCanvasProps): ReactNode {
  // The page keeps its size when the canvas changes, so that ink stays where it was drawn.
  const [page] = useState(() => workingPage(photo, canvasSize));
  const scene = { canvasSize, page, fitScale: canvasSize.width / page.width };
  const { viewport, pinch, fit } = useZoom(scene);
  const toolSizes = {
    penWidth: sizes.penWidth / scene.fitScale,
    eraserRadius: ERASER_RADIUS / viewport.scale,
  };

  const isStylusOnly = useStore(ink, (state) => state.isStylusOnly);
  const { savesInk } = useProfile();
  const { startDrag, moveDrag, endDrag, cancelDrag, setStylusOnly } = ink.getState();
  const capture = useRef<CaptureInk>(null);

  useImperativeHandle(ref, () => ({
    fit,
    captureInk: async () => (await capture.current?.()) ?? null,
  }));

  return (
    <>
      {savesInk && (
        <View style={styles.copy}>
          <InkCopy ref={capture} ink={ink} page={page} />
        </View>
      )}
      <View style={styles.paper} />
      <FadeIn style={StyleSheet.absoluteFill}>
        <ImageLayer uri={photo.uri} rect={rectOf(photo)} viewport={viewport} />
      </FadeIn>
      <ShapeLayer viewport={viewport}>
        <DottedPaper scene={scene} top={photo.height} />
        {!hidesCovers && <Covers photo={photo} />}
        <FinishedStrokes ink={ink} />
      </ShapeLayer>
      {/* A layer of its own, since a change to any shape repaints its whole layer. */}
      <ShapeLayer viewport={viewport}>
        <StrokeInProgress ink={ink} width={toolSizes.penWidth} />
      </ShapeLayer>
      <TouchSurface
        isStylusOnly={isStylusOnly ?? false}
        onStylusSeen={() => setStylusOnly(isStylusOnly ?? true)}
        onDragStart={(point) => startDrag(toPage(point, viewport), toolSizes)}
        onDragMove={(point) => moveDrag(toPage(point, viewport))}
        onDragEnd={endDrag}
        onDragCancel={cancelDrag}
        onPinch={pinch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute' },
  paper: { position: 'absolute', inset: 0, backgroundColor: paperColors.photoGround },
});
