import type { Size } from '@/shared/core/canvas/geometry';
import type { Look } from '@/shared/core/question';
import { dropColor, erasePencil } from '@/shared/core/scan/clean/hide-marks';
import { shrunkBy } from '@/shared/core/scan/pixels';
import type { PagePart } from '@/shared/core/scan/stack-layout';
import { chain, toFractionsOf, type Transform } from '@/shared/core/scan/transform';
import { yieldToScreen } from './engine';
import type { Bitmap, Drawing, Workspace } from './workspace';

/** A frame of a page, before and after cleaning. */
export interface DrawnPart {
  original: Bitmap;
  /** `null` if it stays as it was taken. */
  cleaned: Drawing | null;
}

export interface DrawnLook {
  look: Look;
  original: Bitmap;
  /** `null` if the picture in this look is the original. */
  shown: Bitmap | null;
}

export async function drawPart(
  workspace: Workspace,
  photo: Bitmap,
  { scan, frame }: PagePart,
  size: Size,
  look: Look,
): Promise<DrawnPart> {
  const transform = chain(scan.transform, toFractionsOf(frame));
  const scale = size.width / (frame.width * scan.size.width);
  const drawing = workspace.newDrawing(size);
  drawing.draw(halvedFor(workspace, photo, scale), transform, 'Src');
  const original = drawing.snapshot();
  await yieldToScreen();
  if (look === 'original' || !scan.lighting) return { original, cleaned: null };

  const paperMap = workspace.decode(scan.lighting.paperMap);
  if (!paperMap) throw new Error('The paper map could not be decoded.');
  divide(workspace, drawing, paperMap, transform);
  drawing.fill(1 - scan.lighting.blackPoint, 'ColorBurn');
  await yieldToScreen();
  return { original, cleaned: drawing };
}

export async function inLook(
  workspace: Workspace,
  { original, cleaned }: DrawnPart,
  look: Look,
): Promise<DrawnLook> {
  if (look === 'original' || !cleaned) return { look, original, shown: null };
  if (look === 'clean') return { look, original, shown: cleaned.snapshot() };

  const grey = dropColor(cleaned.read());
  await yieldToScreen();
  const shown = workspace.bitmapOf(erasePencil(grey));
  await yieldToScreen();
  return { look, original, shown };
}

/** Makes `paper` white. Colour dodge divides by the inverse of what is drawn. */
export function divide(
  workspace: Workspace,
  drawing: Drawing,
  paper: Bitmap,
  transform?: Transform,
): void {
  const inverse = workspace.copy(paper, paper);
  inverse.fill(1, 'Difference');
  drawing.draw(inverse.snapshot(), transform, 'ColorDodge');
}

/** In perspective Skia uses no mipmaps, so at less than half size it would skip thin strokes. */
function halvedFor(workspace: Workspace, photo: Bitmap, scale: number): Bitmap {
  const halvings = Math.floor(-Math.log2(scale));
  return halvings < 1 ? photo : workspace.copy(photo, shrunkBy(photo, 0.5 ** halvings)).snapshot();
}
