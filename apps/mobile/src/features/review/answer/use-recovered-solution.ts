import { useEffect, useEffectEvent, useState } from 'react';
import { useApp } from '@/application/app';
import { failWith, logAndExplain } from '@/application/errors/failure';
import { useForeground } from '@/application/hooks/use-foreground';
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

  async function recover(): Promise<void> {
    if (questionId === null) return;
    try {
      const [photo] = await app.photoPicker.recover().catch(failWith('review.unreadablePhoto'));
      if (!photo) return;
      await save(questionId, photo.uri);
      toast(t('review.solutionSaved'));
    } catch (error) {
      const notice = await logAndExplain(app, 'recover solution photo', error, 'failure.notSaved');
      toast(t(notice.messageKey, notice.values));
    }
  }

  // The photo can arrive a moment after the app is back in front.
  const onFound = useEffectEvent(recover);
  useEffect(() => void onFound(), [questionId]);
  useForeground(() => void recover());
}
