import { findDraft, findDraftFields } from '@/infrastructure/database/drafts';
import { findQuestion } from '@/infrastructure/database/questions';
import { listSubjects } from '@/infrastructure/database/subjects';
import type { SqlReader } from '@/infrastructure/ports/connection';
import {
  EMPTY_DRAFT,
  newDraftPage,
  newDraftPhoto,
  newDraftQuestion,
  type Draft,
  type DraftFields,
  type DraftPage,
  type DraftRecord,
} from '@/shared/core/draft';
import { nameOf } from '@/shared/core/labels';
import type { Question } from '@/shared/core/question';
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
  queuePhotos(
    app,
    store,
    store.photos.all().filter(({ status }) => status === 'waiting'),
  );
}

function draftOf(question: Question, subject: string): Draft {
  const records: DraftRecord[] = [];
  const newId = (): number => records.length + 1;

  function add(record: DraftRecord): number {
    records.push(record);
    return record.id;
  }

  function addSavedPhoto(path: string, page: Partial<DraftPage> = {}): number {
    const pageId = add({ ...newDraftPage(newId(), path), ...page });
    return add({ ...newDraftPhoto(newId(), pageId), status: 'saved' });
  }

  const { path, width, height, covers } = question.photo;
  const preview = { path, width, height };
  const photoId = addSavedPhoto(preview.path, { covers, preview });
  const solutionId = question.solutionPhoto ? addSavedPhoto(question.solutionPhoto.path) : null;
  const answer = question.correctAnswer ?? '';
  const questionId = add({ ...newDraftQuestion(newId(), photoId), solutionId, answer });

  return {
    fields: {
      editedId: question.id,
      subject,
      topic: question.topic ?? '',
      reasonId: question.errorReasonId,
      questionIds: [questionId],
      pickTarget: null,
    },
    records,
  };
}
