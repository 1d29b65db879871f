import { useEffect, useState } from 'react';
import { useApp } from '@/application/app';
import { useRecoveredPhotos } from '@/application/hooks/use-recovered-photos';
import { takeInterruptedSolution } from '@/application/questions/pick-solution';
import { logAs } from '@/infrastructure/ports/error-log';
import { useToast } from '@/shared/components/overlays/toast';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useSaveSolution } from './use-save-solution';

/** At launch, saves a solution photo that was taken or chosen after Android had closed the app. */
export function useRecoveredSolution(): void {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const save = useSaveSolution();
  const [questionId, setQuestionId] = useState<number | null>(null);

  useEffect(() => {
    takeInterruptedSolution(app).then(setQuestionId, logAs(app.errorLog, 'find solution pick'));
  }, [app]);

  useRecoveredPhotos(questionId !== null, async ([photo]) => {
    if (questionId === null || !photo) return;
    await save(questionId, photo.uri);
    toast(t('review.solutionSaved'));
  });
}
