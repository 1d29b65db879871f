import { createStore, type StoreApi } from 'zustand';
import type { App } from '@/application/app';
import { recordResult, undoResult, type RecordedResult } from '@/application/results/record-result';
import type { DueFilter } from '@/infrastructure/database/queries/due-questions';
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
  /** Undo restores them. */
  strokes: Stroke[];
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

const NOTHING_SHOWN = { showsAnswer: false, showsOriginal: false };
const AT_THE_START = {
  ...NOTHING_SHOWN,
  position: 0,
  reveal: null,
  results: [],
  secondsOnSkipped: 0,
};

export function createQuizStore(app: App, plan: QuizPlan, questionIds: number[]): StoreApi<Quiz> {
  const ink = createInkStore();
  const stopwatch = createStopwatch(app.clock);
  /** By position. After an undo, the student comes again to questions whose answers she has seen. */
  const reveals = new Map<number, Reveal>();

  return createStore<Quiz>((set, get) => {
    function open(position: number, changes: Partial<Quiz>, undone?: QuizResult): void {
      ink.getState().openPage(undone?.strokes ?? []);
      stopwatch.reset(undone?.attempt.seconds ?? 0);
      set({ ...NOTHING_SHOWN, ...changes, position, reveal: reveals.get(position) ?? null });
    }

    return {
      ...AT_THE_START,
      kind: plan.kind,
      dueFilter: plan.kind === 'due' ? plan.filter : null,
      questionIds,
      ink,
      stopwatch,

      showAnswer(letter) {
        const reveal = get().reveal ?? { letter, seconds: stopwatch.seconds() };
        reveals.set(get().position, reveal);
        set({ showsAnswer: true, reveal });
      },

      hideAnswer: () => set({ showsAnswer: false }),
      setShowsOriginal: (showsOriginal) => set({ showsOriginal }),

      async record({ question, mode, subject, earlierAttempts }, result, captureInk) {
        const { letter, seconds } = get().reveal ?? { letter: null, seconds: stopwatch.seconds() };
        const given = { question, mode, result, letter, seconds };
        const recorded = await recordResult(app, given, await captureInk?.());

        const wasInkLost = captureInk !== undefined && recorded.attempt.ink === null;
        const { strokes } = ink.getState();
        const last = { ...recorded, subject, earlierAttempts, strokes, wasInkLost };
        open(get().questionIds.indexOf(question.id) + 1, { results: [...get().results, last] });
      },

      skip() {
        const { position, reveal, secondsOnSkipped } = get();
        const seconds = reveal?.seconds ?? stopwatch.seconds();
        open(position + 1, { secondsOnSkipped: secondsOnSkipped + seconds });
      },

      async undo() {
        const last = get().results.at(-1);
        if (!last) return;
        await undoResult(app, last);
        const results = get().results.filter((result) => result !== last);
        open(get().questionIds.indexOf(last.before.id), { results }, last);
      },

      retry(ids) {
        reveals.clear();
        open(0, { ...AT_THE_START, kind: 'free', questionIds: ids });
      },
    };
  });
}
