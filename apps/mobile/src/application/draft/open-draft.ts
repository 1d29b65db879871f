import { findDraft, findDraftFields } from '@/infrastructure/database/tables/drafts';
import { findQuestion } from '@/infrastructure/database/tables/questions';
import { listSubjects } from '@/infrastructure/database/tables/subjects';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { uncleanedPathOf } from '@/shared/core/cleaned-files';
import { EMPTY_DRAFT, type Draft, type DraftFields } from '@/shared/core/draft/draft';
import {
  framedWhole,
  newDraftPage,
  newDraftPhoto,
  newDraftQuestion,
  uncroppedRecipe,
  type DraftPage,
  type DraftRecord,
  type PageEdit,
} from '@/shared/core/draft/records';
import { nameOf } from '@/shared/core/labels';
import type { Question, ScannedFile } from '@/shared/core/question';
import type { App } from '../app';
import type { DraftStore } from './draft-store';
import { queuePhotos } from './prepare-photos';

/** The draft that the form opens with: the new questions that wait, or the question to edit. */
export async function readDraft(sql: SqlReader, editedId: number | null): Promise<Draft> {
  const question = editedId === null ? null : await findQuestion(sql, editedId);
  if (!question) return (await findDraft(sql, 'new')) ?? EMPTY_DRAFT;

  // An edit is resumed only for its pick. Otherwise changes that were given up could be saved unseen.
  const stored = await findDraft(sql, 'edit');
  if (stored?.fields.editedId === editedId && stored.fields.pickTarget) return stored;
  return draftOf(question, nameOf(await listSubjects(sql), question.subjectId) ?? '');
}

/** The draft whose picker was open when the app was closed. */
export async function findInterruptedDraft(sql: SqlReader): Promise<DraftFields | null> {
  const drafts = [await findDraftFields(sql, 'edit'), await findDraftFields(sql, 'new')];
  return drafts.find((fields) => fields?.pickTarget) ?? null;
}

/** Goes on with the photos that were still waiting when the form was last closed. */
export function resumePreparing(app: App, store: DraftStore): void {
  queuePhotos(app, store, store.photos.all());
}

function draftOf(question: Question, subject: string): Draft {
  const questionId = 1;
  const records: DraftRecord[] = [];

  function addSavedPhoto(
    role: DraftPage['role'],
    saved: ScannedFile,
    shown?: Partial<PageEdit>,
  ): number {
    const pageId = questionId + records.length + 1;
    const page = { ...newDraftPage(pageId, role, uncleanedPathOf(saved)), saved, ...shown };
    const photo = newDraftPhoto(pageId + 1, uncroppedRecipe(pageId, saved.look));
    records.push(framedWhole(page, role === 'question' ? questionId : null));
    records.push({ ...photo, status: 'saved', picture: saved });
    return photo.id;
  }

  const { covers, ...preview } = question.photo;
  const photoId = addSavedPhoto('question', preview, { covers, preview });
  const solutionId = question.solutionPhoto && addSavedPhoto('solution', question.solutionPhoto);
  records.push({
    ...newDraftQuestion(questionId, photoId),
    solutionId,
    answer: question.correctAnswer ?? '',
    note: question.note ?? '',
  });

  return {
    fields: {
      ...EMPTY_DRAFT.fields,
      editedId: question.id,
      subject,
      topic: question.topic ?? '',
      reasonId: question.errorReasonId,
      source: question.source ?? '',
      questionIds: [questionId],
      openQuestionId: questionId,
    },
    records,
  };
}
