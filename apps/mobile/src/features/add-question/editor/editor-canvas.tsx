import type { ReactNode } from 'react';
import type { Picture } from '@/infrastructure/ports/photos';
import { ImageLayer } from '@/shared/components/canvas/layers';
import { TouchSurface } from '@/shared/components/canvas/touch-surface';
import { useZoom } from '@/shared/components/canvas/use-zoom';
import { rectOf, regionOn, turnedSize, type Point, type Size } from '@/shared/core/canvas/geometry';
import { sceneAround, toPage, toScreen } from '@/shared/core/canvas/viewport';
import type { Editor } from './editor-store';
import { MarkupLayer } from './markup-layer';

/** Keeps the photo's corners clear of the system's edge gestures. */
const PHOTO_INSET = 24;

interface EditorCanvasProps {
  editor: Editor;
  page: Picture;
  canvasSize: Size;
}

export function EditorCanvas({ editor, page, canvasSize }: EditorCanvasProps): ReactNode {
  const { quarterTurns } = editor.markup;
  const photo = rectOf(turnedSize(page, quarterTurns));
  const { viewport, pinch } = useZoom(sceneAround(photo, canvasSize, PHOTO_INSET));

  function asFraction(point: Point): Point {
    const { x, y } = toPage(point, viewport);
    return { x: x / photo.width, y: y / photo.height };
  }

  return (
    <>
      <ImageLayer uri={page.uri} rect={photo} viewport={viewport} quarterTurns={quarterTurns} />
      <MarkupLayer
        editor={editor}
        onScreen={(region) => toScreen(regionOn(photo, region), viewport)}
      />
      <TouchSurface
        onDragStart={(point) => editor.startDrag(asFraction(point), toScreen(photo, viewport))}
        onDragMove={(point) => editor.moveDrag(asFraction(point))}
        onDragEnd={editor.endDrag}
        onDragCancel={editor.cancelDrag}
        onPinch={pinch}
      />
    </>
  );
}
