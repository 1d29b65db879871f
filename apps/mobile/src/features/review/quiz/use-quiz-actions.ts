import { useStore } from 'zustand';
import { useAction } from '@/application/hooks/use-action';
import { useProfile } from '@/application/profile/profile';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import type { Result } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import type { CaptureInk } from '../pen/ink-copy';
import type { QuizQuestion } from './quiz-question';
import type { Quiz } from './quiz-store';

type QuestionChange = () => Promise<void> | void;

interface QuizActions {
  mark: (current: QuizQuestion, result: Result) => void;
  skip: () => void;
  undo: () => void;
  message: string | null;
}

/** Mark, Skip and Undo. They share one action, so only one runs at a time. */
export function useQuizActions(quiz: Quiz, captureInk: CaptureInk): QuizActions {
  const { t } = useTranslation();
  const { savesInk } = useProfile();
  const confirm = useConfirm();
  const hasInk = useStore(quiz.ink, (state) => state.strokes.length > 0);
  useLeaveGuard(hasInk, t('review.leaveMessage'));

  const action = useAction('record, skip or undo', (change: QuestionChange) => change());

  function mark(current: QuizQuestion, result: Result): void {
    const keepsInk = hasInk && savesInk;
    action.run(async () => {
      await quiz.record(current, result, keepsInk ? captureInk : undefined);
      if (result === 'solved') haptics.succeeded();
      else haptics.tapped();
    });
  }

  function askIfInkIsLost(change: QuestionChange, title: string, confirmLabel: string): void {
    action.run(async () => {
      const message = t('review.inkWillBeLost');
      if (!hasInk || (await confirm({ title, message, confirmLabel }))) await change();
    });
  }

  return {
    mark,
    skip: () => askIfInkIsLost(quiz.skip, t('review.skipTitle'), t('review.skipShort')),
    undo: () => askIfInkIsLost(quiz.undo, t('review.undoTitle'), t('review.undoShort')),
    message: action.message,
  };
}
