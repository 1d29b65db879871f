import { useState } from 'react';
import { useApp } from '@/application/app';
import { failWith } from '@/application/errors/failure';
import { useAction } from '@/application/hooks/use-action';
import { pickSolution } from '@/application/questions/pick-solution';
import { removeSolutionPhoto } from '@/application/questions/save-answer';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useSaveSolution } from './use-save-solution';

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
  const save = useSaveSolution();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const change = useAction('change solution photo', async (work: () => Promise<void>) => {
    setIsCameraDenied(false);
    await work();
    onChanged();
  });

  async function shoot(): Promise<void> {
    if (!(await app.camera.askPermission())) {
      setIsCameraDenied(true);
      return;
    }
    const photo = await pickSolution(app, questionId, () =>
      app.photoPicker.shoot().catch(failWith('camera.notTaken')),
    );
    if (photo) await save(questionId, photo.uri);
  }

  async function pick(): Promise<void> {
    const [photo] = await pickSolution(app, questionId, () =>
      app.photoPicker.pick(1).catch(failWith('review.unreadablePhoto')),
    );
    if (photo) await save(questionId, photo.uri);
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
