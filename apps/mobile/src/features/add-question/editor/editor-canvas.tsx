import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { ImageLayer } from '@/shared/components/canvas/layers';
import { TouchSurface } from '@/shared/components/canvas/touch-surface';
import { useZoom } from '@/shared/components/canvas/use-zoom';
import {
  rectOf,
  regionOn,
  type Point,
  type Rect,
  type Region,
  type Size,
} from '@/shared/core/canvas/geometry';
import { toPage, toScreen } from '@/shared/core/canvas/viewport';
import type { FrameGroup } from '@/shared/core/draft/frame-groups';
import { isLongPicture, sceneOf } from './editor-scene';
import type { Editor } from './editor-store';
import { MarkupLayer } from './markup-layer';
import { SharpStrips } from './sharp-strips';

interface EditorCanvasProps {
  pageId: number;
  editor: Editor;
  groups: FrameGroup[];
  canvasSize: Size;
}

export function EditorCanvas({ pageId, editor, groups, canvasSize }: EditorCanvasProps): ReactNode {
  const { files } = useApp();
  const { page } = editor.markup;
  const { preview } = page;
  const photo = rectOf(preview);
  const { viewport, pinch } = useZoom(sceneOf(photo, canvasSize));
  const onScreen = (region: Region): Rect => toScreen(regionOn(photo, region), viewport);

  function asFraction(point: Point): Point {
    const { x, y } = toPage(point, viewport);
    return { x: x / photo.width, y: y / photo.height };
  }

  return (
    <>
      <ImageLayer uri={files.uriOf(preview.path)} rect={photo} viewport={viewport} />
      {isLongPicture(preview) && <SharpStrips pageId={pageId} page={page} onScreen={onScreen} />}
      <MarkupLayer editor={editor} groups={groups} onScreen={onScreen} />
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
