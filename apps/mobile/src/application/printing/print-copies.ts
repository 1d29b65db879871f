import type { Job } from '@/shared/core/async/job';
import type { Question } from '@/shared/core/question';
import type { App } from '../app';
import { failWith } from '../errors/failure';
import { shownPhoto } from '../questions/shown-photo';
import { PHOTO_BOX_MM, type PrintedQuestion } from './worksheet-document';

/** Android prints a blank page above about 14 MiB of HTML. With its text, a worksheet stays under 12. */
const PHOTO_BUDGET_BYTES = 11.5 * 1024 * 1024;
const RESOLUTIONS_DPI = [200, 160, 125, 90];
const JPEG_QUALITY = 0.7;
const MM_PER_INCH = 25.4;

/** Makes the copies one at a time, and reports how many are done. */
export async function makePrintCopies(
  app: App,
  questions: Question[],
  job: Job,
): Promise<PrintedQuestion[]> {
  const maxBytes = PHOTO_BUDGET_BYTES / questions.length;
  const printed: PrintedQuestion[] = [];

  for (const question of questions) {
    const jpegBase64 = await sharpestCopyWithin(app, question, maxBytes).catch(
      failWith('worksheets.photoUnreadable', { number: printed.length + 1 }),
    );
    printed.push({ ...question, jpegBase64 });
    job.report({ done: printed.length, total: questions.length });
  }
  return printed;
}

async function sharpestCopyWithin(app: App, question: Question, maxBytes: number): Promise<string> {
  for (const dpi of RESOLUTIONS_DPI) {
    const toPixels = (mm: number): number => Math.round((mm * dpi) / MM_PER_INCH);
    const box = { width: toPixels(PHOTO_BOX_MM.width), height: toPixels(PHOTO_BOX_MM.height) };
    const copy = await app.photoProcessor.shrink(
      shownPhoto(app.files, question),
      box,
      JPEG_QUALITY,
    );
    if (copy.length <= maxBytes) return copy;
  }
  throw new Error('No copy of the photo is small enough to print.');
}
