import { useStore } from 'zustand';
import { useAction } from '@/application/hooks/use-action';
import { useProfile } from '@/application/profile/profile';
import type { GivenResult } from '@/application/results/record-result';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import type { CaptureInk } from '../pen/ink-copy';
import type { Quiz } from './quiz-store';

type Move = () => Promise<void> | void;

interface QuizActions {
  mark: (given: GivenResult, captureInk: CaptureInk) => void;
  skip: () => void;
  undo: () => void;
  message: string | null;
}

/** The ways to leave a question. They share one action, so only one runs at a time. */
export function useQuizActions(quiz: Quiz, onMoved: () => void): QuizActions {
  const { t } = useTranslation();
  const { savesInk } = useProfile();
  const hasInk = useStore(quiz.ink, (state) => state.strokes.length > 0);
  const guard = useLeaveGuard(hasInk, t('review.leaveMessage'));

  const action = useAction('record, skip or undo', async (move: Move) => {
    await move();

    onMoved();
  });

  function mark(given: GivenResult, captureInk: CaptureInk): void {
    const keepsInk = hasInk && savesInk;
    action.run(async () => {
      await quiz.record(given, keepsInk ? captureInk : undefined);
      if (given.result === 'solved') haptics.succeeded();
      else haptics.tapped();
    });
  }

  async function moveUnmarked(move: Move): Promise<void> {
    if (await guard.mayDiscard()) action.run(move);
  }

  return {
    mark,
    skip: () => void moveUnmarked(quiz.skip),
    undo: () => void moveUnmarked(quiz.undo),
    message: action.message,
  };
}
