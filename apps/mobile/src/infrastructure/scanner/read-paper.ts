import { turnedSize, WHOLE_PHOTO } from '@/shared/core/canvas/geometry';
import { findBlackPoint } from '@/shared/core/scan/clean/black-point';
import { whitenDesk } from '@/shared/core/scan/clean/desk';
import { mapPaper } from '@/shared/core/scan/clean/paper-map';
import { isScreenshot } from '@/shared/core/scan/clean/screenshot';
import { showsPaper } from '@/shared/core/scan/clean/shows-paper';
import type { Lighting } from '@/shared/core/scan/page-scan';
import { shrunkBy, shrunkToArea } from '@/shared/core/scan/pixels';
import { findPrint, type Print } from '@/shared/core/scan/print/find-print';
import { fromFractionsOf, inverseOf, turning } from '@/shared/core/scan/transform';
import type { ScanOptions } from '../ports/scanner';
import { divide } from './draw-page';
import { yieldToScreen } from './engine';
import type { Bitmap, Drawing, Workspace } from './workspace';

/** Enough to tell the lines of a whole page apart. */
const TEXT_COPY_PIXELS = 720 * 960;
/** The paper map's size as a share of that copy's. In a finer map, strokes would not vanish. */
const PAPER_MAP_SCALE = 0.3;
/** One after another, these shifts reach 2 px to each side, which is more than any stroke of print. */
const SHIFTS_PX = [1, 1, -2];
/** In a deep shadow, an error of two levels in the map would show as grey. */
const PAPER_MAP_QUALITY = 0.98;

export interface Paper {
  lighting: Lighting;
  /** Found in a small copy of the turned photo. */
  print: Print | null;
}

export async function readPaper(
  workspace: Workspace,
  photo: Bitmap,
  { quarterTurns, content }: Pick<ScanOptions, 'quarterTurns' | 'content'>,
): Promise<Paper | 'screenshot' | 'notPaper'> {
  const turn = turning(quarterTurns);
  const text = workspace.newDrawing(
    turnedSize(shrunkToArea(photo, TEXT_COPY_PIXELS), quarterTurns),
  );
  text.draw(photo, turn, 'Src');
  const small = workspace.copy(text.snapshot(), shrunkBy(text, PAPER_MAP_SCALE));
  if (isScreenshot(small.read())) return 'screenshot';
  eraseWriting(small);
  await yieldToScreen();

  divide(workspace, text, small.snapshot());
  const pixels = text.read();
  const blackPoint = findBlackPoint(pixels);
  const print = findPrint(pixels, blackPoint);
  await yieldToScreen();

  const background = small.read();
  if (!showsPaper(background, print)) return 'notPaper';
  const paper = mapPaper(background, print);
  // A sharp shadow can pass for the desk, and a solution would lose its pencil there.
  const map = print && content === 'question' ? whitenDesk(paper, background, print) : paper;
  const unturned = workspace.newDrawing(turnedSize(small, quarterTurns));
  unturned.draw(workspace.bitmapOf(map), inverseOf(turn));
  const paperMap = unturned.snapshot().toJpegBase64(PAPER_MAP_QUALITY);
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
