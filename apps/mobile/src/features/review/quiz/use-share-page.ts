import { useApp } from '@/application/app';
import { shareQuestion, shareWithUnsavedInk } from '@/application/asking/share-question';
import { Failure } from '@/application/errors/failure';
import { useAction, type Action } from '@/application/hooks/use-action';
import { rectAround } from '@/shared/core/canvas/ink';
import type { CaptureInk } from '../pen/ink-copy';
import type { InkStore } from '../pen/ink-store';
import type { QuizQuestion } from './quiz-question';

/** The white border around the photo and the ink, as a fraction of the photo's width. */
const MARGIN = 0.03;

/** Shares the question on screen, with or without what is written on it. */
export function useSharePage(
  ink: InkStore,
  captureInk: CaptureInk,
): Action<[current: QuizQuestion, includesInk: boolean]> {
  const app = useApp();

  return useAction('share question', async (current: QuizQuestion, includesInk: boolean) => {
    const { photo } = current.question;
    const shared = { photo, subject: current.subject };
    if (!includesInk) return shareQuestion(app, shared);

    const photoBounds = { left: 0, top: 0, right: photo.width, bottom: photo.height };
    const area = rectAround([photoBounds, ...ink.getState().strokes], photo.width * MARGIN);
    const picture = await captureInk(area);
    if (!picture) throw new Failure('question.pictureFailed');
    return shareWithUnsavedInk(app, shared, picture);
  });
}
