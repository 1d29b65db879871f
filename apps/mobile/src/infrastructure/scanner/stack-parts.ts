import { WHOLE_PHOTO } from '@/shared/core/canvas/geometry';
import { pixelsOf } from '@/shared/core/canvas/photo-sizing';
import type { Look } from '@/shared/core/question';
import { layOutStack } from '@/shared/core/scan/stack-layout';
import { chain, fromFractionsOf, toFractionsOf } from '@/shared/core/scan/transform';
import type { PhotoPart } from '../ports/scanner';
import { drawPart, inLook, type DrawnLook } from './draw-page';
import type { Engine } from './engine';
import { openPhoto } from './open-photo';
import { withWorkspace, type Workspace } from './workspace';

/** Each part's photo is freed before the next is opened. */
export async function stackParts(
  engine: Engine,
  workspace: Workspace,
  parts: PhotoPart[],
  look: Look,
): Promise<DrawnLook> {
  const layout = layOutStack(parts);
  const original = workspace.newDrawing(layout);
  const isCleaned = look !== 'original' && parts.some(({ scan }) => scan.lighting);
  const shown = isCleaned ? workspace.newDrawing(layout) : null;

  for (const [index, part] of parts.entries()) {
    // On whole pixels, the print is not blurred a second time.
    const place = pixelsOf(layout.places[index] ?? WHOLE_PHOTO, layout);
    const placing = chain(fromFractionsOf(place), toFractionsOf(layout));
    await withWorkspace(engine.graphics, async (partWorkspace) => {
      const photo = await openPhoto(engine, partWorkspace, part.uri);
      const drawn = await inLook(
        partWorkspace,
        await drawPart(partWorkspace, photo, part, place, look),
        look,
      );
      original.draw(drawn.original, placing);
      shown?.draw(drawn.shown ?? drawn.original, placing);
    });
  }
  return { look, original: original.snapshot(), shown: shown && shown.snapshot() };
}
