import { daysBetween, type Day } from '@/shared/core/days';
import type { Progress } from '@/shared/core/question';

const MIN_QUESTIONS = 10;
const DAYS_BEFORE_EXAM = 30;

/** Whether a day with nothing due suggests a mock exam: once nothing is open, or the exam is near. */
export function offersMockExam(
  { completed, total }: Progress,
  today: Day,
  examDate: Day | null,
): boolean {
  const isExamNear = examDate !== null && daysBetween(today, examDate) <= DAYS_BEFORE_EXAM;
  return total >= MIN_QUESTIONS && (completed === total || isExamNear);
}
