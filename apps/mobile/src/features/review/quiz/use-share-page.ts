import { useApp } from '@/application/app';
import { shareQuestion, shareWithUnsavedInk } from '@/application/asking/share-question';
import { Failure } from '@/application/errors/failure';
import { useAction, type Action } from '@/application/hooks/use-action';
import type { CaptureInk } from '../pen/ink-copy';
import type { QuizQuestion } from './quiz-question';

/** Shares the question on screen, with or without what is written on it. */
export function useSharePage(
  captureInk: CaptureInk,
): Action<[current: QuizQuestion, includesInk: boolean]> {
  const app = useApp();

  return useAction('share question', async (current: QuizQuestion, includesInk: boolean) => {
    const shared = { photo: current.question.photo, subject: current.subject };
    if (!includesInk) return shareQuestion(app, shared);

    const picture = await captureInk();
    if (!picture) throw new Failure('question.pictureFailed');
    return shareWithUnsavedInk(app, shared, picture);
  });
}
