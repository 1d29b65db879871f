import type { Job } from '@/shared/core/async/job';
import type { Size } from '@/shared/core/canvas/geometry';
import type { ShownPhoto } from '@/shared/core/question';
import type { App } from '../app';
import { failWith } from '../errors/failure';
import { discardFiles } from '../files/stored-files';
import { shownPhoto } from '../questions/shown-photo';
import {
  placedQuestions,
  type PlacedQuestion,
  type WorksheetPages,
} from './layout/lay-out-worksheet';

/** Android prints a blank page above about 14 MiB of HTML. With its text, a worksheet stays under 12. */
const PHOTO_BUDGET_BYTES = 11.5 * 1024 * 1024;
const RESOLUTIONS_DPI = [200, 160, 125, 90];
const JPEG_QUALITY = 0.7;
const POINTS_PER_INCH = 72;

/**
 * A JPEG in base64 for each question, at the size that it prints. The covers are in its pixels, so
 * what they hide cannot be taken out of the PDF. Reports how many copies are done.
 */
export async function makePrintCopies(
  app: App,
  pages: WorksheetPages,
  job: Job,
): Promise<string[]> {
  const questions = placedQuestions(pages);
  const maxBytes = PHOTO_BUDGET_BYTES / questions.length;
  const copies: string[] = [];

  for (const placed of questions) {
    await job.checkpoint();
    const { number } = placed;
    const copy = makeCopy(app, placed, maxBytes);
    copies.push(await copy.catch(failWith('worksheets.photoUnreadable', { number })));
    job.report({ done: copies.length, total: questions.length });
  }
  return copies;
}

async function makeCopy(app: App, placed: PlacedQuestion, maxBytes: number): Promise<string> {
  const photo = shownPhoto(app.files, placed);
  const cleaned =
    placed.photo.needsCleaning && (await app.scanner.clean(photo.uri, 'clean', 'question'));
  if (!cleaned) return sharpestCopyWithin(app, photo, placed.photoBox, maxBytes);
  try {
    return await sharpestCopyWithin(app, { ...photo, ...cleaned }, placed.photoBox, maxBytes);
  } finally {
    await discardFiles(app, [cleaned.uri]);
  }
}

async function sharpestCopyWithin(
  app: App,
  photo: ShownPhoto,
  points: Size,
  maxBytes: number,
): Promise<string> {
  for (const dpi of RESOLUTIONS_DPI) {
    const toPixels = (length: number): number => Math.ceil((length * dpi) / POINTS_PER_INCH);
    const box = { width: toPixels(points.width), height: toPixels(points.height) };
    const copy = await app.scanner.flatten(photo, box, JPEG_QUALITY);
    if (copy.length <= maxBytes) return copy;
  }
  throw new Error('No copy of the photo is small enough to print.');
}
