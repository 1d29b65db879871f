import { writeProfile } from '@/infrastructure/database/profile';
import { insertQuestion } from '@/infrastructure/database/questions';
import { findOrAddSubject } from '@/infrastructure/database/subjects';
import { insertWorksheet } from '@/infrastructure/database/worksheets';
import type { Connection } from '@/infrastructure/ports/connection';
import { logAs } from '@/infrastructure/ports/error-log';
import type { Job } from '@/shared/core/async/job';
import { WHOLE_PHOTO, type Size } from '@/shared/core/canvas/geometry';
import { dayOf, type Instant } from '@/shared/core/days';
import type { QuestionPhoto } from '@/shared/core/question';
import { firstSchedule } from '@/shared/core/schedule';
import { translators } from '@/shared/i18n/translate';
import type { App } from '../app';
import { writeWithProfile } from '../profile/profile';
import { removeDuplicateStrays } from './duplicate-strays';
import { discardFiles, removeFiles, withNewFiles, type Folder } from './stored-files';
import { listStrays } from './strays';

/**
 * Makes a question of each stray photo, and a worksheet of each stray PDF. Ink stays aside, since
 * nothing says which photo it was drawn on, and so does a photo that cannot be decoded.
 */
export async function bringBackStrays(
  app: App,
  job: Job,
): Promise<{ questionCount: number; unreadableCount: number }> {
  await removeDuplicateStrays(app, job);
  const strays = await listStrays(app);

  const photos: QuestionPhoto[] = [];
  for (const [index, path] of strays.photos.entries()) {
    job.report({ done: index + 1, total: strays.photos.length });
    await job.checkpoint();
    const size = await measure(app, path);
    if (size) photos.push({ ...size, path, covers: [] });
  }

  await storeCopies(app, photos, strays.worksheets, job);
  await removeFiles(app, [...photos.map(({ path }) => path), ...strays.worksheets]);
  return { questionCount: photos.length, unreadableCount: strays.photos.length - photos.length };
}

async function measure(app: App, path: string): Promise<Size | null> {
  const pictures = await app.photoProcessor
    .crop(app.files.uriOf(path), 0, [WHOLE_PHOTO])
    .catch(logAs(app.errorLog, 'read stray photo'));
  const picture = pictures?.[0];
  if (!picture) return null;
  await discardFiles(app, [picture.uri]);
  return { width: picture.width, height: picture.height };
}

function storeCopies(app: App, photos: QuestionPhoto[], pdfs: string[], job: Job): Promise<void> {
  const t = translators[app.profile.getState().language];
  const now = app.clock.now().toISOString();

  return withNewFiles(app, async (newPath) => {
    async function copy(stray: string, folder: Folder): Promise<string> {
      await job.checkpoint();
      const path = newPath(folder);
      await app.files.copyIn(app.files.uriOf(stray), path);
      return path;
    }

    const storedPhotos: QuestionPhoto[] = [];
    const storedPdfs: string[] = [];
    for (const photo of photos)
      storedPhotos.push({ ...photo, path: await copy(photo.path, 'photos') });
    for (const pdf of pdfs) storedPdfs.push(await copy(pdf, 'worksheets'));

    await writeWithProfile(app, async (sql) => {
      await insertBareQuestions(sql, t('recovery.subject'), storedPhotos, now);
      for (const [index, filePath] of storedPdfs.entries()) {
        const title = t('recovery.worksheet', { number: index + 1 });
        await insertWorksheet(sql, { title, filePath, questionIds: [], createdAt: now });
      }
      await writeProfile(sql, { onboardingSeen: true });
    });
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
    solutionPhotoPath: null,
    ...firstSchedule(dayOf(now)),
    createdAt: now,
    updatedAt: now,
  };
  for (const photo of photos) await insertQuestion(sql, { ...question, photo });
}
