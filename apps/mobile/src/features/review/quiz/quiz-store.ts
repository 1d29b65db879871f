import { createStore, type StoreApi } from 'zustand';
import type { App } from '@/application/app';
import {
  recordResult,
  undoResult,
  type GivenResult,
  type RecordedResult,
} from '@/application/results/record-result';
import type { Stroke } from '@/shared/core/canvas/ink';
import type { CaptureInk } from '../pen/ink-copy';
import { createInkStore, type InkStore } from '../pen/ink-store';

export interface QuizResult extends RecordedResult {
  /** The ink on the page, so that Undo can restore it. */
  strokes: Stroke[];
  wasInkLost: boolean;
}

export interface Quiz {
  questionIds: number[];
  /** In free study no result changes the schedule, even for a question that is due. */
  isFreeStudy: boolean;
  /** An index into `questionIds`. Past the end, the summary shows. */
  position: number;
  results: QuizResult[];
  ink: InkStore;

  record: (given: GivenResult, captureInk?: CaptureInk) => Promise<void>;
  skip: () => void;
  /** Undoes the last result and returns to its question, with its ink. */
  undo: () => Promise<void>;
  retryMissed: () => void;
}

export function createQuizStore(
  app: App,
  questionIds: number[],
  isFreeStudy: boolean,
): StoreApi<Quiz> {
  const ink = createInkStore();
  const { openPage } = ink.getState();

  return createStore<Quiz>((set, get) => ({
    ink,
    questionIds,
    isFreeStudy,
    position: 0,
    results: [],

    async record(given, captureInk) {
      const recorded = await recordResult(app, given, await captureInk?.());
      const wasInkLost = captureInk !== undefined && recorded.attempt.ink === null;
      const { strokes } = ink.getState();
      openPage([]);
      set((quiz) => ({
        results: [...quiz.results, { ...recorded, strokes, wasInkLost }],
        position: quiz.questionIds.indexOf(given.question.id) + 1,
      }));
    },

    skip() {
      openPage([]);
      set({ position: get().position + 1 });
    },

    async undo() {
      const last = get().results.at(-1);
      if (!last) return;
      await undoResult(app, last);
      openPage(last.strokes);
      set((quiz) => ({
        results: quiz.results.filter((result) => result !== last),
        position: quiz.questionIds.indexOf(last.before.id),
      }));
    },

    retryMissed() {
      const missed = get().results.filter(({ attempt }) => attempt.result === 'unsolved');
      if (missed.length === 0) return;
      set({
        questionIds: missed.map(({ before }) => before.id),
        isFreeStudy: true,
        position: 0,
        results: [],
      });
    },
  }));
}
