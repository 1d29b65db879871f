import { listQuestionPaths } from '@/infrastructure/database/archive/file-references';
import type { Transaction } from '@/infrastructure/database/database';
import { keepPhotoWithInk } from '@/infrastructure/database/tables/attempts';
import {
  deleteQuestionRows,
  findQuestion,
  insertQuestion,
  updateContent,
} from '@/infrastructure/database/tables/questions';
import { findOrAddSubject } from '@/infrastructure/database/tables/subjects';
import { uncleanedPathOf } from '@/shared/core/cleaned-files';
import { dayOf } from '@/shared/core/days';
import type { QuestionContent, QuestionPhoto, ScannedFile } from '@/shared/core/question';
import { firstSchedule } from '@/shared/core/schedule';
import { normalizeLines, normalizeOrNull } from '@/shared/core/text';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { removeFiles, withNewFiles, type NewPath } from '../files/stored-files';
import { storePhoto, type PhotoFiles } from './store-photo';

/** A question as the student entered it. */
export interface QuestionEntry {
  /** It is created if it is new. */
  subject: string;
  topic: string;
  errorReasonId: number | null;
  answer: string;
  source: string;
  note: string;
  photo: Omit<QuestionPhoto, keyof ScannedFile>;
  photoFiles: PhotoFiles;
  solutionFiles: PhotoFiles | null;
}

type StoredEntry = Omit<QuestionContent, 'subjectId'> & { subject: string };

/** Stores all of the questions or none. `alsoWrite` runs in the same transaction. */
export function addQuestions(
  app: App,
  entries: QuestionEntry[],
  alsoWrite?: Transaction<void>,
): Promise<void> {
  return withNewFiles(app, async (newPath) => {
    const stored: StoredEntry[] = [];
    for (const entry of entries) stored.push(await storeEntry(app, entry, newPath));

    const now = app.clock.now().toISOString();
    const start = { ...firstSchedule(dayOf(now)), isToAsk: false, createdAt: now, updatedAt: now };
    await app.database.write(async (sql) => {
      for (const { subject, ...content } of stored) {
        const subjectId = await findOrAddSubject(sql, subject, now);
        await insertQuestion(sql, { ...content, subjectId, ...start });
      }
      await alsoWrite?.(sql);
    });
  });
}

/** Leaves the question's schedule and history as they are. `alsoWrite` runs in the same transaction. */
export async function editQuestion(
  app: App,
  id: number,
  entry: QuestionEntry,
  alsoWrite?: Transaction<void>,
): Promise<void> {
  const replacedPaths = await withNewFiles(app, async (newPath) => {
    const { subject, ...content } = await storeEntry(app, entry, newPath);
    const now = app.clock.now().toISOString();

    return app.database.write(async (sql) => {
      const before = await findQuestion(sql, id);
      if (!before) throw new Failure('failure.questionGone');
      const pathsBefore = await listQuestionPaths(sql, [id]);

      // Ink lines up with every look of the picture that it was drawn on.
      if (uncleanedPathOf(content.photo) !== uncleanedPathOf(before.photo))
        await keepPhotoWithInk(sql, before);
      const subjectId = await findOrAddSubject(sql, subject, now);
      await updateContent(sql, id, { ...content, subjectId }, now);
      await alsoWrite?.(sql);

      const pathsAfter = await listQuestionPaths(sql, [id]);
      return pathsBefore.filter((path) => !pathsAfter.includes(path));
    });
  });
  await removeFiles(app, replacedPaths);
}

export async function deleteQuestions(app: App, ids: number[]): Promise<void> {
  const paths = await app.database.write(async (sql) => {
    const questionPaths = await listQuestionPaths(sql, ids);
    await deleteQuestionRows(sql, ids);
    return questionPaths;
  });
  await removeFiles(app, paths);
}

async function storeEntry(app: App, entry: QuestionEntry, newPath: NewPath): Promise<StoredEntry> {
  return {
    subject: entry.subject,
    topic: normalizeOrNull(entry.topic),
    errorReasonId: entry.errorReasonId,
    correctAnswer: normalizeOrNull(entry.answer),
    source: normalizeOrNull(entry.source),
    note: normalizeLines(entry.note) || null,
    photo: { ...entry.photo, ...(await storePhoto(app, entry.photoFiles, newPath)) },
    solutionPhoto: entry.solutionFiles && (await storePhoto(app, entry.solutionFiles, newPath)),
  };
}
