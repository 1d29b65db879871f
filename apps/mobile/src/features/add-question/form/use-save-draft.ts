import { router } from 'expo-router';
import type { App } from '@/application/app';
import { useApp } from '@/application/app-context';
import { Failure } from '@/application/errors/failure';
import { useAction, type Action } from '@/application/hooks/use-action';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useToast } from '@/shared/components/overlays/toast';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { photosOf, type Draft } from '../draft/draft';
import { useDraftStore } from '../draft/draft-context';
import type { DraftStore } from '../draft/draft-store';
import { saveDraft } from '../draft/saved-draft';

function countProblems(draft: Draft): number {
  return photosOf(draft).filter(({ problem }) => problem !== null).length;
}

/** Resolves with how many questions were saved. */
async function saveWhenReady(app: App, store: DraftStore): Promise<number> {
  const problemsSeen = countProblems(store.state.getState());
  await store.prepare();
  const draft = store.state.getState();
  // No photo is left out without the student having had the chance to see why.
  if (countProblems(draft) > problemsSeen) throw new Failure('draft.checkPhotos');

  const limit = TEXT_LIMITS.answer;
  const number = draft.items.findIndex(({ answer }) => isTooLong(answer, limit)) + 1;
  if (number > 0) throw new Failure('draft.answerTooLong', { values: { number, limit } });

  return saveDraft(app, draft);
}

/** Saves the draft behind a progress dialog, and leaves the form. */
export function useSaveDraft(progress: Overlay, onSaved: () => void): Action<[]> {
  const app = useApp();
  const store = useDraftStore();
  const { t } = useTranslation();
  const toast = useToast();
  const leave = useLeave();

  return useAction('save questions', async () => {
    progress.open();
    const count = await saveWhenReady(app, store).finally(progress.close);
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
