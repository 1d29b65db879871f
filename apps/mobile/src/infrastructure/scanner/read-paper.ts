import { turnedSize, WHOLE_PHOTO } from '@/shared/core/canvas/geometry';
import { findBlackPoint } from '@/shared/core/scan/clean/black-point';
import { mapPaper } from '@/shared/core/scan/clean/paper-map';
import { isScreenshot } from '@/shared/core/scan/clean/screenshot';
import type { Lighting } from '@/shared/core/scan/page-scan';
import { shrunkBy, shrunkToArea } from '@/shared/core/scan/pixels';
import { findPrint, placesOfText, type Print } from '@/shared/core/scan/print/find-print';
import {
  chain,
  fromFractionsOf,
  inverseOf,
  transformPoint,
  turning,
} from '@/shared/core/scan/transform';
import { divide } from './draw-page';
import { yieldToScreen } from './engine';
import type { Bitmap, Drawing, Workspace } from './workspace';

const SMALL_COPY_PIXELS = 330 * 440;
/** The paper map's sides, as a share of the small copy's. */
const PAPER_MAP_SCALE = 0.6;
/** Enough to tell the lines of a whole page apart. */
const TEXT_COPY_PIXELS = 720 * 960;
/** One after another, these shifts reach 3 px to each side, which is more than any stroke of print. */
const SHIFTS_PX = [1, 2, -3];
/** In a deep shadow, an error of two levels in the map would show as grey. */
const PAPER_MAP_QUALITY = 0.98;

export interface Paper {
  lighting: Lighting;
  /** Found in a small copy of the turned photo. */
  print: Print | null;
}

/** Gives `null` if the photo does not show paper. */
export async function readPaper(
  workspace: Workspace,
  photo: Bitmap,
  quarterTurns: number,
): Promise<Paper | null> {
  const small = workspace.copy(photo, shrunkToArea(photo, SMALL_COPY_PIXELS));
  if (isScreenshot(small.read())) return null;
  eraseWriting(small);
  const background = small.snapshot();
  await yieldToScreen();

  const turn = turning(quarterTurns);
  const text = workspace.newDrawing(
    turnedSize(shrunkToArea(photo, TEXT_COPY_PIXELS), quarterTurns),
  );
  text.draw(photo, turn);
  divide(workspace, text, background, turn);
  const pixels = text.read();
  const blackPoint = findBlackPoint(pixels);
  const print = findPrint(pixels, blackPoint);
  await yieldToScreen();

  const cells = workspace.copy(background, shrunkBy(background, PAPER_MAP_SCALE)).read();
  const toCells = chain(inverseOf(turn), fromFractionsOf(cells));
  const textCells = print ? placesOfText(print).map((place) => transformPoint(toCells, place)) : [];
  const paperMap = workspace.bitmapOf(mapPaper(cells, textCells)).toJpegBase64(PAPER_MAP_QUALITY);
  await yieldToScreen();
  return { lighting: { paperMap, blackPoint }, print };
}

/** Spreads light over dark and back again (a closing). Strokes vanish, and shadows keep their edges. */
function eraseWriting(drawing: Drawing): void {
  for (const shift of SHIFTS_PX) spread(drawing, shift, 'Lighten');
  for (const shift of SHIFTS_PX) spread(drawing, -shift, 'Darken');
}

function spread(drawing: Drawing, shift: number, blend: 'Lighten' | 'Darken'): void {
  const across = { ...WHOLE_PHOTO, x: shift / drawing.width };
  const down = { ...WHOLE_PHOTO, y: shift / drawing.height };
  drawing.draw(drawing.snapshot(), fromFractionsOf(across), blend);
  drawing.draw(drawing.snapshot(), fromFractionsOf(down), blend);
}
