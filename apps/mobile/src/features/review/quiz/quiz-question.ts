import { listAttempts } from '@/infrastructure/database/tables/attempts';
import { findQuestion } from '@/infrastructure/database/tables/questions';
import { listSubjects } from '@/infrastructure/database/tables/subjects';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Day } from '@/shared/core/days';
import { nameOf } from '@/shared/core/labels';
import type { Attempt, Mode, Question } from '@/shared/core/question';
import { modeOn } from '@/shared/core/schedule';
import type { QuizPlan } from './quiz-plan';

/** The question on screen, and what solving it counts as. */
export interface QuizQuestion {
  question: Question;
  subject: string | null;
  mode: Mode;
  /** Oldest first. */
  earlierAttempts: Attempt[];
}

export async function readQuizQuestion(
  sql: SqlReader,
  id: number,
  kind: QuizPlan['kind'],
  today: Day,
): Promise<QuizQuestion | null> {
  const question = await findQuestion(sql, id);
  if (!question) return null;
  return {
    question,
    subject: nameOf(await listSubjects(sql), question.subjectId),
    mode: kind === 'free' || kind === 'exam' ? 'free' : modeOn(question, today),
    earlierAttempts: await listAttempts(sql, id),
  };
}
