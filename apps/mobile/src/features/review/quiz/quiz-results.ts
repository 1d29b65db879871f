import type { Day } from '@/shared/core/days';
import type { Result } from '@/shared/core/question';
import type { Quiz, QuizResult } from './quiz-store';

const MISSES_BEFORE_ASKING = 3;

/** A question's place in the quiz, from 1. */
export function numberIn({ questionIds }: Quiz, id: number): number {
  return questionIds.indexOf(id) + 1;
}

export function hadReviews(results: QuizResult[]): boolean {
  return results.some(({ attempt }) => attempt.mode !== 'free');
}

export function withResult(results: QuizResult[], result: Result): QuizResult[] {
  return results.filter(({ attempt }) => attempt.result === result);
}

export function idsOf(results: QuizResult[]): number[] {
  return results.map(({ attempt }) => attempt.questionId);
}

/** Whether this was a third or later miss of a question that is not marked To ask. */
export function needsAsking({ attempt, earlierAttempts, before }: QuizResult): boolean {
  if (attempt.result === 'solved' || before.isToAsk) return false;
  const misses = [...earlierAttempts, attempt].filter(({ result }) => result === 'unsolved');
  return misses.length >= MISSES_BEFORE_ASKING;
}

export interface SubjectScore {
  subjectId: number;
  name: string;
  solved: number;
  total: number;
}

/** The subject with the most results comes first. */
export function scoresBySubject(results: QuizResult[]): SubjectScore[] {
  const scores = new Map<number, SubjectScore>();
  for (const {
    before: { subjectId },
    subject,
    attempt,
  } of results) {
    const score = scores.get(subjectId) ?? { subjectId, name: subject ?? '', solved: 0, total: 0 };
    score.total += 1;
    if (attempt.result === 'solved') score.solved += 1;
    scores.set(subjectId, score);
  }
  return [...scores.values()].sort((one, other) => other.total - one.total);
}

export interface ReturnDay {
  day: Day;
  mode: 'review' | 'check';
  count: number;
}

/** Every day to which these results moved a question, earliest first. */
export function returnDays(results: QuizResult[]): ReturnDay[] {
  const days: ReturnDay[] = [];
  for (const { attempt, after } of results) {
    if (attempt.mode === 'free' || after.dueDate === null) continue;
    const mode = after.stage === 'closed' ? 'check' : 'review';
    const known = days.find((other) => other.day === after.dueDate && other.mode === mode);
    if (known) known.count += 1;
    else days.push({ day: after.dueDate, mode, count: 1 });
  }
  return days.sort((one, other) => one.day.localeCompare(other.day));
}
