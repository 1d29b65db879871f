import { router } from 'expo-router';
import { useApp, type App } from '@/application/app';
import { Failure } from '@/application/errors/failure';
import { useAction, type Action } from '@/application/hooks/use-action';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useToast } from '@/shared/components/overlays/toast';
import type { Job, StepCount } from '@/shared/core/async/job';
import { isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { isWaiting, photosOf, type Draft } from '../draft/draft';
import { useDraftStore } from '../draft/draft-context';
import type { DraftStore } from '../draft/draft-store';
import { saveDraft } from '../draft/saved-draft';

function countProblems(draft: Draft): number {
  return photosOf(draft).filter(({ problem }) => problem !== null).length;
}

function countPrepared(draft: Draft): StepCount {
  const photos = photosOf(draft);
  return { done: photos.filter((photo) => !isWaiting(photo)).length, total: photos.length };
}

/** Resolves with how many questions were saved. */
async function saveWhenReady(app: App, store: DraftStore, job: Job): Promise<number> {
  const problemsSeen = countProblems(store.state.getState());
  job.report(countPrepared(store.state.getState()));
  const unsubscribe = store.state.subscribe((draft) => job.report(countPrepared(draft)));
  await store.prepare().finally(unsubscribe);
  const draft = store.state.getState();
  // No photo is left out without the student having had the chance to see why.
  if (countProblems(draft) > problemsSeen) throw new Failure('draft.checkPhotos');

  const limit = TEXT_LIMITS.answer;
  const number = draft.items.findIndex(({ answer }) => isTooLong(answer, limit)) + 1;
  if (number > 0) throw new Failure('draft.answerTooLong', { values: { number, limit } });

  return saveDraft(app, draft);
}

/** Saves the draft behind a progress dialog, and leaves the form. */
export function useSaveDraft(onSaved: () => void): Action<[]> {
  const app = useApp();
  const store = useDraftStore();
  const { t } = useTranslation();
  const toast = useToast();
  const leave = useLeave();
  const progress = useProgress();

  return useAction('save questions', async () => {
    // The dialog blocks the form, so nothing typed during the save can be lost.
    const count = await progress.run(
      { icon: 'archive', title: t('draft.saving'), message: t('common.preparingPhotos') },
      (job) => saveWhenReady(app, store, job),
    );
    haptics.succeeded();
    onSaved();
    if (store.state.getState().questionId === null) {
      toast(t('draft.saved', { count }));
      router.dismissTo('/');
    } else {
      toast(t('draft.changesSaved'));
      leave();
    }
  });
}
