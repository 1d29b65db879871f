import type { Instant } from './days';
import type { Question, Result } from './question';

export const MAX_WORKSHEET_QUESTIONS = 60;
export const FREE_WORKSHEETS_A_MONTH = 3;

export const WORKSHEET_LAYOUTS = ['twoPerPage', 'booklet'] as const;
export type WorksheetLayout = (typeof WORKSHEET_LAYOUTS)[number];

export interface Worksheet {
  id: number;
  title: string;
  filePath: string;
  createdAt: Instant;
  questionCount: number;
  markedCount: number;
}

export interface WorksheetEntry {
  /** As printed, from 1. */
  number: number;
  /** `null` once the question has been deleted. */
  question: Question | null;
  mark: Result | null;
}

export function freeWorksheetsLeft(madeThisMonth: number): number {
  return Math.max(0, FREE_WORKSHEETS_A_MONTH - madeThisMonth);
}
