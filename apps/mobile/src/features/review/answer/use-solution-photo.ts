import { useState } from 'react';
import { useApp } from '@/application/app';
import { failWith } from '@/application/errors/failure';
import { useAction } from '@/application/hooks/use-action';
import { removeSolutionPhoto, saveSolutionPhoto } from '@/application/questions/save-answer';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { useToast } from '@/shared/components/overlays/toast';
import { useTranslation } from '@/shared/i18n/use-translation';

export interface SolutionPhotoActions {
  shoot: () => void;
  pick: () => void;
  remove: () => void;
  isCameraDenied: boolean;
  message: string | null;
}

/** Adds, replaces or removes a question's solution photo. Each change is saved at once. */
export function useSolutionPhoto(questionId: number, onChanged: () => void): SolutionPhotoActions {
  const app = useApp();
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const progress = useProgress();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const change = useAction('change solution photo', async (work: () => Promise<void>) => {
    setIsCameraDenied(false);
    await work();
    onChanged();
  });

  async function save(uri: string): Promise<void> {
    await progress.run(
      { icon: 'photo', title: t('common.solutionPhoto'), message: t('review.cleaningPhoto') },
      () => saveSolutionPhoto(app, questionId, uri),
    );
    toast(t('review.solutionSaved'));
  }

  async function shoot(): Promise<void> {
    if (!(await app.camera.askPermission())) {
      setIsCameraDenied(true);
      return;
    }
    const photo = await app.photoPicker.shoot().catch(failWith('camera.notTaken'));
    if (photo) await save(photo.uri);
  }

  async function pick(): Promise<void> {
    const [photo] = await app.photoPicker.pick(1).catch(failWith('review.unreadablePhoto'));
    if (photo) await save(photo.uri);
  }

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('review.removeSolutionTitle'),
      message: t('review.removeSolutionMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await removeSolutionPhoto(app, questionId);
  }

  return {
    shoot: () => change.run(shoot),
    pick: () => change.run(pick),
    remove: () => change.run(remove),
    isCameraDenied,
    message: change.message,
  };
}
