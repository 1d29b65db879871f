import type { App } from '@/application/app';
import { isDiskFull } from '@/application/errors/failure';
import { isWaiting, photosOf, type Draft, type DraftPhoto } from './draft';

/**
 * Prepares the first waiting photo, with any others that are cut from the same original. Returns
 * what each has become, and nothing once no photo waits.
 */
export async function prepareNextPhotos(
  app: App,
  draft: Draft,
): Promise<Map<DraftPhoto, DraftPhoto>> {
  const waiting = photosOf(draft).filter(isWaiting);
  const [first] = waiting;
  if (!first) return new Map();

  const { quarterTurns } = first.edit;
  const photos = waiting.filter(
    ({ sourceUri, edit }) => sourceUri === first.sourceUri && edit.quarterTurns === quarterTurns,
  );
  const frames = photos.map(({ edit }) => edit.frame);

  try {
    const pictures = await app.photoProcessor.crop(first.sourceUri, quarterTurns, frames);
    return new Map(
      photos.map((photo, index) => {
        const picture = pictures[index] ?? null;
        // A photo is first prepared uncut, and that picture stays as its page.
        return [photo, { ...photo, picture, page: photo.page ?? picture }];
      }),
    );
  } catch (error) {
    app.errorLog.record('prepare photo', error);
    const problem = (await isDiskFull(app.files)) ? 'failure.diskFull' : 'draft.unreadable';
    return new Map(photos.map((photo) => [photo, { ...photo, problem }]));
  }
}
