import type { Rect, Region, Size } from './canvas/geometry';
import type { Day, Instant } from './days';
import { sumOf } from './lists';

export const STAGES = ['wrong', 'revisited', 'closed', 'check'] as const;
export type Stage = (typeof STAGES)[number];

export const RESULTS = ['solved', 'unsolved'] as const;
export type Result = (typeof RESULTS)[number];

export const LETTERS = ['A', 'B', 'C', 'D', 'E'] as const;
export type Letter = (typeof LETTERS)[number];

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

export interface StoredPhoto extends Size {
  /** Relative to the document folder, which moves when iOS updates the app. */
  path: string;
  /** White patches over old marks. They are drawn on top, and the file stays as it was taken. */
  covers: Region[];
}

export const LOOKS = ['original', 'clean', 'noMarks'] as const;
export type Look = (typeof LOOKS)[number];

/** A photo in one of the looks. */
export interface ScannedFile {
  path: string;
  look: Look;
  /** The same picture before cleaning, at the same size. `null` when the look is `original`. */
  originalPath: string | null;
}

export interface QuestionPhoto extends StoredPhoto, ScannedFile {
  /** The font size of the question's print in the photo's pixels, or `null` if it is not known. */
  textHeight: number | null;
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
  solutionPhoto: ScannedFile | null;
  /** Where the question came from, such as a mock exam. */
  source: string | null;
  /** What to remember next time. It shows with the answer, never before it. */
  note: string | null;
}

export interface Question extends QuestionContent, Schedule {
  id: number;
  /** The student means to ask a teacher about it. */
  isToAsk: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface SavedInk {
  /** A transparent PNG of a page that holds the photo and all the ink. */
  path: string;
  /** Where that page lies, in pixels from the top left corner of the photo. */
  page: Rect;
  /** The photo that it was drawn on, or `null` while that is still the question's own. */
  photo: StoredPhoto | null;
}

export interface Attempt {
  id: number;
  questionId: number;
  at: Instant;
  result: Result;
  mode: Mode;
  ink: SavedInk | null;
  /** The option that the student chose, if she answered before she saw the answer. */
  letter: Letter | null;
  /** The time that she spent on it, or `null` for work on paper. */
  seconds: number | null;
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

/** For a photo that is stored as it was taken, as all of release 1's are. */
export const AS_TAKEN = { look: 'original', originalPath: null } as const;
