import { createStore, type StoreApi } from 'zustand';
import type { App } from '@/application/app';
import {
  recordResult,
  undoResult,
  type GivenResult,
  type RecordedResult,
} from '@/application/results/record-result';
import type { CaptureInk } from '../pen/ink-copy';

export interface QuizResult extends RecordedResult {
  wasInkLost: boolean;
}

export interface Quiz {
  questionIds: number[];
  /** Whatever is due, its results then leave the schedule alone. */
  isFreeStudy: boolean;
  /** An index into `questionIds`. Past the end, the summary shows. */
  position: number;
  results: QuizResult[];

  record: (given: GivenResult, captureInk?: CaptureInk) => Promise<void>;
  skip: () => void;
  /** Takes the last result back and returns to its question. */
  undo: () => Promise<void>;
  retryMissed: () => void;
}

export function createQuizStore(
  app: App,
  questionIds: number[],
  isFreeStudy: boolean,
): StoreApi<Quiz> {
  return createStore<Quiz>((set, get) => ({
    questionIds,
    isFreeStudy,
    position: 0,
    results: [],

    async record(given, captureInk) {
      const recorded = await recordResult(app, given, await captureInk?.());
      const wasInkLost = captureInk !== undefined && recorded.attempt.ink === null;
      set((quiz) => ({
        results: [...quiz.results, { ...recorded, wasInkLost }],
        position: quiz.questionIds.indexOf(given.question.id) + 1,
      }));
    },

    skip: () => set(({ position }) => ({ position: position + 1 })),

    async undo() {
      const last = get().results.at(-1);
      if (!last) return;
      await undoResult(app, last);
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
