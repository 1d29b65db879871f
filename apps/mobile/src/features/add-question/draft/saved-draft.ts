/** From a saved question to a draft, and from a draft into the archive. */
import type { App } from '@/application/app';
import {
  addQuestions,
  editQuestion,
  type PhotoFile,
  type QuestionEntry,
} from '@/application/questions/save-questions';
import { findQuestion } from '@/infrastructure/database/questions';
import { listSubjects } from '@/infrastructure/database/subjects';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Files } from '@/infrastructure/ports/files';
import { coversWithin } from '@/shared/core/canvas/regions';
import { nameOf } from '@/shared/core/labels';
import { newPhoto, NO_EDIT, type Draft, type DraftPhoto } from './draft';

export async function readDraftOf(
  sql: SqlReader,
  files: Files,
  questionId: number,
): Promise<Draft | null> {
  const question = await findQuestion(sql, questionId);
  if (!question) return null;

  const savedPhoto = (savedPath: string): DraftPhoto => ({
    ...newPhoto(files.uriOf(savedPath)),
    savedPath,
  });
  const { path, width, height, covers } = question.photo;
  const picture = { uri: files.uriOf(path), width, height };

  return {
    questionId,
    isTouched: false,
    subject: nameOf(await listSubjects(sql), question.subjectId) ?? '',
    topic: question.topic ?? '',
    reasonId: question.errorReasonId,
    items: [
      {
        key: 1,
        photo: { ...savedPhoto(path), page: picture, picture, edit: { ...NO_EDIT, covers } },
        solution: question.solutionPhotoPath ? savedPhoto(question.solutionPhotoPath) : null,
        answer: question.correctAnswer ?? '',
        reasonId: 'shared',
      },
    ],
  };
}

/** Saves every question whose photo could be read, and returns how many that were. */
export async function saveDraft(app: App, draft: Draft): Promise<number> {
  const entries = entriesOf(draft);
  const [first] = entries;
  if (!first) return 0;

  if (draft.questionId === null) await addQuestions(app, draft.subject, entries);
  else await editQuestion(app, draft.questionId, draft.subject, first);
  return entries.length;
}

function entriesOf(draft: Draft): QuestionEntry[] {
  return draft.items.flatMap(({ photo, solution, answer, reasonId }) => {
    const photoFile = fileOf(photo);
    if (!photoFile || !photo.picture) return [];
    const { width, height } = photo.picture;
    return {
      topic: draft.topic,
      errorReasonId: reasonId === 'shared' ? draft.reasonId : reasonId,
      answer,
      photo: { width, height, covers: coversWithin(photo.edit.frame, photo.edit.covers) },
      photoFile,
      solutionFile: solution && fileOf(solution),
    };
  });
}

function fileOf({ savedPath, picture }: DraftPhoto): PhotoFile | null {
  if (savedPath) return { path: savedPath };
  return picture && { uri: picture.uri };
}
