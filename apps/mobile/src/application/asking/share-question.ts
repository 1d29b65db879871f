import { fileNameFor } from '@/shared/core/file-name';
import type { SavedInk, StoredPhoto } from '@/shared/core/question';
import type { App } from '../app';
import { failWith } from '../errors/failure';
import { discardFiles, removeFiles, withNewFiles } from '../files/stored-files';
import { shownPhoto } from '../questions/shown-photo';
import { writeInk, type InkPicture } from '../results/record-result';

/** Holds a stored photo at its own size, with working below it. */
const PICTURE_BOX = { width: 2400, height: 3200 };
const PICTURE_QUALITY = 0.85;

export interface SharedQuestion {
  photo: StoredPhoto;
  /** Names the file. */
  subject: string | null;
}

/** Opens the share sheet with a picture of the question. Its covers and the ink are part of the pixels. */
export async function shareQuestion(
  app: App,
  { photo, subject }: SharedQuestion,
  ink?: SavedInk,
): Promise<void> {
  const layers = {
    ...shownPhoto(app.files, { photo: ink?.photo ?? photo }),
    ink: ink && { uri: app.files.uriOf(ink.path), page: ink.page },
  };
  const { uri } = await app.scanner
    .flattenToFile(layers, PICTURE_BOX, PICTURE_QUALITY)
    .catch(failWith('question.pictureFailed'));

  await app.sharing
    .share({ uri, name: fileNameFor(subject ?? '', 'jpg'), mimeType: 'image/jpeg' })
    .catch(failWith('failure.notShared'))
    .finally(() => discardFiles(app, [uri]));
}

/** The same with ink that is still on the page. Nothing of it is kept. */
export function shareWithUnsavedInk(
  app: App,
  question: SharedQuestion,
  picture: InkPicture,
): Promise<void> {
  return withNewFiles(app, async (newPath) => {
    const ink = await writeInk(app, newPath('transit'), picture).catch(
      failWith('question.pictureFailed'),
    );
    await shareQuestion(app, question, ink);
    await removeFiles(app, [ink.path]);
  });
}
