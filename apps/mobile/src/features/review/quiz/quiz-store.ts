import { createStore, type StoreApi } from 'zustand';
import type { App } from '@/application/app';
import { recordResult, undoResult, type RecordedResult } from '@/application/results/record-result';
import type { DueFilter } from '@/infrastructure/database/due-questions';
import type { Stroke } from '@/shared/core/canvas/ink';
import type { Letter, Result } from '@/shared/core/question';
import type { CaptureInk } from '../pen/ink-copy';
import { createInkStore, type InkStore } from '../pen/ink-store';
import type { QuizPlan } from './quiz-plan';
import type { QuizQuestion } from './quiz-question';
import { createStopwatch, type Stopwatch } from './stopwatch';

/** Where the student stood when she first saw the answer. Nothing that she does later changes it. */
export interface Reveal {
  letter: Letter | null;
  seconds: number;
}

export interface QuizResult
  extends RecordedResult, Pick<QuizQuestion, 'subject' | 'earlierAttempts'> {
  /** Undo restores the ink and the reveal. */
  strokes: Stroke[];
  reveal: Reveal | null;
  wasInkLost: boolean;
}

export interface Quiz {
  kind: QuizPlan['kind'];
  /** What the review was narrowed to, if the quiz began as one. */
  dueFilter: DueFilter | null;
  questionIds: number[];
  /** An index into `questionIds`. Past the end, the summary shows. */
  position: number;
  results: QuizResult[];
  secondsOnSkipped: number;
  ink: InkStore;
  stopwatch: Stopwatch;

  /** `null` until the open question's answer has been seen. */
  reveal: Reveal | null;
  showsAnswer: boolean;
  showsOriginal: boolean;

  showAnswer: (letter: Letter | null) => void;
  hideAnswer: () => void;
  setShowsOriginal: (showsOriginal: boolean) => void;
  record: (current: QuizQuestion, result: Result, captureInk?: CaptureInk) => Promise<void>;
  skip: () => void;
  /** Undoes the last result and returns to its question, with its ink. */
  undo: () => Promise<void>;
  /** Starts again with these questions, as free study. */
  retry: (questionIds: number[]) => void;
}

const UNSEEN = { reveal: null, showsAnswer: false, showsOriginal: false };

export function createQuizStore(app: App, plan: QuizPlan, questionIds: number[]): StoreApi<Quiz> {
  const ink = createInkStore();
  const stopwatch = createStopwatch(app.clock);

  function openPage(strokes: Stroke[], seconds: number): void {
    ink.getState().openPage(strokes);
    stopwatch.reset(seconds);
  }

  return createStore<Quiz>((set, get) => ({
    ...UNSEEN,
    kind: plan.kind,
    dueFilter: plan.kind === 'due' ? plan.filter : null,
    questionIds,
    position: 0,
    results: [],
    secondsOnSkipped: 0,
    ink,
    stopwatch,

    showAnswer(letter) {
      set({ showsAnswer: true, reveal: get().reveal ?? { letter, seconds: stopwatch.seconds() } });
    },

    hideAnswer: () => set({ showsAnswer: false }),
    setShowsOriginal: (showsOriginal) => set({ showsOriginal }),

    async record({ question, mode, subject, earlierAttempts }, result, captureInk) {
      const { reveal } = get();
      const { letter, seconds } = reveal ?? { letter: null, seconds: stopwatch.seconds() };
      const given = { question, mode, result, letter, seconds };
      const recorded = await recordResult(app, given, await captureInk?.());

      const wasInkLost = captureInk !== undefined && recorded.attempt.ink === null;
      const { strokes } = ink.getState();
      const last = { ...recorded, subject, earlierAttempts, strokes, reveal, wasInkLost };
      openPage([], 0);
      set((quiz) => ({
        ...UNSEEN,
        results: [...quiz.results, last],
        position: quiz.questionIds.indexOf(question.id) + 1,
      }));
    },

    skip() {
      const secondsOnSkipped =
        get().secondsOnSkipped + (get().reveal?.seconds ?? stopwatch.seconds());
      openPage([], 0);
      set({ ...UNSEEN, secondsOnSkipped, position: get().position + 1 });
    },

    async undo() {
      const last = get().results.at(-1);
      if (!last) return;
      await undoResult(app, last);
      openPage(last.strokes, last.attempt.seconds ?? 0);
      set((quiz) => ({
        ...UNSEEN,
        reveal: last.reveal,
        results: quiz.results.filter((result) => result !== last),
        position: quiz.questionIds.indexOf(last.before.id),
      }));
    },

    retry(ids) {
      openPage([], 0);
      set({
        ...UNSEEN,
        kind: 'free',
        questionIds: ids,
        position: 0,
        results: [],
        secondsOnSkipped: 0,
      });
    },
  }));
}
