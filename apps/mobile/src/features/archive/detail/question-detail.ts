import { readLabels } from '@/application/labels/read-labels';
import { listAttempts } from '@/infrastructure/database/tables/attempts';
import { findQuestion } from '@/infrastructure/database/tables/questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { nameOf } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';
import type { Attempt, Question } from '@/shared/core/question';

export interface QuestionDetail {
  question: Question;
  subject: string | null;
  reason: string | null;
  attempts: Attempt[];
}

export async function readQuestionDetail(
  sql: SqlReader,
  id: number | null,
  language: Language,
): Promise<QuestionDetail | null> {
  const question = id === null ? null : await findQuestion(sql, id);
  if (!question) return null;

  const { subjects, reasons } = await readLabels(sql, language);
  return {
    question,
    subject: nameOf(subjects, question.subjectId),
    reason: nameOf(reasons, question.errorReasonId),
    attempts: await listAttempts(sql, question.id),
  };
}
