import type { Rect, Region, Size } from './canvas/geometry';
import type { Day, Instant } from './days';
import { sumOf } from './lists';

export const STAGES = ['wrong', 'revisited', 'closed', 'check'] as const;
export type Stage = (typeof STAGES)[number];

export const RESULTS = ['solved', 'unsolved'] as const;
export type Result = (typeof RESULTS)[number];

export const MODES = ['review', 'free', 'check'] as const;
export type Mode = (typeof MODES)[number];

/** A question's stage and review dates. */
export interface Schedule {
  stage: Stage;
  intervalStep: number;
  dueDate: Day | null;
  closedAt: Instant | null;
  checkedAt: Instant | null;
}

export interface QuestionPhoto extends Size {
  /** Relative to the document folder, which moves when iOS updates the app. */
  path: string;
  /** White patches over old marks. They are drawn on top, and the file stays as it was taken. */
  covers: Region[];
}

/** A photo that can be drawn, with the covers that lie on it. */
export interface ShownPhoto extends Size {
  uri: string;
  covers: Region[];
}

/** What the student enters, and may edit. */
export interface QuestionContent {
  subjectId: number;
  topic: string | null;
  errorReasonId: number | null;
  photo: QuestionPhoto;
  correctAnswer: string | null;
  solutionPhotoPath: string | null;
}

export interface Question extends QuestionContent, Schedule {
  id: number;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface SavedInk {
  /** A transparent PNG of the whole page. */
  path: string;
  /** Where that page lies, in pixels from the top left corner of the photo. */
  page: Rect;
  /** The photo that it was drawn on, or `null` while that is still the question's own. */
  photo: QuestionPhoto | null;
}

export interface Attempt {
  id: number;
  questionId: number;
  at: Instant;
  result: Result;
  mode: Mode;
  ink: SavedInk | null;
}

export type StageCounts = Record<Stage, number>;

export interface Progress {
  completed: number;
  total: number;
}

export function isCompleted(stage: Stage): boolean {
  return stage === 'closed' || stage === 'check';
}

export function progressOf(counts: StageCounts): Progress {
  return {
    completed: sumOf(STAGES.filter(isCompleted).map((stage) => counts[stage])),
    total: sumOf(Object.values(counts)),
  };
}
