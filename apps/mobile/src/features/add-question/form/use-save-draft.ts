import { router } from 'expo-router';
import { useApp } from '@/application/app';
import { saveDraft } from '@/application/draft/save-draft';
import { useAction, type Action } from '@/application/hooks/use-action';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useToast } from '@/shared/components/overlays/toast';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { useDraftStore } from '../draft/draft-context';
import { namePhotos } from './name-photos';

/** Saves the draft behind a progress dialog, and leaves the form. */
export function useSaveDraft(): Action<[]> {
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
      (job) => saveDraft(app, store, job),
    );
    haptics.succeeded();
    if (store.kind === 'new') {
      const { failedPhotoIds } = store.state.getState();
      const names = namePhotos(store, failedPhotoIds, t);
      toast(t(failedPhotoIds.length > 0 ? 'draft.savedWithout' : 'draft.saved', { count, names }));
      router.dismissTo('/');
    } else {
      toast(t('draft.changesSaved'));
      leave();
    }
  });
}
