import type { Transaction } from '@/infrastructure/database/database';
import { deleteDraftRow } from '@/infrastructure/database/drafts';
import type { Job } from '@/shared/core/async/job';
import {
  hasProblem,
  pictureOf,
  type DraftPhoto,
  type DraftQuestion,
  type PhotoProblem,
} from '@/shared/core/draft';
import { isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import {
  addQuestions,
  editQuestion,
  type PhotoFile,
  type QuestionEntry,
} from '../questions/save-questions';
import { endDraft } from './close-draft';
import { orderedQuestions, type DraftState, type DraftStore } from './draft-store';
import { prepareWaitingPhotos, retryPhoto } from './prepare-photos';

/**
 * Saves every question whose photo could be read, and resolves with how many that were. The same
 * transaction deletes the draft, so the questions are never in both places, or in neither.
 */
export async function saveDraft(app: App, store: DraftStore, job: Job): Promise<number> {
  await finishPreparing(app, store, job);

  const questions = orderedQuestions(store);
  const limit = TEXT_LIMITS.answer;
  const number = questions.findIndex(({ answer }) => isTooLong(answer, limit)) + 1;
  if (number > 0) throw new Failure('draft.answerTooLong', { values: { number, limit } });

  const entries = questions.flatMap((question) => entryOf(app, store, question) ?? []);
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

function entryOf(
  app: App,
  store: DraftStore,
  { photoId, solutionId, answer, reasonId }: DraftQuestion,
): QuestionEntry | null {
  const shared = store.state.getState();
  const photo = store.photos.get(photoId);
  const page = store.pages.get(photo.pageId);
  const picture = pictureOf(photo, page);
  if (!picture) return null;

  return {
    subject: shared.subject,
    topic: shared.topic,
    source: '',
    note: '',
    errorReasonId: reasonId === 'shared' ? shared.reasonId : reasonId,
    answer,
    photo: { ...picture, textHeight: null },
    photoFiles: { look: 'original', originalFile: null, file: fileOf(app, store, photoId) },
    solutionFiles:
      solutionId === null
        ? null
        : { look: 'original', originalFile: null, file: fileOf(app, store, solutionId) },
  };
}

function fileOf(app: App, store: DraftStore, photoId: number): PhotoFile {
  const photo = store.photos.get(photoId);
  if (photo.status === 'ready') return { uri: app.files.uriOf(photo.picture.path) };
  if (photo.status === 'saved') return { path: store.pages.get(photo.pageId).path };
  throw new Error(`A ${photo.status} photo cannot be saved.`);
}
