import { sizes } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { TouchSurface } from '@/shared/components/canvas/touch-surface';
import type { LiveZoom } from '@/shared/components/canvas/use-live-zoom';
import { useToast } from '@/shared/components/overlays/toast';
import type { Point } from '@/shared/core/canvas/geometry';
import { MAX_MS_BETWEEN_TAPS } from '@/shared/core/canvas/touch-tracker';
import { toPage } from '@/shared/core/canvas/viewport';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { InkStore } from './ink-store';

const ERASER_RADIUS = 12;

interface PenTouchesProps {
  ink: InkStore;
  zoom: LiveZoom;
  fitScale: number;
  /** Every tool then acts as the hand. */
  isReadOnly: boolean;
}

/** Turns touches into strokes, erasing or moves of the page, as the tool says. */
export function PenTouches({ ink, zoom, fitScale, isReadOnly }: PenTouchesProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isStylusOnly = useStore(ink, (state) => state.isStylusOnly);
  const movesPage = useStore(ink, (state) => isReadOnly || state.tool === 'hand');
  const { startDrag, moveDrag, endDrag, cancelDrag, setStylusOnly } = ink.getState();

  function switchToStylus(): void {
    if (isStylusOnly !== null) return;
    setStylusOnly(true);
    toast(t('review.stylusSeen'));
  }

  function start(point: Point): void {
    if (movesPage) return;
    const viewport = zoom.current();
    startDrag(toPage(point, viewport), {
      penWidth: sizes.penWidth / fitScale,
      eraserRadius: ERASER_RADIUS / viewport.scale,
    });
  }

  function move(point: Point, from: Point): void {
    if (movesPage) zoom.pan(from, point);
    else moveDrag(toPage(point, zoom.current()));
  }

  function end({ wasTap }: { wasTap: boolean }): void {
    // A button that goes away when it is pressed leaves the second half of a double tap to the page.
    const wasForButton = wasTap && Date.now() - ink.getState().pressedAt <= MAX_MS_BETWEEN_TAPS;
    if (wasForButton) cancelDrag();
    else endDrag();
    zoom.redraw();
  }

  function cancel(): void {
    cancelDrag();
    zoom.redraw();
  }

  return (
    <TouchSurface
      isStylusOnly={isStylusOnly === true && !movesPage}
      onStylusSeen={switchToStylus}
      onDragStart={start}
      onDragMove={move}
      onDragEnd={end}
      onDragCancel={cancel}
      onDoubleTap={movesPage ? zoom.toggle : undefined}
      onPinch={zoom.pinch}
      onPinchEnd={zoom.redraw}
    />
  );
}
