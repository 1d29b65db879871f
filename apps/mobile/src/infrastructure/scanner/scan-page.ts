import { WHOLE_PHOTO, type Size } from '@/shared/core/canvas/geometry';
import { isMostlyDark } from '@/shared/core/scan/clean/screenshot';
import { readPage } from '@/shared/core/scan/frames/read-page';
import { scanAsTaken, straightened, type PageScan } from '@/shared/core/scan/page-scan';
import { shrunkToArea, type Pixels } from '@/shared/core/scan/pixels';
import { findStraightening } from '@/shared/core/scan/print/straighten';
import { layOutStack } from '@/shared/core/scan/stack-layout';
import type { ScanOptions } from '../ports/scanner';
import { drawPart, type DrawnPart } from './draw-page';
import { yieldToScreen } from './engine';
import { readPaper } from './read-paper';
import type { Bitmap, Workspace } from './workspace';

/** The frames are found in a copy at least this large, if the photo is. */
const MIN_FRAMING_PIXELS = 1_500_000;

type PageOptions = Omit<ScanOptions, 'look'>;

export interface DrawnPage extends DrawnPart {
  scan: PageScan;
}

export async function scanPage(
  workspace: Workspace,
  photo: Bitmap,
  options: PageOptions,
): Promise<DrawnPage> {
  const page = await drawPage(workspace, photo, await scanPaper(workspace, photo, options));
  const mayShowText = page.scan.lighting !== null || page.scan.kind === 'screenshot';
  if (options.content === 'solution' || !mayShowText) return page;

  // The preview serves, unless the photo is so long that its print has become too small there.
  const size = shrunkToArea(page.scan.size, MIN_FRAMING_PIXELS);
  const copy =
    size.width <= page.original.width ? page : await drawPage(workspace, photo, page.scan, size);
  const scan = readPage(page.scan, readDarkOnLight(workspace, copy));
  await yieldToScreen();
  return { ...page, scan };
}

/** A dark screenshot is read inverted. */
function readDarkOnLight(workspace: Workspace, { original, cleaned }: DrawnPart): Pixels {
  if (cleaned) return cleaned.read();
  const copy = workspace.copy(original, original);
  const pixels = copy.read();
  if (!isMostlyDark(pixels)) return pixels;
  copy.fill(1, 'Difference');
  return copy.read();
}

/** The whole page, at stored size unless another is given. */
export async function drawPage(
  workspace: Workspace,
  photo: Bitmap,
  scan: PageScan,
  size?: Size,
): Promise<DrawnPage> {
  const whole = { scan, frame: WHOLE_PHOTO };
  return {
    scan,
    ...(await drawPart(workspace, photo, whole, size ?? layOutStack([whole]), 'clean')),
  };
}

/** A scan that can be drawn, but has no frames or text height yet. */
export async function scanPaper(
  workspace: Workspace,
  photo: Bitmap,
  options: PageOptions,
): Promise<PageScan> {
  const turned = scanAsTaken(photo, options.quarterTurns);
  const paper = await readPaper(workspace, photo, options);
  if (paper === 'screenshot') return { ...turned, kind: 'screenshot' };
  if (paper === 'notPaper') return turned;

  const lit = { ...turned, lighting: paper.lighting };
  const straightening = options.shouldStraighten && paper.print && findStraightening(paper.print);
  return straightening ? straightened(lit, straightening) : lit;
}
