import type { Instant } from './days';
import type { Question, Result, Schedule } from './question';

export const MAX_WORKSHEET_QUESTIONS = 60;
const FREE_WORKSHEETS_A_MONTH = 3;

export const WORKSHEET_LAYOUTS = ['twoPerPage', 'booklet'] as const;
export type WorksheetLayout = (typeof WORKSHEET_LAYOUTS)[number];

export interface Worksheet {
  id: number;
  title: string;
  filePath: string;
  createdAt: Instant;
  questionCount: number;
  markedCount: number;
  /** Leaves out the questions that were deleted before they had a mark. */
  markableCount: number;
}

export interface WorksheetEntry {
  /** As printed, from 1. */
  number: number;
  /** `null` once the question has been deleted. */
  question: Question | null;
  mark: Result | null;
  /** Set while the mark can be taken back, which is until the question has a later result. */
  undo: { attemptId: number; scheduleBefore: Schedule } | null;
}

export function isUnmarked({ question, mark }: WorksheetEntry): boolean {
  return question !== null && mark === null;
}

export function hasFinalMark({ mark, undo }: WorksheetEntry): boolean {
  return mark !== null && undo === null;
}

export function freeWorksheetsLeft(madeThisMonth: number): number {
  return Math.max(0, FREE_WORKSHEETS_A_MONTH - madeThisMonth);
}
