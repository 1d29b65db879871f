import {
  findMeasurement,
  writeMeasurement,
} from '@/infrastructure/database/tables/measured-photos';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Job } from '@/shared/core/async/job';
import { createSerialQueue, type SerialQueue } from '@/shared/core/async/serial-queue';
import type { Question } from '@/shared/core/question';
import type { App } from '../app';
import type { PrintedPhoto } from './layout/page';

export interface MeasuredQuestion extends Question {
  photo: PrintedPhoto;
}

/** The preview and the PDF can ask for a photo at once. In a queue, the second finds it measured. */
const queues = new WeakMap<App, SerialQueue>();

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
    const textHeight = photo.textHeight ?? (await measureOnce(app, question));
    const needsCleaning = photo.look === 'original' && textHeight !== photo.textHeight;
    measured.push({ ...question, photo: { ...photo, textHeight, needsCleaning } });
  }
  return measured;
}

function measureOnce(app: App, question: Question): Promise<number | null> {
  const enqueue = queues.get(app) ?? createSerialQueue();
  queues.set(app, enqueue);

  // An unreadable photo keeps its place in the preview, and is named when the PDF is made.
  return enqueue(() => findOrMeasure(app, question)).catch((error: unknown) => {
    app.errorLog.record('measure text', error);
    return null;
  });
}

async function findOrMeasure(app: App, question: Question): Promise<number | null> {
  const known = await findMeasurement(app.database, question);
  if (known) return known.textHeight;

  const textHeight = await app.scanner.measureText(app.files.uriOf(question.photo.path));
  await app.database
    .write((sql) => writeMeasurement(sql, question, { textHeight }))
    .catch(logAs(app.errorLog, 'store text height'));
  return textHeight;
}
