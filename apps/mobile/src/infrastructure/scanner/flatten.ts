import { rectOf, scaleToFit, type Rect, type Size } from '@/shared/core/canvas/geometry';
import { shrunkBy } from '@/shared/core/scan/pixels';
import {
  chain,
  fromFractionsOf,
  toFractionsOf,
  type Transform,
} from '@/shared/core/scan/transform';
import type { PhotoWithInk } from '../ports/scanner';
import { yieldToScreen, type Engine } from './engine';
import { decodeFile } from './open-photo';
import type { Bitmap, Workspace } from './workspace';

export async function flatten(
  engine: Engine,
  workspace: Workspace,
  photo: PhotoWithInk,
  box: Size,
): Promise<Bitmap> {
  // The covers go on before shrinking, which would smear what they hide past their edges.
  const file = await decodeFile(engine, workspace, photo.uri);
  const covered = workspace.copy(file, file);
  for (const cover of photo.covers) covered.fill(1, 'Src', cover);
  await yieldToScreen();

  const { ink } = photo;
  const bounds = rectAroundBoth(rectOf(photo), ink?.page ?? rectOf(photo));
  const placing = (rect: Rect): Transform => chain(fromFractionsOf(rect), toFractionsOf(bounds));
  const drawing = workspace.newDrawing(shrunkBy(bounds, scaleToFit(bounds, box)));
  drawing.draw(covered.snapshot(), placing(rectOf(photo)));
  if (ink) drawing.draw(await decodeFile(engine, workspace, ink.uri), placing(ink.page));
  return drawing.snapshot();
}

function rectAroundBoth(one: Rect, other: Rect): Rect {
  const x = Math.min(one.x, other.x);
  const y = Math.min(one.y, other.y);
  const right = Math.max(one.x + one.width, other.x + other.width);
  const bottom = Math.max(one.y + one.height, other.y + other.height);
  return { x, y, width: right - x, height: bottom - y };
}
