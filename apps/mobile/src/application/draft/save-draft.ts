import type { Transaction } from '@/infrastructure/database/database';
import { deleteDraftRow } from '@/infrastructure/database/tables/drafts';
import type { Job } from '@/shared/core/async/job';
import {
  hasProblem,
  type DraftPhoto,
  type DraftQuestion,
  type PhotoProblem,
} from '@/shared/core/draft/records';
import type { ScannedFile } from '@/shared/core/question';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { addQuestions, editQuestion, type QuestionEntry } from '../questions/save-questions';
import type { PhotoFile, PhotoFiles } from '../questions/store-photo';
import { endDraft } from './close-draft';
import { isDraftFile } from './draft-files';
import { orderedQuestions, type DraftState, type DraftStore } from './draft-store';
import { prepareWaitingPhotos, retryPhoto } from './prepare-photos';
import { findQuestionWithProblem, labelsOf } from './question-labels';
import { questionPhotoOf } from './stored-photo';

/**
 * Saves every question whose photo could be read, and resolves with how many that were. The same
 * transaction deletes the draft, so the questions are never in both places, or in neither.
 */
export async function saveDraft(app: App, store: DraftStore, job: Job): Promise<number> {
  await finishPreparing(app, store, job);

  if (findQuestionWithProblem(store)) throw new Failure('failure.notSaved');

  const entries = orderedQuestions(store).flatMap(
    (question) => entryOf(app, store, question) ?? [],
  );
  const [first] = entries;
  if (!first) throw new Failure('draft.unreadable');

  const { editedId } = store.state.getState();
  const deleteDraft: Transaction<void> = (sql) => deleteDraftRow(sql, store.kind);
  await endDraft(app, store, () =>
    editedId === null
      ? addQuestions(app, entries, deleteDraft)
      : editQuestion(app, editedId, first, deleteDraft),
  );
  return entries.length;
}

/** Refuses if a photo would be left out for lack of space, or before the student has seen why. */
async function finishPreparing(app: App, store: DraftStore, job: Job): Promise<void> {
  const unreadableBefore = failedPhotos(store, 'unreadable').length;
  for (const photo of failedPhotos(store, 'diskFull')) retryPhoto(app, store, photo);

  function report({ questionIds, waitingCount }: DraftState): void {
    const total = questionIds.length;
    job.report({ done: Math.max(0, total - waitingCount), total });
  }

  report(store.state.getState());
  const unsubscribe = store.state.subscribe(report);
  await prepareWaitingPhotos(app, store).finally(unsubscribe);

  if (failedPhotos(store, 'diskFull').length > 0) throw new Failure('failure.diskFull');
  if (failedPhotos(store, 'unreadable').length > unreadableBefore)
    throw new Failure('draft.checkPhotos');
}

function failedPhotos(store: DraftStore, problem: PhotoProblem): DraftPhoto[] {
  return store.photos.all().filter((photo) => hasProblem(photo, problem));
}

function entryOf(app: App, store: DraftStore, question: DraftQuestion): QuestionEntry | null {
  const { photoId, solutionId, answer, note } = question;
  const photo = questionPhotoOf(store, store.photos.get(photoId));
  if (!photo) return null;

  const { subject, topic, reasonId } = labelsOf(store, question);
  const { width, height, covers, textHeight } = photo;
  return {
    subject,
    topic,
    errorReasonId: reasonId,
    answer,
    note,
    source: store.state.getState().source,
    photo: { width, height, covers, textHeight },
    photoFiles: filesOf(app, photo),
    solutionFiles: solutionId === null ? null : solutionFilesOf(app, store.photos.get(solutionId)),
  };
}

/** A solution that could not be recropped stops the save, since leaving it out would lose it. */
function solutionFilesOf(app: App, solution: DraftPhoto): PhotoFiles {
  if (!('picture' in solution)) throw new Failure('draft.checkSolution');
  return filesOf(app, solution.picture);
}

function filesOf(app: App, { path, look, originalPath }: ScannedFile): PhotoFiles {
  const fileAt = (at: string): PhotoFile =>
    isDraftFile(at) ? { uri: app.files.uriOf(at) } : { path: at };
  return {
    look,
    file: fileAt(path),
    originalFile: originalPath === null ? null : fileAt(originalPath),
  };
}
