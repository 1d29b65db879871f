import { useApp } from '@/application/app';
import { saveSolutionPhoto } from '@/application/questions/save-answer';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { useTranslation } from '@/shared/i18n/use-translation';

/** Cleans and saves a solution photo behind a progress dialog. */
export function useSaveSolution(): (questionId: number, uri: string) => Promise<void> {
  const app = useApp();
  const { t } = useTranslation();
  const progress = useProgress();

  return (questionId, uri) =>
    progress.run(
      { icon: 'photo', title: t('common.solutionPhoto'), message: t('review.cleaningPhoto') },
      () => saveSolutionPhoto(app, questionId, uri),
    );
}
