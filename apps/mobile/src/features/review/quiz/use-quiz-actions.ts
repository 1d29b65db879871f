import { useStore } from 'zustand';
import { useAction } from '@/application/hooks/use-action';
import { useProfile } from '@/application/profile/profile';
import type { GivenResult } from '@/application/results/record-result';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import type { CaptureInk } from '../pen/ink-copy';
import type { Quiz } from './quiz-store';

type QuestionChange = () => Promise<void> | void;

interface QuizActions {
  mark: (given: GivenResult, captureInk: CaptureInk) => void;
  skip: () => void;
  undo: () => void;
  message: string | null;
}

/** Mark, Skip and Undo. They share one action, so only one runs at a time. */
export function useQuizActions(quiz: Quiz, onQuestionChanged: () => void): QuizActions {
  const { t } = useTranslation();
  const { savesInk } = useProfile();
  const hasInk = useStore(quiz.ink, (state) => state.strokes.length > 0);
  const guard = useLeaveGuard(hasInk, t('review.leaveMessage'));

  const action = useAction('record, skip or undo', async (change: QuestionChange) => {
    await change();

    onQuestionChanged();
  });

  function mark(given: GivenResult, captureInk: CaptureInk): void {
    const keepsInk = hasInk && savesInk;
    action.run(async () => {
      await quiz.record(given, keepsInk ? captureInk : undefined);
      if (given.result === 'solved') haptics.succeeded();
      else haptics.tapped();
    });
  }

  async function changeWithoutResult(change: QuestionChange): Promise<void> {
    if (await guard.mayDiscard()) action.run(change);
  }

  return {
    mark,
    skip: () => void changeWithoutResult(quiz.skip),
    undo: () => void changeWithoutResult(quiz.undo),
    message: action.message,
  };
}
