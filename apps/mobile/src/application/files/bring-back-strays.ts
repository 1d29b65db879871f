import { writeProfile } from '@/infrastructure/database/tables/profile';
import { insertQuestion } from '@/infrastructure/database/tables/questions';
import { findOrAddSubject } from '@/infrastructure/database/tables/subjects';
import { insertWorksheet } from '@/infrastructure/database/tables/worksheets';
import type { Connection } from '@/infrastructure/ports/connection';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Picture } from '@/infrastructure/ports/photos';
import type { Job } from '@/shared/core/async/job';
import type { Size } from '@/shared/core/canvas/geometry';
import { pairFiles, type Cleaning } from '@/shared/core/cleaned-files';
import { dayOf, type Instant } from '@/shared/core/days';
import type { QuestionPhoto, ScannedFile } from '@/shared/core/question';
import { firstSchedule } from '@/shared/core/schedule';
import { translators } from '@/shared/i18n/translate';
import type { App } from '../app';
import { isDraftOriginal } from '../draft/draft-files';
import { writeWithProfile } from '../profile/profile';
import { removeDuplicateStrays } from './duplicate-strays';
import { discardFiles, removeFiles, withNewFiles, type NewPath } from './stored-files';
import { listStrays } from './strays';

/**
 * Makes a question of each stray photo with its cleaned twin, and a worksheet of each stray PDF. Ink
 * stays aside, since nothing says which photo it was drawn on, and so does a photo that cannot be decoded.
 */
export async function bringBackStrays(
  app: App,
  job: Job,
): Promise<{ questionCount: number; unreadableCount: number }> {
  await resizeDraftOriginals(app, job);
  await removeDuplicateStrays(app, job);
  const strays = await listStrays(app);

  const sizes = await measurePhotos(app, strays.photos, job);
  const questionCount = await withNewFiles(app, async (newPath) => {
    const photos: QuestionPhoto[] = [];
    for (const stray of pairFiles([...sizes.keys()])) {
      await job.checkpoint();
      const size = sizes.get(stray.path);
      if (size)
        photos.push({
          ...(await copyStrayPhoto(app, stray, newPath)),
          ...size,
          covers: [],
          textHeight: null,
        });
    }

    const pdfPaths: string[] = [];
    for (const stray of strays.worksheets) {
      const path = newPath('worksheets');
      await app.files.copyIn(app.files.uriOf(stray), path);
      pdfPaths.push(path);
    }

    await job.checkpoint();
    await addToArchive(app, photos, pdfPaths);
    return photos.length;
  });

  await removeFiles(app, [...sizes.keys(), ...strays.worksheets]);
  return {
    questionCount,
    unreadableCount: strays.photos.length - sizes.size,
  };
}

/** Each gives way to a stray of the stored size. After a kill, the same name is written again. */
async function resizeDraftOriginals(app: App, job: Job): Promise<void> {
  const { photos } = await listStrays(app);
  for (const original of photos.filter(isDraftOriginal)) {
    await job.checkpoint();
    const picture = await decode(app, original);
    if (!picture) continue;

    await withNewFiles(app, async (newPath) => {
      const path = newPath('transit');
      await app.files.copyIn(picture.uri, path).finally(() => discardFiles(app, [picture.uri]));
      await app.files.move(path, original.replace('original', 'resized'));
    });
    await app.files.remove(original);
  }
}

/** The size of each photo that can be decoded. */
async function measurePhotos(app: App, strays: string[], job: Job): Promise<Map<string, Size>> {
  const sizes = new Map<string, Size>();
  for (const [index, stray] of strays.entries()) {
    job.report({ done: index + 1, total: strays.length });
    await job.checkpoint();
    const picture = await decode(app, stray);
    if (!picture) continue;
    const { uri, ...size } = picture;
    await discardFiles(app, [uri]);
    sizes.set(stray, size);
  }
  return sizes;
}

/** The copies are exact, so a stray that a kill leaves behind is later removed as a duplicate. */
async function copyStrayPhoto(
  app: App,
  stray: ScannedFile,
  newPath: NewPath,
): Promise<ScannedFile> {
  async function copy(from: string, cleaning?: Cleaning): Promise<string> {
    const path = newPath('photos', cleaning);
    await app.files.copyIn(app.files.uriOf(from), path);
    return path;
  }

  const cleaning = {
    look: stray.look,
    originalPath: stray.originalPath && (await copy(stray.originalPath)),
  };
  return { ...cleaning, path: await copy(stray.path, cleaning) };
}

/** Resolves with a temporary copy of the stored size, unless the photo is unreadable. */
async function decode(app: App, stray: string): Promise<Picture | null> {
  const picture = await app.scanner
    .resize(app.files.uriOf(stray))
    .catch(logAs(app.errorLog, 'read stray photo'));
  return picture ?? null;
}

function addToArchive(app: App, photos: QuestionPhoto[], pdfPaths: string[]): Promise<void> {
  const t = translators[app.profile.getState().language];
  const now = app.clock.now().toISOString();

  return writeWithProfile(app, async (sql) => {
    await insertBareQuestions(sql, t('recovery.subject'), photos, now);
    for (const [index, filePath] of pdfPaths.entries()) {
      const title = t('recovery.worksheet', { number: index + 1 });
      await insertWorksheet(sql, { title, filePath, questionIds: [], createdAt: now });
    }
    await writeProfile(sql, { onboardingSeen: true });
  });
}

async function insertBareQuestions(
  sql: Connection,
  subject: string,
  photos: QuestionPhoto[],
  now: Instant,
): Promise<void> {
  if (photos.length === 0) return;
  const question = {
    subjectId: await findOrAddSubject(sql, subject, now),
    topic: null,
    errorReasonId: null,
    correctAnswer: null,
    solutionPhoto: null,
    source: null,
    note: null,
    isToAsk: false,
    ...firstSchedule(dayOf(now)),
    createdAt: now,
    updatedAt: now,
  };
  for (const photo of photos) await insertQuestion(sql, { ...question, photo });
}
