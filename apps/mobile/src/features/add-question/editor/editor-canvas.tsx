import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { ImageLayer } from '@/shared/components/canvas/layers';
import { TouchSurface } from '@/shared/components/canvas/touch-surface';
import { useZoom } from '@/shared/components/canvas/use-zoom';
import { rectOf, regionOn, type Point, type Rect, type Size } from '@/shared/core/canvas/geometry';
import { sceneAround, toPage, toScreen, type Scene } from '@/shared/core/canvas/viewport';
import type { FrameGroup } from '@/shared/core/draft/frame-groups';
import type { Editor } from './editor-store';
import { MarkupLayer } from './markup-layer';

/** Keeps the photo's corners clear of the system's edge gestures. */
const PHOTO_INSET = 24;

/** Height over width. A phone's own screen stays under it, and a scrolled screenshot does not. */
const LONG_RATIO = 2.5;

export function isLongPicture({ width, height }: Size): boolean {
  return height > LONG_RATIO * width;
}

/** A long screenshot opens at full width, since it would be a sliver if all of it showed. */
function sceneOf(photo: Rect, canvasSize: Size): Scene {
  const room = isLongPicture(photo) ? { ...canvasSize, height: Infinity } : canvasSize;
  return { ...sceneAround(photo, room, PHOTO_INSET), canvasSize };
}

interface EditorCanvasProps {
  editor: Editor;
  groups: FrameGroup[];
  canvasSize: Size;
}

export function EditorCanvas({ editor, groups, canvasSize }: EditorCanvasProps): ReactNode {
  const { files } = useApp();
  const { preview } = editor.markup.page;
  const photo = rectOf(preview);
  const { viewport, pinch } = useZoom(sceneOf(photo, canvasSize));

  function asFraction(point: Point): Point {
    const { x, y } = toPage(point, viewport);
    return { x: x / photo.width, y: y / photo.height };
  }

  return (
    <>
      <ImageLayer uri={files.uriOf(preview.path)} rect={photo} viewport={viewport} />
      <MarkupLayer
        editor={editor}
        groups={groups}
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
