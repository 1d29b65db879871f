import type { Job } from '@/shared/core/async/job';
import type { Question } from '@/shared/core/question';
import type { App } from '../app';
import type { PrintedPhoto } from './layout/page';

export interface MeasuredQuestion extends Question {
  photo: PrintedPhoto;
}

/** Text heights by photo path. The file at a path never changes, so each is measured once a launch. */
const measuredHeights = new WeakMap<App, Map<string, Promise<number | null>>>();

/** Gives the photos of release 1 the text height that they were stored without. */
export async function measureQuestions(
  app: App,
  questions: Question[],
  job: Job,
): Promise<MeasuredQuestion[]> {
  const measured: MeasuredQuestion[] = [];
  for (const question of questions) {
    await job.checkpoint();
    const { photo } = question;
    if (photo.textHeight === null) job.report({ done: measured.length, total: questions.length });
    const textHeight = photo.textHeight ?? (await measureOnce(app, photo.path));
    const needsCleaning = photo.look === 'original' && textHeight !== photo.textHeight;
    measured.push({ ...question, photo: { ...photo, textHeight, needsCleaning } });
  }
  return measured;
}

function measureOnce(app: App, path: string): Promise<number | null> {
  const heights = measuredHeights.get(app) ?? new Map<string, Promise<number | null>>();
  const height = heights.get(path) ?? app.scanner.measureText(app.files.uriOf(path));
  measuredHeights.set(app, heights.set(path, height));

  // An unreadable photo keeps its place in the preview, and is named when the PDF is made.
  return height.catch((error: unknown) => {
    app.errorLog.record('measure text', error);
    heights.delete(path);
    return null;
  });
}
