/** Changes to what shows with a question's answer. They leave its schedule and history as they are. */
import { filePathsOf } from '@/infrastructure/database/archive/file-references';
import { findQuestion, updateContent } from '@/infrastructure/database/tables/questions';
import type { QuestionContent } from '@/shared/core/question';
import { normalizeLines, normalizeOrNull } from '@/shared/core/text';
import type { App } from '../app';
import { Failure, failWith } from '../errors/failure';
import { discardFiles, removeFiles, withNewFiles } from '../files/stored-files';
import { storePhoto } from './store-photo';

export interface TypedAnswer {
  answer: string;
  note: string;
}

export function saveAnswer(app: App, id: number, { answer, note }: TypedAnswer): Promise<void> {
  return changeContent(app, id, {
    correctAnswer: normalizeOrNull(answer),
    note: normalizeLines(note) || null,
  });
}

/** Cleans a photo from the camera or the gallery and stores it as the solution. The file at `uri` is discarded. */
export async function saveSolutionPhoto(app: App, id: number, uri: string): Promise<void> {
  const { preview } = await app.scanner
    .scan(uri, { quarterTurns: 0, look: 'clean', content: 'solution', shouldStraighten: true })
    .catch(failWith('review.unreadablePhoto'))
    .finally(() => discardFiles(app, [uri]));
  const scannedUris = [preview.uri, preview.originalUri].filter((scanned) => scanned !== null);

  await withNewFiles(app, async (newPath) => {
    const { look, originalUri } = preview;
    const originalFile = originalUri === null ? null : { uri: originalUri };
    const files = { look, file: { uri: preview.uri }, originalFile };
    await changeContent(app, id, { solutionPhoto: await storePhoto(app, files, newPath) });
  }).finally(() => discardFiles(app, scannedUris));
}

export function removeSolutionPhoto(app: App, id: number): Promise<void> {
  return changeContent(app, id, { solutionPhoto: null });
}

async function changeContent(
  app: App,
  id: number,
  change: Partial<Pick<QuestionContent, 'correctAnswer' | 'note' | 'solutionPhoto'>>,
): Promise<void> {
  const now = app.clock.now().toISOString();
  const replacedPaths = await app.database.write(async (sql) => {
    const before = await findQuestion(sql, id);
    if (!before) throw new Failure('failure.questionGone');
    const after = { ...before, ...change };
    await updateContent(sql, id, after, now);

    const keptPaths = filePathsOf({ questions: [after] });
    return filePathsOf({ questions: [before] }).filter((path) => !keptPaths.includes(path));
  });
  await removeFiles(app, replacedPaths);
}
