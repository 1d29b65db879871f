import { createStore, type StoreApi } from 'zustand';
import type { App } from '@/application/app';
import {
  recordResult,
  undoResult,
  type GivenResult,
  type RecordedResult,
} from '@/application/results/record-result';
import type { CaptureInk } from '../pen/ink-copy';

export interface SessionResult extends RecordedResult {
  wasInkLost: boolean;
}

export interface Session {
  questionIds: number[];
  /** Whatever is due, its results then leave the schedule alone. */
  isFreeStudy: boolean;
  /** An index into `questionIds`. Past the end, the summary shows. */
  position: number;
  results: SessionResult[];

  record: (given: GivenResult, captureInk?: CaptureInk) => Promise<void>;
  skip: () => void;
  /** Takes the last result back and returns to its question. */
  undo: () => Promise<void>;
  retryMissed: () => void;
}

export function createSessionStore(
  app: App,
  questionIds: number[],
  isFreeStudy: boolean,
): StoreApi<Session> {
  return createStore<Session>((set, get) => ({
    questionIds,
    isFreeStudy,
    position: 0,
    results: [],

    async record(given, captureInk) {
      const recorded = await recordResult(app, given, await captureInk?.());
      const wasInkLost = captureInk !== undefined && recorded.attempt.ink === null;
      set((session) => ({
        results: [...session.results, { ...recorded, wasInkLost }],
        position: session.questionIds.indexOf(given.question.id) + 1,
      }));
    },

    skip: () => set(({ position }) => ({ position: position + 1 })),

    async undo() {
      const last = get().results.at(-1);
      if (!last) return;
      await undoResult(app, last);
      set((session) => ({
        results: session.results.filter((result) => result !== last),
        position: session.questionIds.indexOf(last.before.id),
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
